use rust_xlsxwriter::{Format, Workbook};
use serde_json::{Value, json};
use sqlx::PgPool;

use super::list_error_cells;
use crate::support::{TestApp, select_fields};

/// The first row, first column, last row and last column, from 0.
type Range = (u32, u16, u32, u16);

async fn preview_sheet(pool: PgPool, rows: &[[&str; 3]], merged_ranges: &[Range]) -> Value {
    let mut workbook = Workbook::new();
    let sheet = workbook.add_worksheet();
    sheet.write_row_matrix(0, 0, rows.iter().copied()).unwrap();
    for &(row, column, last_row, last_column) in merged_ranges {
        let text = rows[row as usize][column as usize];
        sheet.merge_range(row, column, last_row, last_column, text, &Format::new()).unwrap();
    }
    let app = TestApp::start(pool).await;
    app.create_company().await.preview_assets(workbook.save_to_buffer().unwrap()).await
}

#[sqlx::test]
async fn preview_gives_a_merged_value_to_each_row_of_its_range(pool: PgPool) {
    let rows =
        [["Code", "Name", "Folder"], ["A", "Par", "Lighting"], ["B", "", ""], ["C", "Truss", ""]];

    let preview = preview_sheet(pool, &rows, &[(1, 1, 2, 1), (1, 2, 2, 2)]).await;

    assert_eq!(
        select_fields(&preview["rows"], &["name", "folder_path"]),
        json!([["Par", ["Lighting"]], ["Par", ["Lighting"]], ["Truss", []]])
    );
}

#[sqlx::test]
async fn preview_rejects_a_quantity_that_is_merged_over_two_rows(pool: PgPool) {
    let rows = [["Name", "Quantity", "Remark"], ["XLR", "40", "Old"], ["", "", "New"]];

    let preview = preview_sheet(pool, &rows, &[(1, 0, 2, 0), (1, 1, 2, 1)]).await;

    assert_eq!(list_error_cells(&preview), json!([[3, "Quantity"]]));
}

#[sqlx::test]
async fn preview_skips_a_merged_title_and_a_merged_section_heading(pool: PgPool) {
    let rows =
        [["Stock", "", ""], ["Name", "Code", "Price"], ["LIGHTING", "", ""], ["Par", "", ""]];

    let preview = preview_sheet(pool, &rows, &[(0, 0, 0, 2), (2, 0, 2, 2)]).await;

    assert_eq!(select_fields(&preview["rows"], &["row", "name"]), json!([[4, "Par"]]));
}

#[sqlx::test]
async fn preview_keeps_a_row_whose_name_is_merged_within_its_own_header(pool: PgPool) {
    let rows = [["Name", "", "Code"], ["Par", "", ""]];

    let preview = preview_sheet(pool, &rows, &[(0, 0, 0, 1), (1, 0, 1, 1)]).await;

    assert_eq!(select_fields(&preview["rows"], &["name"]), json!([["Par"]]));
}

#[sqlx::test]
async fn preview_skips_the_second_row_of_a_merged_header(pool: PgPool) {
    let rows = [["Name", "Code", "Size"], ["", "", "Metres"], ["Truss", "A", "3"]];

    let preview = preview_sheet(pool, &rows, &[(0, 0, 1, 0), (0, 1, 1, 1)]).await;

    assert_eq!(select_fields(&preview["rows"], &["name"]), json!([["Truss"]]));
}
