//! The kinds of equipment that a company owns, counted by tagged asset or by quantity.

mod by_name;
mod edit;
mod read;
mod values;

use utoipa_axum::routes;

pub use self::by_name::{ModelReference, find_or_create_models, find_or_create_tagged_model};
pub use self::values::{BulkQuantity, Watts, Weight};
use crate::http::ApiRouter;

pub fn router() -> ApiRouter {
    ApiRouter::new().routes(routes!(read::list_models, edit::create_model)).routes(routes!(
        read::get_model,
        edit::update_model,
        edit::delete_model
    ))
}
