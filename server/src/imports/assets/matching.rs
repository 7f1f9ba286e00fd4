//! Finds the rows whose assets the company already has, so that a repeated import adds nothing.
//! A row is recognised by its code, else by a tag, else by its model and serial.

use std::collections::HashMap;

use futures_util::TryStreamExt;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{AssetRecords, TAG_FIELDS};
use crate::assets::AssetCode;
use crate::error::ApiResult;
use crate::imports::ImportTotals;
use crate::imports::fields::ImportField;
use crate::imports::row::ErrorList;
use crate::translate;

const GENERATED_CODE_PREFIX: &str = "IMP-";

struct StoredAsset {
    code: String,
    code_key: String,
    name: String,
    model_id: Uuid,
    serial: Option<String>,
    rfid_epc: Option<String>,
    rfid_tid: Option<String>,
    nfc_uid: Option<String>,
}

impl AssetRecords {
    /// Reads all of the company's assets once, which no state of the planner statistics makes slow.
    pub(super) async fn match_existing_assets(
        &mut self,
        connection: &mut PgConnection,
        errors: &mut ErrorList,
        totals: &mut ImportTotals,
    ) -> ApiResult<()> {
        let mut unidentified_indexes = self.group_unidentified_assets();
        let file_code_keys = self.asset_indexes_by_code_key.keys();
        let mut last_code_number = file_code_keys.filter_map(|key| parse_code_number(key)).max();
        let mut stored_assets = sqlx::query_as!(
            StoredAsset,
            "SELECT code, code_key, name, model_id, serial, rfid_epc, rfid_tid, nfc_uid
             FROM assets WHERE deleted_at IS NULL",
        )
        .fetch(connection);
        while let Some(stored) = stored_assets.try_next().await? {
            last_code_number = last_code_number.max(parse_code_number(&stored.code_key));
            let index = self.find_by_identifier(&stored, errors).or_else(|| {
                unidentified_indexes.get_mut(&(stored.model_id, stored.serial.clone()))?.pop()
            });
            if let Some(asset) = index.map(|index| &mut self.assets[index]) {
                asset.is_existing = true;
                totals.existing_count += 1;
            }
        }
        totals.new_count = self.assets.len() - totals.existing_count;
        totals.generated_code_count = self.generate_codes(last_code_number.unwrap_or(0))?;
        self.check_stored_cases(errors);
        Ok(())
    }

    /// Groups the assets without code or tag by stored model and serial, last row first.
    fn group_unidentified_assets(&self) -> HashMap<(Uuid, Option<String>), Vec<usize>> {
        let mut groups = HashMap::<_, Vec<_>>::new();
        for (index, asset) in self.assets.iter().enumerate().rev() {
            if let Some(model_id) = self.models.get(asset.model_index).stored_id
                && asset.code.is_none()
                && asset.tags.iter().all(Option::is_none)
            {
                let serial = asset.serial.as_deref().map(str::to_owned);
                groups.entry((model_id, serial)).or_default().push(index);
            }
        }
        groups
    }

    /// Returns the row that stands for `stored`, and reports other rows with its code or tags.
    fn find_by_identifier(&self, stored: &StoredAsset, errors: &mut ErrorList) -> Option<usize> {
        let code_index = self.asset_indexes_by_code_key.get(&stored.code_key).copied();
        let tags = [&stored.rfid_epc, &stored.rfid_tid, &stored.nfc_uid];
        let tag_indexes = std::iter::zip(tags, &self.asset_indexes_by_tag)
            .map(|(tag, indexes)| indexes.get(tag.as_ref()?).copied());
        let candidates = std::iter::once((ImportField::Code, code_index))
            .chain(TAG_FIELDS.into_iter().zip(tag_indexes));

        let mut matched_index = None;
        for (field, index) in candidates {
            let Some(index) = index.filter(|_| index != matched_index) else { continue };
            let asset = &self.assets[index];
            let is_same_asset = matched_index.is_none()
                && !asset.is_existing
                && (field == ImportField::Code || asset.code.is_none())
                && self.models.get(asset.model_index).stored_id == Some(stored.model_id);
            if is_same_asset {
                matched_index = Some(index);
            } else {
                let message =
                    translate!("import_value_taken", code = stored.code, name = stored.name);
                errors.add_for_cell(asset.row, field, message);
            }
        }
        matched_index
    }

    /// Returns the number of generated codes.
    fn generate_codes(&mut self, last_code_number: u32) -> ApiResult<usize> {
        let assets =
            self.assets.iter_mut().filter(|asset| !asset.is_existing && asset.code.is_none());
        let mut code_count = 0;
        for (number, asset) in (u64::from(last_code_number) + 1..).zip(assets) {
            let code = AssetCode::try_from(format!("{GENERATED_CODE_PREFIX}{number:04}"));
            asset.code = Some(code.map_err(anyhow::Error::msg)?);
            code_count += 1;
        }
        Ok(code_count)
    }

    /// A stored case has its own place and depth, which only packing by scan checks.
    fn check_stored_cases(&self, errors: &mut ErrorList) {
        for asset in self.assets.iter().filter(|asset| !asset.is_existing) {
            if asset.case_index.is_some_and(|index| self.assets[index].is_existing) {
                errors.add_for_cell(
                    asset.row,
                    ImportField::CaseCode,
                    translate!("import_case_exists"),
                );
            }
        }
    }
}

fn parse_code_number(code_key: &str) -> Option<u32> {
    code_key.strip_prefix(GENERATED_CODE_PREFIX)?.parse().ok()
}
