//! The jobs that gear goes out to.

mod edit;
mod read;

use utoipa_axum::routes;

pub use self::edit::{NewEvent, PickListClashDetails, insert_event, reschedule_event};
pub use self::read::{Event, EventStatus, EventWindow, fetch_event, fetch_open_event_window};
use crate::http::ApiRouter;

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(read::list_events, edit::create_event))
        .routes(routes!(read::get_event, edit::update_event))
}
