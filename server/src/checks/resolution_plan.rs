//! Finds the resolutions that fit each scan that a check did not count.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::classify::find_uncounted_reason;
use super::scan_set::{Resolution, fetch_asset_facts};
use super::{CheckContext, CheckKind, CheckStatus};
use crate::error::ApiResult;
use crate::movements::ScanSource;
use crate::operations::Outcome;

pub const MAX_UNCOUNTED_SCANS: usize = 2000;

#[derive(Serialize, ToSchema)]
pub struct UncountedScan {
    pub item_id: Uuid,
    #[schema(required)]
    pub asset_id: Option<Uuid>,
    pub tag_value: String,
    source: ScanSource,
    /// Why the check would not count it now. `null` when it would.
    #[schema(required)]
    reason: Option<Outcome>,
    /// What can be done about it, the best fit first.
    pub resolutions: Vec<Resolution>,
    /// The event at which the asset is recorded.
    #[schema(required)]
    current_event_name: Option<String>,
    /// An overlapping event that has the asset on its pick list.
    #[schema(required)]
    reserving_event_name: Option<String>,
    /// The missing unit that `swap` replaces.
    #[schema(required)]
    pub replaced_asset: Option<ReplacedAsset>,
}

#[derive(Serialize, ToSchema)]
pub struct ReplacedAsset {
    pub id: Uuid,
    code: String,
}

struct ScanRow {
    item_id: Uuid,
    asset_id: Option<Uuid>,
    tag_value: String,
    source: ScanSource,
    last_read_at: DateTime<Utc>,
    model_id: Option<Uuid>,
    current_event_name: Option<String>,
    reserving_event_name: Option<String>,
    /// The other events that have reserved the asset for a time that overlaps the check's event.
    reserving_event_ids: Vec<Uuid>,
}

/// An expected unit that has not been counted.
struct MissingUnit {
    id: Uuid,
    code: String,
    model_id: Uuid,
    is_usable: bool,
    /// The events that could not take this unit, because it is reserved during their time.
    blocked_event_ids: Vec<Uuid>,
}

pub async fn plan_resolutions(
    connection: &mut PgConnection,
    check: CheckContext,
) -> ApiResult<Vec<UncountedScan>> {
    let rows = fetch_uncounted_scans(connection, check).await?;
    let asset_ids: Vec<_> = rows.iter().filter_map(|row| row.asset_id).collect();
    let assets = fetch_asset_facts(connection, check, &asset_ids).await?;
    let is_open = check.status == CheckStatus::Open;
    let mut missing_units = match check.kind {
        CheckKind::Dispatch if is_open => fetch_missing_units(connection, check, &rows).await?,
        _ => HashMap::new(),
    };

    let scans = rows.into_iter().map(|row| {
        let asset = assets.get(&row.item_id);
        let reason = find_uncounted_reason(check.kind, asset.map(|asset| asset.scanned));
        let replaced_asset = (reason == Some(Outcome::NotOnList))
            .then(|| take_replaceable_unit(&mut missing_units, &row))
            .flatten();
        let mut resolutions = list_resolutions(check.kind, reason, &row, replaced_asset.is_some());
        if !is_open {
            let is_outdated = asset.is_some_and(|asset| asset.observed_at > Some(row.last_read_at));
            let is_amendable = check.get_rejection().is_none() && !is_outdated;
            resolutions.retain(|resolution| is_amendable && resolution.is_allowed_after_finish());
        }
        UncountedScan {
            item_id: row.item_id,
            asset_id: row.asset_id,
            tag_value: row.tag_value,
            source: row.source,
            reason,
            resolutions,
            current_event_name: row.current_event_name,
            reserving_event_name: row.reserving_event_name,
            replaced_asset,
        }
    });
    Ok(scans.collect())
}

fn list_resolutions(
    kind: CheckKind,
    reason: Option<Outcome>,
    row: &ScanRow,
    can_swap: bool,
) -> Vec<Resolution> {
    let is_free = row.reserving_event_name.is_none();
    let candidates = match (kind, reason) {
        (_, None) => vec![(Resolution::Count, true)],
        (_, Some(Outcome::UnknownTag)) => vec![(Resolution::Assign, row.asset_id.is_none())],
        (_, Some(Outcome::Lost)) | (CheckKind::Inventory, Some(Outcome::AtOtherEvent)) => {
            vec![(Resolution::Found, true)]
        }
        (CheckKind::Return, Some(Outcome::AtOtherEvent)) => {
            vec![(Resolution::ReturnFromEvent, true)]
        }
        (CheckKind::Dispatch, Some(Outcome::AtOtherEvent)) => vec![(Resolution::Transfer, is_free)],
        (CheckKind::Dispatch, Some(Outcome::NotOnList)) => {
            vec![(Resolution::Swap, can_swap), (Resolution::Add, is_free)]
        }
        _ => Vec::new(),
    };
    candidates.into_iter().filter_map(|(resolution, fits)| fits.then_some(resolution)).collect()
}

/// Removes from `missing_units` one that the scanned asset can replace. The events that reserved
/// the scanned asset receive that unit in exchange, so it must suit each of them.
fn take_replaceable_unit(
    missing_units: &mut HashMap<Uuid, Vec<MissingUnit>>,
    row: &ScanRow,
) -> Option<ReplacedAsset> {
    let units = missing_units.get_mut(&row.model_id?)?;
    let index = units.iter().position(|unit| {
        let suits = |event_id| unit.is_usable && !unit.blocked_event_ids.contains(event_id);
        row.reserving_event_ids.iter().all(suits)
    })?;
    let MissingUnit { id, code, .. } = units.remove(index);
    Some(ReplacedAsset { id, code })
}

async fn fetch_uncounted_scans(
    connection: &mut PgConnection,
    check: CheckContext,
) -> ApiResult<Vec<ScanRow>> {
    // Stray reads of shelved assets have no resolution, so the limit drops them first.
    let rows = sqlx::query_as!(
        ScanRow,
        r#"SELECT item_id, asset_id, tag_value, source AS "source: _", last_read_at,
                  asset.model_id AS "model_id?",
                  (SELECT name FROM events WHERE id = asset.current_event_id) AS current_event_name,
                  other.event_name AS reserving_event_name,
                  coalesce(other.event_ids, '{}') AS "reserving_event_ids!"
           FROM (SELECT * FROM check_scans
                 WHERE check_id = $1 AND NOT is_counted AND outcome NOT IN ('undone', 'resolved')
                 ORDER BY outcome IN ('out_of_scope', 'in_warehouse'), at, item_id LIMIT $3) AS scan
           LEFT JOIN LATERAL (
             SELECT model_id, current_event_id, code_key FROM assets WHERE id = scan.asset_id
             LIMIT 1) AS asset ON true
           CROSS JOIN LATERAL (
             SELECT min(event_name) AS event_name, array_agg(event_id) AS event_ids FROM reservations
             WHERE asset_id = scan.asset_id AND event_id <> $2
               AND event_id IS DISTINCT FROM asset.current_event_id
               AND start_at < (SELECT end_at FROM events WHERE id = $2)
               AND end_at > (SELECT start_at FROM events WHERE id = $2)) AS other
           ORDER BY asset.code_key, tag_value"#,
        check.id,
        check.event_id,
        MAX_UNCOUNTED_SCANS as i64,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows)
}

/// Returns the units of each scanned model, those that cannot leave or are loose first.
async fn fetch_missing_units(
    connection: &mut PgConnection,
    check: CheckContext,
    rows: &[ScanRow],
) -> ApiResult<HashMap<Uuid, Vec<MissingUnit>>> {
    let model_ids: Vec<_> = rows.iter().filter_map(|row| row.model_id).collect();
    let event_ids: Vec<_> = rows.iter().flat_map(|row| row.reserving_event_ids.clone()).collect();
    // A unit that was itself read is present, so it has its own resolution.
    let read_ids: Vec<_> = rows.iter().map(|row| row.item_id).collect();
    let units = sqlx::query_as!(
        MissingUnit,
        r#"SELECT id, code, model_id, status IN ('warehouse', 'event') AS "is_usable!",
                  ARRAY(SELECT events.id FROM events JOIN reservations AS held
                          ON held.start_at < events.end_at AND held.end_at > events.start_at
                        WHERE events.id = ANY ($4) AND held.asset_id = assets.id
                          AND held.event_id <> $2) AS "blocked_event_ids!"
           FROM missing_check_items AS missing,
                LATERAL (SELECT * FROM assets WHERE id = missing.asset_id LIMIT 1) AS assets
           WHERE check_id = $1 AND model_id = ANY ($3) AND (status = 'maintenance' OR id <> ALL ($5))
           ORDER BY status = 'warehouse', parent_case_id IS NOT NULL, code_key"#,
        check.id,
        check.event_id,
        &model_ids,
        &event_ids,
        &read_ids,
    )
    .fetch_all(connection)
    .await?;
    let mut by_model = HashMap::<_, Vec<_>>::new();
    for unit in units {
        by_model.entry(unit.model_id).or_default().push(unit);
    }
    Ok(by_model)
}
