//! Adds and removes specific assets.

use std::collections::HashSet;

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::{Member, WriteTransaction, can};
use crate::error::ApiResult;
use crate::events::{EventWindow, fetch_open_event_window};
use crate::http::{Json, Path};
use crate::live::Topic;
use crate::values::ensure_max_items;

const MAX_ASSETS_PER_REQUEST: usize = 5000;

#[derive(Deserialize, Serialize, ToSchema)]
pub(super) struct PickItemsInput {
    #[schema(max_items = 5000)]
    asset_ids: Vec<Uuid>,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum PickRejectionReason {
    NotFound,
    Maintenance,
    Lost,
    /// On the pick list of an overlapping event, or out at one.
    Reserved,
}

#[derive(Serialize, ToSchema)]
pub struct PickRejection {
    pub asset_id: Uuid,
    pub reason: PickRejectionReason,
    #[schema(required)]
    pub asset_code: Option<String>,
    #[schema(required)]
    pub asset_name: Option<String>,
    /// The overlapping event that has reserved the asset.
    #[schema(required)]
    pub event_id: Option<Uuid>,
    #[schema(required)]
    pub event_name: Option<String>,
}

/// An asset that was already on the pick list is in neither list.
#[derive(Serialize, ToSchema)]
pub struct PickAddition {
    pub added_asset_ids: Vec<Uuid>,
    pub rejected: Vec<PickRejection>,
    pub revision: i64,
}

/// Adds assets to the pick list. A case brings its contents at every depth.
#[utoipa::path(post, path = "/events/{id}/pick-items", responses((status = OK, body = PickAddition)))]
pub(super) async fn add_pick_items(
    member: Member<can::EditPickLists>,
    Path(event_id): Path<Uuid>,
    Json(input): Json<PickItemsInput>,
) -> ApiResult<Json<PickAddition>> {
    ensure_max_items("asset_ids", &input.asset_ids, MAX_ASSETS_PER_REQUEST)?;
    let mut transaction = member.begin_create(&input).await?;
    let addition = add_to_pick_list(&mut transaction, event_id, &input.asset_ids).await?;
    transaction.commit(addition).await
}

#[derive(Deserialize, Serialize, ToSchema)]
pub(super) struct PickRemovalInput {
    #[serde(default)]
    #[schema(max_items = 5000)]
    asset_ids: Vec<Uuid>,
    /// Also removes every asset of this model.
    model_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub(super) struct PickRemoval {
    removed_asset_ids: Vec<Uuid>,
    revision: i64,
}

/// Removes assets from the pick list, each case with its contents. What has left stays listed.
#[utoipa::path(post, path = "/events/{id}/pick-items/remove", responses((status = OK, body = PickRemoval)))]
pub(super) async fn remove_pick_items(
    member: Member<can::EditPickLists>,
    Path(event_id): Path<Uuid>,
    Json(input): Json<PickRemovalInput>,
) -> ApiResult<Json<PickRemoval>> {
    ensure_max_items("asset_ids", &input.asset_ids, MAX_ASSETS_PER_REQUEST)?;
    let mut transaction = member.begin_write().await?;
    fetch_open_event_window(&mut transaction, event_id).await?;
    let removed_asset_ids = sqlx::query_scalar!(
        "WITH removable AS (
           -- OFFSET 0 forces a lookup by id, also without statistics.
           SELECT assets.id, model_id
           FROM pick_items, LATERAL (SELECT * FROM assets WHERE id = asset_id OFFSET 0) AS assets
           WHERE event_id = $1 AND released_at IS NULL AND current_event_id IS DISTINCT FROM $1),
         named AS (
           SELECT ARRAY(SELECT id FROM removable WHERE id = ANY ($2) OR model_id = $3) AS ids)
         DELETE FROM pick_items
         WHERE event_id = $1 AND asset_id IN (
           SELECT unnest(ids || list_case_contents(ids)) FROM named INTERSECT SELECT id FROM removable)
         RETURNING asset_id",
        event_id,
        &input.asset_ids,
        input.model_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    transaction.publish(Topic::PickListUpdated, &[event_id]);
    let removal = PickRemoval { removed_asset_ids, revision: transaction.revision };
    transaction.commit(removal).await
}

/// Reserves `asset_ids`, and the contents of the accepted cases among them, for an open event.
pub async fn add_to_pick_list(
    transaction: &mut WriteTransaction,
    event_id: Uuid,
    asset_ids: &[Uuid],
) -> ApiResult<PickAddition> {
    let window = fetch_open_event_window(transaction, event_id).await?;
    let mut rejected = list_rejections(transaction, event_id, window, asset_ids).await?;
    let mut accepted_ids = exclude_rejected(asset_ids, &rejected);

    let content_ids = sqlx::query_scalar!(
        r#"SELECT unnest(list_case_contents($1)) AS "id!" EXCEPT SELECT unnest($2::uuid[])"#,
        &accepted_ids,
        asset_ids,
    )
    .fetch_all(&mut **transaction)
    .await?;
    if !content_ids.is_empty() {
        let rejected_contents =
            list_rejections(transaction, event_id, window, &content_ids).await?;
        accepted_ids.extend(exclude_rejected(&content_ids, &rejected_contents));
        rejected.extend(rejected_contents);
    }

    let added_asset_ids = reserve_assets(transaction, event_id, &accepted_ids).await?;
    Ok(PickAddition { added_asset_ids, rejected, revision: transaction.revision })
}

/// Returns those of `asset_ids` that the event had not reserved yet. It checks nothing.
pub(super) async fn reserve_assets(
    transaction: &mut WriteTransaction,
    event_id: Uuid,
    asset_ids: &[Uuid],
) -> ApiResult<Vec<Uuid>> {
    let added_ids = sqlx::query_scalar!(
        "INSERT INTO pick_items (event_id, asset_id) SELECT DISTINCT $1::uuid, unnest($2::uuid[])
         ON CONFLICT (company_id, event_id, asset_id) DO UPDATE SET released_at = NULL
         WHERE pick_items.released_at IS NOT NULL
         RETURNING asset_id",
        event_id,
        asset_ids,
    )
    .fetch_all(&mut **transaction)
    .await?;
    transaction.publish(Topic::PickListUpdated, &[event_id]);
    Ok(added_ids)
}

async fn list_rejections(
    connection: &mut PgConnection,
    event_id: Uuid,
    window: EventWindow,
    asset_ids: &[Uuid],
) -> ApiResult<Vec<PickRejection>> {
    let rejections = sqlx::query_as!(
        PickRejection,
        r#"SELECT requested.id AS "asset_id!", asset.code AS "asset_code?", asset.name AS "asset_name?",
                  other.event_id AS "event_id?", other.event_name AS "event_name?",
                  CASE WHEN asset.status IS NULL THEN 'not_found'
                       WHEN asset.status IN ('maintenance', 'lost') THEN asset.status
                       ELSE 'reserved' END AS "reason!: _"
           FROM (SELECT DISTINCT unnest($2::uuid[]) AS id) AS requested
           LEFT JOIN LATERAL (
             SELECT code, name, status, current_event_id FROM assets
             WHERE id = requested.id AND deleted_at IS NULL LIMIT 1) AS asset ON true
           LEFT JOIN LATERAL (
             SELECT event_id, event_name FROM (
               SELECT event_id, event_name, start_at, end_at FROM reservations WHERE asset_id = requested.id
               UNION ALL
               SELECT id, name, start_at, end_at FROM events WHERE id = asset.current_event_id) AS claim
             WHERE event_id <> $1 AND start_at < $4 AND end_at > $3
             ORDER BY start_at LIMIT 1) AS other ON true
           WHERE asset.status IS NULL OR asset.status IN ('maintenance', 'lost')
              OR other.event_id IS NOT NULL
           ORDER BY asset.code"#,
        event_id,
        asset_ids,
        window.start_at,
        window.end_at,
    )
    .fetch_all(connection)
    .await?;
    Ok(rejections)
}

fn exclude_rejected(asset_ids: &[Uuid], rejections: &[PickRejection]) -> Vec<Uuid> {
    let rejected_ids: HashSet<_> = rejections.iter().map(|rejection| rejection.asset_id).collect();
    asset_ids.iter().copied().filter(|id| !rejected_ids.contains(id)).collect()
}
