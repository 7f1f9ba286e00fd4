//! Registers many units of one model, with consecutive codes and DMX addresses.

use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Asset, DmxPatch, build_code_key, fetch_assets};
use crate::access::{Member, can};
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::http::Json;
use crate::live::Topic;
use crate::models::find_or_create_tagged_model;
use crate::values::{Name, ShortText};
use crate::{define_integer, define_text, problem};

const MAX_CODES_IN_MESSAGE: usize = 10;
/// A longer run of digits is not continued.
const MAX_CODE_NUMBER_DIGITS: i32 = 15;

define_integer!(BatchQuantity, 1..=500);
define_integer!(CodeNumber, 0..=999_999_999);
define_text!(CodePrefix, 0..=40, allows_line_breaks: false);

#[derive(Deserialize, Serialize, ToSchema)]
pub struct AssetBatchInput {
    /// A new name creates the model.
    model: Name,
    /// Defaults to the model's name.
    name: Option<Name>,
    folder_id: Option<Uuid>,
    quantity: BatchQuantity,
    code_prefix: CodePrefix,
    /// Defaults to one more than the highest number in use after `code_prefix`.
    start_number: Option<CodeNumber>,
    /// The patch of the first asset.
    dmx: Option<DmxPatch>,
    #[serde(default)]
    shelf_location: ShortText,
    #[serde(default)]
    is_case: bool,
}

/// The fields of `AssetBatchInput` that decide codes and addresses.
#[derive(Deserialize, ToSchema)]
pub struct AssetBatchSequence {
    quantity: BatchQuantity,
    code_prefix: CodePrefix,
    start_number: Option<CodeNumber>,
    dmx: Option<DmxPatch>,
}

#[derive(Serialize, ToSchema)]
pub struct AssetBatchPreview {
    start_number: i64,
    items: Vec<AssetBatchPreviewItem>,
    /// The existing assets that hold one of the codes. Any of them blocks saving.
    duplicates: Vec<DuplicateCode>,
}

#[derive(Serialize, ToSchema)]
struct AssetBatchPreviewItem {
    code: String,
    #[schema(required)]
    dmx: Option<DmxPatch>,
}

#[derive(Serialize, ToSchema)]
struct DuplicateCode {
    code: String,
    asset_id: Uuid,
    asset_name: String,
}

#[derive(Serialize, ToSchema)]
pub struct AssetBatch {
    items: Vec<Asset>,
    revision: i64,
}

/// Returns the codes and DMX addresses that a batch would get, and saves nothing.
#[utoipa::path(post, path = "/assets/batch/preview", responses((status = OK, body = AssetBatchPreview)))]
pub async fn preview_asset_batch(
    member: Member<can::ManageAssets>,
    Json(sequence): Json<AssetBatchSequence>,
) -> ApiResult<Json<AssetBatchPreview>> {
    let mut transaction = member.begin_read().await?;
    Ok(Json(build_preview(&mut transaction, &sequence).await?))
}

/// Saves every asset or none. A 409 `duplicate_codes` lists the holders in `details.duplicates`.
#[utoipa::path(post, path = "/assets/batch", responses((status = OK, body = AssetBatch)))]
pub async fn create_asset_batch(
    member: Member<can::ManageAssets>,
    Json(input): Json<AssetBatchInput>,
) -> ApiResult<Json<AssetBatch>> {
    let mut transaction = member.begin_create(&input).await?;
    let AssetBatchInput { quantity, code_prefix, start_number, dmx, .. } = input;
    let sequence = AssetBatchSequence { quantity, code_prefix, start_number, dmx };
    let AssetBatchPreview { items, duplicates, .. } =
        build_preview(&mut transaction, &sequence).await?;
    ensure_no_duplicates(&duplicates)?;
    let model = find_or_create_tagged_model(&mut transaction, &input.model).await?;

    let ids: Vec<_> = items.iter().map(|_| Uuid::now_v7()).collect();
    let codes: Vec<_> = items.iter().map(|item| item.code.as_str()).collect();
    let code_keys: Vec<_> = codes.iter().map(|code| build_code_key(code)).collect();
    let (universes, addresses): (Vec<_>, Vec<_>) = items
        .iter()
        .map(|item| item.dmx.map(|patch| (patch.universe.get(), patch.address.get())).unzip())
        .unzip();
    sqlx::query!(
        "WITH created AS (
           INSERT INTO assets (id, code, code_key, dmx_universe, dmx_address, dmx_footprint,
                               model_id, model, name, folder_id, shelf_location, is_case)
           SELECT item.*, $6, $7, $8, $9, $10, $11, $12
           FROM unnest($1::uuid[], $2::text[], $3::text[], $4::integer[], $5::integer[]) item
           RETURNING id)
         INSERT INTO asset_history (asset_id, type) SELECT id, 'created' FROM created",
        &ids,
        &codes as _,
        &code_keys,
        &universes as _,
        &addresses as _,
        dmx.map(|patch| patch.footprint.get()),
        model.id,
        model.name,
        input.name.as_deref().unwrap_or(&model.name),
        input.folder_id,
        &*input.shelf_location,
        input.is_case,
    )
    .execute(&mut *transaction)
    .await
    .on_missing_reference("folder_asset_counts_folder_fkey")?;

    transaction.publish(Topic::AssetUpdated, &ids);
    let items = fetch_assets(&mut transaction, &ids).await?;
    let revision = transaction.revision;
    transaction.commit(AssetBatch { items, revision }).await
}

async fn build_preview(
    connection: &mut PgConnection,
    sequence: &AssetBatchSequence,
) -> ApiResult<AssetBatchPreview> {
    let prefix = &*sequence.code_prefix;
    let quantity = sequence.quantity.get() as usize;
    let start_number = match sequence.start_number {
        Some(number) => number.get().into(),
        None => fetch_next_code_number(connection, prefix).await?,
    };
    let patches = sequence.dmx.map(|patch| patch.allocate(quantity)).transpose()?;
    let items: Vec<_> = (0..quantity)
        .zip(start_number..)
        .map(|(index, number)| AssetBatchPreviewItem {
            code: format!("{prefix}{number:04}"),
            dmx: patches.as_ref().map(|patches| patches[index]),
        })
        .collect();
    let code_keys: Vec<_> = items.iter().map(|item| build_code_key(&item.code)).collect();
    let duplicates = sqlx::query_as!(
        DuplicateCode,
        "SELECT code, id AS asset_id, name AS asset_name FROM assets
         WHERE code_key = ANY ((SELECT $1::text[])::text[]) AND deleted_at IS NULL ORDER BY code_key",
        &code_keys,
    )
    .fetch_all(connection)
    .await?;
    Ok(AssetBatchPreview { start_number, items, duplicates })
}

async fn fetch_next_code_number(connection: &mut PgConnection, prefix: &str) -> ApiResult<i64> {
    // ':' follows '9', so the range holds the codes that continue with a digit.
    let number = sqlx::query_scalar!(
        r#"SELECT coalesce(max(suffix::bigint), 0) + 1 AS "number!"
           FROM generate_series(length($1) + 1, length($1) + $2) AS total_length, LATERAL (
             SELECT substr(code_key, length($1) + 1) AS suffix FROM asset_identifiers
             WHERE code_length = total_length AND code_key >= $1 || '0' AND code_key < $1 || ':'
               AND substr(code_key, length($1) + 1) ~ '^[0-9]+$'
             ORDER BY code_key DESC LIMIT 1) AS highest"#,
        build_code_key(prefix),
        MAX_CODE_NUMBER_DIGITS,
    )
    .fetch_one(connection)
    .await?;
    Ok(number)
}

fn ensure_no_duplicates(duplicates: &[DuplicateCode]) -> ApiResult<()> {
    if duplicates.is_empty() {
        return Ok(());
    }
    let mut codes: Vec<_> = duplicates.iter().map(|duplicate| duplicate.code.as_str()).collect();
    if codes.len() > MAX_CODES_IN_MESSAGE {
        codes.truncate(MAX_CODES_IN_MESSAGE);
        codes.push("…");
    }
    let problem = problem!("duplicate_codes", codes = codes.join(", "));
    Err(ApiError::Conflict(
        problem.on_field("start_number").with_details(json!({ "duplicates": duplicates })),
    ))
}
