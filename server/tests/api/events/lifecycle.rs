use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;

use super::Fixture;
use crate::support::{ResponseExt, get_id};

async fn post_action(fixture: &Fixture, event_id: &str, action: &str) -> TestResponse {
    fixture.admin.post(&format!("/events/{event_id}/{action}"), json!({})).await
}

#[sqlx::test]
async fn dispatched_event_is_live_once_its_start_has_passed(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let event_id = fixture.create_past_event().await;
    assert_eq!(fixture.get_event(&event_id).await["status"], "planned");

    fixture.admin.run_check("dispatch", &event_id, &[]).await;

    assert_eq!(fixture.get_event(&event_id).await["status"], "live");
}

#[sqlx::test]
async fn close_cancel_and_delete_are_rejected_while_gear_is_out(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 1).await;
    let event_id = fixture.create_future_event(1, 2).await;
    fixture.admin.move_asset_to_event(&asset_ids[0], &event_id).await;

    let responses = [
        post_action(&fixture, &event_id, "close").await,
        post_action(&fixture, &event_id, "cancel").await,
        fixture.admin.delete(&format!("/events/{event_id}")).await,
    ];

    for response in responses {
        response.expect_error(StatusCode::CONFLICT, "event_has_gear_out");
    }
}

#[sqlx::test]
async fn cancel_frees_the_stock_and_keeps_the_list(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 1).await;
    let event_id = fixture.create_future_event(1, 2).await;
    fixture.admin.add_pick_items(&event_id, &asset_ids).await;

    post_action(&fixture, &event_id, "cancel").await.expect_ok();

    let overlapping_id = fixture.create_future_event(1, 2).await;
    let addition = fixture.admin.add_pick_items(&overlapping_id, &asset_ids).await;
    assert_eq!(addition["added_asset_ids"], json!(asset_ids));
    assert_eq!(fixture.list_pick_items(&event_id, "state").await, ["unused"]);
}

#[sqlx::test]
async fn close_succeeds_when_it_is_retried(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let event_id = fixture.create_past_event().await;
    post_action(&fixture, &event_id, "close").await.expect_ok();

    assert_eq!(post_action(&fixture, &event_id, "close").await.expect_ok()["status"], "closed");
}

#[sqlx::test]
async fn closed_event_rejects_pick_list_changes(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 1).await;
    let event_id = fixture.create_past_event().await;
    post_action(&fixture, &event_id, "close").await.expect_ok();

    let path = format!("/events/{event_id}/pick-items");
    let response = fixture.admin.post(&path, json!({ "asset_ids": asset_ids })).await;

    response.expect_error(StatusCode::CONFLICT, "event_is_closed");
}

#[sqlx::test]
async fn delete_returns_the_quote_to_sent(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let quote = fixture.admin.create_quote(json!({})).await;
    let event_id = get_id(&fixture.admin.approve_quote(&quote).await);

    fixture.admin.delete(&format!("/events/{event_id}")).await.expect_ok();

    let quote = fixture.admin.get(&format!("/quotes/{}", get_id(&quote))).await.expect_ok();
    assert_eq!(quote["status"], "sent");
}

#[sqlx::test]
async fn delete_is_rejected_when_the_event_has_a_finance_entry(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let event_id = fixture.create_past_event().await;
    let entry = json!({
        "event_id": event_id, "kind": "payable", "description": "Fuel", "amount": "80.00",
        "due_date": "2020-06-30",
    });
    fixture.admin.post("/finance/entries", entry).await.expect_ok();

    let response = fixture.admin.delete(&format!("/events/{event_id}")).await;

    response.expect_error(StatusCode::CONFLICT, "event_has_finance_entries");
}

#[sqlx::test]
async fn delete_is_rejected_when_the_event_has_a_finished_check(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let event_id = fixture.create_future_event(1, 2).await;
    fixture.admin.run_check("dispatch", &event_id, &[]).await;

    let response = fixture.admin.delete(&format!("/events/{event_id}")).await;

    response.expect_error(StatusCode::CONFLICT, "event_has_checks");
}
