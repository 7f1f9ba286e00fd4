//! Starts, finishes and cancels checks.

use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::bulk::{apply_bulk_counts, freeze_bulk_lines};
use super::effects::{apply_counted_scans, update_totals};
use super::record::{CheckDetail, fetch_check_detail};
use super::{CheckContext, CheckKind, CheckStatus};
use crate::access::{Member, WriteTransaction, can};
use crate::error::{ApiError, ApiResult};
use crate::events::fetch_open_event_window;
use crate::http::{Json, Path};
use crate::live::Topic;
use crate::problem;
use crate::values::Timestamp;

#[derive(Deserialize, ToSchema)]
pub(super) struct CheckStartInput {
    /// Client-made. Every check route accepts it, even when the response has another id.
    id: Option<Uuid>,
    kind: CheckKind,
    /// Required for a dispatch or return.
    event_id: Option<Uuid>,
    /// Limits an inventory to a folder and its subfolders.
    folder_id: Option<Uuid>,
    /// When the device queued the start. If such a check was finished after this time, the start
    /// joins that one and its scans are late.
    at: Option<Timestamp>,
}

/// Starts a check, or joins the open one of the same kind and event or folder.
#[utoipa::path(post, path = "/checks", responses((status = OK, body = CheckDetail)))]
pub(super) async fn start_check(
    member: Member<can::Scan>,
    Json(mut input): Json<CheckStartInput>,
) -> ApiResult<Json<CheckDetail>> {
    member.require_permission(input.kind.required_permission())?;
    match (input.kind, input.event_id) {
        (CheckKind::Inventory, _) => input.event_id = None,
        (_, Some(_)) => input.folder_id = None,
        (_, None) => {
            return Err(ApiError::Invalid(problem!("check_event_required").on_field("event_id")));
        }
    }
    let requested_id = input.id.unwrap_or_else(Uuid::now_v7);
    let mut transaction = member.begin_write().await?;
    let check_id = match CheckContext::find(&mut transaction, requested_id).await? {
        Some(check) => check.id,
        None => join_or_create_check(&mut transaction, requested_id, &input).await?,
    };
    let check = fetch_check_detail(&mut transaction, check_id).await?;
    transaction.commit(check).await
}

async fn join_or_create_check(
    transaction: &mut WriteTransaction,
    requested_id: Uuid,
    input: &CheckStartInput,
) -> ApiResult<Uuid> {
    if let Some(event_id) = input.event_id {
        fetch_open_event_window(transaction, event_id).await?;
    }
    let joined_id = sqlx::query_scalar!(
        "INSERT INTO check_aliases (id, check_id)
         SELECT $1, id FROM checks
         WHERE kind = $2 AND (event_id = $3 OR (event_id IS NULL AND folder_id IS NOT DISTINCT FROM $4))
           AND (status = 'open' OR (status = 'finished' AND finished_at > $5))
         ORDER BY started_at LIMIT 1
         RETURNING check_id",
        requested_id,
        input.kind as _,
        input.event_id,
        input.folder_id,
        input.at.map(Timestamp::get),
    )
    .fetch_optional(&mut **transaction)
    .await?;
    if let Some(joined_id) = joined_id {
        return Ok(joined_id);
    }

    let folder_name = fetch_folder_name(transaction, input.folder_id).await?;
    sqlx::query!(
        "INSERT INTO checks (id, kind, event_id, folder_id, folder_name) VALUES ($1, $2, $3, $4, $5)",
        requested_id,
        input.kind as _,
        input.event_id,
        input.folder_id,
        folder_name,
    )
    .execute(&mut **transaction)
    .await?;
    sqlx::query!(
        "INSERT INTO check_items (check_id, asset_id)
         SELECT check_id, asset_id FROM check_expectations WHERE check_id = $1",
        requested_id,
    )
    .execute(&mut **transaction)
    .await?;
    transaction.publish(Topic::CheckUpdated, &[requested_id]);
    Ok(requested_id)
}

async fn fetch_folder_name(
    connection: &mut PgConnection,
    folder_id: Option<Uuid>,
) -> ApiResult<Option<String>> {
    let Some(folder_id) = folder_id else {
        return Ok(None);
    };
    let query = sqlx::query_scalar!("SELECT name FROM folders WHERE id = $1", folder_id);
    Ok(Some(query.fetch_one(connection).await?))
}

/// Freezes the expected set and moves the counted assets. Finishing again changes nothing.
#[utoipa::path(post, path = "/checks/{id}/finish", responses((status = OK, body = CheckDetail)))]
pub(super) async fn finish_check(
    member: Member<can::Scan>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<CheckDetail>> {
    let mut transaction = member.begin_write().await?;
    let check = CheckContext::fetch_for_operator(&mut transaction, &member, id).await?;
    if check.status != CheckStatus::Finished {
        check.ensure_open()?;
        freeze_bulk_lines(&mut transaction, check).await?;
        end_check(&mut transaction, check.id, CheckStatus::Finished).await?;
        if check.kind == CheckKind::Inventory {
            flag_moved_assets(&mut transaction, check.id).await?;
        }
        apply_counted_scans(&mut transaction, check, None).await?;
        apply_bulk_counts(&mut transaction, check).await?;
        update_totals(&mut transaction, check).await?;
        transaction.publish(Topic::CheckFinished, &[check.id]);
    }
    let detail = fetch_check_detail(&mut transaction, check.id).await?;
    transaction.commit(detail).await
}

/// Ends an open check without moving anything. Cancelling again changes nothing.
#[utoipa::path(post, path = "/checks/{id}/cancel", responses((status = OK, body = CheckDetail)))]
pub(super) async fn cancel_check(
    member: Member<can::Scan>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<CheckDetail>> {
    let mut transaction = member.begin_write().await?;
    let check = CheckContext::fetch_for_operator(&mut transaction, &member, id).await?;
    if check.status != CheckStatus::Cancelled {
        check.ensure_open()?;
        end_check(&mut transaction, check.id, CheckStatus::Cancelled).await?;
        transaction.publish(Topic::CheckUpdated, &[check.id]);
    }
    let detail = fetch_check_detail(&mut transaction, check.id).await?;
    transaction.commit(detail).await
}

async fn end_check(connection: &mut PgConnection, id: Uuid, status: CheckStatus) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE checks SET status = $2, finished_at = clock_timestamp(), revision = get_write_revision()
         WHERE id = $1",
        id,
        status as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Flags the assets that may have been absent when the operators passed their shelf.
async fn flag_moved_assets(connection: &mut PgConnection, check_id: Uuid) -> ApiResult<()> {
    // `IS TRUE` makes the test a hashed subplan instead of a join.
    sqlx::query!(
        "UPDATE check_items SET is_moved = true
         WHERE check_id = $1 AND (asset_id IN (
           SELECT id FROM assets
           WHERE revision > (SELECT start_revision FROM checks WHERE id = $1)
             AND status_revision > (SELECT start_revision FROM checks WHERE id = $1)
           UNION
           SELECT asset_id FROM dock_assets)) IS TRUE",
        check_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
