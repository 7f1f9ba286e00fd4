//! Exports a company's records as CSV or XLSX, with headers and words in the user's language.

mod assets;
mod history;
mod sales;

use axum::extract::State;
use axum::http::header::{CONTENT_DISPOSITION, CONTENT_TYPE};
use axum::response::{IntoResponse, Response};
use chrono::NaiveDate;
use futures_util::{Stream, StreamExt, TryStreamExt};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;

use crate::access::{Member, Permission, can};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Path, Query};
use crate::imports::{ASSET_FIELDS, CLIENT_FIELDS, FieldHeaders};
use crate::language::translate_key;
use crate::spreadsheet::{FileContent, FileFormat, FileTask, SheetWriter, Value};
use crate::state::AppState;
use crate::values::{CalendarDate, DateRange};
use crate::{problem, translate};

const MAX_ROWS: usize = 500_000;
const CHUNK_SIZE: usize = 2_000;

pub fn router() -> ApiRouter {
    ApiRouter::new().routes(routes!(export_dataset))
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ExportDataset {
    Assets,
    History,
    Clients,
    Quotes,
    QuoteLines,
    Finance,
    /// The headers of an asset import, without rows.
    AssetTemplate,
    /// The headers of a client import, without rows.
    ClientTemplate,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ExportOptions {
    #[param(inline)]
    format: FileFormat,
    /// The first day of history, of quotes by start date, or of finance by due date.
    start_date: Option<CalendarDate>,
    /// The last day, included.
    end_date: Option<CalendarDate>,
}

impl ExportOptions {
    fn get_dates(&self) -> (NaiveDate, NaiveDate) {
        let build_date = |year| NaiveDate::from_yo_opt(year, 1).unwrap_or_default();
        (
            self.start_date.map_or(build_date(1899), CalendarDate::get),
            self.end_date.map_or(build_date(3000), CalendarDate::get),
        )
    }
}

/// Returns a dataset as a file. `finance` needs the permission `read_finance`, and the others
/// `administer`.
#[utoipa::path(
    get, path = "/exports/{dataset}",
    params(("dataset" = inline(ExportDataset), Path), ExportOptions),
    responses((status = OK, body = inline(FileContent), content_type = "application/octet-stream")),
)]
async fn export_dataset(
    State(state): State<AppState>,
    member: Member<can::Read>,
    Path(dataset): Path<ExportDataset>,
    Query(options): Query<ExportOptions>,
) -> ApiResult<Response> {
    member.require_permission(match dataset {
        ExportDataset::Finance => Permission::ReadFinance,
        _ => Permission::Administer,
    })?;
    let (start_date, end_date) = options.get_dates();
    let instants = DateRange::new(start_date, end_date)?.to_instants(member.time_zone);
    let (format, currency) = (options.format, member.currency);
    let file = ExportFile { task: state.file_task_limit.start_task().await?, format };
    let connection = &mut *member.begin_read().await?;
    let dates = start_date..=end_date;
    let bytes = match dataset {
        ExportDataset::Assets => assets::export_assets(file, connection, currency).await,
        ExportDataset::History => {
            history::export_history(file, connection, instants, member.time_zone).await
        }
        ExportDataset::Clients => sales::export_clients(file, connection).await,
        ExportDataset::Quotes => sales::export_quotes(file, connection, dates, currency).await,
        ExportDataset::QuoteLines => {
            sales::export_quote_lines(file, connection, dates, currency).await
        }
        ExportDataset::Finance => sales::export_finance(file, connection, dates, currency).await,
        ExportDataset::AssetTemplate => file.write_template(ASSET_FIELDS).await,
        ExportDataset::ClientTemplate => file.write_template(CLIENT_FIELDS).await,
    }?;
    let disposition = format!("attachment; filename=gearcall.{}", format.extension());
    let headers = [(CONTENT_TYPE, format.media_type()), (CONTENT_DISPOSITION, &disposition)];
    Ok((headers, bytes).into_response())
}

struct ExportFile {
    task: FileTask,
    format: FileFormat,
}

impl ExportFile {
    /// Holds one chunk of `records` at a time, and converts it on a blocking thread.
    async fn write<Record: Send + 'static>(
        self,
        headers: Vec<String>,
        records: impl Stream<Item = sqlx::Result<Record>> + Unpin,
        build_row: impl Fn(Record) -> Vec<Value> + Clone + Send + 'static,
    ) -> ApiResult<Vec<u8>> {
        let Self { task, format } = self;
        let mut writer = task.run_blocking(move || Ok(SheetWriter::new(format, &headers)?)).await?;
        let mut chunks = records.try_chunks(CHUNK_SIZE);
        let mut row_count = 0;
        while let Some(chunk) = chunks.next().await {
            let chunk = chunk.map_err(|error| error.1)?;
            row_count += chunk.len();
            if row_count > MAX_ROWS {
                return Err(ApiError::Invalid(problem!("export_too_many_rows", limit = MAX_ROWS)));
            }
            let build_row = build_row.clone();
            let write_chunk = move || {
                chunk.into_iter().try_for_each(|record| writer.write_row(&build_row(record)))?;
                Ok(writer)
            };
            writer = task.run_blocking(write_chunk).await?;
        }
        task.run_blocking(move || Ok(writer.finish()?)).await
    }

    async fn write_template(self, fields: &FieldHeaders) -> ApiResult<Vec<u8>> {
        self.write(list_labels(fields), futures_util::stream::empty(), |row| row).await
    }
}

fn list_labels(fields: &FieldHeaders) -> Vec<String> {
    fields.iter().map(|(field, _)| field.label()).collect()
}

fn format_boolean(flag: bool) -> String {
    if flag { translate!("word_yes") } else { translate!("word_no") }
}

/// Returns the user's word for a stored status, kind or type.
fn translate_word(stored_text: &str) -> String {
    translate_key(&format!("word_{stored_text}"))
}
