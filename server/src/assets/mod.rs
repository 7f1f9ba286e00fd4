//! The individually tagged items that a company owns.

mod batch;
mod changes;
mod dmx;
mod edit;
mod history;
mod identifiers;
mod list;
mod record;
mod search_index;
mod tag_values;
mod tags;

use utoipa_axum::routes;

pub use self::dmx::DmxPatch;
pub use self::history::AssetHistoryType;
pub use self::record::{Asset, AssetStatus, fetch_asset, fetch_assets};
pub use self::search_index::SearchIndexer;
pub use self::tag_values::{AssetCode, HexTag, build_code_key, resolve_tag_values};
use crate::http::ApiRouter;

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list::list_assets, edit::create_asset))
        .routes(routes!(list::count_assets))
        .routes(routes!(list::look_up_asset))
        .routes(routes!(batch::create_asset_batch))
        .routes(routes!(batch::preview_asset_batch))
        .routes(routes!(changes::list_asset_changes))
        .routes(routes!(edit::move_assets_to_folder))
        .routes(routes!(record::get_asset, edit::update_asset, edit::delete_asset))
        .routes(routes!(history::list_asset_history))
        .routes(routes!(tags::set_asset_rfid_tag))
        .routes(routes!(tags::set_asset_nfc_tag))
}
