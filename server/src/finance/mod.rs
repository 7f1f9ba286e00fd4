//! What clients owe the company and what the company owes others.

mod billing;
mod entries;
mod summary;

use utoipa_axum::routes;

use crate::http::ApiRouter;

pub fn router() -> ApiRouter {
    entries::router()
        .routes(routes!(billing::create_quote_receivable))
        .routes(routes!(summary::get_finance_summary))
}
