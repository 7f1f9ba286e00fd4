//! The assets and bulk quantities that are reserved for each event.

mod fill;
mod items;
mod read;
mod selection;

use utoipa_axum::routes;

pub use self::fill::{ModelQuantity, fill_pick_list};
pub use self::items::add_to_pick_list;
pub use self::read::fetch_pick_list;
use crate::http::ApiRouter;

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(read::get_pick_list))
        .routes(routes!(read::list_pick_items, items::add_pick_items))
        .routes(routes!(items::remove_pick_items))
        .routes(routes!(fill::add_pick_items_by_model))
}
