use axum::http::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestUser, collect_field, get_id};

/// Returns the codes of every page, fetched one asset at a time.
async fn list_codes(user: &TestUser, query: &str) -> Vec<String> {
    let mut codes = Vec::new();
    let mut path = format!("/assets?limit=1&{query}");
    loop {
        let page = user.get(&path).await.expect_ok();
        codes.extend(collect_field(&page["items"], "code"));
        match page["next_cursor"].as_str() {
            Some(cursor) => path = format!("/assets?limit=1&{query}&cursor={cursor}"),
            None => return codes,
        }
    }
}

/// Creates three assets whose code, name and status orders all differ.
async fn create_sortable_assets(user: &TestUser) {
    user.create_asset(json!({ "code": "a", "name": "Wash" })).await;
    user.create_asset(json!({ "code": "B", "name": "Ângulo" })).await;
    let lost = user.create_asset(json!({ "code": "c", "name": "Wash" })).await;
    user.move_asset(&get_id(&lost), "lost").await;
}

#[sqlx::test]
async fn list_pages_through_each_order_in_both_directions(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    create_sortable_assets(&admin).await;

    for (sort, mut expected) in
        [("code", ["a", "B", "c"]), ("name", ["B", "a", "c"]), ("status", ["c", "a", "B"])]
    {
        assert_eq!(list_codes(&admin, &format!("sort={sort}")).await, expected);
        expected.reverse();
        assert_eq!(list_codes(&admin, &format!("sort={sort}&descending=true")).await, expected);
    }
}

#[sqlx::test]
async fn list_filters_by_status(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    create_sortable_assets(&admin).await;

    assert_eq!(list_codes(&admin, "status=lost").await, ["c"]);
}

#[sqlx::test]
async fn list_filters_by_model(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_assets("Par", 1).await;
    let hazer = admin.create_asset(json!({ "code": "HZ-1" })).await;

    let query = format!("model_id={}", hazer["model_id"].as_str().unwrap());

    assert_eq!(list_codes(&admin, &query).await, ["HZ-1"]);
}

#[sqlx::test]
async fn list_of_a_folder_includes_its_subfolders(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let lighting_id = admin.create_folder("Lighting", None).await;
    let effects_id = admin.create_folder("Effects", Some(&lighting_id)).await;
    admin.create_asset(json!({ "code": "A", "folder_id": lighting_id })).await;
    admin.create_asset(json!({ "code": "B", "folder_id": effects_id })).await;
    admin.create_asset(json!({ "code": "C" })).await;

    assert_eq!(list_codes(&admin, &format!("folder_id={lighting_id}")).await, ["A", "B"]);
}

#[sqlx::test]
async fn search_matches_part_of_each_field_without_case_or_accents(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let fields = json!({ "name": "Cabeça", "code": "MH-42", "model": "Spot", "serial": "SN991" });
    admin.create_asset(fields).await;
    admin.create_assets("Par", 1).await;

    for search in ["BECA", "h-4", "pot", "n99"] {
        assert_eq!(list_codes(&admin, &format!("search={search}")).await, ["MH-42"], "{search}");
    }
}

#[sqlx::test]
async fn search_treats_wildcards_as_text(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    for code in ["A%B", "A_B", "AXB"] {
        admin.create_asset(json!({ "code": code })).await;
    }

    assert_eq!(list_codes(&admin, "search=%25").await, ["A%B"]);
    assert_eq!(list_codes(&admin, "search=_").await, ["A_B"]);
}

#[sqlx::test]
async fn search_finds_nothing_of_another_company(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    app.create_company().await.create_assets("Par", 1).await;

    assert!(list_codes(&admin, "search=Par").await.is_empty());
}

#[sqlx::test]
async fn counts_group_assets_by_status(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    create_sortable_assets(&admin).await;

    assert_eq!(
        admin.get("/assets/counts").await.expect_ok(),
        json!({ "total": 3, "warehouse": 2, "event": 0, "maintenance": 0, "lost": 1 })
    );
}

#[sqlx::test]
async fn cursor_of_another_order_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_assets("Par", 2).await;
    let first_page = admin.get("/assets?limit=1").await.expect_ok();

    let request =
        admin.get("/assets?sort=name").add_query_param("cursor", &first_page["next_cursor"]);

    request.await.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "cursor_sort_mismatch");
}
