use std::io::{self, Cursor, Read};
use std::ops::ControlFlow;

use calamine::{DataRef, Reader, SheetType, SheetVisible, Xlsx};
use rust_decimal::Decimal;
use rust_decimal::prelude::FromPrimitive;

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

pub struct XlsxFile<'a>(Xlsx<Cursor<&'a [u8]>>);

impl<'a> XlsxFile<'a> {
    pub fn open(bytes: &'a [u8]) -> ApiResult<Self> {
        check_expanded_size(bytes)?;
        Xlsx::new(Cursor::new(bytes)).map(Self).map_err(build_unreadable_error)
    }

    pub fn list_sheet_names(&self) -> impl Iterator<Item = String> {
        let sheets = self.0.sheets_metadata().iter();
        sheets
            .filter(|sheet| sheet.typ == SheetType::WorkSheet)
            .filter(|sheet| sheet.visible == SheetVisible::Visible)
            .map(|sheet| sheet.name.clone())
            .take(MAX_SHEETS)
    }

    pub fn get_declared_row_count(&mut self, sheet_name: &str) -> usize {
        let reader = self.0.worksheet_cells_reader(sheet_name);
        reader.map_or(0, |reader| reader.dimensions().end.0 as usize + 1)
    }

    pub fn read_rows(
        &mut self,
        sheet_name: &str,
        mut visit: impl FnMut(Row) -> ApiResult<ControlFlow<()>>,
    ) -> ApiResult<()> {
        // `worksheet_range` would allocate every cell between two distant ones.
        let mut reader =
            self.0.worksheet_cells_reader(sheet_name).map_err(build_unreadable_error)?;
        let mut row_number = 0;
        let mut cells = Vec::new();
        let mut text_byte_count = 0;
        while let Some((source_cell, style_id)) =
            reader.next_cell_with_style_id().map_err(build_unreadable_error)?
        {
            let number_format =
                reader.styles().get(style_id).and_then(|style| style.number_format.as_ref());
            let format_code = number_format.map_or("", |format| &format.format_code);
            let cell = convert_cell(source_cell.get_value(), format_code);
            if cell.text.is_empty() {
                continue;
            }
            text_byte_count += cell.text.len();
            if text_byte_count > MAX_TEXT_BYTES {
                return Err(build_expansion_error(MAX_TEXT_BYTES as u64));
            }
            let (row_index, column_index) = source_cell.get_position();
            if row_index.saturating_add(1) != row_number {
                if let Some(row) = Row::new(row_number, std::mem::take(&mut cells))
                    && visit(row)?.is_break()
                {
                    return Ok(());
                }
                row_number = row_index.saturating_add(1);
            }
            let column_index = column_index as usize;
            check_column_count(column_index + 1)?;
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

fn convert_cell(value: &DataRef, format_code: &str) -> Cell {
    let (text, kind) = match value {
        DataRef::Empty => (String::new(), CellKind::Text),
        DataRef::String(text) => return Cell::from_text(text),
        DataRef::SharedString(text) => return Cell::from_text(text),
        DataRef::Bool(flag) => (flag.to_string(), CellKind::Text),
        DataRef::Int(number) => return convert_number(Decimal::from(*number), format_code),
        DataRef::Float(number) => match Decimal::from_f64(*number) {
            Some(number) => return convert_number(number.normalize(), format_code),
            None => (format!("{number:E}"), CellKind::Error),
        },
        DataRef::DateTime(date) => (date.to_string(), CellKind::Date),
        DataRef::DateTimeIso(text) | DataRef::DurationIso(text) => (text.clone(), CellKind::Date),
        DataRef::Error(error) => (error.to_string(), CellKind::Error),
    };
    Cell { text, kind }
}

fn convert_number(number: Decimal, format_code: &str) -> Cell {
    let digits = number.to_string();
    let is_natural = number.is_integer() && number.is_sign_positive();
    let text = is_natural.then(|| apply_digit_mask(&digits, format_code)).flatten();
    Cell { text: text.unwrap_or(digits), kind: CellKind::Number(number) }
}

/// Formats `digits` with an identifier format such as `00000` or `"GC-"0000`, which consists of
/// zeros and literal text. Returns `None` for any other format.
fn apply_digit_mask(digits: &str, format_code: &str) -> Option<String> {
    // `None` stands for a digit.
    let mut mask = Vec::new();
    let mut characters = format_code.chars();
    while let Some(character) = characters.next() {
        match character {
            '0' => mask.push(None),
            '"' => mask.extend(characters.by_ref().take_while(|next| *next != '"').map(Some)),
            '\\' => mask.push(Some(characters.next()?)),
            '-' | ' ' => mask.push(Some(character)),
            _ => return None,
        }
    }
    let width = mask.iter().filter(|slot| slot.is_none()).count();
    let padded_digits = "0".repeat(width.saturating_sub(digits.len())) + digits;
    let first_digit_index = mask.iter().position(Option::is_none)?;
    let extra_digit_count = padded_digits.len() - width;
    mask.splice(first_digit_index..first_digit_index, vec![None; extra_digit_count]);
    let mut padded_digits = padded_digits.chars();
    mask.into_iter().map(|slot| slot.or_else(|| padded_digits.next())).collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn apply_digit_mask_keeps_literal_text() {
        assert_eq!(apply_digit_mask("12", r#""GC"\-0000"#).unwrap(), "GC-0012");
    }

    #[test]
    fn apply_digit_mask_keeps_digits_beyond_the_mask() {
        assert_eq!(apply_digit_mask("12345", "0-00").unwrap(), "123-45");
    }

    #[test]
    fn apply_digit_mask_ignores_an_amount_format() {
        assert_eq!(apply_digit_mask("12", "#,##0.00"), None);
    }
}
