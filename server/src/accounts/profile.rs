//! The signed-in user's own account.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::NewPassword;
use super::account_write::AccountWrite;
use super::attempts::{Attempt, clear_password_attempts, record_attempt};
use super::logins::User;
use crate::access::SignedInUser;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json};
use crate::problem;
use crate::state::AppState;
use crate::values::Name;

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_account, update_account))
        .routes(routes!(change_password))
        .routes(routes!(delete_account))
}

#[utoipa::path(
    get, path = "/account", security(("access_token" = [])),
    responses((status = OK, body = User)),
)]
async fn get_account(State(state): State<AppState>, user: SignedInUser) -> ApiResult<Json<User>> {
    let stored = fetch_stored_user(&state, user.user_id).await?;
    Ok(Json(User { id: user.user_id, name: stored.name, email: stored.email }))
}

#[derive(Deserialize, ToSchema)]
struct AccountInput {
    name: Name,
}

#[utoipa::path(
    put, path = "/account", security(("access_token" = [])),
    responses((status = OK, body = User)),
)]
async fn update_account(
    State(state): State<AppState>,
    user: SignedInUser,
    Json(input): Json<AccountInput>,
) -> ApiResult<Json<User>> {
    let mut write = AccountWrite::begin(&state, user.user_id).await?;
    sqlx::query!("SELECT FROM update_user_name($1, $2)", user.user_id, &*input.name)
        .execute(&mut *write.transaction)
        .await?;
    write.commit(&state).await?;
    get_account(State(state), user).await
}

#[derive(Deserialize, ToSchema)]
struct ChangePasswordInput {
    current_password: String,
    new_password: NewPassword,
}

/// Sets the password and ends the caller's other logins.
#[utoipa::path(
    post, path = "/account/password", security(("access_token" = [])),
    responses((status = NO_CONTENT)),
)]
async fn change_password(
    State(state): State<AppState>,
    user: SignedInUser,
    Json(input): Json<ChangePasswordInput>,
) -> ApiResult<StatusCode> {
    verify_current_password(&state, user.user_id, input.current_password).await?;
    let password_hash = state.password_hasher.hash_password(input.new_password).await?;
    let mut write = AccountWrite::begin(&state, user.user_id).await?;
    sqlx::query!(
        "SELECT FROM update_password($1, $2, $3)",
        user.user_id,
        password_hash,
        user.login_id
    )
    .execute(&mut *write.transaction)
    .await?;
    write.commit(&state).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
struct DeleteAccountInput {
    current_password: String,
}

/// Deletes the caller's account, logins and memberships. History keeps their entries, unnamed.
#[utoipa::path(
    post, path = "/account/delete", security(("access_token" = [])),
    responses((status = NO_CONTENT)),
)]
async fn delete_account(
    State(state): State<AppState>,
    user: SignedInUser,
    Json(input): Json<DeleteAccountInput>,
) -> ApiResult<StatusCode> {
    verify_current_password(&state, user.user_id, input.current_password).await?;
    let mut write = AccountWrite::begin(&state, user.user_id).await?;
    let company_names = sqlx::query_scalar!(
        r#"SELECT name AS "name!" FROM list_companies_requiring_admin($1)"#,
        user.user_id,
    )
    .fetch_all(&mut *write.transaction)
    .await?;
    if !company_names.is_empty() {
        let problem = problem!("last_admin_of_companies", companies = company_names.join(", "));
        return Err(ApiError::Conflict(problem));
    }
    sqlx::query!("SELECT FROM delete_user($1)", user.user_id)
        .execute(&mut *write.transaction)
        .await?;
    write.commit(&state).await?;
    Ok(StatusCode::NO_CONTENT)
}

struct StoredUser {
    name: String,
    email: String,
    password_hash: String,
}

async fn fetch_stored_user(state: &AppState, user_id: Uuid) -> ApiResult<StoredUser> {
    let stored = sqlx::query_as!(
        StoredUser,
        r#"SELECT name AS "name!", email AS "email!", password_hash AS "password_hash!"
           FROM find_user_by_id($1)"#,
        user_id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(stored)
}

/// A wrong password answers 422, because 401 would tell the client that its login has ended.
async fn verify_current_password(
    state: &AppState,
    user_id: Uuid,
    password: String,
) -> ApiResult<()> {
    let stored = fetch_stored_user(state, user_id).await?;
    record_attempt(state, Attempt::Password, &stored.email).await?;
    if !state.password_hasher.verify_password(password, Some(&stored.password_hash)).await? {
        return Err(ApiError::Invalid(problem!("wrong_password").on_field("current_password")));
    }
    clear_password_attempts(state, &stored.email).await
}
