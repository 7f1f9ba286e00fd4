use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::access::{Member, can};
use crate::error::{ApiError, ApiResult};
use crate::http::{
    Json, Page, Path, Query, SortField, SortPosition, SortedPageQuery, begin_sorted_read,
};
use crate::problem;
use crate::values::{ShortText, Timestamp};

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum EventStatus {
    Planned,
    Dispatched,
    Live,
    Returned,
    Closed,
    Cancelled,
}

/// Each count is the sum of tagged assets and bulk quantities.
#[derive(Serialize, ToSchema)]
pub struct Event {
    pub id: Uuid,
    pub client_id: Uuid,
    pub client_name: String,
    #[schema(required)]
    pub quote_id: Option<Uuid>,
    #[schema(required)]
    pub quote_number: Option<i32>,
    pub name: String,
    pub venue: String,
    pub notes: String,
    pub start_at: DateTime<Utc>,
    pub end_at: DateTime<Utc>,
    pub status: EventStatus,
    /// `end_at` has passed and `out_count` is not zero.
    pub is_overdue: bool,
    /// On the pick list, including what has come back.
    pub picked_count: i64,
    /// On the pick list and still to leave.
    pub to_dispatch_count: i64,
    /// At the event now.
    pub out_count: i64,
    pub revision: i64,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub(super) struct EventFilter {
    /// Keeps the events that end after this instant.
    from: Option<Timestamp>,
    /// Keeps the events that start before this instant.
    to: Option<Timestamp>,
    /// Keeps the events that ended at or before this instant.
    ended_by: Option<Timestamp>,
    status: Option<EventStatus>,
    /// Whether the event is neither closed nor cancelled.
    open: Option<bool>,
    /// Whether the event has ended with gear still out.
    overdue: Option<bool>,
    client_id: Option<Uuid>,
    /// Matches any part of the name, venue or client name.
    search: Option<ShortText>,
}

#[derive(Clone, Copy, Default, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub(super) enum EventSortField {
    #[default]
    StartAt,
    Name,
    Client,
    Venue,
    /// Planned, live, dispatched, returned, closed, cancelled.
    Status,
}

impl SortField for EventSortField {}

/// Lists events, by default the earliest start first.
#[utoipa::path(get, path = "/events", params(EventFilter, SortedPageQuery<EventSortField>), responses((status = OK, body = Page<Event>)))]
pub(super) async fn list_events(
    member: Member<can::Read>,
    Query(filter): Query<EventFilter>,
    Query(page_query): Query<SortedPageQuery<EventSortField>>,
) -> ApiResult<Json<Page<Event>>> {
    let request = page_query.validate()?;
    let mut transaction = begin_sorted_read(&member).await?;
    let positions = sqlx::query_as!(
        SortPosition,
        r#"SELECT events.id, sort_key AS "sort_key!"
           FROM events JOIN clients ON clients.id = client_id,
           LATERAL (SELECT CASE $1
             WHEN 'start_at' THEN sort_start
             WHEN 'name' THEN events.sort_name
             WHEN 'client' THEN clients.sort_name
             WHEN 'venue' THEN sort_venue
             WHEN 'status' THEN sort_status
           END) AS keys (sort_key)
           WHERE is_after_cursor(sort_key, events.id, $2, $3, $4)
             AND ($6::timestamptz IS NULL OR end_at > $6)
             AND ($7::timestamptz IS NULL OR start_at < $7)
             AND ($8::timestamptz IS NULL OR end_at <= $8)
             AND ($9::text IS NULL OR get_event_status(status, start_at) = $9)
             AND ($10::boolean IS NULL OR $10 = (status NOT IN ('closed', 'cancelled')))
             -- As an array, the few overdue events are found first, whatever the order.
             AND ($11::boolean IS NULL OR $11 = (events.id = ANY (ARRAY(
               SELECT id FROM events AS ended
               WHERE end_at <= now() AND status NOT IN ('closed', 'cancelled')
                 AND (SELECT true FROM assets WHERE current_event_id = ended.id
                      UNION ALL
                      SELECT true FROM pick_quantities WHERE event_id = ended.id AND out_quantity > 0
                      LIMIT 1)))))
             AND ($12::uuid IS NULL OR client_id = $12)
             AND ($13 = '' OR events.search_text LIKE (SELECT build_search_pattern($13))
                           OR client_id IN (SELECT id FROM clients
                                            WHERE sort_name LIKE (SELECT build_search_pattern($13))))
           ORDER BY CASE WHEN $2 THEN sort_key END DESC, CASE WHEN $2 THEN events.id END DESC,
                    sort_key, events.id
           LIMIT $5"#,
        request.sort_field as _,
        request.is_descending,
        request.cursor_key(),
        request.cursor_id(),
        request.fetch_count(),
        filter.from.map(Timestamp::get),
        filter.to.map(Timestamp::get),
        filter.ended_by.map(Timestamp::get),
        filter.status as _,
        filter.open,
        filter.overdue,
        filter.client_id,
        filter.search.as_deref().unwrap_or_default(),
    )
    .fetch_all(&mut *transaction)
    .await?;
    let page = request.build_id_page(&positions);
    let events = fetch_events(&mut transaction, &page.items).await?;
    Ok(Json(page.with_items(events)))
}

#[utoipa::path(get, path = "/events/{id}", responses((status = OK, body = Event)))]
pub(super) async fn get_event(
    member: Member<can::Read>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Event>> {
    let mut transaction = member.begin_read().await?;
    Ok(Json(fetch_event(&mut transaction, id).await?))
}

pub async fn fetch_event(connection: &mut PgConnection, id: Uuid) -> ApiResult<Event> {
    fetch_events(connection, &[id]).await?.pop().ok_or(ApiError::NotFound)
}

/// Returns the events in the order of `ids`.
async fn fetch_events(connection: &mut PgConnection, ids: &[Uuid]) -> ApiResult<Vec<Event>> {
    let events = sqlx::query_as!(
        Event,
        r#"SELECT events.id, client_id, clients.name AS client_name, quote_id, events.name, venue,
                  events.notes, start_at, end_at, events.revision,
                  (SELECT number FROM quotes WHERE id = quote_id) AS quote_number,
                  get_event_status(status, start_at) AS "status!: _",
                  end_at <= now() AND at_event.asset_count + bulk.out_count > 0 AS "is_overdue!",
                  listed.asset_count + bulk.picked_count AS "picked_count!",
                  CASE WHEN status IN ('closed', 'cancelled') THEN 0
                       ELSE listed.reserved_count - at_event.reserved_count + bulk.to_dispatch_count
                  END AS "to_dispatch_count!",
                  at_event.asset_count + bulk.out_count AS "out_count!"
           FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, position)
           JOIN events ON events.id = requested.id
           JOIN clients ON clients.id = events.client_id,
           LATERAL (
             SELECT coalesce(sum(item_count), 0) AS asset_count,
                    coalesce(sum(item_count) FILTER (WHERE released_at IS NULL), 0) AS reserved_count
             FROM pick_counts WHERE event_id = events.id) AS listed,
           LATERAL (
             SELECT count(*) AS asset_count, count(pick_items.asset_id) AS reserved_count
             FROM assets
             LEFT JOIN pick_items ON event_id = events.id AND asset_id = assets.id AND released_at IS NULL
             WHERE current_event_id = events.id) AS at_event,
           LATERAL (
             SELECT coalesce(sum(picked_quantity), 0) AS picked_count,
                    coalesce(sum(greatest(picked_quantity - dispatched_quantity, 0)), 0) AS to_dispatch_count,
                    coalesce(sum(greatest(out_quantity, 0)), 0) AS out_count
             FROM pick_quantities WHERE event_id = events.id) AS bulk
           ORDER BY requested.position"#,
        ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(events)
}

/// The half-open interval during which an event's gear is away.
#[derive(Clone, Copy, PartialEq)]
pub struct EventWindow {
    pub start_at: DateTime<Utc>,
    pub end_at: DateTime<Utc>,
}

/// Answers 404 for an unknown event, and 409 for one that is closed or cancelled.
pub async fn fetch_open_event_window(
    connection: &mut PgConnection,
    id: Uuid,
) -> ApiResult<EventWindow> {
    let event = sqlx::query!(
        r#"SELECT start_at, end_at, status AS "status: EventStatus" FROM events WHERE id = $1"#,
        id,
    )
    .fetch_one(connection)
    .await?;
    match event.status {
        EventStatus::Closed => Err(ApiError::Conflict(problem!("event_is_closed"))),
        EventStatus::Cancelled => Err(ApiError::Conflict(problem!("event_is_cancelled"))),
        _ => Ok(EventWindow { start_at: event.start_at, end_at: event.end_at }),
    }
}
