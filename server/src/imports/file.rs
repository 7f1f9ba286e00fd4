//! Parses an uploaded file into the records of one kind of import. It runs on a blocking thread.

use std::ops::ControlFlow;

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::fields::{FieldHeaders, ImportField, Mapping};
use super::header::Header;
use super::number::DecimalSeparator;
use super::row::{ErrorList, RowReader, SeparatorEvidence, shorten};
use super::skipped_rows::{is_layout_row, is_total_row};
use crate::error::{ApiError, ApiResult};
use crate::spreadsheet::{Row, Source, Spreadsheet};
use crate::values::Currency;
use crate::{problem, translate};

pub const MAX_ROWS: usize = 200_000;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ImportOptions {
    /// The `ImportField` of each column in order, separated by commas and empty for a column that
    /// is not imported, as in `code,,name`. Defaults to the suggested mapping.
    #[param(value_type = Option<String>)]
    mapping: Option<Mapping>,
    /// Decides numbers such as `1.250`. Defaults to what the file's other numbers show.
    #[param(inline)]
    decimal_separator: Option<DecimalSeparator>,
    /// The name of a workbook's sheet. Defaults to the one with the most recognised headers.
    sheet: Option<String>,
    /// An id that the caller makes, to follow the import at `GET /imports/{id}`.
    pub import_id: Option<Uuid>,
}

/// The valid rows of one kind of import.
pub trait Records: Default + Send + 'static {
    const FIELDS: &FieldHeaders;
    /// At least one of these must be mapped.
    const NAME_FIELDS: &[ImportField];
    /// Whether a row that starts with "Total" sums other rows, and so is not a record.
    const HAS_TOTAL_ROWS: bool;

    fn add_row(&mut self, reader: &mut RowReader);

    /// Checks the rules that span rows.
    fn check_rows(&mut self, _errors: &mut ErrorList) {}
}

#[derive(Serialize, ToSchema)]
struct ImportColumn {
    /// The header, or the column's letter if it has none.
    header: String,
    /// `null` when the column is not imported.
    #[schema(required)]
    field: Option<ImportField>,
    /// The first value below the header.
    sample: String,
}

#[derive(Serialize, ToSchema)]
struct ImportFieldOption {
    field: ImportField,
    label: String,
}

/// How the file was read.
#[derive(Serialize, ToSchema)]
pub struct ImportLayout {
    column_mapping: Vec<ImportColumn>,
    /// The fields that a column can be mapped to.
    fields: Vec<ImportFieldOption>,
    header_row: u32,
    /// The filled rows below the header, without headings, repeated headers and totals.
    row_count: usize,
    /// Empty for a CSV file.
    sheet_names: Vec<String>,
    #[schema(required)]
    sheet: Option<String>,
    has_ambiguous_numbers: bool,
    /// The separator with which ambiguous numbers were read.
    #[schema(required)]
    decimal_separator: Option<DecimalSeparator>,
}

pub struct ParsedFile<R> {
    pub layout: ImportLayout,
    pub records: R,
    pub errors: ErrorList,
}

pub fn parse_file<R: Records>(
    bytes: &[u8],
    options: &ImportOptions,
    currency: Currency,
) -> ApiResult<ParsedFile<R>> {
    let mut spreadsheet = Spreadsheet::open(bytes)?;
    let header = Header::find(&mut spreadsheet, R::FIELDS, options.sheet.as_deref())?;
    if spreadsheet.estimate_row_count(&header.source) > MAX_ROWS {
        // Counting alone refuses an oversized file sooner, and without holding its records.
        read_data_rows::<R>(&mut spreadsheet, &header, drop)?;
    }
    spreadsheet.load_cell_details(&header.source)?;
    let mapping = options.mapping.as_ref().unwrap_or(&header.suggested_mapping);
    let mut parse_with =
        |separator| parse_rows::<R>(&mut spreadsheet, &header, mapping, currency, separator);

    let (mut file, evidence) = parse_with(options.decimal_separator)?;
    // The number that shows the separator can come after an ambiguous one.
    let is_undecided = evidence.has_ambiguous_number && options.decimal_separator.is_none();
    if is_undecided && evidence.get_separator().is_some() {
        drop(file);
        (file, _) = parse_with(evidence.get_separator())?;
    }
    file.records.check_rows(&mut file.errors);
    Ok(file)
}

fn parse_rows<R: Records>(
    spreadsheet: &mut Spreadsheet,
    header: &Header,
    mapping: &Mapping,
    currency: Currency,
    decimal_separator: Option<DecimalSeparator>,
) -> ApiResult<(ParsedFile<R>, SeparatorEvidence)> {
    let mut columns = Vec::new();
    add_columns(&mut columns, header.row.cells.len(), header, mapping);
    let mapped_headers =
        columns.iter().filter_map(|column| Some((column.field?, column.header.clone())));
    let mut errors = ErrorList::new(mapped_headers.collect());
    let has_name_column = R::NAME_FIELDS.iter().any(|field| mapping.find_column(*field).is_some());
    if !has_name_column {
        errors.add(None, None, translate!("import_name_column_required", row = header.row.number));
    }

    let mut records = R::default();
    let mut evidence = SeparatorEvidence::default();
    let row_count = read_data_rows::<R>(spreadsheet, header, |row| {
        let is_csv = matches!(header.source, Source::Delimiter(_));
        if is_csv && row.cells.len() > header.row.cells.len() {
            // An unquoted delimiter has moved the row's values into other columns.
            errors.add(Some(row.number), None, translate!("import_extra_cells"));
            return;
        }
        add_columns(&mut columns, row.cells.len(), header, mapping);
        for (column, cell) in columns.iter_mut().zip(&row.cells) {
            if column.sample.is_empty() {
                column.sample = shorten(&cell.text);
            }
        }
        if has_name_column {
            let (evidence, errors) = (&mut evidence, &mut errors);
            let mut reader =
                RowReader { row: &row, mapping, currency, decimal_separator, evidence, errors };
            records.add_row(&mut reader);
        }
    })?;

    let build_option = |field: ImportField| ImportFieldOption { field, label: field.label() };
    let layout = ImportLayout {
        column_mapping: columns,
        fields: R::FIELDS.iter().map(|(field, _)| build_option(*field)).collect(),
        header_row: header.row.number,
        row_count,
        sheet_names: spreadsheet.list_sources().iter().filter_map(get_sheet_name).collect(),
        sheet: get_sheet_name(&header.source),
        has_ambiguous_numbers: evidence.has_ambiguous_number,
        decimal_separator,
    };
    Ok((ParsedFile { layout, records, errors }, evidence))
}

/// Passes each row that holds a record to `visit`, and returns their number.
fn read_data_rows<R: Records>(
    spreadsheet: &mut Spreadsheet,
    header: &Header,
    mut visit: impl FnMut(Row),
) -> ApiResult<usize> {
    let mut row_count = 0;
    spreadsheet.read_rows(&header.source, |row| {
        let is_skipped = row.number <= header.row.number
            || is_layout_row(&row, &header.row)
            || (R::HAS_TOTAL_ROWS && is_total_row(&row));
        if !is_skipped {
            row_count += 1;
            if row_count > MAX_ROWS {
                return Err(ApiError::TooLarge(problem!("import_too_many_rows", limit = MAX_ROWS)));
            }
            visit(row);
        }
        Ok(ControlFlow::Continue(()))
    })?;
    Ok(row_count)
}

/// Extends `columns` to `column_count` columns.
fn add_columns(
    columns: &mut Vec<ImportColumn>,
    column_count: usize,
    header: &Header,
    mapping: &Mapping,
) {
    columns.extend((columns.len()..column_count).map(|index| {
        let cell = header.row.cells.get(index).filter(|cell| !cell.text.is_empty());
        let build_letter = || rust_xlsxwriter::column_number_to_name(index as u16);
        ImportColumn {
            header: cell.map_or_else(build_letter, |cell| shorten(&cell.text)),
            field: mapping.get_field(index),
            sample: String::new(),
        }
    }));
}

fn get_sheet_name(source: &Source) -> Option<String> {
    match source {
        Source::Sheet(name) => Some(name.clone()),
        Source::Delimiter(_) => None,
    }
}
