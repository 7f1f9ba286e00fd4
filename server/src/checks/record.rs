//! Reads checks.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::bulk::{BulkLine, list_bulk_lines};
use super::presence::{Participant, list_participants};
use super::{CheckContext, CheckKind, CheckStatus};
use crate::access::{Member, can};
use crate::error::{ApiError, ApiResult};
use crate::http::{
    Json, Page, Path, Query, SortField, SortPosition, SortedPageQuery, begin_sorted_read,
};

#[derive(Serialize, ToSchema)]
pub struct CheckHeader {
    id: Uuid,
    kind: CheckKind,
    status: CheckStatus,
    #[schema(required)]
    event_id: Option<Uuid>,
    #[schema(required)]
    event_name: Option<String>,
    #[schema(required)]
    folder_id: Option<Uuid>,
    #[schema(required)]
    folder_name: Option<String>,
    started_by: Uuid,
    started_at: DateTime<Utc>,
    /// When the check was finished or cancelled.
    #[schema(required)]
    finished_at: Option<DateTime<Utc>>,
}

/// The counts are of tagged assets; bulk stock is counted separately.
#[derive(Serialize, ToSchema)]
pub struct Check {
    #[serde(flatten)]
    header: CheckHeader,
    expected_count: i64,
    checked_count: i64,
    /// The bulk units that a finished check did not count. An inventory can skip a bulk model.
    missing_bulk_quantity: i64,
    participants: Vec<Participant>,
}

#[derive(Serialize, ToSchema)]
pub struct CheckDetail {
    #[serde(flatten)]
    check: Check,
    missing_asset_ids: Vec<Uuid>,
    bulk_lines: Vec<BulkLine>,
    /// The company's revision at which this was read.
    revision: i64,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub(super) struct CheckFilter {
    #[param(inline)]
    status: Option<CheckStatus>,
    /// `false` lists the finished and the cancelled checks.
    is_open: Option<bool>,
    #[param(inline)]
    kind: Option<CheckKind>,
    event_id: Option<Uuid>,
}

#[derive(Clone, Copy, Default, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub(super) enum CheckSortField {
    #[default]
    StartedAt,
    /// The name of the event, or of an inventory's folder.
    Subject,
    Kind,
}

impl SortField for CheckSortField {
    const IS_DESCENDING_BY_DEFAULT: bool = true;
}

/// Lists checks, by default the latest first.
#[utoipa::path(get, path = "/checks", params(CheckFilter, SortedPageQuery<CheckSortField>), responses((status = OK, body = Page<Check>)))]
pub(super) async fn list_checks(
    member: Member<can::Read>,
    Query(filter): Query<CheckFilter>,
    Query(page_query): Query<SortedPageQuery<CheckSortField>>,
) -> ApiResult<Json<Page<Check>>> {
    let request = page_query.validate()?;
    let mut transaction = begin_sorted_read(&member).await?;
    let positions = sqlx::query_as!(
        SortPosition,
        r#"SELECT checks.id, sort_key AS "sort_key!"
           FROM checks LEFT JOIN events ON events.id = event_id,
           LATERAL (SELECT CASE $1
             WHEN 'started_at' THEN checks.sort_start
             WHEN 'subject' THEN coalesce(events.sort_name, sort_folder)
             WHEN 'kind' THEN sort_kind
           END) AS keys (sort_key)
           WHERE is_after_cursor(sort_key, checks.id, $2, $3, $4)
             AND ($6::text IS NULL OR checks.status = $6)
             AND ($7::boolean IS NULL OR (checks.status = 'open') = $7)
             AND ($8::text IS NULL OR kind = $8)
             AND ($9::uuid IS NULL OR event_id = $9)
           ORDER BY CASE WHEN $2 THEN sort_key END DESC, CASE WHEN $2 THEN checks.id END DESC,
                    sort_key, checks.id
           LIMIT $5"#,
        request.sort_field as _,
        request.is_descending,
        request.cursor_key(),
        request.cursor_id(),
        request.fetch_count(),
        filter.status as _,
        filter.is_open,
        filter.kind as _,
        filter.event_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let page = request.build_id_page(&positions);
    let checks = fetch_checks(&mut transaction, &page.items).await?;
    Ok(Json(page.with_items(checks)))
}

#[utoipa::path(get, path = "/checks/{id}", responses((status = OK, body = CheckDetail)))]
pub(super) async fn get_check(
    member: Member<can::Read>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<CheckDetail>> {
    let mut transaction = member.begin_read().await?;
    let check = CheckContext::fetch(&mut transaction, id).await?;
    Ok(Json(fetch_check_detail(&mut transaction, check.id).await?))
}

pub async fn fetch_check_detail(connection: &mut PgConnection, id: Uuid) -> ApiResult<CheckDetail> {
    let missing_asset_ids = sqlx::query_scalar!(
        r#"SELECT asset_id AS "asset_id!" FROM missing_check_items WHERE check_id = $1 ORDER BY asset_id"#,
        id,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(CheckDetail {
        check: fetch_check(connection, id).await?,
        missing_asset_ids,
        bulk_lines: list_bulk_lines(connection, id).await?,
        revision: fetch_company_revision(connection).await?,
    })
}

pub async fn fetch_company_revision(connection: &mut PgConnection) -> ApiResult<i64> {
    Ok(sqlx::query_scalar!("SELECT revision FROM companies").fetch_one(connection).await?)
}

pub async fn fetch_check(connection: &mut PgConnection, id: Uuid) -> ApiResult<Check> {
    fetch_checks(connection, &[id]).await?.pop().ok_or(ApiError::NotFound)
}

async fn fetch_checks(connection: &mut PgConnection, ids: &[Uuid]) -> ApiResult<Vec<Check>> {
    let headers = fetch_check_headers(connection, ids).await?;
    let mut participants = list_participants(connection, ids).await?;
    let counts = sqlx::query!(
        r#"SELECT coalesce(final_expected_count,
                    (SELECT count(*) FROM check_items WHERE check_id = id AND is_expected)) AS "expected!",
                  coalesce(final_checked_count,
                    (SELECT count(*) FROM check_scans WHERE check_id = id AND is_counted)) AS "checked!",
                  (SELECT coalesce(sum(final_expected_quantity - counted_quantity), 0)
                   FROM check_bulk_counts
                   WHERE check_id = id AND counted_quantity < final_expected_quantity
                     AND (kind <> 'inventory' OR counted_quantity > 0)) AS "missing_bulk!"
           FROM checks WHERE id = ANY ($1) ORDER BY array_position($1, id)"#,
        ids,
    )
    .fetch_all(connection)
    .await?;
    let checks = headers.into_iter().zip(counts).map(|(header, count)| Check {
        participants: participants.remove(&header.id).unwrap_or_default(),
        header,
        expected_count: count.expected,
        checked_count: count.checked,
        missing_bulk_quantity: count.missing_bulk,
    });
    Ok(checks.collect())
}

/// Returns the checks in the order of `ids`.
pub async fn fetch_check_headers(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> ApiResult<Vec<CheckHeader>> {
    let headers = sqlx::query_as!(
        CheckHeader,
        r#"SELECT id, kind AS "kind: _", status AS "status: _", event_id,
                  (SELECT name FROM events WHERE id = event_id) AS event_name,
                  folder_id, folder_name, started_by, started_at, finished_at
           FROM checks WHERE id = ANY ($1) ORDER BY array_position($1, id)"#,
        ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(headers)
}
