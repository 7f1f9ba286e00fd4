//! Dispatch, return and inventory checks, which several devices scan into at once.

mod bulk;
mod changes;
mod classify;
mod context;
mod damage;
mod effects;
mod lifecycle;
mod losses;
mod presence;
mod record;
mod report;
mod resolution_plan;
mod resolutions;
mod scan_set;
mod scans;

use utoipa_axum::routes;

pub use self::context::{CheckContext, CheckKind, CheckStatus};
pub use self::scans::{Read, record_reads};
use crate::http::ApiRouter;

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(record::list_checks, lifecycle::start_check))
        .routes(routes!(record::get_check))
        .routes(routes!(changes::list_check_changes))
        .routes(routes!(scans::add_check_scans))
        .routes(routes!(scans::undo_check_scans))
        .routes(routes!(bulk::add_check_bulk_counts))
        .routes(routes!(damage::add_check_damage_reports))
        .routes(routes!(presence::report_check_presence))
        .routes(routes!(lifecycle::finish_check))
        .routes(routes!(lifecycle::cancel_check))
        .routes(routes!(resolutions::list_uncounted_scans, resolutions::resolve_scans))
        .routes(routes!(report::get_check_report))
        .routes(routes!(report::list_check_report_items))
        .routes(routes!(losses::mark_missing_as_lost))
}
