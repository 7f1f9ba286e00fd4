use serde_json::json;
use sqlx::PgPool;

use super::Fixture;

/// Picks `quantity` units of the model of `asset_id` for a new event, and returns the picked codes.
async fn pick_for_new_event(fixture: &Fixture, asset_id: &str, quantity: u32) -> Vec<String> {
    let event_id = fixture.create_future_event(10, 12).await;
    fixture.pick_model(&event_id, &fixture.get_model_id(asset_id).await, quantity).await;
    fixture.list_pick_items(&event_id, "code").await
}

#[sqlx::test]
async fn fill_takes_a_whole_case_before_loose_units(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let spot_ids = fixture.admin.create_assets("SPOT", 5).await;
    fixture.admin.create_packed_case("CASE", &spot_ids[3..]).await;

    let codes = pick_for_new_event(&fixture, &spot_ids[0], 3).await;

    assert_eq!(codes, ["CASE", "SPOT-0001", "SPOT-0004", "SPOT-0005"]);
}

#[sqlx::test]
async fn fill_takes_loose_units_when_a_case_holds_more_than_the_demand(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let spot_ids = fixture.admin.create_assets("SPOT", 5).await;
    fixture.admin.create_packed_case("CASE", &spot_ids[..3]).await;

    assert_eq!(pick_for_new_event(&fixture, &spot_ids[0], 2).await, ["SPOT-0004", "SPOT-0005"]);
}

#[sqlx::test]
async fn fill_of_a_case_model_includes_its_contents(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let rack_id = fixture
        .admin
        .create_packed_case("RACK", &fixture.admin.create_assets("AMP", 1).await)
        .await;

    assert_eq!(pick_for_new_event(&fixture, &rack_id, 1).await, ["AMP-0001", "RACK"]);
}

#[sqlx::test]
async fn fill_skips_reserved_maintenance_and_overdue_units(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let spot_ids = fixture.admin.create_assets("SPOT", 4).await;
    fixture.admin.add_pick_items(&fixture.create_future_event(9, 11).await, &spot_ids[..1]).await;
    fixture.admin.move_asset(&spot_ids[1], "maintenance").await;
    fixture.admin.move_asset_to_event(&spot_ids[2], &fixture.create_past_event().await).await;

    assert_eq!(pick_for_new_event(&fixture, &spot_ids[0], 4).await, ["SPOT-0004"]);
}

#[sqlx::test]
async fn fill_takes_a_unit_that_is_due_back_before_the_start(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let spot_ids = fixture.admin.create_assets("SPOT", 1).await;
    fixture.admin.move_asset_to_event(&spot_ids[0], &fixture.create_future_event(1, 2).await).await;

    assert_eq!(pick_for_new_event(&fixture, &spot_ids[0], 1).await, ["SPOT-0001"]);
}

#[sqlx::test]
async fn fill_reports_how_many_units_were_not_free(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let model_id = fixture.get_model_id(&fixture.admin.create_assets("SPOT", 3).await[0]).await;
    let event_id = fixture.create_future_event(1, 2).await;
    fixture.pick_model(&event_id, &model_id, 1).await;

    let fill = fixture.pick_model(&event_id, &model_id, 5).await;

    assert_eq!(fill["shortages"], json!([{ "model_id": model_id, "quantity": 3 }]));
}

#[sqlx::test]
async fn fill_replaces_the_quantity_of_a_bulk_model(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let cable_id = fixture.create_model(json!({ "name": "Cable", "bulk_quantity": 100 })).await;
    let event_id = fixture.create_future_event(1, 2).await;
    fixture.pick_model(&event_id, &cable_id, 40).await;

    fixture.pick_model(&event_id, &cable_id, 25).await;

    assert_eq!(fixture.get_pick_list(&event_id).await["models"][0]["picked_count"], 25);
}

#[sqlx::test]
async fn fill_with_zero_removes_a_bulk_model(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let cable_id = fixture.create_model(json!({ "name": "Cable", "bulk_quantity": 100 })).await;
    let event_id = fixture.create_future_event(1, 2).await;
    fixture.pick_model(&event_id, &cable_id, 40).await;

    fixture.pick_model(&event_id, &cable_id, 0).await;

    assert_eq!(fixture.get_pick_list(&event_id).await["models"], json!([]));
}

#[sqlx::test]
async fn fill_keeps_a_bulk_quantity_that_has_already_left(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let cable_id = fixture.create_model(json!({ "name": "Cable", "bulk_quantity": 100 })).await;
    let event_id = fixture.create_future_event(1, 2).await;
    fixture.pick_model(&event_id, &cable_id, 40).await;
    fixture.app.execute_sql("UPDATE pick_quantities SET dispatched_quantity = 30").await;

    fixture.pick_model(&event_id, &cable_id, 10).await;

    assert_eq!(fixture.get_pick_list(&event_id).await["models"][0]["picked_count"], 30);
}
