//! Replacements for axum's extractors that reject with an [`ApiError`] naming the field.

use std::fmt::Display;

use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::request::Parts;
use axum::http::{HeaderMap, StatusCode};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use serde::de::DeserializeOwned;

use super::MAX_JSON_BYTES;
use crate::error::{ApiError, ApiResult};
use crate::problem;

pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        // Deserialising from a `Value` keeps line and column numbers out of the field messages.
        let axum::Json(value) = axum::Json::<serde_json::Value>::from_request(request, state)
            .await
            .map_err(|rejection| match rejection.status() {
                StatusCode::PAYLOAD_TOO_LARGE => {
                    ApiError::TooLarge(problem!("request_too_large", limit = MAX_JSON_BYTES >> 20))
                }
                _ => ApiError::Malformed(problem!(
                    "malformed_request",
                    cause = rejection.body_text()
                )),
            })?;
        serde_path_to_error::deserialize(value).map(Self).map_err(build_field_error)
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        let pairs = form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes());
        serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs))
            .map(Self)
            .map_err(build_field_error)
    }
}

/// A path parameter that does not parse names no record, so it answers 404.
pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        let path = axum::extract::Path::from_request_parts(parts, state).await;
        path.map(|path| Self(path.0)).map_err(|_| ApiError::NotFound)
    }
}

pub fn get_header<'a>(headers: &'a HeaderMap, name: &str) -> Option<&'a str> {
    headers.get(name)?.to_str().ok()
}

fn build_field_error(error: serde_path_to_error::Error<impl Display>) -> ApiError {
    // serde quotes the rejected value, which can be as long as the request.
    const MAX_CAUSE_LENGTH: usize = 300;
    let cause: String = error.inner().to_string().chars().take(MAX_CAUSE_LENGTH).collect();
    if error.path().iter().next().is_none() {
        return ApiError::Invalid(problem!("malformed_request", cause = cause));
    }
    let field = error.path().to_string();
    let mut problem = problem!("invalid_field", field = field, cause = cause);
    problem.fields.insert(field, cause);
    ApiError::Invalid(problem)
}
