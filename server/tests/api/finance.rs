use axum::http::StatusCode;
use axum_test::TestResponse;
use chrono::Utc;
use chrono_tz::Tz;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::quotes::build_example_fields;
use crate::support::{ResponseExt, TestApp, TestUser, collect_field, get_id, merge_fields};

async fn create_entry(user: &TestUser, overrides: Value) -> Value {
    let body = json!({ "kind": "receivable", "amount": "100", "due_date": "2100-03-01" });
    user.post("/finance/entries", merge_fields(body, overrides)).await.expect_ok()
}

async fn bill_quote(user: &TestUser, quote: &Value) -> TestResponse {
    user.post(&format!("/quotes/{}/receivable", get_id(quote)), json!({})).await
}

#[sqlx::test]
async fn a_due_date_is_the_same_day_in_every_time_zone(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for time_zone in ["America/Los_Angeles", "Pacific/Auckland"] {
        let admin = app.create_company_in(time_zone, "USD").await;
        assert_eq!(create_entry(&admin, json!({})).await["due_date"], "2100-03-01", "{time_zone}");
    }
}

#[sqlx::test]
async fn overdue_depends_on_the_date_in_the_time_zone_of_the_company(pool: PgPool) {
    let app = TestApp::start(pool).await;
    // Kiritimati is 25 hours ahead of Pago Pago, so its date is always later.
    let earlier_admin = app.create_company_in("Pacific/Pago_Pago", "USD").await;
    let later_admin = app.create_company_in("Pacific/Kiritimati", "USD").await;
    let due_date = Utc::now().with_timezone(&Tz::Pacific__Pago_Pago).date_naive();
    let fields = json!({ "due_date": due_date });

    assert_eq!(create_entry(&earlier_admin, fields.clone()).await["is_overdue"], false);
    assert_eq!(create_entry(&later_admin, fields).await["is_overdue"], true);
}

#[sqlx::test]
async fn a_paid_entry_is_not_overdue(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let entry = create_entry(&admin, json!({ "due_date": "2020-03-01" })).await;

    let path = format!("/finance/entries/{}/payment", get_id(&entry));
    let entry = admin.post(&path, json!({ "paid": true })).await.expect_ok();

    assert_eq!([&entry["paid"], &entry["is_overdue"]], [true, false]);
}

#[sqlx::test]
async fn list_filters_by_kind_event_payment_overdue_and_search(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let event_id = admin.create_event("2100-06-01T00:00:00Z", "2100-06-02T00:00:00Z").await;
    create_entry(&admin, json!({ "paid": true, "due_date": "2020-01-01" })).await;
    let fields = json!({
        "kind": "payable", "description": "Caminhão", "due_date": "2020-03-01", "event_id": event_id,
    });
    create_entry(&admin, fields).await;

    for (parameter, value) in [
        ("kind", "payable"),
        ("event_id", &event_id),
        ("paid", "false"),
        ("overdue", "true"),
        ("search", "caminhao"),
        ("search", "jazz"),
    ] {
        let request = admin.get("/finance/entries").add_query_param(parameter, value);
        let page = request.await.expect_ok();
        assert_eq!(collect_field(&page["items"], "description"), ["Caminhão"], "{parameter}");
    }
}

#[sqlx::test]
async fn list_pages_by_due_date(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    create_entry(&admin, json!({ "due_date": "2100-03-02" })).await;
    create_entry(&admin, json!({ "due_date": "2100-03-01" })).await;

    let first_page = admin.get("/finance/entries?limit=1").await.expect_ok();
    let cursor = first_page["next_cursor"].as_str().unwrap();
    let second_page = admin.get(&format!("/finance/entries?cursor={cursor}")).await.expect_ok();

    assert_eq!(collect_field(&second_page["items"], "due_date"), ["2100-03-02"]);
}

#[sqlx::test]
async fn the_summary_of_an_event_has_only_its_entries_and_their_margin(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let event_id = admin.create_event("2100-06-01T00:00:00Z", "2100-06-02T00:00:00Z").await;
    create_entry(&admin, json!({ "amount": "999" })).await;
    create_entry(&admin, json!({ "event_id": event_id, "paid": true })).await;
    let payable = json!({
        "event_id": event_id, "kind": "payable", "amount": "130.50", "due_date": "2020-03-01",
    });
    create_entry(&admin, payable).await;

    let summary = admin.get(&format!("/finance/summary?event_id={event_id}")).await.expect_ok();

    let expected = json!({
        "receivable": { "total": "100.00", "unpaid": "0.00", "overdue": "0.00" },
        "payable": { "total": "130.50", "unpaid": "130.50", "overdue": "130.50" },
        "margin": "-30.50",
        "unbilled_amount": "0.00",
    });
    assert_eq!(summary, expected);
}

#[sqlx::test]
async fn the_receivable_of_a_quote_has_its_total(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let quote = admin.create_quote(build_example_fields()).await;
    let event = admin.approve_quote(&quote).await;

    let entry = bill_quote(&admin, &quote).await.expect_ok();

    let fields = ["amount", "description", "event_id"].map(|field| &entry[field]);
    assert_eq!(fields, ["444.46", "Quote 0001", &get_id(&event)]);
}

#[sqlx::test]
async fn a_quote_cannot_be_billed_twice(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let quote = admin.create_quote(build_example_fields()).await;
    admin.approve_quote(&quote).await;
    bill_quote(&admin, &quote).await.expect_ok();

    bill_quote(&admin, &quote).await.expect_error(StatusCode::CONFLICT, "quote_already_billed");
}

#[sqlx::test]
async fn the_receivable_of_a_quote_deducts_a_deposit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let quote = admin.create_quote(build_example_fields()).await;
    let event = admin.approve_quote(&quote).await;
    create_entry(&admin, json!({ "event_id": event["id"], "amount": "100" })).await;

    assert_eq!(bill_quote(&admin, &quote).await.expect_ok()["amount"], "344.46");
}

#[sqlx::test]
async fn an_unapproved_quote_cannot_be_billed(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let quote = admin.create_quote(build_example_fields()).await;

    bill_quote(&admin, &quote).await.expect_error(StatusCode::CONFLICT, "quote_not_approved");
}

#[sqlx::test]
async fn update_is_rejected_when_the_entry_was_paid_meanwhile(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let entry = create_entry(&admin, json!({})).await;
    let path = format!("/finance/entries/{}", get_id(&entry));
    admin.post(&format!("{path}/payment"), json!({ "paid": true })).await.expect_ok();

    let response = admin.put(&path, &entry, entry.clone()).await;

    response.expect_error(StatusCode::CONFLICT, "edit_conflict");
}

#[sqlx::test]
async fn a_commercial_user_reads_finance_but_cannot_edit_it(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let commercial_user = app.add_member(&admin, "commercial").await;
    let path = format!("/finance/entries/{}", get_id(&create_entry(&admin, json!({})).await));
    let entry = commercial_user.get(&path).await.expect_ok();

    let response = commercial_user.put(&path, &entry, entry.clone()).await;

    response.expect_error(StatusCode::FORBIDDEN, "forbidden");
}
