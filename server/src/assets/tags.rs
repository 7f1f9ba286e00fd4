//! Attaches RFID and NFC tags to assets.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::history::FieldGroup;
use super::identifiers::{Identifiers, ensure_no_holders};
use super::{Asset, HexTag, fetch_asset};
use crate::access::{Member, WriteTransaction, can};
use crate::error::ApiResult;
use crate::http::{Json, Path};
use crate::live::Topic;

#[derive(Deserialize, Serialize, ToSchema)]
pub struct RfidTagInput {
    /// `null` removes the tag. The field is required, so that a misspelt one removes nothing.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    rfid_epc: Option<HexTag>,
    /// The chip's TID, when a read-back confirmed it.
    rfid_tid: Option<HexTag>,
    /// Removes the tag from the asset that has it.
    #[serde(default)]
    take_over: bool,
}

#[derive(Deserialize, Serialize, ToSchema)]
pub struct NfcTagInput {
    /// `null` removes the tag. The field is required, so that a misspelt one removes nothing.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    nfc_uid: Option<HexTag>,
    /// Removes the tag from the asset that has it.
    #[serde(default)]
    take_over: bool,
}

/// Sets, replaces or removes the RFID tag. A 409 `tag_in_use` names the holder in `details`.
#[utoipa::path(put, path = "/assets/{id}/rfid-tag", responses((status = OK, body = Asset)))]
pub async fn set_asset_rfid_tag(
    member: Member<can::ManageAssets>,
    Path(id): Path<Uuid>,
    Json(input): Json<RfidTagInput>,
) -> ApiResult<Json<Asset>> {
    let mut transaction = member.begin_create(&input).await?;
    let rfid_epc = input.rfid_epc.as_deref();
    let rfid_tid = rfid_epc.and(input.rfid_tid.as_deref());
    let tag = Identifiers { rfid_epc, rfid_tid, ..Default::default() };
    let asset =
        assign_tag(&mut transaction, id, FieldGroup::RfidTag, &tag, input.take_over).await?;
    transaction.commit(asset).await
}

/// Sets, replaces or removes the NFC tag. A 409 `tag_in_use` names the holder in `details`.
#[utoipa::path(put, path = "/assets/{id}/nfc-tag", responses((status = OK, body = Asset)))]
pub async fn set_asset_nfc_tag(
    member: Member<can::ManageAssets>,
    Path(id): Path<Uuid>,
    Json(input): Json<NfcTagInput>,
) -> ApiResult<Json<Asset>> {
    let mut transaction = member.begin_create(&input).await?;
    let tag = Identifiers { nfc_uid: input.nfc_uid.as_deref(), ..Default::default() };
    let asset = assign_tag(&mut transaction, id, FieldGroup::NfcTag, &tag, input.take_over).await?;
    transaction.commit(asset).await
}

async fn assign_tag(
    transaction: &mut WriteTransaction,
    asset_id: Uuid,
    group: FieldGroup,
    tag: &Identifiers<'_>,
    can_take_over: bool,
) -> ApiResult<Asset> {
    let holders = tag.list_holders(transaction, asset_id).await?;
    if !can_take_over {
        ensure_no_holders(&holders)?;
    }
    // There are at most two holders: one of the EPC and one of the TID.
    for holder in holders {
        save_tag(transaction, holder.id, group, &Identifiers::default()).await?;
    }
    save_tag(transaction, asset_id, group, tag).await
}

async fn save_tag(
    transaction: &mut WriteTransaction,
    asset_id: Uuid,
    group: FieldGroup,
    tag: &Identifiers<'_>,
) -> ApiResult<Asset> {
    let before = fetch_asset(transaction, asset_id).await?;
    sqlx::query!(
        "UPDATE assets
         SET rfid_epc = CASE WHEN $2 THEN $3 ELSE rfid_epc END,
             rfid_tid = CASE WHEN $2 THEN $4 ELSE rfid_tid END,
             nfc_uid = CASE WHEN $2 THEN nfc_uid ELSE $5 END,
             updated_at = now(), revision = get_write_revision()
         WHERE id = $1",
        asset_id,
        group == FieldGroup::RfidTag,
        tag.rfid_epc,
        tag.rfid_tid,
        tag.nfc_uid,
    )
    .execute(&mut **transaction)
    .await?;
    let after = fetch_asset(transaction, asset_id).await?;
    let changes = group.list_changes(&before, &after);
    // Writing the same tag again changes no value, but is still a write.
    if !changes.is_empty() || tag.rfid_epc.or(tag.nfc_uid).is_some() {
        group.record_changes(transaction, asset_id, &changes).await?;
    }
    transaction.publish(Topic::AssetUpdated, &[asset_id]);
    Ok(after)
}
