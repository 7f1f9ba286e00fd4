use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::billing::fetch_unbilled_amount;
use crate::access::{Member, can};
use crate::error::ApiResult;
use crate::http::{Json, Query};
use crate::values::Money;

#[derive(Serialize, ToSchema)]
struct FinanceTotals {
    total: Money,
    unpaid: Money,
    /// The part of `unpaid` that was due before today.
    overdue: Money,
}

#[derive(Serialize, ToSchema)]
pub struct FinanceSummary {
    receivable: FinanceTotals,
    payable: FinanceTotals,
    /// All receivables minus all payables, paid or not. It can be negative.
    margin: Money,
    /// With `event_id`: the part of its quote's total that no receivable covers.
    #[schema(required)]
    unbilled_amount: Option<Money>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct FinanceSummaryFilter {
    event_id: Option<Uuid>,
}

/// Sums the entries of one event, or of the company.
#[utoipa::path(get, path = "/finance/summary", params(FinanceSummaryFilter), responses((status = OK, body = FinanceSummary)))]
pub async fn get_finance_summary(
    member: Member<can::ReadFinance>,
    Query(filter): Query<FinanceSummaryFilter>,
) -> ApiResult<Json<FinanceSummary>> {
    let currency = member.currency;
    let mut transaction = member.begin_read().await?;
    let rows = sqlx::query!(
        "SELECT kind, sum(amount) AS total, sum(amount) FILTER (WHERE NOT paid) AS unpaid,
                sum(amount) FILTER (WHERE NOT paid AND due_date < $2) AS overdue
         FROM finance_entries WHERE $1::uuid IS NULL OR event_id = $1 GROUP BY kind",
        filter.event_id,
        member.today(),
    )
    .fetch_all(&mut *transaction)
    .await?;
    let [receivable, payable] = ["receivable", "payable"].map(|kind| {
        let row = rows.iter().find(|row| row.kind == kind);
        FinanceTotals {
            total: currency.round(row.and_then(|row| row.total).unwrap_or_default()),
            unpaid: currency.round(row.and_then(|row| row.unpaid).unwrap_or_default()),
            overdue: currency.round(row.and_then(|row| row.overdue).unwrap_or_default()),
        }
    });
    let unbilled_amount = match filter.event_id {
        Some(id) => Some(currency.round(fetch_unbilled_amount(&mut transaction, id).await?)),
        None => None,
    };
    let margin = currency.round(receivable.total.get() - payable.total.get());
    Ok(Json(FinanceSummary { receivable, payable, margin, unbilled_amount }))
}
