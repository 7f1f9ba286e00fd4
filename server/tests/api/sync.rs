use axum::http::StatusCode;
use serde_json::Value;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestUser};

const START_AT: &str = "2031-05-01T08:00:00Z";
const END_AT: &str = "2031-05-02T08:00:00Z";

async fn get_pick_list_hash(user: &TestUser) -> Value {
    user.get("/sync/state").await.expect_ok()["events"][0]["pick_list_hash"].clone()
}

#[sqlx::test]
async fn pick_list_hash_changes_with_the_pick_list(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let event_id = admin.create_event(START_AT, END_AT).await;
    let empty_hash = get_pick_list_hash(&admin).await;

    admin.add_pick_items(&event_id, &admin.create_assets("Spot", 1).await).await;

    assert_ne!(get_pick_list_hash(&admin).await, empty_hash);
}

#[sqlx::test]
async fn pick_list_hash_ignores_an_asset_that_is_not_picked(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let event_id = admin.create_event(START_AT, END_AT).await;
    admin.add_pick_items(&event_id, &admin.create_assets("Spot", 1).await).await;
    let hash = get_pick_list_hash(&admin).await;

    admin.create_assets("Wash", 1).await;

    assert_eq!(get_pick_list_hash(&admin).await, hash);
}

#[sqlx::test]
async fn pick_list_of_another_company_is_not_found(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let event_id = app.create_company().await.create_event(START_AT, END_AT).await;
    let other_admin = app.create_company().await;

    let response = other_admin.get(&format!("/sync/pick-lists/{event_id}")).await;

    response.assert_status(StatusCode::NOT_FOUND);
}
