//! Invites to join a company. Only the hash of a code is stored, so each sending issues a new one.

mod acceptance;

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Member, OneTimeCode, Role, WriteResult, WriteTransaction, can};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Page, Path};
use crate::live::Topic;
use crate::mail::Mail;
use crate::problem;
use crate::state::AppState;
use crate::values::Email;

/// 80 bits: the code alone identifies the invite, so it must withstand unlimited guesses.
const CODE_GROUP_COUNT: usize = 4;
const LIFETIME_DAYS: i32 = 7;
const MAX_INVITES: i64 = 200;

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_invites, create_invite))
        .routes(routes!(resend_invite))
        .routes(routes!(revoke_invite))
        .merge(acceptance::router())
}

#[derive(Serialize, ToSchema)]
struct Invite {
    id: Uuid,
    email: String,
    role: Role,
    expires_at: DateTime<Utc>,
    is_expired: bool,
}

#[derive(Serialize, ToSchema)]
struct IssuedInvite {
    #[serde(flatten)]
    invite: Invite,
    /// Returned only here, for the admin to pass on when mail fails.
    code: OneTimeCode,
    /// `false` when the server has no `SMTP_URL`.
    is_mail_queued: bool,
    revision: i64,
}

#[derive(Deserialize, ToSchema)]
struct InviteInput {
    email: Email,
    role: Role,
}

/// Lists the invites that have not been accepted, by address.
#[utoipa::path(get, path = "/companies/{id}/invites", responses((status = OK, body = Page<Invite>)))]
async fn list_invites(
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<Invite>>> {
    ensure_own_company(&member, id)?;
    let mut transaction = member.begin_read().await?;
    let invites = sqlx::query_as!(
        Invite,
        r#"SELECT id, email, role AS "role: _", expires_at, expires_at <= now() AS "is_expired!"
           FROM invites ORDER BY email"#,
    )
    .fetch_all(&mut *transaction)
    .await?;
    Ok(Json(Page::complete(invites)))
}

/// Invites an address by mail. It replaces an earlier invite to the same address.
#[utoipa::path(post, path = "/companies/{id}/invites", responses((status = OK, body = IssuedInvite)))]
async fn create_invite(
    State(state): State<AppState>,
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
    Json(input): Json<InviteInput>,
) -> ApiResult<Json<IssuedInvite>> {
    ensure_own_company(&member, id)?;
    let mut transaction = member.begin_write().await?;
    let existing = sqlx::query!(
        r#"SELECT EXISTS (SELECT FROM users WHERE email = $1) AS "is_member!",
                  (SELECT count(*) FROM invites WHERE email <> $1) AS "invite_count!""#,
        &*input.email,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if existing.is_member {
        return Err(ApiError::Conflict(problem!("already_member").on_field("email")));
    }
    if existing.invite_count >= MAX_INVITES {
        return Err(ApiError::Conflict(problem!("too_many_invites", limit = MAX_INVITES)));
    }
    issue_invite(&state, transaction, &input.email, input.role).await
}

/// Mails a new code. The previous code stops working.
#[utoipa::path(
    post, path = "/companies/{id}/invites/{invite_id}/resend",
    params(("id" = Uuid, Path), ("invite_id" = Uuid, Path)),
    responses((status = OK, body = IssuedInvite)),
)]
async fn resend_invite(
    State(state): State<AppState>,
    member: Member<can::Administer>,
    Path((id, invite_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<IssuedInvite>> {
    ensure_own_company(&member, id)?;
    let mut transaction = member.begin_write().await?;
    let stored =
        sqlx::query!(r#"SELECT email, role AS "role: Role" FROM invites WHERE id = $1"#, invite_id)
            .fetch_one(&mut *transaction)
            .await?;
    issue_invite(&state, transaction, &stored.email, stored.role).await
}

#[utoipa::path(
    delete, path = "/companies/{id}/invites/{invite_id}",
    params(("id" = Uuid, Path), ("invite_id" = Uuid, Path)),
    responses((status = OK, body = WriteResult)),
)]
async fn revoke_invite(
    member: Member<can::Administer>,
    Path((id, invite_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<WriteResult>> {
    ensure_own_company(&member, id)?;
    let mut transaction = member.begin_write().await?;
    sqlx::query!("DELETE FROM invites WHERE id = $1 RETURNING id", invite_id)
        .fetch_one(&mut *transaction)
        .await?;
    transaction.publish(Topic::MemberUpdated, &[]);
    transaction.commit_without_record().await
}

/// Keeps a former admin from regaining access with a code that they copied.
pub async fn expire_invites_issued_by(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE invites SET expires_at = least(expires_at, now()) WHERE issued_by = $1",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn ensure_own_company(member: &Member<can::Administer>, company_id: Uuid) -> ApiResult<()> {
    (member.company_id == company_id).then_some(()).ok_or(ApiError::NotFound)
}

async fn issue_invite(
    state: &AppState,
    mut transaction: WriteTransaction,
    email: &str,
    role: Role,
) -> ApiResult<Json<IssuedInvite>> {
    let code = OneTimeCode::generate(CODE_GROUP_COUNT);
    let invite = sqlx::query_as!(
        Invite,
        r#"INSERT INTO invites (id, email, role, code_hash, expires_at)
           VALUES ($1, $2, $3, $4, now() + make_interval(days => $5))
           ON CONFLICT (company_id, email) DO UPDATE
           SET role = $3, code_hash = $4, issued_by = excluded.issued_by, expires_at = excluded.expires_at
           RETURNING id, email, role AS "role: _", expires_at, false AS "is_expired!""#,
        Uuid::now_v7(),
        email,
        role as _,
        code.hash(),
        LIFETIME_DAYS,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let names = sqlx::query!(
        "SELECT users.name AS inviter, companies.name AS company FROM users, companies
         WHERE users.id = get_request_user_id() AND companies.id = get_request_company_id()",
    )
    .fetch_one(&mut *transaction)
    .await?;
    let mail = Mail::build_invite(
        &state.config,
        email,
        &code,
        &names.inviter,
        &names.company,
        LIFETIME_DAYS,
    );
    state.mailer.enqueue(&mut transaction, mail).await?;
    transaction.publish(Topic::MemberUpdated, &[]);

    let revision = transaction.revision;
    let is_mail_queued = state.mailer.is_enabled();
    let response =
        transaction.commit(IssuedInvite { invite, code, is_mail_queued, revision }).await?;
    state.mailer.request_delivery();
    Ok(response)
}
