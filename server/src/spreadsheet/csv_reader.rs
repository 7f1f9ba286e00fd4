use std::io::Read;
use std::ops::ControlFlow;

use super::{Cell, CellKind, Row, check_column_count, unescape_formula};
use crate::error::{ApiError, ApiResult};
use crate::problem;

const DELIMITERS: [u8; 4] = [b',', b';', b'\t', b'|'];

/// What Excel writes for a failed formula, in English, Portuguese and Spanish.
const FORMULA_ERRORS: [&str; 14] = [
    "#DIV/0!",
    "#N/A",
    "#NAME?",
    "#NUM!",
    "#REF!",
    "#VALUE!",
    "#N/D",
    "#NOME?",
    "#NÚM!",
    "#VALOR!",
    "#¡DIV/0!",
    "#¡REF!",
    "#¡VALOR!",
    "#¿NOMBRE?",
];

/// The csv crate ends an unclosed quoted field at the end of the input without an error. This
/// suffix becomes a record of its own unless such a field has absorbed it.
const END_MARKER: &str = "\n\0";

pub struct CsvFile<'a> {
    text: &'a str,
    /// The delimiter that a first line such as `sep=;` names.
    declared_delimiter: Option<u8>,
}

impl<'a> CsvFile<'a> {
    pub fn open(bytes: &'a [u8]) -> ApiResult<Self> {
        // UTF-16 text without a byte-order mark is valid UTF-8 with NUL characters.
        let Some(text) = str::from_utf8(bytes).ok().filter(|text| !text.contains('\0')) else {
            return Err(ApiError::Invalid(problem!("import_not_utf8")));
        };
        let text = text.trim_start_matches('\u{feff}');
        let (first_line, rest) = text.split_once(['\r', '\n']).unwrap_or((text, ""));
        Ok(match first_line.trim_matches('"').as_bytes().strip_prefix(b"sep=") {
            // Excel does not show this line, so it has no row number.
            Some(&[delimiter]) => Self {
                text: rest.strip_prefix('\n').unwrap_or(rest),
                declared_delimiter: Some(delimiter),
            },
            _ => Self { text, declared_delimiter: None },
        })
    }

    pub fn list_delimiters(&self) -> impl Iterator<Item = u8> {
        self.declared_delimiter.map_or(DELIMITERS.to_vec(), |delimiter| vec![delimiter]).into_iter()
    }

    pub fn count_lines(&self) -> usize {
        self.text.lines().count()
    }

    pub fn read_rows(
        &self,
        delimiter: u8,
        mut visit: impl FnMut(Row) -> ApiResult<ControlFlow<()>>,
    ) -> ApiResult<()> {
        let mut reader = csv::ReaderBuilder::new()
            .delimiter(delimiter)
            .has_headers(false)
            .flexible(true)
            .from_reader(self.text.as_bytes().chain(END_MARKER.as_bytes()));
        let mut record = csv::StringRecord::new();
        let mut row_number = 1;
        while reader.read_record(&mut record).map_err(anyhow::Error::from)? {
            let offset = record.position().map_or(0, |position| position.byte() as usize);
            row_number += self.count_line_breaks_around(offset);
            match record.as_slice() {
                "\0" => break,
                text if text.ends_with('\0') => {
                    let problem = problem!("import_unclosed_quote", row = row_number);
                    return Err(ApiError::Invalid(problem));
                }
                _ => check_column_count(record.len())?,
            }
            if let Some(row) = Row::new(row_number, record.iter().map(parse_cell).collect())
                && visit(row)?.is_break()
            {
                break;
            }
        }
        Ok(())
    }

    /// The csv crate skips blank lines, and its line numbers count neither CR nor records.
    fn count_line_breaks_around(&self, offset: usize) -> u32 {
        let offset = offset.min(self.text.len());
        let start = self.text[..offset].trim_end_matches(['\r', '\n']).len();
        let end = self.text.len() - self.text[offset..].trim_start_matches(['\r', '\n']).len();
        let line_breaks = &self.text[start..end];
        (line_breaks.len() - line_breaks.matches("\r\n").count()) as u32
    }
}

fn parse_cell(field: &str) -> Cell {
    let text = field.trim();
    if FORMULA_ERRORS.contains(&text) {
        return Cell::new(text.to_owned(), CellKind::Error);
    }
    // Programs write ="00123" to make Excel keep the zeros.
    let literal = text.strip_prefix("=\"").and_then(|rest| rest.strip_suffix('"'));
    Cell::from_text(literal.unwrap_or_else(|| unescape_formula(text)))
}
