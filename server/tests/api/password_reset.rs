use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{PASSWORD, ResponseExt, SmtpServer, TestApp, TestUser};

const NEW_PASSWORD: &str = "a different password";

async fn request_reset(app: &TestApp, email: &str) -> TestResponse {
    app.server.post("/auth/forgot-password").json(&json!({ "email": email })).await
}

async fn reset_password(app: &TestApp, email: &str, code: &str) -> TestResponse {
    let body = json!({ "email": email, "code": code, "password": NEW_PASSWORD });
    app.server.post("/auth/reset-password").json(&body).await
}

/// Returns a user and the reset code that was mailed to them.
async fn start_reset(pool: PgPool) -> (TestApp, TestUser, String) {
    let mut smtp = SmtpServer::start().await;
    let app = smtp.start_app(pool).await;
    let user = app.create_company().await;
    request_reset(&app, &user.email).await.assert_status(StatusCode::NO_CONTENT);
    let code = smtp.receive_mail().await.get_code().to_owned();
    (app, user, code)
}

#[track_caller]
fn assert_invalid_code(response: TestResponse) {
    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_reset_code");
}

#[sqlx::test]
async fn request_answers_alike_and_sends_nothing_for_an_unknown_address(pool: PgPool) {
    let smtp = SmtpServer::start().await;
    let app = smtp.start_app(pool).await;

    request_reset(&app, "unknown@example.com").await.assert_status(StatusCode::NO_CONTENT);

    app.state.mailer.deliver_due_mail().await.unwrap();
    assert_eq!((smtp.count_unread_mail(), app.count_rows("outgoing_mail").await), (0, 0));
}

#[sqlx::test]
async fn request_is_rejected_after_ten_for_one_address(pool: PgPool) {
    let app = SmtpServer::start().await.start_app(pool).await;
    for _ in 0..10 {
        request_reset(&app, "unknown@example.com").await.assert_status_success();
    }

    let response = request_reset(&app, "unknown@example.com").await;

    response.expect_error(StatusCode::TOO_MANY_REQUESTS, "too_many_attempts");
}

#[sqlx::test]
async fn request_says_so_when_the_server_cannot_send_mail(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = request_reset(&app, "operator@example.com").await;

    response.expect_error(StatusCode::CONFLICT, "mail_disabled");
}

#[sqlx::test]
async fn reset_replaces_the_password(pool: PgPool) {
    let (app, user, code) = start_reset(pool).await;

    reset_password(&app, &user.email, &code).await.expect_ok();

    app.sign_in(&user.email, PASSWORD).await.assert_status_unauthorized();
    app.sign_in(&user.email, NEW_PASSWORD).await.assert_status_ok();
}

#[sqlx::test]
async fn reset_ends_the_existing_logins(pool: PgPool) {
    let (app, user, code) = start_reset(pool).await;

    reset_password(&app, &user.email, &code).await.expect_ok();

    user.get("/companies").await.assert_status_unauthorized();
}

#[sqlx::test]
async fn reset_rejects_a_used_code(pool: PgPool) {
    let (app, user, code) = start_reset(pool).await;
    reset_password(&app, &user.email, &code).await.expect_ok();

    assert_invalid_code(reset_password(&app, &user.email, &code).await);
}

#[sqlx::test]
async fn reset_rejects_an_expired_code(pool: PgPool) {
    let (app, user, code) = start_reset(pool).await;
    app.execute_sql("UPDATE password_resets SET expires_at = now()").await;

    assert_invalid_code(reset_password(&app, &user.email, &code).await);
}

#[sqlx::test]
async fn reset_rejects_the_code_of_another_address(pool: PgPool) {
    let (app, _, code) = start_reset(pool).await;
    let other_user = app.create_company().await;

    assert_invalid_code(reset_password(&app, &other_user.email, &code).await);
}

#[sqlx::test]
async fn reset_is_rejected_after_ten_wrong_codes(pool: PgPool) {
    let (app, user, code) = start_reset(pool).await;
    for _ in 0..10 {
        assert_invalid_code(reset_password(&app, &user.email, "0000-0000").await);
    }

    let response = reset_password(&app, &user.email, &code).await;

    response.expect_error(StatusCode::TOO_MANY_REQUESTS, "too_many_attempts");
}

#[sqlx::test]
async fn reset_ends_a_sign_in_lockout(pool: PgPool) {
    let (app, user, code) = start_reset(pool).await;
    for _ in 0..11 {
        app.sign_in(&user.email, "wrong password").await;
    }

    reset_password(&app, &user.email, &code).await.expect_ok();

    app.sign_in(&user.email, NEW_PASSWORD).await.assert_status_ok();
}
