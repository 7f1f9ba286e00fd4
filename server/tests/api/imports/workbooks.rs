use axum::http::StatusCode;
use rust_xlsxwriter::{ExcelDateTime, Format, Workbook, Worksheet, XlsxError};
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{get_first_message, list_error_cells};
use crate::support::{ResponseExt, TestApp, select_fields};

/// Previews a sheet with a title, the header in row 3 and "Truss" in row 4.
async fn preview_sheet(
    pool: PgPool,
    write_cells: impl FnOnce(&mut Worksheet) -> Result<&mut Worksheet, XlsxError>,
) -> Value {
    let mut workbook = Workbook::new();
    let sheet = workbook.add_worksheet();
    sheet.write(0, 0, "Stock list").unwrap();
    sheet.write_row(2, 0, ["Name", "Code", "Price"]).unwrap().write(3, 0, "Truss").unwrap();
    write_cells(sheet).unwrap();
    let app = TestApp::start(pool).await;
    app.create_company().await.preview_assets(workbook.save_to_buffer().unwrap()).await
}

fn build_workbook_with_three_sheets() -> Vec<u8> {
    let mut workbook = Workbook::new();
    workbook.add_worksheet().set_name("Read me").unwrap().write(0, 0, "Our stock").unwrap();
    for (sheet_name, name) in [("Lighting", "Par"), ("Rigging ", "Truss")] {
        let sheet = workbook.add_worksheet().set_name(sheet_name).unwrap();
        sheet.write_row_matrix(0, 0, [["Name", "Code"], [name, "1"]]).unwrap();
    }
    workbook.save_to_buffer().unwrap()
}

#[sqlx::test]
async fn preview_keeps_the_leading_zeros_of_a_number_format(pool: PgPool) {
    let format = Format::new().set_num_format("00000");

    let preview = preview_sheet(pool, |sheet| sheet.write_with_format(3, 1, 123, &format)).await;

    assert_eq!(select_fields(&preview["rows"], &["row", "code"]), json!([[4, "00123"]]));
}

#[sqlx::test]
async fn preview_drops_the_floating_point_noise_of_a_computed_price(pool: PgPool) {
    let preview = preview_sheet(pool, |sheet| sheet.write(3, 2, 1.1 * 3.0)).await;

    assert_eq!(preview["rows"][0]["day_rate"], "3.30");
}

#[sqlx::test]
async fn preview_rejects_a_code_that_became_a_date(pool: PgPool) {
    let date = ExcelDateTime::from_ymd(2027, 3, 1).unwrap();
    let format = Format::new().set_num_format("d-mmm");

    let preview = preview_sheet(pool, |sheet| sheet.write_with_format(3, 1, date, &format)).await;

    assert_eq!(list_error_cells(&preview), json!([[4, "Code"]]));
}

#[sqlx::test]
async fn preview_rejects_a_numeric_code_with_more_digits_than_a_workbook_keeps(pool: PgPool) {
    let preview = preview_sheet(pool, |sheet| sheet.write(3, 1, 1.234567890123e19)).await;

    assert_eq!(list_error_cells(&preview), json!([[4, "Code"]]));
}

#[sqlx::test]
async fn preview_names_the_hidden_decimals_of_a_computed_price(pool: PgPool) {
    let format = Format::new().set_num_format("0.00");

    let preview =
        preview_sheet(pool, |sheet| sheet.write_with_format(3, 2, 24.1879, &format)).await;

    assert!(get_first_message(&preview).contains("24.1879"));
}

#[sqlx::test]
async fn preview_reads_a_number_that_is_stored_as_text(pool: PgPool) {
    let preview = preview_sheet(pool, |sheet| sheet.write(3, 2, "1.250,50")).await;

    assert_eq!(preview["rows"][0]["day_rate"], "1250.50");
}

#[sqlx::test]
async fn preview_reads_a_hidden_row(pool: PgPool) {
    let preview = preview_sheet(pool, |sheet| sheet.set_row_hidden(3)).await;

    assert_eq!(preview["rows"][0]["name"], "Truss");
}

#[sqlx::test]
async fn preview_reads_the_formula_results_that_libreoffice_saved(pool: PgPool) {
    let file = include_bytes!("../../fixtures/workbooks/formulas_libreoffice.xlsx");

    let preview = TestApp::start(pool).await.create_company().await.preview_assets(file).await;

    assert_eq!(preview["errors"], json!([]));
    assert_eq!(
        select_fields(&preview["rows"], &["code", "day_rate"]),
        json!([["A1", "12.50"], ["A2", null]])
    );
}

#[sqlx::test]
async fn preview_rejects_the_formulas_that_openpyxl_saved_without_results(pool: PgPool) {
    let file = include_bytes!("../../fixtures/workbooks/formulas_openpyxl.xlsx");

    let preview = TestApp::start(pool).await.create_company().await.preview_assets(file).await;

    assert_eq!(list_error_cells(&preview), json!([[2, "Price"], [2, "Code"], [3, "Price"]]));
    assert!(get_first_message(&preview).contains("without its result"));
}

#[sqlx::test]
async fn preview_reads_a_distant_cell_without_the_rows_between(pool: PgPool) {
    let preview = preview_sheet(pool, |sheet| sheet.write(1_000_000, 0, "Clamp")).await;

    assert_eq!(preview["row_count"], 2);
}

#[sqlx::test]
async fn preview_chooses_the_first_sheet_with_recognised_headers(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let preview =
        app.create_company().await.preview_assets(build_workbook_with_three_sheets()).await;

    assert_eq!(preview["sheet"], "Lighting");
    assert_eq!(preview["sheet_names"], json!(["Read me", "Lighting", "Rigging "]));
}

#[sqlx::test]
async fn preview_reads_a_chosen_sheet_whose_name_ends_in_a_space(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let path = "/imports/assets/preview?sheet=Rigging%20";

    let response =
        app.create_company().await.upload(path, build_workbook_with_three_sheets()).await;

    assert_eq!(response.expect_ok()["rows"][0]["name"], "Truss");
}

#[sqlx::test]
async fn preview_rejects_a_chosen_sheet_that_the_file_does_not_have(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let path = "/imports/assets/preview?sheet=Sound";

    let response =
        app.create_company().await.upload(path, build_workbook_with_three_sheets()).await;

    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "import_sheet_not_found");
}
