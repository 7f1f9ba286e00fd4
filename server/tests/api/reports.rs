use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestUser, collect_field, select_fields};

const FIRST_TEN_DAYS: &str = "start_date=2026-03-01&end_date=2026-03-10";

async fn get_report(user: &TestUser, path: &str, period: &str) -> Value {
    user.get(&format!("/reports/{path}?{period}")).await.expect_ok()
}

async fn add_entry(
    user: &TestUser,
    kind: &str,
    amount: &str,
    due_date: &str,
    event_id: Option<&str>,
) {
    let entry = json!({
        "kind": kind, "amount": amount, "due_date": due_date, "event_id": event_id, "description": "Hire",
    });
    user.post("/finance/entries", entry).await.expect_ok();
}

/// Returns the ids of an event in the period and of three assets worth 100 that are out at it.
async fn send_out_three_assets(admin: &TestUser) -> (String, Vec<String>) {
    admin.import_assets("name,replacement value\nPar,100\nPar,100\nPar,100\n").await;
    let asset_ids = collect_field(&admin.get("/assets").await.expect_ok()["items"], "id");
    let event_id = admin.create_event("2026-03-02T00:00:00Z", "2026-03-03T00:00:00Z").await;
    for asset_id in &asset_ids {
        admin.move_asset_to_event(asset_id, &event_id).await;
    }
    (event_id, asset_ids)
}

/// Records bulk quantities and an event status that only a series of checks would produce.
async fn record_bulk_return(app: &TestApp, admin: &TestUser, event_id: &str) {
    admin.import_assets("name,quantity,replacement value\nXLR 10 m,100,12\n").await;
    let sql = "WITH returned AS (UPDATE events SET status = 'returned')
               INSERT INTO pick_quantities
               SELECT company_id, $1::uuid, id, 40, 40, 35, 2 FROM models WHERE bulk_quantity > 0";
    sqlx::query(sql).bind(event_id).execute(&app.owner_pool).await.unwrap();
}

fn select_loss_figures(report: &Value) -> Value {
    select_fields(&report["events"], &["lost_count", "missing_count", "damaged_count", "value"])
}

#[sqlx::test]
async fn utilisation_counts_the_part_of_an_event_inside_the_period(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset_ids = admin.create_assets("Par", 4).await;
    admin.create_assets("Mixer", 1).await;
    let event_id = admin.create_event("2026-03-06T00:00:00Z", "2026-03-20T00:00:00Z").await;
    admin.add_pick_items(&event_id, &asset_ids[..2]).await;

    let report = get_report(&admin, "utilisation", FIRST_TEN_DAYS).await;

    assert_eq!(
        select_fields(&report["models"], &["model", "unit_count", "utilisation_percent"]),
        json!([["Par", 4, "25.0"], ["Mixer", 1, "0.0"]])
    );
    assert_eq!(report["average_percent"], "12.5");
}

#[sqlx::test]
async fn utilisation_leaves_out_a_cancelled_event(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let event_id = admin.create_event("2026-03-01T00:00:00Z", "2026-03-05T00:00:00Z").await;
    admin.add_pick_items(&event_id, &admin.create_assets("Par", 1).await).await;
    admin.post(&format!("/events/{event_id}/cancel"), json!({})).await.expect_ok();

    assert_eq!(get_report(&admin, "utilisation", FIRST_TEN_DAYS).await["idle_model_count"], 1);
}

#[sqlx::test]
async fn utilisation_leaves_out_the_bookings_of_a_lost_unit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset_ids = admin.create_assets("Par", 3).await;
    let event_id = admin.create_event("2026-03-01T00:00:00Z", "2026-03-20T00:00:00Z").await;
    admin.add_pick_items(&event_id, &asset_ids[..2]).await;
    admin.move_asset(&asset_ids[0], "lost").await;

    let report = get_report(&admin, "utilisation", FIRST_TEN_DAYS).await;

    assert_eq!(
        select_fields(&report["models"], &["unit_count", "utilisation_percent"]),
        json!([[2, "50.0"]])
    );
}

#[sqlx::test]
async fn utilisation_includes_bulk_stock(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let event_id = admin.create_event("2026-03-01T00:00:00Z", "2026-03-06T00:00:00Z").await;
    record_bulk_return(&app, &admin, &event_id).await;

    let report = get_report(&admin, "utilisation", FIRST_TEN_DAYS).await;

    assert_eq!(report["models"][0]["utilisation_percent"], "20.0");
}

#[sqlx::test]
async fn revenue_counts_an_entry_in_the_company_month_of_its_event(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company_in("America/Sao_Paulo", "BRL").await;
    let event_id = admin.create_event("2026-04-01T01:00:00Z", "2026-04-02T00:00:00Z").await;
    add_entry(&admin, "receivable", "1000", "2026-05-15", Some(&event_id)).await;
    add_entry(&admin, "payable", "250", "2026-02-01", Some(&event_id)).await;

    let report = get_report(&admin, "revenue", "start_date=2026-03-15&end_date=2026-04-30").await;

    assert_eq!(
        select_fields(&report["months"], &["month", "revenue", "margin", "margin_percent"]),
        json!([["2026-03-01", "1000.00", "750.00", "75.0"], ["2026-04-01", "0.00", "0.00", null]])
    );
}

#[sqlx::test]
async fn revenue_counts_an_entry_without_an_event_on_its_due_date(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    add_entry(&admin, "payable", "80", "2026-03-10", None).await;
    add_entry(&admin, "payable", "5", "2026-03-11", None).await;

    assert_eq!(get_report(&admin, "revenue", FIRST_TEN_DAYS).await["total"]["margin"], "-80.00");
}

#[sqlx::test]
async fn losses_count_lost_and_damaged_assets_of_an_event(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let (_, asset_ids) = send_out_three_assets(&admin).await;
    admin.move_asset(&asset_ids[0], "lost").await;
    admin.move_asset(&asset_ids[1], "maintenance").await;
    admin.move_asset(&asset_ids[2], "warehouse").await;

    let report = get_report(&admin, "losses", FIRST_TEN_DAYS).await;

    assert_eq!(select_loss_figures(&report), json!([[1, 0, 1, "100.00"]]));
}

#[sqlx::test]
async fn losses_leave_out_an_asset_that_was_found(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let (_, asset_ids) = send_out_three_assets(&admin).await;
    admin.move_asset(&asset_ids[0], "lost").await;
    admin.move_asset(&asset_ids[0], "warehouse").await;

    assert_eq!(get_report(&admin, "losses", FIRST_TEN_DAYS).await["total"]["lost_count"], 0);
}

#[sqlx::test]
async fn losses_count_assets_and_bulk_stock_still_out_after_the_return_as_missing(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let (event_id, _) = send_out_three_assets(&admin).await;
    record_bulk_return(&app, &admin, &event_id).await;

    let report = get_report(&admin, "losses", FIRST_TEN_DAYS).await;

    assert_eq!(select_loss_figures(&report), json!([[2, 6, 0, "360.00"]]));
}

#[sqlx::test]
async fn report_rejects_a_period_over_five_years(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    let response = admin.get("/reports/revenue?start_date=2020-01-01&end_date=2025-01-01").await;

    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "report_period_too_long");
}

#[sqlx::test]
async fn every_report_is_forbidden_to_the_warehouse_role(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let operator = app.add_member(&app.create_company().await, "warehouse").await;

    for report in ["utilisation", "revenue", "losses"] {
        let response = operator.get(&format!("/reports/{report}?{FIRST_TEN_DAYS}")).await;
        response.expect_error(StatusCode::FORBIDDEN, "forbidden");
    }
}
