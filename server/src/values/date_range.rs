use std::ops::Range;

use chrono::{DateTime, NaiveDate, NaiveTime, TimeDelta, Utc};
use chrono_tz::Tz;

use crate::error::{ApiError, ApiResult};
use crate::problem;

/// Calendar days from `start_date` to `end_date`, both included.
#[derive(Clone, Copy, PartialEq)]
pub struct DateRange {
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
}

impl DateRange {
    pub fn new(start_date: NaiveDate, end_date: NaiveDate) -> ApiResult<Self> {
        if end_date < start_date {
            return Err(ApiError::Invalid(problem!("end_date_before_start").on_field("end_date")));
        }
        Ok(Self { start_date, end_date })
    }

    /// `day_count` must be at least 1.
    pub fn from_day_count(start_date: NaiveDate, day_count: i32) -> Self {
        Self { start_date, end_date: start_date + TimeDelta::days(i64::from(day_count) - 1) }
    }

    pub fn iter_days(self) -> impl Iterator<Item = NaiveDate> {
        self.start_date.iter_days().take_while(move |date| *date <= self.end_date)
    }

    /// Returns the interval from 00:00 on the start date to 24:00 on the end date in `time_zone`.
    pub fn to_instants(self, time_zone: Tz) -> Range<DateTime<Utc>> {
        let next_date = self.end_date + TimeDelta::days(1);
        get_start_of_day(self.start_date, time_zone)..get_start_of_day(next_date, time_zone)
    }
}

/// Where daylight saving time skips midnight, the day starts at the first hour that exists.
fn get_start_of_day(date: NaiveDate, time_zone: Tz) -> DateTime<Utc> {
    let midnight = date.and_time(NaiveTime::MIN);
    (0..=24)
        .find_map(|hour| {
            (midnight + TimeDelta::hours(hour)).and_local_timezone(time_zone).earliest()
        })
        .expect("no time zone skips more than 24 hours")
        .to_utc()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn to_instants_starts_at_the_first_hour_when_midnight_is_skipped() {
        let day = DateRange::from_day_count("2024-09-08".parse().unwrap(), 1);

        let instants = day.to_instants(Tz::America__Santiago);

        assert_eq!(instants.start.to_rfc3339(), "2024-09-08T04:00:00+00:00");
        assert_eq!(instants.end - instants.start, TimeDelta::hours(23));
    }
}
