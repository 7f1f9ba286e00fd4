//! The companies that the signed-in user belongs to.

use anyhow::anyhow;
use axum::extract::State;
use axum::http::request::Parts;
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{IdempotencyKey, Permission, Role, SignedInUser};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Page};
use crate::state::AppState;
use crate::values::{Currency, Name};

pub fn router() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_companies, create_company))
}

/// A company as one of its members sees it.
#[derive(Serialize, ToSchema)]
pub struct Company {
    pub id: Uuid,
    name: String,
    time_zone: String,
    currency: Currency,
    minor_unit_digits: u32,
    role: Role,
    permissions: Vec<Permission>,
    /// A label or NFC tag holds this followed by the asset's id.
    asset_link_prefix: String,
}

#[derive(Deserialize, Serialize, ToSchema)]
struct CompanyInput {
    name: Name,
    /// An IANA name.
    #[schema(value_type = String, example = "Europe/Lisbon")]
    time_zone: Tz,
    currency: Currency,
}

#[utoipa::path(
    get, path = "/companies", security(("access_token" = [])),
    responses((status = OK, body = Page<Company>)),
)]
async fn list_companies(
    State(state): State<AppState>,
    user: SignedInUser,
) -> ApiResult<Json<Page<Company>>> {
    Ok(Json(Page::complete(fetch_companies(&state, user.user_id).await?)))
}

/// Creates a company with the caller as its admin.
#[utoipa::path(
    post, path = "/companies", security(("access_token" = [])),
    responses((status = OK, body = Company)),
)]
async fn create_company(
    State(state): State<AppState>,
    user: SignedInUser,
    parts: Parts,
    Json(input): Json<CompanyInput>,
) -> ApiResult<Json<Company>> {
    // Stored keys belong to a company, so here a repeated request derives the same id instead.
    let company_id = match IdempotencyKey::from_parts(&parts)? {
        Some(key) => {
            let hash = key.hash_request(&(user.user_id, &input))?;
            uuid::Builder::from_custom_bytes(std::array::from_fn(|index| hash[index])).into_uuid()
        }
        None => Uuid::now_v7(),
    };
    sqlx::query!(
        "SELECT FROM create_company($1, $2, $3, $4, $5)",
        company_id,
        user.user_id,
        &*input.name,
        input.time_zone.name(),
        input.currency.code(),
    )
    .execute(&state.pool)
    .await?;
    Ok(Json(fetch_company(&state, user.user_id, company_id).await?))
}

pub async fn fetch_company(
    state: &AppState,
    user_id: Uuid,
    company_id: Uuid,
) -> ApiResult<Company> {
    let companies = fetch_companies(state, user_id).await?;
    companies.into_iter().find(|company| company.id == company_id).ok_or(ApiError::NotFound)
}

async fn fetch_companies(state: &AppState, user_id: Uuid) -> ApiResult<Vec<Company>> {
    let rows = sqlx::query!(
        r#"SELECT id AS "id!", name AS "name!", time_zone AS "time_zone!", currency AS "currency!",
                  role AS "role!: Role"
           FROM list_user_companies($1)"#,
        user_id,
    )
    .fetch_all(&state.pool)
    .await?;
    rows.into_iter()
        .map(|row| {
            let currency = Currency::try_from(row.currency)
                .map_err(|_| anyhow!("companies.currency is invalid"))?;
            Ok(Company {
                id: row.id,
                name: row.name,
                time_zone: row.time_zone,
                currency,
                minor_unit_digits: currency.minor_unit_digits(),
                role: row.role,
                permissions: row.role.permissions().to_vec(),
                asset_link_prefix: format!("{}/a/", state.config.public_origin()),
            })
        })
        .collect()
}
