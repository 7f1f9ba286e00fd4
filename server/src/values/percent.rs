use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::translate;

/// Percentage columns are `numeric(7, 4)`.
const MAX_DECIMAL_PLACES: u32 = 4;

/// A percentage from 0 to 100, as a decimal string.
#[derive(Clone, Copy, Debug, Default, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String")]
#[schema(value_type = String, example = "12.5")]
#[sqlx(transparent)]
pub struct Percent(Decimal);

impl Percent {
    pub fn get(self) -> Decimal {
        self.0
    }
}

impl TryFrom<String> for Percent {
    type Error = String;

    fn try_from(input: String) -> Result<Self, String> {
        let percent = Decimal::from_str_exact(input.trim())
            .ok()
            .filter(|percent| (Decimal::ZERO..=Decimal::ONE_HUNDRED).contains(percent))
            .ok_or_else(|| translate!("out_of_range", min = 0, max = 100))?
            .normalize();
        if percent.scale() > MAX_DECIMAL_PLACES {
            return Err(translate!("too_many_decimals", digits = MAX_DECIMAL_PLACES));
        }
        Ok(Self(percent))
    }
}
