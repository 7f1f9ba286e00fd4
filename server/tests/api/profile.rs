use axum::http::{Method, StatusCode};
use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{PASSWORD, ResponseExt, TestApp, TestUser, collect_field, receive_close_code};

const NEW_PASSWORD: &str = "a different password";

async fn change_password(user: &TestUser, current_password: &str) -> TestResponse {
    let body = json!({ "current_password": current_password, "new_password": NEW_PASSWORD });
    user.post("/account/password", body).await
}

async fn delete_account(user: &TestUser, password: &str) -> TestResponse {
    user.post("/account/delete", json!({ "current_password": password })).await
}

async fn sign_in_again(app: &TestApp, user: &TestUser) -> TestUser {
    let login = app.sign_in(&user.email, PASSWORD).await.expect_ok();
    TestUser { access_token: login["access_token"].as_str().unwrap().to_owned(), ..user.clone() }
}

#[sqlx::test]
async fn update_changes_the_name_in_the_member_list(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    admin.request(Method::PUT, "/account").json(&json!({ "name": "Owner" })).await.expect_ok();

    assert_eq!(collect_field(&admin.get("/members").await.expect_ok()["items"], "name"), ["Owner"]);
}

#[sqlx::test]
async fn change_password_replaces_the_password(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_company().await;

    change_password(&user, PASSWORD).await.assert_status(StatusCode::NO_CONTENT);

    app.sign_in(&user.email, PASSWORD).await.assert_status_unauthorized();
    app.sign_in(&user.email, NEW_PASSWORD).await.assert_status_ok();
}

#[sqlx::test]
async fn change_password_ends_only_the_other_logins(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_company().await;
    let other_login = sign_in_again(&app, &user).await;

    change_password(&user, PASSWORD).await.assert_status_success();

    other_login.get("/account").await.assert_status_unauthorized();
    user.get("/account").await.assert_status_ok();
}

#[sqlx::test]
async fn change_password_closes_the_sockets_of_the_other_logins(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_company().await;
    let mut socket = sign_in_again(&app, &user).await.subscribe().await;

    change_password(&user, PASSWORD).await.assert_status_success();

    assert_eq!(receive_close_code(&mut socket).await, 4404);
}

#[sqlx::test]
async fn change_password_is_rejected_after_ten_wrong_passwords(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_company().await;
    for _ in 0..10 {
        let response = change_password(&user, "wrong password").await;
        response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "wrong_password");
    }

    let response = change_password(&user, PASSWORD).await;

    response.expect_error(StatusCode::TOO_MANY_REQUESTS, "too_many_attempts");
}

#[sqlx::test]
async fn delete_requires_the_password(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = delete_account(&app.create_company().await, "wrong password").await;

    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "wrong_password");
}

#[sqlx::test]
async fn delete_ends_the_logins_and_frees_the_address(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_company().await;

    delete_account(&user, PASSWORD).await.assert_status(StatusCode::NO_CONTENT);

    user.get("/account").await.assert_status_unauthorized();
    app.sign_up(&user.email).await;
}

#[sqlx::test]
async fn delete_keeps_the_history_entries_without_the_name(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let operator = app.add_member(&admin, "warehouse").await;
    let asset_ids = operator.create_assets("Spot", 1).await;

    delete_account(&operator, PASSWORD).await.assert_status_success();

    let history = admin.get(&format!("/assets/{}/history", asset_ids[0])).await.expect_ok();
    assert_eq!(collect_field(&history["items"], "type"), ["created"]);
    assert_eq!(history["items"][0].get("user_name"), Some(&json!(null)));
}

#[sqlx::test]
async fn delete_is_rejected_for_the_last_admin_of_a_company_with_other_members(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    app.add_member(&admin, "field").await;

    let response = delete_account(&admin, PASSWORD).await;

    let problem = response.expect_error(StatusCode::CONFLICT, "last_admin_of_companies");
    assert!(problem["message"].as_str().unwrap().contains("Test Rental"));
}

#[sqlx::test]
async fn two_admins_who_delete_their_accounts_at_once_leave_one_admin(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let first = app.create_company().await;
    let second = app.add_member(&first, "admin").await;
    app.add_member(&first, "field").await;

    tokio::join!(delete_account(&first, PASSWORD), delete_account(&second, PASSWORD));

    assert_eq!(app.count_rows("memberships WHERE role = 'admin'").await, 1);
}
