//! The jobs that gear goes out to.

mod crew;
mod edit;
mod lifecycle;
mod read;

use utoipa_axum::routes;

pub use self::edit::{NewEvent, PickListClashDetails, insert_event, reschedule_event};
pub use self::read::{Event, EventStatus, EventWindow, fetch_event, fetch_open_event_window};
use crate::http::ApiRouter;

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(read::list_events, edit::create_event))
        .routes(routes!(read::get_event, edit::update_event, lifecycle::delete_event))
        .routes(routes!(lifecycle::close_event))
        .routes(routes!(lifecycle::cancel_event))
        .routes(routes!(crew::get_event_crew))
        .routes(routes!(crew::assign_staff_member, crew::unassign_staff_member))
        .routes(routes!(crew::assign_vehicle, crew::unassign_vehicle))
}
