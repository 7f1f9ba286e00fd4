use axum::http::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, collect_field};

#[sqlx::test]
async fn list_returns_only_the_companies_of_the_caller(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    app.create_company().await;

    let page = admin.get("/companies").await.expect_ok();

    assert_eq!(collect_field(&page["items"], "id"), [admin.company_id.to_string()]);
}

#[sqlx::test]
async fn list_returns_the_permissions_of_the_role(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let field_operator = app.add_member(&app.create_company().await, "field").await;

    let page = field_operator.get("/companies").await.expect_ok();

    assert_eq!(page["items"][0]["permissions"], json!(["read", "scan"]));
}

#[sqlx::test]
async fn create_with_a_repeated_idempotency_key_makes_one_company(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_company().await;
    let body = json!({ "name": "Second", "time_zone": "Europe/Lisbon", "currency": "EUR" });
    let create = || user.post("/companies", body.clone()).add_header("idempotency-key", "key");

    assert_eq!(create().await.expect_ok(), create().await.expect_ok());
}

#[sqlx::test]
async fn create_rejects_an_unknown_time_zone(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_company().await;

    let response = user
        .post("/companies", json!({ "name": "A", "time_zone": "Mars", "currency": "EUR" }))
        .await;

    let problem = response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_field");
    assert!(problem["fields"]["time_zone"].is_string());
}
