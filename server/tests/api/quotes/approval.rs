use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::quotes::build_line;
use crate::support::{ResponseExt, TestApp, TestUser, get_id, merge_fields};

async fn reload_event(user: &TestUser, event: &Value) -> Value {
    user.get(&format!("/events/{}", get_id(event))).await.expect_ok()
}

#[sqlx::test]
async fn approve_creates_an_event_over_whole_days_of_company_time(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company_in("America/Los_Angeles", "USD").await;
    let dates = json!({ "start_date": "2030-03-09", "end_date": "2030-03-10" });

    let event = admin.approve_quote(&admin.create_quote(dates).await).await;

    assert_eq!(event["start_at"], "2030-03-09T08:00:00Z");
    assert_eq!(event["end_at"], "2030-03-11T07:00:00Z");
}

#[sqlx::test]
async fn approve_picks_the_quoted_quantity_less_the_sub_hire(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_assets("Par", 10).await;
    let line = merge_fields(build_line("Par", 8), json!({ "sub_hired_qty": 3 }));

    let event = admin.approve_quote(&admin.create_quote(json!({ "lines": [line] })).await).await;

    assert_eq!(event["picked_count"], 5);
}

#[sqlx::test]
async fn approve_with_a_shortage_picks_what_is_free(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_assets("Par", 10).await;
    let fields = json!({ "lines": [build_line("Par", 7)] });
    admin.approve_quote(&admin.create_quote(fields.clone()).await).await;

    let event = admin.approve_quote(&admin.create_quote(fields).await).await;

    assert_eq!(event["picked_count"], 3);
}

#[sqlx::test]
async fn simultaneous_approvals_on_two_instances_create_one_event(pool: PgPool) {
    let (app, other_app) = (TestApp::start(pool.clone()).await, TestApp::start(pool).await);
    let admin = app.create_company().await;
    let admin_on_other_app = TestUser { server: other_app.server.clone(), ..admin.clone() };
    admin.create_assets("Par", 10).await;
    let quote = admin.create_quote(json!({ "lines": [build_line("Par", 4)] })).await;

    let (first_event, second_event) =
        tokio::join!(admin.approve_quote(&quote), admin_on_other_app.approve_quote(&quote));

    assert_eq!(first_event, second_event);
    assert_eq!(admin.get("/events").await.expect_ok()["items"], json!([first_event]));
}

#[sqlx::test]
async fn update_carries_the_dates_and_venue_over_to_the_event(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let quote = admin.create_quote(json!({})).await;
    let event = admin.approve_quote(&quote).await;

    let changes = json!({ "end_date": "2100-06-04", "venue": "Pier 5" });
    admin.edit_quote(&quote, changes).await.expect_ok();

    let event = reload_event(&admin, &event).await;
    assert_eq!([&event["end_at"], &event["venue"]], ["2100-06-05T00:00:00Z", "Pier 5"]);
}

#[sqlx::test]
async fn update_carries_the_dates_over_after_a_change_of_time_zone(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let quote = admin.create_quote(json!({})).await;
    let event = admin.approve_quote(&quote).await;
    let settings = admin.get("/company/settings").await.expect_ok();
    let body = merge_fields(settings.clone(), json!({ "time_zone": "Asia/Tokyo" }));
    admin.put("/company/settings", &settings, body).await.expect_ok();

    admin.edit_quote(&quote, json!({ "end_date": "2100-06-04" })).await.expect_ok();

    assert_eq!(reload_event(&admin, &event).await["end_at"], "2100-06-04T15:00:00Z");
}

#[sqlx::test]
async fn update_keeps_what_was_edited_on_the_event(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let quote = admin.create_quote(json!({})).await;
    let event = admin.approve_quote(&quote).await;
    let edits = json!({ "end_at": "2100-06-03T10:00:00Z", "venue": "Gate B" });
    let path = format!("/events/{}", get_id(&event));
    admin.put(&path, &event, merge_fields(event.clone(), edits)).await.expect_ok();

    let changes = json!({ "end_date": "2100-06-04", "venue": "Pier 5" });
    admin.edit_quote(&quote, changes).await.expect_ok();

    let event = reload_event(&admin, &event).await;
    assert_eq!([&event["end_at"], &event["venue"]], ["2100-06-03T10:00:00Z", "Gate B"]);
}

#[sqlx::test]
async fn update_reports_the_assets_that_clash_on_the_new_dates(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset_ids = admin.create_assets("Par", 1).await;
    let quote = admin.create_quote(json!({ "lines": [build_line("Par", 1)] })).await;
    admin.approve_quote(&quote).await;
    let later_event_id = admin.create_event("2100-06-04T00:00:00Z", "2100-06-06T00:00:00Z").await;
    admin.add_pick_items(&later_event_id, &asset_ids).await;

    let response = admin.edit_quote(&quote, json!({ "end_date": "2100-06-04" })).await;

    let problem = response.expect_error(StatusCode::CONFLICT, "pick_list_clash");
    assert_eq!(problem["details"]["clashes"][0]["asset_id"], asset_ids[0]);
}

#[sqlx::test]
async fn a_quote_with_an_active_event_cannot_be_marked_as_lost(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let quote = admin.create_quote(json!({})).await;
    admin.approve_quote(&quote).await;

    let path = format!("/quotes/{}/status", get_id(&quote));
    let response = admin.post(&path, json!({ "status": "lost" })).await;

    response.expect_error(StatusCode::CONFLICT, "quote_has_active_event");
}

#[sqlx::test]
async fn a_quote_with_an_event_cannot_be_deleted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let quote = admin.create_quote(json!({})).await;
    admin.approve_quote(&quote).await;

    let response = admin.delete(&format!("/quotes/{}", get_id(&quote))).await;

    response.expect_error(StatusCode::CONFLICT, "quote_has_event");
}

#[sqlx::test]
async fn a_quote_whose_event_was_cancelled_cannot_be_approved_again(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let quote = admin.create_quote(json!({})).await;
    let event_id = get_id(&admin.approve_quote(&quote).await);
    admin.post(&format!("/events/{event_id}/cancel"), json!({})).await.expect_ok();

    let response = admin.post(&format!("/quotes/{}/approve", get_id(&quote)), json!({})).await;

    response.expect_error(StatusCode::CONFLICT, "quote_event_cancelled");
}
