//! The tree in which a company groups its assets.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Member, WriteResult, WriteTransaction, can};
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::http::{ApiRouter, Json, Page, Path, Query};
use crate::live::Topic;
use crate::problem;
use crate::values::{ExpectedRevision, Name};

/// A top-level folder has depth 1.
pub const MAX_FOLDER_DEPTH: i32 = 10;

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_folders, create_folder))
        .routes(routes!(update_folder, delete_folder))
}

#[derive(Serialize, ToSchema)]
struct Folder {
    id: Uuid,
    name: String,
    #[schema(required)]
    parent_id: Option<Uuid>,
    /// Includes the assets of subfolders.
    asset_count: i64,
    revision: i64,
}

#[derive(Deserialize, Serialize, ToSchema)]
struct FolderInput {
    name: Name,
    parent_id: Option<Uuid>,
}

/// Lists every folder by name. `parent_id` gives the tree.
#[utoipa::path(get, path = "/folders", responses((status = OK, body = Page<Folder>)))]
async fn list_folders(member: Member<can::Read>) -> ApiResult<Json<Page<Folder>>> {
    let mut transaction = member.begin_read().await?;
    let folders = sqlx::query_as!(
        Folder,
        r#"WITH RECURSIVE contributions AS (
             SELECT folder_id, asset_count FROM folder_asset_counts
             UNION ALL
             SELECT folders.parent_id, asset_count FROM contributions
             JOIN folders ON folders.id = folder_id WHERE folders.parent_id IS NOT NULL),
           totals AS (SELECT folder_id, sum(asset_count) AS asset_count FROM contributions GROUP BY folder_id)
           SELECT id AS "id!", name AS "name!", parent_id, revision AS "revision!",
                  coalesce(asset_count, 0) AS "asset_count!"
           FROM folders LEFT JOIN totals ON folder_id = id
           ORDER BY normalize_text(name), id"#,
    )
    .fetch_all(&mut *transaction)
    .await?;
    Ok(Json(Page::complete(folders)))
}

#[utoipa::path(post, path = "/folders", responses((status = OK, body = Folder)))]
async fn create_folder(
    member: Member<can::Administer>,
    Json(input): Json<FolderInput>,
) -> ApiResult<Json<Folder>> {
    let mut transaction = member.begin_create(&input).await?;
    let folder = save_folder(&mut transaction, Uuid::now_v7(), &input).await?;
    transaction.commit(folder).await
}

/// Renames the folder, or moves it with everything in it.
#[utoipa::path(put, path = "/folders/{id}", params(ExpectedRevision), responses((status = OK, body = Folder)))]
async fn update_folder(
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
    Query(expected): Query<ExpectedRevision>,
    Json(input): Json<FolderInput>,
) -> ApiResult<Json<Folder>> {
    let mut transaction = member.begin_write().await?;
    expected.ensure_matches(fetch_folder(&mut transaction, id).await?.revision)?;
    let folder = save_folder(&mut transaction, id, &input).await?;
    transaction.commit(folder).await
}

/// Deletes a folder that has no asset and no subfolder.
#[utoipa::path(delete, path = "/folders/{id}", responses((status = OK, body = WriteResult)))]
async fn delete_folder(
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<WriteResult>> {
    let mut transaction = member.begin_write().await?;
    sqlx::query!("DELETE FROM folders WHERE id = $1 RETURNING id", id)
        .fetch_one(&mut *transaction)
        .await
        .on_constraint("folder_asset_counts_folder_fkey", || {
            ApiError::Conflict(problem!("folder_has_assets"))
        })
        .on_constraint("folders_parent_fkey", || {
            ApiError::Conflict(problem!("folder_has_subfolders"))
        })?;
    transaction.publish(Topic::FolderUpdated, &[id]);
    transaction.commit_without_record().await
}

async fn fetch_folder(connection: &mut PgConnection, id: Uuid) -> ApiResult<Folder> {
    let folder = sqlx::query_as!(
        Folder,
        r#"SELECT id, name, parent_id, revision,
                  (SELECT coalesce(sum(asset_count), 0) FROM folder_asset_counts
                   WHERE folder_id = ANY ((SELECT list_folder_subtree($1))::uuid[])) AS "asset_count!"
           FROM folders WHERE id = $1"#,
        id,
    )
    .fetch_one(connection)
    .await?;
    Ok(folder)
}

async fn save_folder(
    transaction: &mut WriteTransaction,
    id: Uuid,
    input: &FolderInput,
) -> ApiResult<Folder> {
    ensure_valid_position(transaction, id, input).await?;
    sqlx::query!(
        "INSERT INTO folders (id, name, parent_id) VALUES ($1, $2, $3)
         ON CONFLICT (company_id, id) DO UPDATE
         SET name = $2, parent_id = $3, revision = get_write_revision()",
        id,
        &*input.name,
        input.parent_id,
    )
    .execute(&mut **transaction)
    .await
    .on_missing_reference("folders_parent_fkey")?;
    transaction.publish(Topic::FolderUpdated, &[id]);
    fetch_folder(transaction, id).await
}

/// Rejects a cycle, a tree deeper than [`MAX_FOLDER_DEPTH`] and a sibling with the same name.
async fn ensure_valid_position(
    connection: &mut PgConnection,
    id: Uuid,
    input: &FolderInput,
) -> ApiResult<()> {
    let position = sqlx::query!(
        r#"WITH RECURSIVE ancestors AS (
             SELECT id, parent_id FROM folders WHERE id = $2
             UNION ALL
             SELECT folders.id, folders.parent_id FROM folders JOIN ancestors ON folders.id = ancestors.parent_id),
           subtree AS (
             SELECT $1::uuid AS id, 1 AS depth
             UNION ALL
             SELECT folders.id, depth + 1 FROM folders JOIN subtree ON folders.parent_id = subtree.id)
           SELECT EXISTS (SELECT FROM ancestors WHERE id = $1) AS "is_cycle!",
                  (SELECT count(*) FROM ancestors)::integer + (SELECT max(depth) FROM subtree) AS "depth!",
                  EXISTS (SELECT FROM folders WHERE parent_id IS NOT DISTINCT FROM $2 AND id <> $1
                            AND normalize_text(name) = normalize_text($3)) AS "is_name_taken!""#,
        id,
        input.parent_id,
        &*input.name,
    )
    .fetch_one(connection)
    .await?;
    if position.is_cycle {
        return Err(ApiError::Invalid(problem!("folder_cycle").on_field("parent_id")));
    }
    if position.depth > MAX_FOLDER_DEPTH {
        let problem = problem!("folder_too_deep", limit = MAX_FOLDER_DEPTH);
        return Err(ApiError::Invalid(problem.on_field("parent_id")));
    }
    if position.is_name_taken {
        return Err(ApiError::Conflict(problem!("folder_name_taken").on_field("name")));
    }
    Ok(())
}
