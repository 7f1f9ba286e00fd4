//! Imports assets and clients from a CSV or XLSX file. An import only adds records, and saves all
//! of them or none. The preview runs the same checks and saves nothing.

mod assets;
mod clients;
mod fields;
mod file;
mod header;
mod number;
mod progress;
mod row;
mod skipped_rows;

use std::time::Duration;

use axum::body::Body;
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::{HeaderMap, header::CONTENT_LENGTH};
use futures_util::TryStreamExt;
use serde::Serialize;
use serde_json::json;
use sqlx::PgConnection;
use tokio::sync::OwnedSemaphorePermit;
use utoipa::ToSchema;
use utoipa_axum::routes;

pub use self::assets::format_folder_segment;
use self::assets::{AssetRecords, ImportedAssetRow};
use self::clients::{ClientRecords, ImportedClientRow};
pub use self::fields::{ASSET_FIELDS, CLIENT_FIELDS, FieldHeaders};
use self::file::{ImportLayout, ImportOptions, ParsedFile, Records, parse_file};
use self::progress::ProgressReporter;
use self::row::{ErrorList, ImportError};
use crate::access::{Member, WriteTransaction, can};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Query, get_header};
use crate::problem;
use crate::spreadsheet::FileContent;
use crate::state::AppState;

const MAX_FILE_BYTES: usize = 32 << 20;
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(240);
const PREVIEW_ROW_COUNT: usize = 20;
/// The number of records in one `INSERT`, which is also the step of the progress.
const CHUNK_SIZE: usize = 2_000;

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(preview_asset_import))
        .routes(routes!(import_assets))
        .routes(routes!(preview_client_import))
        .routes(routes!(import_clients))
        .routes(routes!(progress::get_import_progress))
}

/// What one kind of import does with the database.
trait Import: Records {
    type PreviewRow;

    /// Marks the records that the company already has, and reports those that conflict.
    async fn match_existing(
        &mut self,
        connection: &mut PgConnection,
        errors: &mut ErrorList,
    ) -> ApiResult<ImportTotals>;

    fn list_preview_rows(&self) -> Vec<Self::PreviewRow>;

    /// Inserts the records that [`Self::match_existing`] did not mark.
    async fn save(
        self,
        transaction: &mut WriteTransaction,
        progress: &mut ProgressReporter<'_>,
    ) -> ApiResult<()>;
}

#[derive(Default, Serialize, ToSchema)]
struct ImportTotals {
    /// The assets or clients that are added.
    new_count: usize,
    /// The assets or clients that the company already has. They are not changed.
    existing_count: usize,
    /// The new assets whose rows have no code.
    generated_code_count: usize,
    new_model_count: usize,
    /// These keep their prices and quantities.
    existing_model_count: usize,
    new_folder_count: usize,
    /// The units of the new models that are counted by quantity.
    new_bulk_quantity: i64,
}

#[derive(Serialize, ToSchema)]
struct ImportPreview<Row> {
    #[serde(flatten)]
    layout: ImportLayout,
    /// The first 20 valid rows.
    rows: Vec<Row>,
    /// The first 100 errors, by row.
    errors: Vec<ImportError>,
    error_count: usize,
    totals: ImportTotals,
}

#[derive(Serialize, ToSchema)]
struct ImportResult {
    totals: ImportTotals,
    revision: i64,
}

/// Reads the file in the body as assets, and saves nothing.
#[utoipa::path(
    post, path = "/imports/assets/preview", params(ImportOptions),
    request_body(content = inline(FileContent), content_type = "application/octet-stream"),
    responses((status = OK, body = ImportPreview<ImportedAssetRow>)),
)]
async fn preview_asset_import(upload: Upload) -> ApiResult<Json<ImportPreview<ImportedAssetRow>>> {
    upload.preview::<AssetRecords>().await
}

/// Adds the assets, models and folders of the file in the body. A file with errors answers 422
/// `import_has_errors`, with `details.errors` as in the preview.
#[utoipa::path(
    post, path = "/imports/assets", params(ImportOptions),
    request_body(content = inline(FileContent), content_type = "application/octet-stream"),
    responses((status = OK, body = ImportResult)),
)]
async fn import_assets(upload: Upload) -> ApiResult<Json<ImportResult>> {
    upload.import::<AssetRecords>().await
}

/// Reads the file in the body as clients, and saves nothing.
#[utoipa::path(
    post, path = "/imports/clients/preview", params(ImportOptions),
    request_body(content = inline(FileContent), content_type = "application/octet-stream"),
    responses((status = OK, body = ImportPreview<ImportedClientRow>)),
)]
async fn preview_client_import(
    upload: Upload,
) -> ApiResult<Json<ImportPreview<ImportedClientRow>>> {
    upload.preview::<ClientRecords>().await
}

/// Adds the clients of the file in the body. Errors answer as for assets.
#[utoipa::path(
    post, path = "/imports/clients", params(ImportOptions),
    request_body(content = inline(FileContent), content_type = "application/octet-stream"),
    responses((status = OK, body = ImportResult)),
)]
async fn import_clients(upload: Upload) -> ApiResult<Json<ImportResult>> {
    upload.import::<ClientRecords>().await
}

/// The request of an import or a preview.
struct Upload {
    state: AppState,
    member: Member<can::Administer>,
    options: ImportOptions,
    bytes: Vec<u8>,
    _permit: OwnedSemaphorePermit,
}

impl FromRequest<AppState> for Upload {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> ApiResult<Self> {
        let (mut parts, body) = request.into_parts();
        let member = Member::from_request_parts(&mut parts, state).await?;
        let Query(options) = Query::from_request_parts(&mut parts, state).await?;
        let permit = state.file_task_limit.start_upload().await?;
        let bytes = tokio::time::timeout(UPLOAD_TIMEOUT, read_body(&parts.headers, body))
            .await
            .map_err(|_| ApiError::Unavailable)??;
        Ok(Self { state: state.clone(), member, options, bytes, _permit: permit })
    }
}

impl Upload {
    async fn preview<I: Import>(self) -> ApiResult<Json<ImportPreview<I::PreviewRow>>> {
        let Self { state, member, options, bytes, _permit } = self;
        let task = state.file_task_limit.start_task().await?;
        let currency = member.currency;
        let ParsedFile { layout, mut records, mut errors } =
            task.run_blocking(move || parse_file::<I>(&bytes, &options, currency)).await?;
        let mut transaction = member.begin_read().await?;
        let totals = records.match_existing(&mut transaction, &mut errors).await?;
        Ok(Json(ImportPreview {
            layout,
            rows: records.list_preview_rows(),
            errors: errors.listed,
            error_count: errors.count,
            totals,
        }))
    }

    async fn import<I: Import>(self) -> ApiResult<Json<ImportResult>> {
        let Self { state, member, options, bytes, _permit } = self;
        let task = state.file_task_limit.start_task().await?;
        let (currency, import_id) = (member.currency, options.import_id);
        let ParsedFile { mut records, mut errors, .. } =
            task.run_blocking(move || parse_file::<I>(&bytes, &options, currency)).await?;
        ensure_no_errors(&errors)?;

        let mut transaction = member.begin_write().await?;
        let totals = records.match_existing(&mut transaction, &mut errors).await?;
        ensure_no_errors(&errors)?;
        let mut progress = ProgressReporter::new(&member, import_id, totals.new_count);
        records.save(&mut transaction, &mut progress).await?;
        let revision = transaction.revision;
        transaction.commit(ImportResult { totals, revision }).await
    }
}

async fn read_body(headers: &HeaderMap, body: Body) -> ApiResult<Vec<u8>> {
    let check_size = |byte_count: usize| match byte_count {
        ..=MAX_FILE_BYTES => Ok(byte_count),
        _ => {
            Err(ApiError::TooLarge(problem!("import_file_too_large", limit = MAX_FILE_BYTES >> 20)))
        }
    };
    let declared_size =
        get_header(headers, CONTENT_LENGTH.as_str()).and_then(|length| length.parse().ok());
    let mut bytes = Vec::with_capacity(check_size(declared_size.unwrap_or(0))?);
    let mut chunks = body.into_data_stream();
    let build_error = |error| ApiError::Malformed(problem!("malformed_request", cause = error));
    while let Some(chunk) = chunks.try_next().await.map_err(build_error)? {
        check_size(bytes.len() + chunk.len())?;
        bytes.extend_from_slice(&chunk);
    }
    Ok(bytes)
}

fn ensure_no_errors(errors: &ErrorList) -> ApiResult<()> {
    if errors.count == 0 {
        return Ok(());
    }
    let details = json!({ "errors": errors.listed, "error_count": errors.count });
    Err(ApiError::Invalid(problem!("import_has_errors").with_details(details)))
}
