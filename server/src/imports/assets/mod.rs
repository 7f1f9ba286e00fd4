//! A row of an asset file is one asset, a quantity of a bulk model, a model alone or a folder alone.

mod folders;
mod matching;
mod models;
mod parse;
mod save;

use std::collections::HashMap;

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use self::folders::FolderTree;
pub use self::folders::format_folder_segment;
use self::models::ModelList;
use super::fields::ImportField;
use super::progress::ProgressReporter;
use super::row::ErrorList;
use super::{Import, ImportTotals};
use crate::access::WriteTransaction;
use crate::assets::{AssetCode, AssetStatus, DmxPatch, HexTag};
use crate::error::ApiResult;
use crate::values::{LongText, Money, Name, ShortText};

/// The order of [`AssetRecord::tags`].
const TAG_FIELDS: [ImportField; 3] =
    [ImportField::RfidEpc, ImportField::RfidTid, ImportField::NfcUid];

#[derive(Default)]
pub struct AssetRecords {
    assets: Vec<AssetRecord>,
    models: ModelList,
    folders: FolderTree,
    asset_indexes_by_code_key: HashMap<String, usize>,
    asset_indexes_by_tag: [HashMap<String, usize>; 3],
    /// The index of each packed asset, and the code of its case.
    case_codes: Vec<(usize, AssetCode)>,
    first_rows: Vec<RowReference>,
    /// The row, model index and quantity of each tagged row that has a quantity and no identifier.
    stated_stocks: Vec<(u32, usize, usize)>,
}

struct AssetRecord {
    row: u32,
    id: Uuid,
    is_existing: bool,
    model_index: usize,
    folder_index: Option<usize>,
    /// Generated for a new asset whose row has none.
    code: Option<AssetCode>,
    /// Defaults to the model's name.
    name: Option<Name>,
    serial: Option<ShortText>,
    tags: [Option<HexTag>; 3],
    dmx: Option<DmxPatch>,
    shelf_location: ShortText,
    status: AssetStatus,
    status_note: Option<LongText>,
    is_case: bool,
    case_index: Option<usize>,
    /// The number of cases around the asset.
    case_depth: usize,
}

/// The records that one row of the file filled.
struct RowReference {
    row: u32,
    model_index: usize,
    asset_index: Option<usize>,
    bulk_quantity: Option<i32>,
}

#[derive(Serialize, ToSchema)]
pub struct ImportedAssetRow {
    row: u32,
    /// The company already has this asset or, for a row that is no asset, this model.
    is_existing: bool,
    #[schema(required)]
    code: Option<String>,
    name: String,
    model: String,
    /// The names from the top-level folder down.
    folder_path: Vec<String>,
    #[schema(required)]
    serial: Option<String>,
    /// Set for a model that is counted by quantity.
    #[schema(required)]
    bulk_quantity: Option<i32>,
    #[schema(required)]
    day_rate: Option<Money>,
}

impl Import for AssetRecords {
    type PreviewRow = ImportedAssetRow;

    async fn match_existing(
        &mut self,
        connection: &mut PgConnection,
        errors: &mut ErrorList,
    ) -> ApiResult<ImportTotals> {
        let mut totals = ImportTotals::default();
        self.folders.match_existing(connection, &mut totals).await?;
        self.models.match_existing(connection, errors, &mut totals).await?;
        self.match_existing_assets(connection, errors, &mut totals).await?;
        Ok(totals)
    }

    fn list_preview_rows(&self) -> Vec<ImportedAssetRow> {
        let build_row = |reference: &RowReference| {
            let model = self.models.get(reference.model_index);
            let asset = reference.asset_index.map(|index| &self.assets[index]);
            let name = asset.and_then(|asset| asset.name.as_ref()).unwrap_or(&model.name);
            ImportedAssetRow {
                row: reference.row,
                is_existing: asset.map_or(model.stored_id.is_some(), |asset| asset.is_existing),
                code: asset.and_then(|asset| asset.code.as_deref()).map(str::to_owned),
                name: name.to_string(),
                model: model.name.to_string(),
                folder_path: self.folders.list_path(asset.and_then(|asset| asset.folder_index)),
                serial: asset.and_then(|asset| asset.serial.as_deref()).map(str::to_owned),
                bulk_quantity: reference.bulk_quantity,
                day_rate: model.details.day_rate,
            }
        };
        self.first_rows.iter().map(build_row).collect()
    }

    async fn save(
        self,
        transaction: &mut WriteTransaction,
        progress: &mut ProgressReporter<'_>,
    ) -> ApiResult<()> {
        self.folders.save(transaction).await?;
        let models = self.models.save(transaction).await?;
        self.save_assets(transaction, &models, progress).await
    }
}
