use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::{Member, can};
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::values::PhotoUrl;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum AssetStatus {
    Warehouse,
    Event,
    Maintenance,
    Lost,
}

impl AssetStatus {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::Warehouse => "warehouse",
            Self::Event => "event",
            Self::Maintenance => "maintenance",
            Self::Lost => "lost",
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct Asset {
    pub id: Uuid,
    pub name: String,
    pub code: String,
    pub model: String,
    pub model_id: Uuid,
    #[schema(required)]
    pub folder_id: Option<Uuid>,
    #[schema(required)]
    pub folder_name: Option<String>,
    #[schema(required)]
    pub serial: Option<String>,
    #[schema(required)]
    pub rfid_epc: Option<String>,
    #[schema(required)]
    pub rfid_tid: Option<String>,
    #[schema(required)]
    pub nfc_uid: Option<String>,
    #[schema(required)]
    pub dmx_universe: Option<i32>,
    #[schema(required)]
    pub dmx_address: Option<i32>,
    #[schema(required)]
    pub dmx_footprint: Option<i32>,
    pub shelf_location: String,
    /// The asset's own photo, or else its model's.
    #[schema(required)]
    pub photo_url: Option<PhotoUrl>,
    #[schema(required)]
    pub own_photo_url: Option<PhotoUrl>,
    pub is_case: bool,
    #[schema(required)]
    pub parent_case_id: Option<Uuid>,
    #[schema(required)]
    pub parent_case_name: Option<String>,
    #[schema(required)]
    pub parent_case_code: Option<String>,
    pub status: AssetStatus,
    #[schema(required)]
    pub status_note: Option<String>,
    #[schema(required)]
    pub status_observed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub current_event_id: Option<Uuid>,
    #[schema(required)]
    pub current_event_name: Option<String>,
    pub updated_at: DateTime<Utc>,
    pub revision: i64,
}

#[utoipa::path(get, path = "/assets/{id}", responses((status = OK, body = Asset)))]
pub async fn get_asset(member: Member<can::Read>, Path(id): Path<Uuid>) -> ApiResult<Json<Asset>> {
    let mut transaction = member.begin_read().await?;
    Ok(Json(fetch_asset(&mut transaction, id).await?))
}

pub async fn fetch_asset(connection: &mut PgConnection, id: Uuid) -> ApiResult<Asset> {
    fetch_assets(connection, &[id]).await?.pop().ok_or(ApiError::NotFound)
}

/// Returns the assets in the order of `ids`, without those that are unknown or deleted.
pub async fn fetch_assets(connection: &mut PgConnection, ids: &[Uuid]) -> ApiResult<Vec<Asset>> {
    let assets = sqlx::query_as!(
        Asset,
        r#"SELECT id, name, code, model, model_id, folder_id, serial, rfid_epc, rfid_tid, nfc_uid,
                  dmx_universe, dmx_address, dmx_footprint, shelf_location, is_case, parent_case_id,
                  status AS "status: _", status_note, status_observed_at, current_event_id,
                  updated_at, revision, photo_id AS "own_photo_url: _",
                  coalesce(photo_id, (SELECT photo_id FROM models WHERE id = asset.model_id)) AS "photo_url: _",
                  (SELECT name FROM folders WHERE id = asset.folder_id) AS folder_name,
                  (SELECT name FROM assets WHERE id = asset.parent_case_id) AS parent_case_name,
                  (SELECT code FROM assets WHERE id = asset.parent_case_id) AS parent_case_code,
                  (SELECT name FROM events WHERE id = asset.current_event_id) AS current_event_name
           FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (asset_id, asset_index)
           JOIN assets asset ON id = asset_id
           WHERE deleted_at IS NULL
           ORDER BY asset_index"#,
        ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(assets)
}
