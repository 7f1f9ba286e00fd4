use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestUser};

const PATH: &str = "/company/settings";

async fn update_setting(admin: &TestUser, field: &str, value: &str) -> TestResponse {
    let mut settings = admin.get(PATH).await.expect_ok();
    settings[field] = json!(value);
    admin.put(PATH, &settings, settings.clone()).await
}

async fn create_priced_model(admin: &TestUser) {
    admin.post("/models", json!({ "name": "Spot", "day_rate": "19.99" })).await.expect_ok();
}

#[sqlx::test]
async fn update_is_visible_to_every_member(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let field_operator = app.add_member(&admin, "field").await;

    update_setting(&admin, "default_tax_percent", "21.50").await.expect_ok();

    assert_eq!(field_operator.get(PATH).await.expect_ok()["default_tax_percent"], "21.5");
}

#[sqlx::test]
async fn update_is_announced(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let mut socket = admin.subscribe().await;

    update_setting(&admin, "name", "Northlight Rental").await.expect_ok();

    assert_eq!(socket.receive_json::<Value>().await["type"], "company.updated");
}

#[sqlx::test]
async fn update_of_stale_settings_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let stale = admin.get(PATH).await.expect_ok();
    update_setting(&admin, "quote_terms", "Payment in 30 days").await.expect_ok();

    let response = admin.put(PATH, &stale, stale.clone()).await;

    response.expect_error(StatusCode::CONFLICT, "edit_conflict");
}

#[sqlx::test]
async fn currency_can_change_while_only_another_company_has_amounts(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_assets("Unpriced", 1).await;
    create_priced_model(&app.create_company().await).await;

    assert_eq!(update_setting(&admin, "currency", "EUR").await.expect_ok()["currency"], "EUR");
}

#[sqlx::test]
async fn currency_cannot_change_once_an_amount_is_stored(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    create_priced_model(&admin).await;

    let response = update_setting(&admin, "currency", "EUR").await;

    response.expect_error(StatusCode::CONFLICT, "currency_in_use");
}
