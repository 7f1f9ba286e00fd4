use serde_json::json;
use sqlx::PgPool;

use super::{FUTURE_YEAR, Fixture, format_instant};
use crate::support::{ResponseExt, collect_field};

async fn list_ids(fixture: &Fixture, query: &str) -> Vec<String> {
    collect_field(&fixture.admin.get(&format!("/events?{query}")).await.expect_ok()["items"], "id")
}

#[sqlx::test]
async fn list_pages_by_start_in_both_directions(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let last_id = fixture.create_future_event(5, 6).await;
    let first_id = fixture.create_future_event(1, 2).await;
    let middle_id = fixture.create_future_event(3, 4).await;

    for (descending, expected_id) in [(false, last_id), (true, first_id)] {
        let query = format!("limit=2&descending={descending}");
        let page = fixture.admin.get(&format!("/events?{query}")).await.expect_ok();
        let cursor = page["next_cursor"].as_str().unwrap();

        assert_eq!(page["items"][1]["id"], middle_id);
        assert_eq!(list_ids(&fixture, &format!("{query}&cursor={cursor}")).await, [expected_id]);
    }
}

#[sqlx::test]
async fn window_keeps_only_the_events_that_overlap_it(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    fixture.create_future_event(1, 3).await;
    let overlapping_id = fixture.create_future_event(2, 9).await;
    fixture.create_future_event(5, 6).await;
    let [from, to] = [3, 5].map(|day| format_instant(FUTURE_YEAR, day));

    assert_eq!(list_ids(&fixture, &format!("from={from}&to={to}")).await, [overlapping_id]);
}

#[sqlx::test]
async fn search_matches_the_name_venue_and_client(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let event_id = fixture.create_future_event(1, 2).await;

    for term in ["JAZZ", "pier", "trust"] {
        assert_eq!(
            list_ids(&fixture, &format!("search={term}")).await,
            [event_id.as_str()],
            "{term}"
        );
    }
    assert!(list_ids(&fixture, "search=%25").await.is_empty());
}

#[sqlx::test]
async fn list_filters_by_status_and_client(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    fixture.create_future_event(1, 2).await;
    let event_id = fixture.create_future_event(1, 2).await;
    let event =
        fixture.admin.post(&format!("/events/{event_id}/cancel"), json!({})).await.expect_ok();
    let client_query = format!("client_id={}", event["client_id"].as_str().unwrap());

    for query in ["status=cancelled", "open=false", &client_query] {
        assert_eq!(list_ids(&fixture, query).await, [event_id.as_str()], "{query}");
    }
}

#[sqlx::test]
async fn overdue_keeps_only_ended_events_with_gear_out(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 2).await;
    fixture.create_past_event().await;
    let overdue_id = fixture.create_past_event().await;
    let future_id = fixture.create_future_event(1, 2).await;
    fixture.admin.move_asset_to_event(&asset_ids[0], &overdue_id).await;
    fixture.admin.move_asset_to_event(&asset_ids[1], &future_id).await;

    assert_eq!(list_ids(&fixture, "overdue=true").await, [overdue_id.as_str()]);
    assert_eq!(fixture.get_event(&overdue_id).await["is_overdue"], true);
}

#[sqlx::test]
async fn counts_add_tagged_assets_and_bulk_quantities(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 3).await;
    let cable_id = fixture.create_model(json!({ "name": "Cable", "bulk_quantity": 100 })).await;
    let event_id = fixture.create_future_event(1, 2).await;
    fixture.admin.add_pick_items(&event_id, &asset_ids).await;
    fixture.pick_model(&event_id, &cable_id, 40).await;
    fixture.admin.move_asset_to_event(&asset_ids[0], &event_id).await;

    let event = fixture.get_event(&event_id).await;

    assert_eq!(
        [&event["picked_count"], &event["to_dispatch_count"], &event["out_count"]],
        [43, 42, 1]
    );
}
