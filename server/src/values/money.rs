use rust_decimal::{Decimal, RoundingStrategy};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::{problem, translate};

/// Amount columns are `numeric(14, 4)`.
const MAX_AMOUNT: i64 = 9_999_999_999;

/// An amount as a decimal string. A response has exactly the currency's minor-unit digits.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, example = "19.99")]
pub struct Money(Decimal);

impl Money {
    pub fn get(self) -> Decimal {
        self.0
    }
}

impl TryFrom<String> for Money {
    type Error = String;

    fn try_from(input: String) -> Result<Self, String> {
        match Decimal::from_str_exact(input.trim()) {
            Ok(amount) if (Decimal::ZERO..=MAX_AMOUNT.into()).contains(&amount) => Ok(Self(amount)),
            _ => Err(translate!("invalid_amount", max = MAX_AMOUNT)),
        }
    }
}

/// An ISO 4217 code.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, example = "USD")]
pub struct Currency(iso_currency::Currency);

impl Currency {
    pub fn code(self) -> &'static str {
        self.0.code()
    }

    pub fn minor_unit_digits(self) -> u32 {
        self.0.exponent().unwrap_or_default().into()
    }

    /// Rounds `amount` half up to the minor unit. Every amount in a response is built here.
    pub fn round(self, amount: Decimal) -> Money {
        let digits = self.minor_unit_digits();
        let mut rounded =
            amount.round_dp_with_strategy(digits, RoundingStrategy::MidpointAwayFromZero);
        rounded.rescale(digits);
        Money(rounded)
    }

    /// Returns the value of the input `field`, unless it is finer than the minor unit.
    pub fn check_amount(self, field: &str, amount: Money) -> ApiResult<Decimal> {
        if self.round(amount.0) != amount {
            let problem = problem!("too_many_decimals", digits = self.minor_unit_digits());
            return Err(ApiError::Invalid(problem.on_field(field)));
        }
        Ok(amount.0)
    }
}

impl TryFrom<String> for Currency {
    type Error = String;

    fn try_from(code: String) -> Result<Self, String> {
        iso_currency::Currency::from_code(&code.trim().to_uppercase())
            .map(Self)
            .ok_or_else(|| translate!("invalid_currency"))
    }
}

impl From<Currency> for String {
    fn from(currency: Currency) -> Self {
        currency.code().to_owned()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn round(code: &str, amount: &str) -> String {
        let currency = Currency::try_from(code.to_owned()).unwrap();
        currency.round(amount.parse().unwrap()).get().to_string()
    }

    #[test]
    fn round_takes_a_half_up() {
        assert_eq!(round("USD", "0.505"), "0.51");
    }

    #[test]
    fn round_pads_zero_to_the_minor_unit() {
        assert_eq!(round("USD", "0"), "0.00");
    }

    #[test]
    fn round_has_no_decimals_for_a_currency_without_a_minor_unit() {
        assert_eq!(round("JPY", "1200.0000"), "1200");
    }

    #[test]
    fn check_amount_rejects_digits_beyond_the_minor_unit() {
        let currency = Currency::try_from("USD".to_owned()).unwrap();
        let amount = Money::try_from("1.005".to_owned()).unwrap();
        assert!(currency.check_amount("unit_price", amount).is_err());
    }
}
