//! Request handling that all resources share.

use axum::http::{Method, StatusCode};
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, collect_field};

#[sqlx::test]
async fn health_answers_503_when_the_database_is_unreachable(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.server.get("/health").await.assert_status_ok();

    app.state.pool.close().await;

    app.server.get("/health").await.expect_error(StatusCode::SERVICE_UNAVAILABLE, "unavailable");
}

#[sqlx::test]
async fn an_unknown_path_answers_with_a_problem(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.server.get("/unknown").await.expect_error(StatusCode::NOT_FOUND, "not_found");
}

#[sqlx::test]
async fn an_unsupported_method_answers_with_a_problem(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.server.delete("/health").await;

    response.expect_error(StatusCode::METHOD_NOT_ALLOWED, "method_not_allowed");
}

#[sqlx::test]
async fn a_company_route_without_the_company_header_answers_400(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let access_token = app.create_company().await.access_token;

    let response = app.server.get("/clients").authorization_bearer(access_token).await;

    response.expect_error(StatusCode::BAD_REQUEST, "company_required");
}

#[sqlx::test]
async fn malformed_json_answers_400(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    let response =
        admin.request(Method::POST, "/clients").text("{").content_type("application/json").await;

    response.expect_error(StatusCode::BAD_REQUEST, "malformed_request");
}

#[sqlx::test]
async fn a_nul_character_in_a_query_string_names_the_field(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    let response = admin.get("/clients?search=a%00b").await;

    let problem = response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_field");
    assert!(problem["fields"]["search"].is_string());
}

#[sqlx::test]
async fn a_field_error_uses_the_language_of_the_request(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let body = json!({ "kind": "company", "name": "x".repeat(121) });

    let response =
        admin.post("/clients", body).add_header("accept-language", "pt-BR,en;q=0.8").await;

    let problem = response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_field");
    assert_eq!(problem["fields"]["name"], "Use no máximo 120 caracteres.");
}

#[sqlx::test]
async fn an_oversized_body_names_the_limit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    let response = admin.post("/clients", json!({ "name": "x".repeat(1024 * 1024) })).await;

    let problem = response.expect_error(StatusCode::PAYLOAD_TOO_LARGE, "request_too_large");
    assert_eq!(problem["message"], "A request can be at most 1 MB.");
}

#[sqlx::test]
async fn a_create_with_a_repeated_idempotency_key_acts_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let body = json!({ "kind": "company", "name": "Beacon Hall" });
    let create = || admin.post("/clients", body.clone()).add_header("idempotency-key", "key");

    assert_eq!(create().await.expect_ok(), create().await.expect_ok());
    let page = admin.get("/clients").await.expect_ok();
    assert_eq!(collect_field(&page["items"], "name"), ["Beacon Hall"]);
}

#[sqlx::test]
async fn an_idempotency_key_is_rejected_for_a_different_body(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let create = |name| {
        admin
            .post("/clients", json!({ "kind": "company", "name": name }))
            .add_header("idempotency-key", "key")
    };
    create("Beacon Hall").await.expect_ok();

    create("Zenith Events")
        .await
        .expect_error(StatusCode::UNPROCESSABLE_ENTITY, "idempotency_key_reused");
}

#[sqlx::test]
async fn a_label_link_redirects_to_the_asset_in_the_web_version(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let asset_id = uuid::Uuid::now_v7();

    let response = app.server.get(&format!("/a/{asset_id}")).await;

    response.assert_header("location", format!("/app/assets/{asset_id}"));
}

#[sqlx::test]
async fn the_url_of_a_screen_serves_the_web_version_with_security_headers(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.server.get("/app/events/any").await;

    response.assert_text_contains("<title>Gearcall</title>");
    response.assert_contains_header("content-security-policy");
}
