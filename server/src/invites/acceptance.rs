//! The invited person's side. A new user signs up with the invited address, then accepts.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;

use crate::access::{OneTimeCode, Role, SignedInUser};
use crate::companies::{Company, fetch_company};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json};
use crate::live::{Change, Topic};
use crate::problem;
use crate::state::AppState;

pub fn router() -> ApiRouter {
    ApiRouter::new().routes(routes!(preview_invite)).routes(routes!(accept_invite))
}

#[derive(Deserialize, ToSchema)]
struct InviteCodeInput {
    code: OneTimeCode,
}

#[derive(Serialize, ToSchema)]
struct InvitePreview {
    company_name: String,
    email: String,
    role: Role,
    /// Whether the invited person signs in or signs up before accepting.
    has_account: bool,
}

/// Describes the invite that a code belongs to, without using the code.
#[utoipa::path(
    post, path = "/invites/preview", security(()),
    responses((status = OK, body = InvitePreview)),
)]
async fn preview_invite(
    State(state): State<AppState>,
    Json(input): Json<InviteCodeInput>,
) -> ApiResult<Json<InvitePreview>> {
    Ok(Json(fetch_preview(&state, &input.code).await?))
}

/// Makes the caller a member. The caller's address must be the invited one.
#[utoipa::path(
    post, path = "/invites/accept", security(("access_token" = [])),
    responses((status = OK, body = Company)),
)]
async fn accept_invite(
    State(state): State<AppState>,
    user: SignedInUser,
    Json(input): Json<InviteCodeInput>,
) -> ApiResult<Json<Company>> {
    let mut transaction = state.pool.begin().await?;
    let accepted = sqlx::query!(
        r#"SELECT company_id AS "company_id!", revision AS "revision!" FROM accept_invite($1, $2)"#,
        input.code.hash(),
        user.user_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(accepted) = accepted else {
        transaction.rollback().await?;
        let email = fetch_preview(&state, &input.code).await?.email;
        return Err(ApiError::Conflict(problem!("invite_for_other_email", email = email)));
    };
    transaction.commit().await?;
    let change = Change::new(Topic::MemberUpdated, accepted.revision, &[user.user_id]);
    state.hub.publish(accepted.company_id, change);
    Ok(Json(fetch_company(&state, user.user_id, accepted.company_id).await?))
}

async fn fetch_preview(state: &AppState, code: &OneTimeCode) -> ApiResult<InvitePreview> {
    sqlx::query_as!(
        InvitePreview,
        r#"SELECT company_name AS "company_name!", email AS "email!", role AS "role!: _",
                  has_account AS "has_account!"
           FROM find_invite($1)"#,
        code.hash(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::Invalid(problem!("invalid_invite_code").on_field("code")))
}
