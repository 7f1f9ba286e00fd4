//! The receivable for an approved quote.

use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::entries::{FinanceEntry, fetch_entry};
use crate::access::{Member, can};
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::live::Topic;
use crate::quotes::format_quote_number;
use crate::{problem, translate};

/// Returns the part of the total of the event's quote that no receivable of the event covers.
/// It is zero for an event without an approved quote.
pub async fn fetch_unbilled_amount(
    connection: &mut PgConnection,
    event_id: Uuid,
) -> ApiResult<Decimal> {
    let amount = sqlx::query_scalar!(
        r#"SELECT greatest(0, total - (
                    SELECT coalesce(sum(amount), 0) FROM finance_entries
                    WHERE event_id = $1 AND kind = 'receivable')) AS "amount!"
           FROM events LEFT JOIN quotes ON quotes.id = quote_id AND quotes.status = 'approved'
           WHERE events.id = $1"#,
        event_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(amount)
}

/// Creates a receivable for the quote's total, less the receivables that its event already has.
/// It is due on the quote's end date, or today if that has passed. When nothing is left to bill,
/// it answers 409 `quote_already_billed`.
#[utoipa::path(post, path = "/quotes/{id}/receivable", responses((status = OK, body = FinanceEntry)))]
pub async fn create_quote_receivable(
    member: Member<can::EditFinance>,
    Path(quote_id): Path<Uuid>,
) -> ApiResult<Json<FinanceEntry>> {
    let mut transaction = member.begin_create(&quote_id).await?;
    let quote = sqlx::query!(
        r#"SELECT number, end_date, (
                    SELECT events.id FROM events
                    WHERE quote_id = quotes.id AND quotes.status = 'approved') AS event_id
           FROM quotes WHERE id = $1"#,
        quote_id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let event_id =
        quote.event_id.ok_or_else(|| ApiError::Conflict(problem!("quote_not_approved")))?;
    let amount = fetch_unbilled_amount(&mut transaction, event_id).await?;
    if amount.is_zero() {
        return Err(ApiError::Conflict(problem!("quote_already_billed")));
    }
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO finance_entries (id, event_id, kind, description, amount, due_date)
         VALUES ($1, $2, 'receivable', $3, $4, $5)",
        id,
        event_id,
        translate!("quote_title", number = format_quote_number(quote.number)),
        amount,
        quote.end_date.max(member.today()),
    )
    .execute(&mut *transaction)
    .await?;
    transaction.publish(Topic::FinanceUpdated, &[id]);
    let entry = fetch_entry(&mut transaction, &member, id).await?;
    transaction.commit(entry).await
}
