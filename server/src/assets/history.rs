//! Reads an asset's history, and records edits in it.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json as Jsonb;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::Asset;
use crate::access::{Member, can};
use crate::error::ApiResult;
use crate::http::{Cursor, Json, Page, PageSize, Path, Query};
use crate::movements::ScanSource;
use crate::values::{PhotoUrl, Timestamp};

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum AssetHistoryType {
    Created,
    Moved,
    Dispatched,
    Returned,
    MaintenanceIn,
    MaintenanceOut,
    TagWritten,
    Lost,
    Found,
    Packed,
    Unpacked,
    Edited,
    Deleted,
}

#[derive(Deserialize, Serialize, ToSchema)]
pub struct AssetFieldChange {
    field: String,
    #[schema(required)]
    old_value: Option<String>,
    #[schema(required)]
    new_value: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct AssetHistoryEntry {
    id: i64,
    asset_id: Uuid,
    #[serde(rename = "type")]
    entry_type: AssetHistoryType,
    at: DateTime<Utc>,
    user_id: Uuid,
    /// `null` once the user has deleted their account.
    #[schema(required)]
    user_name: Option<String>,
    #[schema(required)]
    event_id: Option<Uuid>,
    #[schema(required)]
    event_name: Option<String>,
    #[schema(required)]
    check_id: Option<Uuid>,
    #[schema(required)]
    case_id: Option<Uuid>,
    #[schema(required)]
    case_name: Option<String>,
    /// How the asset was identified, or which kind of tag was written.
    #[schema(required)]
    source: Option<ScanSource>,
    #[schema(required)]
    note: Option<String>,
    #[schema(required)]
    photo_url: Option<PhotoUrl>,
    #[schema(value_type = Vec<AssetFieldChange>)]
    changes: Jsonb<Vec<AssetFieldChange>>,
    /// The change arrived after a newer one and did not take effect.
    is_superseded: bool,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AssetHistoryFilter {
    cursor: Option<Cursor>,
    limit: Option<PageSize>,
}

/// Lists the history of an asset, newest first. A deleted asset keeps its history.
#[utoipa::path(get, path = "/assets/{id}/history", params(AssetHistoryFilter), responses((status = OK, body = Page<AssetHistoryEntry>)))]
pub async fn list_asset_history(
    member: Member<can::Read>,
    Path(id): Path<Uuid>,
    Query(filter): Query<AssetHistoryFilter>,
) -> ApiResult<Json<Page<AssetHistoryEntry>>> {
    let page_size = filter.limit.unwrap_or_default();
    let (before_at, before_id) =
        Cursor::decode::<(Timestamp, i64)>(filter.cursor.as_ref())?.unzip();
    let mut transaction = member.begin_read().await?;
    sqlx::query!("SELECT id FROM assets WHERE id = $1", id).fetch_one(&mut *transaction).await?;
    let entries = sqlx::query_as!(
        AssetHistoryEntry,
        r#"SELECT id, asset_id, type AS "entry_type: _", at, user_id, event_id, check_id, case_id,
                  source AS "source: _", note, photo_id AS "photo_url: _", is_superseded,
                  coalesce(changes, '[]') AS "changes!: _",
                  (SELECT name FROM users WHERE id = entry.user_id) AS user_name,
                  (SELECT name FROM events WHERE id = entry.event_id) AS event_name,
                  (SELECT name FROM assets WHERE id = entry.case_id) AS case_name
           FROM asset_history entry
           WHERE asset_id = $1 AND ($2::timestamptz IS NULL OR (at, id) < ($2, $3))
           ORDER BY at DESC, id DESC LIMIT $4"#,
        id,
        before_at.map(Timestamp::get),
        before_id,
        page_size.fetch_count(),
    )
    .fetch_all(&mut *transaction)
    .await?;
    Ok(Json(Page::new(entries, page_size, |entry| (entry.at, entry.id))))
}

/// The name of a field in [`AssetFieldChange`], and the function that reads its value.
type Field = (&'static str, fn(&Asset) -> Option<String>);

const DETAIL_FIELDS: &[Field] = &[
    ("name", |asset| Some(asset.name.clone())),
    ("code", |asset| Some(asset.code.clone())),
    ("model", |asset| Some(asset.model.clone())),
    ("folder", |asset| asset.folder_name.clone()),
    ("serial", |asset| asset.serial.clone()),
    ("shelf_location", |asset| Some(asset.shelf_location.clone()).filter(|text| !text.is_empty())),
    ("dmx_universe", |asset| asset.dmx_universe.map(|number| number.to_string())),
    ("dmx_address", |asset| asset.dmx_address.map(|number| number.to_string())),
    ("dmx_footprint", |asset| asset.dmx_footprint.map(|number| number.to_string())),
    ("is_case", |asset| Some(asset.is_case.to_string())),
    ("photo_url", |asset| asset.own_photo_url.map(String::from)),
];
const RFID_FIELDS: &[Field] =
    &[("rfid_epc", |asset| asset.rfid_epc.clone()), ("rfid_tid", |asset| asset.rfid_tid.clone())];
const NFC_FIELDS: &[Field] = &[("nfc_uid", |asset| asset.nfc_uid.clone())];

/// The fields that one history entry covers.
#[derive(Clone, Copy, PartialEq)]
pub enum FieldGroup {
    Details,
    RfidTag,
    NfcTag,
}

impl FieldGroup {
    pub const ALL: [Self; 3] = [Self::Details, Self::RfidTag, Self::NfcTag];

    pub fn list_changes(self, before: &Asset, after: &Asset) -> Vec<AssetFieldChange> {
        let fields = match self {
            Self::Details => DETAIL_FIELDS,
            Self::RfidTag => RFID_FIELDS,
            Self::NfcTag => NFC_FIELDS,
        };
        fields
            .iter()
            .map(|(field, get_value)| AssetFieldChange {
                field: (*field).to_owned(),
                old_value: get_value(before),
                new_value: get_value(after),
            })
            .filter(|change| change.old_value != change.new_value)
            .collect()
    }

    pub async fn record_changes(
        self,
        connection: &mut PgConnection,
        asset_id: Uuid,
        changes: &[AssetFieldChange],
    ) -> ApiResult<()> {
        let (entry_type, source) = match self {
            Self::Details => (AssetHistoryType::Edited, None),
            Self::RfidTag => (AssetHistoryType::TagWritten, Some(ScanSource::Rfid)),
            Self::NfcTag => (AssetHistoryType::TagWritten, Some(ScanSource::Nfc)),
        };
        sqlx::query!(
            "INSERT INTO asset_history (asset_id, type, source, changes) VALUES ($1, $2, $3, $4)",
            asset_id,
            entry_type as _,
            source as _,
            Jsonb(changes) as _,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
