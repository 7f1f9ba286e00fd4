//! Reads numbers as people write them: `1.250,50`, `1,250.50`, `R$ 1 250,50`, `1'250.50`.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DecimalSeparator {
    Point,
    Comma,
}

/// The value of a text under each decimal separator with which it is a well-formed number.
#[derive(Debug, PartialEq)]
pub struct Readings {
    pub with_point: Option<Decimal>,
    pub with_comma: Option<Decimal>,
}

impl Readings {
    /// `is_unit` tells whether the text before or after the digits may be ignored.
    pub fn parse(text: &str, is_unit: impl Fn(&str) -> bool) -> Self {
        let is_affix =
            |character: char| !character.is_ascii_digit() && !"-−.,()".contains(character);
        let without_prefix = text.trim_start_matches(is_affix);
        let digits = without_prefix.trim_end_matches(is_affix);
        let affixes = [&text[..text.len() - without_prefix.len()], &without_prefix[digits.len()..]];
        if !affixes.map(str::trim).iter().all(|affix| affix.is_empty() || is_unit(affix)) {
            return Self { with_point: None, with_comma: None };
        }
        Self { with_point: parse_with(digits, '.', ','), with_comma: parse_with(digits, ',', '.') }
    }
}

fn parse_with(text: &str, decimal_separator: char, group_separator: char) -> Option<Decimal> {
    let (sign, text) = text.strip_prefix(['-', '−']).map_or(("", text), |rest| ("-", rest));
    let (whole, fraction) = text.split_once(decimal_separator).unwrap_or((text, ""));
    let is_group_separator = |character: char| {
        character == group_separator || character.is_whitespace() || "'’".contains(character)
    };
    let groups: Vec<_> = whole.split(is_group_separator).collect();
    let is_grouped_by_thousands = matches!(groups[0].len(), 1..=3)
        && !groups[0].starts_with('0')
        && groups[1..].iter().all(|group| group.len() == 3);
    let whole = groups.concat();
    let is_well_formed = (groups.len() == 1 || is_grouped_by_thousands)
        && whole.len() + fraction.len() > 0
        && whole.bytes().chain(fraction.bytes()).all(|byte| byte.is_ascii_digit());
    is_well_formed.then(|| format!("{sign}0{whole}.{fraction}0").parse().ok()).flatten()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn read(text: &str) -> [Option<String>; 2] {
        let readings = Readings::parse(text, |unit| unit == "R$");
        [readings.with_point, readings.with_comma]
            .map(|number| number.map(|number| number.normalize().to_string()))
    }

    #[test]
    fn parse_has_one_reading_for_a_decimal_comma() {
        for text in ["1.250,50", "1250,5", "1 250,50", "1\u{a0}250,50", "R$ 1.250,50"] {
            assert_eq!(read(text), [None, Some("1250.5".into())], "{text}");
        }
    }

    #[test]
    fn parse_has_one_reading_for_a_decimal_point() {
        for text in ["1,250.50", "1250.5", "1'250.50", "1250.500"] {
            assert_eq!(read(text), [Some("1250.5".into()), None], "{text}");
        }
    }

    #[test]
    fn parse_has_two_readings_for_three_digits_after_one_separator() {
        assert_eq!(read("1.250"), [Some("1.25".into()), Some("1250".into())]);
    }

    #[test]
    fn parse_takes_a_separator_after_zero_as_decimal() {
        assert_eq!(read("0,125"), [None, Some("0.125".into())]);
    }

    #[test]
    fn parse_has_no_reading_for_malformed_text() {
        for text in ["1.2.3", "12 50", "ten", "12 lb", "1e3", "(12)", ".", "12%"] {
            assert_eq!(read(text), [None, None], "{text}");
        }
    }
}
