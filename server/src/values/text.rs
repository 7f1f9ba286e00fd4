use std::ops::{Deref, RangeInclusive};

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::translate;

/// Trims `input`, then checks its length in characters and that it has no control character.
pub fn parse_text(
    input: &str,
    length: RangeInclusive<usize>,
    allows_line_breaks: bool,
) -> Result<String, String> {
    let text = input.trim();
    let character_count = text.chars().count();
    let is_allowed = |character: char| {
        !character.is_control() || (allows_line_breaks && matches!(character, '\n' | '\r' | '\t'))
    };
    if character_count < *length.start() {
        Err(translate!("text_required"))
    } else if character_count > *length.end() {
        Err(translate!("text_too_long", limit = length.end()))
    } else if !text.chars().all(is_allowed) {
        Err(translate!("text_has_control_character"))
    } else {
        Ok(text.to_owned())
    }
}

/// Defines a text newtype that deserialises through [`parse_text`].
#[macro_export]
macro_rules! define_text {
    (
        $(#[$attribute:meta])* $name:ident,
        $min:literal..=$max:literal,
        allows_line_breaks: $allows_line_breaks:literal
    ) => {
        $(#[$attribute])*
        #[derive(Clone, Debug, PartialEq, serde::Deserialize, serde::Serialize)]
        #[serde(try_from = "String")]
        pub struct $name(Box<str>);

        impl TryFrom<String> for $name {
            type Error = String;

            fn try_from(input: String) -> Result<Self, String> {
                $crate::values::parse_text(&input, $min..=$max, $allows_line_breaks)
                    .map(|text| Self(text.into()))
            }
        }

        impl std::ops::Deref for $name {
            type Target = str;

            fn deref(&self) -> &str {
                &self.0
            }
        }

        impl utoipa::PartialSchema for $name {
            fn schema() -> utoipa::openapi::RefOr<utoipa::openapi::Schema> {
                utoipa::openapi::ObjectBuilder::new()
                    .schema_type(utoipa::openapi::Type::String)
                    .min_length(Some($min))
                    .max_length(Some($max))
                    .into()
            }
        }

        impl utoipa::ToSchema for $name {}
    };
}

define_text!(Name, 1..=120, allows_line_breaks: false);
define_text!(#[derive(Default)] ShortText, 0..=200, allows_line_breaks: false);
define_text!(#[derive(Default)] LongText, 0..=4000, allows_line_breaks: true);

/// An email address. It is stored and compared in lower case.
#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(format = Email)]
pub struct Email(String);

impl TryFrom<String> for Email {
    type Error = String;

    fn try_from(input: String) -> Result<Self, String> {
        let address = parse_text(&input, 1..=254, false)?.to_lowercase();
        match address.parse::<lettre::Address>() {
            Ok(_) => Ok(Self(address)),
            Err(_) => Err(translate!("invalid_email")),
        }
    }
}

impl Deref for Email {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}
