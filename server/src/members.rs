//! The users of the company in `X-Company-Id`, and their roles.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Member, Permission, Role, can};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Page, Path, Query};
use crate::invites::expire_invites_issued_by;
use crate::live::Topic;
use crate::problem;
use crate::values::ExpectedRevision;

pub fn router() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_members)).routes(routes!(update_member))
}

#[derive(Serialize, ToSchema)]
struct CompanyMember {
    /// The user's id.
    id: Uuid,
    name: String,
    email: String,
    role: Role,
    active: bool,
    revision: i64,
}

#[derive(Deserialize, ToSchema)]
struct CompanyMemberInput {
    role: Role,
    active: bool,
}

/// Lists the members by name, deactivated ones last.
#[utoipa::path(get, path = "/members", responses((status = OK, body = Page<CompanyMember>)))]
async fn list_members(member: Member<can::Administer>) -> ApiResult<Json<Page<CompanyMember>>> {
    let mut transaction = member.begin_read().await?;
    Ok(Json(Page::complete(fetch_members(&mut transaction).await?)))
}

/// Changes a member's role, or deactivates or reactivates them.
#[utoipa::path(
    put, path = "/members/{id}", params(ExpectedRevision),
    responses((status = OK, body = CompanyMember)),
)]
async fn update_member(
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
    Query(expected): Query<ExpectedRevision>,
    Json(input): Json<CompanyMemberInput>,
) -> ApiResult<Json<CompanyMember>> {
    let mut transaction = member.begin_write().await?;
    let members = fetch_members(&mut transaction).await?;
    let has_other_admin =
        members.iter().any(|other| other.id != id && is_active_admin(other.role, other.active));
    let stored = members.into_iter().find(|stored| stored.id == id).ok_or(ApiError::NotFound)?;
    expected.ensure_matches(stored.revision)?;
    if !is_active_admin(input.role, input.active) {
        if !has_other_admin {
            return Err(ApiError::Conflict(problem!("last_admin")));
        }
        expire_invites_issued_by(&mut transaction, id).await?;
    }
    // This comes last, because the policies hide every row from a caller who deactivated themselves.
    sqlx::query!(
        "UPDATE memberships SET role = $2, active = $3, revision = get_write_revision()
         WHERE user_id = $1",
        id,
        input.role as _,
        input.active,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.publish(Topic::MemberUpdated, &[id]);
    let revision = transaction.revision;
    transaction
        .commit(CompanyMember { role: input.role, active: input.active, revision, ..stored })
        .await
}

fn is_active_admin(role: Role, active: bool) -> bool {
    active && role.has_permission(Permission::Administer)
}

async fn fetch_members(connection: &mut PgConnection) -> ApiResult<Vec<CompanyMember>> {
    let members = sqlx::query_as!(
        CompanyMember,
        r#"SELECT users.id, name, email, role AS "role: _", active, revision
           FROM memberships JOIN users ON users.id = memberships.user_id
           ORDER BY active DESC, normalize_text(name), users.id"#,
    )
    .fetch_all(connection)
    .await?;
    Ok(members)
}
