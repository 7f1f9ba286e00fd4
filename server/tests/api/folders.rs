use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestUser, get_asset_path};

async fn get_folder(user: &TestUser, id: &str) -> Value {
    let page = user.get("/folders").await.expect_ok();
    page["items"].as_array().unwrap().iter().find(|folder| folder["id"] == id).unwrap().clone()
}

async fn update_folder(user: &TestUser, id: &str, body: Value) -> TestResponse {
    user.put(&format!("/folders/{id}"), &get_folder(user, id).await, body).await
}

/// Returns the id of the deepest of `depth` nested folders.
async fn create_folder_chain(user: &TestUser, depth: usize) -> String {
    let mut folder_id = user.create_folder("Level", None).await;
    for _ in 1..depth {
        folder_id = user.create_folder("Level", Some(&folder_id)).await;
    }
    folder_id
}

#[sqlx::test]
async fn asset_count_includes_subfolders(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let lighting_id = admin.create_folder("Lighting", None).await;
    let effects_id = admin.create_folder("Effects", Some(&lighting_id)).await;
    admin.create_asset(json!({ "code": "A", "folder_id": lighting_id })).await;
    admin.create_asset(json!({ "code": "B", "folder_id": effects_id })).await;

    assert_eq!(get_folder(&admin, &lighting_id).await["asset_count"], 2);
    assert_eq!(get_folder(&admin, &effects_id).await["asset_count"], 1);
}

#[sqlx::test]
async fn update_renames_and_moves_a_folder(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let lighting_id = admin.create_folder("Lighting", None).await;
    let effects_id = admin.create_folder("FX", None).await;

    let body = json!({ "name": "Effects", "parent_id": lighting_id });
    let folder = update_folder(&admin, &effects_id, body).await.expect_ok();

    assert_eq!((&folder["name"], &folder["parent_id"]), (&json!("Effects"), &json!(lighting_id)));
}

#[sqlx::test]
async fn move_into_a_descendant_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let lighting_id = admin.create_folder("Lighting", None).await;
    let effects_id = admin.create_folder("Effects", Some(&lighting_id)).await;

    let body = json!({ "name": "Lighting", "parent_id": effects_id });
    let response = update_folder(&admin, &lighting_id, body).await;

    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "folder_cycle");
}

#[sqlx::test]
async fn create_below_the_depth_limit_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let deepest_id = create_folder_chain(&admin, 10).await;

    let response = admin.post("/folders", json!({ "name": "Deep", "parent_id": deepest_id })).await;

    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "folder_too_deep");
}

#[sqlx::test]
async fn move_counts_the_depth_of_the_moved_subfolders(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let deepest_id = create_folder_chain(&admin, 9).await;
    let sound_id = admin.create_folder("Sound", None).await;
    admin.create_folder("Microphones", Some(&sound_id)).await;

    let body = json!({ "name": "Sound", "parent_id": deepest_id });
    let response = update_folder(&admin, &sound_id, body).await;

    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "folder_too_deep");
}

#[sqlx::test]
async fn create_with_the_name_of_a_sibling_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_folder("Vídeo", None).await;

    let response = admin.post("/folders", json!({ "name": "video" })).await;

    response.expect_error(StatusCode::CONFLICT, "folder_name_taken");
}

#[sqlx::test]
async fn delete_rejects_a_folder_with_subfolders(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let lighting_id = admin.create_folder("Lighting", None).await;
    admin.create_folder("Effects", Some(&lighting_id)).await;

    let response = admin.delete(&format!("/folders/{lighting_id}")).await;

    response.expect_error(StatusCode::CONFLICT, "folder_has_subfolders");
}

#[sqlx::test]
async fn delete_is_rejected_until_the_last_asset_is_deleted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let folder_id = admin.create_folder("Effects", None).await;
    let asset = admin.create_asset(json!({ "code": "A", "folder_id": folder_id })).await;
    let path = format!("/folders/{folder_id}");

    admin.delete(&path).await.expect_error(StatusCode::CONFLICT, "folder_has_assets");
    admin.delete(&get_asset_path(&asset)).await.expect_ok();
    admin.delete(&path).await.expect_ok();
}
