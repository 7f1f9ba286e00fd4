//! The individually tagged items that a company owns.

mod batch;
mod changes;
mod dmx;
mod record;
mod tag_values;

use utoipa_axum::routes;

pub use self::dmx::{DmxAddress, DmxFootprint, DmxPatch, DmxUniverse};
pub use self::record::{Asset, AssetStatus, fetch_asset, fetch_assets};
pub use self::tag_values::{AssetCode, HexTag, build_code_key, resolve_tag_values};
use crate::http::ApiRouter;

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(batch::create_asset_batch))
        .routes(routes!(batch::preview_asset_batch))
        .routes(routes!(changes::list_asset_changes))
        .routes(routes!(record::get_asset))
}
