use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::quotes::{build_example_fields, build_line};
use crate::support::{ResponseExt, TestApp, TestUser, collect_field, get_id};

async fn set_day_rates(app: &TestApp, day_rate: &str) {
    let query = sqlx::query("UPDATE models SET day_rate = $1::numeric").bind(day_rate);
    query.execute(&app.owner_pool).await.unwrap();
}

async fn list_ids(user: &TestUser, parameter: &str, value: &str) -> Vec<String> {
    let page = user.get("/quotes").add_query_param(parameter, value).await.expect_ok();
    collect_field(&page["items"], "id")
}

async fn get_rejected_field(user: &TestUser, overrides: Value, code: &str) -> String {
    let response = user.post("/quotes", user.build_quote_body(overrides).await).await;
    let problem = response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, code);
    problem["fields"].as_object().unwrap().keys().next().unwrap().clone()
}

#[sqlx::test]
async fn create_returns_the_discount_tax_and_total(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    let quote = admin.create_quote(build_example_fields()).await;

    let amounts = ["equipment_total", "discount_amount", "tax_amount", "total"];
    assert_eq!(amounts.map(|field| &quote[field]), ["419.79", "52.47", "77.14", "444.46"]);
}

#[sqlx::test]
async fn create_keeps_equipment_and_service_lines_in_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let service = json!({ "description": "Rigging", "qty": 1, "days": 1, "unit_price": "90" });
    let lines = [build_line("Wash", 1), service, build_line("Par", 1)];

    let quote = admin.create_quote(json!({ "lines": lines })).await;

    let models = [0, 1, 2].map(|index| quote["lines"][index]["model"].as_str());
    assert_eq!(models, [Some("Wash"), None, Some("Par")]);
    assert_eq!(quote["service_total"], "90.00");
}

#[sqlx::test]
async fn numbers_count_separately_in_each_company(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (admin, other_admin) = (app.create_company().await, app.create_company().await);
    admin.create_quote(json!({})).await;

    assert_eq!(admin.create_quote(json!({})).await["number"], 2);
    assert_eq!(other_admin.create_quote(json!({})).await["number"], 1);
}

#[sqlx::test]
async fn the_number_of_a_deleted_quote_is_not_reused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let quote = admin.create_quote(json!({})).await;

    admin.delete(&format!("/quotes/{}", get_id(&quote))).await.expect_ok();

    assert_eq!(admin.create_quote(json!({})).await["number"], 2);
}

#[sqlx::test]
async fn unit_price_defaults_to_the_day_rate_and_is_then_frozen(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_assets("Par", 1).await;
    set_day_rates(&app, "20").await;
    let quote = admin.create_quote(json!({ "lines": [build_line("par", 1)] })).await;
    set_day_rates(&app, "35").await;

    let response = admin.edit_quote(&quote, json!({ "lines": [build_line("Par", 2)] })).await;

    assert_eq!(response.expect_ok()["total"], "40.00");
}

#[sqlx::test]
async fn update_is_rejected_when_the_quote_changed_meanwhile(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let quote = admin.create_quote(json!({})).await;
    admin.edit_quote(&quote, json!({ "venue": "Pier 5" })).await.expect_ok();

    let response = admin.put(&format!("/quotes/{}", get_id(&quote)), &quote, quote.clone()).await;

    response.expect_error(StatusCode::CONFLICT, "edit_conflict");
}

#[sqlx::test]
async fn a_field_user_reads_a_quote_but_cannot_change_it(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let quote = admin.create_quote(build_example_fields()).await;
    let field_user = app.add_member(&admin, "field").await;

    let response = field_user.edit_quote(&quote, json!({ "discount_percent": "50" })).await;

    response.expect_error(StatusCode::FORBIDDEN, "forbidden");
}

#[sqlx::test]
async fn duplicate_copies_an_approved_quote_to_a_new_draft(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let quote = admin.create_quote(build_example_fields()).await;
    admin.approve_quote(&quote).await;

    let path = format!("/quotes/{}/duplicate", get_id(&quote));
    let copy = admin.post(&path, json!({})).await.expect_ok();

    assert_eq!(copy["lines"], quote["lines"]);
    let fields = ["number", "status", "event_id", "total"].map(|field| &copy[field]);
    assert_eq!(json!(fields), json!([2, "draft", null, "444.46"]));
}

#[sqlx::test]
async fn list_filters_by_status_client_and_search(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_quote(json!({})).await;
    let client_id = get_id(&admin.create_client("Ágora Cultural").await);
    let id = get_id(&admin.create_quote(json!({ "client_id": client_id, "name": "Gala" })).await);
    admin.post(&format!("/quotes/{id}/status"), json!({ "status": "sent" })).await.expect_ok();

    for (parameter, value) in [
        ("status", "sent"),
        ("client_id", &client_id),
        ("search", "agora"),
        ("search", "GALA"),
        ("search", "0002"),
    ] {
        assert_eq!(list_ids(&admin, parameter, value).await, [id.as_str()], "{parameter}={value}");
    }
}

#[sqlx::test]
async fn list_pages_from_the_newest_quote(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let oldest_id = get_id(&admin.create_quote(json!({})).await);
    admin.create_quote(json!({})).await;

    let first_page = admin.get("/quotes?limit=1").await.expect_ok();

    let cursor = first_page["next_cursor"].as_str().unwrap();
    assert_eq!(list_ids(&admin, "cursor", cursor).await, [oldest_id]);
}

#[sqlx::test]
async fn create_names_the_field_of_an_invalid_line(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    for (line, code, expected_field) in [
        (json!({ "qty": 1, "days": 1 }), "quote_line_is_blank", "lines[0].description"),
        (build_line("Par", 0), "invalid_field", "lines[0].qty"),
        (
            json!({ "model": "Par", "qty": 1, "days": 1, "sub_hired_qty": 2 }),
            "sub_hire_exceeds_quantity",
            "lines[0].sub_hired_qty",
        ),
        (
            json!({ "model": "Par", "qty": 1, "days": 1, "unit_price": "1.005" }),
            "too_many_decimals",
            "lines[0].unit_price",
        ),
    ] {
        let field = get_rejected_field(&admin, json!({ "lines": [line] }), code).await;
        assert_eq!(field, expected_field);
    }
}

#[sqlx::test]
async fn create_rejects_a_total_beyond_the_limit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let line = json!({ "model": "Par", "qty": 100_000, "days": 3650, "unit_price": "9999999999" });
    let overrides = json!({ "lines": vec![line; 500], "tax_percent": "99.9999" });

    assert_eq!(get_rejected_field(&admin, overrides, "quote_total_too_large").await, "lines");
}

#[sqlx::test]
async fn create_rejects_an_end_date_before_the_start_date(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let overrides = json!({ "end_date": "2100-05-31" });

    assert_eq!(get_rejected_field(&admin, overrides, "end_date_before_start").await, "end_date");
}

#[sqlx::test]
async fn create_answers_404_for_a_model_of_another_company(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (admin, other_admin) = (app.create_company().await, app.create_company().await);
    let other_quote = other_admin.create_quote(build_example_fields()).await;
    let body = admin.build_quote_body(json!({ "lines": other_quote["lines"] })).await;

    admin.post("/quotes", body).await.expect_error(StatusCode::NOT_FOUND, "not_found");
}
