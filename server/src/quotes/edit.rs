use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::approval::update_quote_event;
use super::lines::{QuoteLineInput, replace_lines, resolve_lines};
use super::record::{Quote, fetch_quote};
use super::totals::{Totals, calculate_totals};
use crate::access::{Member, WriteResult, WriteTransaction, can};
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::http::{Json, Path, Query};
use crate::live::Topic;
use crate::values::{
    CalendarDate, Currency, DateRange, ExpectedRevision, LongText, Percent, ShortText,
};
use crate::{define_text, problem};

/// The largest whole amount that a `numeric(14, 4)` column holds.
const MAX_TOTAL: i64 = 9_999_999_999;

define_text!(#[derive(Default)] QuoteName, 0..=120, allows_line_breaks: false);

#[derive(Deserialize, Serialize, ToSchema)]
pub struct QuoteInput {
    client_id: Uuid,
    /// Becomes the name of the event. Without it, the event takes the client's name.
    #[serde(default)]
    name: QuoteName,
    start_date: CalendarDate,
    end_date: CalendarDate,
    #[serde(default)]
    venue: ShortText,
    /// Printed on the PDF.
    #[serde(default)]
    notes: LongText,
    /// Applies to equipment lines only.
    #[serde(default)]
    discount_percent: Percent,
    #[serde(default)]
    tax_percent: Percent,
    #[serde(default)]
    #[schema(max_items = 500)]
    lines: Vec<QuoteLineInput>,
}

/// Creates a draft with the company's next number.
#[utoipa::path(post, path = "/quotes", responses((status = OK, body = Quote)))]
pub async fn create_quote(
    member: Member<can::EditSales>,
    Json(input): Json<QuoteInput>,
) -> ApiResult<Json<Quote>> {
    let mut transaction = member.begin_create(&input).await?;
    let number = allocate_quote_number(&mut transaction).await?;
    let quote =
        save_quote(&mut transaction, Uuid::now_v7(), number, &input, member.currency).await?;
    transaction.commit(quote).await
}

/// Replaces the quote's fields and lines.
///
/// The event of an approved quote follows its demand, and also its client, name, venue and dates
/// unless they were edited on the event. New dates can answer 409 `pick_list_clash`.
#[utoipa::path(put, path = "/quotes/{id}", params(ExpectedRevision), responses((status = OK, body = Quote)))]
pub async fn update_quote(
    member: Member<can::EditSales>,
    Path(id): Path<Uuid>,
    Query(expected): Query<ExpectedRevision>,
    Json(input): Json<QuoteInput>,
) -> ApiResult<Json<Quote>> {
    let mut transaction = member.begin_write().await?;
    let previous = fetch_quote(&mut transaction, id, member.currency).await?;
    expected.ensure_matches(previous.revision)?;
    let quote = save_quote(&mut transaction, id, previous.number, &input, member.currency).await?;
    update_quote_event(&mut transaction, &previous, &quote, member.time_zone).await?;
    transaction.commit(quote).await
}

/// Copies the quote, with its prices, to a draft with the next number.
#[utoipa::path(post, path = "/quotes/{id}/duplicate", responses((status = OK, body = Quote)))]
pub async fn duplicate_quote(
    member: Member<can::EditSales>,
    Path(source_id): Path<Uuid>,
) -> ApiResult<Json<Quote>> {
    let mut transaction = member.begin_create(&source_id).await?;
    let id = Uuid::now_v7();
    let number = allocate_quote_number(&mut transaction).await?;
    sqlx::query!(
        "WITH copied_quote AS (
           INSERT INTO quotes (id, number, client_id, name, start_date, end_date, venue, notes,
                               discount_percent, tax_percent, equipment_total, service_total,
                               discount_amount, tax_amount, total)
           SELECT $2, $3, client_id, name, start_date, end_date, venue, notes, discount_percent,
                  tax_percent, equipment_total, service_total, discount_amount, tax_amount, total
           FROM quotes WHERE id = $1)
         INSERT INTO quote_lines (quote_id, line_index, model_id, description, qty, days,
                                  unit_price, total, sub_hired_qty, supplier)
         SELECT $2, line_index, model_id, description, qty, days, unit_price, total, sub_hired_qty,
                supplier
         FROM quote_lines WHERE quote_id = $1",
        source_id,
        id,
        number,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.publish(Topic::QuoteUpdated, &[id]);
    let quote = fetch_quote(&mut transaction, id, member.currency).await?;
    transaction.commit(quote).await
}

/// Deletes a quote that has no event. Its number is not used again.
#[utoipa::path(delete, path = "/quotes/{id}", responses((status = OK, body = WriteResult)))]
pub async fn delete_quote(
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<WriteResult>> {
    let mut transaction = member.begin_write().await?;
    sqlx::query!("DELETE FROM quotes WHERE id = $1 RETURNING id", id)
        .fetch_one(&mut *transaction)
        .await
        .on_constraint("events_quote_fkey", || ApiError::Conflict(problem!("quote_has_event")))?;
    transaction.publish(Topic::QuoteUpdated, &[id]);
    transaction.commit_without_record().await
}

async fn allocate_quote_number(connection: &mut PgConnection) -> ApiResult<i32> {
    let number = sqlx::query_scalar!(
        "UPDATE companies SET last_quote_number = last_quote_number + 1
         WHERE id = get_request_company_id() RETURNING last_quote_number",
    )
    .fetch_one(connection)
    .await?;
    Ok(number)
}

async fn save_quote(
    transaction: &mut WriteTransaction,
    id: Uuid,
    number: i32,
    input: &QuoteInput,
    currency: Currency,
) -> ApiResult<Quote> {
    let dates = DateRange::new(input.start_date.get(), input.end_date.get())?;
    let lines = resolve_lines(transaction, id, &input.lines, currency).await?;
    let totals =
        calculate_totals(&lines.priced_lines, input.discount_percent, input.tax_percent, currency);
    ensure_totals_within_limit(&totals)?;
    sqlx::query!(
        "INSERT INTO quotes (id, number, client_id, name, start_date, end_date, venue, notes,
                             discount_percent, tax_percent, equipment_total, service_total,
                             discount_amount, tax_amount, total)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
         ON CONFLICT (company_id, id) DO UPDATE
         SET client_id = $3, name = $4, start_date = $5, end_date = $6, venue = $7, notes = $8,
             discount_percent = $9, tax_percent = $10, equipment_total = $11, service_total = $12,
             discount_amount = $13, tax_amount = $14, total = $15, revision = get_write_revision()",
        id,
        number,
        input.client_id,
        &*input.name,
        dates.start_date,
        dates.end_date,
        &*input.venue,
        &*input.notes,
        input.discount_percent.get(),
        input.tax_percent.get(),
        totals.equipment_total.get(),
        totals.service_total.get(),
        totals.discount_amount.get(),
        totals.tax_amount.get(),
        totals.total.get(),
    )
    .execute(&mut **transaction)
    .await
    .on_missing_reference("quotes_client_fkey")?;
    replace_lines(transaction, id, &lines, &totals.line_totals).await?;
    transaction.publish(Topic::QuoteUpdated, &[id]);
    fetch_quote(transaction, id, currency).await
}

/// Every other amount is at most one of the two that are checked.
fn ensure_totals_within_limit(totals: &Totals) -> ApiResult<()> {
    if totals.equipment_total.get().max(totals.total.get()) > MAX_TOTAL.into() {
        let problem = problem!("quote_total_too_large", max = MAX_TOTAL);
        return Err(ApiError::Invalid(problem.on_field("lines")));
    }
    Ok(())
}
