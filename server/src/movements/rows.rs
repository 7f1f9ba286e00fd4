//! Writes the rows that a change of status produces, with one statement a table.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Cause, Location};
use crate::assets::AssetHistoryType;
use crate::database::collect_column;
use crate::error::ApiResult;

pub struct AssetState {
    pub location: Location,
    pub note: Option<String>,
    pub observed_at: Option<DateTime<Utc>>,
    /// `false` when only `observed_at` advanced, which devices do not need to load.
    pub has_changed: bool,
}

pub struct HistoryEntry {
    pub asset_id: Uuid,
    pub entry_type: AssetHistoryType,
    pub at: DateTime<Utc>,
    pub event_id: Option<Uuid>,
    pub is_superseded: bool,
    pub cause: Cause,
}

pub async fn update_assets(
    connection: &mut PgConnection,
    assets: &[(Uuid, AssetState)],
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE assets
         SET status = next.status, current_event_id = next.event_id, status_note = next.note,
             status_observed_at = next.observed_at,
             status_revision = CASE WHEN has_changed THEN (SELECT get_write_revision()) ELSE status_revision END,
             revision = CASE WHEN has_changed THEN (SELECT get_write_revision()) ELSE revision END,
             updated_at = CASE WHEN has_changed THEN now() ELSE updated_at END
         FROM unnest((SELECT $1::uuid[]), $2::text[], $3::uuid[], $4::text[], $5::timestamptz[], $6::boolean[])
           AS next (id, status, event_id, note, observed_at, has_changed)
         WHERE assets.id = next.id",
        &collect_column(assets, |(id, _)| *id),
        collect_column(assets, |(_, asset)| asset.location.status) as _,
        collect_column(assets, |(_, asset)| asset.location.event_id) as _,
        collect_column(assets, |(_, asset)| asset.note.as_deref()) as _,
        collect_column(assets, |(_, asset)| asset.observed_at) as _,
        &collect_column(assets, |(_, asset)| asset.has_changed),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn insert_history(
    connection: &mut PgConnection,
    entries: &[HistoryEntry],
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO asset_history
           (asset_id, type, at, event_id, is_superseded, user_id, check_id, case_id, source, note, photo_id)
         SELECT asset_id, type, at, event_id, is_superseded, coalesce(user_id, get_request_user_id()),
                check_id, case_id, source, note, photo_id
         FROM unnest($1::uuid[], $2::text[], $3::timestamptz[], $4::uuid[], $5::boolean[], $6::uuid[],
                     $7::uuid[], $8::uuid[], $9::text[], $10::text[], $11::uuid[])
           AS entry (asset_id, type, at, event_id, is_superseded, user_id, check_id, case_id, source, note, photo_id)",
        &collect_column(entries, |entry| entry.asset_id),
        collect_column(entries, |entry| entry.entry_type) as _,
        &collect_column(entries, |entry| entry.at),
        collect_column(entries, |entry| entry.event_id) as _,
        &collect_column(entries, |entry| entry.is_superseded),
        collect_column(entries, |entry| entry.cause.user_id) as _,
        collect_column(entries, |entry| entry.cause.check_id) as _,
        collect_column(entries, |entry| entry.cause.case_id) as _,
        collect_column(entries, |entry| entry.cause.source) as _,
        collect_column(entries, |entry| entry.cause.note.as_deref()) as _,
        collect_column(entries, |entry| entry.cause.photo_id) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// `reservations` holds pairs of an event id and an asset id.
pub async fn end_reservations(
    connection: &mut PgConnection,
    reservations: &[(Uuid, Uuid)],
) -> ApiResult<()> {
    if reservations.is_empty() {
        return Ok(());
    }
    let (event_ids, asset_ids): (Vec<_>, Vec<_>) = reservations.iter().copied().unzip();
    // `IS TRUE` makes the pair test a hashed subplan instead of a join.
    sqlx::query!(
        "UPDATE pick_items SET released_at = now()
         WHERE asset_id = ANY ($2) AND released_at IS NULL
           AND ((event_id, asset_id) IN (SELECT * FROM unnest($1::uuid[], $2::uuid[]))) IS TRUE",
        &event_ids,
        &asset_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
