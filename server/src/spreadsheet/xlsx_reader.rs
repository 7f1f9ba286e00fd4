use std::io::{self, Cursor, Read};
use std::ops::ControlFlow;

use calamine::{DataRef, Dimensions, Reader, SheetType, SheetVisible, Xlsx};

use super::merged_cells::MergedCellTracker;
use super::xlsx_cell::convert_cell;
use super::{Cell, CellKind, Row, check_column_count};
use crate::error::{ApiError, ApiResult};
use crate::problem;

/// Worksheets are streamed.
const MAX_EXPANDED_WORKSHEET_BYTES: u64 = 384 << 20;
/// The other parts, such as shared strings and styles, are held in memory.
const MAX_EXPANDED_OTHER_BYTES: u64 = 32 << 20;
/// Many cells can refer to one shared string, so the size of the parts does not bound the text.
const MAX_TEXT_BYTES: usize = 96 << 20;
const MAX_SHEETS: usize = 50;

pub struct XlsxFile<'a> {
    workbook: Xlsx<Cursor<&'a [u8]>>,
    /// Of the sheet that [`Self::load_cell_details`] read, sorted by position.
    merged_ranges: Vec<Dimensions>,
    /// Of the same sheet, sorted.
    uncalculated_positions: Vec<(u32, u32)>,
}

impl<'a> XlsxFile<'a> {
    pub fn open(bytes: &'a [u8]) -> ApiResult<Self> {
        check_expanded_size(bytes)?;
        let workbook = Xlsx::new(Cursor::new(bytes)).map_err(build_unreadable_error)?;
        Ok(Self { workbook, merged_ranges: Vec::new(), uncalculated_positions: Vec::new() })
    }

    pub fn list_sheet_names(&self) -> impl Iterator<Item = String> {
        let sheets = self.workbook.sheets_metadata().iter();
        sheets
            .filter(|sheet| sheet.typ == SheetType::WorkSheet)
            .filter(|sheet| sheet.visible == SheetVisible::Visible)
            .map(|sheet| sheet.name.clone())
            .take(MAX_SHEETS)
    }

    pub fn get_declared_row_count(&mut self, sheet_name: &str) -> usize {
        let reader = self.workbook.worksheet_cells_reader(sheet_name);
        reader.map_or(0, |reader| reader.dimensions().end.0 as usize + 1)
    }

    /// calamine reports neither of these in the pass that reads values with their formats.
    pub fn load_cell_details(&mut self, sheet_name: &str) -> ApiResult<()> {
        self.merged_ranges =
            self.workbook.merge_cells_by_sheet_name(sheet_name).map_err(build_unreadable_error)?;
        self.merged_ranges.sort_unstable_by_key(|range| range.start);

        let mut reader =
            self.workbook.worksheet_cells_reader(sheet_name).map_err(build_unreadable_error)?;
        let mut positions = Vec::new();
        while let Some(cell) =
            reader.next_cell_with_formula_metadata().map_err(build_unreadable_error)?
        {
            if cell.formula.is_some() && cell.value == DataRef::Empty {
                positions.push(cell.pos);
            }
        }
        positions.sort_unstable();
        self.uncalculated_positions = positions;
        Ok(())
    }

    pub fn read_rows(
        &mut self,
        sheet_name: &str,
        mut visit: impl FnMut(Row) -> ApiResult<ControlFlow<()>>,
    ) -> ApiResult<()> {
        // `worksheet_range` would allocate every cell between two distant ones.
        let mut reader =
            self.workbook.worksheet_cells_reader(sheet_name).map_err(build_unreadable_error)?;
        let mut merged_cells = MergedCellTracker::new(&self.merged_ranges);
        let mut text_byte_count = 0;
        let mut count_text = |cell: &Cell| {
            text_byte_count += cell.text.len();
            match text_byte_count {
                ..=MAX_TEXT_BYTES => Ok(()),
                _ => Err(build_expansion_error(MAX_TEXT_BYTES as u64)),
            }
        };
        let (mut row_number, mut cells) = (0, Vec::new());
        while let Some((source_cell, style_id)) =
            reader.next_cell_with_style_id().map_err(build_unreadable_error)?
        {
            let position = source_cell.get_position();
            let mut cell = if self.uncalculated_positions.binary_search(&position).is_ok() {
                Cell::new("=".to_owned(), CellKind::Uncalculated)
            } else {
                let format =
                    reader.styles().get(style_id).and_then(|style| style.number_format.as_ref());
                let format_code = format.map_or("", |format| &format.format_code);
                convert_cell(source_cell.get_value(), format_code)
            };
            if cell.text.is_empty() {
                continue;
            }
            let (row_index, column_index) = (position.0, position.1 as usize);
            if row_index.saturating_add(1) != row_number {
                if let Some(row) = Row::new(row_number, cells)
                    && visit(row)?.is_break()
                {
                    return Ok(());
                }
                row_number = row_index.saturating_add(1);
                cells = merged_cells.list_continuations(row_index);
                cells.iter().try_for_each(&mut count_text)?;
            }
            count_text(&cell)?;
            check_column_count(column_index + 1)?;
            merged_cells.track_cell(position, &mut cell);
            cells.resize_with(cells.len().max(column_index + 1), Cell::default);
            cells[column_index] = cell;
        }
        Row::new(row_number, cells).map(visit).transpose().map(drop)
    }
}

fn build_unreadable_error(_cause: impl std::error::Error) -> ApiError {
    ApiError::Invalid(problem!("import_unreadable_workbook"))
}

fn build_expansion_error(limit_bytes: u64) -> ApiError {
    ApiError::TooLarge(problem!("import_workbook_too_large", limit = limit_bytes >> 20))
}

fn check_expanded_size(bytes: &[u8]) -> ApiResult<()> {
    let mut archive = zip::ZipArchive::new(Cursor::new(bytes)).map_err(build_unreadable_error)?;
    let (mut worksheet_byte_count, mut other_byte_count) = (0, 0);
    for index in 0..archive.len() {
        let part = archive.by_index(index).map_err(build_unreadable_error)?;
        let is_worksheet = part.name_raw().starts_with(b"xl/worksheets/sheet");
        let (byte_count, limit) = if is_worksheet {
            (&mut worksheet_byte_count, MAX_EXPANDED_WORKSHEET_BYTES)
        } else {
            (&mut other_byte_count, MAX_EXPANDED_OTHER_BYTES)
        };
        let declared_size = part.size();
        *byte_count = declared_size.saturating_add(*byte_count);
        if *byte_count > limit {
            return Err(build_expansion_error(limit));
        }
        // The declared size can be false, and calamine does not check it.
        let actual_size = io::copy(&mut part.take(declared_size + 1), &mut io::sink());
        if actual_size.ok() != Some(declared_size) {
            return Err(ApiError::Invalid(problem!("import_unreadable_workbook")));
        }
    }
    Ok(())
}
