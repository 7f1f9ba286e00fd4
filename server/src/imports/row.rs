//! Turns the cells of a row into the value types that the forms use, and collects the errors.

use rust_decimal::Decimal;
use rust_decimal::prelude::ToPrimitive;
use serde::Serialize;
use utoipa::ToSchema;

use super::fields::{ImportField, Mapping, build_word_key, is_currency};
use super::number::{DecimalSeparator, Readings};
use crate::spreadsheet::{Cell, CellKind, Row};
use crate::translate;
use crate::values::{Currency, Money};

const MAX_LISTED_ERRORS: usize = 100;
const MAX_SAMPLE_LENGTH: usize = 80;
/// A spreadsheet program keeps this many significant digits of a number.
const MAX_EXACT_DIGITS: usize = 15;

/// Each value with the words that stand for it, as [`build_word_key`] returns them.
pub type Choices<T> = [(T, &'static str)];

const BOOLEANS: &Choices<bool> = &[
    (true, "yes y true 1 x sim s si verdadeiro verdadero active ativo activo"),
    (false, "no n false 0 nao falso inactive inativo inactivo"),
];

#[derive(Debug, Serialize, ToSchema)]
pub struct ImportError {
    /// The row's number in the file. `null` for an error in the mapping.
    #[schema(required)]
    row: Option<u32>,
    /// The header of the column.
    #[schema(required)]
    column: Option<String>,
    message: String,
}

/// Counts every error and keeps the first ones.
#[derive(Default)]
pub struct ErrorList {
    pub listed: Vec<ImportError>,
    pub count: usize,
    column_headers: Vec<(ImportField, String)>,
}

impl ErrorList {
    pub fn new(column_headers: Vec<(ImportField, String)>) -> Self {
        Self { column_headers, ..Self::default() }
    }

    pub fn add(&mut self, row: Option<u32>, field: Option<ImportField>, message: String) {
        self.count += 1;
        let index = self.listed.partition_point(|error| error.row <= row);
        if index < MAX_LISTED_ERRORS {
            let column = field.map(|field| {
                let header = self.column_headers.iter().find(|(mapped, _)| *mapped == field);
                header.map_or_else(|| field.label(), |(_, header)| header.clone())
            });
            self.listed.insert(index, ImportError { row, column, message });
            self.listed.truncate(MAX_LISTED_ERRORS);
        }
    }

    pub fn add_for_cell(&mut self, row: u32, field: ImportField, message: String) {
        self.add(Some(row), Some(field), message);
    }
}

/// What the numbers of a file have shown about its decimal separator.
#[derive(Default)]
pub struct SeparatorEvidence {
    has_point: bool,
    has_comma: bool,
    pub has_ambiguous_number: bool,
}

impl SeparatorEvidence {
    /// Returns the separator on which all unambiguous numbers agree.
    pub fn get_separator(&self) -> Option<DecimalSeparator> {
        match (self.has_point, self.has_comma) {
            (true, false) => Some(DecimalSeparator::Point),
            (false, true) => Some(DecimalSeparator::Comma),
            _ => None,
        }
    }
}

/// Each `read_` method returns `None` for a cell that is empty, not mapped or rejected.
pub struct RowReader<'a> {
    pub row: &'a Row,
    pub mapping: &'a Mapping,
    pub currency: Currency,
    pub decimal_separator: Option<DecimalSeparator>,
    pub evidence: &'a mut SeparatorEvidence,
    pub errors: &'a mut ErrorList,
}

impl<'a> RowReader<'a> {
    pub fn reject(&mut self, field: ImportField, message: String) {
        self.errors.add_for_cell(self.row.number, field, message);
    }

    /// Returns the value of `result`, or records its error.
    pub fn check<T>(&mut self, field: ImportField, result: Result<T, String>) -> Option<T> {
        result.map_err(|message| self.reject(field, message)).ok()
    }

    pub fn is_filled(&self, field: ImportField) -> bool {
        self.get_cell(field).is_some()
    }

    /// Returns whether the cell of `field` is merged with the one above it.
    pub fn is_continuation(&self, field: ImportField) -> bool {
        self.get_cell(field).is_some_and(|cell| cell.is_continuation)
    }

    pub fn read_text<T: TryFrom<String, Error = String>>(
        &mut self,
        field: ImportField,
    ) -> Option<T> {
        let text = self.read_cell(field)?.text.clone();
        self.check(field, T::try_from(text))
    }

    /// Reads text in which every digit matters, such as a code or a tag.
    pub fn read_identifier<T: TryFrom<String, Error = String>>(
        &mut self,
        field: ImportField,
    ) -> Option<T> {
        let cell = self.get_cell(field)?;
        if has_lost_digits(cell) {
            self.reject(field, translate!("import_lost_digits", value = shorten(&cell.text)));
            return None;
        }
        self.read_text(field)
    }

    pub fn read_choice<T: Copy>(
        &mut self,
        field: ImportField,
        choices: &Choices<T>,
        list_expected_words: impl FnOnce() -> Vec<String>,
    ) -> Option<T> {
        let text = &self.read_cell(field)?.text;
        let key = build_word_key(text);
        let choice = choices.iter().find(|(_, words)| words.split(' ').any(|word| word == key));
        let result = choice.map(|(value, _)| *value).ok_or_else(|| {
            let expected = list_expected_words().join(", ");
            translate!("import_unknown_choice", value = shorten(text), expected = expected)
        });
        self.check(field, result)
    }

    pub fn read_boolean(&mut self, field: ImportField) -> Option<bool> {
        self.read_choice(field, BOOLEANS, || vec![translate!("word_yes"), translate!("word_no")])
    }

    pub fn read_integer<T: TryFrom<i64, Error = String>>(
        &mut self,
        field: ImportField,
    ) -> Option<T> {
        let number = self.read_number(field)?;
        let result = match number.is_integer() {
            true => T::try_from(number.to_i64().unwrap_or(i64::MAX)),
            false => Err(translate!("import_not_whole_number", value = number)),
        };
        self.check(field, result)
    }

    pub fn read_money(&mut self, field: ImportField) -> Option<Money> {
        let number = self.read_number(field)?;
        let result = Money::try_from(number.to_string()).and_then(|amount| {
            let rounded = self.currency.round(amount.get());
            let digits = self.currency.minor_unit_digits();
            (rounded == amount).then_some(rounded).ok_or_else(|| {
                translate!("import_too_many_decimals", value = number, digits = digits)
            })
        });
        self.check(field, result)
    }

    pub fn read_number(&mut self, field: ImportField) -> Option<Decimal> {
        let cell = self.read_cell(field)?;
        if let CellKind::Number(number) = cell.kind {
            return Some(number);
        }
        let result = self
            .choose_reading(&cell.text, Readings::parse(&cell.text, |unit| is_unit(field, unit)));
        self.check(field, result.map(|number| number.normalize()))
    }

    fn choose_reading(&mut self, text: &str, readings: Readings) -> Result<Decimal, String> {
        match (readings.with_point, readings.with_comma) {
            (None, None) => Err(translate!("import_not_a_number", value = shorten(text))),
            (Some(number), None) => {
                self.evidence.has_point = true;
                Ok(number)
            }
            (None, Some(number)) => {
                self.evidence.has_comma = true;
                Ok(number)
            }
            (Some(with_point), Some(with_comma)) if with_point == with_comma => Ok(with_point),
            (Some(with_point), Some(with_comma)) => {
                self.evidence.has_ambiguous_number = true;
                match self.decimal_separator {
                    Some(DecimalSeparator::Point) => Ok(with_point),
                    Some(DecimalSeparator::Comma) => Ok(with_comma),
                    None => Err(translate!("import_ambiguous_number", value = shorten(text))),
                }
            }
        }
    }

    fn get_cell(&self, field: ImportField) -> Option<&'a Cell> {
        let cell = self.row.cells.get(self.mapping.find_column(field)?)?;
        (!cell.text.is_empty() && !is_placeholder(field, &cell.text)).then_some(cell)
    }

    fn read_cell(&mut self, field: ImportField) -> Option<&'a Cell> {
        let cell = self.get_cell(field)?;
        let result = match cell.kind {
            CellKind::Text | CellKind::Number(_) => Ok(cell),
            CellKind::Date => Err(translate!("import_cell_is_date")),
            CellKind::Error => Err(translate!("import_cell_is_error", value = shorten(&cell.text))),
            CellKind::Uncalculated => Err(translate!("import_cell_is_uncalculated")),
        };
        self.check(field, result)
    }
}

fn is_unit(field: ImportField, text: &str) -> bool {
    match field {
        ImportField::DayRate | ImportField::ReplacementValue => is_currency(text),
        ImportField::WeightKg => text.eq_ignore_ascii_case("kg"),
        ImportField::Watts => text.eq_ignore_ascii_case("w"),
        _ => false,
    }
}

/// Recognises what people and programs write for "no value". Accounting formats add the currency.
fn is_placeholder(field: ImportField, text: &str) -> bool {
    const WORDS: [&str; 6] = ["-", "–", "—", "n/a", "s/n", "null"];
    let unit = text.strip_prefix('-').or(text.strip_suffix('-'));
    WORDS.iter().any(|word| text.eq_ignore_ascii_case(word))
        || unit.is_some_and(|unit| is_unit(field, unit.trim()))
}

fn has_lost_digits(cell: &Cell) -> bool {
    if let CellKind::Number(number) = cell.kind {
        return number.trunc().to_string().len() > MAX_EXACT_DIGITS;
    }
    let is_numeric = |text: &str| text.replace(',', ".").parse::<Decimal>().is_ok();
    let parts = cell.text.split_once("E+").or_else(|| cell.text.split_once("e+"));
    parts.is_some_and(|(mantissa, exponent)| is_numeric(mantissa) && is_numeric(exponent))
}

/// Cuts the text of a cell to a length that a message or sample can show.
pub fn shorten(text: &str) -> String {
    text.chars().take(MAX_SAMPLE_LENGTH).collect()
}
