//! Offers to clients. Approving one creates its event.

mod approval;
mod edit;
mod lines;
mod list;
mod record;
mod totals;

use utoipa_axum::routes;

pub use self::record::{QuoteStatus, format_quote_number};
use crate::http::ApiRouter;

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list::list_quotes, edit::create_quote))
        .routes(routes!(record::get_quote, edit::update_quote, edit::delete_quote))
        .routes(routes!(edit::duplicate_quote))
        .routes(routes!(approval::approve_quote))
        .routes(routes!(approval::set_quote_status))
}
