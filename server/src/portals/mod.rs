//! Fixed RFID readers that post their reads to the server.

mod formats;
mod ingest;
mod manage;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::router::UtoipaMethodRouterExt;
use utoipa_axum::routes;

use crate::http::ApiRouter;

pub fn router() -> ApiRouter {
    let body_limit = DefaultBodyLimit::max(ingest::MAX_BODY_BYTES);
    ApiRouter::new()
        .routes(routes!(manage::list_portals, manage::create_portal))
        .routes(routes!(manage::get_portal, manage::update_portal, manage::delete_portal))
        .routes(routes!(manage::replace_portal_credential, manage::revoke_portal_credential))
        .routes(routes!(manage::attach_portal))
        .routes(routes!(manage::detach_portal))
        .routes(routes!(ingest::add_portal_reads).layer(body_limit))
}
