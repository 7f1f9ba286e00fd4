//! What a device stores, besides its asset index, so that it can start a check with no connection.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Member, can};
use crate::error::ApiResult;
use crate::events::EventStatus;
use crate::http::{ApiRouter, Json, Path};

const MAX_CURRENT_EVENTS: i64 = 100;

pub fn router() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_sync_state)).routes(routes!(get_sync_pick_list))
}

#[derive(Serialize, ToSchema)]
struct SyncState {
    revision: i64,
    sync_epoch: Uuid,
    server_time: DateTime<Utc>,
    folders: Vec<SyncFolder>,
    /// At most 100 open events: those that have left, then those that start nearest to now.
    events: Vec<SyncEvent>,
    open_check_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
struct SyncFolder {
    id: Uuid,
    name: String,
    #[schema(required)]
    parent_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
struct SyncEvent {
    id: Uuid,
    name: String,
    venue: String,
    start_at: DateTime<Utc>,
    end_at: DateTime<Utc>,
    status: EventStatus,
    /// Changes whenever the event's `SyncPickList` does.
    pick_list_hash: String,
}

#[derive(Serialize, ToSchema)]
struct SyncPickList {
    /// The assets whose reservation has not ended, including those at the event.
    reserved_asset_ids: Vec<Uuid>,
    bulk_models: Vec<SyncBulkModel>,
}

#[derive(Serialize, ToSchema)]
struct SyncBulkModel {
    model_id: Uuid,
    name: String,
    to_dispatch_count: i32,
    out_count: i32,
}

/// Returns the server's time, the folders, the current events and the open checks.
#[utoipa::path(get, path = "/sync/state", responses((status = OK, body = SyncState)))]
async fn get_sync_state(member: Member<can::Read>) -> ApiResult<Json<SyncState>> {
    let mut transaction = member.begin_read().await?;
    let company =
        sqlx::query!("SELECT revision, sync_epoch FROM companies WHERE id = $1", member.company_id)
            .fetch_one(&mut *transaction)
            .await?;
    let folders = sqlx::query_as!(SyncFolder, "SELECT id, name, parent_id FROM folders")
        .fetch_all(&mut *transaction)
        .await?;
    let events = sqlx::query_as!(
        SyncEvent,
        r#"SELECT id, name, venue, start_at, end_at, get_event_status(status, start_at) AS "status!: _",
                  md5(concat(
                    (SELECT sum(uuid_hash_extended(asset_id, 0)) FROM pick_items
                     WHERE event_id = current_events.id AND released_at IS NULL),
                    (SELECT string_agg(pick_quantities::text || models.name, '' ORDER BY model_id)
                     FROM pick_quantities JOIN models ON models.id = model_id
                     WHERE event_id = current_events.id))) AS "pick_list_hash!"
           FROM (SELECT * FROM events WHERE status NOT IN ('closed', 'cancelled')
                 ORDER BY status <> 'dispatched', greatest(start_at - now(), now() - end_at)
                 LIMIT $1) AS current_events
           ORDER BY start_at, id"#,
        MAX_CURRENT_EVENTS,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let open_check_ids = sqlx::query_scalar!("SELECT id FROM checks WHERE status = 'open'")
        .fetch_all(&mut *transaction)
        .await?;
    Ok(Json(SyncState {
        revision: company.revision,
        sync_epoch: company.sync_epoch,
        server_time: Utc::now(),
        folders,
        events,
        open_check_ids,
    }))
}

/// Returns the part of an event's pick list that the asset index does not have.
#[utoipa::path(get, path = "/sync/pick-lists/{event_id}", responses((status = OK, body = SyncPickList)))]
async fn get_sync_pick_list(
    member: Member<can::Read>,
    Path(event_id): Path<Uuid>,
) -> ApiResult<Json<SyncPickList>> {
    let mut transaction = member.begin_read().await?;
    let reserved_asset_ids = sqlx::query_scalar!(
        r#"SELECT ARRAY(SELECT asset_id FROM pick_items WHERE event_id = events.id AND released_at IS NULL)
                  AS "asset_ids!"
           FROM events WHERE id = $1"#,
        event_id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let bulk_models = sqlx::query_as!(
        SyncBulkModel,
        r#"SELECT model_id, name, greatest(out_quantity, 0) AS "out_count!",
                  greatest(picked_quantity - dispatched_quantity, 0) AS "to_dispatch_count!"
           FROM pick_quantities JOIN models ON models.id = model_id
           WHERE event_id = $1 ORDER BY name_key"#,
        event_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    Ok(Json(SyncPickList { reserved_asset_ids, bulk_models }))
}
