use std::io::Cursor;

use axum::http::StatusCode;
use calamine::{Data, Reader, Xlsx};
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestUser, get_asset_path};

/// Has every kind of row and fills every column, in the form of an English CSV export.
const STOCK: &str = "\u{feff}\
Code,Name,Model,Folder,Serial number,Tracking,Quantity,Day rate,Replacement value,Weight (kg),Power (W),Model active,Shelf location,Status,Status note,RFID EPC,RFID TID,NFC UID,DMX universe,DMX address,DMX channels,Is a case,Packed in
00123,'=1+1,Cabeça móvel,Lighting / AC//DC,007,Individual,1,1250.50,9000.00,21.1250,750,Yes,A-3,Maintenance,\"Fan, \"\"loud\"\"\",E2801160,E2003412,04A22B,2,201,200,No,C-1
C-1,Case; 6 way,Case,Lighting,,Individual,1,0.00,,,,Yes,,Warehouse,,,,,,,,Yes,
,,Old dimmer,,,Individual,0,5.00,,,,No,,,,,,,,,,,
,,XLR 10 m,,,By quantity,6000,1.50,12.00,0.4,,Yes,,,,,,,,,,,
,,,Spares,,,,,,,,,,,,,,,,,,,
";

async fn export_text(user: &TestUser, dataset: &str) -> String {
    user.get(&format!("/exports/{dataset}"))
        .add_query_param("format", "csv")
        .await
        .assert_status_ok()
        .text()
}

/// Returns the lines below the header.
async fn export_rows(user: &TestUser, dataset: &str) -> Vec<String> {
    export_text(user, dataset).await.lines().skip(1).map(str::to_owned).collect()
}

async fn assert_round_trip(pool: PgPool, format: &str, language: &str) {
    let app = TestApp::start(pool).await;
    let (source, target) = (app.create_company().await, app.create_company().await);
    source.import_assets(STOCK).await;

    let request = source.get(&format!("/exports/assets?format={format}"));
    target.import_assets(request.add_header("accept-language", language).await.as_bytes()).await;

    assert_eq!(export_text(&target, "assets").await, STOCK);
}

#[sqlx::test]
async fn asset_export_as_english_csv_imports_without_loss(pool: PgPool) {
    assert_round_trip(pool, "csv", "en").await;
}

#[sqlx::test]
async fn asset_export_as_portuguese_csv_imports_without_loss(pool: PgPool) {
    assert_round_trip(pool, "csv", "pt-BR").await;
}

#[sqlx::test]
async fn asset_export_as_spanish_xlsx_imports_without_loss(pool: PgPool) {
    assert_round_trip(pool, "xlsx", "es").await;
}

#[sqlx::test]
async fn xlsx_export_keeps_a_name_that_starts_with_an_equals_sign_as_text(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_client("=1+1").await;

    let bytes = admin.get("/exports/clients?format=xlsx").await.into_bytes();

    let sheet = Xlsx::new(Cursor::new(bytes)).unwrap().worksheet_range_at(0).unwrap().unwrap();
    assert_eq!(sheet[(1, 0)], Data::String("=1+1".into()));
}

#[sqlx::test]
async fn csv_export_escapes_a_name_that_starts_with_an_equals_sign(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_client("=1+1").await;

    assert_eq!(export_rows(&admin, "clients").await, ["'=1+1,Company,,,,,,,Yes"]);
}

#[sqlx::test]
async fn history_export_has_the_days_and_times_of_the_company(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company_in("America/Sao_Paulo", "BRL").await;
    let asset_ids = admin.create_assets("Par", 1).await;
    let entry = json!({
        "id": uuid::Uuid::now_v7(), "asset_id": asset_ids[0], "status": "maintenance",
        "at": "2026-03-02T01:30:00Z",
    });
    admin.post("/assets/moves", json!({ "moves": [entry] })).await.expect_ok();

    let rows = export_rows(&admin, "history?start_date=2026-03-01&end_date=2026-03-01").await;

    assert_eq!(rows.len(), 1);
    assert!(
        rows[0].starts_with("2026-03-01 22:30:00,Par-0001,Par,Sent to maintenance,"),
        "{rows:?}"
    );
}

#[sqlx::test]
async fn history_export_names_each_edited_field_in_the_language_of_the_user(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "A" })).await;
    let edit = json!({
        "name": "Spare", "code": "B", "model": "Case", "serial": "S1", "shelf_location": "B2",
        "folder_id": admin.create_folder("Effects", None).await, "is_case": true,
        "dmx": { "universe": 1, "address": 2, "footprint": 3 }, "photo_url": admin.create_photo().await,
    });
    admin.put(&get_asset_path(&asset), &asset, edit).await.expect_ok();

    let request = admin.get("/exports/history?format=csv").add_header("accept-language", "pt-BR");

    request.await.assert_text_contains(
        "\"Nome: Hazer → Spare\nCódigo: A → B\nModelo: Hazer → Case\nPasta: — → Effects\n\
         Número de série: — → S1\nLocalização: — → B2\nUniverso DMX: — → 1\nEndereço DMX: — → 2\n\
         Canais DMX: — → 3\nÉ um case: Não → Sim\nFoto\"",
    );
}

#[sqlx::test]
async fn quote_exports_have_the_totals_and_the_lines(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_assets("Par", 1).await;
    let quote = json!({
        "client_id": admin.create_client("Beacon Hall").await["id"],
        "start_date": "2027-05-01", "end_date": "2027-05-03", "venue": "Pier 4",
        "discount_percent": "12.5", "tax_percent": "21",
        "lines": [{ "model": "Par", "qty": 7, "days": 3, "unit_price": "19.99" }],
    });
    admin.post("/quotes", quote).await.expect_ok();

    assert_eq!(
        export_rows(&admin, "quotes").await,
        ["0001,,Beacon Hall,Draft,2027-05-01,2027-05-03,Pier 4,419.79,0.00,52.47,77.14,444.46,"]
    );
    assert_eq!(export_rows(&admin, "quote_lines").await, ["0001,Par,,7,3,19.99,419.79,0,"]);
}

#[sqlx::test]
async fn finance_export_is_open_to_the_finance_role(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let accountant = app.add_member(&app.create_company().await, "finance").await;
    let entry = json!({ "kind": "payable", "description": "Fuel", "amount": "80", "due_date": "2027-05-01" });
    accountant.post("/finance/entries", entry).await.expect_ok();

    assert_eq!(export_rows(&accountant, "finance").await, ["2027-05-01,Payable,Fuel,,,80.00,"]);
}

#[sqlx::test]
async fn every_export_is_forbidden_to_the_warehouse_role(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let operator = app.add_member(&app.create_company().await, "warehouse").await;

    for dataset in ["assets", "history", "clients", "quotes", "quote_lines", "finance"] {
        let response = operator.get(&format!("/exports/{dataset}?format=csv")).await;
        response.expect_error(StatusCode::FORBIDDEN, "forbidden");
    }
}
