use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;

use crate::support::scanning::Job;
use crate::support::{ResponseExt, TestUser, collect_field, get_id};

async fn post_contents(
    user: &TestUser,
    case_id: &str,
    action: &str,
    asset_id: &str,
) -> TestResponse {
    user.post(&format!("/assets/{case_id}/{action}"), json!({ "asset_ids": [asset_id] })).await
}

async fn get_content_codes(user: &TestUser, case_id: &str) -> Vec<String> {
    collect_field(
        &user.get(&format!("/assets/{case_id}/contents")).await.expect_ok()["items"],
        "code",
    )
}

#[sqlx::test]
async fn contents_include_every_depth(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::plan(pool, 1).await;
    let inner_id = admin.create_packed_case("INNER", &asset_ids).await;
    let outer_id = admin.create_packed_case("OUTER", &[inner_id]).await;

    assert_eq!(get_content_codes(&admin, &outer_id).await, ["INNER", "Spot-0001"]);
}

#[sqlx::test]
async fn pack_takes_an_asset_out_of_its_previous_case(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::plan(pool, 1).await;
    let first_id = admin.create_packed_case("FIRST", &asset_ids).await;

    admin.create_packed_case("SECOND", &asset_ids).await;

    assert!(get_content_codes(&admin, &first_id).await.is_empty());
    let types = collect_field(&admin.get_history_entries(&asset_ids[0]).await, "type");
    assert_eq!(types, ["packed", "unpacked", "packed", "created"]);
}

#[sqlx::test]
async fn pack_rejects_a_cycle(pool: PgPool) {
    let Job { app: _app, admin, .. } = Job::plan(pool, 1).await;
    let inner_id = admin.create_packed_case("INNER", &[]).await;
    let outer_id = admin.create_packed_case("OUTER", std::slice::from_ref(&inner_id)).await;

    for packed_id in [&outer_id, &inner_id] {
        let response = post_contents(&admin, &inner_id, "pack", packed_id).await;
        response.expect_error(StatusCode::CONFLICT, "case_cycle");
    }
}

#[sqlx::test]
async fn pack_rejects_a_sixth_enclosing_case(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::plan(pool, 1).await;
    let mut outermost_id = asset_ids[0].clone();
    for depth in 1..=5 {
        outermost_id = admin.create_packed_case(&format!("CASE-{depth}"), &[outermost_id]).await;
    }
    let sixth_id = admin.create_packed_case("CASE-6", &[]).await;

    let response = post_contents(&admin, &sixth_id, "pack", &outermost_id).await;

    response.expect_error(StatusCode::CONFLICT, "case_too_deep");
    assert!(get_content_codes(&admin, &sixth_id).await.is_empty());
}

#[sqlx::test]
async fn pack_rejects_more_than_2000_items_in_the_outermost_case(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::plan(pool, 1).await;
    let contents = ",Par,INNER\n".repeat(1999);
    admin
        .import_assets(format!("code,name,packed in\nOUTER,Case,\nINNER,Case,OUTER\n{contents}"))
        .await;
    let inner_id = get_id(&admin.get("/assets/lookup?tag_value=INNER").await.expect_ok());

    let response = post_contents(&admin, &inner_id, "pack", &asset_ids[0]).await;

    response.expect_error(StatusCode::CONFLICT, "case_too_full");
}

#[sqlx::test]
async fn unpack_takes_an_asset_out_of_an_inner_case(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::plan(pool, 1).await;
    let inner_id = admin.create_packed_case("INNER", &asset_ids).await;
    let outer_id = admin.create_packed_case("OUTER", &[inner_id]).await;

    post_contents(&admin, &outer_id, "unpack", &asset_ids[0]).await.expect_ok();

    assert_eq!(get_content_codes(&admin, &outer_id).await, ["INNER"]);
}

#[sqlx::test]
async fn unpack_ignores_an_asset_of_another_case(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::plan(pool, 1).await;
    let full_id = admin.create_packed_case("FULL", &asset_ids).await;
    let empty_id = admin.create_packed_case("EMPTY", &[]).await;

    post_contents(&admin, &empty_id, "unpack", &asset_ids[0]).await.expect_ok();

    assert_eq!(get_content_codes(&admin, &full_id).await, ["Spot-0001"]);
}

#[sqlx::test]
async fn pack_rejects_a_target_that_is_not_a_case(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::plan(pool, 2).await;

    let response = post_contents(&admin, &asset_ids[0], "pack", &asset_ids[1]).await;

    response.expect_error(StatusCode::CONFLICT, "asset_is_not_a_case");
}

#[sqlx::test]
async fn moving_a_case_takes_its_contents_except_those_in_maintenance_or_lost(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, event_id } = Job::plan(pool, 3).await;
    let inner_id = admin.create_packed_case("INNER", &asset_ids).await;
    let outer_id = admin.create_packed_case("OUTER", &[inner_id]).await;
    admin.move_asset(&asset_ids[1], "maintenance").await;
    admin.move_asset(&asset_ids[2], "lost").await;

    admin.move_asset_to_event(&outer_id, &event_id).await;

    assert_eq!(admin.get_statuses(&asset_ids).await, ["event", "maintenance", "lost"]);
}

#[sqlx::test]
async fn scanning_a_case_does_not_count_its_contents(pool: PgPool) {
    let job = Job::plan(pool, 2).await;
    let case_ids = [job.admin.create_packed_case("CASE", &job.asset_ids).await];
    job.admin.add_pick_items(&job.event_id, &case_ids).await;

    let check = job.admin.run_check("dispatch", &job.event_id, &case_ids).await;

    assert_eq!([&check["checked_count"], &check["expected_count"]], [1, 3]);
}

#[sqlx::test]
async fn return_misses_nothing_when_an_asset_was_unpacked_on_site(pool: PgPool) {
    let job = Job::plan(pool, 2).await;
    let case_id = job.admin.create_packed_case("CASE", &job.asset_ids).await;
    let all_ids = [job.asset_ids.as_slice(), std::slice::from_ref(&case_id)].concat();
    job.admin.add_pick_items(&job.event_id, &all_ids).await;
    job.admin.run_check("dispatch", &job.event_id, &all_ids).await;
    post_contents(&job.admin, &case_id, "unpack", &job.asset_ids[0]).await.expect_ok();

    let check = job.admin.run_check("return", &job.event_id, &all_ids).await;

    assert_eq!(check["checked_count"], 3);
    assert_eq!(check["missing_asset_ids"], json!([]));
    assert_eq!(get_content_codes(&job.admin, &case_id).await, ["Spot-0002"]);
}
