//! Each fixture has three records. A tie is broken by id, which follows the order of creation.

use axum::http::StatusCode;
use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestUser, collect_field, get_id};

/// Returns the id of each record that it created at `path`.
async fn create_records(user: &TestUser, path: &str, bodies: [Value; 3]) -> Vec<String> {
    let mut ids = Vec::new();
    for body in bodies {
        ids.push(get_id(&user.post(path, body).await.expect_ok()));
    }
    ids
}

/// Fetches `path` one record at a time, and returns the index in `ids` of each.
async fn list_indexes(user: &TestUser, path: &str, ids: &[String]) -> Vec<usize> {
    let mut indexes = Vec::new();
    let mut page_path = format!("{path}&limit=1");
    loop {
        let page = user.get(&page_path).await.expect_ok();
        indexes.extend(get_indexes(&page, ids));
        assert!(indexes.len() <= ids.len(), "{path} repeats a record");
        match page["next_cursor"].as_str() {
            Some(cursor) => page_path = format!("{path}&limit=1&cursor={cursor}"),
            None => return indexes,
        }
    }
}

fn get_indexes(page: &Value, ids: &[String]) -> Vec<usize> {
    let page_ids = collect_field(&page["items"], "id");
    page_ids.iter().map(|page_id| ids.iter().position(|id| id == page_id).unwrap()).collect()
}

/// Asserts each sort field's ascending order and its reverse, across pages and within one.
async fn assert_orders(user: &TestUser, path: &str, ids: &[String], orders: &[(&str, [usize; 3])]) {
    for (sort_field, [first, second, third]) in orders.iter().copied() {
        for (descending, expected) in
            [(false, [first, second, third]), (true, [third, second, first])]
        {
            let path = format!("{path}?sort={sort_field}&descending={descending}");
            assert_eq!(list_indexes(user, &path, ids).await, expected, "{path}");
            assert_eq!(get_indexes(&user.get(&path).await.expect_ok(), ids), expected, "{path}");
        }
    }
}

async fn create_clients(user: &TestUser) -> Vec<String> {
    let bodies = [
        json!({ "kind": "individual", "name": "Zoe", "city": "Évora" }),
        json!({ "kind": "company", "name": "Ângelo", "active": false }),
        json!({ "kind": "company", "name": "bruno", "city": "evora", "email": "b@example.com" }),
    ];
    create_records(user, "/clients", bodies).await
}

async fn create_events(user: &TestUser) -> Vec<String> {
    let client_ids = create_clients(user).await;
    let bodies = [
        ("Gala", &client_ids[0], "", "2100-01-01T10:00:00.000002Z"),
        ("Expo", &client_ids[0], "Pier", "2100-01-01T10:00:00.000001Z"),
        ("gala", &client_ids[1], "Arena", "1960-01-01T10:00:00Z"),
    ]
    .map(|(name, client_id, venue, start_at)| {
        json!({
            "name": name, "client_id": client_id, "venue": venue,
            "start_at": start_at, "end_at": "2100-02-01T10:00:00Z",
        })
    });
    create_records(user, "/events", bodies).await
}

#[sqlx::test]
async fn clients_page_through_each_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let ids = create_clients(&admin).await;

    let orders =
        [("name", [1, 2, 0]), ("city", [2, 0, 1]), ("email", [2, 0, 1]), ("kind", [2, 0, 1])];
    assert_orders(&admin, "/clients", &ids, &orders).await;
}

#[sqlx::test]
async fn quotes_page_through_each_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let client_ids = create_clients(&admin).await;
    let bodies = [
        (&client_ids[0], "", "2100-06-02", "100"),
        (&client_ids[1], "Gala", "2100-06-02", "9.99"),
        (&client_ids[1], "Expo", "2100-06-01", "9.5"),
    ]
    .map(|(client_id, name, start_date, unit_price)| {
        json!({
            "client_id": client_id, "name": name, "start_date": start_date, "end_date": "2100-06-03",
            "lines": [{ "model": "Par", "qty": 1, "days": 1, "unit_price": unit_price }],
        })
    });
    let ids = create_records(&admin, "/quotes", bodies).await;
    for (id, status) in [(&ids[0], "lost"), (&ids[2], "sent")] {
        admin.post(&format!("/quotes/{id}/status"), json!({ "status": status })).await.expect_ok();
    }

    let orders = [
        ("number", [0, 1, 2]),
        ("client", [1, 2, 0]),
        ("name", [2, 1, 0]),
        ("start_date", [2, 0, 1]),
        ("status", [1, 2, 0]),
        ("total", [2, 1, 0]),
    ];
    assert_orders(&admin, "/quotes", &ids, &orders).await;
}

#[sqlx::test]
async fn finance_entries_page_through_each_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let event_ids = create_events(&admin).await;
    let bodies = [
        json!({ "kind": "receivable", "amount": "5", "due_date": "2020-01-01", "paid": true }),
        json!({
            "kind": "payable", "amount": "20", "due_date": "2100-01-01",
            "description": "Crew", "event_id": event_ids[0],
        }),
        json!({
            "kind": "payable", "amount": "9999999999", "due_date": "2020-01-01",
            "description": "Truck", "event_id": event_ids[1],
        }),
    ];
    let ids = create_records(&admin, "/finance/entries", bodies).await;

    let orders = [
        ("due_date", [0, 2, 1]),
        ("description", [1, 2, 0]),
        ("event", [2, 1, 0]),
        ("kind", [2, 1, 0]),
        ("status", [2, 1, 0]),
        ("amount", [2, 1, 0]),
    ];
    assert_orders(&admin, "/finance/entries", &ids, &orders).await;
}

#[sqlx::test]
async fn events_page_through_each_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let ids = create_events(&admin).await;
    admin.post(&format!("/events/{}/cancel", ids[2]), json!({})).await.expect_ok();

    let orders = [
        ("start_at", [2, 1, 0]),
        ("name", [1, 0, 2]),
        ("client", [2, 0, 1]),
        ("venue", [2, 1, 0]),
        ("status", [1, 0, 2]),
    ];
    assert_orders(&admin, "/events", &ids, &orders).await;
}

#[sqlx::test]
async fn models_page_through_each_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let bodies = [
        json!({ "name": "Spot", "day_rate": "100" }),
        json!({ "name": "XLR", "day_rate": "2", "bulk_quantity": 9 }),
        json!({ "name": "hazer", "day_rate": "2", "active": false }),
    ];
    let ids = create_records(&admin, "/models", bodies).await;
    let asset_ids = admin.create_assets("Spot", 10).await;
    let event_ids = create_events(&admin).await;
    admin.move_asset_to_event(&asset_ids[0], &event_ids[0]).await;
    admin.move_asset(&asset_ids[1], "lost").await;

    let orders = [
        ("name", [2, 0, 1]),
        ("tracking", [1, 0, 2]),
        ("total_count", [2, 1, 0]),
        ("warehouse_count", [2, 0, 1]),
        ("event_count", [2, 1, 0]),
        ("day_rate", [2, 1, 0]),
    ];
    assert_orders(&admin, "/models", &ids, &orders).await;
}

#[sqlx::test]
async fn checks_page_through_each_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let event_ids = create_events(&admin).await;
    let folder_id = admin.create_folder("Audio", None).await;
    let bodies = [
        json!({ "id": Uuid::now_v7(), "kind": "inventory" }),
        json!({ "id": Uuid::now_v7(), "kind": "dispatch", "event_id": event_ids[0] }),
        json!({ "id": Uuid::now_v7(), "kind": "inventory", "folder_id": folder_id }),
    ];
    let ids = create_records(&admin, "/checks", bodies).await;

    let orders = [("started_at", [0, 1, 2]), ("subject", [2, 1, 0]), ("kind", [1, 0, 2])];
    assert_orders(&admin, "/checks", &ids, &orders).await;
}

#[sqlx::test]
async fn staff_page_through_each_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let bodies = [
        json!({ "name": "Rui", "role": "Rigger" }),
        json!({ "name": "Ana", "active": false }),
        json!({ "name": "Rui", "role": "driver" }),
    ];
    let ids = create_records(&admin, "/staff", bodies).await;

    let orders = [("name", [1, 0, 2]), ("role", [2, 0, 1]), ("status", [0, 2, 1])];
    assert_orders(&admin, "/staff", &ids, &orders).await;
}

#[sqlx::test]
async fn vehicles_page_through_each_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let bodies = [
        json!({ "plate": "C-3", "model": "Van", "capacity_kg": 900 }),
        json!({ "plate": "a-1", "capacity_kg": 12000, "active": false }),
        json!({ "plate": "B-2", "model": "Box truck", "capacity_kg": 3500 }),
    ];
    let ids = create_records(&admin, "/vehicles", bodies).await;

    let orders = [
        ("plate", [1, 2, 0]),
        ("model", [2, 0, 1]),
        ("capacity_kg", [0, 2, 1]),
        ("status", [2, 0, 1]),
    ];
    assert_orders(&admin, "/vehicles", &ids, &orders).await;
}

#[sqlx::test]
async fn a_sort_field_ascends_in_a_list_that_descends_by_default(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let first_id = get_id(&admin.create_quote(json!({})).await);
    let ids = [first_id, get_id(&admin.create_quote(json!({})).await)];

    assert_eq!(list_indexes(&admin, "/quotes?", &ids).await, [1, 0]);
    assert_eq!(list_indexes(&admin, "/quotes?sort=number", &ids).await, [0, 1]);
}

#[sqlx::test]
async fn a_cursor_continues_after_its_record_was_deleted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let ids = create_clients(&admin).await;
    let first_page = admin.get("/clients?sort=city&limit=1").await.expect_ok();
    admin.delete(&format!("/clients/{}", get_id(&first_page["items"][0]))).await.expect_ok();

    let request =
        admin.get("/clients?sort=city").add_query_param("cursor", &first_page["next_cursor"]);

    assert_eq!(get_indexes(&request.await.expect_ok(), &ids), [0, 1]);
}

#[sqlx::test]
async fn a_cursor_of_another_field_or_direction_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    create_clients(&admin).await;
    let first_page = admin.get("/clients?sort=city&limit=1").await.expect_ok();

    for path in ["/clients?sort=name", "/clients?sort=city&descending=true"] {
        let response = admin.get(path).add_query_param("cursor", &first_page["next_cursor"]).await;
        response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "cursor_sort_mismatch");
    }
}

#[sqlx::test]
async fn a_cursor_whose_key_contains_nul_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let content = json!([["name", false], { "sort_key": "a\0", "id": Uuid::nil() }]);
    let cursor = URL_SAFE_NO_PAD.encode(content.to_string());

    let response = admin.get("/clients").add_query_param("cursor", cursor).await;

    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_cursor");
}

#[sqlx::test]
async fn an_unknown_sort_field_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    let response = admin.get("/clients?sort=notes").await;

    let problem = response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_field");
    assert!(problem["fields"]["sort"].is_string());
}
