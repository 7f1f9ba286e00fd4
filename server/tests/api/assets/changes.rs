use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestUser, collect_field, get_asset_path};

async fn list_changes_since(user: &TestUser, revision: &Value) -> Value {
    user.get(&format!("/assets/changes?since_revision={revision}")).await.expect_ok()
}

#[sqlx::test]
async fn feed_pages_through_assets_that_share_a_revision(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset_ids = admin.create_assets("Par", 3).await;

    let first_page = admin.get("/assets/changes?limit=2").await.expect_ok();
    let cursor = first_page["next_cursor"].as_str().unwrap();
    let last_page = admin.get(&format!("/assets/changes?cursor={cursor}")).await.expect_ok();

    let listed_ids = [&first_page, &last_page].map(|page| collect_field(&page["items"], "id"));
    assert_eq!(listed_ids.concat(), asset_ids);
    assert_eq!(last_page["next_cursor"], Value::Null);
}

#[sqlx::test]
async fn feed_lists_only_changes_after_since_revision(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let first = admin.create_asset(json!({ "code": "HZ-1" })).await;
    let second = admin.create_asset(json!({ "code": "HZ-2" })).await;

    let page = list_changes_since(&admin, &first["revision"]).await;

    assert_eq!(collect_field(&page["items"], "code"), ["HZ-2"]);
    assert_eq!(page["revision"], second["revision"]);
}

#[sqlx::test]
async fn feed_includes_a_deleted_asset(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "HZ-1" })).await;
    admin.delete(&get_asset_path(&asset)).await.expect_ok();

    let page = list_changes_since(&admin, &asset["revision"]).await;

    assert_eq!(page["items"][0]["is_deleted"], true);
}

#[sqlx::test]
async fn feed_carries_the_new_name_of_a_model(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "HZ-1" })).await;
    let model_path = format!("/models/{}", asset["model_id"].as_str().unwrap());
    admin.put(&model_path, &asset, json!({ "name": "Hazer 1500" })).await.expect_ok();

    let page = list_changes_since(&admin, &asset["revision"]).await;

    assert_eq!(collect_field(&page["items"], "model"), ["Hazer 1500"]);
}

#[sqlx::test]
async fn feed_carries_the_new_photo_of_a_model(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "HZ-1" })).await;
    let photo_url = admin.create_photo().await;
    let model_path = format!("/models/{}", asset["model_id"].as_str().unwrap());
    admin
        .put(&model_path, &asset, json!({ "name": "Hazer", "photo_url": photo_url }))
        .await
        .expect_ok();

    let page = list_changes_since(&admin, &asset["revision"]).await;

    assert_eq!(collect_field(&page["items"], "photo_url"), [photo_url]);
}
