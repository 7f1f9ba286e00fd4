//! A login is a refresh token that lasts until sign-out and issues one-hour access tokens.

use axum::extract::State;
use axum::http::StatusCode;
use axum_extra::extract::cookie::{Cookie, CookieJar, SameSite};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::Secret;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json};
use crate::problem;
use crate::state::AppState;

const COOKIE_NAME: &str = "gearcall_refresh_token";

pub fn router() -> ApiRouter {
    ApiRouter::new().routes(routes!(refresh_access_token)).routes(routes!(sign_out))
}

#[derive(Serialize, ToSchema)]
pub struct User {
    pub id: Uuid,
    pub name: String,
    pub email: String,
}

#[derive(Serialize, ToSchema)]
pub struct Login {
    access_token: Secret,
    /// `null` when the token is in the cookie.
    #[schema(required)]
    refresh_token: Option<Secret>,
    user: User,
}

pub type LoginResponse = (CookieJar, Json<Login>);

pub fn build_invalid_credentials_error() -> ApiError {
    ApiError::Unauthorized(problem!("invalid_credentials").on_field("password"))
}

/// Answers 401 unless `password_hash`, which the caller has verified or set, is still the user's.
pub async fn start_login(
    state: &AppState,
    user: User,
    password_hash: &str,
    use_cookie: bool,
) -> ApiResult<LoginResponse> {
    let (access_token, refresh_token) = (Secret::generate(), Secret::generate());
    let is_created = sqlx::query_scalar!(
        r#"SELECT create_login_for_password($1, $2, $3, $4) AS "is_created!""#,
        user.id,
        password_hash,
        refresh_token.hash(),
        access_token.hash(),
    )
    .fetch_one(&state.pool)
    .await?;
    if !is_created {
        return Err(build_invalid_credentials_error());
    }
    let (cookies, refresh_token) = if use_cookie {
        (CookieJar::new().add(build_cookie(state, &refresh_token)), None)
    } else {
        (CookieJar::new(), Some(refresh_token))
    };
    Ok((cookies, Json(Login { access_token, refresh_token, user })))
}

#[derive(Deserialize, ToSchema)]
struct RefreshTokenInput {
    /// Defaults to the cookie.
    refresh_token: Option<Secret>,
}

#[derive(Serialize, ToSchema)]
struct AccessToken {
    access_token: Secret,
    /// A browser's cookie can belong to another user than the window that sends it expects.
    user_id: Uuid,
}

/// Issues a new access token. The refresh token stays valid.
#[utoipa::path(post, path = "/auth/refresh", security(()), responses((status = OK, body = AccessToken)))]
async fn refresh_access_token(
    State(state): State<AppState>,
    cookies: CookieJar,
    Json(input): Json<RefreshTokenInput>,
) -> ApiResult<(CookieJar, Json<AccessToken>)> {
    let uses_cookie = input.refresh_token.is_none();
    let refresh_token = get_refresh_token(input, &cookies)?;
    let access_token = Secret::generate();
    let user_id = sqlx::query_scalar!(
        "SELECT create_access_token($1, $2)",
        refresh_token.hash(),
        access_token.hash(),
    )
    .fetch_one(&state.pool)
    .await?
    .ok_or_else(|| ApiError::Unauthorized(problem!("unauthorized")))?;
    // Browsers limit a cookie's lifetime to 400 days, so each refresh sets it again.
    let cookies =
        if uses_cookie { cookies.add(build_cookie(&state, &refresh_token)) } else { cookies };
    Ok((cookies, Json(AccessToken { access_token, user_id })))
}

/// Ends the login and its access tokens.
#[utoipa::path(post, path = "/auth/logout", security(()), responses((status = NO_CONTENT)))]
async fn sign_out(
    State(state): State<AppState>,
    cookies: CookieJar,
    Json(input): Json<RefreshTokenInput>,
) -> ApiResult<(CookieJar, StatusCode)> {
    let refresh_token = get_refresh_token(input, &cookies)?;
    sqlx::query!("SELECT FROM delete_login($1)", refresh_token.hash()).execute(&state.pool).await?;
    Ok((cookies.remove(build_cookie(&state, &refresh_token)), StatusCode::NO_CONTENT))
}

fn get_refresh_token(input: RefreshTokenInput, cookies: &CookieJar) -> ApiResult<Secret> {
    input
        .refresh_token
        .or_else(|| cookies.get(COOKIE_NAME).map(|cookie| cookie.value().into()))
        .ok_or_else(|| ApiError::Unauthorized(problem!("unauthorized")))
}

fn build_cookie(state: &AppState, refresh_token: &Secret) -> Cookie<'static> {
    Cookie::build((COOKIE_NAME, refresh_token.expose().to_owned()))
        .path("/auth")
        .http_only(true)
        .same_site(SameSite::Strict)
        .secure(state.config.public_url.scheme() == "https")
        .permanent()
        .build()
}
