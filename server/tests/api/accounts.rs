use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{PASSWORD, ResponseExt, TestApp, wait_until};

const EMAIL: &str = "operator@example.com";

async fn refresh(app: &TestApp, login: &Value) -> TestResponse {
    app.server.post("/auth/refresh").json(&json!({ "refresh_token": login["refresh_token"] })).await
}

async fn list_companies(app: &TestApp, tokens: &Value) -> TestResponse {
    app.server
        .get("/companies")
        .authorization_bearer(tokens["access_token"].as_str().unwrap())
        .await
}

#[sqlx::test]
async fn sign_in_ignores_the_case_of_the_email(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let signed_up = app.sign_up(EMAIL).await;

    let signed_in = app.sign_in(" Operator@Example.com", PASSWORD).await.expect_ok();

    assert_eq!(signed_in["user"], signed_up["user"]);
}

#[sqlx::test]
async fn sign_in_answers_alike_for_a_wrong_password_and_an_unknown_email(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.sign_up(EMAIL).await;

    let wrong_password = app.sign_in(EMAIL, "wrong password").await;
    let unknown_email = app.sign_in("unknown@example.com", PASSWORD).await;

    assert_eq!(
        wrong_password.expect_error(StatusCode::UNAUTHORIZED, "invalid_credentials"),
        unknown_email.expect_error(StatusCode::UNAUTHORIZED, "invalid_credentials"),
    );
}

#[sqlx::test]
async fn sign_in_is_rejected_after_ten_failed_attempts(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.sign_up(EMAIL).await;
    for _ in 0..10 {
        app.sign_in(EMAIL, "wrong password").await.assert_status_unauthorized();
    }

    let response = app.sign_in(EMAIL, PASSWORD).await;

    response.expect_error(StatusCode::TOO_MANY_REQUESTS, "too_many_attempts");
}

#[sqlx::test]
async fn sign_in_is_allowed_again_when_the_attempt_window_has_passed(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.sign_up(EMAIL).await;
    let insert = "INSERT INTO sign_in_attempts VALUES ($1, 50, now())";
    sqlx::query(insert).bind(EMAIL).execute(&app.owner_pool).await.unwrap();

    app.sign_in(EMAIL, PASSWORD).await.assert_status_ok();
}

#[sqlx::test]
async fn sign_in_is_rejected_when_the_password_changes_while_it_is_verified(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.sign_up(EMAIL).await;
    let mut change = app.owner_pool.begin().await.unwrap();
    let sql = "SELECT update_password(id, 'another hash', NULL) FROM users";
    sqlx::query(sql).execute(&mut *change).await.unwrap();
    let commit_change = async {
        let waiters =
            "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
        wait_until("the sign-in waits", async || app.count_rows(waiters).await > 0).await;
        change.commit().await.unwrap();
    };

    let (response, ()) = tokio::join!(app.sign_in(EMAIL, PASSWORD), commit_change);

    response.expect_error(StatusCode::UNAUTHORIZED, "invalid_credentials");
}

#[sqlx::test]
async fn sign_up_rejects_an_email_that_has_an_account(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.sign_up(EMAIL).await;

    let body = json!({ "email": "OPERATOR@example.com", "password": PASSWORD });
    let response = app.server.post("/auth/signup").json(&body).await;

    response.expect_error(StatusCode::CONFLICT, "email_taken");
}

#[sqlx::test]
async fn sign_up_names_the_limits_for_a_short_password(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response =
        app.server.post("/auth/signup").json(&json!({ "email": EMAIL, "password": "short" })).await;

    let problem = response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_field");
    assert_eq!(problem["fields"]["password"], "Use 8 to 128 characters.");
}

#[sqlx::test]
async fn refresh_succeeds_again_after_its_response_was_lost(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let login = app.sign_up(EMAIL).await;
    refresh(&app, &login).await;

    let refreshed = refresh(&app, &login).await.expect_ok();

    list_companies(&app, &refreshed).await.assert_status_ok();
}

#[sqlx::test]
async fn an_expired_access_token_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let login = app.sign_up(EMAIL).await;
    app.execute_sql("UPDATE access_tokens SET expires_at = now()").await;

    list_companies(&app, &login).await.expect_error(StatusCode::UNAUTHORIZED, "unauthorized");
}

#[sqlx::test]
async fn sign_out_revokes_both_tokens(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let login = app.sign_up(EMAIL).await;

    app.server.post("/auth/logout").json(&json!({ "refresh_token": login["refresh_token"] })).await;

    refresh(&app, &login).await.assert_status_unauthorized();
    list_companies(&app, &login).await.assert_status_unauthorized();
}

#[sqlx::test]
async fn a_cookie_login_refreshes_without_exposing_the_refresh_token(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let body = json!({ "email": EMAIL, "password": PASSWORD, "use_cookie": true });
    let response = app.server.post("/auth/signup").json(&body).await;
    let cookie = response.cookie("gearcall_refresh_token");

    assert_eq!(response.expect_ok()["refresh_token"], Value::Null);
    assert_eq!(cookie.http_only(), Some(true));
    app.server.post("/auth/refresh").add_cookie(cookie).json(&json!({})).await.assert_status_ok();
}
