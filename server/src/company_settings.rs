//! The settings of the company in `X-Company-Id`.

use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::routes;

use crate::access::{Member, can};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Query};
use crate::live::Topic;
use crate::problem;
use crate::values::{Currency, Email, ExpectedRevision, LongText, Name, Percent, ShortText};

pub fn router() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_company_settings, update_company_settings))
}

#[derive(Serialize, ToSchema)]
pub struct CompanySettings {
    pub name: String,
    time_zone: String,
    currency: String,
    /// The currency cannot change once an amount is stored in it.
    is_currency_locked: bool,
    /// Printed on documents instead of `name`, unless it is empty.
    legal_name: String,
    tax_id: String,
    address: String,
    phone: String,
    #[schema(required)]
    email: Option<String>,
    /// The tax rate that a new quote starts with.
    pub default_tax_percent: Percent,
    /// Printed at the end of each quote.
    pub quote_terms: String,
    revision: i64,
}

#[derive(Deserialize, ToSchema)]
struct CompanySettingsInput {
    name: Name,
    /// An IANA name.
    #[schema(value_type = String, example = "Europe/Lisbon")]
    time_zone: Tz,
    currency: Currency,
    #[serde(default)]
    legal_name: ShortText,
    #[serde(default)]
    tax_id: ShortText,
    #[serde(default)]
    address: LongText,
    #[serde(default)]
    phone: ShortText,
    email: Option<Email>,
    #[serde(default)]
    default_tax_percent: Percent,
    #[serde(default)]
    quote_terms: LongText,
}

#[utoipa::path(get, path = "/company/settings", responses((status = OK, body = CompanySettings)))]
async fn get_company_settings(member: Member<can::Read>) -> ApiResult<Json<CompanySettings>> {
    let mut transaction = member.begin_read().await?;
    Ok(Json(fetch_company_settings(&mut transaction).await?))
}

/// Replaces the settings.
#[utoipa::path(
    put, path = "/company/settings", params(ExpectedRevision),
    responses((status = OK, body = CompanySettings)),
)]
async fn update_company_settings(
    member: Member<can::Administer>,
    Query(expected): Query<ExpectedRevision>,
    Json(input): Json<CompanySettingsInput>,
) -> ApiResult<Json<CompanySettings>> {
    let mut transaction = member.begin_write().await?;
    let stored = fetch_company_settings(&mut transaction).await?;
    expected.ensure_matches(stored.revision)?;
    if stored.is_currency_locked && stored.currency != input.currency.code() {
        let problem = problem!("currency_in_use", currency = stored.currency);
        return Err(ApiError::Conflict(problem.on_field("currency")));
    }
    sqlx::query!(
        "UPDATE companies
         SET name = $1, time_zone = $2, currency = $3, legal_name = $4, tax_id = $5, address = $6,
             phone = $7, email = $8, default_tax_percent = $9, quote_terms = $10,
             settings_revision = get_write_revision()
         WHERE id = get_request_company_id()",
        &*input.name,
        input.time_zone.name(),
        input.currency.code(),
        &*input.legal_name,
        &*input.tax_id,
        &*input.address,
        &*input.phone,
        input.email.as_deref(),
        input.default_tax_percent.get(),
        &*input.quote_terms,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.publish(Topic::CompanyUpdated, &[member.company_id]);
    let settings = fetch_company_settings(&mut transaction).await?;
    transaction.commit(settings).await
}

pub async fn fetch_company_settings(connection: &mut PgConnection) -> ApiResult<CompanySettings> {
    let settings = sqlx::query_as!(
        CompanySettings,
        r#"SELECT name, time_zone, currency, has_stored_amounts() AS "is_currency_locked!",
                  legal_name, tax_id, address, phone, email,
                  trim_scale(default_tax_percent) AS "default_tax_percent!: _", quote_terms,
                  settings_revision AS revision
           FROM companies WHERE id = get_request_company_id()"#,
    )
    .fetch_one(connection)
    .await?;
    Ok(settings)
}
