use std::io::Read;
use std::ops::ControlFlow;

use super::{Cell, Row, check_column_count, unescape_formula};
use crate::error::{ApiError, ApiResult};
use crate::problem;

pub const DELIMITERS: [u8; 4] = [b',', b';', b'\t', b'|'];

/// The csv crate ends an unclosed quoted field at the end of the input without an error. This
/// suffix becomes a record of its own unless such a field has absorbed it.
const END_MARKER: &str = "\n\0";

pub struct CsvFile<'a>(&'a str);

impl<'a> CsvFile<'a> {
    pub fn open(bytes: &'a [u8]) -> ApiResult<Self> {
        match str::from_utf8(bytes) {
            // UTF-16 text without a byte-order mark is valid UTF-8 with NUL characters.
            Ok(text) if !text.contains('\0') => Ok(Self(text.trim_start_matches('\u{feff}'))),
            _ => Err(ApiError::Invalid(problem!("import_not_utf8"))),
        }
    }

    pub fn count_lines(&self) -> usize {
        self.0.lines().count()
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
            .from_reader(self.0.as_bytes().chain(END_MARKER.as_bytes()));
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
        let offset = offset.min(self.0.len());
        let start = self.0[..offset].trim_end_matches(['\r', '\n']).len();
        let end = self.0.len() - self.0[offset..].trim_start_matches(['\r', '\n']).len();
        let line_breaks = &self.0[start..end];
        (line_breaks.len() - line_breaks.matches("\r\n").count()) as u32
    }
}

fn parse_cell(field: &str) -> Cell {
    let text = field.trim();
    // Programs write ="00123" to make Excel keep the zeros.
    let literal = text.strip_prefix("=\"").and_then(|rest| rest.strip_suffix('"'));
    Cell::from_text(literal.unwrap_or_else(|| unescape_formula(text)))
}
