use axum::http::StatusCode;
use gearcall_server::live::{Change, Topic};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, collect_field, receive_close_code};

#[sqlx::test]
async fn list_returns_only_the_members_of_the_company(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let operator = app.add_member(&admin, "field").await;
    app.create_company().await;

    let page = admin.get("/members").await.expect_ok();

    assert_eq!(collect_field(&page["items"], "email"), [admin.email, operator.email]);
}

#[sqlx::test]
async fn a_role_change_applies_to_the_next_request(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let member = app.add_member(&admin, "commercial").await;

    admin.update_member(&member, "field", true).await.expect_ok();

    let body = json!({ "kind": "company", "name": "Beacon Hall" });
    member.post("/clients", body).await.assert_status_forbidden();
}

#[sqlx::test]
async fn a_role_change_applies_to_an_open_socket(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let member = app.add_member(&admin, "finance").await;
    let mut socket = member.subscribe().await;

    admin.update_member(&member, "field", true).await.expect_ok();
    app.state.hub.publish(admin.company_id, Change::new(Topic::FinanceUpdated, 2, &[]));
    admin.create_client("Beacon Hall").await;

    for expected_type in ["member.updated", "heartbeat", "client.updated"] {
        assert_eq!(socket.receive_json::<Value>().await["type"], expected_type);
    }
}

#[sqlx::test]
async fn deactivation_applies_to_the_next_request(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let member = app.add_member(&admin, "field").await;

    admin.update_member(&member, "field", false).await.expect_ok();

    member.get("/clients").await.assert_status_not_found();
}

#[sqlx::test]
async fn deactivation_closes_an_open_socket(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let member = app.add_member(&admin, "field").await;
    let mut socket = member.subscribe().await;

    admin.update_member(&member, "field", false).await.expect_ok();

    assert_eq!(receive_close_code(&mut socket).await, 4404);
}

#[sqlx::test]
async fn reactivation_restores_access(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let member = app.add_member(&admin, "field").await;
    let deactivated = admin.update_member(&member, "field", false).await.expect_ok();

    let body = json!({ "role": "field", "active": true });
    admin.put(&format!("/members/{}", member.user_id), &deactivated, body).await.expect_ok();

    member.get("/clients").await.assert_status_ok();
}

#[sqlx::test]
async fn the_last_admin_cannot_be_demoted_or_deactivated(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let former_admin = app.add_member(&admin, "admin").await;
    admin.update_member(&former_admin, "admin", false).await.expect_ok();

    for (role, active) in [("finance", true), ("admin", false)] {
        let response = admin.update_member(&admin, role, active).await;
        response.expect_error(StatusCode::CONFLICT, "last_admin");
    }
}

#[sqlx::test]
async fn an_admin_can_deactivate_themselves_when_another_remains(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    app.add_member(&admin, "admin").await;

    admin.update_member(&admin, "admin", false).await.expect_ok();

    admin.get("/members").await.assert_status_not_found();
}

#[sqlx::test]
async fn two_admins_who_demote_each_other_at_once_leave_one_admin(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let first = app.create_company().await;
    let second = app.add_member(&first, "admin").await;

    tokio::join!(
        first.update_member(&second, "field", true),
        second.update_member(&first, "field", true)
    );

    assert_eq!(app.count_rows("memberships WHERE role = 'admin'").await, 1);
}
