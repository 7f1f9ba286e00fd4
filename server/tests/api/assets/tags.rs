use axum::http::{Method, StatusCode};
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestUser, collect_field, get_asset_path, get_id};

async fn put_tag(user: &TestUser, asset: &Value, route: &str, body: Value) -> TestResponse {
    user.request(Method::PUT, &format!("{}/{route}", get_asset_path(asset))).json(&body).await
}

async fn look_up(user: &TestUser, tag_value: &str) -> TestResponse {
    user.get("/assets/lookup").add_query_param("tag_value", tag_value).await
}

#[sqlx::test]
async fn lookup_accepts_every_form_of_tag_value(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let fields = json!({ "code": "HZ-1", "rfid_epc": "E2801160AB", "nfc_uid": "04A1B2C3" });
    let asset = admin.create_asset(fields).await;
    let link = format!("https://old-host.example.com/rental/a/{}", get_id(&asset));

    for tag_value in [&link, &link.to_uppercase(), " hz-1 ", "e2 80 11 60 ab", "04:a1:b2:c3"] {
        assert_eq!(look_up(&admin, tag_value).await.expect_ok()["id"], asset["id"], "{tag_value}");
    }
}

#[sqlx::test]
async fn lookup_of_a_label_of_another_company_answers_404(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset_id = app.create_company().await.create_assets("Par", 1).await.remove(0);

    let response = look_up(&admin, &format!("https://gearcall.example.com/a/{asset_id}")).await;

    response.assert_status_not_found();
}

#[sqlx::test]
async fn replacing_a_tag_records_the_old_and_new_values(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "HZ-1", "nfc_uid": "04A1" })).await;

    put_tag(&admin, &asset, "nfc-tag", json!({ "nfc_uid": "04:b2" })).await.expect_ok();

    let entry = admin.get_history_entries(&get_id(&asset)).await[0].take();
    assert_eq!((&entry["type"], &entry["source"]), (&json!("tag_written"), &json!("nfc")));
    assert_eq!(
        entry["changes"],
        json!([{ "field": "nfc_uid", "old_value": "04A1", "new_value": "04B2" }])
    );
}

#[sqlx::test]
async fn clearing_the_rfid_tag_removes_the_tid_and_keeps_the_nfc_tag(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let fields =
        json!({ "code": "HZ-1", "rfid_epc": "AA02", "rfid_tid": "AA03", "nfc_uid": "AA04" });
    let asset = admin.create_asset(fields).await;

    let saved = put_tag(&admin, &asset, "rfid-tag", json!({ "rfid_epc": null })).await.expect_ok();

    assert_eq!(
        json!([saved["rfid_epc"], saved["rfid_tid"], saved["nfc_uid"]]),
        json!([null, null, "AA04"])
    );
}

#[sqlx::test]
async fn body_without_the_tag_field_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "HZ-1", "nfc_uid": "04A1" })).await;

    let response = put_tag(&admin, &asset, "nfc-tag", json!({ "uid": "04B2" })).await;

    response.assert_status(StatusCode::UNPROCESSABLE_ENTITY);
}

#[sqlx::test]
async fn tag_of_another_asset_is_a_conflict_that_names_it(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_asset(json!({ "code": "HZ-1", "rfid_epc": "AA02" })).await;
    let asset = admin.create_asset(json!({ "code": "HZ-2" })).await;

    let response = put_tag(&admin, &asset, "rfid-tag", json!({ "rfid_epc": "aa02" })).await;

    let error = response.expect_error(StatusCode::CONFLICT, "tag_in_use");
    assert_eq!(error["message"], "This tag belongs to Hazer (HZ-1).");
}

#[sqlx::test]
async fn taking_over_a_chip_removes_it_from_its_holder(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let holder =
        admin.create_asset(json!({ "code": "HZ-1", "rfid_epc": "AA02", "rfid_tid": "AA03" })).await;
    let asset = admin.create_asset(json!({ "code": "HZ-2" })).await;
    let body = json!({ "rfid_epc": "BB02", "rfid_tid": "AA03", "take_over": true });

    let saved = put_tag(&admin, &asset, "rfid-tag", body).await.expect_ok();

    assert_eq!(saved["rfid_tid"], "AA03");
    assert_eq!(admin.get_asset(&get_id(&holder)).await["rfid_epc"], Value::Null);
    assert_eq!(
        collect_field(&admin.get_history_entries(&get_id(&holder)).await, "type"),
        ["tag_written", "created"]
    );
}

#[sqlx::test]
async fn tag_that_is_not_hexadecimal_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "HZ-1" })).await;

    let response = put_tag(&admin, &asset, "nfc-tag", json!({ "nfc_uid": "hello" })).await;

    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_field");
}
