use serde::Deserialize;
use utoipa::IntoParams;

use crate::error::{ApiError, ApiResult};
use crate::problem;

/// The query string of an update, which keeps one user from overwriting another's edit.
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ExpectedRevision {
    /// The record's `revision` when it was loaded. The update answers 409 if it has changed since.
    expected_revision: i64,
}

impl ExpectedRevision {
    pub fn ensure_matches(&self, stored_revision: i64) -> ApiResult<()> {
        if stored_revision != self.expected_revision {
            return Err(ApiError::Conflict(problem!("edit_conflict")));
        }
        Ok(())
    }
}
