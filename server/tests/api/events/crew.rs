use axum::http::{Method, StatusCode};
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::Fixture;
use crate::support::{ResponseExt, collect_field, get_id};

/// Returns the path of the new record.
async fn create_record(fixture: &Fixture, collection: &str, body: Value) -> String {
    format!("{collection}/{}", get_id(&fixture.admin.post(collection, body).await.expect_ok()))
}

async fn create_rigger(fixture: &Fixture) -> String {
    create_record(fixture, "/staff", json!({ "name": "Head rigger" })).await
}

async fn create_van(fixture: &Fixture, plate: &str) -> String {
    create_record(fixture, "/vehicles", json!({ "plate": plate, "capacity_kg": 100 })).await
}

async fn assign(fixture: &Fixture, event_id: &str, record_path: &str) -> TestResponse {
    fixture.admin.request(Method::PUT, &format!("/events/{event_id}{record_path}")).await
}

#[sqlx::test]
async fn assigning_to_overlapping_events_warns_and_does_not_block(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let first_id = fixture.create_future_event(1, 3).await;

    for record_path in [create_rigger(&fixture).await, create_van(&fixture, "42-KT").await] {
        assign(&fixture, &first_id, &record_path).await.expect_ok();
        let second_id = fixture.create_future_event(2, 4).await;

        let crew = assign(&fixture, &second_id, &record_path).await.expect_ok();

        let assignments = crew["overlapping_assignments"].as_array().unwrap();
        let clashes: Vec<_> = assignments
            .iter()
            .filter(|assignment| assignment["is_clash"] == true)
            .map(|clash| &clash["event_id"])
            .collect();
        assert_eq!(clashes, [&json!(first_id)], "{record_path}");
    }
}

#[sqlx::test]
async fn assigning_to_consecutive_events_does_not_warn(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let rigger_path = create_rigger(&fixture).await;
    assign(&fixture, &fixture.create_future_event(1, 2).await, &rigger_path).await.expect_ok();

    let response = assign(&fixture, &fixture.create_future_event(2, 3).await, &rigger_path).await;

    assert_eq!(response.expect_ok()["overlapping_assignments"], json!([]));
}

#[sqlx::test]
async fn load_is_compared_with_the_capacity_of_all_vehicles(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    fixture.create_model(json!({ "name": "SUB", "weight_kg": "50" })).await;
    let event_id = fixture.create_future_event(1, 2).await;
    fixture.admin.add_pick_items(&event_id, &fixture.admin.create_assets("SUB", 4).await).await;

    let one_van = assign(&fixture, &event_id, &create_van(&fixture, "A").await).await.expect_ok();
    let two_vans = assign(&fixture, &event_id, &create_van(&fixture, "B").await).await.expect_ok();

    assert_eq!(one_van["is_over_capacity"], true);
    assert_eq!(two_vans["is_over_capacity"], false);
}

#[sqlx::test]
async fn assign_rejects_an_inactive_staff_member(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let path =
        create_record(&fixture, "/staff", json!({ "name": "Driver", "active": false })).await;

    let response = assign(&fixture, &fixture.create_future_event(1, 2).await, &path).await;

    response.expect_error(StatusCode::CONFLICT, "staff_member_is_inactive");
}

#[sqlx::test]
async fn delete_is_rejected_until_the_record_is_unassigned(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    let event_id = fixture.create_future_event(1, 2).await;

    for (path, error_code) in [
        (create_rigger(&fixture).await, "staff_member_has_events"),
        (create_van(&fixture, "42-KT").await, "vehicle_has_events"),
    ] {
        assign(&fixture, &event_id, &path).await.expect_ok();
        fixture.admin.delete(&path).await.expect_error(StatusCode::CONFLICT, error_code);

        fixture.admin.delete(&format!("/events/{event_id}{path}")).await.expect_ok();
        fixture.admin.delete(&path).await.expect_ok();
    }
}

#[sqlx::test]
async fn create_rejects_a_plate_that_differs_only_in_case(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    create_van(&fixture, "42-KT").await;

    let body = json!({ "plate": " 42-kt ", "capacity_kg": 100 });
    let response = fixture.admin.post("/vehicles", body).await;

    response.expect_error(StatusCode::CONFLICT, "vehicle_plate_taken");
}

#[sqlx::test]
async fn deactivated_staff_member_leaves_the_active_list(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    create_rigger(&fixture).await;
    let driver = fixture.admin.post("/staff", json!({ "name": "Driver" })).await.expect_ok();

    let body = json!({ "name": "Driver", "active": false });
    fixture.admin.put(&format!("/staff/{}", get_id(&driver)), &driver, body).await.expect_ok();

    let page = fixture.admin.get("/staff?active=true").await.expect_ok();
    assert_eq!(collect_field(&page["items"], "name"), ["Head rigger"]);
}

#[sqlx::test]
async fn vehicles_page_by_plate(pool: PgPool) {
    let fixture = Fixture::start(pool).await;
    create_van(&fixture, "B-2").await;
    create_van(&fixture, "a-1").await;

    let first_page = fixture.admin.get("/vehicles?limit=1").await.expect_ok();
    let cursor = first_page["next_cursor"].as_str().unwrap();
    let second_page = fixture.admin.get(&format!("/vehicles?cursor={cursor}")).await.expect_ok();

    assert_eq!(collect_field(&second_page["items"], "plate"), ["B-2"]);
}
