use std::collections::HashMap;

use futures_util::TryStreamExt;
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::fields::{CLIENT_FIELDS, FieldHeaders, ImportField, build_word_key, fold_text};
use super::file::Records;
use super::progress::ProgressReporter;
use super::row::{Choices, ErrorList, RowReader};
use super::{CHUNK_SIZE, Import, ImportTotals, PREVIEW_ROW_COUNT};
use crate::access::WriteTransaction;
use crate::clients::ClientKind;
use crate::error::ApiResult;
use crate::live::Topic;
use crate::translate;
use crate::values::{Email, LongText, Name, ShortText};

const KINDS: &Choices<ClientKind> = &[
    (
        ClientKind::Individual,
        "individual person private pessoafisica pessoa fisica pf persona personafisica particular",
    ),
    (
        ClientKind::Company,
        "company business organisation organization empresa pessoajuridica juridica pj \
         personajuridica",
    ),
];

#[derive(Clone, Serialize, ToSchema)]
pub struct ImportedClientRow {
    row: u32,
    /// The company already has this client.
    is_existing: bool,
    kind: ClientKind,
    name: Name,
    tax_id: ShortText,
    #[schema(required)]
    email: Option<Email>,
    phone: ShortText,
    address: LongText,
    city: ShortText,
    notes: LongText,
    active: bool,
}

#[derive(Default)]
pub struct ClientRecords(Vec<ImportedClientRow>);

impl Records for ClientRecords {
    const FIELDS: &FieldHeaders = CLIENT_FIELDS;
    const NAME_FIELDS: &[ImportField] = &[ImportField::Name];
    const HAS_TOTAL_ROWS: bool = false;

    fn add_row(&mut self, reader: &mut RowReader) {
        if !reader.is_filled(ImportField::Name) {
            reader.reject(ImportField::Name, translate!("text_required"));
        }
        let name = reader.read_text(ImportField::Name);
        let kind = reader.read_choice(ImportField::Kind, KINDS, || {
            vec![translate!("word_company"), translate!("word_individual")]
        });
        let tax_id = reader.read_identifier(ImportField::TaxId).unwrap_or_default();
        let email = reader.read_identifier(ImportField::Email);
        let phone = reader.read_identifier(ImportField::Phone).unwrap_or_default();
        let address = reader.read_text(ImportField::Address).unwrap_or_default();
        let city = reader.read_text(ImportField::City).unwrap_or_default();
        let notes = reader.read_text(ImportField::Notes).unwrap_or_default();
        let active = reader.read_boolean(ImportField::Active).unwrap_or(true);
        self.0.extend(name.map(|name| ImportedClientRow {
            row: reader.row.number,
            is_existing: false,
            kind: kind.unwrap_or(ClientKind::Company),
            name,
            tax_id,
            email,
            phone,
            address,
            city,
            notes,
            active,
        }));
    }
}

/// A client is recognised by its name together with its tax ID or, without one, its email.
fn build_identity(name: &str, tax_id: &str, email: Option<&str>) -> (String, String) {
    let tax_id = build_word_key(tax_id);
    (fold_text(name), if tax_id.is_empty() { email.unwrap_or_default().to_owned() } else { tax_id })
}

impl Import for ClientRecords {
    type PreviewRow = ImportedClientRow;

    async fn match_existing(
        &mut self,
        connection: &mut PgConnection,
        _errors: &mut ErrorList,
    ) -> ApiResult<ImportTotals> {
        // Counts, because two people can have the same name and no other detail.
        let mut stored_counts = HashMap::<_, usize>::new();
        let mut clients = sqlx::query!("SELECT name, tax_id, email FROM clients").fetch(connection);
        while let Some(client) = clients.try_next().await? {
            let identity = build_identity(&client.name, &client.tax_id, client.email.as_deref());
            *stored_counts.entry(identity).or_default() += 1;
        }
        let mut totals = ImportTotals::default();
        for client in &mut self.0 {
            let identity = build_identity(&client.name, &client.tax_id, client.email.as_deref());
            match stored_counts.get_mut(&identity) {
                Some(count @ 1..) => {
                    *count -= 1;
                    client.is_existing = true;
                    totals.existing_count += 1;
                }
                _ => totals.new_count += 1,
            }
        }
        Ok(totals)
    }

    fn list_preview_rows(&self) -> Vec<ImportedClientRow> {
        self.0.iter().take(PREVIEW_ROW_COUNT).cloned().collect()
    }

    async fn save(
        mut self,
        transaction: &mut WriteTransaction,
        progress: &mut ProgressReporter<'_>,
    ) -> ApiResult<()> {
        self.0.retain(|client| !client.is_existing);
        let mut ids: Vec<Uuid> = Vec::new();
        for chunk in self.0.chunks(CHUNK_SIZE) {
            let chunk_ids = sqlx::query_scalar!(
                "INSERT INTO clients (id, kind, name, tax_id, email, phone, address, city, notes, active)
                 SELECT gen_random_uuid(), * FROM jsonb_to_recordset($1) AS client (
                   kind text, name text, tax_id text, email text, phone text, address text,
                   city text, notes text, active boolean)
                 RETURNING id",
                Json(chunk) as _,
            )
            .fetch_all(&mut **transaction)
            .await?;
            ids.extend(chunk_ids);
            progress.advance(chunk.len()).await;
        }
        if !ids.is_empty() {
            transaction.publish(Topic::ClientUpdated, &ids);
        }
        Ok(())
    }
}
