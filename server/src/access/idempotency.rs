//! A create that is repeated with the same `Idempotency-Key` acts once and gets the same response.

use anyhow::Context;
use axum::http::request::Parts;
use serde::Serialize;
use sha2::{Digest, Sha256};
use sqlx::PgConnection;

use crate::error::{ApiError, ApiResult};
use crate::http::get_header;
use crate::problem;

const MAX_KEY_LENGTH: usize = 128;

pub struct IdempotencyKey {
    key: String,
    path: String,
}

impl IdempotencyKey {
    pub fn from_parts(parts: &Parts) -> ApiResult<Option<Self>> {
        match get_header(&parts.headers, "idempotency-key") {
            Some(key) if key.len() > MAX_KEY_LENGTH => Err(ApiError::Malformed(problem!(
                "idempotency_key_too_long",
                limit = MAX_KEY_LENGTH
            ))),
            key => {
                Ok(key.map(|key| Self { key: key.to_owned(), path: parts.uri.path().to_owned() }))
            }
        }
    }

    /// Returns a hash of the key, the path and `body`.
    pub fn hash_request(&self, body: &impl Serialize) -> ApiResult<Vec<u8>> {
        let request = serde_json::to_vec(&(&self.key, &self.path, body))
            .context("cannot serialise the request body")?;
        Ok(Sha256::digest(request).to_vec())
    }

    /// Fails with [`ApiError::AlreadyApplied`] when this request has been committed before.
    pub(super) async fn claim(
        &self,
        connection: &mut PgConnection,
        body: &impl Serialize,
    ) -> ApiResult<ClaimedKey> {
        let request_hash = self.hash_request(body)?;
        let stored = sqlx::query!(
            "SELECT request_hash, response FROM idempotency_keys
             WHERE user_id = get_request_user_id() AND key = $1",
            self.key,
        )
        .fetch_optional(connection)
        .await?;
        match stored {
            None => Ok(ClaimedKey { key: self.key.clone(), request_hash }),
            Some(stored) if stored.request_hash == request_hash => {
                Err(ApiError::AlreadyApplied(stored.response))
            }
            Some(_) => Err(ApiError::Invalid(problem!("idempotency_key_reused"))),
        }
    }
}

pub(super) struct ClaimedKey {
    key: String,
    request_hash: Vec<u8>,
}

impl ClaimedKey {
    pub async fn store_response(
        &self,
        connection: &mut PgConnection,
        response: &(impl Serialize + Sync),
    ) -> ApiResult<()> {
        let response = serde_json::to_vec(response).context("cannot serialise the response")?;
        sqlx::query!(
            "INSERT INTO idempotency_keys (key, request_hash, response) VALUES ($1, $2, $3)",
            self.key,
            self.request_hash,
            response,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
