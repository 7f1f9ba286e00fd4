use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestUser, collect_field, get_id};

const EMAIL: &str = "operator@example.com";

async fn preview_invite(app: &TestApp, invite: &Value) -> TestResponse {
    app.server.post("/invites/preview").json(&json!({ "code": invite["code"] })).await
}

async fn accept_invite(user: &TestUser, invite: &Value) -> TestResponse {
    user.post("/invites/accept", json!({ "code": invite["code"] })).await
}

#[track_caller]
fn assert_invalid_code(response: TestResponse) {
    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_invite_code");
}

#[sqlx::test]
async fn preview_describes_the_invite_without_a_login(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let invite = app.create_company().await.create_invite(EMAIL, "field").await;

    assert_eq!(
        preview_invite(&app, &invite).await.expect_ok(),
        json!({ "company_name": "Test Rental", "email": EMAIL, "role": "field", "has_account": false })
    );
}

#[sqlx::test]
async fn a_code_ignores_case_spaces_and_hyphens(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let invite = app.create_company().await.create_invite(EMAIL, "field").await;

    let typed_code = invite["code"].as_str().unwrap().to_lowercase().replace('-', " ");

    preview_invite(&app, &json!({ "code": typed_code })).await.assert_status_ok();
}

#[sqlx::test]
async fn accept_gives_a_new_user_the_invited_role(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let invite = admin.create_invite("Operator@Example.com", "warehouse").await;
    let access_token = app.sign_up(EMAIL).await["access_token"].as_str().unwrap().to_owned();

    let company = accept_invite(&TestUser { access_token, ..admin }, &invite).await.expect_ok();

    assert_eq!(company["role"], "warehouse");
}

#[sqlx::test]
async fn accept_adds_a_second_company_to_an_existing_user(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (admin, user) = (app.create_company().await, app.create_company().await);
    let invite = admin.create_invite(&user.email, "finance").await;

    accept_invite(&user, &invite).await.expect_ok();

    let companies = user.get("/companies").await.expect_ok();
    assert_eq!(collect_field(&companies["items"], "role"), ["finance", "admin"]);
}

#[sqlx::test]
async fn accept_rejects_a_user_with_another_address(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let invite = app.create_company().await.create_invite(EMAIL, "admin").await;

    let response = accept_invite(&app.create_company().await, &invite).await;

    response.expect_error(StatusCode::CONFLICT, "invite_for_other_email");
}

#[sqlx::test]
async fn accept_rejects_a_used_code(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (admin, user) = (app.create_company().await, app.create_company().await);
    let invite = admin.create_invite(&user.email, "field").await;
    accept_invite(&user, &invite).await.expect_ok();

    assert_invalid_code(accept_invite(&user, &invite).await);
}

#[sqlx::test]
async fn accept_rejects_an_expired_code(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (admin, user) = (app.create_company().await, app.create_company().await);
    let invite = admin.create_invite(&user.email, "field").await;
    app.execute_sql("UPDATE invites SET expires_at = now()").await;

    assert_invalid_code(accept_invite(&user, &invite).await);
}

#[sqlx::test]
async fn resend_replaces_the_code(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let invite = admin.create_invite(EMAIL, "field").await;

    let path = format!("{}/{}/resend", admin.get_invites_path(), get_id(&invite));
    let resent = admin.post(&path, json!({})).await.expect_ok();

    assert_invalid_code(preview_invite(&app, &invite).await);
    preview_invite(&app, &resent).await.assert_status_ok();
}

#[sqlx::test]
async fn revoke_invalidates_the_code(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let invite = admin.create_invite(EMAIL, "field").await;

    admin.delete(&format!("{}/{}", admin.get_invites_path(), get_id(&invite))).await.expect_ok();

    assert_invalid_code(preview_invite(&app, &invite).await);
}

#[sqlx::test]
async fn demoting_an_admin_expires_the_codes_that_they_issued(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let second_admin = app.add_member(&admin, "admin").await;
    let invite = second_admin.create_invite(EMAIL, "admin").await;

    admin.update_member(&second_admin, "field", true).await.expect_ok();

    assert_invalid_code(preview_invite(&app, &invite).await);
}

#[sqlx::test]
async fn create_replaces_an_earlier_invite_to_the_same_address(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_invite(EMAIL, "field").await;

    admin.create_invite(EMAIL, "finance").await;

    let page = admin.get(&admin.get_invites_path()).await.expect_ok();
    assert_eq!(collect_field(&page["items"], "role"), ["finance"]);
}

#[sqlx::test]
async fn create_rejects_the_address_of_a_member(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    let body = json!({ "email": admin.email, "role": "field" });
    let response = admin.post(&admin.get_invites_path(), body).await;

    response.expect_error(StatusCode::CONFLICT, "already_member");
}

#[sqlx::test]
async fn create_reports_that_no_mail_is_queued_without_an_smtp_url(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let invite = app.create_company().await.create_invite(EMAIL, "field").await;

    assert_eq!(invite["is_mail_queued"], false);
    assert_eq!(app.count_rows("outgoing_mail").await, 0);
}

#[sqlx::test]
async fn create_is_rejected_at_200_open_invites(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    app.execute_sql(
        "INSERT INTO invites (company_id, id, email, role, code_hash, issued_by, expires_at)
         SELECT company_id, gen_random_uuid(), number || '@example.com', 'field', int4send(number),
                user_id, now() + interval '1 day'
         FROM memberships, generate_series(1, 200) number",
    )
    .await;

    let body = json!({ "email": EMAIL, "role": "field" });
    let response = admin.post(&admin.get_invites_path(), body).await;

    response.expect_error(StatusCode::CONFLICT, "too_many_invites");
}
