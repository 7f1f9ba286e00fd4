use serde::Serialize;
use sqlx::types::Json;
use uuid::Uuid;

use super::{AssetRecord, AssetRecords};
use crate::access::WriteTransaction;
use crate::assets::{AssetStatus, DmxPatch, build_code_key};
use crate::error::ApiResult;
use crate::imports::CHUNK_SIZE;
use crate::imports::progress::ProgressReporter;
use crate::live::Topic;
use crate::models::ModelReference;
use crate::planner_statistics::refresh_statistics;

#[derive(Serialize)]
struct NewAsset<'a> {
    id: Uuid,
    folder_id: Option<Uuid>,
    model_id: Uuid,
    model: &'a str,
    name: &'a str,
    code: &'a str,
    code_key: String,
    serial: Option<&'a str>,
    rfid_epc: Option<&'a str>,
    rfid_tid: Option<&'a str>,
    nfc_uid: Option<&'a str>,
    #[serde(flatten)]
    dmx: Option<DmxPatch>,
    shelf_location: &'a str,
    is_case: bool,
    parent_case_id: Option<Uuid>,
    status: AssetStatus,
    status_note: Option<&'a str>,
}

impl AssetRecords {
    pub(super) async fn save_assets(
        &self,
        transaction: &mut WriteTransaction,
        models: &[ModelReference],
        progress: &mut ProgressReporter<'_>,
    ) -> ApiResult<()> {
        let mut assets: Vec<_> = self.assets.iter().filter(|asset| !asset.is_existing).collect();
        // A case must be stored no later than the chunk that holds its contents.
        assets.sort_by_key(|asset| asset.case_depth);
        let ids: Vec<_> = assets.iter().map(|asset| asset.id).collect();

        // The foreign key checks of each insert look up rows that only this transaction can analyse.
        refresh_statistics(&mut **transaction).await?;
        for (chunk_index, chunk) in assets.chunks(CHUNK_SIZE).enumerate() {
            let rows: Vec<_> = chunk.iter().map(|asset| self.build_row(asset, models)).collect();
            insert_assets(transaction, &rows).await?;
            refresh_statistics(&mut **transaction).await?;
            insert_history(transaction, &ids[chunk_index * CHUNK_SIZE..][..chunk.len()]).await?;
            progress.advance(chunk.len()).await;
        }
        if !ids.is_empty() {
            transaction.publish(Topic::AssetUpdated, &ids);
        }
        Ok(())
    }

    fn build_row<'a>(&self, asset: &'a AssetRecord, models: &'a [ModelReference]) -> NewAsset<'a> {
        let model = &models[asset.model_index];
        let code = asset.code.as_deref().expect("matching gives every new asset a code");
        let [rfid_epc, rfid_tid, nfc_uid] = asset.tags.each_ref().map(Option::as_deref);
        NewAsset {
            id: asset.id,
            folder_id: self.folders.get_id(asset.folder_index),
            model_id: model.id,
            model: &model.name,
            name: asset.name.as_deref().unwrap_or(&model.name),
            code,
            code_key: build_code_key(code),
            serial: asset.serial.as_deref(),
            rfid_epc,
            rfid_tid,
            nfc_uid,
            dmx: asset.dmx,
            shelf_location: &asset.shelf_location,
            is_case: asset.is_case,
            parent_case_id: asset.case_index.map(|index| self.assets[index].id),
            status: asset.status,
            status_note: asset.status_note.as_deref(),
        }
    }
}

async fn insert_assets(transaction: &mut WriteTransaction, rows: &[NewAsset<'_>]) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO assets (
           id, folder_id, model_id, model, name, code, code_key, serial, rfid_epc, rfid_tid, nfc_uid,
           dmx_universe, dmx_address, dmx_footprint, shelf_location, is_case, parent_case_id, status,
           status_note)
         SELECT * FROM jsonb_to_recordset($1) AS asset (
           id uuid, folder_id uuid, model_id uuid, model text, name text, code text, code_key text,
           serial text, rfid_epc text, rfid_tid text, nfc_uid text, universe integer, address integer,
           footprint integer, shelf_location text, is_case boolean, parent_case_id uuid, status text,
           status_note text)",
        Json(rows) as _,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

async fn insert_history(transaction: &mut WriteTransaction, asset_ids: &[Uuid]) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO asset_history (asset_id, type) SELECT unnest($1::uuid[]), 'created'",
        asset_ids,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}
