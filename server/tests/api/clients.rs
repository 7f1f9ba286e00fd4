use axum::http::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestUser, collect_field, get_id};

async fn list_names(user: &TestUser, parameter: &str, value: &str) -> Vec<String> {
    let page = user.get("/clients").add_query_param(parameter, value).await.expect_ok();
    collect_field(&page["items"], "name")
}

#[sqlx::test]
async fn list_pages_by_name_without_gaps(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    for name in ["Zenith Events", "Ágora Cultural", "beacon Hall"] {
        admin.create_client(name).await;
    }

    let first_page = admin.get("/clients?limit=2").await.expect_ok();
    let cursor = first_page["next_cursor"].as_str().unwrap();

    assert_eq!(collect_field(&first_page["items"], "name"), ["Ágora Cultural", "beacon Hall"]);
    assert_eq!(list_names(&admin, "cursor", cursor).await, ["Zenith Events"]);
}

#[sqlx::test]
async fn search_ignores_case_and_accents(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_client("Produções Atlântico").await;
    admin.create_client("Beacon Hall").await;

    assert_eq!(list_names(&admin, "search", "PRODUCOES").await, ["Produções Atlântico"]);
}

#[sqlx::test]
async fn search_treats_a_percent_sign_as_text(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_client("100% Live").await;
    admin.create_client("1000 Lights").await;

    assert_eq!(list_names(&admin, "search", "100%").await, ["100% Live"]);
}

#[sqlx::test]
async fn list_filters_by_kind_city_and_active(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_client("Beacon Hall").await;
    let body =
        json!({ "kind": "individual", "name": "Private host", "city": "Évora", "active": false });
    admin.post("/clients", body).await.expect_ok();

    for (parameter, value) in [("kind", "individual"), ("city", "evora"), ("active", "false")] {
        assert_eq!(list_names(&admin, parameter, value).await, ["Private host"], "{parameter}");
    }
}

#[sqlx::test]
async fn update_is_rejected_when_the_client_changed_meanwhile(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let client = admin.create_client("Beacon Hall").await;
    let path = format!("/clients/{}", get_id(&client));
    admin.put(&path, &client, json!({ "kind": "company", "name": "First edit" })).await.expect_ok();

    let response =
        admin.put(&path, &client, json!({ "kind": "company", "name": "Second edit" })).await;

    response.expect_error(StatusCode::CONFLICT, "edit_conflict");
    assert_eq!(admin.get(&path).await.expect_ok()["name"], "First edit");
}

#[sqlx::test]
async fn delete_rejects_a_client_with_a_quote(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let quote = admin.create_quote(json!({})).await;

    let response = admin.delete(&format!("/clients/{}", get_id(&quote["client"]))).await;

    response.expect_error(StatusCode::CONFLICT, "client_has_quotes");
}

#[sqlx::test]
async fn delete_rejects_a_client_with_an_event(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_picked_event(&[]).await;
    let client_id = get_id(&admin.list_items("/clients").await[0]);

    let response = admin.delete(&format!("/clients/{client_id}")).await;

    response.expect_error(StatusCode::CONFLICT, "client_has_events");
}

#[sqlx::test]
async fn delete_removes_a_client_without_events(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let path = format!("/clients/{}", get_id(&admin.create_client("Beacon Hall").await));

    admin.delete(&path).await.expect_ok();

    admin.get(&path).await.assert_status_not_found();
}
