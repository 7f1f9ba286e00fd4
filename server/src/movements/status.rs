//! The one function that changes statuses. The latest observation wins, and history records it.

use std::collections::{BTreeSet, HashMap};

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::WriteTransaction;
use crate::assets::AssetStatus;
use crate::error::ApiResult;
use crate::live::Topic;
use crate::operations::Outcome;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ScanSource {
    Rfid,
    Nfc,
    Qr,
    Manual,
}

#[derive(Clone, Copy, PartialEq, Serialize)]
pub struct Location {
    pub status: AssetStatus,
    /// Present exactly when `status` is `Event`.
    pub event_id: Option<Uuid>,
}

impl Location {
    pub const WAREHOUSE: Self = Self { status: AssetStatus::Warehouse, event_id: None };
    pub const MAINTENANCE: Self = Self { status: AssetStatus::Maintenance, event_id: None };
    pub const LOST: Self = Self { status: AssetStatus::Lost, event_id: None };

    pub fn at_event(event_id: Uuid) -> Self {
        Self { status: AssetStatus::Event, event_id: Some(event_id) }
    }
}

/// What the history entry of a change records besides its type and time.
#[derive(Clone, Default, Serialize)]
pub struct Cause {
    /// Defaults to the caller.
    pub user_id: Option<Uuid>,
    pub check_id: Option<Uuid>,
    pub case_id: Option<Uuid>,
    pub source: Option<ScanSource>,
    pub note: Option<String>,
    pub photo_id: Option<Uuid>,
    /// The asset turned up in the warehouse although it was recorded elsewhere.
    #[serde(skip)]
    pub is_found: bool,
}

pub struct StatusChange {
    pub asset_id: Uuid,
    pub target: Location,
    pub at: DateTime<Utc>,
    pub cause: Cause,
    /// Follow the asset when its change is applied, except those in maintenance or lost.
    pub content_ids: Vec<Uuid>,
}

impl StatusChange {
    pub fn new(asset_id: Uuid, target: Location, at: DateTime<Utc>, cause: Cause) -> Self {
        Self { asset_id, target, at, cause, content_ids: Vec::new() }
    }
}

/// Applies `changes` in order, and returns `Applied`, `Superseded` or `AssetNotFound` for each.
/// Leaving an event ends the asset's reservation there.
pub async fn change_statuses(
    transaction: &mut WriteTransaction,
    changes: &[StatusChange],
) -> ApiResult<Vec<Outcome>> {
    if changes.is_empty() {
        return Ok(Vec::new());
    }
    let mut plan = Plan::load(transaction, changes).await?;
    let outcomes = changes.iter().map(|change| plan.apply_with_contents(change)).collect();
    plan.save(transaction).await?;
    Ok(outcomes)
}

#[derive(Serialize)]
struct AssetState {
    #[serde(flatten)]
    location: Location,
    note: Option<String>,
    observed_at: Option<DateTime<Utc>>,
    /// `false` when only `observed_at` advanced, which devices do not need to load.
    has_changed: bool,
}

#[derive(Serialize)]
struct HistoryEntry {
    asset_id: Uuid,
    entry_type: &'static str,
    at: DateTime<Utc>,
    event_id: Option<Uuid>,
    is_superseded: bool,
    #[serde(flatten)]
    cause: Cause,
}

/// The effect of a list of changes, computed in memory and then written with one statement a table.
#[derive(Default)]
struct Plan {
    assets: HashMap<Uuid, AssetState>,
    history: Vec<HistoryEntry>,
    ended_reservations: Vec<(Uuid, Uuid)>,
    event_ids: BTreeSet<Uuid>,
}

impl Plan {
    async fn load(transaction: &mut WriteTransaction, changes: &[StatusChange]) -> ApiResult<Self> {
        let asset_ids: Vec<_> = changes
            .iter()
            .flat_map(|change| change.content_ids.iter().copied().chain([change.asset_id]))
            .collect();
        let rows = sqlx::query!(
            r#"SELECT id, status AS "status: AssetStatus", current_event_id, status_note, status_observed_at
               FROM assets WHERE id = ANY ($1) AND deleted_at IS NULL"#,
            &asset_ids,
        )
        .fetch_all(&mut **transaction)
        .await?;
        let assets = rows.into_iter().map(|row| {
            let state = AssetState {
                location: Location { status: row.status, event_id: row.current_event_id },
                note: row.status_note,
                observed_at: row.status_observed_at,
                has_changed: false,
            };
            (row.id, state)
        });
        Ok(Self { assets: assets.collect(), ..Self::default() })
    }

    fn apply_with_contents(&mut self, change: &StatusChange) -> Outcome {
        let outcome = self.apply(change);
        if outcome != Outcome::Applied {
            return outcome;
        }
        for &content_id in &change.content_ids {
            let status = self.assets.get(&content_id).map(|content| content.location.status);
            if matches!(status, Some(AssetStatus::Warehouse | AssetStatus::Event)) {
                let cause = Cause { case_id: Some(change.asset_id), ..change.cause.clone() };
                self.apply(&StatusChange::new(content_id, change.target, change.at, cause));
            }
        }
        outcome
    }

    fn apply(&mut self, change: &StatusChange) -> Outcome {
        let StatusChange { asset_id, target, at, ref cause, .. } = *change;
        let Some(asset) = self.assets.get_mut(&asset_id) else {
            return Outcome::AssetNotFound;
        };
        let origin = asset.location;
        // Only a person takes an asset out of maintenance.
        if cause.check_id.is_some() && origin == Location::MAINTENANCE && target != origin {
            return Outcome::Superseded;
        }
        let is_superseded = asset.observed_at > Some(at);
        let has_effect = target != origin || cause.note.is_some();
        if has_effect {
            let entry_type = get_history_type(origin.status, target.status, cause);
            // A move names only its destination. The other types can name the event that was left.
            let origin_event_id = origin.event_id.filter(|_| entry_type != "moved");
            self.history.push(HistoryEntry {
                asset_id,
                entry_type,
                at,
                event_id: target.event_id.or(origin_event_id),
                is_superseded,
                cause: cause.clone(),
            });
        }
        if is_superseded {
            return Outcome::Superseded;
        }
        asset.observed_at = Some(at);
        if has_effect {
            asset.location = target;
            asset.note.clone_from(&cause.note);
            asset.has_changed = true;
        }
        if origin.event_id != target.event_id {
            self.ended_reservations.extend(origin.event_id.map(|event_id| (event_id, asset_id)));
            self.event_ids.extend(origin.event_id.into_iter().chain(target.event_id));
        }
        Outcome::Applied
    }

    async fn save(self, transaction: &mut WriteTransaction) -> ApiResult<()> {
        let asset_ids: Vec<_> = self.assets.keys().copied().collect();
        // Looking each row up in a JSON object needs no join, whose plan would depend on statistics.
        sqlx::query!(
            "UPDATE assets
             SET (status, current_event_id, status_note, status_observed_at, status_revision, revision, updated_at) = (
               SELECT next.status, next.event_id, next.note, next.observed_at,
                      CASE WHEN has_changed THEN get_write_revision() ELSE status_revision END,
                      CASE WHEN has_changed THEN get_write_revision() ELSE revision END,
                      CASE WHEN has_changed THEN now() ELSE updated_at END
               FROM jsonb_to_record($2::jsonb -> id::text)
                 AS next (status text, event_id uuid, note text, observed_at timestamptz, has_changed boolean))
             WHERE id = ANY ($1)",
            &asset_ids,
            Json(&self.assets) as _,
        )
        .execute(&mut **transaction)
        .await?;
        sqlx::query!(
            "INSERT INTO asset_history
               (asset_id, type, at, event_id, is_superseded, user_id, check_id, case_id, source, note, photo_id)
             SELECT asset_id, entry_type, at, event_id, is_superseded,
                    coalesce(user_id, get_request_user_id()), check_id, case_id, source, note, photo_id
             FROM jsonb_to_recordset($1) AS entry (
               asset_id uuid, entry_type text, at timestamptz, event_id uuid, is_superseded boolean,
               user_id uuid, check_id uuid, case_id uuid, source text, note text, photo_id uuid)",
            Json(&self.history) as _,
        )
        .execute(&mut **transaction)
        .await?;
        end_reservations(transaction, &self.ended_reservations).await?;

        let changed_ids: Vec<_> =
            asset_ids.into_iter().filter(|id| self.assets[id].has_changed).collect();
        if !changed_ids.is_empty() {
            transaction.publish(Topic::AssetUpdated, &changed_ids);
        }
        if !self.event_ids.is_empty() {
            transaction.publish(Topic::PickListUpdated, &Vec::from_iter(self.event_ids));
        }
        Ok(())
    }
}

/// `reservations` holds pairs of an event id and an asset id.
async fn end_reservations(
    transaction: &mut WriteTransaction,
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
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

fn get_history_type(origin: AssetStatus, target: AssetStatus, cause: &Cause) -> &'static str {
    let is_by_check = cause.check_id.is_some();
    match (origin, target) {
        (_, AssetStatus::Maintenance) => "maintenance_in",
        (_, AssetStatus::Lost) => "lost",
        (AssetStatus::Maintenance, _) => "maintenance_out",
        (AssetStatus::Lost, _) => "found",
        _ if cause.is_found => "found",
        (_, AssetStatus::Event) if is_by_check => "dispatched",
        (_, AssetStatus::Warehouse) if is_by_check => "returned",
        _ => "moved",
    }
}
