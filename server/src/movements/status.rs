//! The one function that changes statuses. The latest observation wins, and history records it.

use std::collections::BTreeSet;

use chrono::{DateTime, Utc};
use indexmap::IndexMap;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::rows::{AssetState, HistoryEntry, end_reservations, insert_history, update_assets};
use crate::access::WriteTransaction;
use crate::assets::{AssetHistoryType, AssetStatus};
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

#[derive(Clone, Copy, PartialEq)]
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
#[derive(Clone, Default)]
pub struct Cause {
    /// Defaults to the caller.
    pub user_id: Option<Uuid>,
    pub check_id: Option<Uuid>,
    /// The event that a return brought the asset back from. Defaults to where the asset is now.
    pub origin_event_id: Option<Uuid>,
    pub case_id: Option<Uuid>,
    pub source: Option<ScanSource>,
    pub note: Option<String>,
    pub photo_id: Option<Uuid>,
    /// The asset turned up in the warehouse although it was recorded elsewhere.
    pub is_found: bool,
}

pub struct StatusChange {
    pub asset_id: Uuid,
    pub target: Location,
    pub at: DateTime<Utc>,
    pub cause: Cause,
    /// Follow the asset when its change is applied; see [`follows_case`].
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

/// The effect of a list of changes, computed in memory and then saved.
#[derive(Default)]
struct Plan {
    /// In the order of codes, in which the update finds most index pages already in the CPU's cache.
    assets: IndexMap<Uuid, AssetState>,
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
        // OFFSET 0 forces a lookup by id.
        let rows = sqlx::query!(
            r#"SELECT id, status AS "status: AssetStatus", current_event_id, status_note, status_observed_at
               FROM (SELECT * FROM assets WHERE id = ANY ((SELECT $1::uuid[])::uuid[]) OFFSET 0) AS assets
               WHERE deleted_at IS NULL ORDER BY code_key"#,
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
        let origin = self.get_location(change.asset_id);
        let outcome = self.apply(change);
        let (Outcome::Applied, Some(origin)) = (outcome, origin) else {
            return outcome;
        };
        for &content_id in &change.content_ids {
            let location = self.get_location(content_id);
            if location.is_some_and(|content| follows_case(content, origin, change.target)) {
                let cause = Cause { case_id: Some(change.asset_id), ..change.cause.clone() };
                self.apply(&StatusChange::new(content_id, change.target, change.at, cause));
            }
        }
        outcome
    }

    fn get_location(&self, asset_id: Uuid) -> Option<Location> {
        self.assets.get(&asset_id).map(|asset| asset.location)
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
        if has_effect || (is_superseded && cause.check_id.is_none()) {
            let entry_type = get_history_type(origin.status, target.status, cause);
            // A move names only its destination. The other types can name the event that was left.
            let origin_event_id = (cause.origin_event_id.or(origin.event_id))
                .filter(|_| entry_type != AssetHistoryType::Moved);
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
        let assets = Vec::from_iter(self.assets);
        update_assets(transaction, &assets).await?;
        insert_history(transaction, &self.history).await?;
        end_reservations(transaction, &self.ended_reservations).await?;

        let changed_ids: Vec<_> =
            assets.iter().filter(|(_, asset)| asset.has_changed).map(|(id, _)| *id).collect();
        if !changed_ids.is_empty() {
            transaction.publish(Topic::AssetUpdated, &changed_ids);
        }
        if !self.event_ids.is_empty() {
            transaction.publish(Topic::PickListUpdated, &Vec::from_iter(self.event_ids));
        }
        Ok(())
    }
}

/// Content that is at an event without its case was taken out of it, and stays there. But when the
/// case is only confirmed where it is recorded, a dispatch has missed its tag and not the content's.
fn follows_case(content: Location, case_origin: Location, case_target: Location) -> bool {
    match content.status {
        AssetStatus::Warehouse => true,
        AssetStatus::Event => content == case_origin || case_origin == case_target,
        AssetStatus::Maintenance | AssetStatus::Lost => false,
    }
}

fn get_history_type(origin: AssetStatus, target: AssetStatus, cause: &Cause) -> AssetHistoryType {
    let is_by_check = cause.check_id.is_some();
    match (origin, target) {
        (_, AssetStatus::Maintenance) => AssetHistoryType::MaintenanceIn,
        (_, AssetStatus::Lost) => AssetHistoryType::Lost,
        (AssetStatus::Maintenance, _) => AssetHistoryType::MaintenanceOut,
        (AssetStatus::Lost, _) => AssetHistoryType::Found,
        _ if cause.is_found => AssetHistoryType::Found,
        (_, AssetStatus::Event) if is_by_check => AssetHistoryType::Dispatched,
        (_, AssetStatus::Warehouse) if is_by_check => AssetHistoryType::Returned,
        _ => AssetHistoryType::Moved,
    }
}
