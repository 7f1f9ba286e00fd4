use axum::http::StatusCode;
use axum_test::TestResponse;
use chrono::Utc;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::scanning::Job;
use crate::support::{ResponseExt, TestUser, collect_field};

async fn list_uncounted_scans(user: &TestUser, check_id: &str) -> Value {
    user.get(&format!("/checks/{check_id}/resolutions")).await.expect_ok()["items"].take()
}

/// Scans one asset and returns the resolutions that the server offers for it.
async fn scan_for_resolutions(user: &TestUser, check_id: &str, asset_ids: &[String]) -> Value {
    user.scan(check_id, asset_ids).await;
    list_uncounted_scans(user, check_id).await[0]["resolutions"].take()
}

async fn resolve(
    user: &TestUser,
    check_id: &str,
    ids: &[String],
    resolution: &str,
) -> TestResponse {
    let items: Vec<_> =
        ids.iter().map(|id| json!({ "item_id": id, "resolution": resolution })).collect();
    user.post(&format!("/checks/{check_id}/resolutions"), json!({ "items": items })).await
}

/// Returns the id of a new asset that is out on an overlapping event.
async fn create_asset_at_other_event(admin: &TestUser) -> Vec<String> {
    let asset_ids = admin.create_assets("Beam", 1).await;
    admin.run_check("dispatch", &admin.create_picked_event(&asset_ids).await, &asset_ids).await;
    asset_ids
}

#[sqlx::test]
async fn swap_all_replaces_as_many_missing_units_as_there_are(pool: PgPool) {
    let job = Job::plan(pool, 2).await;
    let check_id = job.start("dispatch").await;
    let spare_ids = job.admin.create_assets("Spot", 3).await;
    job.admin.scan(&check_id, &spare_ids).await;

    let result = resolve(&job.admin, &check_id, &spare_ids, "swap").await.expect_ok();

    assert_eq!(result["resolved_item_ids"], json!(spare_ids[..2]));
    let check = job.admin.get_check(&check_id).await;
    assert_eq!([&check["checked_count"], &check["expected_count"]], [2, 2]);
    assert_eq!(list_uncounted_scans(&job.admin, &check_id).await[0]["resolutions"], json!(["add"]));
}

#[sqlx::test]
async fn swap_exchanges_the_reservation_of_an_overlapping_event(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    let spare_ids = job.admin.create_assets("Spot", 1).await;
    let other_event_id = job.admin.create_picked_event(&spare_ids).await;
    assert_eq!(scan_for_resolutions(&job.admin, &check_id, &spare_ids).await, json!(["swap"]));

    resolve(&job.admin, &check_id, &spare_ids, "swap").await.expect_ok();

    let other_check_id = job.admin.start_check("dispatch", &other_event_id).await;
    assert_eq!(
        job.admin.get_check(&other_check_id).await["missing_asset_ids"],
        json!(job.asset_ids)
    );
}

#[sqlx::test]
async fn swap_does_not_give_another_event_a_unit_in_maintenance(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    job.admin.move_asset(&job.asset_ids[0], "maintenance").await;
    let spare_ids = job.admin.create_assets("Spot", 1).await;
    job.admin.create_picked_event(&spare_ids).await;

    let resolutions =
        scan_for_resolutions(&job.admin, &job.start("dispatch").await, &spare_ids).await;

    assert_eq!(resolutions, json!([]));
}

#[sqlx::test]
async fn add_puts_the_asset_on_the_pick_list_and_counts_it(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    let hazer_ids = job.admin.create_assets("Hazer", 1).await;
    job.admin.scan(&check_id, &hazer_ids).await;

    resolve(&job.admin, &check_id, &hazer_ids, "add").await.expect_ok();

    assert_eq!(job.admin.finish_check(&check_id).await["expected_count"], 2);
    assert_eq!(job.admin.get_statuses(&hazer_ids).await, ["event"]);
}

#[sqlx::test]
async fn stray_read_is_not_counted_when_someone_else_lists_the_asset(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    let hazer_ids = job.admin.create_assets("Hazer", 1).await;
    job.admin.scan(&check_id, &hazer_ids).await;

    job.admin.add_pick_items(&job.event_id, &hazer_ids).await;

    assert_eq!(job.admin.get_check(&check_id).await["checked_count"], 0);
    assert_eq!(
        list_uncounted_scans(&job.admin, &check_id).await[0]["resolutions"],
        json!(["count"])
    );
}

#[sqlx::test]
async fn transfer_returns_the_asset_from_its_event_and_dispatches_it_here(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let beam_ids = create_asset_at_other_event(&job.admin).await;
    let check_id = job.start("dispatch").await;
    job.admin.scan(&check_id, &beam_ids).await;

    resolve(&job.admin, &check_id, &beam_ids, "transfer").await.expect_ok();
    job.admin.finish_check(&check_id).await;

    assert_eq!(job.admin.get_asset(&beam_ids[0]).await["current_event_id"], job.event_id);
    let types = collect_field(&job.admin.get_history_entries(&beam_ids[0]).await, "type");
    assert_eq!(types[..2], ["dispatched", "returned"]);
}

#[sqlx::test]
async fn return_from_another_event_brings_the_asset_back_without_counting_it(pool: PgPool) {
    let job = Job::dispatched(pool, 1).await;
    let beam_ids = create_asset_at_other_event(&job.admin).await;
    let check_id = job.start("return").await;
    job.admin.scan(&check_id, &beam_ids).await;

    resolve(&job.admin, &check_id, &beam_ids, "return_from_event").await.expect_ok();

    assert_eq!(job.admin.get_statuses(&beam_ids).await, ["warehouse"]);
    assert_eq!(job.admin.get_check(&check_id).await["checked_count"], 0);
    assert_eq!(list_uncounted_scans(&job.admin, &check_id).await, json!([]));
}

#[sqlx::test]
async fn asset_in_maintenance_has_no_resolution(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    job.admin.move_asset(&job.asset_ids[0], "maintenance").await;
    let check_id = job.start("dispatch").await;
    job.admin.scan(&check_id, &job.asset_ids).await;

    let response = resolve(&job.admin, &check_id, &job.asset_ids, "add").await;

    response.expect_error(StatusCode::CONFLICT, "resolution_outdated");
}

#[sqlx::test]
async fn found_at_inventory_counts_an_asset_that_was_recorded_as_out(pool: PgPool) {
    let job = Job::dispatched(pool, 1).await;
    let check_id = job.admin.start_inventory(None).await;
    job.admin.scan(&check_id, &job.asset_ids).await;

    resolve(&job.admin, &check_id, &job.asset_ids, "found").await.expect_ok();

    assert_eq!(job.admin.get_history_entries(&job.asset_ids[0]).await[0]["type"], "found");
    assert_eq!(job.admin.finish_check(&check_id).await["checked_count"], 1);
}

#[sqlx::test]
async fn lost_asset_can_be_marked_as_found_after_finishing(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    job.admin.move_asset(&job.asset_ids[0], "lost").await;
    let check_id = job.admin.start_inventory(None).await;
    job.admin.scan(&check_id, &job.asset_ids).await;
    job.admin.finish_check(&check_id).await;

    resolve(&job.admin, &check_id, &job.asset_ids, "found").await.expect_ok();

    assert_eq!(job.admin.get_statuses(&job.asset_ids).await, ["warehouse"]);
    assert_eq!(job.admin.get_report_section(&check_id, "found").await, job.asset_ids);
}

#[sqlx::test]
async fn assigning_an_unknown_tag_counts_the_asset(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    let scan =
        json!({ "id": Uuid::now_v7(), "tag_value": "E280AA", "source": "rfid", "at": Utc::now() });
    job.admin.send_scans(&check_id, vec![scan]).await;
    let item_ids = job.admin.get_report_section(&check_id, "unknown_tag").await;

    let item =
        json!({ "item_id": item_ids[0], "resolution": "assign", "asset_id": job.asset_ids[0] });
    let path = format!("/checks/{check_id}/resolutions");
    job.admin.post(&path, json!({ "items": [item] })).await.expect_ok();

    assert_eq!(job.admin.get_check(&check_id).await["checked_count"], 1);
    assert_eq!(list_uncounted_scans(&job.admin, &check_id).await, json!([]));
}

#[sqlx::test]
async fn field_operator_is_not_offered_and_cannot_apply_a_swap(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let field_operator = job.app.add_member(&job.admin, "field").await;
    let check_id = job.start("dispatch").await;
    let spare_ids = job.admin.create_assets("Spot", 1).await;

    assert_eq!(scan_for_resolutions(&field_operator, &check_id, &spare_ids).await, json!([]));
    let response = resolve(&field_operator, &check_id, &spare_ids, "swap").await;
    response.expect_error(StatusCode::FORBIDDEN, "forbidden");
}
