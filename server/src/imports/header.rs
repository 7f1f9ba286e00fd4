//! Finds the delimiter or sheet, and the header row, by the headers that are recognised.

use std::cmp::Reverse;
use std::ops::ControlFlow;

use super::fields::{FieldHeaders, Mapping};
use super::row::shorten;
use crate::error::{ApiError, ApiResult};
use crate::problem;
use crate::spreadsheet::{Row, Source, Spreadsheet};

/// The number of filled rows, from the top, among which the header must be.
const HEADER_SEARCH_ROWS: usize = 30;

pub struct Header {
    pub source: Source,
    pub row: Row,
    pub suggested_mapping: Mapping,
}

impl Header {
    /// Searches the sheet `sheet_name`, or without it every sheet or delimiter.
    pub fn find(
        spreadsheet: &mut Spreadsheet,
        fields: &FieldHeaders,
        sheet_name: Option<&str>,
    ) -> ApiResult<Self> {
        let mut sources = spreadsheet.list_sources();
        if let Some(name) = sheet_name {
            sources.retain(|source| *source == Source::Sheet(name.to_owned()));
            if sources.is_empty() {
                let problem = problem!("import_sheet_not_found", name = shorten(name));
                return Err(ApiError::Invalid(problem.on_field("sheet")));
            }
        }
        let mut candidates = Vec::new();
        let mut first_error = None;
        for source in sources {
            let mut rows = Vec::new();
            let result = spreadsheet.read_rows(&source, |row| {
                rows.push(row);
                let is_complete = rows.len() == HEADER_SEARCH_ROWS;
                Ok(if is_complete { ControlFlow::Break(()) } else { ControlFlow::Continue(()) })
            });
            // A wrong delimiter can fail here. The right one fails again when its rows are read.
            first_error = first_error.or(result.err());
            candidates.extend(Self::find_among(rows, fields, &source));
        }
        candidates.into_iter().min_by_key(|header| Reverse(header.get_score())).ok_or_else(|| {
            first_error.unwrap_or_else(|| ApiError::Invalid(problem!("import_file_empty")))
        })
    }

    fn find_among(rows: Vec<Row>, fields: &FieldHeaders, source: &Source) -> Option<Self> {
        let mut widths: Vec<_> = rows.iter().map(|row| row.list_filled_cells().count()).collect();
        widths.sort_unstable();
        let median_width = *widths.get(widths.len().checked_sub(1)? / 2)?;
        let candidates = rows.into_iter().map(|row| Self {
            source: source.clone(),
            suggested_mapping: Mapping::suggest(fields, &row.cells),
            row,
        });
        // Without recognised headers, the first row that is wider than a title is taken.
        candidates.min_by_key(|header| match header.get_score() {
            (0, width) => Reverse((0, width * 2 > median_width)),
            (field_count, _) => Reverse((field_count, true)),
        })
    }

    /// Returns the numbers of recognised and of filled cells. A single recognised cell does not
    /// count, because it can be a title or a value.
    fn get_score(&self) -> (usize, usize) {
        let field_count = self.suggested_mapping.count_fields();
        (if field_count > 1 { field_count } else { 0 }, self.row.list_filled_cells().count())
    }
}
