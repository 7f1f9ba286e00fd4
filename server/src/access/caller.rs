//! The extractors that authenticate a request. A handler gets its company from nowhere else.

use std::marker::PhantomData;

use anyhow::{Context, anyhow};
use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};
use chrono::{NaiveDate, Utc};
use chrono_tz::Tz;
use sqlx::PgPool;
use uuid::Uuid;

use super::{IdempotencyKey, Permission, RequiredPermission, Role, Secret};
use crate::error::{ApiError, ApiResult};
use crate::http::get_header;
use crate::problem;
use crate::state::AppState;
use crate::values::Currency;

/// The holder of a valid access token, for routes that belong to no company.
pub struct SignedInUser {
    pub user_id: Uuid,
    pub login_id: Uuid,
}

impl SignedInUser {
    pub async fn authenticate(pool: &PgPool, access_token: &Secret) -> ApiResult<Self> {
        let caller = fetch_caller(pool, access_token, None).await?;
        Ok(Self { user_id: caller.user_id, login_id: caller.login_id })
    }
}

impl FromRequestParts<AppState> for SignedInUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Self::authenticate(&state.pool, &get_access_token(parts)?).await
    }
}

/// An active member of the company in `X-Company-Id` whose role has the permission `P`.
pub struct Member<P> {
    pub company_id: Uuid,
    pub user_id: Uuid,
    pub time_zone: Tz,
    pub currency: Currency,
    role: Role,
    pub(super) idempotency_key: Option<IdempotencyKey>,
    pub(super) state: AppState,
    permission: PhantomData<P>,
}

impl<P> Member<P> {
    /// For a permission that depends on the request's content.
    pub fn has_permission(&self, permission: Permission) -> bool {
        self.role.has_permission(permission)
    }

    pub fn require_permission(&self, permission: Permission) -> ApiResult<()> {
        self.has_permission(permission).then_some(()).ok_or(ApiError::Forbidden)
    }

    /// Returns today's date in the company's time zone.
    pub fn today(&self) -> NaiveDate {
        Utc::now().with_timezone(&self.time_zone).date_naive()
    }
}

impl<P: RequiredPermission> FromRequestParts<AppState> for Member<P> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let company_id = get_header(&parts.headers, "x-company-id").and_then(|id| id.parse().ok());
        let caller = fetch_caller(&state.pool, &get_access_token(parts)?, company_id).await?;
        let company_id =
            company_id.ok_or_else(|| ApiError::Malformed(problem!("company_required")))?;
        let (Some(role), Some(time_zone), Some(currency)) =
            (caller.role, caller.time_zone, caller.currency)
        else {
            return Err(ApiError::NotFound);
        };
        let member = Self {
            company_id,
            user_id: caller.user_id,
            time_zone: time_zone.parse().context("companies.time_zone is invalid")?,
            currency: currency.try_into().map_err(|_| anyhow!("companies.currency is invalid"))?,
            role,
            idempotency_key: IdempotencyKey::from_parts(parts)?,
            state: state.clone(),
            permission: PhantomData,
        };
        member.require_permission(P::PERMISSION)?;
        Ok(member)
    }
}

struct Caller {
    user_id: Uuid,
    login_id: Uuid,
    role: Option<Role>,
    time_zone: Option<String>,
    currency: Option<String>,
}

async fn fetch_caller(
    pool: &PgPool,
    access_token: &Secret,
    company_id: Option<Uuid>,
) -> ApiResult<Caller> {
    sqlx::query_as!(
        Caller,
        r#"SELECT user_id AS "user_id!", login_id AS "login_id!", role AS "role: Role", time_zone, currency
           FROM authenticate_request($1, $2)"#,
        access_token.hash(),
        company_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(|| ApiError::Unauthorized(problem!("unauthorized")))
}

fn get_access_token(parts: &Parts) -> ApiResult<Secret> {
    let header = parts.headers.typed_get::<Authorization<Bearer>>();
    header
        .map(|header| Secret::from(header.token()))
        .ok_or_else(|| ApiError::Unauthorized(problem!("unauthorized")))
}
