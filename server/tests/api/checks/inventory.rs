use axum::http::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use crate::support::scanning::{Job, minutes_ago};
use crate::support::{ResponseExt, TestUser, collect_field};

async fn create_asset_in_folder(user: &TestUser, folder_id: &str) -> Vec<String> {
    let body =
        json!({ "model": "Wash", "quantity": 1, "code_prefix": "W-", "folder_id": folder_id });
    collect_field(&user.post("/assets/batch", body).await.expect_ok()["items"], "id")
}

#[sqlx::test]
async fn scope_includes_subfolders_and_no_other_folder(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::plan(pool, 1).await;
    let folder_id = admin.create_folder("Lighting", None).await;
    let subfolder_id = admin.create_folder("Washes", Some(&folder_id)).await;
    let wash_ids = create_asset_in_folder(&admin, &subfolder_id).await;

    let check_id = admin.start_inventory(Some(&folder_id)).await;

    assert_eq!(admin.get_check(&check_id).await["missing_asset_ids"], json!(wash_ids));
    assert_eq!(admin.scan(&check_id, &asset_ids).await, ["out_of_scope"]);
}

#[sqlx::test]
async fn scope_follows_a_folder_that_is_moved_into_it(pool: PgPool) {
    let Job { app: _app, admin, .. } = Job::plan(pool, 1).await;
    let folder_id = admin.create_folder("Lighting", None).await;
    let moved = admin.post("/folders", json!({ "name": "Washes" })).await.expect_ok();
    let moved_id = moved["id"].as_str().unwrap();
    create_asset_in_folder(&admin, moved_id).await;
    let check_id = admin.start_inventory(Some(&folder_id)).await;

    let body = json!({ "name": "Washes", "parent_id": folder_id });
    admin.put(&format!("/folders/{moved_id}"), &moved, body).await.expect_ok();

    assert_eq!(admin.get_check(&check_id).await["expected_count"], 1);
}

#[sqlx::test]
async fn field_operator_cannot_start_an_inventory(pool: PgPool) {
    let Job { app, admin, .. } = Job::plan(pool, 1).await;
    let field_operator = app.add_member(&admin, "field").await;

    let response = field_operator.post("/checks", json!({ "kind": "inventory" })).await;

    response.expect_error(StatusCode::FORBIDDEN, "forbidden");
}

#[sqlx::test]
async fn asset_that_moved_after_the_start_is_left_out_of_marking_all_as_lost(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::plan(pool, 3).await;
    admin.move_asset(&asset_ids[2], "maintenance").await;
    let check_id = admin.start_inventory(None).await;
    admin.scan(&check_id, &asset_ids[..1]).await;
    admin.move_asset(&asset_ids[2], "warehouse").await;
    admin.finish_check(&check_id).await;

    let body = json!({ "includes_all_assets": true });
    admin.post(&format!("/checks/{check_id}/losses"), body).await.expect_ok();

    assert_eq!(admin.get_report_section(&check_id, "moved").await, asset_ids[2..]);
    assert_eq!(admin.get_statuses(&asset_ids).await, ["warehouse", "lost", "warehouse"]);
}

#[sqlx::test]
async fn inventory_read_does_not_keep_an_open_dispatch_from_sending_an_asset_out(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let dispatch_id = job.start("dispatch").await;
    job.admin.scan_at(&dispatch_id, &job.asset_ids, minutes_ago(5)).await;
    job.admin.scan(&job.admin.start_inventory(None).await, &job.asset_ids).await;

    job.admin.finish_check(&dispatch_id).await;

    assert_eq!(job.admin.get_statuses(&job.asset_ids).await, ["event"]);
}

#[sqlx::test]
async fn inventory_read_supersedes_an_older_queued_dispatch_scan(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let dispatch_id = job.start("dispatch").await;
    job.admin.finish_check(&dispatch_id).await;
    job.admin.scan(&job.admin.start_inventory(None).await, &job.asset_ids).await;

    job.admin.scan_at(&dispatch_id, &job.asset_ids, minutes_ago(5)).await;

    assert_eq!(job.admin.get_statuses(&job.asset_ids).await, ["warehouse"]);
}

#[sqlx::test]
async fn asset_that_leaves_during_the_inventory_is_not_reported_missing(pool: PgPool) {
    let job = Job::plan(pool, 2).await;
    let check_id = job.admin.start_inventory(None).await;

    job.admin.run_check("dispatch", &job.event_id, &job.asset_ids[..1]).await;

    let check = job.admin.finish_check(&check_id).await;
    assert_eq!(check["missing_asset_ids"], json!(job.asset_ids[1..]));
}
