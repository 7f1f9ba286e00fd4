//! Limits how often one email address can be tried.

use crate::error::{ApiError, ApiResult};
use crate::problem;
use crate::state::AppState;

const MAX_ATTEMPTS: i32 = 10;
const WINDOW_MINUTES: i32 = 15;

/// Each kind has its own count, so that a user who is locked out can still reset their password.
pub enum Attempt {
    Password,
    ResetRequest,
    ResetCode,
}

/// Counts an attempt for `email`, and answers 429 past the limit.
pub async fn record_attempt(state: &AppState, attempt: Attempt, email: &str) -> ApiResult<()> {
    let key = match attempt {
        Attempt::Password => email.to_owned(),
        Attempt::ResetRequest => format!("forgot-password {email}"),
        Attempt::ResetCode => format!("reset-password {email}"),
    };
    let attempt_count = sqlx::query_scalar!(
        r#"SELECT record_sign_in_attempt($1, $2) AS "attempt_count!""#,
        key,
        WINDOW_MINUTES,
    )
    .fetch_one(&state.pool)
    .await?;
    if attempt_count > MAX_ATTEMPTS {
        let problem = problem!("too_many_attempts", limit = MAX_ATTEMPTS, minutes = WINDOW_MINUTES);
        return Err(ApiError::TooManyAttempts(problem));
    }
    Ok(())
}

/// Resets the count of [`Attempt::Password`], as starting a login also does.
pub async fn clear_password_attempts(state: &AppState, email: &str) -> ApiResult<()> {
    sqlx::query!("SELECT FROM clear_sign_in_attempts($1)", email).execute(&state.pool).await?;
    Ok(())
}
