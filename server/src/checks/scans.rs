//! Records and undoes scans.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::classify::{ScanFacts, classify_scan};
use super::effects::{advance_observations, apply_counted_scans, update_totals};
use super::presence::{DeviceId, record_activity};
use super::scan_set::{AssetFacts, ScanSet, StoredScan, build_item_id, fetch_asset_facts};
use super::{CheckContext, CheckKind, CheckStatus};
use crate::access::{Member, WriteTransaction, can};
use crate::assets::{AssetStatus, resolve_tag_values};
use crate::define_text;
use crate::error::ApiResult;
use crate::http::{Json, Path};
use crate::movements::ScanSource;
use crate::operations::{
    Batch, Classification, Entry, Operation, OperationResults, Outcome, cap_at_arrival,
};
use crate::values::Timestamp;

define_text!(
    /// A label link, code, EPC or NFC UID.
    TagValue, 1..=512, allows_line_breaks: true
);

#[derive(Deserialize, ToSchema)]
pub(super) struct ScanBatchInput {
    device_id: DeviceId,
    #[schema(value_type = Vec<ScanInput>, max_items = 1000)]
    scans: Vec<Entry<ScanInput>>,
}

#[derive(Deserialize, ToSchema)]
struct ScanInput {
    id: Uuid,
    tag_value: TagValue,
    /// What the device resolved `tag_value` to. It takes precedence, since tags can be replaced.
    asset_id: Option<Uuid>,
    source: ScanSource,
    at: Timestamp,
    /// The case whose scan counted this asset.
    via_case_id: Option<Uuid>,
}

impl Operation for ScanInput {
    fn id(&self) -> Uuid {
        self.id
    }
}

/// Records scans in order. An outcome is `counted`, `late` or the reason for not counting.
#[utoipa::path(post, path = "/checks/{id}/scans", responses((status = OK, body = OperationResults)))]
pub(super) async fn add_check_scans(
    member: Member<can::Scan>,
    Path(id): Path<Uuid>,
    Json(input): Json<ScanBatchInput>,
) -> ApiResult<Json<OperationResults>> {
    let mut transaction = member.begin_write().await?;
    let check =
        CheckContext::fetch_for_device(&mut transaction, &member, id, Some(&input.device_id))
            .await?;
    let (batch, scans) = Batch::begin(&mut transaction, "scans", input.scans).await?;
    let reads: Vec<_> = scans
        .iter()
        .map(|scan| Read {
            tag_value: &scan.tag_value,
            asset_id: scan.asset_id,
            user_id: member.user_id,
            device_id: &input.device_id,
            source: scan.source,
            via_case_id: scan.via_case_id,
            at: cap_at_arrival(scan.at),
        })
        .collect();
    let classifications = record_reads(&mut transaction, check, &reads).await?;
    record_activity(&mut transaction, check, &input.device_id).await?;
    batch.commit(transaction, classifications).await
}

/// One report of a tag, by a device or a portal.
pub struct Read<'a> {
    pub tag_value: &'a str,
    pub asset_id: Option<Uuid>,
    pub user_id: Uuid,
    pub device_id: &'a str,
    pub source: ScanSource,
    pub via_case_id: Option<Uuid>,
    pub at: DateTime<Utc>,
}

impl Read<'_> {
    fn to_scan(&self, asset_id: Option<Uuid>, outcome: Outcome) -> StoredScan {
        StoredScan {
            item_id: build_item_id(asset_id, self.tag_value),
            asset_id,
            tag_value: self.tag_value.to_owned(),
            outcome,
            resolution: None,
            user_id: self.user_id,
            device_id: self.device_id.to_owned(),
            source: self.source,
            via_case_id: self.via_case_id,
            at: self.at,
            last_read_at: self.at,
            revision: 0,
        }
    }
}

/// Classifies and stores `reads` in order, and returns a classification for each.
pub async fn record_reads(
    transaction: &mut WriteTransaction,
    check: CheckContext,
    reads: &[Read<'_>],
) -> ApiResult<Vec<Classification>> {
    if let Some(rejection) = check.get_rejection() {
        return Ok(vec![rejection.into(); reads.len()]);
    }
    let Subjects { asset_ids, item_ids, assets } =
        identify_reads(transaction, check, reads).await?;
    // Most reads are an asset's first, and then there is nothing to load.
    let may_have_scan = |id: &Uuid| assets.get(id).is_none_or(|asset| asset.has_scan);
    let scanned_ids: Vec<_> = item_ids.iter().copied().filter(may_have_scan).collect();
    let mut stored_scans = ScanSet::load(transaction, check.id, &scanned_ids).await?;

    let mut classifications = Vec::with_capacity(reads.len());
    let mut counted_ids = Vec::new();
    let mut observations = HashMap::new();
    for ((read, asset_id), item_id) in reads.iter().zip(asset_ids).zip(item_ids) {
        let asset = assets.get(&item_id).copied();
        let classification = classify_read(check, read, asset, stored_scans.get(item_id));
        classifications.push(classification);
        if classification.outcome == Outcome::Undone {
            continue;
        }
        let is_latest = stored_scans.advance_last_read(item_id, read.at);
        if !classification.duplicate {
            let last_read_at = stored_scans.get(item_id).map_or(read.at, |scan| scan.last_read_at);
            stored_scans
                .put(StoredScan { last_read_at, ..read.to_scan(asset_id, classification.outcome) });
        }
        if classification.outcome.is_counted() && (is_latest || !classification.duplicate) {
            counted_ids.push(item_id);
        }
        let is_in_warehouse =
            asset.is_some_and(|asset| asset.scanned.status == AssetStatus::Warehouse);
        if is_in_warehouse && check.kind != CheckKind::Dispatch {
            let observed_at = observations.entry(item_id).or_insert(read.at);
            *observed_at = read.at.max(*observed_at);
        }
    }

    stored_scans.save(transaction).await?;
    advance_observations(transaction, check.kind, &observations).await?;
    if check.status == CheckStatus::Finished && !counted_ids.is_empty() {
        apply_counted_scans(transaction, check, Some(&counted_ids)).await?;
        update_totals(transaction, check).await?;
    }
    Ok(classifications)
}

fn classify_read(
    check: CheckContext,
    read: &Read,
    asset: Option<AssetFacts>,
    previous: Option<&StoredScan>,
) -> Classification {
    if previous.is_some_and(|scan| scan.outcome == Outcome::Undone && read.at < scan.last_read_at) {
        return Outcome::Undone.into();
    }
    let scanned = asset.map(|AssetFacts { mut scanned, observed_at, .. }| {
        // What happened to an asset after a late scan is no reason to reject that scan.
        let has_moved_on = check.status == CheckStatus::Finished && observed_at > Some(read.at);
        if has_moved_on && scanned.is_expected {
            scanned.status = AssetStatus::Warehouse;
        }
        scanned
    });
    classify_scan(ScanFacts {
        check_kind: check.kind,
        check_status: check.status,
        asset: scanned,
        previous_outcome: previous.map(|scan| scan.outcome),
    })
}

/// What a list of reads refers to. The vectors are in the order of the reads.
struct Subjects {
    asset_ids: Vec<Option<Uuid>>,
    item_ids: Vec<Uuid>,
    assets: HashMap<Uuid, AssetFacts>,
}

async fn identify_reads(
    connection: &mut PgConnection,
    check: CheckContext,
    reads: &[Read<'_>],
) -> ApiResult<Subjects> {
    let given_ids: Vec<_> = reads.iter().filter_map(|read| read.asset_id).collect();
    let mut assets = fetch_asset_facts(connection, check, &given_ids).await?;
    let known_ids: Vec<_> =
        reads.iter().map(|read| read.asset_id.filter(|id| assets.contains_key(id))).collect();

    let tag_values: Vec<_> = (reads.iter().zip(&known_ids))
        .filter_map(|(read, known_id)| known_id.is_none().then_some(read.tag_value))
        .collect();
    let resolved_ids = resolve_tag_values(connection, &tag_values).await?;
    let found_ids: Vec<_> = resolved_ids.iter().flatten().copied().collect();
    assets.extend(fetch_asset_facts(connection, check, &found_ids).await?);

    let mut resolved_ids = resolved_ids.into_iter();
    let asset_ids: Vec<_> =
        known_ids.into_iter().map(|id| id.or_else(|| resolved_ids.next().flatten())).collect();
    let item_ids =
        reads.iter().zip(&asset_ids).map(|(read, &id)| build_item_id(id, read.tag_value)).collect();
    Ok(Subjects { asset_ids, item_ids, assets })
}

#[derive(Deserialize, ToSchema)]
pub(super) struct UndoBatchInput {
    device_id: DeviceId,
    #[schema(value_type = Vec<UndoInput>, max_items = 1000)]
    undos: Vec<Entry<UndoInput>>,
}

/// Identifies the scan as its `ScanInput` did, by `asset_id` or else by `tag_value`.
#[derive(Deserialize, ToSchema)]
struct UndoInput {
    id: Uuid,
    asset_id: Option<Uuid>,
    tag_value: Option<TagValue>,
    at: Timestamp,
}

impl Operation for UndoInput {
    fn id(&self) -> Uuid {
        self.id
    }
}

/// Undoes scans, counted or not, while the check is open.
///
/// An outcome is `applied`, `superseded` when the asset was read again after `at`,
/// `check_finished`, `check_cancelled`, `event_closed` or `invalid`.
#[utoipa::path(post, path = "/checks/{id}/undos", responses((status = OK, body = OperationResults)))]
pub(super) async fn undo_check_scans(
    member: Member<can::Scan>,
    Path(id): Path<Uuid>,
    Json(input): Json<UndoBatchInput>,
) -> ApiResult<Json<OperationResults>> {
    let mut transaction = member.begin_write().await?;
    let check = CheckContext::fetch_for_operator(&mut transaction, &member, id).await?;
    let (batch, undos) = Batch::begin(&mut transaction, "undos", input.undos).await?;
    let is_finished = check.status == CheckStatus::Finished;
    if let Some(rejection) = check.get_rejection().or(is_finished.then_some(Outcome::CheckFinished))
    {
        return batch.commit(transaction, vec![rejection; undos.len()]).await;
    }

    let reads: Vec<_> = undos
        .iter()
        .map(|undo| Read {
            tag_value: undo.tag_value.as_deref().unwrap_or_default(),
            asset_id: undo.asset_id,
            user_id: member.user_id,
            device_id: &input.device_id,
            source: ScanSource::Manual,
            via_case_id: None,
            at: cap_at_arrival(undo.at),
        })
        .collect();
    let outcomes = undo_reads(&mut transaction, check, &reads).await?;
    batch.commit(transaction, outcomes).await
}

async fn undo_reads(
    transaction: &mut WriteTransaction,
    check: CheckContext,
    undos: &[Read<'_>],
) -> ApiResult<Vec<Outcome>> {
    let resolved = identify_reads(transaction, check, undos).await?;
    // The scan is stored under the given asset or tag even if that was deleted or assigned since.
    let given_ids: Vec<_> =
        undos.iter().map(|undo| build_item_id(undo.asset_id, undo.tag_value)).collect();
    let item_ids = [given_ids.as_slice(), &resolved.item_ids].concat();
    let mut stored_scans = ScanSet::load(transaction, check.id, &item_ids).await?;

    let mut outcomes = Vec::with_capacity(undos.len());
    for (index, undo) in undos.iter().enumerate() {
        let previous =
            stored_scans.get(given_ids[index]).or(stored_scans.get(resolved.item_ids[index]));
        outcomes.push(match previous {
            None if undo.asset_id.is_none() && undo.tag_value.is_empty() => Outcome::Invalid,
            Some(scan) if scan.last_read_at > undo.at && scan.outcome == Outcome::Undone => {
                Outcome::Applied
            }
            Some(scan) if scan.last_read_at > undo.at => Outcome::Superseded,
            Some(scan) => {
                let outcome = Outcome::Undone;
                stored_scans.put(StoredScan {
                    outcome,
                    resolution: None,
                    last_read_at: undo.at,
                    ..scan.clone()
                });
                Outcome::Applied
            }
            None => {
                stored_scans.put(undo.to_scan(resolved.asset_ids[index], Outcome::Undone));
                Outcome::Applied
            }
        });
    }
    stored_scans.save(transaction).await?;
    // An asset that stayed in the expected set only because it was counted now leaves it.
    sqlx::query!("SELECT FROM refresh_check_items($1)", &item_ids)
        .execute(&mut **transaction)
        .await?;
    Ok(outcomes)
}
