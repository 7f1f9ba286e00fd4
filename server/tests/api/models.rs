use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestUser, collect_field, get_id};

async fn create_hazer(user: &TestUser) -> Value {
    let body = json!({ "name": "Hazer", "day_rate": "40", "weight_kg": "12.50", "watts": 1500 });
    user.post("/models", body).await.expect_ok()
}

/// Saves `model` as it was loaded, with `field` set to `value`.
async fn update_field(user: &TestUser, model: &Value, field: &str, value: Value) -> TestResponse {
    let mut body = model.clone();
    body[field] = value;
    user.put(&format!("/models/{}", get_id(model)), model, body).await
}

/// Returns a model of 100 cables, of which 40 are at an event.
async fn create_dispatched_cables(app: &TestApp, user: &TestUser) -> Value {
    let model =
        user.post("/models", json!({ "name": "XLR", "bulk_quantity": 100 })).await.expect_ok();
    sqlx::query(
        "INSERT INTO pick_quantities (company_id, event_id, model_id, picked_quantity, dispatched_quantity)
         VALUES ($1, $2::uuid, $3::uuid, 40, 40)",
    )
    .bind(user.company_id)
    .bind(user.create_event("2099-06-01T00:00:00Z", "2099-06-02T00:00:00Z").await)
    .bind(get_id(&model))
    .execute(&app.owner_pool)
    .await
    .unwrap();
    user.get(&format!("/models/{}", get_id(&model))).await.expect_ok()
}

#[sqlx::test]
async fn create_formats_the_rate_in_the_currency(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    assert_eq!(create_hazer(&admin).await["day_rate"], "40.00");
}

#[sqlx::test]
async fn create_rejects_a_name_that_differs_only_in_case(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    create_hazer(&admin).await;

    let response = admin.post("/models", json!({ "name": "HAZER" })).await;

    response.expect_error(StatusCode::CONFLICT, "model_name_taken");
}

#[sqlx::test]
async fn create_rejects_a_weight_finer_than_a_gram(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    let response = admin.post("/models", json!({ "name": "Hazer", "weight_kg": "0.0001" })).await;

    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_field");
}

#[sqlx::test]
async fn warehouse_role_cannot_create_a_model_with_a_rate(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let operator = app.add_member(&admin, "warehouse").await;

    let response = operator.post("/models", json!({ "name": "Hazer", "day_rate": "40" })).await;

    response.assert_status_forbidden();
}

#[sqlx::test]
async fn warehouse_role_changes_details_but_not_the_rate(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let operator = app.add_member(&admin, "warehouse").await;
    let model = create_hazer(&admin).await;

    update_field(&operator, &model, "day_rate", json!("45")).await.assert_status_forbidden();
    assert_eq!(
        update_field(&operator, &model, "watts", json!(900)).await.expect_ok()["watts"],
        900
    );
}

#[sqlx::test]
async fn commercial_role_changes_the_rate_but_not_details(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let seller = app.add_member(&admin, "commercial").await;
    let model = create_hazer(&admin).await;

    update_field(&seller, &model, "watts", json!(900)).await.assert_status_forbidden();
    assert_eq!(
        update_field(&seller, &model, "day_rate", json!("45")).await.expect_ok()["day_rate"],
        "45.00"
    );
}

#[sqlx::test]
async fn update_without_a_rate_keeps_it(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let model = create_hazer(&admin).await;

    let saved = update_field(&admin, &model, "day_rate", Value::Null).await.expect_ok();

    assert_eq!(saved["day_rate"], "40.00");
}

#[sqlx::test]
async fn rename_reaches_only_the_assets_named_after_the_model(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let model = create_hazer(&admin).await;
    admin.create_asset(json!({ "code": "A" })).await;
    admin.create_asset(json!({ "code": "B", "name": "Spare" })).await;

    update_field(&admin, &model, "name", json!("Hazer 1500")).await.expect_ok();

    let page = admin.get("/assets?search=1500").await.expect_ok();
    assert_eq!(collect_field(&page["items"], "name"), ["Hazer 1500", "Spare"]);
}

#[sqlx::test]
async fn list_searches_by_name_and_counts_by_status(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset_ids = admin.create_assets("Cabeça", 3).await;
    create_hazer(&admin).await;
    admin.move_asset(&asset_ids[0], "maintenance").await;

    let page = admin.get("/models?search=BECA").await.expect_ok();

    assert_eq!(collect_field(&page["items"], "name"), ["Cabeça"]);
    assert_eq!(
        page["items"][0]["counts"],
        json!({ "total": 3, "warehouse": 2, "event": 0, "maintenance": 1, "lost": 0 })
    );
}

#[sqlx::test]
async fn counts_of_bulk_stock_subtract_what_is_out(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    let model = create_dispatched_cables(&app, &admin).await;

    assert_eq!(
        model["counts"],
        json!({ "total": 100, "warehouse": 60, "event": 40, "maintenance": 0, "lost": 0 })
    );
}

#[sqlx::test]
async fn bulk_quantity_cannot_fall_below_what_is_out(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let model = create_dispatched_cables(&app, &admin).await;

    let response = update_field(&admin, &model, "bulk_quantity", json!(39)).await;

    response.expect_error(StatusCode::CONFLICT, "bulk_quantity_below_out");
}

#[sqlx::test]
async fn bulk_stock_that_is_out_cannot_become_tagged(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let model = create_dispatched_cables(&app, &admin).await;

    let response = update_field(&admin, &model, "bulk_quantity", Value::Null).await;

    response.expect_error(StatusCode::CONFLICT, "model_has_pick_quantities");
}

#[sqlx::test]
async fn model_with_assets_cannot_become_bulk_stock(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let model = create_hazer(&admin).await;
    admin.create_assets("Hazer", 1).await;

    let response = update_field(&admin, &model, "bulk_quantity", json!(5)).await;

    response.expect_error(StatusCode::CONFLICT, "model_has_assets");
}

#[sqlx::test]
async fn bulk_stock_cannot_have_assets(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.post("/models", json!({ "name": "XLR", "bulk_quantity": 100 })).await.expect_ok();

    let response = admin.post("/assets", json!({ "model": "xlr", "code": "X-1" })).await;

    response.expect_error(StatusCode::CONFLICT, "model_is_counted_by_quantity");
}

#[sqlx::test]
async fn delete_rejects_a_model_with_assets(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let model = create_hazer(&admin).await;
    admin.create_assets("Hazer", 1).await;

    let response = admin.delete(&format!("/models/{}", get_id(&model))).await;

    response.expect_error(StatusCode::CONFLICT, "model_in_use");
}

#[sqlx::test]
async fn delete_rejects_the_model_of_a_deleted_asset(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "A" })).await;
    admin.delete(&format!("/assets/{}", get_id(&asset))).await.expect_ok();

    let response = admin.delete(&format!("/models/{}", asset["model_id"].as_str().unwrap())).await;

    response.expect_error(StatusCode::CONFLICT, "model_in_use");
}

#[sqlx::test]
async fn delete_removes_a_model_whose_last_asset_got_another_model(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "A", "model": "Spot" })).await;
    let body = json!({ "code": "A", "model": "Wash" });
    admin.put(&format!("/assets/{}", get_id(&asset)), &asset, body).await.expect_ok();

    admin.delete(&format!("/models/{}", asset["model_id"].as_str().unwrap())).await.expect_ok();

    assert_eq!(collect_field(&admin.list_items("/models").await, "name"), ["Wash"]);
}

#[sqlx::test]
async fn delete_removes_an_unused_model(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let path = format!("/models/{}", get_id(&create_hazer(&admin).await));

    admin.delete(&path).await.expect_ok();

    admin.get(&path).await.assert_status_not_found();
}
