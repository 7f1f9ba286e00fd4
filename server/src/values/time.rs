use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::translate;

const SUPPORTED_YEARS: RangeInclusive<i32> = 1900..=2999;

fn check_year<T: Datelike>(value: T) -> Result<T, String> {
    if SUPPORTED_YEARS.contains(&value.year()) {
        return Ok(value);
    }
    Err(translate!("year_out_of_range", min = SUPPORTED_YEARS.start(), max = SUPPORTED_YEARS.end()))
}

/// An instant, in RFC 3339 format.
#[derive(Clone, Copy, Debug, PartialEq, PartialOrd, Deserialize, Serialize, ToSchema)]
#[serde(try_from = "DateTime<Utc>")]
pub struct Timestamp(DateTime<Utc>);

impl Timestamp {
    pub fn get(self) -> DateTime<Utc> {
        self.0
    }
}

impl TryFrom<DateTime<Utc>> for Timestamp {
    type Error = String;

    fn try_from(instant: DateTime<Utc>) -> Result<Self, String> {
        // PostgreSQL stores microseconds, so a finer value would compare differently there.
        check_year(chrono::SubsecRound::trunc_subsecs(instant, 6)).map(Self)
    }
}

/// A day without a time zone, as `YYYY-MM-DD`.
#[derive(Clone, Copy, Debug, PartialEq, PartialOrd, Deserialize, Serialize, ToSchema)]
#[serde(try_from = "NaiveDate")]
pub struct CalendarDate(NaiveDate);

impl CalendarDate {
    pub fn get(self) -> NaiveDate {
        self.0
    }
}

impl TryFrom<NaiveDate> for CalendarDate {
    type Error = String;

    fn try_from(date: NaiveDate) -> Result<Self, String> {
        check_year(date).map(Self)
    }
}
