use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::record::QuoteStatus;
use crate::access::{Member, can};
use crate::error::ApiResult;
use crate::http::{Json, Page, Query, SortField, SortPosition, SortedPageQuery, begin_sorted_read};
use crate::values::{Currency, Money, ShortText};

#[derive(Serialize, ToSchema)]
pub struct QuoteSummary {
    id: Uuid,
    number: i32,
    status: QuoteStatus,
    client_id: Uuid,
    client_name: String,
    name: String,
    start_date: NaiveDate,
    end_date: NaiveDate,
    venue: String,
    total: Money,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct QuoteFilter {
    /// Matches any part of the number, name, venue or client's name.
    search: Option<ShortText>,
    status: Option<QuoteStatus>,
    client_id: Option<Uuid>,
}

#[derive(Clone, Copy, Default, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum QuoteSortField {
    #[default]
    Number,
    Client,
    /// The name and then the venue.
    Name,
    StartDate,
    /// Draft, sent, approved, lost.
    Status,
    Total,
}

impl SortField for QuoteSortField {
    const IS_DESCENDING_BY_DEFAULT: bool = true;
}

/// Lists quotes, by default the newest first.
#[utoipa::path(get, path = "/quotes", params(QuoteFilter, SortedPageQuery<QuoteSortField>), responses((status = OK, body = Page<QuoteSummary>)))]
pub async fn list_quotes(
    member: Member<can::Read>,
    Query(filter): Query<QuoteFilter>,
    Query(page_query): Query<SortedPageQuery<QuoteSortField>>,
) -> ApiResult<Json<Page<QuoteSummary>>> {
    let request = page_query.validate()?;
    let mut transaction = begin_sorted_read(&member).await?;
    let positions = sqlx::query_as!(
        SortPosition,
        r#"SELECT quotes.id, sort_key AS "sort_key!"
           FROM quotes JOIN clients ON clients.id = client_id,
           LATERAL (SELECT CASE $1
             WHEN 'number' THEN sort_number
             WHEN 'client' THEN clients.sort_name
             WHEN 'name' THEN quotes.sort_name
             WHEN 'start_date' THEN sort_start
             WHEN 'status' THEN sort_status
             WHEN 'total' THEN sort_total
           END) AS keys (sort_key)
           WHERE is_after_cursor(sort_key, quotes.id, $2, $3, $4)
             AND ($6 = '' OR quotes.search_text LIKE (SELECT build_search_pattern($6))
                          OR clients.sort_name LIKE (SELECT build_search_pattern($6)))
             AND ($7::text IS NULL OR status = $7)
             AND ($8::uuid IS NULL OR client_id = $8)
           ORDER BY CASE WHEN $2 THEN sort_key END DESC, CASE WHEN $2 THEN quotes.id END DESC,
                    sort_key, quotes.id
           LIMIT $5"#,
        request.sort_field as _,
        request.is_descending,
        request.cursor_key(),
        request.cursor_id(),
        request.fetch_count(),
        filter.search.as_deref().unwrap_or_default(),
        filter.status as _,
        filter.client_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let page = request.build_id_page(&positions);
    let quotes = fetch_summaries(&mut transaction, member.currency, &page.items).await?;
    Ok(Json(page.with_items(quotes)))
}

/// Returns the quotes in the order of `ids`.
async fn fetch_summaries(
    connection: &mut PgConnection,
    currency: Currency,
    ids: &[Uuid],
) -> ApiResult<Vec<QuoteSummary>> {
    let quotes = sqlx::query!(
        r#"SELECT id, number, status AS "status: QuoteStatus", client_id,
                  (SELECT name FROM clients WHERE id = client_id) AS "client_name!",
                  name, start_date, end_date, venue, total
           FROM quotes WHERE id = ANY ($1) ORDER BY array_position($1, id)"#,
        ids,
    )
    .map(|row| QuoteSummary {
        id: row.id,
        number: row.number,
        status: row.status,
        client_id: row.client_id,
        client_name: row.client_name,
        name: row.name,
        start_date: row.start_date,
        end_date: row.end_date,
        venue: row.venue,
        total: currency.round(row.total),
    })
    .fetch_all(connection)
    .await?;
    Ok(quotes)
}
