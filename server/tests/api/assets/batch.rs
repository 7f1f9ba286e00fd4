use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestUser, collect_field, get_id};

fn build_batch(quantity: u32) -> Value {
    json!({ "model": "Spot 700", "quantity": quantity, "code_prefix": "MH-" })
}

/// Returns the "universe/address" of each asset in a batch of footprint 200.
async fn register_dmx_batch(user: &TestUser, quantity: u32, start_address: u32) -> Vec<String> {
    let mut body = build_batch(quantity);
    body["dmx"] = json!({ "footprint": 200, "universe": 1, "address": start_address });
    let batch = user.post("/assets/batch", body).await.expect_ok();
    let assets = batch["items"].as_array().unwrap();
    assets
        .iter()
        .map(|asset| format!("{}/{}", asset["dmx_universe"], asset["dmx_address"]))
        .collect()
}

#[sqlx::test]
async fn dmx_moves_to_the_next_universe_when_a_fixture_would_overflow(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    assert_eq!(register_dmx_batch(&admin, 4, 1).await, ["1/1", "1/201", "2/1", "2/201"]);
}

#[sqlx::test]
async fn dmx_keeps_a_fixture_that_ends_at_channel_512(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    assert_eq!(register_dmx_batch(&admin, 2, 313).await, ["1/313", "2/1"]);
}

#[sqlx::test]
async fn dmx_moves_a_first_fixture_that_would_end_at_channel_513(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    assert_eq!(register_dmx_batch(&admin, 1, 314).await, ["2/1"]);
}

#[sqlx::test]
async fn dmx_rejects_a_footprint_above_512(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let mut body = build_batch(1);
    body["dmx"] = json!({ "footprint": 513, "universe": 1, "address": 1 });

    let response = admin.post("/assets/batch", body).await;

    let error = response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_field");
    assert_eq!(error["fields"]["dmx.footprint"], "Enter a number from 1 to 512.");
}

#[sqlx::test]
async fn dmx_rejects_a_batch_that_passes_the_last_universe(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let mut body = build_batch(2);
    body["dmx"] = json!({ "footprint": 512, "universe": 63_999, "address": 1 });

    let response = admin.post("/assets/batch", body).await;

    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "dmx_universes_exhausted");
}

#[sqlx::test]
async fn sequence_continues_after_the_highest_number_of_the_prefix(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    for code in ["mh-0007", "MH-0009-B", "MHX-0050"] {
        admin.create_asset(json!({ "code": code })).await;
    }

    let batch = admin.post("/assets/batch", build_batch(2)).await.expect_ok();

    assert_eq!(collect_field(&batch["items"], "code"), ["MH-0008", "MH-0009"]);
}

#[sqlx::test]
async fn sequence_compares_numbers_of_different_lengths_by_value(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    for code in ["MH-9999", "MH-10004", "MH-000012"] {
        admin.create_asset(json!({ "code": code })).await;
    }

    let batch = admin.post("/assets/batch", build_batch(1)).await.expect_ok();

    assert_eq!(collect_field(&batch["items"], "code"), ["MH-10005"]);
}

#[sqlx::test]
async fn batch_with_a_collision_lists_the_duplicates_and_saves_nothing(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_asset(json!({ "code": "mh-0002" })).await;
    let mut body = build_batch(3);
    body["start_number"] = json!(1);

    let response = admin.post("/assets/batch", body).await;

    let error = response.expect_error(StatusCode::CONFLICT, "duplicate_codes");
    assert_eq!(collect_field(&error["details"]["duplicates"], "code"), ["mh-0002"]);
    assert_eq!(admin.get("/assets/counts").await.expect_ok()["total"], 1);
}

#[sqlx::test]
async fn preview_returns_codes_and_duplicates_without_saving(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_asset(json!({ "code": "MH-0002" })).await;
    let body = json!({ "quantity": 2, "code_prefix": "MH-", "start_number": 1 });

    let preview = admin.post("/assets/batch/preview", body).await.expect_ok();

    assert_eq!(collect_field(&preview["items"], "code"), ["MH-0001", "MH-0002"]);
    assert_eq!(collect_field(&preview["duplicates"], "asset_name"), ["Hazer"]);
    assert_eq!(admin.get("/assets/counts").await.expect_ok()["total"], 1);
}

#[sqlx::test]
async fn batch_rejects_a_quantity_above_500(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    let response = admin.post("/assets/batch", build_batch(501)).await;

    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_field");
}

#[sqlx::test]
async fn batch_records_a_creation_that_is_not_an_observation(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    let batch = admin.post("/assets/batch", build_batch(1)).await.expect_ok();

    let asset = &batch["items"][0];
    assert_eq!(
        collect_field(&admin.get_history_entries(&get_id(asset)).await, "type"),
        ["created"]
    );
    assert_eq!(asset["status_observed_at"], Value::Null);
}

#[sqlx::test]
async fn batch_into_a_folder_of_another_company_answers_404(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let mut body = build_batch(1);
    body["folder_id"] = json!(app.create_company().await.create_folder("Lighting", None).await);

    admin.post("/assets/batch", body).await.expect_error(StatusCode::NOT_FOUND, "not_found");
}
