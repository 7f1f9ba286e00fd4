//! Receivables and payables.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Member, WriteResult, WriteTransaction, can};
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::http::{
    ApiRouter, Json, Page, Path, Query, SortField, SortPosition, SortedPageQuery, begin_sorted_read,
};
use crate::live::Topic;
use crate::values::{CalendarDate, ExpectedRevision, Money, ShortText};

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_finance_entries, create_finance_entry))
        .routes(routes!(get_finance_entry, update_finance_entry, delete_finance_entry))
        .routes(routes!(set_finance_entry_payment))
}

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
enum FinanceEntryKind {
    Receivable,
    Payable,
}

#[derive(Serialize, ToSchema)]
pub struct FinanceEntry {
    id: Uuid,
    kind: FinanceEntryKind,
    description: String,
    amount: Money,
    due_date: NaiveDate,
    paid: bool,
    #[schema(required)]
    paid_date: Option<NaiveDate>,
    /// Unpaid, and due before today in the company's time zone.
    is_overdue: bool,
    #[schema(required)]
    event_id: Option<Uuid>,
    #[schema(required)]
    event_name: Option<String>,
    revision: i64,
}

#[derive(Deserialize, Serialize, ToSchema)]
struct FinanceEntryInput {
    kind: FinanceEntryKind,
    #[serde(default)]
    description: ShortText,
    amount: Money,
    due_date: CalendarDate,
    #[serde(default)]
    paid: bool,
    event_id: Option<Uuid>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct FinanceEntryFilter {
    /// Matches any part of the description or of the event's name.
    search: Option<ShortText>,
    kind: Option<FinanceEntryKind>,
    event_id: Option<Uuid>,
    paid: Option<bool>,
    overdue: Option<bool>,
}

#[derive(Clone, Copy, Default, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
enum FinanceEntrySortField {
    #[default]
    DueDate,
    Description,
    Event,
    Kind,
    /// Overdue, open, paid.
    Status,
    /// A payable counts as negative.
    Amount,
}

impl SortField for FinanceEntrySortField {}

/// Lists entries, by default the earliest due date first.
#[utoipa::path(get, path = "/finance/entries", params(FinanceEntryFilter, SortedPageQuery<FinanceEntrySortField>), responses((status = OK, body = Page<FinanceEntry>)))]
async fn list_finance_entries(
    member: Member<can::ReadFinance>,
    Query(filter): Query<FinanceEntryFilter>,
    Query(page_query): Query<SortedPageQuery<FinanceEntrySortField>>,
) -> ApiResult<Json<Page<FinanceEntry>>> {
    let request = page_query.validate()?;
    let mut transaction = begin_sorted_read(&member).await?;
    let positions = sqlx::query_as!(
        SortPosition,
        r#"SELECT entries.id, sort_key AS "sort_key!"
           FROM finance_entries AS entries LEFT JOIN events ON events.id = event_id,
           LATERAL (SELECT CASE $1
             WHEN 'due_date' THEN sort_due_date
             WHEN 'description' THEN sort_description
             WHEN 'event' THEN coalesce(events.sort_name, build_sort_key(''))
             WHEN 'kind' THEN sort_kind
             WHEN 'status' THEN entries.sort_status
             WHEN 'amount' THEN sort_amount
           END) AS keys (sort_key)
           WHERE is_after_cursor(sort_key, entries.id, $2, $3, $4)
             AND ($6 = '' OR entries.search_text LIKE (SELECT build_search_pattern($6))
                          OR event_id IN (SELECT id FROM events
                                          WHERE sort_name LIKE (SELECT build_search_pattern($6))))
             AND ($7::text IS NULL OR kind = $7)
             AND ($8::uuid IS NULL OR event_id = $8)
             AND ($9::boolean IS NULL OR paid = $9)
             AND ($10::boolean IS NULL OR (NOT paid AND due_date < $11) = $10)
           ORDER BY CASE WHEN $2 THEN sort_key END DESC, CASE WHEN $2 THEN entries.id END DESC,
                    sort_key, entries.id
           LIMIT $5"#,
        request.sort_field as _,
        request.is_descending,
        request.cursor_key(),
        request.cursor_id(),
        request.fetch_count(),
        filter.search.as_deref().unwrap_or_default(),
        filter.kind as _,
        filter.event_id,
        filter.paid,
        filter.overdue,
        member.today(),
    )
    .fetch_all(&mut *transaction)
    .await?;
    let page = request.build_id_page(&positions);
    let entries = fetch_entries(&mut transaction, &member, &page.items).await?;
    Ok(Json(page.with_items(entries)))
}

#[utoipa::path(get, path = "/finance/entries/{id}", responses((status = OK, body = FinanceEntry)))]
async fn get_finance_entry(
    member: Member<can::ReadFinance>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<FinanceEntry>> {
    let mut transaction = member.begin_read().await?;
    Ok(Json(fetch_entry(&mut transaction, &member, id).await?))
}

#[utoipa::path(post, path = "/finance/entries", responses((status = OK, body = FinanceEntry)))]
async fn create_finance_entry(
    member: Member<can::EditFinance>,
    Json(input): Json<FinanceEntryInput>,
) -> ApiResult<Json<FinanceEntry>> {
    let mut transaction = member.begin_create(&input).await?;
    let entry = save_entry(&mut transaction, &member, Uuid::now_v7(), &input).await?;
    transaction.commit(entry).await
}

/// Replaces the entry's fields.
#[utoipa::path(put, path = "/finance/entries/{id}", params(ExpectedRevision), responses((status = OK, body = FinanceEntry)))]
async fn update_finance_entry(
    member: Member<can::EditFinance>,
    Path(id): Path<Uuid>,
    Query(expected): Query<ExpectedRevision>,
    Json(input): Json<FinanceEntryInput>,
) -> ApiResult<Json<FinanceEntry>> {
    let mut transaction = member.begin_write().await?;
    expected.ensure_matches(fetch_entry(&mut transaction, &member, id).await?.revision)?;
    let entry = save_entry(&mut transaction, &member, id, &input).await?;
    transaction.commit(entry).await
}

#[derive(Deserialize, ToSchema)]
struct FinancePaymentInput {
    paid: bool,
}

/// Marks the entry as paid today, or as unpaid. An entry that is already paid keeps its date.
#[utoipa::path(post, path = "/finance/entries/{id}/payment", responses((status = OK, body = FinanceEntry)))]
async fn set_finance_entry_payment(
    member: Member<can::EditFinance>,
    Path(id): Path<Uuid>,
    Json(input): Json<FinancePaymentInput>,
) -> ApiResult<Json<FinanceEntry>> {
    let mut transaction = member.begin_write().await?;
    sqlx::query!(
        "UPDATE finance_entries
         SET paid_date = CASE WHEN $2 THEN coalesce(paid_date, $3) END, revision = get_write_revision()
         WHERE id = $1",
        id,
        input.paid,
        member.today(),
    )
    .execute(&mut *transaction)
    .await?;
    transaction.publish(Topic::FinanceUpdated, &[id]);
    let entry = fetch_entry(&mut transaction, &member, id).await?;
    transaction.commit(entry).await
}

#[utoipa::path(delete, path = "/finance/entries/{id}", responses((status = OK, body = WriteResult)))]
async fn delete_finance_entry(
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<WriteResult>> {
    let mut transaction = member.begin_write().await?;
    sqlx::query!("DELETE FROM finance_entries WHERE id = $1 RETURNING id", id)
        .fetch_one(&mut *transaction)
        .await?;
    transaction.publish(Topic::FinanceUpdated, &[id]);
    transaction.commit_without_record().await
}

pub async fn fetch_entry<P: Sync>(
    connection: &mut PgConnection,
    member: &Member<P>,
    id: Uuid,
) -> ApiResult<FinanceEntry> {
    fetch_entries(connection, member, &[id]).await?.pop().ok_or(ApiError::NotFound)
}

/// Returns the entries in the order of `ids`.
async fn fetch_entries<P: Sync>(
    connection: &mut PgConnection,
    member: &Member<P>,
    ids: &[Uuid],
) -> ApiResult<Vec<FinanceEntry>> {
    let today = member.today();
    let entries = sqlx::query!(
        r#"SELECT id, kind AS "kind: FinanceEntryKind", description, amount, due_date, paid, paid_date,
                  event_id, (SELECT name FROM events WHERE events.id = event_id) AS event_name, revision
           FROM finance_entries WHERE id = ANY ($1) ORDER BY array_position($1, id)"#,
        ids,
    )
    .map(|row| FinanceEntry {
        id: row.id,
        kind: row.kind,
        description: row.description,
        amount: member.currency.round(row.amount),
        due_date: row.due_date,
        paid: row.paid,
        paid_date: row.paid_date,
        is_overdue: !row.paid && row.due_date < today,
        event_id: row.event_id,
        event_name: row.event_name,
        revision: row.revision,
    })
    .fetch_all(connection)
    .await?;
    Ok(entries)
}

async fn save_entry(
    transaction: &mut WriteTransaction,
    member: &Member<can::EditFinance>,
    id: Uuid,
    input: &FinanceEntryInput,
) -> ApiResult<FinanceEntry> {
    sqlx::query!(
        "INSERT INTO finance_entries AS stored (id, kind, description, amount, due_date, event_id, paid_date)
         VALUES ($1, $2, $3, $4, $5, $6, CASE WHEN $7 THEN $8::date END)
         ON CONFLICT (company_id, id) DO UPDATE
         SET kind = $2, description = $3, amount = $4, due_date = $5, event_id = $6,
             paid_date = CASE WHEN $7 THEN coalesce(stored.paid_date, $8) END,
             revision = get_write_revision()",
        id,
        input.kind as _,
        &*input.description,
        member.currency.check_amount("amount", input.amount)?,
        input.due_date.get(),
        input.event_id,
        input.paid,
        member.today(),
    )
    .execute(&mut **transaction)
    .await
    .on_missing_reference("finance_entries_event_fkey")?;
    transaction.publish(Topic::FinanceUpdated, &[id]);
    fetch_entry(transaction, member, id).await
}
