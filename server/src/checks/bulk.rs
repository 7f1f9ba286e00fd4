//! Counts of models that are stocked by quantity.

use std::collections::HashMap;

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::effects::update_totals;
use super::presence::{DeviceId, record_activity};
use super::{CheckContext, CheckKind, CheckStatus};
use crate::access::{Member, WriteTransaction, can};
use crate::define_integer;
use crate::error::ApiResult;
use crate::http::{Json, Path};
use crate::live::Topic;
use crate::operations::{Batch, Entry, Operation, OperationResults, Outcome};
use crate::values::PhotoUrl;

const MAX_COUNTED_QUANTITY: i32 = 1_000_000_000;

define_integer!(BulkCountDelta, -1_000_000..=1_000_000);

#[derive(Serialize, ToSchema)]
#[schema(as = CheckBulkLine)]
pub struct BulkLine {
    pub model_id: Uuid,
    model: String,
    #[schema(required)]
    photo_url: Option<PhotoUrl>,
    pub expected_quantity: i32,
    /// The sum of all operators' counts. Finishing moves at most `expected_quantity`.
    pub counted_quantity: i32,
    /// The part of the shortfall that was marked as lost.
    pub lost_quantity: i32,
}

pub async fn list_bulk_lines(
    connection: &mut PgConnection,
    check_id: Uuid,
) -> ApiResult<Vec<BulkLine>> {
    let lines = sqlx::query_as!(
        BulkLine,
        r#"SELECT id AS model_id, name AS model, photo_id AS "photo_url: _",
                  expected_quantity AS "expected_quantity!", counted_quantity AS "counted_quantity!",
                  lost_quantity AS "lost_quantity!"
           FROM list_check_bulk_lines($1) JOIN models ON id = model_id ORDER BY name_key"#,
        check_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(lines)
}

#[derive(Deserialize, ToSchema)]
pub(super) struct BulkCountBatchInput {
    device_id: DeviceId,
    #[schema(value_type = Vec<BulkCountInput>, max_items = 1000)]
    counts: Vec<Entry<BulkCountInput>>,
}

#[derive(Deserialize, ToSchema)]
struct BulkCountInput {
    id: Uuid,
    model_id: Uuid,
    /// Added to the check's count, which does not go below zero.
    delta: BulkCountDelta,
}

impl Operation for BulkCountInput {
    fn id(&self) -> Uuid {
        self.id
    }
}

/// Adds to the counts of bulk models.
///
/// An outcome is `applied`, `late`, `not_on_list`, `check_cancelled`, `event_closed` or `invalid`.
#[utoipa::path(post, path = "/checks/{id}/bulk-counts", responses((status = OK, body = OperationResults)))]
pub(super) async fn add_check_bulk_counts(
    member: Member<can::Scan>,
    Path(id): Path<Uuid>,
    Json(input): Json<BulkCountBatchInput>,
) -> ApiResult<Json<OperationResults>> {
    let mut transaction = member.begin_write().await?;
    let check =
        CheckContext::fetch_for_device(&mut transaction, &member, id, Some(&input.device_id))
            .await?;
    let (batch, counts) = Batch::begin(&mut transaction, "counts", input.counts).await?;
    if let Some(rejection) = check.get_rejection() {
        return batch.commit(transaction, vec![rejection; counts.len()]).await;
    }

    let is_late = check.status == CheckStatus::Finished;
    let lines = list_bulk_lines(&mut transaction, check.id).await?;
    let mut totals: HashMap<_, _> =
        lines.iter().map(|line| (line.model_id, line.counted_quantity)).collect();
    let mut outcomes = Vec::with_capacity(counts.len());
    for count in &counts {
        let Some(total) = totals.get_mut(&count.model_id) else {
            outcomes.push(Outcome::NotOnList);
            continue;
        };
        *total = (*total + count.delta.get()).clamp(0, MAX_COUNTED_QUANTITY);
        outcomes.push(if is_late { Outcome::Late } else { Outcome::Applied });
    }
    totals.retain(|&model_id, _| counts.iter().any(|count| count.model_id == model_id));

    let (model_ids, quantities): (Vec<_>, Vec<_>) = totals.into_iter().unzip();
    sqlx::query!(
        "INSERT INTO check_bulk_counts (check_id, model_id, counted_quantity)
         SELECT $1, * FROM unnest($2::uuid[], $3::integer[])
         ON CONFLICT (company_id, check_id, model_id) DO UPDATE
         SET counted_quantity = excluded.counted_quantity",
        check.id,
        &model_ids,
        &quantities,
    )
    .execute(&mut *transaction)
    .await?;
    if is_late {
        apply_bulk_counts(&mut transaction, check).await?;
        update_totals(&mut transaction, check).await?;
    }
    record_activity(&mut transaction, check, &input.device_id).await?;
    transaction.publish(Topic::ScanAdded, &[check.id]);
    batch.commit(transaction, outcomes).await
}

/// Stores the expected quantities of an open check.
pub async fn freeze_bulk_lines(
    connection: &mut PgConnection,
    check: CheckContext,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO check_bulk_counts (check_id, model_id, final_expected_quantity, final_stock_level)
         SELECT $1, model_id, expected_quantity, CASE WHEN $2 THEN get_bulk_stock_level(model_id) END
         FROM list_check_bulk_lines($1)
         ON CONFLICT (company_id, check_id, model_id) DO UPDATE
         SET final_expected_quantity = excluded.final_expected_quantity,
             final_stock_level = excluded.final_stock_level",
        check.id,
        check.kind == CheckKind::Inventory,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Adds what a finished check has counted, and not yet applied, to its event's totals. The change
/// is limited so that no more leaves than was picked, and no more comes back than is out.
pub async fn apply_bulk_counts(
    transaction: &mut WriteTransaction,
    check: CheckContext,
) -> ApiResult<()> {
    let Some(event_id) = check.event_id else {
        return Ok(());
    };
    let result = sqlx::query!(
        "WITH unapplied AS (
           SELECT model_id, picked_quantity, dispatched_quantity, out_quantity,
                  least(counted_quantity, final_expected_quantity) - applied_quantity AS quantity
           FROM check_bulk_counts JOIN pick_quantities USING (model_id)
           WHERE check_id = $1 AND event_id = $2),
         applied AS (
           SELECT model_id, CASE WHEN NOT $3 THEN least(quantity, out_quantity)
             WHEN quantity < 0 THEN greatest(quantity, -out_quantity)
             ELSE least(quantity, greatest(picked_quantity - dispatched_quantity, 0)) END AS quantity
           FROM unapplied WHERE quantity <> 0),
         updated_counts AS (
           UPDATE check_bulk_counts SET applied_quantity = applied_quantity + quantity
           FROM applied WHERE check_id = $1 AND check_bulk_counts.model_id = applied.model_id)
         UPDATE pick_quantities
         SET dispatched_quantity = dispatched_quantity + CASE WHEN $3 THEN quantity ELSE 0 END,
             returned_quantity = returned_quantity + CASE WHEN $3 THEN 0 ELSE quantity END
         FROM applied WHERE event_id = $2 AND pick_quantities.model_id = applied.model_id",
        check.id,
        event_id,
        check.kind == CheckKind::Dispatch,
    )
    .execute(&mut **transaction)
    .await?;
    if result.rows_affected() > 0 {
        transaction.publish(Topic::PickListUpdated, &[event_id]);
    }
    Ok(())
}
