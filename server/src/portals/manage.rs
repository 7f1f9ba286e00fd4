//! Registers portals and attaches them to checks.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::{Member, Secret, WriteResult, WriteTransaction, can};
use crate::checks::{CheckContext, CheckKind};
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Page, Path, Query};
use crate::live::Topic;
use crate::problem;
use crate::state::AppState;
use crate::values::{ExpectedRevision, Name};

#[derive(Serialize, ToSchema)]
pub struct Portal {
    id: Uuid,
    name: String,
    has_credential: bool,
    /// The time of the portal's last post.
    #[schema(required)]
    last_seen_at: Option<DateTime<Utc>>,
    /// The open check to which the portal is attached.
    #[schema(required)]
    check_id: Option<Uuid>,
    #[schema(required)]
    check_kind: Option<CheckKind>,
    /// The name of that check's event or folder.
    #[schema(required)]
    check_subject: Option<String>,
    /// Reads since attaching that were stamped before it: buffered ones, or a clock that is behind.
    ignored_read_count: i64,
    revision: i64,
}

#[derive(Deserialize, ToSchema)]
pub struct PortalInput {
    name: Name,
}

/// What to enter in the reader. The password cannot be read again.
#[derive(Serialize, ToSchema)]
pub struct PortalCredential {
    portal: Portal,
    url: String,
    username: Uuid,
    password: Secret,
}

/// Lists portals by name.
#[utoipa::path(get, path = "/portals", responses((status = OK, body = Page<Portal>)))]
pub async fn list_portals(member: Member<can::Read>) -> ApiResult<Json<Page<Portal>>> {
    let mut transaction = member.begin_read().await?;
    Ok(Json(Page::complete(fetch_portals(&mut transaction, None).await?)))
}

#[utoipa::path(get, path = "/portals/{id}", responses((status = OK, body = Portal)))]
pub async fn get_portal(
    member: Member<can::Read>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Portal>> {
    let mut transaction = member.begin_read().await?;
    Ok(Json(fetch_portal(&mut transaction, id).await?))
}

#[utoipa::path(post, path = "/portals", responses((status = OK, body = PortalCredential)))]
pub async fn create_portal(
    member: Member<can::Administer>,
    State(state): State<AppState>,
    Json(input): Json<PortalInput>,
) -> ApiResult<Json<PortalCredential>> {
    let id = Uuid::now_v7();
    let mut transaction = member.begin_write().await?;
    sqlx::query!("INSERT INTO portals (id, name) VALUES ($1, $2)", id, &*input.name)
        .execute(&mut *transaction)
        .await?;
    issue_credential(transaction, &state, id).await
}

/// Renames the portal.
#[utoipa::path(put, path = "/portals/{id}", params(ExpectedRevision), responses((status = OK, body = Portal)))]
pub async fn update_portal(
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
    Query(expected): Query<ExpectedRevision>,
    Json(input): Json<PortalInput>,
) -> ApiResult<Json<Portal>> {
    let mut transaction = member.begin_write().await?;
    expected.ensure_matches(fetch_portal(&mut transaction, id).await?.revision)?;
    sqlx::query!("UPDATE portals SET name = $2 WHERE id = $1", id, &*input.name)
        .execute(&mut *transaction)
        .await?;
    let portal = publish_portal(&mut transaction, id).await?;
    transaction.commit(portal).await
}

#[utoipa::path(delete, path = "/portals/{id}", responses((status = OK, body = WriteResult)))]
pub async fn delete_portal(
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<WriteResult>> {
    let mut transaction = member.begin_write().await?;
    sqlx::query!("DELETE FROM portals WHERE id = $1 RETURNING id", id)
        .fetch_one(&mut *transaction)
        .await?;
    transaction.publish(Topic::PortalUpdated, &[id]);
    transaction.commit_without_record().await
}

/// Issues a new password. The previous one stops working.
#[utoipa::path(post, path = "/portals/{id}/credential", responses((status = OK, body = PortalCredential)))]
pub async fn replace_portal_credential(
    member: Member<can::Administer>,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<PortalCredential>> {
    issue_credential(member.begin_write().await?, &state, id).await
}

/// Revokes the password and detaches the portal.
#[utoipa::path(delete, path = "/portals/{id}/credential", responses((status = OK, body = Portal)))]
pub async fn revoke_portal_credential(
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Portal>> {
    let mut transaction = member.begin_write().await?;
    sqlx::query!("UPDATE portals SET password_hash = NULL, check_id = NULL WHERE id = $1", id)
        .execute(&mut *transaction)
        .await?;
    let portal = publish_portal(&mut transaction, id).await?;
    transaction.commit(portal).await
}

#[derive(Deserialize, ToSchema)]
pub struct PortalAttachmentInput {
    check_id: Uuid,
}

/// Makes the portal's reads from now on count in an open check, as the caller's.
#[utoipa::path(post, path = "/portals/{id}/attach", responses((status = OK, body = Portal)))]
pub async fn attach_portal(
    member: Member<can::Scan>,
    Path(id): Path<Uuid>,
    Json(input): Json<PortalAttachmentInput>,
) -> ApiResult<Json<Portal>> {
    let mut transaction = member.begin_write().await?;
    let check = CheckContext::fetch_for_operator(&mut transaction, &member, input.check_id).await?;
    check.ensure_open()?;
    let portal = fetch_portal(&mut transaction, id).await?;
    if !portal.has_credential {
        return Err(ApiError::Conflict(problem!("portal_revoked")));
    }
    if portal.check_id.is_some_and(|check_id| check_id != check.id) {
        return Err(ApiError::Conflict(problem!("portal_in_use")));
    }
    sqlx::query!(
        "UPDATE portals
         SET check_id = $2, attached_by = get_request_user_id(), attached_at = now(), ignored_read_count = 0
         WHERE id = $1 AND check_id IS NULL",
        id,
        check.id,
    )
    .execute(&mut *transaction)
    .await?;
    let portal = publish_portal(&mut transaction, id).await?;
    transaction.commit(portal).await
}

/// Needs the permission to run the check to which the portal is attached.
#[utoipa::path(post, path = "/portals/{id}/detach", responses((status = OK, body = Portal)))]
pub async fn detach_portal(
    member: Member<can::Scan>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Portal>> {
    let mut transaction = member.begin_write().await?;
    if let Some(check_kind) = fetch_portal(&mut transaction, id).await?.check_kind {
        member.require_permission(check_kind.required_permission())?;
    }
    sqlx::query!("UPDATE portals SET check_id = NULL WHERE id = $1", id)
        .execute(&mut *transaction)
        .await?;
    let portal = publish_portal(&mut transaction, id).await?;
    transaction.commit(portal).await
}

async fn issue_credential(
    mut transaction: WriteTransaction,
    state: &AppState,
    id: Uuid,
) -> ApiResult<Json<PortalCredential>> {
    let password = Secret::generate();
    sqlx::query!("UPDATE portals SET password_hash = $2 WHERE id = $1", id, password.hash())
        .execute(&mut *transaction)
        .await?;
    let portal = publish_portal(&mut transaction, id).await?;
    let url = format!("{}/portal-reads", state.config.public_origin());
    transaction.commit(PortalCredential { portal, url, username: id, password }).await
}

/// Gives a changed portal the write's revision, announces it and returns it.
async fn publish_portal(transaction: &mut WriteTransaction, id: Uuid) -> ApiResult<Portal> {
    sqlx::query!("UPDATE portals SET revision = get_write_revision() WHERE id = $1", id)
        .execute(&mut **transaction)
        .await?;
    transaction.publish(Topic::PortalUpdated, &[id]);
    fetch_portal(transaction, id).await
}

async fn fetch_portal(connection: &mut PgConnection, id: Uuid) -> ApiResult<Portal> {
    fetch_portals(connection, Some(id)).await?.pop().ok_or(ApiError::NotFound)
}

async fn fetch_portals(connection: &mut PgConnection, id: Option<Uuid>) -> ApiResult<Vec<Portal>> {
    let portals = sqlx::query_as!(
        Portal,
        r#"SELECT portals.id, name, password_hash IS NOT NULL AS "has_credential!", last_seen_at,
                  check_id, checks.kind AS "check_kind?: _",
                  coalesce((SELECT name FROM events WHERE id = event_id), folder_name) AS check_subject,
                  ignored_read_count, portals.revision
           FROM portals LEFT JOIN checks ON checks.id = check_id
           WHERE $1::uuid IS NULL OR portals.id = $1
           ORDER BY normalize_text(name), portals.id"#,
        id,
    )
    .fetch_all(connection)
    .await?;
    Ok(portals)
}
