//! Choosing a new password with a code that arrives by mail.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::NewPassword;
use super::account_write::AccountWrite;
use super::attempts::{Attempt, record_attempt};
use super::logins::{Login, LoginResponse, User, start_login};
use crate::access::OneTimeCode;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json};
use crate::mail::Mail;
use crate::problem;
use crate::state::AppState;
use crate::values::Email;

/// 40 bits suffice, because guesses are limited for each address.
const CODE_GROUP_COUNT: usize = 2;
const LIFETIME_MINUTES: i32 = 60;

pub fn router() -> ApiRouter {
    ApiRouter::new().routes(routes!(request_password_reset)).routes(routes!(reset_password))
}

#[derive(Deserialize, ToSchema)]
struct ForgotPasswordInput {
    email: Email,
}

/// Mails a reset code. The answer is the same for an address that has no account.
#[utoipa::path(post, path = "/auth/forgot-password", security(()), responses((status = NO_CONTENT)))]
async fn request_password_reset(
    State(state): State<AppState>,
    Json(input): Json<ForgotPasswordInput>,
) -> ApiResult<StatusCode> {
    if !state.mailer.is_enabled() {
        return Err(ApiError::Conflict(problem!("mail_disabled")));
    }
    record_attempt(&state, Attempt::ResetRequest, &input.email).await?;
    let code = OneTimeCode::generate(CODE_GROUP_COUNT);
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "SELECT FROM create_password_reset($1, $2, $3)",
        &*input.email,
        code.hash(),
        LIFETIME_MINUTES,
    )
    .execute(&mut *transaction)
    .await?;
    // An unknown address takes the same steps. Its code is not stored, so the queue discards its mail.
    let mail = Mail::build_password_reset(&state.config, &input.email, &code, LIFETIME_MINUTES);
    state.mailer.enqueue(&mut transaction, mail).await?;
    transaction.commit().await?;
    state.mailer.request_delivery();
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
struct ResetPasswordInput {
    email: Email,
    code: OneTimeCode,
    password: NewPassword,
    /// Returns the refresh token in an HttpOnly cookie instead of the body.
    #[serde(default)]
    use_cookie: bool,
}

/// Sets the password, ends every login and starts a new one.
#[utoipa::path(post, path = "/auth/reset-password", security(()), responses((status = OK, body = Login)))]
async fn reset_password(
    State(state): State<AppState>,
    Json(input): Json<ResetPasswordInput>,
) -> ApiResult<LoginResponse> {
    record_attempt(&state, Attempt::ResetCode, &input.email).await?;
    let password_hash = state.password_hasher.hash_password(input.password).await?;
    let stored = sqlx::query!(
        r#"SELECT id AS "id!", name AS "name!" FROM find_password_reset($1, $2)"#,
        &*input.email,
        input.code.hash(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(build_invalid_code_error)?;
    let mut write = AccountWrite::begin(&state, stored.id).await?;
    let is_reset = sqlx::query_scalar!(
        r#"SELECT reset_password($1, $2, $3) AS "is_reset!""#,
        stored.id,
        input.code.hash(),
        password_hash,
    )
    .fetch_one(&mut *write.transaction)
    .await?;
    if !is_reset {
        return Err(build_invalid_code_error());
    }
    write.commit(&state).await?;
    let user = User { id: stored.id, name: stored.name, email: input.email.to_string() };
    start_login(&state, user, &password_hash, input.use_cookie).await
}

fn build_invalid_code_error() -> ApiError {
    ApiError::Invalid(problem!("invalid_reset_code").on_field("code"))
}
