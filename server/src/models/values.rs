use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{define_integer, translate};

/// `models.weight_kg` is `numeric(9, 3)`.
const MAX_WEIGHT_KG: i64 = 999_999;
const WEIGHT_DECIMAL_PLACES: u32 = 3;

define_integer!(Watts, 0..=1_000_000);
define_integer!(BulkQuantity, 0..=1_000_000);

/// Kilograms as a decimal string.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, example = "21.5")]
pub struct Weight(Decimal);

impl Weight {
    pub fn get(self) -> Decimal {
        self.0
    }

    pub(super) fn from_stored(kilograms: Decimal) -> Self {
        Self(kilograms.normalize())
    }
}

impl TryFrom<String> for Weight {
    type Error = String;

    fn try_from(input: String) -> Result<Self, String> {
        Decimal::from_str_exact(input.trim())
            .ok()
            .map(|kilograms| kilograms.normalize())
            .filter(|kilograms| (Decimal::ZERO..=MAX_WEIGHT_KG.into()).contains(kilograms))
            .filter(|kilograms| kilograms.scale() <= WEIGHT_DECIMAL_PLACES)
            .map(Self)
            .ok_or_else(|| {
                translate!("invalid_weight", max = MAX_WEIGHT_KG, digits = WEIGHT_DECIMAL_PLACES)
            })
    }
}
