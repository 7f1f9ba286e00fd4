use serde_json::{Value, json};
use sqlx::PgPool;

use super::Fixture;
use crate::support::quotes::build_line;
use crate::support::{ResponseExt, collect_field, get_id};

async fn remove_items(fixture: &Fixture, event_id: &str, body: Value) {
    fixture.admin.post(&format!("/events/{event_id}/pick-items/remove"), body).await.expect_ok();
}

#[sqlx::test]
async fn add_ignores_an_asset_that_is_already_listed(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 2).await;
    let event_id = fixture.create_future_event(1, 2).await;
    fixture.admin.add_pick_items(&event_id, &asset_ids[..1]).await;

    let addition = fixture
        .admin
        .add_pick_items(&event_id, &[asset_ids.clone(), asset_ids.clone()].concat())
        .await;

    assert_eq!(addition["added_asset_ids"], json!([asset_ids[1]]));
    assert_eq!(addition["rejected"], json!([]));
}

#[sqlx::test]
async fn add_rejects_assets_that_are_in_maintenance_or_lost(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 3).await;
    fixture.admin.move_asset(&asset_ids[0], "maintenance").await;
    fixture.admin.move_asset(&asset_ids[1], "lost").await;

    let addition =
        fixture.admin.add_pick_items(&fixture.create_future_event(1, 2).await, &asset_ids).await;

    assert_eq!(collect_field(&addition["rejected"], "reason"), ["maintenance", "lost"]);
    assert_eq!(addition["added_asset_ids"], json!([asset_ids[2]]));
}

#[sqlx::test]
async fn add_rejects_an_asset_of_another_company_without_naming_it(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let foreign_ids = fixture.app.create_company().await.create_assets("SPOT", 1).await;

    let addition =
        fixture.admin.add_pick_items(&fixture.create_future_event(1, 2).await, &foreign_ids).await;

    assert_eq!(addition["rejected"][0]["reason"], "not_found");
    assert_eq!(addition["rejected"][0]["asset_code"], Value::Null);
}

#[sqlx::test]
async fn add_rejects_an_asset_of_an_overlapping_event_and_names_that_event(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 1).await;
    let first_id = fixture.create_future_event(1, 3).await;
    fixture.admin.add_pick_items(&first_id, &asset_ids).await;

    let addition =
        fixture.admin.add_pick_items(&fixture.create_future_event(2, 4).await, &asset_ids).await;

    assert_eq!(addition["rejected"][0]["reason"], "reserved");
    assert_eq!(addition["rejected"][0]["event_id"], first_id);
}

#[sqlx::test]
async fn add_rejects_an_asset_that_was_moved_to_an_overlapping_event(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 1).await;
    let first_id = fixture.create_future_event(1, 3).await;
    fixture.admin.move_asset_to_event(&asset_ids[0], &first_id).await;

    let addition =
        fixture.admin.add_pick_items(&fixture.create_future_event(2, 4).await, &asset_ids).await;

    assert_eq!(addition["rejected"][0]["event_id"], first_id);
}

#[sqlx::test]
async fn add_accepts_an_asset_that_is_back_at_the_instant_it_leaves(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 1).await;
    fixture.admin.add_pick_items(&fixture.create_future_event(1, 2).await, &asset_ids).await;

    let addition =
        fixture.admin.add_pick_items(&fixture.create_future_event(2, 3).await, &asset_ids).await;

    assert_eq!(addition["added_asset_ids"], json!(asset_ids));
}

#[sqlx::test]
async fn simultaneous_adds_reserve_an_asset_for_one_event(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 1).await;
    let first_id = fixture.create_future_event(1, 2).await;
    let second_id = fixture.create_future_event(1, 2).await;

    let (first, second) = tokio::join!(
        fixture.admin.add_pick_items(&first_id, &asset_ids),
        fixture.admin.add_pick_items(&second_id, &asset_ids),
    );

    assert_ne!(first["added_asset_ids"], second["added_asset_ids"]);
}

#[sqlx::test]
async fn adding_a_case_includes_nested_contents_except_those_in_maintenance(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let spot_ids = fixture.admin.create_assets("SPOT", 2).await;
    let inner_id = fixture.admin.create_packed_case("INNER", &spot_ids).await;
    let outer_id = fixture.admin.create_packed_case("OUTER", &[inner_id]).await;
    fixture.admin.move_asset(&spot_ids[1], "maintenance").await;
    let event_id = fixture.create_future_event(1, 2).await;

    fixture.admin.add_pick_items(&event_id, &[outer_id]).await;

    assert_eq!(fixture.list_pick_items(&event_id, "code").await, ["INNER", "OUTER", "SPOT-0001"]);
}

#[sqlx::test]
async fn add_publishes_pick_list_updated(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 1).await;
    let event_id = fixture.create_future_event(1, 2).await;
    let mut socket = fixture.admin.subscribe().await;

    fixture.admin.add_pick_items(&event_id, &asset_ids).await;

    let message: Value = socket.receive_json().await;
    assert_eq!(message["type"], "pick_list.updated");
    assert_eq!(message["ids"], json!([event_id]));
}

#[sqlx::test]
async fn removing_a_case_removes_its_contents(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let spot_ids = fixture.admin.create_assets("SPOT", 3).await;
    let case_id = fixture.admin.create_packed_case("CASE", &spot_ids[..2]).await;
    let event_id = fixture.create_future_event(1, 2).await;
    fixture.admin.add_pick_items(&event_id, &[case_id.clone(), spot_ids[2].clone()]).await;

    remove_items(&fixture, &event_id, json!({ "asset_ids": [case_id] })).await;

    assert_eq!(fixture.list_pick_items(&event_id, "code").await, ["SPOT-0003"]);
}

#[sqlx::test]
async fn removing_a_model_keeps_the_units_that_have_left(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 2).await;
    let event_id = fixture.create_future_event(1, 2).await;
    fixture.admin.add_pick_items(&event_id, &asset_ids).await;
    fixture.admin.move_asset_to_event(&asset_ids[0], &event_id).await;

    let model_id = fixture.get_model_id(&asset_ids[0]).await;
    remove_items(&fixture, &event_id, json!({ "model_id": model_id })).await;

    assert_eq!(fixture.list_pick_items(&event_id, "code").await, ["SPOT-0001"]);
    assert_eq!(fixture.get_event(&event_id).await["picked_count"], 1);
}

#[sqlx::test]
async fn items_report_the_state_of_each_unit(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 5).await;
    let event_id = fixture.create_future_event(1, 2).await;
    fixture.admin.add_pick_items(&event_id, &asset_ids).await;
    fixture.admin.move_asset_to_event(&asset_ids[1], &event_id).await;
    fixture.admin.move_asset_to_event(&asset_ids[2], &event_id).await;
    fixture.admin.move_asset(&asset_ids[2], "warehouse").await;
    fixture.admin.move_asset(&asset_ids[3], "maintenance").await;
    fixture.admin.move_asset_to_event(&asset_ids[4], &fixture.create_past_event().await).await;

    assert_eq!(
        fixture.list_pick_items(&event_id, "state").await,
        ["to_dispatch", "out", "returned", "maintenance", "at_other_event"]
    );
}

#[sqlx::test]
async fn adding_a_returned_asset_reserves_it_again(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let asset_ids = fixture.admin.create_assets("SPOT", 1).await;
    let event_id = fixture.create_future_event(1, 2).await;
    fixture.admin.add_pick_items(&event_id, &asset_ids).await;
    fixture.admin.move_asset_to_event(&asset_ids[0], &event_id).await;
    fixture.admin.move_asset(&asset_ids[0], "warehouse").await;

    fixture.admin.add_pick_items(&event_id, &asset_ids).await;

    assert_eq!(fixture.list_pick_items(&event_id, "state").await, ["to_dispatch"]);
}

#[sqlx::test]
async fn totals_sum_weight_power_and_cases(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    fixture.create_model(json!({ "name": "SPOT", "weight_kg": "20.5", "watts": 700 })).await;
    let cable_id = fixture
        .create_model(json!({ "name": "Cable", "weight_kg": "0.1", "bulk_quantity": 99 }))
        .await;
    let case_id = fixture
        .admin
        .create_packed_case("CASE", &fixture.admin.create_assets("SPOT", 2).await)
        .await;
    let event_id = fixture.create_future_event(1, 2).await;
    fixture.admin.add_pick_items(&event_id, &[case_id]).await;
    fixture.pick_model(&event_id, &cable_id, 3).await;

    let pick_list = fixture.get_pick_list(&event_id).await;

    assert_eq!(pick_list["weight_kg"], 41.3);
    assert_eq!(pick_list["watts"], 1400);
    assert_eq!(pick_list["case_count"], 1);
    assert_eq!(pick_list["unweighed_count"], 1);
}

#[sqlx::test]
async fn pick_list_shows_the_difference_after_the_quote_changes(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    fixture.admin.create_assets("SPOT", 6).await;
    let quote = fixture.admin.create_quote(json!({ "lines": [build_line("SPOT", 2)] })).await;
    let event_id = get_id(&fixture.admin.approve_quote(&quote).await);
    let line = json!({ "model": "SPOT", "qty": 5, "days": 1, "sub_hired_qty": 1 });
    fixture.admin.edit_quote(&quote, json!({ "lines": [line] })).await.expect_ok();

    let model = &fixture.get_pick_list(&event_id).await["models"][0];

    assert_eq!([&model["picked_count"], &model["quoted_count"]], [2, 4]);
}
