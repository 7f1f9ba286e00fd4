//! The report of a check: what is missing, and every other exception.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::CheckContext;
use super::bulk::{BulkLine, list_bulk_lines};
use super::record::{Check, fetch_check};
use crate::access::{Member, can};
use crate::assets::AssetStatus;
use crate::error::ApiResult;
use crate::http::{Cursor, Json, Page, PageSize, Path, Query};
use crate::movements::ScanSource;
use crate::operations::Outcome;
use crate::values::{LongText, PhotoUrl};

#[derive(Clone, Copy, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
#[schema(as = CheckReportSection)]
enum Section {
    Missing,
    /// Not found by an inventory, but its status changed after the start.
    Moved,
    Damaged,
    /// Counted by a dispatch, but not sent out because it was seen elsewhere afterwards.
    Superseded,
    Late,
    Found,
    ReturnedFromEvent,
    Uncounted,
    UnknownTag,
    Checked,
}

/// Every section but `Checked`, in the order of the report.
const EXCEPTION_SECTIONS: [Section; 9] = [
    Section::Missing,
    Section::Moved,
    Section::Damaged,
    Section::Superseded,
    Section::Late,
    Section::Found,
    Section::ReturnedFromEvent,
    Section::Uncounted,
    Section::UnknownTag,
];

#[derive(Serialize, ToSchema)]
struct CheckReportSectionSize {
    section: Section,
    item_count: i64,
}

#[derive(Serialize, ToSchema)]
pub(super) struct CheckReport {
    check: Check,
    /// Without the empty sections.
    sections: Vec<CheckReportSectionSize>,
    bulk_lines: Vec<BulkLine>,
    /// The number of assets that marking all as lost would affect.
    losable_count: i64,
}

#[utoipa::path(get, path = "/checks/{id}/report", responses((status = OK, body = CheckReport)))]
pub(super) async fn get_check_report(
    member: Member<can::Read>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<CheckReport>> {
    let mut transaction = member.begin_read().await?;
    let id = CheckContext::fetch(&mut transaction, id).await?.id;
    let sections = sqlx::query_as!(
        CheckReportSectionSize,
        r#"SELECT section AS "section!: _", count(*) AS "item_count!"
           FROM check_report_entries WHERE check_id = $1 GROUP BY section"#,
        id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let losable_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM losable_check_items WHERE check_id = $1 AND NOT is_moved"#,
        id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    Ok(Json(CheckReport {
        check: fetch_check(&mut transaction, id).await?,
        sections,
        bulk_lines: list_bulk_lines(&mut transaction, id).await?,
        losable_count,
    }))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub(super) struct CheckReportFilter {
    /// Defaults to every section but `checked`.
    section: Option<Section>,
    cursor: Option<Cursor>,
    limit: Option<PageSize>,
}

/// The asset's fields are current, and are `null` for an unknown tag. The scan's fields are `null`
/// for an item that was not read.
#[derive(Serialize, ToSchema)]
pub(super) struct CheckReportItem {
    section: Section,
    item_id: Uuid,
    #[serde(skip)]
    sort_key: String,
    #[schema(required)]
    name: Option<String>,
    #[schema(required)]
    code: Option<String>,
    #[schema(required)]
    photo_url: Option<PhotoUrl>,
    #[schema(required)]
    status: Option<AssetStatus>,
    is_deleted: bool,
    #[schema(required)]
    shelf_location: Option<String>,
    #[schema(required)]
    case_name: Option<String>,
    #[schema(required)]
    last_seen_at: Option<DateTime<Utc>>,
    can_mark_lost: bool,
    #[schema(required)]
    tag_value: Option<String>,
    #[schema(required)]
    outcome: Option<Outcome>,
    #[schema(required)]
    source: Option<ScanSource>,
    #[schema(required)]
    scanned_at: Option<DateTime<Utc>>,
    #[schema(required)]
    scanned_by_name: Option<String>,
    #[schema(required)]
    damage_note: Option<String>,
    #[schema(required)]
    damage_photo_url: Option<PhotoUrl>,
}

/// Lists the rows of the report by section, model and code.
#[utoipa::path(get, path = "/checks/{id}/report/items", params(CheckReportFilter), responses((status = OK, body = Page<CheckReportItem>)))]
pub(super) async fn list_check_report_items(
    member: Member<can::Read>,
    Path(id): Path<Uuid>,
    Query(filter): Query<CheckReportFilter>,
) -> ApiResult<Json<Page<CheckReportItem>>> {
    let page_size = filter.limit.unwrap_or_default();
    let sections = filter.section.map_or(EXCEPTION_SECTIONS.to_vec(), |section| vec![section]);
    let (after_key, after_id) = Cursor::decode::<(LongText, Uuid)>(filter.cursor.as_ref())?.unzip();
    let mut transaction = member.begin_read().await?;
    let id = CheckContext::fetch(&mut transaction, id).await?.id;
    let items = sqlx::query_as!(
        CheckReportItem,
        r#"WITH keyed AS MATERIALIZED (
             SELECT section, item_id,
                    concat(array_position($2, section), (
                      SELECT ' ' || lower(model) || ' ' || code_key FROM assets WHERE id = item_id))
                      COLLATE "C" AS sort_key
             FROM check_report_entries WHERE check_id = $1 AND section = ANY ($2))
           SELECT section AS "section!: _", page.item_id AS "item_id!", sort_key AS "sort_key!",
                  asset.name AS "name?", asset.code AS "code?", asset.status AS "status?: _",
                  asset.deleted_at IS NOT NULL AS "is_deleted!",
                  asset.shelf_location AS "shelf_location?", asset.status_observed_at AS last_seen_at,
                  coalesce(asset.photo_id, (SELECT photo_id FROM models WHERE id = asset.model_id))
                    AS "photo_url: _",
                  (SELECT name FROM assets WHERE id = asset.parent_case_id) AS case_name,
                  page.item_id IN (SELECT asset_id FROM losable_check_items WHERE check_id = $1)
                    AS "can_mark_lost!",
                  scan.tag_value AS "tag_value?", scan.outcome AS "outcome?: _",
                  scan.source AS "source?: _", scan.at AS "scanned_at?",
                  (SELECT name FROM users WHERE id = scan.user_id) AS scanned_by_name,
                  damage.note AS "damage_note?", damage.photo_id AS "damage_photo_url: _"
           FROM (SELECT * FROM keyed WHERE (sort_key, item_id) > ($3, $4)
                 ORDER BY sort_key, item_id LIMIT $5) AS page
           LEFT JOIN LATERAL (SELECT * FROM assets WHERE id = page.item_id LIMIT 1) AS asset ON true
           LEFT JOIN LATERAL (
             SELECT * FROM check_scans WHERE check_id = $1 AND item_id = page.item_id
               AND outcome <> 'undone' LIMIT 1) AS scan ON true
           LEFT JOIN check_damage_reports AS damage
             ON damage.check_id = $1 AND damage.asset_id = page.item_id
           ORDER BY sort_key, page.item_id"#,
        id,
        &sections as _,
        after_key.as_deref().unwrap_or_default(),
        after_id.unwrap_or_default(),
        page_size.fetch_count(),
    )
    .fetch_all(&mut *transaction)
    .await?;
    Ok(Json(Page::new(items, page_size, |item| (item.sort_key.clone(), item.item_id))))
}
