//! Packs assets into cases. Packing changes no status.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Member, WriteTransaction, can};
use crate::assets::{Asset, build_code_key, fetch_asset, fetch_assets};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Page, Path};
use crate::live::Topic;
use crate::problem;
use crate::values::ensure_max_items;

/// The number of cases that can enclose an asset.
pub const MAX_CASE_DEPTH: usize = 5;
/// Counted at every depth of the outermost case.
pub const MAX_CASE_CONTENTS: usize = 2000;

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_case_contents))
        .routes(routes!(pack_assets))
        .routes(routes!(unpack_assets))
}

#[derive(Deserialize, Serialize, ToSchema)]
struct CaseContentsInput {
    #[schema(max_items = 2000)]
    asset_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
struct CaseChange {
    /// Without the assets that were already where the request puts them.
    changed_asset_ids: Vec<Uuid>,
    revision: i64,
}

/// Lists the contents of a case at every depth, by code. `parent_case_id` gives the nesting.
#[utoipa::path(get, path = "/assets/{id}/contents", responses((status = OK, body = Page<Asset>)))]
async fn list_case_contents(
    member: Member<can::Read>,
    Path(case_id): Path<Uuid>,
) -> ApiResult<Json<Page<Asset>>> {
    let mut transaction = member.begin_read().await?;
    let content_ids = fetch_content_ids(&mut transaction, case_id).await?;
    let mut contents = fetch_assets(&mut transaction, &content_ids).await?;
    contents.sort_by_cached_key(|asset| build_code_key(&asset.code));
    Ok(Json(Page::complete(contents)))
}

/// Packs assets into a case, taking each out of the case that holds it. It packs all or none.
#[utoipa::path(post, path = "/assets/{id}/pack", responses((status = OK, body = CaseChange)))]
async fn pack_assets(
    member: Member<can::Scan>,
    Path(case_id): Path<Uuid>,
    Json(input): Json<CaseContentsInput>,
) -> ApiResult<Json<CaseChange>> {
    ensure_max_items("asset_ids", &input.asset_ids, MAX_CASE_CONTENTS)?;
    let mut transaction = member.begin_create(&input).await?;
    if !fetch_asset(&mut transaction, case_id).await?.is_case {
        return Err(ApiError::Conflict(problem!("asset_is_not_a_case")));
    }
    let assets = fetch_assets(&mut transaction, &input.asset_ids).await?;
    if assets.len() != input.asset_ids.len() {
        return Err(ApiError::NotFound);
    }
    let enclosing_ids = list_enclosing_cases(&mut transaction, case_id).await?;
    if let Some(asset) = assets.iter().find(|asset| enclosing_ids.contains(&asset.id)) {
        return Err(ApiError::Conflict(problem!("case_cycle", name = asset.name)));
    }
    let changed_ids = set_parent_case(&mut transaction, &input.asset_ids, Some(case_id)).await?;
    ensure_within_limits(&mut transaction, *enclosing_ids.last().unwrap_or(&case_id)).await?;
    commit_case_change(transaction, case_id, changed_ids).await
}

/// Takes assets out of a case, from any depth. An asset that is not inside is left alone.
#[utoipa::path(post, path = "/assets/{id}/unpack", responses((status = OK, body = CaseChange)))]
async fn unpack_assets(
    member: Member<can::Scan>,
    Path(case_id): Path<Uuid>,
    Json(input): Json<CaseContentsInput>,
) -> ApiResult<Json<CaseChange>> {
    ensure_max_items("asset_ids", &input.asset_ids, MAX_CASE_CONTENTS)?;
    let mut transaction = member.begin_create(&input).await?;
    let mut content_ids = fetch_content_ids(&mut transaction, case_id).await?;
    content_ids.retain(|id| input.asset_ids.contains(id));
    let changed_ids = set_parent_case(&mut transaction, &content_ids, None).await?;
    commit_case_change(transaction, case_id, changed_ids).await
}

/// Returns the contents at every depth, or 404 for an unknown case.
async fn fetch_content_ids(connection: &mut PgConnection, case_id: Uuid) -> ApiResult<Vec<Uuid>> {
    let content_ids = sqlx::query_scalar!(
        r#"SELECT list_case_contents(ARRAY[id]) AS "ids!" FROM assets WHERE id = $1 AND deleted_at IS NULL"#,
        case_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(content_ids)
}

/// Returns `case_id` and the cases around it, from the inside out.
async fn list_enclosing_cases(
    connection: &mut PgConnection,
    case_id: Uuid,
) -> ApiResult<Vec<Uuid>> {
    let case_ids = sqlx::query_scalar!(
        r#"WITH RECURSIVE enclosing AS (
             SELECT $1::uuid AS id, 1 AS depth
             UNION ALL
             SELECT (SELECT parent_case_id FROM assets WHERE id = enclosing.id), depth + 1
             FROM enclosing WHERE id IS NOT NULL)
           SELECT id AS "id!" FROM enclosing WHERE id IS NOT NULL ORDER BY depth"#,
        case_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(case_ids)
}

/// Returns those of `asset_ids` whose case was not `case_id` already.
async fn set_parent_case(
    connection: &mut PgConnection,
    asset_ids: &[Uuid],
    case_id: Option<Uuid>,
) -> ApiResult<Vec<Uuid>> {
    let changed_ids = sqlx::query_scalar!(
        r#"WITH changed AS MATERIALIZED (
             SELECT id, parent_case_id FROM assets
             WHERE id = ANY ($1) AND parent_case_id IS DISTINCT FROM $2),
           updated AS (
             UPDATE assets SET parent_case_id = $2, updated_at = now(), revision = get_write_revision()
             WHERE id = ANY (ARRAY(SELECT id FROM changed))),
           recorded AS (
             INSERT INTO asset_history (asset_id, type, case_id)
             SELECT id, 'unpacked', parent_case_id FROM changed WHERE parent_case_id IS NOT NULL
             UNION ALL
             SELECT id, 'packed', $2 FROM changed WHERE $2 IS NOT NULL)
           SELECT id AS "id!" FROM changed"#,
        asset_ids,
        case_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(changed_ids)
}

async fn commit_case_change(
    mut transaction: WriteTransaction,
    case_id: Uuid,
    changed_asset_ids: Vec<Uuid>,
) -> ApiResult<Json<CaseChange>> {
    transaction.publish(Topic::AssetUpdated, &[changed_asset_ids.as_slice(), &[case_id]].concat());
    let revision = transaction.revision;
    transaction.commit(CaseChange { changed_asset_ids, revision }).await
}

async fn ensure_within_limits(
    connection: &mut PgConnection,
    outermost_case_id: Uuid,
) -> ApiResult<()> {
    let size = sqlx::query!(
        r#"WITH RECURSIVE contents AS (
             SELECT id, 1 AS depth FROM assets WHERE parent_case_id = $1
             UNION ALL
             SELECT assets.id, depth + 1 FROM contents JOIN assets ON parent_case_id = contents.id)
           SELECT coalesce(max(depth), 0) AS "depth!", count(*) AS "content_count!" FROM contents"#,
        outermost_case_id,
    )
    .fetch_one(connection)
    .await?;
    if size.depth as usize > MAX_CASE_DEPTH {
        return Err(ApiError::Conflict(problem!("case_too_deep", limit = MAX_CASE_DEPTH)));
    }
    if size.content_count as usize > MAX_CASE_CONTENTS {
        return Err(ApiError::Conflict(problem!("case_too_full", limit = MAX_CASE_CONTENTS)));
    }
    Ok(())
}
