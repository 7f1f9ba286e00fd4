//! Receivables and payables.

use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Member, WriteResult, WriteTransaction, can};
use crate::error::{ApiResult, ConstraintExt};
use crate::http::{ApiRouter, Cursor, Json, Page, PageSize, Path, Query};
use crate::live::Topic;
use crate::values::{CalendarDate, ExpectedRevision, Money, ShortText};

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_finance_entries, create_finance_entry))
        .routes(routes!(get_finance_entry, update_finance_entry, delete_finance_entry))
        .routes(routes!(set_finance_entry_payment))
}

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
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

struct EntryRow {
    id: Uuid,
    kind: FinanceEntryKind,
    description: String,
    amount: Decimal,
    due_date: NaiveDate,
    paid_date: Option<NaiveDate>,
    event_id: Option<Uuid>,
    event_name: Option<String>,
    revision: i64,
}

impl EntryRow {
    fn into_entry<P>(self, member: &Member<P>) -> FinanceEntry {
        FinanceEntry {
            id: self.id,
            kind: self.kind,
            description: self.description,
            amount: member.currency.round(self.amount),
            due_date: self.due_date,
            paid: self.paid_date.is_some(),
            paid_date: self.paid_date,
            is_overdue: self.paid_date.is_none() && self.due_date < member.today(),
            event_id: self.event_id,
            event_name: self.event_name,
            revision: self.revision,
        }
    }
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
    cursor: Option<Cursor>,
    limit: Option<PageSize>,
}

/// Lists entries by due date, earliest first.
#[utoipa::path(get, path = "/finance/entries", params(FinanceEntryFilter), responses((status = OK, body = Page<FinanceEntry>)))]
async fn list_finance_entries(
    member: Member<can::ReadFinance>,
    Query(filter): Query<FinanceEntryFilter>,
) -> ApiResult<Json<Page<FinanceEntry>>> {
    let page_size = filter.limit.unwrap_or_default();
    let (after_date, after_id) =
        Cursor::decode::<(CalendarDate, Uuid)>(filter.cursor.as_ref())?.unzip();
    let mut transaction = member.begin_read().await?;
    let entries = sqlx::query_as!(
        EntryRow,
        r#"SELECT id, kind AS "kind: _", description, amount, due_date, paid_date, event_id,
                  (SELECT name FROM events WHERE events.id = event_id) AS event_name, revision
           FROM finance_entries
           WHERE (due_date, id) > (coalesce($1::date, '-infinity'), $2)
             AND (search_text LIKE (SELECT build_search_pattern($3))
                  OR event_id IN (SELECT id FROM events
                                  WHERE normalize_text(name) LIKE (SELECT build_search_pattern($3))))
             AND ($4::text IS NULL OR kind = $4)
             AND ($5::uuid IS NULL OR event_id = $5)
             AND ($6::boolean IS NULL OR paid = $6)
             AND ($7::boolean IS NULL OR (NOT paid AND due_date < $8) = $7)
           ORDER BY due_date, id
           LIMIT $9"#,
        after_date.map(CalendarDate::get),
        after_id.unwrap_or_default(),
        filter.search.as_deref().unwrap_or_default(),
        filter.kind as _,
        filter.event_id,
        filter.paid,
        filter.overdue,
        member.today(),
        page_size.fetch_count(),
    )
    .map(|row| row.into_entry(&member))
    .fetch_all(&mut *transaction)
    .await?;
    Ok(Json(Page::new(entries, page_size, |entry| (entry.due_date, entry.id))))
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
    let row = sqlx::query_as!(
        EntryRow,
        r#"SELECT id, kind AS "kind: _", description, amount, due_date, paid_date, event_id,
                  (SELECT name FROM events WHERE events.id = event_id) AS event_name, revision
           FROM finance_entries
           WHERE id = $1"#,
        id,
    )
    .fetch_one(connection)
    .await?;
    Ok(row.into_entry(member))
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
