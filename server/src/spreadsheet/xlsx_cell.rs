//! Converts the value of a workbook's cell to the text that its user sees.

use calamine::DataRef;
use rust_decimal::Decimal;
use rust_decimal::prelude::FromPrimitive;

use super::{Cell, CellKind};

pub fn convert_cell(value: &DataRef, format_code: &str) -> Cell {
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
    Cell::new(text, kind)
}

fn convert_number(number: Decimal, format_code: &str) -> Cell {
    let digits = number.to_string();
    let is_natural = number.is_integer() && number.is_sign_positive();
    let text = is_natural.then(|| apply_digit_mask(&digits, format_code)).flatten();
    Cell::new(text.unwrap_or(digits), CellKind::Number(number))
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
