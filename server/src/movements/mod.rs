//! Changes of an asset's status.

mod moves;
mod rows;
mod status;

use utoipa_axum::routes;

pub use self::status::{Cause, Location, ScanSource, StatusChange, change_statuses};
use crate::http::ApiRouter;

pub fn router() -> ApiRouter {
    ApiRouter::new().routes(routes!(moves::move_assets))
}
