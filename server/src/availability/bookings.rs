//! What events take from stock, and when.

use std::collections::HashMap;
use std::ops::Range;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiResult;

pub type Window = Range<DateTime<Utc>>;

/// One event's claim on one model.
#[derive(Serialize, ToSchema)]
pub struct Booking {
    #[serde(skip)]
    model_id: Uuid,
    event_id: Uuid,
    event_name: String,
    quantity: i64,
    start_at: DateTime<Utc>,
    /// `null` for overdue units, which stay unavailable until they come back.
    #[schema(required)]
    end_at: Option<DateTime<Utc>>,
}

/// Returns the bookings that overlap `window`, by model id, in order of their start.
pub async fn fetch_bookings(
    connection: &mut PgConnection,
    model_id: Option<Uuid>,
    window: &Window,
    excluded_event_id: Option<Uuid>,
) -> ApiResult<HashMap<Uuid, Vec<Booking>>> {
    let bookings = sqlx::query_file_as!(
        Booking,
        "src/availability/bookings.sql",
        model_id,
        window.start,
        window.end,
        excluded_event_id,
    )
    .fetch_all(connection)
    .await?;
    let mut bookings_by_model: HashMap<Uuid, Vec<Booking>> = HashMap::new();
    for booking in bookings {
        bookings_by_model.entry(booking.model_id).or_default().push(booking);
    }
    Ok(bookings_by_model)
}

/// Returns the largest quantity that `bookings` take at one instant of `window`.
pub fn calculate_peak_demand(bookings: &[Booking], window: &Window) -> i64 {
    let mut changes = Vec::new();
    for booking in bookings {
        let start_at = booking.start_at.max(window.start);
        let end_at = booking.end_at.unwrap_or(window.end).min(window.end);
        if start_at < end_at {
            changes.extend([(start_at, booking.quantity), (end_at, -booking.quantity)]);
        }
    }
    // At one instant the negative changes sort first, so adjacent bookings do not overlap.
    changes.sort_unstable();
    let demands = changes.into_iter().scan(0, |demand, (_, change)| {
        *demand += change;
        Some(*demand)
    });
    demands.max().unwrap_or(0)
}
