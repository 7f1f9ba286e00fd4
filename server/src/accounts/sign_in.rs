//! Sign-up and sign-in with an email address and a password.

use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::NewPassword;
use super::attempts::{Attempt, record_attempt};
use super::logins::{Login, LoginResponse, User, build_invalid_credentials_error, start_login};
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::http::{ApiRouter, Json};
use crate::problem;
use crate::state::AppState;
use crate::values::{Email, Name};

pub fn router() -> ApiRouter {
    ApiRouter::new().routes(routes!(sign_up)).routes(routes!(sign_in))
}

#[derive(Deserialize, ToSchema)]
struct SignUpInput {
    /// Defaults to the part of `email` before the `@`.
    name: Option<Name>,
    email: Email,
    password: NewPassword,
    /// Returns the refresh token in an HttpOnly cookie instead of the body.
    #[serde(default)]
    use_cookie: bool,
}

/// Creates a user, who belongs to no company yet, and signs them in.
#[utoipa::path(post, path = "/auth/signup", security(()), responses((status = OK, body = Login)))]
async fn sign_up(
    State(state): State<AppState>,
    Json(input): Json<SignUpInput>,
) -> ApiResult<LoginResponse> {
    let local_part = input.email.split('@').next().unwrap_or_default();
    let user = User {
        id: Uuid::now_v7(),
        name: input.name.as_deref().unwrap_or(local_part).to_owned(),
        email: input.email.to_string(),
    };
    let password_hash = state.password_hasher.hash_password(input.password).await?;
    sqlx::query!(
        "SELECT FROM create_user($1, $2, $3, $4)",
        user.id,
        user.name,
        user.email,
        password_hash
    )
    .execute(&state.pool)
    .await
    .on_constraint("users_email_key", || {
        ApiError::Conflict(problem!("email_taken").on_field("email"))
    })?;
    start_login(&state, user, &password_hash, input.use_cookie).await
}

#[derive(Deserialize, ToSchema)]
struct SignInInput {
    email: Email,
    password: String,
    /// Returns the refresh token in an HttpOnly cookie instead of the body.
    #[serde(default)]
    use_cookie: bool,
}

/// Starts a login that lasts until sign-out.
#[utoipa::path(post, path = "/auth/login", security(()), responses((status = OK, body = Login)))]
async fn sign_in(
    State(state): State<AppState>,
    Json(input): Json<SignInInput>,
) -> ApiResult<LoginResponse> {
    record_attempt(&state, Attempt::Password, &input.email).await?;
    let stored = sqlx::query!(
        r#"SELECT id AS "id!", name AS "name!", password_hash AS "password_hash!"
           FROM find_user_by_email($1)"#,
        &*input.email,
    )
    .fetch_optional(&state.pool)
    .await?;
    let stored_hash = stored.as_ref().map(|user| user.password_hash.as_str());
    let is_valid = state.password_hasher.verify_password(input.password, stored_hash).await?;
    let stored = stored.filter(|_| is_valid).ok_or_else(build_invalid_credentials_error)?;
    let user = User { id: stored.id, name: stored.name, email: input.email.to_string() };
    start_login(&state, user, &stored.password_hash, input.use_cookie).await
}
