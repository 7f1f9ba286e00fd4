//! Writes the columns of `ASSET_FIELDS`, so that the file imports again.

use std::collections::HashMap;
use std::sync::Arc;

use sqlx::PgConnection;
use uuid::Uuid;

use super::{ExportFile, format_boolean, list_labels, translate_word};
use crate::error::ApiResult;
use crate::imports::{ASSET_FIELDS, format_folder_segment};
use crate::translate;
use crate::values::Currency;

/// Has a row for each asset, each model without assets and each folder without content.
pub async fn export_assets(
    file: ExportFile,
    connection: &mut PgConnection,
    currency: Currency,
) -> ApiResult<Vec<u8>> {
    let folder_paths = Arc::new(fetch_folder_paths(connection).await?);
    let records = sqlx::query!(
        r#"WITH live AS NOT MATERIALIZED (SELECT * FROM assets WHERE deleted_at IS NULL),
           entries AS (
             SELECT id AS asset_id, model_id, folder_id FROM live
             UNION ALL
             SELECT NULL, id, NULL FROM models
             WHERE NOT EXISTS (SELECT FROM live WHERE model_id = models.id)
             UNION ALL
             SELECT NULL, NULL, id FROM folders
             WHERE NOT EXISTS (SELECT FROM live WHERE folder_id = folders.id)
               AND NOT EXISTS (SELECT FROM folders child WHERE child.parent_id = folders.id))
           SELECT assets.code AS "code?", assets.name AS "name?", models.name AS "model?",
                  entries.folder_id AS "folder_id?", assets.serial AS "serial?",
                  models.bulk_quantity AS "bulk_quantity?", models.day_rate AS "day_rate?",
                  models.replacement_value AS "replacement_value?", models.weight_kg AS "weight_kg?",
                  models.watts AS "watts?", models.active AS "model_active?",
                  assets.shelf_location AS "shelf_location?", assets.status AS "status?",
                  assets.status_note AS "status_note?", assets.rfid_epc AS "rfid_epc?",
                  assets.rfid_tid AS "rfid_tid?", assets.nfc_uid AS "nfc_uid?",
                  assets.dmx_universe AS "dmx_universe?", assets.dmx_address AS "dmx_address?",
                  assets.dmx_footprint AS "dmx_footprint?", assets.is_case AS "is_case?",
                  parent_case.code AS "case_code?"
           FROM entries
           LEFT JOIN assets ON assets.id = entries.asset_id
           LEFT JOIN models ON models.id = entries.model_id
           LEFT JOIN live parent_case ON parent_case.id = assets.parent_case_id
           ORDER BY assets.code_key, models.name_key, entries.folder_id"#,
    )
    .fetch(connection);
    file.write(list_labels(ASSET_FIELDS), records, move |record| {
        let format_money = |amount| currency.round(amount);
        let (tracking, quantity) = match (&record.model, record.bulk_quantity) {
            (None, _) => (None, None),
            (_, Some(quantity)) => (Some(translate!("word_bulk")), Some(quantity)),
            (_, None) => (Some(translate!("word_tagged")), Some(record.code.is_some().into())),
        };
        vec![
            record.code.into(),
            record.name.into(),
            record.model.into(),
            record.folder_id.and_then(|id| folder_paths.get(&id).cloned()).into(),
            record.serial.into(),
            tracking.into(),
            quantity.into(),
            record.day_rate.map(format_money).into(),
            record.replacement_value.map(format_money).into(),
            record.weight_kg.map(|weight| weight.normalize()).into(),
            record.watts.into(),
            record.model_active.map(format_boolean).into(),
            record.shelf_location.into(),
            record.status.as_deref().map(translate_word).into(),
            record.status_note.into(),
            record.rfid_epc.into(),
            record.rfid_tid.into(),
            record.nfc_uid.into(),
            record.dmx_universe.into(),
            record.dmx_address.into(),
            record.dmx_footprint.into(),
            record.is_case.map(format_boolean).into(),
            record.case_code.into(),
        ]
    })
    .await
}

async fn fetch_folder_paths(connection: &mut PgConnection) -> ApiResult<HashMap<Uuid, String>> {
    let folders = sqlx::query!(
        r#"WITH RECURSIVE tree AS (
             SELECT id, parent_id, name, 1 AS depth FROM folders WHERE parent_id IS NULL
             UNION ALL
             SELECT folders.id, folders.parent_id, folders.name, depth + 1
             FROM folders JOIN tree ON folders.parent_id = tree.id)
           SELECT id AS "id!", parent_id, name AS "name!" FROM tree ORDER BY depth"#,
    )
    .fetch_all(connection)
    .await?;
    let mut paths = HashMap::<Uuid, String>::new();
    for folder in folders {
        let parent_path = folder.parent_id.and_then(|id| paths.get(&id)).map(String::as_str);
        paths.insert(folder.id, format_folder_segment(parent_path, &folder.name));
    }
    Ok(paths)
}
