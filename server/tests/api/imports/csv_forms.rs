//! The forms in which people and programs save a CSV file.

use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{get_first_message, list_error_cells};
use crate::support::{ResponseExt, TestApp, select_fields};

async fn preview(pool: PgPool, file: &str) -> Value {
    TestApp::start(pool).await.create_company().await.preview_assets(file).await
}

async fn assert_reads_truss(pool: PgPool, file: &str) {
    let preview = preview(pool, file).await;

    assert_eq!(preview["errors"], json!([]));
    assert_eq!(
        select_fields(&preview["rows"], &["code", "name", "day_rate"]),
        json!([["00123", "Truss; 3 m", "1250.50"]])
    );
}

#[sqlx::test]
async fn preview_reads_semicolons_a_decimal_comma_and_leading_zeros(pool: PgPool) {
    assert_reads_truss(pool, "code;name;price\n00123;\"Truss; 3 m\";1.250,50\n").await;
}

#[sqlx::test]
async fn preview_reads_commas_and_a_decimal_point(pool: PgPool) {
    assert_reads_truss(pool, "code,name,price\n00123,Truss; 3 m,\"1,250.50\"").await;
}

#[sqlx::test]
async fn preview_reads_tabs(pool: PgPool) {
    assert_reads_truss(pool, "code\tname\tprice\n00123\tTruss; 3 m\t1250.5\n").await;
}

#[sqlx::test]
async fn preview_ignores_a_byte_order_mark(pool: PgPool) {
    assert_reads_truss(pool, "\u{feff}\"code\",name,price\n00123,Truss; 3 m,1250.5\n").await;
}

#[sqlx::test]
async fn preview_reads_crlf_line_endings(pool: PgPool) {
    assert_reads_truss(pool, "code,name,price\r\n00123,Truss; 3 m,1250.5\r\n").await;
}

#[sqlx::test]
async fn preview_reads_cr_line_endings(pool: PgPool) {
    assert_reads_truss(pool, "code,name,price\r00123,Truss; 3 m,1250.5\r").await;
}

#[sqlx::test]
async fn preview_ignores_the_case_and_spacing_of_headers(pool: PgPool) {
    assert_reads_truss(pool, " ASSET_code ,Name, Day  Rate \n00123,Truss; 3 m,1250.5\n").await;
}

#[sqlx::test]
async fn preview_recognises_portuguese_headers_and_a_currency(pool: PgPool) {
    assert_reads_truss(pool, "Código;Nome;Preço (R$)\n00123;\"Truss; 3 m\";R$ 1.250,50\n").await;
}

#[sqlx::test]
async fn preview_skips_empty_rows(pool: PgPool) {
    assert_reads_truss(pool, "code,name,price\n\n,,\n00123,Truss; 3 m,1250.5\n , ,\n").await;
}

#[sqlx::test]
async fn preview_skips_a_title_above_the_header(pool: PgPool) {
    let file = "Equipment\nExported 1 May, 2027\n\ncode;name;price\n00123;\"Truss; 3 m\";1250,5\n";
    assert_reads_truss(pool, file).await;
}

#[sqlx::test]
async fn preview_skips_a_repeated_header_and_a_total(pool: PgPool) {
    let file = "name,code,price\nTruss; 3 m,00123,1250.5\nname,code,price\nTotal,,1250.5\n";
    assert_reads_truss(pool, file).await;
}

#[sqlx::test]
async fn preview_skips_a_divider(pool: PgPool) {
    assert_reads_truss(pool, "name,code,price\n----,----\nTruss; 3 m,00123,1250.5\n").await;
}

#[sqlx::test]
async fn preview_reads_a_no_break_space_as_a_space(pool: PgPool) {
    assert_reads_truss(pool, "code,name,price\n00123,Truss; 3\u{a0}m,1\u{a0}250.5\n").await;
}

#[sqlx::test]
async fn preview_drops_the_invisible_marks_of_pasted_text(pool: PgPool) {
    assert_reads_truss(pool, "code,name,price\n\u{202a}00123\u{200b},Truss; 3 m,1250.5\n").await;
}

#[sqlx::test]
async fn preview_skips_a_total_whose_amounts_have_units(pool: PgPool) {
    let file = "name,code,price,weight\nTruss; 3 m,00123,1250.5,9\nTotal,,1250.5 USD,9 kg\n";
    assert_reads_truss(pool, file).await;
}

#[sqlx::test]
async fn preview_uses_the_delimiter_of_a_sep_line_and_does_not_number_it(pool: PgPool) {
    let preview = preview(pool, "sep=;\r\nname\r\nPar, 64\r\n").await;

    assert_eq!(select_fields(&preview["rows"], &["row", "name"]), json!([[2, "Par, 64"]]));
}

#[sqlx::test]
async fn preview_reads_a_placeholder_as_an_empty_cell_in_any_column(pool: PgPool) {
    let file =
        "code;name;model;folder;serial;price;qty\n-;XLR;-;;S/N;R$ -;40\nA;Par;-;N/A;-;- €;-\n";

    let preview = preview(pool, file).await;

    assert_eq!(preview["errors"], json!([]));
    assert_eq!(
        select_fields(&preview["rows"], &["model", "folder_path", "bulk_quantity"]),
        json!([["XLR", [], 40], ["Par", [], null]])
    );
}

#[sqlx::test]
async fn preview_rejects_the_text_of_a_failed_formula(pool: PgPool) {
    let preview = preview(pool, "code,name\nA-1,#N/A\n").await;

    assert!(get_first_message(&preview).starts_with("This cell shows #N/A."));
}

#[sqlx::test]
async fn preview_suggests_the_description_and_not_the_item_number_as_the_name(pool: PgPool) {
    let preview = preview(pool, "Item;Descrição;Qtde.\n1;Par LED;12\n").await;

    assert_eq!(preview["rows"][0]["name"], "Par LED");
}

#[sqlx::test]
async fn preview_rejects_an_ambiguous_number_and_names_the_fix(pool: PgPool) {
    let preview = preview(pool, "name;price\nTruss;1.250\n").await;

    assert_eq!(list_error_cells(&preview), json!([[2, "price"]]));
    assert!(get_first_message(&preview).contains("Choose the file's decimal separator"));
}

#[sqlx::test]
async fn preview_reads_an_ambiguous_number_by_a_later_unambiguous_one(pool: PgPool) {
    let preview = preview(pool, "name;price\nTruss;1.250\nClamp;2,50\n").await;

    assert_eq!(select_fields(&preview["rows"], &["day_rate"]), json!([["1250.00"], ["2.50"]]));
}

#[sqlx::test]
async fn preview_rejects_an_ambiguous_number_when_the_others_disagree(pool: PgPool) {
    let preview = preview(pool, "name;price\nTruss;1.250\nClamp;2,50\nPin;0.50\n").await;

    assert_eq!(list_error_cells(&preview), json!([[2, "price"]]));
}

#[sqlx::test]
async fn preview_reads_an_ambiguous_number_by_the_chosen_separator(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let path = "/imports/assets/preview?decimal_separator=point";

    let response = app.create_company().await.upload(path, "name;price\nTruss;1.250\n").await;

    assert_eq!(response.expect_ok()["rows"][0]["day_rate"], "1.25");
}

#[sqlx::test]
async fn preview_rejects_text_that_is_not_utf8_and_names_the_fix(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    let response = admin.upload("/imports/assets/preview", b"name\nCabe\xE7a\n").await;

    let problem = response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "import_not_utf8");
    assert!(problem["message"].as_str().unwrap().contains("CSV UTF-8"));
}

#[sqlx::test]
async fn preview_rejects_an_unclosed_quote_in_a_column_that_is_not_imported(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    let file = "name,remark\nTruss,\"bent\nClamp,\n";
    let response = admin.upload("/imports/assets/preview", file).await;

    let problem = response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "import_unclosed_quote");
    assert!(problem["message"].as_str().unwrap().starts_with("Row 2 "));
}

#[sqlx::test]
async fn preview_rejects_a_row_that_an_unquoted_decimal_comma_has_shifted(pool: PgPool) {
    let preview = preview(pool, "name,price\nTruss,12,50\n").await;

    assert_eq!(list_error_cells(&preview), json!([[2, null]]));
}

#[sqlx::test]
async fn preview_rejects_a_serial_in_scientific_notation(pool: PgPool) {
    let preview = preview(pool, "name,serial\nTruss,6.37702E+15\n").await;

    assert_eq!(list_error_cells(&preview), json!([[2, "serial"]]));
}

#[sqlx::test]
async fn preview_numbers_rows_as_a_spreadsheet_program_does(pool: PgPool) {
    let file = "\r\nname,remark,price\r\n\r\nTruss,\"two\nlines\",1\r\n\r\nClamp,,free\r\n";

    assert_eq!(list_error_cells(&preview(pool, file).await), json!([[6, "price"]]));
}

#[sqlx::test]
async fn preview_words_an_error_in_the_language_of_the_user(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    let request = admin.upload("/imports/assets/preview", "nome;preço\nTruss;grátis\n");
    let preview = request.add_header("accept-language", "pt-BR").await.expect_ok();

    assert!(get_first_message(&preview).starts_with("“grátis” não é um número"));
}

#[sqlx::test]
async fn preview_suggests_the_unit_reference_of_a_rentman_export_as_the_code(pool: PgPool) {
    let file =
        "Name (in database),Code,Stock calculation method,Internal reference (Serial number)\n";

    let preview = preview(pool, file).await;

    assert_eq!(
        select_fields(&preview["column_mapping"], &["field"]),
        json!([["model"], [null], ["tracking"], ["code"]])
    );
}

#[sqlx::test]
async fn preview_applies_the_confirmed_mapping(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let path = "/imports/assets/preview?mapping=name,,code";

    let response = app.create_company().await.upload(path, "what,code,no\nTruss,x,7\n").await;

    assert_eq!(
        select_fields(&response.expect_ok()["rows"], &["name", "code"]),
        json!([["Truss", "7"]])
    );
}

#[sqlx::test]
async fn preview_asks_for_a_name_column_when_no_header_is_recognised(pool: PgPool) {
    let preview = preview(pool, "Stock\nwhat;no\nTruss;7\n").await;

    assert_eq!(
        select_fields(&preview["column_mapping"], &["header", "sample"]),
        json!([["what", "Truss"], ["no", "7"]])
    );
    assert_eq!(list_error_cells(&preview), json!([[null, null]]));
}
