//! Serves the built web version under `/app`, and sends label links there.

use axum::Router;
use axum::http::{HeaderName, HeaderValue, header};
use axum::response::Redirect;
use axum::routing::get;
use tower_http::services::{ServeDir, ServeFile};
use tower_http::set_header::SetResponseHeaderLayer;
use uuid::Uuid;

use super::Path;
use crate::state::AppState;

/// react-native-web inserts its style sheet at run time, which needs `'unsafe-inline'`.
const CONTENT_SECURITY_POLICY: &str = "default-src 'self'; style-src 'self' 'unsafe-inline'; \
    img-src 'self' data: blob:; media-src 'self' data: blob:; font-src 'self' data:; \
    connect-src 'self' blob:; object-src 'none'; base-uri 'none'; form-action 'self'; \
    frame-ancestors 'none'";

pub fn router(web_directory: &std::path::Path) -> Router<AppState> {
    // Every screen has a URL, so an unknown path loads the app.
    let index_page = ServeFile::new(web_directory.join("index.html"));
    Router::new()
        .route("/", get(async || Redirect::to("/app/")))
        .route("/a/{id}", get(redirect_label_link))
        .nest_service("/app", ServeDir::new(web_directory).fallback(index_page))
        .layer(set_header(header::CACHE_CONTROL, "no-cache"))
        .layer(set_header(header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY))
        .layer(set_header(header::REFERRER_POLICY, "no-referrer"))
        .layer(set_header(header::STRICT_TRANSPORT_SECURITY, "max-age=31536000"))
        .layer(set_header(header::X_FRAME_OPTIONS, "DENY"))
}

async fn redirect_label_link(Path(asset_id): Path<Uuid>) -> Redirect {
    Redirect::to(&format!("/app/assets/{asset_id}"))
}

fn set_header(name: HeaderName, value: &'static str) -> SetResponseHeaderLayer<HeaderValue> {
    SetResponseHeaderLayer::overriding(name, HeaderValue::from_static(value))
}
