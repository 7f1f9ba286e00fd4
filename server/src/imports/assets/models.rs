//! The models that a file names. The rows of one model must agree on its details.

use std::collections::HashMap;

use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::access::WriteTransaction;
use crate::error::ApiResult;
use crate::imports::fields::{ImportField, fold_text};
use crate::imports::row::{ErrorList, RowReader};
use crate::imports::{CHUNK_SIZE, ImportTotals};
use crate::models::{BulkQuantity, ModelReference, Watts, Weight, find_or_create_models};
use crate::translate;
use crate::values::{Money, Name};

#[derive(Clone, Copy, Default, Serialize)]
pub struct ModelDetails {
    pub day_rate: Option<Money>,
    replacement_value: Option<Money>,
    weight_kg: Option<Weight>,
    watts: Option<Watts>,
    active: Option<bool>,
}

impl ModelDetails {
    pub fn read(reader: &mut RowReader) -> Self {
        let weight = reader.read_number(ImportField::WeightKg).map(|number| number.to_string());
        Self {
            day_rate: reader.read_money(ImportField::DayRate),
            replacement_value: reader.read_money(ImportField::ReplacementValue),
            weight_kg: weight.and_then(|text| reader.check(ImportField::WeightKg, text.try_into())),
            watts: reader.read_integer(ImportField::Watts),
            active: reader.read_boolean(ImportField::ModelActive),
        }
    }

    /// Fills the empty details from `other`, and returns the fields in which the two differ.
    fn merge(&mut self, other: Self) -> impl Iterator<Item = ImportField> + use<> {
        fn merge_value<T: Copy + PartialEq>(current: &mut Option<T>, other: Option<T>) -> bool {
            other.is_none_or(|value| *current.get_or_insert(value) == value)
        }
        let agreements = [
            (ImportField::DayRate, merge_value(&mut self.day_rate, other.day_rate)),
            (
                ImportField::ReplacementValue,
                merge_value(&mut self.replacement_value, other.replacement_value),
            ),
            (ImportField::WeightKg, merge_value(&mut self.weight_kg, other.weight_kg)),
            (ImportField::Watts, merge_value(&mut self.watts, other.watts)),
            (ImportField::ModelActive, merge_value(&mut self.active, other.active)),
        ];
        agreements.into_iter().filter(|(_, agrees)| !agrees).map(|(field, _)| field)
    }
}

pub struct ModelRecord {
    pub name: Name,
    /// The column that holds `name`.
    name_field: ImportField,
    first_row: u32,
    pub stored_id: Option<Uuid>,
    pub details: ModelDetails,
    pub asset_count: usize,
    /// The sum over the model's bulk rows.
    pub bulk_quantity: Option<BulkQuantity>,
}

#[derive(Default)]
pub struct ModelList {
    models: Vec<ModelRecord>,
    indexes_by_name: HashMap<String, usize>,
}

impl ModelList {
    /// Returns the index of the model `name`.
    pub fn add(
        &mut self,
        reader: &mut RowReader,
        name: Name,
        name_field: ImportField,
        details: ModelDetails,
    ) -> usize {
        let index = *self.indexes_by_name.entry(fold_text(&name)).or_insert(self.models.len());
        if let Some(model) = self.models.get_mut(index) {
            for field in model.details.merge(details) {
                reader.reject(field, translate!("import_model_detail_differs", name = &*name));
            }
        } else {
            self.models.push(ModelRecord {
                name,
                name_field,
                first_row: reader.row.number,
                stored_id: None,
                details,
                asset_count: 0,
                bulk_quantity: None,
            });
        }
        index
    }

    pub fn get(&self, index: usize) -> &ModelRecord {
        &self.models[index]
    }

    pub fn get_mut(&mut self, index: usize) -> &mut ModelRecord {
        &mut self.models[index]
    }

    fn list_names(&self) -> Vec<&str> {
        self.models.iter().map(|model| &*model.name).collect()
    }

    pub(super) async fn match_existing(
        &mut self,
        connection: &mut PgConnection,
        errors: &mut ErrorList,
        totals: &mut ImportTotals,
    ) -> ApiResult<()> {
        let matches = sqlx::query!(
            r#"WITH requested AS MATERIALIZED (
                 SELECT normalize_text(name) COLLATE "C" AS name_key, name_index
                 FROM unnest($1::text[]) WITH ORDINALITY AS input (name, name_index))
               SELECT id AS "id?", bulk_quantity IS NOT NULL AS "is_bulk!",
                      name_index > min(name_index) OVER (PARTITION BY name_key) AS "is_repeated!"
               FROM requested LEFT JOIN models USING (name_key) ORDER BY name_index"#,
            &self.list_names() as _,
        )
        .fetch_all(connection)
        .await?;
        for (model, stored) in self.models.iter_mut().zip(matches) {
            let (name, is_bulk) = (&*model.name, model.bulk_quantity.is_some());
            // The database equates more spellings than `fold_text`, such as ß and ss.
            let conflict = if stored.is_repeated {
                Some(translate!("import_model_spelled_twice", name = name))
            } else if is_bulk && model.asset_count > 0 {
                Some(translate!("import_model_mixed_tracking", name = name))
            } else if stored.is_bulk && model.asset_count > 0 {
                Some(translate!("model_is_counted_by_quantity", name = name))
            } else if is_bulk && stored.id.is_some() && !stored.is_bulk {
                Some(translate!("import_model_is_tagged", name = name))
            } else {
                None
            };
            if let Some(message) = conflict {
                errors.add_for_cell(model.first_row, model.name_field, message);
            }
            model.stored_id = stored.id;
            if stored.id.is_some() {
                totals.existing_model_count += 1;
            } else {
                totals.new_model_count += 1;
                totals.new_bulk_quantity +=
                    i64::from(model.bulk_quantity.map_or(0, BulkQuantity::get));
            }
        }
        Ok(())
    }

    /// Returns the stored model of each record, by index.
    pub async fn save(&self, transaction: &mut WriteTransaction) -> ApiResult<Vec<ModelReference>> {
        #[derive(Serialize)]
        struct NewModel {
            id: Uuid,
            bulk_quantity: Option<BulkQuantity>,
            #[serde(flatten)]
            details: ModelDetails,
        }

        let references = find_or_create_models(transaction, &self.list_names()).await?;
        let new_models: Vec<_> = std::iter::zip(&self.models, &references)
            .filter(|(_, reference)| reference.is_new)
            .map(|(model, reference)| NewModel {
                id: reference.id,
                bulk_quantity: model.bulk_quantity,
                details: model.details,
            })
            .collect();
        for chunk in new_models.chunks(CHUNK_SIZE) {
            sqlx::query!(
                "UPDATE models
                 SET day_rate = coalesce(input.day_rate, 0), replacement_value = input.replacement_value,
                     weight_kg = input.weight_kg, watts = input.watts,
                     bulk_quantity = input.bulk_quantity, active = coalesce(input.active, true)
                 FROM jsonb_to_recordset($1) AS input (
                   id uuid, day_rate numeric, replacement_value numeric, weight_kg numeric,
                   watts integer, bulk_quantity integer, active boolean)
                 WHERE models.id = input.id",
                Json(chunk) as _,
            )
            .execute(&mut **transaction)
            .await?;
        }
        Ok(references)
    }
}
