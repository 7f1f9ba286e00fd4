use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::history::FieldGroup;
use super::identifiers::{Identifiers, ensure_no_holders};
use super::{Asset, AssetCode, AssetStatus, DmxPatch, HexTag, build_code_key, fetch_asset};
use crate::access::{Member, WriteResult, WriteTransaction, can};
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::http::{Json, Path, Query};
use crate::live::Topic;
use crate::models::find_or_create_tagged_model;
use crate::problem;
use crate::values::{ExpectedRevision, Name, PhotoUrl, ShortText, ensure_max_items};

const MAX_ASSETS_PER_FOLDER_MOVE: usize = 5000;

#[derive(Deserialize, Serialize, ToSchema)]
pub struct AssetInput {
    /// A new name creates the model.
    model: Name,
    /// Defaults to the model's name.
    name: Option<Name>,
    code: AssetCode,
    folder_id: Option<Uuid>,
    serial: Option<ShortText>,
    #[serde(default)]
    shelf_location: ShortText,
    dmx: Option<DmxPatch>,
    #[serde(default)]
    is_case: bool,
    /// Without one, the asset shows its model's photo.
    photo_url: Option<PhotoUrl>,
    rfid_epc: Option<HexTag>,
    rfid_tid: Option<HexTag>,
    nfc_uid: Option<HexTag>,
}

/// A 409 `code_in_use` or `tag_in_use` names the holder in `details`.
#[utoipa::path(post, path = "/assets", responses((status = OK, body = Asset)))]
pub async fn create_asset(
    member: Member<can::ManageAssets>,
    Json(input): Json<AssetInput>,
) -> ApiResult<Json<Asset>> {
    let mut transaction = member.begin_create(&input).await?;
    let asset = save_asset(&mut transaction, Uuid::now_v7(), &input).await?;
    sqlx::query!("INSERT INTO asset_history (asset_id, type) VALUES ($1, 'created')", asset.id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit(asset).await
}

/// Replaces the asset's fields, tags included. The status changes through `POST /assets/moves`.
#[utoipa::path(put, path = "/assets/{id}", params(ExpectedRevision), responses((status = OK, body = Asset)))]
pub async fn update_asset(
    member: Member<can::ManageAssets>,
    Path(id): Path<Uuid>,
    Query(expected): Query<ExpectedRevision>,
    Json(input): Json<AssetInput>,
) -> ApiResult<Json<Asset>> {
    let mut transaction = member.begin_write().await?;
    let before = fetch_asset(&mut transaction, id).await?;
    expected.ensure_matches(before.revision)?;
    if before.is_case && !input.is_case {
        ensure_case_is_empty(&mut transaction, id).await?;
    }
    let after = save_asset(&mut transaction, id, &input).await?;
    for group in FieldGroup::ALL {
        let changes = group.list_changes(&before, &after);
        if !changes.is_empty() {
            group.record_changes(&mut transaction, id, &changes).await?;
        }
    }
    transaction.commit(after).await
}

/// Hides the asset and frees its code and tags. It leaves its pick lists, and a case is unpacked.
#[utoipa::path(delete, path = "/assets/{id}", responses((status = OK, body = WriteResult)))]
pub async fn delete_asset(
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<WriteResult>> {
    let mut transaction = member.begin_write().await?;
    let asset = fetch_asset(&mut transaction, id).await?;
    if asset.status == AssetStatus::Event {
        let event_name = asset.current_event_name.unwrap_or_default();
        return Err(ApiError::Conflict(problem!("asset_is_at_event", event = event_name)));
    }
    let affected = sqlx::query!(
        r#"WITH deleted AS (
             UPDATE assets
             SET deleted_at = now(), folder_id = NULL, parent_case_id = NULL,
                 updated_at = now(), revision = get_write_revision()
             WHERE id = $1),
           unpacked AS (
             UPDATE assets SET parent_case_id = NULL, updated_at = now(), revision = get_write_revision()
             WHERE parent_case_id = $1 RETURNING id),
           unlisted AS (
             DELETE FROM pick_items WHERE asset_id = $1 AND released_at IS NULL RETURNING event_id),
           recorded AS (
             INSERT INTO asset_history (asset_id, type, case_id)
             SELECT id, 'unpacked', $1 FROM unpacked UNION ALL SELECT $1, 'deleted', NULL
             RETURNING asset_id)
           SELECT ARRAY(SELECT asset_id FROM recorded) AS "asset_ids!",
                  ARRAY(SELECT event_id FROM unlisted) AS "event_ids!""#,
        id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.publish(Topic::AssetUpdated, &affected.asset_ids);
    if !affected.event_ids.is_empty() {
        transaction.publish(Topic::PickListUpdated, &affected.event_ids);
    }
    transaction.commit_without_record().await
}

#[derive(Deserialize, ToSchema)]
pub struct FolderMoveInput {
    asset_ids: Vec<Uuid>,
    /// `null` takes the assets out of their folders.
    folder_id: Option<Uuid>,
}

/// Puts up to 5,000 assets in one folder. An unknown asset answers 404 and moves none.
#[utoipa::path(post, path = "/assets/folder-moves", responses((status = OK, body = WriteResult)))]
pub async fn move_assets_to_folder(
    member: Member<can::ManageAssets>,
    Json(mut input): Json<FolderMoveInput>,
) -> ApiResult<Json<WriteResult>> {
    ensure_max_items("asset_ids", &input.asset_ids, MAX_ASSETS_PER_FOLDER_MOVE)?;
    input.asset_ids.sort_unstable();
    input.asset_ids.dedup();
    let mut transaction = member.begin_write().await?;
    let found_count = sqlx::query_scalar!(
        r#"WITH found AS MATERIALIZED (
             SELECT id, folder_id FROM assets WHERE id = ANY ($1) AND deleted_at IS NULL),
           moved AS (
             UPDATE assets SET folder_id = $2, updated_at = now(), revision = get_write_revision()
             WHERE id = ANY (ARRAY(SELECT id FROM found WHERE folder_id IS DISTINCT FROM $2))),
           recorded AS (
             INSERT INTO asset_history (asset_id, type, changes)
             SELECT id, 'edited', jsonb_build_array(jsonb_build_object(
                      'field', 'folder',
                      'old_value', (SELECT name FROM folders WHERE id = found.folder_id),
                      'new_value', (SELECT name FROM folders WHERE id = $2)))
             FROM found WHERE folder_id IS DISTINCT FROM $2)
           SELECT count(*) AS "found_count!" FROM found"#,
        &input.asset_ids,
        input.folder_id,
    )
    .fetch_one(&mut *transaction)
    .await
    .on_missing_reference("folder_asset_counts_folder_fkey")?;
    if found_count as usize != input.asset_ids.len() {
        return Err(ApiError::NotFound);
    }
    transaction.publish(Topic::AssetUpdated, &input.asset_ids);
    transaction.commit_without_record().await
}

async fn save_asset(
    transaction: &mut WriteTransaction,
    id: Uuid,
    input: &AssetInput,
) -> ApiResult<Asset> {
    if input.dmx.is_some_and(|patch| !patch.fits_in_universe()) {
        return Err(ApiError::Invalid(problem!("dmx_spans_universes").on_field("dmx.address")));
    }
    let identifiers = Identifiers {
        code: Some(&input.code),
        rfid_epc: input.rfid_epc.as_deref(),
        rfid_tid: input.rfid_tid.as_deref(),
        nfc_uid: input.nfc_uid.as_deref(),
    };
    ensure_no_holders(&identifiers.list_holders(transaction, id).await?)?;
    let model = find_or_create_tagged_model(transaction, &input.model).await?;
    sqlx::query!(
        "INSERT INTO assets (id, model_id, model, name, code, code_key, folder_id, serial,
                             shelf_location, dmx_universe, dmx_address, dmx_footprint, is_case,
                             photo_id, rfid_epc, rfid_tid, nfc_uid)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
         ON CONFLICT (company_id, id) DO UPDATE
         SET model_id = $2, model = $3, name = $4, code = $5, code_key = $6, folder_id = $7,
             serial = $8, shelf_location = $9, dmx_universe = $10, dmx_address = $11,
             dmx_footprint = $12, is_case = $13, photo_id = $14, rfid_epc = $15, rfid_tid = $16,
             nfc_uid = $17, updated_at = now(), revision = get_write_revision()",
        id,
        model.id,
        model.name,
        input.name.as_deref().unwrap_or(&model.name),
        &*input.code,
        build_code_key(&input.code),
        input.folder_id,
        input.serial.as_deref().filter(|serial| !serial.is_empty()),
        &*input.shelf_location,
        input.dmx.map(|patch| patch.universe.get()),
        input.dmx.map(|patch| patch.address.get()),
        input.dmx.map(|patch| patch.footprint.get()),
        input.is_case,
        input.photo_url.map(PhotoUrl::media_id),
        identifiers.rfid_epc,
        identifiers.rfid_tid,
        identifiers.nfc_uid,
    )
    .execute(&mut **transaction)
    .await
    .on_missing_reference("folder_asset_counts_folder_fkey")
    .on_missing_reference("assets_photo_fkey")?;
    transaction.publish(Topic::AssetUpdated, &[id]);
    fetch_asset(transaction, id).await
}

async fn ensure_case_is_empty(connection: &mut PgConnection, case_id: Uuid) -> ApiResult<()> {
    let content = sqlx::query!("SELECT id FROM assets WHERE parent_case_id = $1 LIMIT 1", case_id)
        .fetch_optional(connection)
        .await?;
    match content {
        Some(_) => Err(ApiError::Conflict(problem!("case_has_contents").on_field("is_case"))),
        None => Ok(()),
    }
}
