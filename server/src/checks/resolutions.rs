//! Settles the scans that a check did not count.

use std::collections::HashMap;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::classify::find_uncounted_reason;
use super::resolution_plan::{MAX_UNCOUNTED_SCANS, UncountedScan, plan_resolutions};
use super::scan_set::{Resolution, ScanSet, StoredScan, fetch_asset_facts};
use super::{CheckContext, CheckStatus, Read, record_reads};
use crate::access::{Member, Permission, WriteTransaction, can};
use crate::assets::fetch_assets;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Page, Path};
use crate::live::Topic;
use crate::movements::{Cause, Location, StatusChange, change_statuses};
use crate::operations::{Outcome, get_current_time};
use crate::pick_lists::add_to_pick_list;
use crate::problem;
use crate::values::ensure_max_items;

impl Resolution {
    fn required_permission(self) -> Permission {
        match self {
            Self::Swap | Self::Add | Self::Transfer => Permission::EditPickLists,
            Self::Count | Self::ReturnFromEvent | Self::Found => Permission::Scan,
            Self::Assign => Permission::ManageAssets,
        }
    }

    pub fn is_allowed_after_finish(self) -> bool {
        matches!(self, Self::ReturnFromEvent | Self::Found | Self::Assign)
    }
}

/// Lists up to 2,000 uncounted scans, each with the resolutions that the caller may apply.
#[utoipa::path(get, path = "/checks/{id}/resolutions", responses((status = OK, body = Page<UncountedScan>)))]
pub(super) async fn list_uncounted_scans(
    member: Member<can::Read>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<UncountedScan>>> {
    let mut transaction = member.begin_read().await?;
    let check = CheckContext::fetch(&mut transaction, id).await?;
    let mut scans = plan_resolutions(&mut transaction, check).await?;
    let is_operator = member.has_permission(check.kind.required_permission());
    for scan in &mut scans {
        scan.resolutions.retain(|resolution| {
            is_operator && member.has_permission(resolution.required_permission())
        });
    }
    Ok(Json(Page::complete(scans)))
}

#[derive(Deserialize, Serialize, ToSchema)]
pub(super) struct ResolutionBatchInput {
    #[schema(max_items = 2000)]
    items: Vec<ResolutionInput>,
}

#[derive(Deserialize, Serialize, ToSchema)]
struct ResolutionInput {
    item_id: Uuid,
    resolution: Resolution,
    /// For `assign`, the asset that the tag is on; the scan then counts as a read of it. Store the
    /// tag with `PUT /assets/{id}/rfid-tag` or `/nfc-tag` first.
    asset_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub(super) struct ResolutionResult {
    /// Without the items whose resolution no longer fits.
    resolved_item_ids: Vec<Uuid>,
    revision: i64,
}

/// A requested resolution that fits its scan.
struct Step {
    scan: StoredScan,
    resolution: Resolution,
    /// The missing unit of a swap, or the asset of an assignment.
    other_asset_id: Option<Uuid>,
}

/// Applies resolutions. It answers 409 `resolution_outdated` when none of them fits any more.
#[utoipa::path(post, path = "/checks/{id}/resolutions", responses((status = OK, body = ResolutionResult)))]
pub(super) async fn resolve_scans(
    member: Member<can::Scan>,
    Path(id): Path<Uuid>,
    Json(input): Json<ResolutionBatchInput>,
) -> ApiResult<Json<ResolutionResult>> {
    ensure_max_items("items", &input.items, MAX_UNCOUNTED_SCANS)?;
    for item in &input.items {
        member.require_permission(item.resolution.required_permission())?;
    }
    let mut transaction = member.begin_create(&input).await?;
    let check = CheckContext::fetch_for_operator(&mut transaction, &member, id).await?;
    let item_ids: Vec<_> = input.items.iter().map(|item| item.item_id).collect();
    let mut stored_scans = ScanSet::load(&mut transaction, check.id, &item_ids).await?;
    let plan = plan_resolutions(&mut transaction, check).await?;
    let steps = select_steps(check, &input.items, plan, &stored_scans);
    if steps.is_empty() {
        return Err(ApiError::Conflict(problem!("resolution_outdated")));
    }

    return_to_warehouse(&mut transaction, check, &steps).await?;
    if let Some(event_id) = check.event_id {
        swap_reservations(&mut transaction, event_id, &steps).await?;
        add_reservations(&mut transaction, event_id, &steps).await?;
    }
    let resolved_item_ids: Vec<_> = steps.iter().map(|step| step.scan.item_id).collect();
    let assets = fetch_asset_facts(&mut transaction, check, &resolved_item_ids).await?;
    for Step { scan, resolution, .. } in &steps {
        let asset = assets.get(&scan.item_id).map(|asset| asset.scanned);
        let outcome = match (check.status, find_uncounted_reason(check.kind, asset)) {
            (CheckStatus::Open, None) => Outcome::Counted,
            // An asset that was found at dispatch still needs a place on the pick list.
            (CheckStatus::Open, Some(Outcome::NotOnList)) => Outcome::NotOnList,
            _ => Outcome::Resolved,
        };
        stored_scans.put(StoredScan { outcome, resolution: Some(*resolution), ..scan.clone() });
    }
    stored_scans.save(&mut transaction).await?;
    read_assigned_assets(&mut transaction, check, &steps).await?;

    let revision = transaction.revision;
    transaction.commit(ResolutionResult { resolved_item_ids, revision }).await
}

fn select_steps(
    check: CheckContext,
    items: &[ResolutionInput],
    plan: Vec<UncountedScan>,
    stored_scans: &ScanSet,
) -> Vec<Step> {
    let mut plan: HashMap<_, _> = plan.into_iter().map(|scan| (scan.item_id, scan)).collect();
    let steps = items.iter().filter_map(|item| {
        let planned = plan.remove(&item.item_id)?;
        let other_asset_id = match item.resolution {
            Resolution::Swap => Some(planned.replaced_asset?.id),
            Resolution::Assign => Some(item.asset_id?),
            _ => None,
        };
        let mut scan = stored_scans.get(item.item_id)?.clone();
        // Resolving a scan of an open check confirms that the asset is here now.
        if check.status == CheckStatus::Open {
            scan.last_read_at = get_current_time();
        }
        let step = Step { scan, resolution: item.resolution, other_asset_id };
        planned.resolutions.contains(&item.resolution).then_some(step)
    });
    steps.collect()
}

fn filter_steps<'a>(
    steps: &'a [Step],
    resolutions: &'a [Resolution],
) -> impl Iterator<Item = &'a Step> {
    steps.iter().filter(|step| resolutions.contains(&step.resolution))
}

async fn return_to_warehouse(
    transaction: &mut WriteTransaction,
    check: CheckContext,
    steps: &[Step],
) -> ApiResult<()> {
    let resolutions = [Resolution::Transfer, Resolution::ReturnFromEvent, Resolution::Found];
    let changes: Vec<_> = filter_steps(steps, &resolutions)
        .map(|Step { scan, resolution, .. }| {
            let cause = Cause {
                check_id: Some(check.id),
                source: Some(scan.source),
                is_found: *resolution == Resolution::Found,
                ..Cause::default()
            };
            StatusChange::new(scan.item_id, Location::WAREHOUSE, scan.last_read_at, cause)
        })
        .collect();
    change_statuses(transaction, &changes).await.map(drop)
}

/// Gives the event each scanned unit instead of its missing one. An overlapping event that had
/// reserved the scanned unit gets the missing one.
async fn swap_reservations(
    transaction: &mut WriteTransaction,
    event_id: Uuid,
    steps: &[Step],
) -> ApiResult<()> {
    let (scanned_ids, missing_ids): (Vec<_>, Vec<_>) = filter_steps(steps, &[Resolution::Swap])
        .filter_map(|step| Some((step.scan.item_id, step.other_asset_id?)))
        .unzip();
    if scanned_ids.is_empty() {
        return Ok(());
    }
    let mut event_ids = sqlx::query_scalar!(
        "WITH removed AS (
           DELETE FROM pick_items
           WHERE released_at IS NULL AND CASE WHEN event_id = $1 THEN asset_id = ANY ($3)
             ELSE asset_id = ANY ($2) AND event_id IN (
               SELECT other.id FROM events AS own, events AS other
               WHERE own.id = $1 AND other.start_at < own.end_at AND other.end_at > own.start_at) END
             AND asset_id = ANY ($2 || $3)
           RETURNING event_id, asset_id)
         INSERT INTO pick_items (event_id, asset_id)
         SELECT event_id, ($3 || $2)[array_position($2 || $3, asset_id)] FROM removed
         ON CONFLICT (company_id, event_id, asset_id) DO UPDATE SET released_at = NULL
         RETURNING event_id",
        event_id,
        &scanned_ids,
        &missing_ids,
    )
    .fetch_all(&mut **transaction)
    .await?;
    event_ids.sort_unstable();
    event_ids.dedup();
    transaction.publish(Topic::PickListUpdated, &event_ids);
    Ok(())
}

async fn add_reservations(
    transaction: &mut WriteTransaction,
    event_id: Uuid,
    steps: &[Step],
) -> ApiResult<()> {
    let asset_ids: Vec<_> = filter_steps(steps, &[Resolution::Add, Resolution::Transfer])
        .map(|step| step.scan.item_id)
        .collect();
    if !asset_ids.is_empty() {
        add_to_pick_list(transaction, event_id, &asset_ids).await?;
    }
    Ok(())
}

async fn read_assigned_assets(
    transaction: &mut WriteTransaction,
    check: CheckContext,
    steps: &[Step],
) -> ApiResult<()> {
    let reads: Vec<_> = filter_steps(steps, &[Resolution::Assign])
        .map(|Step { scan, other_asset_id, .. }| Read {
            tag_value: &scan.tag_value,
            asset_id: *other_asset_id,
            user_id: scan.user_id,
            device_id: &scan.device_id,
            source: scan.source,
            via_case_id: None,
            at: scan.last_read_at,
        })
        .collect();
    if reads.is_empty() {
        return Ok(());
    }
    let asset_ids: Vec<_> = reads.iter().filter_map(|read| read.asset_id).collect();
    if fetch_assets(transaction, &asset_ids).await?.len() != asset_ids.len() {
        return Err(ApiError::NotFound);
    }
    record_reads(transaction, check, &reads).await.map(drop)
}
