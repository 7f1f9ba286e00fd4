//! The rules of an asset file that need no database.

use std::collections::hash_map::Entry;

use uuid::Uuid;

use super::models::ModelDetails;
use super::{AssetRecord, AssetRecords, RowReference, TAG_FIELDS};
use crate::assets::{AssetStatus, DmxPatch, build_code_key};
use crate::cases::{MAX_CASE_CONTENTS, MAX_CASE_DEPTH};
use crate::imports::PREVIEW_ROW_COUNT;
use crate::imports::fields::{ASSET_FIELDS, FieldHeaders, ImportField};
use crate::imports::file::Records;
use crate::imports::row::{Choices, ErrorList, RowReader};
use crate::models::BulkQuantity;
use crate::translate;
use crate::values::{LongText, Name};

#[derive(Clone, Copy, PartialEq)]
enum Tracking {
    Tagged,
    Bulk,
}

const TRACKINGS: &Choices<Tracking> = &[
    (Tracking::Tagged, "individual tagged serialized serialised serializado geserialiseerd"),
    (
        Tracking::Bulk,
        "bulk quantity byquantity quantitytracked quantidade porquantidade cantidad porcantidad \
         granel agranel",
    ),
];

/// Events are not imported, so an asset that is out starts in the warehouse.
const STATUSES: &Choices<AssetStatus> = &[
    (
        AssetStatus::Warehouse,
        "warehouse inwarehouse available instock readytodeploy galpao deposito estoque emestoque \
         disponivel almacen bodega disponible atevent event evento emevento enevento deployed \
         checkedout incustody",
    ),
    (
        AssetStatus::Maintenance,
        "maintenance inmaintenance repair inrepair outforrepair broken manutencao emmanutencao \
         mantenimiento enmantenimiento",
    ),
    (AssetStatus::Lost, "lost stolen loststolen perdido extraviado"),
];

/// The fields that tell one unit from another.
const UNIT_FIELDS: [ImportField; 5] = [
    ImportField::Code,
    ImportField::Serial,
    ImportField::RfidEpc,
    ImportField::RfidTid,
    ImportField::NfcUid,
];

impl Records for AssetRecords {
    const FIELDS: &FieldHeaders = ASSET_FIELDS;
    const NAME_FIELDS: &[ImportField] = &[ImportField::Name, ImportField::Model];
    const HAS_TOTAL_ROWS: bool = true;

    fn add_row(&mut self, reader: &mut RowReader) {
        let name_field = if reader.is_filled(ImportField::Model) {
            ImportField::Model
        } else {
            ImportField::Name
        };
        if !reader.is_filled(name_field) {
            return self.add_unnamed_row(reader);
        }
        let details = ModelDetails::read(reader);
        let quantity: Option<BulkQuantity> = reader.read_integer(ImportField::Quantity);
        if reader.is_continuation(ImportField::Quantity) {
            return reader.reject(ImportField::Quantity, translate!("import_quantity_merged"));
        }
        let tracking = reader.read_choice(ImportField::Tracking, TRACKINGS, || {
            vec![translate!("word_tagged"), translate!("word_bulk")]
        });
        let Some(model_name) = reader.read_text::<Name>(name_field) else { return };
        let model_index = self.models.add(reader, model_name, name_field, details);

        let row = reader.row.number;
        let mut reference =
            RowReference { row, model_index, asset_index: None, bulk_quantity: None };
        let is_one_unit = UNIT_FIELDS.iter().any(|field| reader.is_filled(*field));
        match (tracking, quantity.map(BulkQuantity::get), is_one_unit) {
            (Some(Tracking::Bulk), quantity, _) | (None, quantity @ Some(_), false) => {
                reference.bulk_quantity = Some(quantity.unwrap_or(0));
                self.add_bulk_quantity(reader, model_index, quantity.unwrap_or(0));
            }
            (None, Some(0 | 2..), true) => {
                reader.reject(ImportField::Quantity, translate!("import_quantity_with_code"));
            }
            // A model that has no units.
            (Some(Tracking::Tagged), Some(0), false) => {}
            (_, quantity, _) => {
                // Some programs repeat a model's stock on the row of each unit.
                if let (Some(quantity @ 2..), false) = (quantity, is_one_unit) {
                    self.stated_stocks.push((row, model_index, quantity as usize));
                }
                reference.asset_index = Some(self.add_asset(reader, model_index, name_field));
            }
        }
        if self.first_rows.len() < PREVIEW_ROW_COUNT {
            self.first_rows.push(reference);
        }
    }

    fn check_rows(&mut self, errors: &mut ErrorList) {
        for (row, model_index, quantity) in &self.stated_stocks {
            if self.models.get(*model_index).asset_count < *quantity {
                let message = translate!("import_quantity_exceeds_rows", quantity = quantity);
                errors.add_for_cell(*row, ImportField::Quantity, message);
            }
        }
        self.link_cases(errors);
        self.check_case_limits(errors);
    }
}

impl AssetRecords {
    fn add_unnamed_row(&mut self, reader: &mut RowReader) {
        if reader.is_filled(ImportField::Folder) && reader.row.list_filled_cells().count() == 1 {
            self.read_folder(reader);
            return;
        }
        let has_name_column = reader.mapping.find_column(ImportField::Name).is_some();
        let field = if has_name_column { ImportField::Name } else { ImportField::Model };
        reader.reject(field, translate!("text_required"));
    }

    fn read_folder(&mut self, reader: &mut RowReader) -> Option<usize> {
        let path: LongText = reader.read_text(ImportField::Folder)?;
        reader.check(ImportField::Folder, self.folders.add_path(&path))?
    }

    fn add_bulk_quantity(&mut self, reader: &mut RowReader, model_index: usize, quantity: i32) {
        let model = self.models.get_mut(model_index);
        let total = model.bulk_quantity.map_or(0, BulkQuantity::get) + quantity;
        let total = reader.check(ImportField::Quantity, i64::from(total).try_into());
        model.bulk_quantity = total.or(model.bulk_quantity);
    }

    /// Returns the asset's index.
    fn add_asset(
        &mut self,
        reader: &mut RowReader,
        model_index: usize,
        model_field: ImportField,
    ) -> usize {
        let status = reader.read_choice(ImportField::Status, STATUSES, || {
            vec![
                translate!("word_warehouse"),
                translate!("word_maintenance"),
                translate!("word_lost"),
            ]
        });
        let has_own_name = model_field == ImportField::Model;
        let asset = AssetRecord {
            row: reader.row.number,
            id: Uuid::now_v7(),
            is_existing: false,
            model_index,
            folder_index: self.read_folder(reader),
            code: reader.read_identifier(ImportField::Code),
            name: has_own_name.then(|| reader.read_text(ImportField::Name)).flatten(),
            serial: reader.read_identifier(ImportField::Serial),
            tags: TAG_FIELDS.map(|field| reader.read_identifier(field)),
            dmx: read_dmx_patch(reader),
            shelf_location: reader.read_text(ImportField::ShelfLocation).unwrap_or_default(),
            status: status.unwrap_or(AssetStatus::Warehouse),
            status_note: reader.read_text(ImportField::StatusNote),
            is_case: reader.read_boolean(ImportField::IsCase).unwrap_or(false),
            case_index: None,
            case_depth: 0,
        };

        let index = self.assets.len();
        if let Some(case_code) = reader.read_identifier(ImportField::CaseCode) {
            self.case_codes.push((index, case_code));
        }
        let mut register = |field, entry: Entry<String, usize>| {
            if let Some(first) = self.assets.get(*entry.or_insert(index)) {
                reader.reject(field, translate!("import_value_repeated", row = first.row));
            }
        };
        if let Some(code) = &asset.code {
            register(ImportField::Code, self.asset_indexes_by_code_key.entry(build_code_key(code)));
        }
        for (tag_index, tag) in asset.tags.iter().enumerate() {
            if let Some(tag) = tag {
                let entry = self.asset_indexes_by_tag[tag_index].entry(tag.to_string());
                register(TAG_FIELDS[tag_index], entry);
            }
        }
        self.models.get_mut(model_index).asset_count += 1;
        self.assets.push(asset);
        index
    }

    fn link_cases(&mut self, errors: &mut ErrorList) {
        for (index, case_code) in std::mem::take(&mut self.case_codes) {
            if let Some(&case_index) =
                self.asset_indexes_by_code_key.get(&build_code_key(&case_code))
            {
                self.assets[index].case_index = Some(case_index);
                self.assets[case_index].is_case = true;
            } else {
                let message = translate!("import_case_not_in_file", code = &*case_code);
                errors.add_for_cell(self.assets[index].row, ImportField::CaseCode, message);
            }
        }
    }

    /// A cycle has no outermost case, so it exceeds the depth limit too.
    fn check_case_limits(&mut self, errors: &mut ErrorList) {
        let mut content_counts = vec![0; self.assets.len()];
        for index in 0..self.assets.len() {
            let get_case_index = |index: &usize| self.assets[*index].case_index;
            let case_indexes: Vec<_> =
                std::iter::successors(get_case_index(&index), get_case_index)
                    .take(MAX_CASE_DEPTH + 1)
                    .collect();
            let asset = &mut self.assets[index];
            asset.case_depth = case_indexes.len();
            if asset.case_depth > MAX_CASE_DEPTH {
                let message = translate!("import_case_too_deep", limit = MAX_CASE_DEPTH);
                errors.add_for_cell(asset.row, ImportField::CaseCode, message);
            } else if let Some(&outermost_index) = case_indexes.last() {
                content_counts[outermost_index] += 1;
                if content_counts[outermost_index] > MAX_CASE_CONTENTS {
                    let message = translate!("case_too_full", limit = MAX_CASE_CONTENTS);
                    errors.add_for_cell(asset.row, ImportField::CaseCode, message);
                }
            }
        }
    }
}

fn read_dmx_patch(reader: &mut RowReader) -> Option<DmxPatch> {
    const DMX_FIELDS: [ImportField; 3] =
        [ImportField::DmxUniverse, ImportField::DmxAddress, ImportField::DmxFootprint];
    if DMX_FIELDS.iter().any(|field| reader.is_filled(*field))
        && let Some(field) = DMX_FIELDS.into_iter().find(|field| !reader.is_filled(*field))
    {
        reader.reject(field, translate!("import_dmx_incomplete"));
    }
    let universe = reader.read_integer(ImportField::DmxUniverse);
    let address = reader.read_integer(ImportField::DmxAddress);
    let footprint = reader.read_integer(ImportField::DmxFootprint);
    let patch = DmxPatch { universe: universe?, address: address?, footprint: footprint? };
    if !patch.fits_in_universe() {
        reader.reject(ImportField::DmxAddress, translate!("import_dmx_overflow"));
    }
    Some(patch)
}
