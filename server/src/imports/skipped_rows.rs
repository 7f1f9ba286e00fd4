//! Recognises the rows below the header that hold no record.

use super::fields::{build_word_key, is_currency};
use super::number::Readings;
use crate::spreadsheet::{Cell, CellKind, Row};

const TOTAL_WORDS: [&str; 6] =
    ["total", "totals", "subtotal", "grandtotal", "totalgeral", "totalgeneral"];

pub fn is_layout_row(row: &Row, header: &Row) -> bool {
    is_repeated_header(row, header)
        || is_subheader(row, header)
        || is_section_heading(row, header)
        || is_divider(row)
}

/// Recognises a row that has the word "Total" and otherwise only amounts.
pub fn is_total_row(row: &Row) -> bool {
    let mut cells = row.list_filled_cells().filter(|cell| !cell.is_continuation);
    cells.next().is_some_and(|cell| TOTAL_WORDS.contains(&build_word_key(&cell.text).as_str()))
        && cells.all(|cell| is_amount(&cell.text))
}

fn is_repeated_header(row: &Row, header: &Row) -> bool {
    row.cells.iter().map(|cell| &cell.text).eq(header.cells.iter().map(|cell| &cell.text))
}

/// Recognises the second row of a header, into which cells of the first are merged.
fn is_subheader(row: &Row, header: &Row) -> bool {
    std::iter::zip(&row.cells, &header.cells)
        .any(|(cell, header_cell)| cell.is_continuation && cell.text == header_cell.text)
}

/// Recognises a row whose only cell is merged across most of the header's columns.
fn is_section_heading(row: &Row, header: &Row) -> bool {
    let (cell, previous_cells) = row.cells.split_last().expect("a row has a filled cell");
    let is_filled = |cell: &&Cell| !cell.text.is_empty();
    let covered_headers =
        header.cells.iter().skip(previous_cells.len()).take(cell.merged_column_count + 1);
    let covered_count = covered_headers.filter(is_filled).count();
    covered_count > 1
        && covered_count * 2 > header.list_filled_cells().count()
        && row.list_filled_cells().count() == 1
}

/// Recognises a row of punctuation, such as `-----`.
fn is_divider(row: &Row) -> bool {
    row.cells.iter().all(|cell| {
        cell.kind == CellKind::Text && cell.text.bytes().all(|byte| byte.is_ascii_punctuation())
    })
}

fn is_amount(text: &str) -> bool {
    let is_unit = |unit: &str| {
        is_currency(unit) || ["kg", "w"].iter().any(|name| unit.eq_ignore_ascii_case(name))
    };
    let readings = Readings::parse(text, is_unit);
    !text.contains(char::is_alphabetic) || readings.with_point.or(readings.with_comma).is_some()
}
