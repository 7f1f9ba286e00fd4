//! Input types that are validated while they are deserialised, so a handler sees only values that
//! PostgreSQL can store. Their limits appear in the OpenAPI document, from which the app reads them.

mod date_range;
mod integer;
mod money;
mod percent;
mod photo_url;
mod revision;
mod text;
mod time;

pub use self::date_range::DateRange;
pub use self::money::{Currency, Money};
pub use self::percent::Percent;
pub use self::photo_url::PhotoUrl;
pub use self::revision::ExpectedRevision;
pub use self::text::{Email, LongText, Name, ShortText, parse_text};
pub use self::time::{CalendarDate, Timestamp};
use crate::error::{ApiError, ApiResult};
use crate::problem;

/// Rejects the list `field` when `items` has more than `limit` elements.
pub fn ensure_max_items<T>(field: &str, items: &[T], limit: usize) -> ApiResult<()> {
    if items.len() > limit {
        return Err(ApiError::Invalid(problem!("too_many_items", limit = limit).on_field(field)));
    }
    Ok(())
}
