use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::quotes::build_line;
use crate::support::{ResponseExt, TestApp, TestUser, collect_field, get_id, merge_fields};

const JUNE_1_TO_5: &str = "/availability?start_at=2100-06-01T00:00:00Z&end_at=2100-06-06T00:00:00Z";

async fn get_first_model(user: &TestUser, path: &str) -> Value {
    user.get(path).await.expect_ok()["items"][0].take()
}

async fn get_available_count(user: &TestUser, path: &str) -> Value {
    get_first_model(user, path).await["available_count"].take()
}

/// Approves a quote for `qty` units of the model `Par`, and returns the event's id.
async fn book_units(user: &TestUser, qty: i32, start_date: &str, end_date: &str) -> String {
    let lines = [build_line("Par", qty)];
    let fields = json!({ "start_date": start_date, "end_date": end_date, "lines": lines });
    get_id(&user.approve_quote(&user.create_quote(fields).await).await)
}

/// Starts a company that owns 10 units of the model `Par`, and returns their ids.
async fn start_with_stock(pool: PgPool) -> (TestApp, TestUser, Vec<String>) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset_ids = admin.create_assets("Par", 10).await;
    (app, admin, asset_ids)
}

#[sqlx::test]
async fn consecutive_events_take_their_peak_and_not_their_sum(pool: PgPool) {
    let (_app, admin, _) = start_with_stock(pool).await;
    let event_ids = [
        book_units(&admin, 6, "2100-06-01", "2100-06-02").await,
        book_units(&admin, 6, "2100-06-04", "2100-06-05").await,
    ];

    let model = get_first_model(&admin, JUNE_1_TO_5).await;

    assert_eq!(json!([model["model"], model["available_count"]]), json!(["Par", 4]));
    assert_eq!(collect_field(&model["bookings"], "event_id"), event_ids);
}

#[sqlx::test]
async fn overlapping_events_add_up_and_can_overbook(pool: PgPool) {
    let (_app, admin, _) = start_with_stock(pool).await;
    book_units(&admin, 6, "2100-06-01", "2100-06-03").await;
    book_units(&admin, 6, "2100-06-03", "2100-06-05").await;

    assert_eq!(get_available_count(&admin, JUNE_1_TO_5).await, -2);
}

#[sqlx::test]
async fn a_return_and_a_departure_at_the_same_time_do_not_overlap(pool: PgPool) {
    let (_app, admin, asset_ids) = start_with_stock(pool).await;
    let first_id = admin.create_event("2100-06-01T00:00:00Z", "2100-06-02T10:00:00Z").await;
    let second_id = admin.create_event("2100-06-02T10:00:00Z", "2100-06-04T00:00:00Z").await;
    admin.add_pick_items(&first_id, &asset_ids[..6]).await;
    admin.add_pick_items(&second_id, &asset_ids[..6]).await;

    assert_eq!(get_available_count(&admin, JUNE_1_TO_5).await, 4);
}

#[sqlx::test]
async fn an_excluded_event_is_not_short_against_itself(pool: PgPool) {
    let (_app, admin, _) = start_with_stock(pool).await;
    let event_id = book_units(&admin, 10, "2100-06-01", "2100-06-02").await;

    let path = format!("{JUNE_1_TO_5}&exclude_event_id={event_id}");

    assert_eq!(get_available_count(&admin, &path).await, 10);
}

#[sqlx::test]
async fn demand_is_the_picked_quantity_when_that_exceeds_the_quote(pool: PgPool) {
    let (_app, admin, asset_ids) = start_with_stock(pool).await;
    let event_id = book_units(&admin, 2, "2100-06-01", "2100-06-02").await;
    admin.add_pick_items(&event_id, &asset_ids).await;

    assert_eq!(get_available_count(&admin, JUNE_1_TO_5).await, 0);
}

#[sqlx::test]
async fn a_changed_approved_quote_demands_its_quantity_less_the_sub_hire(pool: PgPool) {
    let (_app, admin, _) = start_with_stock(pool).await;
    let quote = admin.create_quote(json!({ "lines": [build_line("Par", 2)] })).await;
    admin.approve_quote(&quote).await;
    let line = merge_fields(build_line("Par", 9), json!({ "sub_hired_qty": 2 }));

    admin.edit_quote(&quote, json!({ "lines": [line] })).await.expect_ok();

    assert_eq!(get_available_count(&admin, JUNE_1_TO_5).await, 3);
}

#[sqlx::test]
async fn an_unapproved_quote_takes_no_stock(pool: PgPool) {
    let (_app, admin, _) = start_with_stock(pool).await;
    admin.create_quote(json!({ "lines": [build_line("Par", 6)] })).await;

    assert_eq!(get_available_count(&admin, JUNE_1_TO_5).await, 10);
}

#[sqlx::test]
async fn a_cancelled_event_takes_no_stock(pool: PgPool) {
    let (_app, admin, _) = start_with_stock(pool).await;
    let event_id = book_units(&admin, 6, "2100-06-01", "2100-06-02").await;

    admin.post(&format!("/events/{event_id}/cancel"), json!({})).await.expect_ok();

    assert_eq!(get_available_count(&admin, JUNE_1_TO_5).await, 10);
}

#[sqlx::test]
async fn an_event_that_returned_early_takes_only_what_is_picked_again(pool: PgPool) {
    let (app, admin, asset_ids) = start_with_stock(pool).await;
    let event_id = book_units(&admin, 6, "2100-06-01", "2100-06-02").await;
    app.execute_sql("UPDATE pick_items SET released_at = now()").await;
    app.execute_sql("UPDATE events SET status = 'returned'").await;

    admin.add_pick_items(&event_id, &asset_ids[..2]).await;

    assert_eq!(get_available_count(&admin, JUNE_1_TO_5).await, 8);
}

#[sqlx::test]
async fn units_in_maintenance_or_lost_are_not_usable(pool: PgPool) {
    let (app, admin, _) = start_with_stock(pool).await;
    app.execute_sql("UPDATE assets SET status = 'maintenance' WHERE code = 'Par-0001'").await;
    app.execute_sql("UPDATE assets SET status = 'lost' WHERE code = 'Par-0002'").await;

    assert_eq!(get_available_count(&admin, JUNE_1_TO_5).await, 8);
}

#[sqlx::test]
async fn a_unit_at_an_event_counts_once_whether_picked_or_not(pool: PgPool) {
    let (app, admin, asset_ids) = start_with_stock(pool).await;
    let event_id = admin.create_event("2100-06-01T00:00:00Z", "2100-06-03T00:00:00Z").await;
    admin.add_pick_items(&event_id, &asset_ids[..2]).await;
    let sql = "UPDATE assets SET status = 'event', current_event_id = (SELECT id FROM events)
               WHERE code IN ('Par-0002', 'Par-0003')";
    app.execute_sql(sql).await;

    assert_eq!(get_available_count(&admin, JUNE_1_TO_5).await, 7);
}

#[sqlx::test]
async fn a_picked_unit_in_maintenance_is_deducted_once(pool: PgPool) {
    let (_app, admin, asset_ids) = start_with_stock(pool).await;
    let event_id = admin.create_event("2100-06-01T00:00:00Z", "2100-06-03T00:00:00Z").await;
    admin.add_pick_items(&event_id, &asset_ids).await;

    admin.move_asset(&asset_ids[0], "maintenance").await;

    assert_eq!(get_available_count(&admin, JUNE_1_TO_5).await, 0);
}

#[sqlx::test]
async fn an_overdue_unit_stays_unavailable(pool: PgPool) {
    let (app, admin, _) = start_with_stock(pool).await;
    book_units(&admin, 6, "2020-06-01", "2020-06-02").await;
    let sql = "UPDATE assets SET status = 'event', current_event_id = (SELECT id FROM events)
               WHERE code = 'Par-0001'";
    app.execute_sql(sql).await;

    let model = get_first_model(&admin, JUNE_1_TO_5).await;

    assert_eq!(json!([model["available_count"], model["bookings"][0]["end_at"]]), json!([9, null]));
}

#[sqlx::test]
async fn a_bulk_model_is_counted_by_its_quantity(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_quote(json!({ "lines": [build_line("Par", 1)] })).await;
    app.execute_sql("UPDATE models SET bulk_quantity = 100").await;
    book_units(&admin, 40, "2100-06-01", "2100-06-02").await;

    assert_eq!(get_available_count(&admin, JUNE_1_TO_5).await, 60);
}

#[sqlx::test]
async fn overdue_bulk_units_stay_unavailable(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_quote(json!({ "lines": [build_line("Par", 1)] })).await;
    app.execute_sql("UPDATE models SET bulk_quantity = 100").await;
    book_units(&admin, 40, "2020-06-01", "2020-06-02").await;
    let sql = "UPDATE pick_quantities SET dispatched_quantity = 40, returned_quantity = 37";
    app.execute_sql(sql).await;

    assert_eq!(get_available_count(&admin, JUNE_1_TO_5).await, 97);
}

#[sqlx::test]
async fn the_daily_series_follows_the_days_of_the_company(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company_in("Pacific/Auckland", "NZD").await;
    admin.create_assets("Par", 10).await;
    book_units(&admin, 6, "2100-06-02", "2100-06-03").await;
    let model = get_first_model(&admin, JUNE_1_TO_5).await;
    let model_id = model["model_id"].as_str().unwrap();

    let path = format!("/models/{model_id}/availability?start_date=2100-06-01&day_count=4");
    let series = admin.get(&path).await.expect_ok();

    assert_eq!([0, 1, 2, 3].map(|index| &series["days"][index]["available_count"]), [10, 4, 4, 10]);
}

#[sqlx::test]
async fn availability_by_dates_includes_the_end_date(pool: PgPool) {
    let (_app, admin, _) = start_with_stock(pool).await;
    book_units(&admin, 6, "2100-06-05", "2100-06-05").await;

    let path = "/availability/dates?start_date=2100-06-01&end_date=2100-06-05";

    assert_eq!(get_available_count(&admin, path).await, 4);
}

#[sqlx::test]
async fn an_empty_window_is_rejected(pool: PgPool) {
    let (_app, admin, _) = start_with_stock(pool).await;

    let path = "/availability?start_at=2100-06-01T00:00:00Z&end_at=2100-06-01T00:00:00Z";

    admin.get(path).await.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "window_end_before_start");
}
