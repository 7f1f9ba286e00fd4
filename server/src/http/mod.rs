//! The router and the request handling that all resources share.

mod extract;
mod openapi;
mod pagination;
mod sorting;
mod web;

use axum::Router;
use axum::extract::{DefaultBodyLimit, Request, State};
use axum::http::{HeaderValue, header};
use axum::middleware::from_fn;
use axum::response::IntoResponse;
use serde::Serialize;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::trace::{DefaultOnResponse, TraceLayer};
use tracing::Level;
use utoipa::{OpenApi, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::extract::{Json, Path, Query, get_header};
pub use self::pagination::{Cursor, Page, PageSize};
pub use self::sorting::{SortField, SortPosition, SortedPageQuery, begin_sorted_read};
use crate::error::{ApiError, ApiResult};
use crate::language::set_request_language;
use crate::state::AppState;

pub type ApiRouter = OpenApiRouter<AppState>;

const MAX_JSON_BYTES: usize = 1024 * 1024;

fn collect_routes() -> ApiRouter {
    ApiRouter::with_openapi(openapi::ApiDocument::openapi())
        .routes(routes!(get_health))
        .merge(crate::accounts::router())
        .merge(crate::assets::router())
        .merge(crate::availability::router())
        .merge(crate::cases::router())
        .merge(crate::checks::router())
        .merge(crate::clients::router())
        .merge(crate::companies::router())
        .merge(crate::company_settings::router())
        .merge(crate::events::router())
        .merge(crate::exports::router())
        .merge(crate::finance::router())
        .merge(crate::folders::router())
        .merge(crate::imports::router())
        .merge(crate::invites::router())
        .merge(crate::live::router())
        .merge(crate::media::router())
        .merge(crate::members::router())
        .merge(crate::models::router())
        .merge(crate::movements::router())
        .merge(crate::pick_lists::router())
        .merge(crate::portals::router())
        .merge(crate::quotes::router())
        .merge(crate::reports::router())
        .merge(crate::search::router())
        .merge(crate::staff::router())
        .merge(crate::sync::router())
        .merge(crate::vehicles::router())
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    openapi::add_error_responses(collect_routes().into_openapi())
}

pub fn build_router(state: AppState) -> Router {
    // The span omits the query string, which holds users' search terms.
    let trace_layer = TraceLayer::new_for_http()
        .make_span_with(|request: &Request| {
            tracing::info_span!("request", method = %request.method(), path = request.uri().path())
        })
        .on_response(DefaultOnResponse::new().level(Level::INFO));

    Router::from(collect_routes())
        .merge(web::router(&state.config.web_directory))
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .layer(DefaultBodyLimit::max(MAX_JSON_BYTES))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::Internal(anyhow::anyhow!("handler panicked")).into_response()
        }))
        .layer(from_fn(set_request_language))
        .layer(SetResponseHeaderLayer::if_not_present(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ))
        .layer(SetResponseHeaderLayer::overriding(
            header::X_CONTENT_TYPE_OPTIONS,
            HeaderValue::from_static("nosniff"),
        ))
        .layer(trace_layer)
        .with_state(state)
}

#[derive(Serialize, ToSchema)]
struct Health {
    version: &'static str,
}

/// Answers 200 when the database answers.
#[utoipa::path(get, path = "/health", security(()), responses((status = OK, body = Health)))]
async fn get_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    sqlx::raw_sql("SELECT").execute(&state.pool).await?;
    Ok(Json(Health { version: env!("CARGO_PKG_VERSION") }))
}
