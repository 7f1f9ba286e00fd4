//! A quote's status, and the event that an approved quote has.

use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::{Quote, QuoteStatus, fetch_quote};
use crate::access::{Member, WriteTransaction, can};
use crate::error::{ApiError, ApiResult};
use crate::events::{
    Event, EventStatus, EventWindow, NewEvent, fetch_event, insert_event, reschedule_event,
};
use crate::http::{Json, Path};
use crate::live::Topic;
use crate::pick_lists::{ModelQuantity, fill_pick_list};
use crate::problem;
use crate::values::DateRange;

/// Creates the quote's event and fills its pick list with free units. A shortage does not block.
/// Approving again returns the same event.
#[utoipa::path(post, path = "/quotes/{id}/approve", responses((status = OK, body = Event)))]
pub async fn approve_quote(
    member: Member<can::EditSales>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Event>> {
    let mut transaction = member.begin_write().await?;
    let quote = fetch_quote(&mut transaction, id, member.currency).await?;
    let event_id = match quote.event_id {
        Some(event_id) => event_id,
        None => create_quote_event(&mut transaction, &quote, member.time_zone).await?,
    };
    let event = fetch_event(&mut transaction, event_id).await?;
    if event.status == EventStatus::Cancelled {
        return Err(ApiError::Conflict(problem!("quote_event_cancelled")));
    }
    store_status(&mut transaction, id, QuoteStatus::Approved).await?;
    transaction.commit(event).await
}

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum UnapprovedQuoteStatus {
    Draft,
    Sent,
    Lost,
}

#[derive(Deserialize, ToSchema)]
pub struct QuoteStatusInput {
    status: UnapprovedQuoteStatus,
}

/// Marks the quote as a draft, sent or lost. An approved quote's event must be cancelled first.
#[utoipa::path(post, path = "/quotes/{id}/status", responses((status = OK, body = Quote)))]
pub async fn set_quote_status(
    member: Member<can::EditSales>,
    Path(id): Path<Uuid>,
    Json(input): Json<QuoteStatusInput>,
) -> ApiResult<Json<Quote>> {
    let mut transaction = member.begin_write().await?;
    let has_active_event = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM events WHERE quote_id = $1 AND status <> 'cancelled') AS "exists!""#,
        id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if has_active_event {
        return Err(ApiError::Conflict(problem!("quote_has_active_event")));
    }
    let status = match input.status {
        UnapprovedQuoteStatus::Draft => QuoteStatus::Draft,
        UnapprovedQuoteStatus::Sent => QuoteStatus::Sent,
        UnapprovedQuoteStatus::Lost => QuoteStatus::Lost,
    };
    store_status(&mut transaction, id, status).await?;
    let quote = fetch_quote(&mut transaction, id, member.currency).await?;
    transaction.commit(quote).await
}

/// Carries a change from `previous` to `quote` over to its open event. A field that was edited on
/// the event is kept. The pick list is not changed: the warehouse sees the difference and decides.
pub async fn update_quote_event(
    transaction: &mut WriteTransaction,
    previous: &Quote,
    quote: &Quote,
    time_zone: Tz,
) -> ApiResult<()> {
    let Some(event_id) = quote.event_id else {
        return Ok(());
    };
    transaction.publish(Topic::PickListUpdated, &[event_id]);
    let event = fetch_event(transaction, event_id).await?;
    if matches!(event.status, EventStatus::Closed | EventStatus::Cancelled) {
        return Ok(());
    }
    let event_window = EventWindow { start_at: event.start_at, end_at: event.end_at };
    let previous_time_zone = fetch_quote_time_zone(transaction, event_id).await?;
    let has_new_dates =
        (previous.start_date, previous.end_date) != (quote.start_date, quote.end_date);
    if has_new_dates
        && event_window == build_event_window(previous, previous_time_zone.unwrap_or(time_zone))
    {
        reschedule_event(transaction, event_id, build_event_window(quote, time_zone)).await?;
        store_quote_time_zone(transaction, event_id, time_zone).await?;
    }
    let previous_name = fetch_event_name(transaction, previous).await?;
    let name = fetch_event_name(transaction, quote).await?;
    sqlx::query!(
        "UPDATE events
         SET client_id = CASE client_id WHEN $2 THEN $3 ELSE client_id END,
             name = CASE name WHEN $4 THEN $5 ELSE name END,
             venue = CASE venue WHEN $6 THEN $7 ELSE venue END,
             revision = get_write_revision()
         WHERE id = $1 AND ($2::uuid, $4::text, $6::text) <> ($3::uuid, $5::text, $7::text)",
        event_id,
        previous.client_id,
        quote.client_id,
        previous_name,
        name,
        previous.venue,
        quote.venue,
    )
    .execute(&mut **transaction)
    .await?;
    transaction.publish(Topic::EventUpdated, &[event_id]);
    Ok(())
}

async fn create_quote_event(
    transaction: &mut WriteTransaction,
    quote: &Quote,
    time_zone: Tz,
) -> ApiResult<Uuid> {
    let new_event = NewEvent {
        client_id: quote.client_id,
        quote_id: Some(quote.id),
        name: &fetch_event_name(transaction, quote).await?,
        venue: &quote.venue,
        notes: "",
        window: build_event_window(quote, time_zone),
    };
    let event_id = insert_event(transaction, &new_event).await?;
    store_quote_time_zone(transaction, event_id, time_zone).await?;
    let demand = sqlx::query_as!(
        ModelQuantity,
        r#"SELECT model_id AS "model_id!", quantity AS "quantity!"
           FROM quote_demand WHERE quote_id = $1 AND quantity > 0"#,
        quote.id,
    )
    .fetch_all(&mut **transaction)
    .await?;
    fill_pick_list(transaction, event_id, &demand).await?;
    Ok(event_id)
}

async fn fetch_event_name(connection: &mut PgConnection, quote: &Quote) -> ApiResult<String> {
    if !quote.name.is_empty() {
        return Ok(quote.name.clone());
    }
    let query = sqlx::query_scalar!("SELECT name FROM clients WHERE id = $1", quote.client_id);
    Ok(query.fetch_one(connection).await?)
}

fn build_event_window(quote: &Quote, time_zone: Tz) -> EventWindow {
    let dates = DateRange { start_date: quote.start_date, end_date: quote.end_date };
    let instants = dates.to_instants(time_zone);
    EventWindow { start_at: instants.start, end_at: instants.end }
}

/// Returns the time zone in which the quote's dates became the event's window.
async fn fetch_quote_time_zone(
    connection: &mut PgConnection,
    event_id: Uuid,
) -> ApiResult<Option<Tz>> {
    let query = sqlx::query_scalar!("SELECT quote_time_zone FROM events WHERE id = $1", event_id);
    Ok(query.fetch_one(connection).await?.and_then(|name| name.parse().ok()))
}

async fn store_quote_time_zone(
    connection: &mut PgConnection,
    event_id: Uuid,
    time_zone: Tz,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE events SET quote_time_zone = $2 WHERE id = $1",
        event_id,
        time_zone.name()
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn store_status(
    transaction: &mut WriteTransaction,
    id: Uuid,
    status: QuoteStatus,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE quotes SET status = $2, status_changed_at = now(), revision = get_write_revision()
         WHERE id = $1 AND status <> $2",
        id,
        status as _,
    )
    .execute(&mut **transaction)
    .await?;
    transaction.publish(Topic::QuoteUpdated, &[id]);
    Ok(())
}
