//! Receives a portal's reads.

use std::collections::HashMap;

use axum::body::Bytes;
use axum::extract::rejection::BytesRejection;
use axum::extract::{FromRequestParts, State};
use axum::http::request::Parts;
use axum_extra::headers::authorization::Basic;
use axum_extra::headers::{Authorization, HeaderMapExt};
use chrono::{DateTime, SubsecRound, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::formats::{TagRead, parse_tag_reads};
use crate::access::{Role, Secret, WriteTransaction};
use crate::checks::{CheckContext, Read, record_reads};
use crate::error::{ApiError, ApiResult};
use crate::http::Json;
use crate::movements::ScanSource;
use crate::operations::get_current_time;
use crate::problem;
use crate::state::AppState;

/// Holds the 10,000 events of a full Impinj batch.
pub const MAX_BODY_BYTES: usize = 5 * 1024 * 1024;

pub struct AuthenticatedPortal {
    id: Uuid,
    company_id: Uuid,
    /// The member who attached the portal, while it is attached.
    operator: Option<(Uuid, Role)>,
}

impl FromRequestParts<AppState> for AuthenticatedPortal {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let build_error = || ApiError::Unauthorized(problem!("portal_unauthorized"));
        let header = parts.headers.typed_get::<Authorization<Basic>>().ok_or_else(build_error)?;
        let id: Uuid = header.username().parse().map_err(|_| build_error())?;
        let portal = sqlx::query!(
            r#"SELECT company_id AS "company_id!", operator_id, operator_role AS "operator_role: Role"
               FROM authenticate_portal($1, $2)"#,
            id,
            Secret::from(header.password()).hash(),
        )
        .fetch_optional(&state.pool)
        .await?
        .ok_or_else(build_error)?;
        let operator = portal.operator_id.zip(portal.operator_role);
        Ok(Self { id, company_id: portal.company_id, operator })
    }
}

#[derive(Default, Serialize, ToSchema)]
pub struct PortalReadResult {
    /// The number of distinct tags that were passed to a check.
    recorded_count: usize,
}

/// Takes the tag events of an Impinj R700 webhook or of the Zebra IoT Connector. They count in the
/// attached check, and are discarded while the portal is detached. Repeating a post is harmless.
#[utoipa::path(
    post,
    path = "/portal-reads",
    security(("portal_credential" = [])),
    request_body(content = Object, content_type = "application/json"),
    responses((status = OK, body = PortalReadResult)),
)]
pub async fn add_portal_reads(
    portal: AuthenticatedPortal,
    State(state): State<AppState>,
    body: Result<Bytes, BytesRejection>,
) -> ApiResult<Json<PortalReadResult>> {
    let body = body.map_err(|_| {
        ApiError::TooLarge(problem!("request_too_large", limit = MAX_BODY_BYTES >> 20))
    })?;
    let tag_reads = parse_tag_reads(&body)
        .map_err(|error| ApiError::Malformed(problem!("malformed_request", cause = error)))?;
    let Some((user_id, role)) = portal.operator.filter(|_| !tag_reads.is_empty()) else {
        return Ok(Json(PortalReadResult::default()));
    };

    let mut transaction = WriteTransaction::begin(&state, portal.company_id, user_id).await?;
    // The portal can have been detached while this request waited for the lock.
    let attachment = sqlx::query!(
        r#"SELECT check_id AS "check_id!", attached_at AS "attached_at!" FROM portals
           WHERE id = $1 AND check_id IS NOT NULL"#,
        portal.id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(attachment) = attachment else {
        return Ok(Json(PortalReadResult::default()));
    };
    let check = CheckContext::fetch(&mut transaction, attachment.check_id).await?;
    if !role.has_permission(check.kind.required_permission()) {
        return Ok(Json(PortalReadResult::default()));
    }

    let device_id = format!("portal:{}", portal.id);
    let (reads, old_reads): (Vec<_>, Vec<_>) = find_latest_reads(&tag_reads)
        .into_iter()
        .map(|(tag_value, at)| Read {
            tag_value,
            asset_id: None,
            user_id,
            device_id: &device_id,
            source: ScanSource::Rfid,
            via_case_id: None,
            at,
        })
        .partition(|read| read.at >= attachment.attached_at);
    record_reads(&mut transaction, check, &reads).await?;
    if !old_reads.is_empty() {
        sqlx::query!(
            "UPDATE portals SET ignored_read_count = ignored_read_count + $2 WHERE id = $1",
            portal.id,
            old_reads.len() as i64,
        )
        .execute(&mut *transaction)
        .await?;
    }
    transaction.commit(PortalReadResult { recorded_count: reads.len() }).await
}

/// Returns the time of each EPC's latest read, capped at the present.
fn find_latest_reads(tag_reads: &[TagRead]) -> HashMap<&str, DateTime<Utc>> {
    let now = get_current_time();
    let mut latest_reads = HashMap::new();
    for read in tag_reads {
        let at = read.at.map_or(now, |at| at.trunc_subsecs(6).min(now));
        let latest_at = latest_reads.entry(&*read.epc).or_insert(at);
        *latest_at = at.max(*latest_at);
    }
    latest_reads
}
