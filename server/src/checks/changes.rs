//! The feed from which a device loads a check once, and then only what has changed.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::CheckContext;
use super::bulk::{BulkLine, list_bulk_lines};
use super::damage::{DamageReport, list_damage_reports};
use super::presence::{Participant, list_participants};
use super::record::{CheckHeader, fetch_check_headers, fetch_company_revision};
use super::scan_set::Resolution;
use crate::access::{Member, can};
use crate::error::{ApiError, ApiResult};
use crate::http::{Cursor, Json, Path, Query};
use crate::movements::ScanSource;
use crate::operations::Outcome;

const MAX_ITEMS_PER_PAGE: usize = 10_000;
const MAX_SCANS_PER_PAGE: usize = 2000;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub(super) struct CheckChangeFilter {
    /// The `revision` of the last complete load. Omit it to load everything.
    after_revision: Option<i64>,
    cursor: Option<Cursor>,
}

/// The state of one asset or unknown tag in a check.
#[derive(Serialize, ToSchema)]
struct CheckScan {
    /// Unique in the check. It equals `asset_id` when there is one.
    item_id: Uuid,
    #[schema(required)]
    asset_id: Option<Uuid>,
    tag_value: String,
    /// `counted` and `late` are counted. `undone` and `resolved` are in no list. Any other value
    /// is the reason that the scan is under "Not on list".
    outcome: Outcome,
    #[schema(required)]
    resolution: Option<Resolution>,
    user_id: Uuid,
    /// `portal:<id>` for a portal.
    device_id: String,
    source: ScanSource,
    #[schema(required)]
    via_case_id: Option<Uuid>,
    at: DateTime<Utc>,
    revision: i64,
}

#[derive(Serialize, ToSchema)]
pub(super) struct CheckChanges {
    /// Its `id` is the surviving one, also when the request used the id of a start that joined.
    check: CheckHeader,
    /// Assets that entered the expected set.
    expected_asset_ids: Vec<Uuid>,
    /// Assets that left the expected set.
    removed_asset_ids: Vec<Uuid>,
    /// Each replaces the device's scan with the same `item_id`.
    scans: Vec<CheckScan>,
    /// Each replaces the device's report with the same `asset_id`.
    damage_reports: Vec<DamageReport>,
    /// Always complete.
    bulk_lines: Vec<BulkLine>,
    /// Always complete.
    participants: Vec<Participant>,
    /// When present, request the next page with it and the same `after_revision`.
    #[schema(required)]
    next_cursor: Option<Cursor>,
    /// On the last page, the next `after_revision`.
    revision: i64,
}

/// A `(revision, id)` sort key.
type Position = (i64, Uuid);

/// Lists what changed in a check after a revision. Changes to assets, pick lists and events also
/// change a check, so call it whenever the company's revision advances.
#[utoipa::path(get, path = "/checks/{id}/changes", params(CheckChangeFilter), responses((status = OK, body = CheckChanges)))]
pub(super) async fn list_check_changes(
    member: Member<can::Read>,
    Path(id): Path<Uuid>,
    Query(filter): Query<CheckChangeFilter>,
) -> ApiResult<Json<CheckChanges>> {
    let after_revision = filter.after_revision.unwrap_or_default();
    let start = (after_revision, Uuid::max());
    let (item_position, scan_position) =
        Cursor::decode::<(Position, Position)>(filter.cursor.as_ref())?.unwrap_or((start, start));
    let mut transaction = member.begin_read().await?;
    let id = CheckContext::fetch(&mut transaction, id).await?.id;

    let items = list_items_after(&mut transaction, id, item_position).await?;
    let scans = list_scans_after(&mut transaction, id, scan_position).await?;
    let has_next_page = items.len() == MAX_ITEMS_PER_PAGE || scans.len() == MAX_SCANS_PER_PAGE;
    let next_positions = (
        items.last().map_or(item_position, |item| (item.revision, item.asset_id)),
        scans.last().map_or(scan_position, |scan| (scan.revision, scan.item_id)),
    );
    let select_asset_ids = |is_expected: bool| {
        let selected = items.iter().filter(|item| item.is_expected == is_expected);
        selected.map(|item| item.asset_id).collect()
    };
    Ok(Json(CheckChanges {
        check: fetch_check_headers(&mut transaction, &[id])
            .await?
            .pop()
            .ok_or(ApiError::NotFound)?,
        expected_asset_ids: select_asset_ids(true),
        removed_asset_ids: select_asset_ids(false),
        scans,
        damage_reports: list_damage_reports(&mut transaction, id, after_revision).await?,
        bulk_lines: list_bulk_lines(&mut transaction, id).await?,
        participants: list_participants(&mut transaction, &[id])
            .await?
            .remove(&id)
            .unwrap_or_default(),
        next_cursor: has_next_page.then(|| Cursor::encode(&next_positions)),
        revision: fetch_company_revision(&mut transaction).await?,
    }))
}

struct CheckItem {
    asset_id: Uuid,
    is_expected: bool,
    revision: i64,
}

async fn list_items_after(
    connection: &mut PgConnection,
    check_id: Uuid,
    (revision, asset_id): Position,
) -> ApiResult<Vec<CheckItem>> {
    let items = sqlx::query_as!(
        CheckItem,
        "SELECT asset_id, is_expected, revision FROM check_items
         WHERE check_id = $1 AND revision > 0 AND (revision, asset_id) > ($2, $3)
         ORDER BY revision, asset_id LIMIT $4",
        check_id,
        revision,
        asset_id,
        MAX_ITEMS_PER_PAGE as i64,
    )
    .fetch_all(connection)
    .await?;
    Ok(items)
}

async fn list_scans_after(
    connection: &mut PgConnection,
    check_id: Uuid,
    (revision, item_id): Position,
) -> ApiResult<Vec<CheckScan>> {
    let scans = sqlx::query_as!(
        CheckScan,
        r#"SELECT item_id, asset_id, tag_value, outcome AS "outcome: _", resolution AS "resolution: _",
                  user_id, device_id, source AS "source: _", via_case_id, at, revision
           FROM check_scans WHERE check_id = $1 AND revision > 0 AND (revision, item_id) > ($2, $3)
           ORDER BY revision, item_id LIMIT $4"#,
        check_id,
        revision,
        item_id,
        MAX_SCANS_PER_PAGE as i64,
    )
    .fetch_all(connection)
    .await?;
    Ok(scans)
}
