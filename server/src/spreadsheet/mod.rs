//! Reads and writes CSV and XLSX files row by row. It knows nothing of assets or clients.

mod csv_reader;
mod merged_cells;
mod task;
mod writer;
mod xlsx_cell;
mod xlsx_reader;

use std::borrow::Cow;
use std::ops::ControlFlow;

use rust_decimal::Decimal;

use self::csv_reader::CsvFile;
pub use self::task::{FileTask, FileTaskLimit};
pub use self::writer::{FileFormat, SheetWriter, Value};
use self::xlsx_reader::XlsxFile;
use crate::error::{ApiError, ApiResult};
use crate::problem;

const MAX_COLUMNS: usize = 500;

/// The schema of a body that is a CSV or XLSX file.
#[derive(utoipa::ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct FileContent(());

#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub enum CellKind {
    #[default]
    Text,
    /// A number of a workbook, which has no separators to interpret.
    Number(Decimal),
    Date,
    /// A failed formula, such as `#REF!`.
    Error,
    /// A formula that was saved without its result.
    Uncalculated,
}

#[derive(Clone, Debug, Default)]
pub struct Cell {
    /// Trimmed. For a number, the digits that its format shows.
    pub text: String,
    pub kind: CellKind,
    /// The number of columns to the right that are merged into this cell.
    pub merged_column_count: usize,
    /// The cell repeats the value of a merged cell that starts in an earlier row.
    pub is_continuation: bool,
}

impl Cell {
    fn new(text: String, kind: CellKind) -> Self {
        Self { text, kind, ..Self::default() }
    }

    /// Pasted text has no-break spaces and invisible marks, which a scan or search would not match.
    fn from_text(text: &str) -> Self {
        let is_invisible = |character| {
            matches!(
                character,
                '\u{200b}' | '\u{200e}' | '\u{200f}' | '\u{202a}'..='\u{202e}' | '\u{feff}'
            )
        };
        let text = text.replace(is_invisible, "").trim().replace(['\u{a0}', '\u{202f}'], " ");
        Self::new(text, CellKind::Text)
    }
}

/// A row with at least one filled cell. The last of `cells` is filled.
#[derive(Clone, Debug)]
pub struct Row {
    /// As a spreadsheet program shows it, from 1.
    pub number: u32,
    pub cells: Vec<Cell>,
}

impl Row {
    fn new(number: u32, mut cells: Vec<Cell>) -> Option<Self> {
        let last_filled_index = cells.iter().rposition(|cell| !cell.text.is_empty())?;
        cells.truncate(last_filled_index + 1);
        Some(Self { number, cells })
    }

    pub fn list_filled_cells(&self) -> impl Iterator<Item = &Cell> {
        self.cells.iter().filter(|cell| !cell.text.is_empty())
    }
}

/// One way to read a file as rows.
#[derive(Clone, Debug, PartialEq)]
pub enum Source {
    Delimiter(u8),
    Sheet(String),
}

pub enum Spreadsheet<'a> {
    Csv(CsvFile<'a>),
    Xlsx(Box<XlsxFile<'a>>),
}

impl<'a> Spreadsheet<'a> {
    pub fn open(bytes: &'a [u8]) -> ApiResult<Self> {
        const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
        // The container of .xls files and of workbooks with a password.
        const COMPOUND_FILE_SIGNATURE: &[u8] = b"\xD0\xCF\x11\xE0";
        if bytes.starts_with(ZIP_SIGNATURE) {
            Ok(Self::Xlsx(Box::new(XlsxFile::open(bytes)?)))
        } else if bytes.starts_with(COMPOUND_FILE_SIGNATURE) || is_markup(bytes) {
            Err(ApiError::Invalid(problem!("import_unreadable_workbook")))
        } else {
            Ok(Self::Csv(CsvFile::open(bytes)?))
        }
    }

    pub fn list_sources(&self) -> Vec<Source> {
        match self {
            Self::Csv(file) => file.list_delimiters().map(Source::Delimiter).collect(),
            Self::Xlsx(file) => file.list_sheet_names().map(Source::Sheet).collect(),
        }
    }

    /// Returns the number of lines, or of rows that a sheet declares, without reading the cells.
    pub fn estimate_row_count(&mut self, source: &Source) -> usize {
        match (self, source) {
            (Self::Xlsx(file), Source::Sheet(name)) => file.get_declared_row_count(name),
            (Self::Csv(file), _) => file.count_lines(),
            _ => 0,
        }
    }

    /// Makes [`Self::read_rows`] report the merged cells and uncalculated formulas of `source`.
    /// This reads the whole sheet.
    pub fn load_cell_details(&mut self, source: &Source) -> ApiResult<()> {
        match (self, source) {
            (Self::Xlsx(file), Source::Sheet(name)) => file.load_cell_details(name),
            _ => Ok(()),
        }
    }

    /// Passes each row of `source`, one of [`Self::list_sources`], to `visit` until it breaks.
    pub fn read_rows(
        &mut self,
        source: &Source,
        visit: impl FnMut(Row) -> ApiResult<ControlFlow<()>>,
    ) -> ApiResult<()> {
        match (self, source) {
            (Self::Csv(file), Source::Delimiter(delimiter)) => file.read_rows(*delimiter, visit),
            (Self::Xlsx(file), Source::Sheet(name)) => file.read_rows(name, visit),
            _ => Err(anyhow::anyhow!("source {source:?} does not belong to this file").into()),
        }
    }
}

/// Recognises the HTML or XML that some programs export with the extension `.xls`.
fn is_markup(bytes: &[u8]) -> bool {
    let bytes = bytes.strip_prefix("\u{feff}".as_bytes()).unwrap_or(bytes).trim_ascii_start();
    ["<!doctype", "<?xml", "<html", "<table"].iter().any(|tag| {
        bytes.get(..tag.len()).is_some_and(|start| start.eq_ignore_ascii_case(tag.as_bytes()))
    })
}

fn check_column_count(column_count: usize) -> ApiResult<()> {
    if column_count > MAX_COLUMNS {
        return Err(ApiError::TooLarge(problem!("import_too_many_columns", limit = MAX_COLUMNS)));
    }
    Ok(())
}

/// Apostrophes are skipped so that escaping can be reversed for text that starts with one.
fn is_formula_like(text: &str) -> bool {
    text.trim_start_matches('\'').starts_with(['=', '+', '-', '@', '\t', '\r'])
}

/// Prefixes an apostrophe to CSV text that a spreadsheet program would evaluate.
fn escape_formula(text: &str) -> Cow<'_, str> {
    if is_formula_like(text) { format!("'{text}").into() } else { text.into() }
}

fn unescape_formula(text: &str) -> &str {
    text.strip_prefix('\'').filter(|rest| is_formula_like(rest)).unwrap_or(text)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn unescape_formula_reverses_escape_formula() {
        for text in ["=1+1", "'=1+1", "''-3", "'quoted'", "plain", "@home"] {
            assert_eq!(unescape_formula(&escape_formula(text)), text);
        }
    }
}
