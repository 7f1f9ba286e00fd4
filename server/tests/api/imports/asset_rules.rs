use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{get_first_message, list_error_cells};
use crate::support::{ResponseExt, TestApp, TestUser, collect_field, get_id, select_fields};

async fn start(pool: PgPool) -> (TestApp, TestUser) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    (app, admin)
}

async fn preview_error_cells(pool: PgPool, file: &str) -> Value {
    let (_app, admin) = start(pool).await;
    list_error_cells(&admin.preview_assets(file).await)
}

#[sqlx::test]
async fn preview_saves_nothing(pool: PgPool) {
    let (_app, admin) = start(pool).await;

    let preview = admin.preview_assets("name,folder\nTruss,Rigging\n").await;

    assert_eq!(preview["totals"]["new_count"], 1);
    for path in ["/assets", "/models", "/folders"] {
        assert_eq!(admin.list_items(path).await, json!([]), "{path}");
    }
}

#[sqlx::test]
async fn import_keeps_codes_and_tags_and_writes_history(pool: PgPool) {
    let (_app, admin) = start(pool).await;

    admin.import_assets("code,name,epc,nfc\n00123,Truss,e2801160,04:a2:2b\n").await;

    let assets = admin.list_items("/assets").await;
    assert_eq!(
        select_fields(&assets, &["code", "model", "rfid_epc", "nfc_uid"]),
        json!([["00123", "Truss", "E2801160", "04A22B"]])
    );
    let history = admin.list_items(&format!("/assets/{}/history", get_id(&assets[0]))).await;
    assert_eq!(collect_field(&history, "type"), ["created"]);
}

#[sqlx::test]
async fn import_creates_a_subfolder_inside_an_existing_folder(pool: PgPool) {
    let (_app, admin) = start(pool).await;
    let parent_id = admin.create_folder("Iluminação", None).await;

    admin.import_assets("name,folder\nPar,ILUMINACAO / Wash\n").await;

    assert_eq!(
        select_fields(&admin.list_items("/folders").await, &["name", "parent_id"]),
        json!([["Iluminação", null], ["Wash", parent_id]])
    );
}

#[sqlx::test]
async fn import_with_one_bad_row_saves_nothing(pool: PgPool) {
    let (_app, admin) = start(pool).await;

    let response = admin.upload("/imports/assets", "name,price\nTruss,10\nClamp,free\n").await;

    let problem = response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "import_has_errors");
    assert_eq!(list_error_cells(&problem["details"]), json!([[3, "price"]]));
    assert_eq!(admin.list_items("/models").await, json!([]));
}

#[sqlx::test]
async fn import_of_the_same_file_again_adds_nothing(pool: PgPool) {
    let (_app, admin) = start(pool).await;
    let file = "code,name,serial,epc,quantity,folder\nT-1,Truss,,,,Rigging\n,Truss,,,,\n,Truss,,,,\n\
                ,Truss,S1,,,\n,Truss,,AABB,,\n,XLR 10 m,,,6000,\n";
    admin.import_assets(file).await;

    let totals = admin.import_assets(file).await;

    let fields =
        ["new_count", "existing_count", "new_model_count", "new_folder_count", "new_bulk_quantity"];
    assert_eq!(select_fields(&json!([totals]), &fields), json!([[0, 5, 0, 0, 0]]));
}

#[sqlx::test]
async fn import_generates_codes_after_those_in_use(pool: PgPool) {
    let (_app, admin) = start(pool).await;
    admin.import_assets("code,name\nimp-0007,Truss\n").await;

    admin.import_assets("name\nPar\nPar\n").await;

    let codes = collect_field(&admin.list_items("/assets").await, "code");
    assert_eq!(codes, ["imp-0007", "IMP-0008", "IMP-0009"]);
}

#[sqlx::test]
async fn import_sums_the_rows_of_a_bulk_model(pool: PgPool) {
    let (_app, admin) = start(pool).await;

    admin.import_assets("name,quantity\nXLR 10 m,4000\nxlr 10 M,2000\n").await;

    let models = admin.list_items("/models").await;
    assert_eq!(select_fields(&models, &["name", "bulk_quantity"]), json!([["XLR 10 m", 6000]]));
}

#[sqlx::test]
async fn import_keeps_the_price_of_an_existing_model(pool: PgPool) {
    let (_app, admin) = start(pool).await;
    admin.import_assets("code,name,price\nT-1,Truss,10\n").await;

    admin.import_assets("code,name,price\nT-2,Truss,99\n").await;

    assert_eq!(collect_field(&admin.list_items("/models").await, "day_rate"), ["10.00"]);
}

#[sqlx::test]
async fn import_packs_contents_into_a_case_that_comes_in_a_later_chunk(pool: PgPool) {
    let (_app, admin) = start(pool).await;
    let contents: String = (0..2_000).map(|number| format!("P-{number},Par,C-1\n")).collect();

    admin.import_assets(format!("code,name,packed in\n{contents}C-1,Case,\n")).await;

    let assets = admin.list_items("/assets?limit=2").await;
    assert_eq!(assets[0]["is_case"], true);
    assert_eq!(assets[1]["parent_case_id"], assets[0]["id"]);
}

#[sqlx::test]
async fn import_reports_its_progress_under_its_id(pool: PgPool) {
    let (_app, admin) = start(pool).await;
    let id = Uuid::now_v7();

    admin.upload(&format!("/imports/assets?import_id={id}"), "name\nPar\nPar\n").await.expect_ok();

    let progress = admin.get(&format!("/imports/{id}")).await.expect_ok();
    assert_eq!(progress, json!({ "saved_count": 2, "total_count": 2 }));
}

#[sqlx::test]
async fn import_of_many_rows_refreshes_the_planner_statistics(pool: PgPool) {
    let (app, admin) = start(pool).await;

    admin.import_assets(format!("name\n{}", "Par\n".repeat(600))).await;

    let query = sqlx::query_scalar("SELECT reltuples FROM pg_class WHERE relname = 'assets'");
    let estimated_row_count: f32 = query.fetch_one(&app.owner_pool).await.unwrap();
    assert_eq!(estimated_row_count, 600.0);
}

#[sqlx::test]
async fn preview_names_the_asset_of_another_model_that_holds_a_code(pool: PgPool) {
    let (_app, admin) = start(pool).await;
    admin.import_assets("code,name\nA-1,Truss\n").await;

    let preview = admin.preview_assets("code,name\na-1,Mixer\n").await;

    assert!(get_first_message(&preview).contains("A-1 (Truss)"));
}

#[sqlx::test]
async fn preview_rejects_a_tag_that_another_asset_holds(pool: PgPool) {
    let (_app, admin) = start(pool).await;
    admin.import_assets("code,name,epc\nA-1,Truss,AABB\n").await;

    let preview = admin.preview_assets("code,name,epc\nA-2,Truss,aabb\n").await;

    assert_eq!(list_error_cells(&preview), json!([[2, "epc"]]));
}

#[sqlx::test]
async fn preview_ignores_the_codes_of_another_company(pool: PgPool) {
    let (app, admin) = start(pool).await;
    app.create_company().await.import_assets("code,name\nA-1,Truss\n").await;

    assert_eq!(admin.preview_assets("code,name\nA-1,Truss\n").await["totals"]["new_count"], 1);
}

#[sqlx::test]
async fn preview_rejects_a_code_that_is_repeated_in_another_letter_case(pool: PgPool) {
    let file = "code,name\nA-1,Truss\n a-1 ,Truss\n";
    assert_eq!(preview_error_cells(pool, file).await, json!([[3, "code"]]));
}

#[sqlx::test]
async fn preview_rejects_two_prices_for_one_model(pool: PgPool) {
    let file = "name,price\nTruss,10\nTruss,\nTruss,12\n";
    assert_eq!(preview_error_cells(pool, file).await, json!([[4, "price"]]));
}

#[sqlx::test]
async fn preview_rejects_a_quantity_on_a_row_with_a_code(pool: PgPool) {
    let file = "code,name,qty\nA-1,Truss,12\n";
    assert_eq!(preview_error_cells(pool, file).await, json!([[2, "qty"]]));
}

#[sqlx::test]
async fn preview_rejects_a_model_that_is_both_tagged_and_bulk(pool: PgPool) {
    let file = "code,name,qty\nA-1,Truss,\n,Truss,12\n";
    assert_eq!(preview_error_cells(pool, file).await, json!([[2, "name"]]));
}

#[sqlx::test]
async fn preview_rejects_cases_that_contain_each_other(pool: PgPool) {
    let file = "code,name,packed in\nC-1,Case,C-2\nC-2,Case,C-1\n";
    assert_eq!(preview_error_cells(pool, file).await, json!([[2, "packed in"], [3, "packed in"]]));
}

#[sqlx::test]
async fn preview_rejects_a_dmx_address_that_spans_two_universes(pool: PgPool) {
    let file = "name,universe,dmx address,dmx channels\nSpot,1,313,200\nSpot,1,314,200\n";
    assert_eq!(preview_error_cells(pool, file).await, json!([[3, "dmx address"]]));
}
