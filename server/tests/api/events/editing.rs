use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;

use super::{FUTURE_YEAR, Fixture, format_instant};
use crate::support::{ResponseExt, collect_field};

async fn change_end(fixture: &Fixture, event_id: &str, end_day: u32) -> TestResponse {
    let event = fixture.get_event(event_id).await;
    let mut body = event.clone();
    body["end_at"] = json!(format_instant(FUTURE_YEAR, end_day));
    fixture.admin.put(&format!("/events/{event_id}"), &event, body).await
}

#[sqlx::test]
async fn create_starts_the_event_as_planned(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let event = fixture.get_event(&fixture.create_future_event(1, 2).await).await;

    assert_eq!(event["status"], "planned");
    assert_eq!(event["client_name"], "Harbour Arts Trust");
}

#[sqlx::test]
async fn create_with_a_client_of_another_company_answers_404(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let other_client = fixture.app.create_company().await.create_client("Beacon Hall").await;
    let body = json!({
        "client_id": other_client["id"], "name": "Gala",
        "start_at": format_instant(FUTURE_YEAR, 1), "end_at": format_instant(FUTURE_YEAR, 2),
    });

    fixture.admin.post("/events", body).await.expect_error(StatusCode::NOT_FOUND, "not_found");
}

#[sqlx::test]
async fn update_rejects_an_end_that_equals_the_start(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let event_id = fixture.create_future_event(1, 2).await;

    let response = change_end(&fixture, &event_id, 1).await;

    let error = response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "event_ends_before_start");
    assert!(error["fields"]["end_at"].is_string());
}

#[sqlx::test]
async fn update_is_rejected_when_the_event_changed_meanwhile(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let event_id = fixture.create_future_event(1, 2).await;
    let stale_event = fixture.get_event(&event_id).await;
    change_end(&fixture, &event_id, 3).await.expect_ok();

    let response =
        fixture.admin.put(&format!("/events/{event_id}"), &stale_event, stale_event.clone()).await;

    response.expect_error(StatusCode::CONFLICT, "edit_conflict");
}

#[sqlx::test]
async fn extending_into_another_event_reports_the_assets_that_clash(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 3).await;
    let first_id = fixture.create_future_event(1, 2).await;
    let second_id = fixture.create_future_event(4, 5).await;
    fixture.admin.add_pick_items(&first_id, &asset_ids).await;
    fixture.admin.add_pick_items(&second_id, &asset_ids[..2]).await;

    let response = change_end(&fixture, &first_id, 5).await;

    let error = response.expect_error(StatusCode::CONFLICT, "pick_list_clash");
    let clashes = &error["details"]["clashes"];
    assert_eq!(collect_field(clashes, "asset_code"), ["SPOT-0001", "SPOT-0002"]);
    assert_eq!(clashes[0]["event_id"], second_id);
    assert_eq!(fixture.get_event(&first_id).await["end_at"], format_instant(FUTURE_YEAR, 2));
}

#[sqlx::test]
async fn extending_up_to_the_start_of_another_event_is_accepted(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 1).await;
    let first_id = fixture.create_future_event(1, 2).await;
    fixture.admin.add_pick_items(&first_id, &asset_ids).await;
    fixture.admin.add_pick_items(&fixture.create_future_event(4, 5).await, &asset_ids).await;

    let event = change_end(&fixture, &first_id, 4).await.expect_ok();

    assert_eq!(event["end_at"], format_instant(FUTURE_YEAR, 4));
}
