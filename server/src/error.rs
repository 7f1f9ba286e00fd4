//! The one error type of the API. It decides every error status; internal causes are only logged.

use std::collections::BTreeMap;

use axum::Json;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// The body of every error response.
#[derive(Debug, Serialize, ToSchema)]
pub struct Problem {
    /// Stable, for clients to branch on.
    pub code: &'static str,
    /// For the user, in the language of `Accept-Language`.
    pub message: String,
    /// A message for each rejected field of the request, by its path.
    #[serde(skip_serializing_if = "BTreeMap::is_empty")]
    pub fields: BTreeMap<String, String>,
    /// Data that belongs to `code`; the route describes it.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub details: Option<Box<serde_json::Value>>,
}

/// Builds the [`Problem`] whose code and message key are `$code`.
#[macro_export]
macro_rules! problem {
    ($code:literal $(, $name:ident = $value:expr)* $(,)?) => {
        $crate::error::Problem::new($code, $crate::translate!($code $(, $name = $value)*))
    };
}

impl Problem {
    pub fn new(code: &'static str, message: String) -> Self {
        Self { code, message, fields: BTreeMap::new(), details: None }
    }

    /// Also reports the message under `field`, where a form shows it.
    pub fn on_field(mut self, field: impl Into<String>) -> Self {
        self.fields.insert(field.into(), self.message.clone());
        self
    }

    pub fn with_details(mut self, details: serde_json::Value) -> Self {
        self.details = Some(Box::new(details));
        self
    }
}

#[derive(Debug)]
pub enum ApiError {
    Malformed(Problem),
    Unauthorized(Problem),
    Forbidden,
    /// Also the answer for a record of another company.
    NotFound,
    MethodNotAllowed,
    Conflict(Problem),
    TooLarge(Problem),
    Invalid(Problem),
    TooManyAttempts(Problem),
    /// The request had no effect or an unknown one, and can be retried.
    Unavailable,
    Internal(anyhow::Error),
    /// Ends a repeated idempotent request early, with the stored JSON response of the first one.
    AlreadyApplied(Vec<u8>),
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (status, problem) = match self {
            Self::Malformed(problem) => (StatusCode::BAD_REQUEST, problem),
            Self::Unauthorized(problem) => (StatusCode::UNAUTHORIZED, problem),
            Self::Forbidden => (StatusCode::FORBIDDEN, problem!("forbidden")),
            Self::NotFound => (StatusCode::NOT_FOUND, problem!("not_found")),
            Self::MethodNotAllowed => {
                (StatusCode::METHOD_NOT_ALLOWED, problem!("method_not_allowed"))
            }
            Self::Conflict(problem) => (StatusCode::CONFLICT, problem),
            Self::TooLarge(problem) => (StatusCode::PAYLOAD_TOO_LARGE, problem),
            Self::Invalid(problem) => (StatusCode::UNPROCESSABLE_ENTITY, problem),
            Self::TooManyAttempts(problem) => (StatusCode::TOO_MANY_REQUESTS, problem),
            Self::Unavailable => (StatusCode::SERVICE_UNAVAILABLE, problem!("unavailable")),
            Self::Internal(error) => {
                tracing::error!(error = format!("{error:#}"), "request failed");
                (StatusCode::INTERNAL_SERVER_ERROR, problem!("internal_error"))
            }
            Self::AlreadyApplied(response) => {
                return ([(header::CONTENT_TYPE, "application/json")], response).into_response();
            }
        };
        (status, Json(problem)).into_response()
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::Internal(error)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        match error {
            // A policy hides another company's row, so `fetch_one` on it answers 404.
            sqlx::Error::RowNotFound => Self::NotFound,
            error if is_transient(&error) => {
                tracing::warn!(%error, "database unavailable");
                Self::Unavailable
            }
            error => Self::Internal(error.into()),
        }
    }
}

fn is_transient(error: &sqlx::Error) -> bool {
    // SQLSTATE: connection exception, rollback, insufficient resources, lock timeout, shutdown.
    const TRANSIENT_PREFIXES: [&str; 5] = ["08", "40", "53", "55P03", "57"];
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error
            .code()
            .is_some_and(|code| TRANSIENT_PREFIXES.iter().any(|prefix| code.starts_with(prefix))),
        _ => false,
    }
}

pub trait ConstraintExt<T> {
    /// Replaces a violation of the constraint `name` with the result of `build_error`.
    fn on_constraint(self, name: &str, build_error: impl FnOnce() -> ApiError) -> ApiResult<T>;

    /// Answers 404 when the foreign key `name` refers to a record that the company does not have.
    fn on_missing_reference(self, name: &str) -> ApiResult<T>
    where
        Self: Sized,
    {
        self.on_constraint(name, || ApiError::NotFound)
    }
}

impl<T, E: Into<ApiError>> ConstraintExt<T> for Result<T, E> {
    fn on_constraint(self, name: &str, build_error: impl FnOnce() -> ApiError) -> ApiResult<T> {
        self.map_err(|error| match error.into() {
            ApiError::Internal(cause) if get_constraint_name(&cause) == Some(name) => build_error(),
            error => error,
        })
    }
}

fn get_constraint_name(error: &anyhow::Error) -> Option<&str> {
    error.downcast_ref::<sqlx::Error>()?.as_database_error()?.constraint()
}
