//! The ways in which a person ends an event. Checks set the statuses before that.

use uuid::Uuid;

use super::{Event, EventStatus, fetch_event, fetch_open_event_window};
use crate::access::{Member, WriteResult, WriteTransaction, can};
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::http::{Json, Path};
use crate::live::Topic;
use crate::problem;

/// Closes an event that has nothing out. Items that never left become free.
#[utoipa::path(post, path = "/events/{id}/close", responses((status = OK, body = Event)))]
pub(super) async fn close_event(
    member: Member<can::EditSales>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Event>> {
    end_event(&member, id, EventStatus::Closed).await
}

/// Cancels an event that has nothing out, which frees its stock.
#[utoipa::path(post, path = "/events/{id}/cancel", responses((status = OK, body = Event)))]
pub(super) async fn cancel_event(
    member: Member<can::EditSales>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Event>> {
    end_event(&member, id, EventStatus::Cancelled).await
}

/// Deletes an event that has nothing out, no finished check and no finance entry.
///
/// Its quote returns to `sent`.
#[utoipa::path(delete, path = "/events/{id}", responses((status = OK, body = WriteResult)))]
pub(super) async fn delete_event(
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<WriteResult>> {
    let mut transaction = member.begin_write().await?;
    let event = fetch_event(&mut transaction, id).await?;
    ensure_nothing_is_out(&event)?;
    let finished_check = sqlx::query!(
        "SELECT id FROM checks WHERE event_id = $1 AND status = 'finished' LIMIT 1",
        id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if finished_check.is_some() {
        return Err(ApiError::Conflict(problem!("event_has_checks")));
    }
    publish_event_end(&mut transaction, id).await?;
    sqlx::query!("DELETE FROM events WHERE id = $1", id)
        .execute(&mut *transaction)
        .await
        .on_constraint("finance_entries_event_fkey", || {
            ApiError::Conflict(problem!("event_has_finance_entries"))
        })?;
    if let Some(quote_id) = event.quote_id {
        sqlx::query!(
            "UPDATE quotes SET status = 'sent', status_changed_at = now(), revision = get_write_revision()
             WHERE id = $1 AND status = 'approved'",
            quote_id,
        )
        .execute(&mut *transaction)
        .await?;
        transaction.publish(Topic::QuoteUpdated, &[quote_id]);
    }
    transaction.commit_without_record().await
}

async fn end_event(
    member: &Member<can::EditSales>,
    id: Uuid,
    final_status: EventStatus,
) -> ApiResult<Json<Event>> {
    let mut transaction = member.begin_write().await?;
    let event = fetch_event(&mut transaction, id).await?;
    if event.status == final_status {
        return Ok(Json(event));
    }
    fetch_open_event_window(&mut transaction, id).await?;
    ensure_nothing_is_out(&event)?;
    publish_event_end(&mut transaction, id).await?;
    sqlx::query!(
        "WITH released AS (
           UPDATE pick_items SET released_at = now(), is_unused = true
           WHERE event_id = $1 AND released_at IS NULL)
         UPDATE events SET status = $2, revision = get_write_revision() WHERE id = $1",
        id,
        final_status as _,
    )
    .execute(&mut *transaction)
    .await?;
    let event = fetch_event(&mut transaction, id).await?;
    transaction.commit(event).await
}

/// Call it before the change, which makes the database cancel or delete the event's open checks.
async fn publish_event_end(transaction: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let open_check_ids =
        sqlx::query_scalar!("SELECT id FROM checks WHERE event_id = $1 AND status = 'open'", id)
            .fetch_all(&mut **transaction)
            .await?;
    if !open_check_ids.is_empty() {
        transaction.publish(Topic::CheckUpdated, &open_check_ids);
    }
    transaction.publish(Topic::EventUpdated, &[id]);
    transaction.publish(Topic::PickListUpdated, &[id]);
    Ok(())
}

fn ensure_nothing_is_out(event: &Event) -> ApiResult<()> {
    if event.out_count > 0 {
        return Err(ApiError::Conflict(problem!("event_has_gear_out", count = event.out_count)));
    }
    Ok(())
}
