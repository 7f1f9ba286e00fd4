use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, collect_field, get_asset_path, get_id};

const START_AT: &str = "2099-06-01T00:00:00Z";
const END_AT: &str = "2099-06-02T00:00:00Z";

#[sqlx::test]
async fn create_reuses_a_model_whose_name_differs_in_case_and_accents(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let first = admin.create_asset(json!({ "model": "Cabeça Móvel", "code": "A" })).await;

    let second = admin.create_asset(json!({ "model": "CABECA movel", "code": "B" })).await;

    assert_eq!(second["model_id"], first["model_id"]);
    assert_eq!(second["model"], "Cabeça Móvel");
}

#[sqlx::test]
async fn create_with_a_used_code_names_its_holder(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_asset(json!({ "code": "HZ-1" })).await;

    let response = admin.post("/assets", json!({ "model": "Par", "code": " hz-1 " })).await;

    let error = response.expect_error(StatusCode::CONFLICT, "code_in_use");
    assert_eq!(error["fields"]["code"], "Hazer already has the code HZ-1.");
}

#[sqlx::test]
async fn create_accepts_a_code_that_another_company_uses(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    app.create_company().await.create_asset(json!({ "code": "HZ-1" })).await;

    assert_eq!(admin.create_asset(json!({ "code": "HZ-1" })).await["code"], "HZ-1");
}

#[sqlx::test]
async fn create_rejects_a_patch_that_spans_two_universes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let dmx = json!({ "footprint": 200, "universe": 1, "address": 314 });

    let response = admin.post("/assets", json!({ "model": "Spot", "code": "S", "dmx": dmx })).await;

    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "dmx_spans_universes");
}

#[sqlx::test]
async fn update_rejects_each_identifier_of_another_asset(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let identifiers =
        json!({ "code": "AA01", "rfid_epc": "AA02", "rfid_tid": "AA03", "nfc_uid": "AA04" });
    let holder = admin.create_asset(identifiers.clone()).await;
    let asset = admin.create_asset(json!({ "code": "HZ-2" })).await;

    for (field, value) in identifiers.as_object().unwrap() {
        let mut body = json!({ "model": "Hazer", "code": "HZ-2" });
        body[field] = json!(value.as_str().unwrap().to_lowercase());
        let response = admin.put(&get_asset_path(&asset), &asset, body).await;

        let error: Value = response.assert_status_conflict().json();
        assert_eq!(error["details"]["asset_id"], holder["id"], "{field}");
        assert!(error["fields"][field].is_string(), "{field}");
    }
}

#[sqlx::test]
async fn update_records_old_and_new_values(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "HZ-1" })).await;
    let body = json!({ "model": "Hazer", "code": "HZ-2", "shelf_location": "B2" });

    admin.put(&get_asset_path(&asset), &asset, body).await.expect_ok();

    let history = admin.get_history_entries(&get_id(&asset)).await;
    assert_eq!(collect_field(&history, "type"), ["edited", "created"]);
    assert_eq!(
        history[0]["changes"],
        json!([
            { "field": "code", "old_value": "HZ-1", "new_value": "HZ-2" },
            { "field": "shelf_location", "old_value": null, "new_value": "B2" },
        ])
    );
}

#[sqlx::test]
async fn update_of_a_stale_revision_answers_409(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "HZ-1" })).await;
    let body = json!({ "model": "Hazer", "code": "HZ-2" });
    admin.put(&get_asset_path(&asset), &asset, body.clone()).await.expect_ok();

    let response = admin.put(&get_asset_path(&asset), &asset, body).await;

    response.expect_error(StatusCode::CONFLICT, "edit_conflict");
}

#[sqlx::test]
async fn update_keeps_a_case_with_contents_a_case(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let case_id = admin.create_packed_case("C-1", &admin.create_assets("Par", 1).await).await;
    let case = admin.get_asset(&case_id).await;
    let body = json!({ "model": "Case", "code": "C-1", "is_case": false });

    let response = admin.put(&get_asset_path(&case), &case, body).await;

    response.expect_error(StatusCode::CONFLICT, "case_has_contents");
}

#[sqlx::test]
async fn delete_hides_the_asset_and_keeps_its_history(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "HZ-1" })).await;

    admin.delete(&get_asset_path(&asset)).await.expect_ok();

    admin.get(&get_asset_path(&asset)).await.assert_status_not_found();
    assert_eq!(admin.get("/assets").await.expect_ok()["items"], json!([]));
    assert_eq!(
        collect_field(&admin.get_history_entries(&get_id(&asset)).await, "type"),
        ["deleted", "created"]
    );
}

#[sqlx::test]
async fn delete_frees_the_code_and_tags(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let fields =
        json!({ "code": "HZ-1", "rfid_epc": "AA02", "rfid_tid": "AA03", "nfc_uid": "AA04" });
    let deleted = admin.create_asset(fields.clone()).await;
    admin.delete(&get_asset_path(&deleted)).await.expect_ok();

    let successor = admin.create_asset(fields).await;

    assert_eq!(admin.get("/assets/lookup?tag_value=AA02").await.expect_ok()["id"], successor["id"]);
}

#[sqlx::test]
async fn delete_rejects_an_asset_at_an_event(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "HZ-1" })).await;
    let event_id = admin.create_event(START_AT, END_AT).await;
    admin.move_asset_to_event(&get_id(&asset), &event_id).await;

    let response = admin.delete(&get_asset_path(&asset)).await;

    response.expect_error(StatusCode::CONFLICT, "asset_is_at_event");
}

#[sqlx::test]
async fn delete_of_a_case_unpacks_its_contents(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let content_ids = admin.create_assets("Par", 1).await;
    let case_id = admin.create_packed_case("C-1", &content_ids).await;

    admin.delete(&format!("/assets/{case_id}")).await.expect_ok();

    assert_eq!(admin.get_asset(&content_ids[0]).await["parent_case_id"], Value::Null);
    assert_eq!(admin.get_history_entries(&content_ids[0]).await[0]["type"], "unpacked");
}

#[sqlx::test]
async fn delete_ends_the_reservations_of_the_asset(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset_ids = admin.create_assets("Par", 1).await;
    admin.add_pick_items(&admin.create_event(START_AT, END_AT).await, &asset_ids).await;

    admin.delete(&format!("/assets/{}", asset_ids[0])).await.expect_ok();

    assert_eq!(app.count_rows("pick_items").await, 0);
}

#[sqlx::test]
async fn folder_move_records_the_folder_in_history(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "HZ-1" })).await;
    let folder_id = admin.create_folder("Effects", None).await;
    let body = json!({ "asset_ids": [asset["id"]], "folder_id": folder_id });

    admin.post("/assets/folder-moves", body).await.expect_ok();

    assert_eq!(admin.get_asset(&get_id(&asset)).await["folder_id"], folder_id);
    assert_eq!(
        admin.get_history_entries(&get_id(&asset)).await[0]["changes"],
        json!([{ "field": "folder", "old_value": null, "new_value": "Effects" }])
    );
}

#[sqlx::test]
async fn folder_move_with_an_unknown_asset_moves_none(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset_id = admin.create_assets("Par", 1).await.remove(0);
    let folder_id = admin.create_folder("Effects", None).await;
    let body = json!({ "asset_ids": [asset_id, uuid::Uuid::now_v7()], "folder_id": folder_id });

    admin.post("/assets/folder-moves", body).await.assert_status_not_found();

    assert_eq!(admin.get_asset(&asset_id).await["folder_id"], Value::Null);
}

#[sqlx::test]
async fn history_pages_newest_first_with_event_names(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "HZ-1" })).await;
    let event_id = admin.create_event(START_AT, END_AT).await;
    admin.move_asset_to_event(&get_id(&asset), &event_id).await;
    let path = format!("{}/history?limit=1", get_asset_path(&asset));

    let first_page = admin.get(&path).await.expect_ok();
    let last_page =
        admin.get(&path).add_query_param("cursor", &first_page["next_cursor"]).await.expect_ok();

    assert_eq!(collect_field(&first_page["items"], "event_name"), ["Harbour Jazz Festival"]);
    assert_eq!(collect_field(&last_page["items"], "type"), ["created"]);
}
