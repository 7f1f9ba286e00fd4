use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Event, EventWindow, fetch_event, fetch_open_event_window};
use crate::access::{Member, WriteTransaction, can};
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::http::{Json, Path, Query};
use crate::live::Topic;
use crate::problem;
use crate::values::{ExpectedRevision, LongText, Name, ShortText, Timestamp};

#[derive(Deserialize, Serialize, ToSchema)]
pub(super) struct EventInput {
    client_id: Uuid,
    name: Name,
    /// When the gear leaves.
    start_at: Timestamp,
    /// When the gear is back.
    end_at: Timestamp,
    #[serde(default)]
    venue: ShortText,
    #[serde(default)]
    notes: LongText,
}

impl EventInput {
    fn window(&self) -> EventWindow {
        EventWindow { start_at: self.start_at.get(), end_at: self.end_at.get() }
    }
}

pub struct NewEvent<'a> {
    pub client_id: Uuid,
    pub quote_id: Option<Uuid>,
    pub name: &'a str,
    pub venue: &'a str,
    pub notes: &'a str,
    pub window: EventWindow,
}

/// The `details` of the error `pick_list_clash`.
#[derive(Serialize, ToSchema)]
pub struct PickListClashDetails {
    clashes: Vec<PickListClash>,
}

/// An asset of the pick list that another event has reserved during the new dates.
#[derive(Serialize, ToSchema)]
struct PickListClash {
    asset_id: Uuid,
    asset_code: String,
    asset_name: String,
    event_id: Uuid,
    event_name: String,
}

#[utoipa::path(post, path = "/events", responses((status = OK, body = Event)))]
pub(super) async fn create_event(
    member: Member<can::EditSales>,
    Json(input): Json<EventInput>,
) -> ApiResult<Json<Event>> {
    let mut transaction = member.begin_create(&input).await?;
    let new_event = NewEvent {
        client_id: input.client_id,
        quote_id: None,
        name: &input.name,
        venue: &input.venue,
        notes: &input.notes,
        window: input.window(),
    };
    let id = insert_event(&mut transaction, &new_event).await?;
    let event = fetch_event(&mut transaction, id).await?;
    transaction.commit(event).await
}

/// Replaces the event's fields.
///
/// New dates that overlap another event of a picked asset answer 409 `pick_list_clash`, whose
/// `details` are a `PickListClashDetails`.
#[utoipa::path(put, path = "/events/{id}", params(ExpectedRevision), responses((status = OK, body = Event)))]
pub(super) async fn update_event(
    member: Member<can::EditSales>,
    Path(id): Path<Uuid>,
    Query(expected): Query<ExpectedRevision>,
    Json(input): Json<EventInput>,
) -> ApiResult<Json<Event>> {
    let mut transaction = member.begin_write().await?;
    expected.ensure_matches(fetch_event(&mut transaction, id).await?.revision)?;
    reschedule_event(&mut transaction, id, input.window()).await?;
    sqlx::query!(
        "UPDATE events
         SET client_id = $2, name = $3, venue = $4, notes = $5, revision = get_write_revision()
         WHERE id = $1",
        id,
        input.client_id,
        &*input.name,
        &*input.venue,
        &*input.notes,
    )
    .execute(&mut *transaction)
    .await
    .on_missing_reference("events_client_fkey")?;
    transaction.publish(Topic::EventUpdated, &[id]);
    let event = fetch_event(&mut transaction, id).await?;
    transaction.commit(event).await
}

/// Returns the id of the new event.
pub async fn insert_event(
    transaction: &mut WriteTransaction,
    event: &NewEvent<'_>,
) -> ApiResult<Uuid> {
    ensure_end_follows_start(event.window)?;
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO events (id, client_id, quote_id, name, venue, notes, start_at, end_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        id,
        event.client_id,
        event.quote_id,
        event.name,
        event.venue,
        event.notes,
        event.window.start_at,
        event.window.end_at,
    )
    .execute(&mut **transaction)
    .await
    .on_missing_reference("events_client_fkey")?;
    transaction.publish(Topic::EventUpdated, &[id]);
    Ok(id)
}

/// Moves an open event to `window`, unless an overlapping event has reserved one of its assets.
pub async fn reschedule_event(
    transaction: &mut WriteTransaction,
    id: Uuid,
    window: EventWindow,
) -> ApiResult<()> {
    ensure_end_follows_start(window)?;
    if fetch_open_event_window(transaction, id).await? == window {
        return Ok(());
    }
    let clashes = sqlx::query_as!(
        PickListClash,
        r#"SELECT assets.id AS asset_id, assets.code AS asset_code, assets.name AS asset_name,
                  other.event_id AS "event_id!", other.event_name AS "event_name!"
           -- OFFSET 0 forces lookups by id, also without statistics.
           FROM pick_items,
             LATERAL (SELECT * FROM reservations WHERE asset_id = pick_items.asset_id OFFSET 0) AS other,
             LATERAL (SELECT * FROM assets WHERE id = other.asset_id OFFSET 0) AS assets
           WHERE pick_items.event_id = $1 AND pick_items.released_at IS NULL
             AND other.event_id <> $1 AND other.start_at < $3 AND other.end_at > $2
           ORDER BY other.start_at, other.event_id, assets.code_key"#,
        id,
        window.start_at,
        window.end_at,
    )
    .fetch_all(&mut **transaction)
    .await?;
    if let Some(clash) = clashes.first() {
        let problem =
            problem!("pick_list_clash", code = clash.asset_code, event = clash.event_name);
        return Err(ApiError::Conflict(
            problem.with_details(json!(PickListClashDetails { clashes })),
        ));
    }
    sqlx::query!(
        "UPDATE events SET start_at = $2, end_at = $3, revision = get_write_revision() WHERE id = $1",
        id,
        window.start_at,
        window.end_at,
    )
    .execute(&mut **transaction)
    .await?;
    transaction.publish(Topic::EventUpdated, &[id]);
    Ok(())
}

fn ensure_end_follows_start(window: EventWindow) -> ApiResult<()> {
    if window.end_at <= window.start_at {
        return Err(ApiError::Invalid(problem!("event_ends_before_start").on_field("end_at")));
    }
    Ok(())
}
