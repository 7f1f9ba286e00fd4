use std::borrow::Cow;

use chrono::{Datelike, NaiveDate, NaiveDateTime, Timelike};
use rust_decimal::Decimal;
use rust_decimal::prelude::ToPrimitive;
use rust_xlsxwriter::{ExcelDateTime, Format, Workbook};
use serde::Deserialize;
use utoipa::ToSchema;

use super::escape_formula;
use crate::language::Language;
use crate::values::Money;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FileFormat {
    Csv,
    Xlsx,
}

impl FileFormat {
    pub fn extension(self) -> &'static str {
        match self {
            Self::Csv => "csv",
            Self::Xlsx => "xlsx",
        }
    }

    pub fn media_type(self) -> &'static str {
        match self {
            Self::Csv => "text/csv; charset=utf-8",
            Self::Xlsx => "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
        }
    }
}

/// The content of an exported cell. There is no variant for a formula.
pub enum Value {
    Empty,
    Text(String),
    Number(Decimal),
    Date(NaiveDate),
    DateTime(NaiveDateTime),
}

impl From<String> for Value {
    fn from(text: String) -> Self {
        if text.is_empty() { Self::Empty } else { Self::Text(text) }
    }
}

impl From<Decimal> for Value {
    fn from(number: Decimal) -> Self {
        Self::Number(number)
    }
}

impl From<Money> for Value {
    fn from(amount: Money) -> Self {
        Self::Number(amount.get())
    }
}

impl From<i32> for Value {
    fn from(number: i32) -> Self {
        Self::Number(number.into())
    }
}

impl From<NaiveDate> for Value {
    fn from(date: NaiveDate) -> Self {
        Self::Date(date)
    }
}

impl<T: Into<Self>> From<Option<T>> for Value {
    fn from(value: Option<T>) -> Self {
        value.map_or(Self::Empty, Into::into)
    }
}

pub enum SheetWriter {
    Csv { writer: Box<csv::Writer<Vec<u8>>>, decimal_separator: &'static str },
    Xlsx { workbook: Box<Workbook>, row_index: u32 },
}

impl SheetWriter {
    /// A CSV file has the separators that Excel expects in the language of the request.
    pub fn new(format: FileFormat, headers: &[String]) -> anyhow::Result<Self> {
        match format {
            FileFormat::Csv => {
                let (delimiter, decimal_separator) = match Language::current() {
                    Language::English => (b',', "."),
                    Language::Portuguese | Language::Spanish => (b';', ","),
                };
                // Without a byte-order mark, Excel does not read the file as UTF-8.
                let buffer = "\u{feff}".as_bytes().to_vec();
                let mut writer = csv::WriterBuilder::new().delimiter(delimiter).from_writer(buffer);
                writer.write_record(headers)?;
                Ok(Self::Csv { writer: Box::new(writer), decimal_separator })
            }
            FileFormat::Xlsx => {
                const COLUMN_WIDTH: u8 = 20;
                let mut workbook = Workbook::new();
                workbook
                    .add_worksheet_with_constant_memory()?
                    .set_freeze_panes(1, 0)?
                    .set_column_range_width(0, headers.len() as u16 - 1, COLUMN_WIDTH)?
                    .write_row_with_format(0, 0, headers, &Format::new().set_bold())?;
                Ok(Self::Xlsx { workbook: Box::new(workbook), row_index: 0 })
            }
        }
    }

    pub fn write_row(&mut self, values: &[Value]) -> anyhow::Result<()> {
        match self {
            Self::Csv { writer, decimal_separator } => {
                for value in values {
                    writer.write_field(format_csv_field(value, decimal_separator).as_bytes())?;
                }
                Ok(writer.write_record(None::<&[u8]>)?)
            }
            Self::Xlsx { workbook, row_index } => {
                *row_index += 1;
                write_xlsx_row(workbook, *row_index, values)
            }
        }
    }

    pub fn finish(self) -> anyhow::Result<Vec<u8>> {
        match self {
            Self::Csv { writer, .. } => {
                Ok(writer.into_inner().map_err(|error| error.into_error())?)
            }
            Self::Xlsx { mut workbook, .. } => Ok(workbook.save_to_buffer()?),
        }
    }
}

fn format_csv_field<'a>(value: &'a Value, decimal_separator: &str) -> Cow<'a, str> {
    match value {
        Value::Empty => "".into(),
        Value::Text(text) => escape_formula(text),
        Value::Number(number) => {
            // Exactly three decimals could be read as a group of thousands.
            let padding = if number.scale() == 3 { "0" } else { "" };
            (number.to_string().replace('.', decimal_separator) + padding).into()
        }
        Value::Date(date) => date.to_string().into(),
        Value::DateTime(time) => time.format("%Y-%m-%d %H:%M:%S").to_string().into(),
    }
}

fn write_xlsx_row(workbook: &mut Workbook, row: u32, values: &[Value]) -> anyhow::Result<()> {
    // Built-in formats, which a spreadsheet program shows in its user's locale.
    const DATE_FORMAT_INDEX: u8 = 14;
    const DATE_TIME_FORMAT_INDEX: u8 = 22;
    let sheet = workbook.worksheet_from_index(0)?;
    for (column, value) in (0..).zip(values) {
        match value {
            Value::Empty => continue,
            Value::Text(text) => sheet.write_string(row, column, text)?,
            Value::Number(number) => sheet.write(row, column, number.to_f64())?,
            Value::Date(date) => {
                let format = Format::new().set_num_format_index(DATE_FORMAT_INDEX);
                sheet.write_datetime_with_format(row, column, convert_date(*date)?, &format)?
            }
            Value::DateTime(time) => {
                let format = Format::new().set_num_format_index(DATE_TIME_FORMAT_INDEX);
                let (hour, minute) = (time.hour() as u16, time.minute() as u8);
                let time = convert_date(time.date())?.and_hms(hour, minute, time.second())?;
                sheet.write_datetime_with_format(row, column, time, &format)?
            }
        };
    }
    Ok(())
}

fn convert_date(date: NaiveDate) -> anyhow::Result<ExcelDateTime> {
    // A time zone can move the first supported day into 1899, which Excel does not have.
    let year = date.year().max(1900) as u16;
    Ok(ExcelDateTime::from_ymd(year, date.month() as u8, date.day() as u8)?)
}
