use axum::http::StatusCode;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::scanning::Job;
use crate::support::{ResponseExt, collect_field, get_id};

#[sqlx::test]
async fn start_joins_the_open_check_and_accepts_scans_under_its_own_id(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let open_id = job.start("dispatch").await;
    let own_id = Uuid::now_v7().to_string();

    let body = json!({ "id": own_id, "kind": "dispatch", "event_id": job.event_id });
    let joined = job.admin.post("/checks", body).await.expect_ok();
    job.admin.scan(&own_id, &job.asset_ids).await;

    assert_eq!(joined["id"], open_id);
    assert_eq!(job.admin.get_check(&open_id).await["checked_count"], 1);
}

#[sqlx::test]
async fn start_retried_after_finishing_opens_no_second_check(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let body = json!({ "id": Uuid::now_v7(), "kind": "dispatch", "event_id": job.event_id });
    let check_id = get_id(&job.admin.post("/checks", body.clone()).await.expect_ok());
    job.admin.finish_check(&check_id).await;

    let retried = job.admin.post("/checks", body).await.expect_ok();

    assert_eq!([&retried["id"], &retried["status"]], [check_id.as_str(), "finished"]);
}

#[sqlx::test]
async fn start_of_a_dispatch_requires_an_event(pool: PgPool) {
    let job = Job::plan(pool, 1).await;

    let response = job.admin.post("/checks", json!({ "kind": "dispatch" })).await;

    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "check_event_required");
}

#[sqlx::test]
async fn check_of_another_company_is_not_found(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;

    let response = job.app.create_company().await.get(&format!("/checks/{check_id}")).await;

    response.expect_error(StatusCode::NOT_FOUND, "not_found");
}

#[sqlx::test]
async fn finishing_a_dispatch_sends_out_only_the_counted_assets(pool: PgPool) {
    let job = Job::plan(pool, 2).await;

    let check = job.admin.run_check("dispatch", &job.event_id, &job.asset_ids[..1]).await;

    assert_eq!(check["missing_asset_ids"], json!([job.asset_ids[1]]));
    assert_eq!(job.admin.get_statuses(&job.asset_ids).await, ["event", "warehouse"]);
    assert_eq!(job.get_event_status().await, "dispatched");
}

#[sqlx::test]
async fn finishing_twice_acts_once(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    job.admin.scan(&check_id, &job.asset_ids).await;

    tokio::join!(job.admin.finish_check(&check_id), job.admin.finish_check(&check_id));

    let types = collect_field(&job.admin.get_history_entries(&job.asset_ids[0]).await, "type");
    assert_eq!(types, ["dispatched", "created"]);
}

#[sqlx::test]
async fn second_dispatch_expects_only_what_was_added_and_the_return_expects_all(pool: PgPool) {
    let job = Job::dispatched(pool, 5).await;
    let added_ids = job.admin.create_assets("Hazer", 2).await;
    job.admin.add_pick_items(&job.event_id, &added_ids).await;

    let second_dispatch = job.admin.run_check("dispatch", &job.event_id, &added_ids).await;

    assert_eq!(second_dispatch["expected_count"], 2);
    assert_eq!(job.admin.get_check(&job.start("return").await).await["expected_count"], 7);
}

#[sqlx::test]
async fn finished_check_keeps_its_expected_set_when_the_pick_list_changes(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = get_id(&job.admin.run_check("dispatch", &job.event_id, &[]).await);

    job.admin.add_pick_items(&job.event_id, &job.admin.create_assets("Hazer", 2).await).await;
    job.admin.run_check("dispatch", &job.event_id, &job.asset_ids).await;

    assert_eq!(job.admin.get_check(&check_id).await["missing_asset_ids"], json!(job.asset_ids));
}

#[sqlx::test]
async fn cancelled_check_moves_nothing_and_cannot_be_finished(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    job.admin.scan(&check_id, &job.asset_ids).await;

    job.admin.post(&format!("/checks/{check_id}/cancel"), json!({})).await.expect_ok();

    let response = job.admin.post(&format!("/checks/{check_id}/finish"), json!({})).await;
    response.expect_error(StatusCode::CONFLICT, "check_cancelled");
    assert_eq!(job.admin.get_statuses(&job.asset_ids).await, ["warehouse"]);
}

#[sqlx::test]
async fn cancelled_check_keeps_its_counts(pool: PgPool) {
    let job = Job::plan(pool, 2).await;
    let check_id = job.start("dispatch").await;
    job.admin.scan(&check_id, &job.asset_ids[..1]).await;

    job.admin.post(&format!("/checks/{check_id}/cancel"), json!({})).await.expect_ok();

    let check = job.admin.get_check(&check_id).await;
    assert_eq!([&check["checked_count"], &check["expected_count"]], [1, 2]);
}

#[sqlx::test]
async fn cancelling_an_event_cancels_its_open_check(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;

    job.admin.post(&format!("/events/{}/cancel", job.event_id), json!({})).await.expect_ok();

    assert_eq!(job.admin.get_check(&check_id).await["status"], "cancelled");
}

#[sqlx::test]
async fn list_filters_by_status_and_names_the_event(pool: PgPool) {
    let job = Job::dispatched(pool, 2).await;
    let return_id = job.start("return").await;
    job.admin.scan(&return_id, &job.asset_ids[..1]).await;

    let items = &job.admin.get("/checks?status=open").await.expect_ok()["items"];

    assert_eq!(collect_field(items, "id"), [return_id]);
    assert_eq!(items[0]["event_name"], "Harbour Jazz Festival");
    assert_eq!([&items[0]["checked_count"], &items[0]["expected_count"]], [1, 2]);
    assert_eq!(items[0]["participants"][0]["device_id"], "phone");
}

#[sqlx::test]
async fn presence_takes_no_revision(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    let revision = job.admin.get_check(&check_id).await["revision"].take();

    let path = format!("/checks/{check_id}/presence");
    let page = job.admin.post(&path, json!({ "device_id": "phone" })).await.expect_ok();

    assert_eq!(collect_field(&page["items"], "state"), ["connected"]);
    assert_eq!(job.admin.get_check(&check_id).await["revision"], revision);
}

#[sqlx::test]
async fn silent_participant_is_disconnected_unless_it_left_with_an_empty_queue(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    for (device_id, pending_count) in [("with queue", 3), ("without queue", 0)] {
        let body =
            json!({ "device_id": device_id, "pending_count": pending_count, "is_leaving": true });
        job.admin.post(&format!("/checks/{check_id}/presence"), body).await.expect_ok();
    }

    let sql = "UPDATE check_participants SET last_seen_at = now() - interval '1 minute'";
    job.app.execute_sql(sql).await;

    let participants = &job.admin.get_check(&check_id).await["participants"];
    assert_eq!(collect_field(participants, "state"), ["disconnected", "left"]);
}

#[sqlx::test]
async fn scan_reconnects_a_silent_participant(pool: PgPool) {
    let job = Job::plan(pool, 2).await;
    let check_id = job.start("dispatch").await;
    job.admin.scan(&check_id, &job.asset_ids[..1]).await;
    let sql = "UPDATE check_participants SET last_seen_at = now() - interval '1 minute'";
    job.app.execute_sql(sql).await;

    job.admin.scan(&check_id, &job.asset_ids[1..]).await;

    let participants = &job.admin.get_check(&check_id).await["participants"];
    assert_eq!(collect_field(participants, "state"), ["connected"]);
}
