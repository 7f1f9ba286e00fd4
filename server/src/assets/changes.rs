//! The feed from which a device builds and updates its asset index.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::AssetStatus;
use crate::access::{Member, can};
use crate::error::ApiResult;
use crate::http::{Cursor, Json, Page, PageSize, Query};
use crate::values::PhotoUrl;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AssetChangeFilter {
    /// The `revision` of the last page of the previous catch-up. Omit it to load every asset.
    since_revision: Option<i64>,
    /// Takes precedence over `since_revision`.
    cursor: Option<Cursor>,
    limit: Option<PageSize>,
}

/// The current state of one asset. A field without a value is omitted.
#[derive(Serialize, ToSchema)]
struct AssetChange {
    id: Uuid,
    revision: i64,
    is_deleted: bool,
    name: String,
    code: String,
    model: String,
    model_id: Uuid,
    status: AssetStatus,
    is_case: bool,
    #[serde(skip_serializing_if = "Option::is_none")]
    folder_id: Option<Uuid>,
    #[serde(skip_serializing_if = "Option::is_none")]
    serial: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    rfid_epc: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    rfid_tid: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    nfc_uid: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    status_note: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    status_observed_at: Option<DateTime<Utc>>,
    #[serde(skip_serializing_if = "Option::is_none")]
    current_event_id: Option<Uuid>,
    #[serde(skip_serializing_if = "Option::is_none")]
    parent_case_id: Option<Uuid>,
    #[serde(skip_serializing_if = "Option::is_none")]
    shelf_location: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    dmx_universe: Option<i32>,
    #[serde(skip_serializing_if = "Option::is_none")]
    dmx_address: Option<i32>,
    #[serde(skip_serializing_if = "Option::is_none")]
    dmx_footprint: Option<i32>,
    /// The asset's own photo, or else its model's.
    #[serde(skip_serializing_if = "Option::is_none")]
    photo_url: Option<PhotoUrl>,
}

#[derive(Serialize, ToSchema)]
pub struct AssetChangePage {
    items: Vec<AssetChange>,
    /// `null` on the last page, after which the device has every change up to `revision`.
    #[schema(required)]
    next_cursor: Option<Cursor>,
    /// The company's revision in the snapshot that this page was read from.
    revision: i64,
    /// A device discards its index when this differs from the value that it stored.
    sync_epoch: Uuid,
}

/// Lists the assets that changed, deleted ones included, by revision and id.
#[utoipa::path(get, path = "/assets/changes", params(AssetChangeFilter), responses((status = OK, body = AssetChangePage)))]
pub async fn list_asset_changes(
    member: Member<can::Read>,
    Query(filter): Query<AssetChangeFilter>,
) -> ApiResult<Json<AssetChangePage>> {
    let page_size = filter.limit.unwrap_or_default();
    let (after_revision, after_id) = Cursor::decode::<(i64, Uuid)>(filter.cursor.as_ref())?
        .unwrap_or((filter.since_revision.unwrap_or(-1), Uuid::max()));
    let mut transaction = member.begin_read().await?;
    let company =
        sqlx::query!("SELECT revision, sync_epoch FROM companies WHERE id = $1", member.company_id)
            .fetch_one(&mut *transaction)
            .await?;
    let changes = sqlx::query_as!(
        AssetChange,
        r#"SELECT id, revision, deleted_at IS NOT NULL AS "is_deleted!", name, code, model, model_id,
                  status AS "status: _", is_case, folder_id, serial, rfid_epc, rfid_tid, nfc_uid,
                  status_note, status_observed_at, current_event_id, parent_case_id,
                  nullif(shelf_location, '') AS shelf_location, dmx_universe, dmx_address, dmx_footprint,
                  coalesce(photo_id, (SELECT photo_id FROM models WHERE id = assets.model_id)) AS "photo_url: _"
           FROM assets WHERE (revision, id) > ($1, $2)
           ORDER BY revision, id LIMIT $3"#,
        after_revision,
        after_id,
        page_size.fetch_count(),
    )
    .fetch_all(&mut *transaction)
    .await?;
    let Page { items, next_cursor } =
        Page::new(changes, page_size, |change| (change.revision, change.id));
    Ok(Json(AssetChangePage {
        items,
        next_cursor,
        revision: company.revision,
        sync_epoch: company.sync_epoch,
    }))
}
