//! Figures about the business over a period of the company's calendar days.

mod losses;
mod revenue;
mod utilisation;

use chrono::Months;
use rust_decimal::{Decimal, RoundingStrategy};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::routes;

use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::problem;
use crate::values::{CalendarDate, DateRange};

const MAX_PERIOD_YEARS: u32 = 5;

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(losses::get_loss_report))
        .routes(routes!(revenue::get_revenue_report))
        .routes(routes!(utilisation::get_utilisation_report))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ReportPeriod {
    start_date: CalendarDate,
    /// Included.
    end_date: CalendarDate,
}

impl ReportPeriod {
    fn check(&self) -> ApiResult<DateRange> {
        let (start_date, end_date) = (self.start_date.get(), self.end_date.get());
        if end_date >= start_date + Months::new(12 * MAX_PERIOD_YEARS) {
            let problem = problem!("report_period_too_long", limit = MAX_PERIOD_YEARS);
            return Err(ApiError::Invalid(problem.on_field("end_date")));
        }
        DateRange::new(start_date, end_date)
    }
}

/// Returns `part` as a percentage of `whole` with one decimal, or `None` when `whole` is zero.
fn compute_percent(part: Decimal, whole: Decimal) -> Option<Decimal> {
    let mut percent = (part * Decimal::ONE_HUNDRED)
        .checked_div(whole)?
        .round_dp_with_strategy(1, RoundingStrategy::MidpointAwayFromZero);
    percent.rescale(1);
    Some(percent)
}
