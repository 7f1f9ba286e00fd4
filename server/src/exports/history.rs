use std::ops::Range;

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use serde::Deserialize;
use sqlx::PgConnection;
use sqlx::types::Json;

use super::{ExportFile, format_boolean, translate_word};
use crate::error::ApiResult;
use crate::language::translate_key;
use crate::spreadsheet::Value;
use crate::translate;

/// An element of `asset_history.changes`.
#[derive(Debug, Deserialize)]
struct FieldChange {
    field: String,
    old_value: Option<String>,
    new_value: Option<String>,
}

/// Includes the entries of deleted assets. Times are in `time_zone`.
pub async fn export_history(
    file: ExportFile,
    connection: &mut PgConnection,
    period: Range<DateTime<Utc>>,
    time_zone: Tz,
) -> ApiResult<Vec<u8>> {
    let headers = vec![
        translate!("column_time"),
        translate!("column_code"),
        translate!("column_name"),
        translate!("column_kind"),
        translate!("column_event"),
        translate!("column_case_code"),
        translate!("column_user"),
        translate!("column_source"),
        translate!("column_notes"),
        translate!("column_changes"),
        translate!("column_superseded"),
    ];
    let records = sqlx::query!(
        r#"SELECT at, assets.code, assets.name, type AS entry_type, events.name AS "event_name?",
                  cases.code AS "case_code?", users.name AS "user_name?", source, note, is_superseded,
                  coalesce(changes, '[]') AS "changes!: Json<Vec<FieldChange>>"
           FROM asset_history
           JOIN assets ON assets.id = asset_id
           LEFT JOIN events ON events.id = event_id
           LEFT JOIN assets cases ON cases.id = case_id
           LEFT JOIN users ON users.id = user_id
           WHERE at >= $1 AND at < $2
           ORDER BY at, asset_history.id"#,
        period.start,
        period.end,
    )
    .fetch(connection);
    file.write(headers, records, move |record| {
        vec![
            Value::DateTime(record.at.with_timezone(&time_zone).naive_local()),
            record.code.into(),
            record.name.into(),
            translate_word(&record.entry_type).into(),
            record.event_name.into(),
            record.case_code.into(),
            record.user_name.into(),
            record.source.as_deref().map(translate_word).into(),
            record.note.into(),
            record.changes.iter().map(format_change).collect::<Vec<_>>().join("\n").into(),
            format_boolean(record.is_superseded).into(),
        ]
    })
    .await
}

/// Names the field by the header of its column in the asset export.
fn format_change(change: &FieldChange) -> String {
    let FieldChange { field, old_value, new_value } = change;
    if field == "photo_url" {
        return translate!("column_photo");
    }
    let [old_text, new_text] = [old_value, new_value].map(|value| match value {
        None => "—".to_owned(),
        Some(text) if field == "is_case" => format_boolean(text == "true"),
        Some(text) => text.clone(),
    });
    format!("{}: {old_text} → {new_text}", translate_key(&format!("column_{field}")))
}
