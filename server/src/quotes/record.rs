//! A quote as the API returns it.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::{Member, can};
use crate::clients::{Client, fetch_client};
use crate::error::ApiResult;
use crate::http::{Json, Path};
use crate::values::{Currency, Money, Percent};

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum QuoteStatus {
    Draft,
    Sent,
    Approved,
    Lost,
}

#[derive(Serialize, ToSchema)]
pub struct Quote {
    pub id: Uuid,
    pub number: i32,
    status: QuoteStatus,
    status_changed_at: DateTime<Utc>,
    created_at: DateTime<Utc>,
    pub client_id: Uuid,
    client: Client,
    /// The event that approving the quote created.
    #[schema(required)]
    pub event_id: Option<Uuid>,
    pub name: String,
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    pub venue: String,
    notes: String,
    lines: Vec<QuoteLine>,
    discount_percent: Percent,
    tax_percent: Percent,
    equipment_total: Money,
    service_total: Money,
    discount_amount: Money,
    tax_amount: Money,
    total: Money,
    pub revision: i64,
}

#[derive(Serialize, ToSchema)]
pub struct QuoteLine {
    /// `null` for a service line.
    #[schema(required)]
    model_id: Option<Uuid>,
    #[schema(required)]
    model: Option<String>,
    /// The text of a service line.
    description: String,
    qty: i32,
    days: i32,
    unit_price: Money,
    total: Money,
    sub_hired_qty: i32,
    supplier: String,
}

#[utoipa::path(get, path = "/quotes/{id}", responses((status = OK, body = Quote)))]
pub async fn get_quote(member: Member<can::Read>, Path(id): Path<Uuid>) -> ApiResult<Json<Quote>> {
    let mut transaction = member.begin_read().await?;
    Ok(Json(fetch_quote(&mut transaction, id, member.currency).await?))
}

pub async fn fetch_quote(
    connection: &mut PgConnection,
    id: Uuid,
    currency: Currency,
) -> ApiResult<Quote> {
    let row = sqlx::query!(
        r#"SELECT number, status AS "status: QuoteStatus", status_changed_at, created_at, client_id,
                  (SELECT events.id FROM events WHERE quote_id = quotes.id) AS event_id,
                  name, start_date, end_date, venue, notes,
                  trim_scale(discount_percent) AS "discount_percent!: Percent",
                  trim_scale(tax_percent) AS "tax_percent!: Percent",
                  equipment_total, service_total, discount_amount, tax_amount, total, revision
           FROM quotes WHERE id = $1"#,
        id,
    )
    .fetch_one(&mut *connection)
    .await?;
    Ok(Quote {
        id,
        number: row.number,
        status: row.status,
        status_changed_at: row.status_changed_at,
        created_at: row.created_at,
        client_id: row.client_id,
        client: fetch_client(connection, row.client_id).await?,
        event_id: row.event_id,
        name: row.name,
        start_date: row.start_date,
        end_date: row.end_date,
        venue: row.venue,
        notes: row.notes,
        lines: fetch_lines(connection, id, currency).await?,
        discount_percent: row.discount_percent,
        tax_percent: row.tax_percent,
        equipment_total: currency.round(row.equipment_total),
        service_total: currency.round(row.service_total),
        discount_amount: currency.round(row.discount_amount),
        tax_amount: currency.round(row.tax_amount),
        total: currency.round(row.total),
        revision: row.revision,
    })
}

async fn fetch_lines(
    connection: &mut PgConnection,
    quote_id: Uuid,
    currency: Currency,
) -> ApiResult<Vec<QuoteLine>> {
    let lines = sqlx::query!(
        r#"SELECT model_id, (SELECT name FROM models WHERE id = model_id) AS model, description,
                  qty, days, unit_price, total, sub_hired_qty, supplier
           FROM quote_lines WHERE quote_id = $1 ORDER BY line_index"#,
        quote_id,
    )
    .map(|row| QuoteLine {
        model_id: row.model_id,
        model: row.model,
        description: row.description,
        qty: row.qty,
        days: row.days,
        unit_price: currency.round(row.unit_price),
        total: currency.round(row.total),
        sub_hired_qty: row.sub_hired_qty,
        supplier: row.supplier,
    })
    .fetch_all(connection)
    .await?;
    Ok(lines)
}

/// Returns the number as documents print it, such as `0142`.
pub fn format_quote_number(number: i32) -> String {
    format!("{number:04}")
}
