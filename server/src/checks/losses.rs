//! Marks what a return or inventory did not find as lost.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::effects::update_totals;
use super::{CheckContext, CheckKind, CheckStatus};
use crate::access::{Member, WriteTransaction, can};
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::live::Topic;
use crate::movements::{Cause, Location, StatusChange, change_statuses};
use crate::operations::get_current_time;
use crate::problem;
use crate::values::ensure_max_items;

const MAX_IDS_PER_REQUEST: usize = 2000;

#[derive(Deserialize, Serialize, ToSchema)]
pub(super) struct LossInput {
    /// Every missing asset that is not flagged as moved.
    #[serde(default)]
    includes_all_assets: bool,
    #[serde(default)]
    #[schema(max_items = 2000)]
    asset_ids: Vec<Uuid>,
    /// Bulk models whose shortfall is deducted from the stock.
    #[serde(default)]
    #[schema(max_items = 2000)]
    model_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub(super) struct LossResult {
    lost_asset_count: usize,
    lost_bulk_quantity: i64,
    revision: i64,
}

/// Marks missing items of a finished return or inventory as lost, except those seen since.
#[utoipa::path(post, path = "/checks/{id}/losses", responses((status = OK, body = LossResult)))]
pub(super) async fn mark_missing_as_lost(
    member: Member<can::ManageAssets>,
    Path(id): Path<Uuid>,
    Json(input): Json<LossInput>,
) -> ApiResult<Json<LossResult>> {
    ensure_max_items("asset_ids", &input.asset_ids, MAX_IDS_PER_REQUEST)?;
    ensure_max_items("model_ids", &input.model_ids, MAX_IDS_PER_REQUEST)?;
    let mut transaction = member.begin_create(&input).await?;
    let check = CheckContext::fetch(&mut transaction, id).await?;
    if check.status != CheckStatus::Finished || check.kind == CheckKind::Dispatch {
        return Err(ApiError::Conflict(problem!("check_has_no_losses")));
    }

    let asset_ids = sqlx::query_scalar!(
        r#"SELECT asset_id AS "asset_id!" FROM losable_check_items
           WHERE check_id = $1 AND (asset_id = ANY ($2) OR ($3 AND NOT is_moved))"#,
        check.id,
        &input.asset_ids,
        input.includes_all_assets,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let (at, cause) = (get_current_time(), Cause { check_id: Some(check.id), ..Cause::default() });
    let changes: Vec<_> = (asset_ids.iter())
        .map(|&asset_id| StatusChange::new(asset_id, Location::LOST, at, cause.clone()))
        .collect();
    change_statuses(&mut transaction, &changes).await?;
    let lost_bulk_quantity = deduct_bulk_stock(&mut transaction, check, &input.model_ids).await?;
    update_totals(&mut transaction, check).await?;

    let revision = transaction.revision;
    transaction
        .commit(LossResult { lost_asset_count: asset_ids.len(), lost_bulk_quantity, revision })
        .await
}

/// Returns the quantity deducted. A return loses at most what is still out at its event, and an
/// inventory does not deduct what has been deducted since it finished.
async fn deduct_bulk_stock(
    transaction: &mut WriteTransaction,
    check: CheckContext,
    model_ids: &[Uuid],
) -> ApiResult<i64> {
    let quantities = sqlx::query_scalar!(
        r#"WITH shortfall AS (
             SELECT model_id, least(
               final_expected_quantity - counted_quantity
                 - greatest(lost_quantity, final_stock_level - get_bulk_stock_level(model_id)),
               (SELECT bulk_quantity FROM models WHERE id = line.model_id),
               (SELECT out_quantity FROM pick_quantities WHERE event_id = $2 AND model_id = line.model_id)
             ) AS quantity
             FROM check_bulk_counts AS line WHERE check_id = $1 AND model_id = ANY ($3)),
           loss AS (SELECT * FROM shortfall WHERE quantity > 0),
           updated_counts AS (
             UPDATE check_bulk_counts SET lost_quantity = lost_quantity + quantity
             FROM loss WHERE check_id = $1 AND check_bulk_counts.model_id = loss.model_id),
           updated_event AS (
             UPDATE pick_quantities SET lost_quantity = lost_quantity + quantity
             FROM loss WHERE event_id = $2 AND pick_quantities.model_id = loss.model_id)
           UPDATE models SET bulk_quantity = bulk_quantity - quantity, revision = get_write_revision()
           FROM loss WHERE id = model_id
           RETURNING quantity AS "quantity!""#,
        check.id,
        check.event_id,
        model_ids,
    )
    .fetch_all(&mut **transaction)
    .await?;
    if !quantities.is_empty() {
        transaction.publish(Topic::ModelUpdated, model_ids);
        transaction.publish(Topic::PickListUpdated, check.event_id.as_slice());
    }
    Ok(quantities.into_iter().map(i64::from).sum())
}
