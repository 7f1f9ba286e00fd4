//! Exports of clients, quotes and finance entries.

use std::ops::RangeInclusive;

use chrono::NaiveDate;
use sqlx::PgConnection;

use super::{ExportFile, format_boolean, list_labels, translate_word};
use crate::error::ApiResult;
use crate::imports::CLIENT_FIELDS;
use crate::quotes::format_quote_number;
use crate::translate;
use crate::values::Currency;

/// Writes the columns of `CLIENT_FIELDS`, so that the file imports again.
pub async fn export_clients(file: ExportFile, connection: &mut PgConnection) -> ApiResult<Vec<u8>> {
    let records = sqlx::query!(
        "SELECT name, kind, tax_id, email, phone, address, city, notes, active
         FROM clients ORDER BY sort_name, id",
    )
    .fetch(connection);
    file.write(list_labels(CLIENT_FIELDS), records, |record| {
        vec![
            record.name.into(),
            translate_word(&record.kind).into(),
            record.tax_id.into(),
            record.email.into(),
            record.phone.into(),
            record.address.into(),
            record.city.into(),
            record.notes.into(),
            format_boolean(record.active).into(),
        ]
    })
    .await
}

pub async fn export_quotes(
    file: ExportFile,
    connection: &mut PgConnection,
    start_dates: RangeInclusive<NaiveDate>,
    currency: Currency,
) -> ApiResult<Vec<u8>> {
    let headers = vec![
        translate!("column_quote"),
        translate!("column_name"),
        translate!("column_client"),
        translate!("column_status"),
        translate!("column_start_date"),
        translate!("column_end_date"),
        translate!("column_venue"),
        translate!("column_equipment_total"),
        translate!("column_service_total"),
        translate!("column_discount"),
        translate!("column_tax"),
        translate!("column_total"),
        translate!("column_notes"),
    ];
    let records = sqlx::query!(
        "SELECT number, quotes.name, clients.name AS client_name, status, start_date, end_date, venue,
                equipment_total, service_total, discount_amount, tax_amount, total, quotes.notes
         FROM quotes JOIN clients ON clients.id = client_id
         WHERE start_date BETWEEN $1 AND $2 ORDER BY number",
        start_dates.start(),
        start_dates.end(),
    )
    .fetch(connection);
    file.write(headers, records, move |record| {
        vec![
            format_quote_number(record.number).into(),
            record.name.into(),
            record.client_name.into(),
            translate_word(&record.status).into(),
            record.start_date.into(),
            record.end_date.into(),
            record.venue.into(),
            currency.round(record.equipment_total).into(),
            currency.round(record.service_total).into(),
            currency.round(record.discount_amount).into(),
            currency.round(record.tax_amount).into(),
            currency.round(record.total).into(),
            record.notes.into(),
        ]
    })
    .await
}

pub async fn export_quote_lines(
    file: ExportFile,
    connection: &mut PgConnection,
    start_dates: RangeInclusive<NaiveDate>,
    currency: Currency,
) -> ApiResult<Vec<u8>> {
    let headers = vec![
        translate!("column_quote"),
        translate!("column_model"),
        translate!("column_description"),
        translate!("column_quantity"),
        translate!("column_days"),
        translate!("column_unit_price"),
        translate!("column_total"),
        translate!("column_sub_hired"),
        translate!("column_supplier"),
    ];
    let records = sqlx::query!(
        r#"SELECT number, models.name AS "model?", description, qty, days, unit_price,
                  quote_lines.total, sub_hired_qty, supplier
           FROM quote_lines
           JOIN quotes ON quotes.id = quote_id
           LEFT JOIN models ON models.id = model_id
           WHERE start_date BETWEEN $1 AND $2 ORDER BY number, line_index"#,
        start_dates.start(),
        start_dates.end(),
    )
    .fetch(connection);
    file.write(headers, records, move |record| {
        vec![
            format_quote_number(record.number).into(),
            record.model.into(),
            record.description.into(),
            record.qty.into(),
            record.days.into(),
            currency.round(record.unit_price).into(),
            currency.round(record.total).into(),
            record.sub_hired_qty.into(),
            record.supplier.into(),
        ]
    })
    .await
}

pub async fn export_finance(
    file: ExportFile,
    connection: &mut PgConnection,
    due_dates: RangeInclusive<NaiveDate>,
    currency: Currency,
) -> ApiResult<Vec<u8>> {
    let headers = vec![
        translate!("column_due_date"),
        translate!("column_kind"),
        translate!("column_description"),
        translate!("column_event"),
        translate!("column_client"),
        translate!("column_amount"),
        translate!("column_paid_date"),
    ];
    let records = sqlx::query!(
        r#"SELECT due_date, finance_entries.kind, description, events.name AS "event_name?",
                  clients.name AS "client_name?", amount, paid_date
           FROM finance_entries
           LEFT JOIN events ON events.id = event_id
           LEFT JOIN clients ON clients.id = events.client_id
           WHERE due_date BETWEEN $1 AND $2 ORDER BY due_date, finance_entries.id"#,
        due_dates.start(),
        due_dates.end(),
    )
    .fetch(connection);
    file.write(headers, records, move |record| {
        vec![
            record.due_date.into(),
            translate_word(&record.kind).into(),
            record.description.into(),
            record.event_name.into(),
            record.client_name.into(),
            currency.round(record.amount).into(),
            record.paid_date.into(),
        ]
    })
    .await
}
