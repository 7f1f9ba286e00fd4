use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::record::QuoteStatus;
use crate::access::{Member, can};
use crate::error::ApiResult;
use crate::http::{Cursor, Json, Page, PageSize, Query};
use crate::values::{Money, ShortText};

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
    cursor: Option<Cursor>,
    limit: Option<PageSize>,
}

/// Lists quotes, newest first.
#[utoipa::path(get, path = "/quotes", params(QuoteFilter), responses((status = OK, body = Page<QuoteSummary>)))]
pub async fn list_quotes(
    member: Member<can::Read>,
    Query(filter): Query<QuoteFilter>,
) -> ApiResult<Json<Page<QuoteSummary>>> {
    let page_size = filter.limit.unwrap_or_default();
    let before_number = Cursor::decode::<i32>(filter.cursor.as_ref())?;
    let mut transaction = member.begin_read().await?;
    let quotes = sqlx::query!(
        r#"SELECT quotes.id, number, status AS "status: QuoteStatus", client_id,
                  clients.name AS client_name, quotes.name, start_date, end_date, venue, total
           FROM quotes JOIN clients ON clients.id = client_id
           WHERE number < $1
             AND (quotes.search_text LIKE (SELECT build_search_pattern($2))
                  OR clients.sort_name LIKE (SELECT build_search_pattern($2)))
             AND ($3::text IS NULL OR status = $3)
             AND ($4::uuid IS NULL OR client_id = $4)
           ORDER BY number DESC
           LIMIT $5"#,
        before_number.unwrap_or(i32::MAX),
        filter.search.as_deref().unwrap_or_default(),
        filter.status as _,
        filter.client_id,
        page_size.fetch_count(),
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
        total: member.currency.round(row.total),
    })
    .fetch_all(&mut *transaction)
    .await?;
    Ok(Json(Page::new(quotes, page_size, |quote| quote.number)))
}
