use chrono::{Datelike, NaiveDate};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::{ReportPeriod, compute_percent};
use crate::access::{Member, can};
use crate::error::ApiResult;
use crate::http::{Json, Query};
use crate::values::{Currency, DateRange, Money};

#[derive(Serialize, ToSchema)]
struct RevenueFigures {
    /// The sum of receivables, paid or not.
    revenue: Money,
    /// The sum of payables, paid or not.
    cost: Money,
    /// Revenue minus cost. It can be negative.
    margin: Money,
    /// `null` without revenue.
    #[schema(required)]
    margin_percent: Option<Decimal>,
}

impl RevenueFigures {
    fn new(revenue: Decimal, cost: Decimal, currency: Currency) -> Self {
        Self {
            revenue: currency.round(revenue),
            cost: currency.round(cost),
            margin: currency.round(revenue - cost),
            margin_percent: compute_percent(revenue - cost, revenue),
        }
    }
}

#[derive(Serialize, ToSchema)]
struct RevenueMonth {
    /// The month's first day.
    month: NaiveDate,
    #[serde(flatten)]
    figures: RevenueFigures,
}

#[derive(Serialize, ToSchema)]
pub(super) struct RevenueReport {
    /// Every month that the period touches, in order.
    months: Vec<RevenueMonth>,
    total: RevenueFigures,
}

/// An entry of an event counts on the day that the event starts, so that a job's revenue and cost
/// fall in one month. Any other entry counts on its due date.
#[utoipa::path(get, path = "/reports/revenue", params(ReportPeriod), responses((status = OK, body = RevenueReport)))]
pub(super) async fn get_revenue_report(
    member: Member<can::ReadFinance>,
    Query(period): Query<ReportPeriod>,
) -> ApiResult<Json<RevenueReport>> {
    let dates = period.check()?;
    // The server's time zone rules decide the boundaries, as they do for every other route.
    let first_days: Vec<_> =
        dates.iter_days().filter(|day| day.day() == 1 || *day == dates.start_date).collect();
    let get_start = |day| DateRange::from_day_count(day, 1).to_instants(member.time_zone).start;
    let month_starts: Vec<_> = first_days.iter().copied().map(get_start).collect();
    let instants = dates.to_instants(member.time_zone);
    let mut transaction = member.begin_read().await?;
    let sums = sqlx::query!(
        r#"WITH entries AS (
             SELECT kind, amount, width_bucket(start_at, $1::timestamptz[]) AS month_number
             FROM finance_entries JOIN events ON events.id = event_id
             WHERE start_at >= $3 AND start_at < $4
             UNION ALL
             SELECT kind, amount, width_bucket(due_date, $2::date[]) FROM finance_entries
             WHERE event_id IS NULL AND due_date BETWEEN $5 AND $6)
           SELECT date_trunc('month', first_day::timestamp)::date AS "month!",
                  coalesce(sum(amount) FILTER (WHERE kind = 'receivable'), 0) AS "revenue!",
                  coalesce(sum(amount) FILTER (WHERE kind = 'payable'), 0) AS "cost!"
           FROM unnest($2::date[]) WITH ORDINALITY AS months (first_day, month_number)
           LEFT JOIN entries USING (month_number)
           GROUP BY first_day ORDER BY first_day"#,
        &month_starts,
        &first_days,
        instants.start,
        instants.end,
        dates.start_date,
        dates.end_date,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let total = RevenueFigures::new(
        sums.iter().map(|sum| sum.revenue).sum(),
        sums.iter().map(|sum| sum.cost).sum(),
        member.currency,
    );
    let months = sums.into_iter().map(|sum| RevenueMonth {
        month: sum.month,
        figures: RevenueFigures::new(sum.revenue, sum.cost, member.currency),
    });
    Ok(Json(RevenueReport { months: months.collect(), total }))
}
