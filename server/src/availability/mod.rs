//! How many units of a model are free: usable stock minus the peak demand of events.

mod bookings;

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use self::bookings::{Booking, Window, calculate_peak_demand, fetch_bookings};
use crate::access::{Member, can};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Page, Path, Query};
use crate::values::{CalendarDate, DateRange, Timestamp};
use crate::{define_integer, problem};

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_availability))
        .routes(routes!(list_availability_by_dates))
        .routes(routes!(get_daily_availability))
}

#[derive(Serialize, ToSchema)]
pub struct ModelAvailability {
    pub model_id: Uuid,
    pub model: String,
    /// The units owned, less those in maintenance or lost.
    pub usable_count: i64,
    /// Negative when the model is overbooked.
    pub available_count: i64,
    /// The events that compete for the model in the window.
    pub bookings: Vec<Booking>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct AvailabilityWindow {
    start_at: Timestamp,
    end_at: Timestamp,
    /// The event that is being edited, which does not compete with itself.
    exclude_event_id: Option<Uuid>,
}

/// Lists every model with the quantity that is free from `start_at` until just before `end_at`.
#[utoipa::path(get, path = "/availability", params(AvailabilityWindow), responses((status = OK, body = Page<ModelAvailability>)))]
async fn list_availability(
    member: Member<can::Read>,
    Query(query): Query<AvailabilityWindow>,
) -> ApiResult<Json<Page<ModelAvailability>>> {
    if query.end_at <= query.start_at {
        return Err(ApiError::Invalid(problem!("window_end_before_start").on_field("end_at")));
    }
    let window = query.start_at.get()..query.end_at.get();
    let mut transaction = member.begin_read().await?;
    let models =
        fetch_availability(&mut transaction, None, &window, query.exclude_event_id).await?;
    Ok(Json(Page::complete(models)))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct AvailabilityDates {
    start_date: CalendarDate,
    end_date: CalendarDate,
    /// The event that is being edited, which does not compete with itself.
    exclude_event_id: Option<Uuid>,
}

/// Like `GET /availability`, for whole days in the company's time zone. Both dates are included.
#[utoipa::path(get, path = "/availability/dates", params(AvailabilityDates), responses((status = OK, body = Page<ModelAvailability>)))]
async fn list_availability_by_dates(
    member: Member<can::Read>,
    Query(query): Query<AvailabilityDates>,
) -> ApiResult<Json<Page<ModelAvailability>>> {
    let dates = DateRange::new(query.start_date.get(), query.end_date.get())?;
    let window = dates.to_instants(member.time_zone);
    let mut transaction = member.begin_read().await?;
    let models =
        fetch_availability(&mut transaction, None, &window, query.exclude_event_id).await?;
    Ok(Json(Page::complete(models)))
}

define_integer!(AvailabilityDayCount, 1..=92);

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct AvailabilityDays {
    start_date: CalendarDate,
    #[param(inline)]
    day_count: AvailabilityDayCount,
}

#[derive(Serialize, ToSchema)]
struct DayAvailability {
    date: NaiveDate,
    /// Negative when the model is overbooked.
    available_count: i64,
}

#[derive(Serialize, ToSchema)]
struct DailyAvailability {
    usable_count: i64,
    days: Vec<DayAvailability>,
    bookings: Vec<Booking>,
}

/// Returns the quantity of one model that is free on each day, in the company's time zone.
#[utoipa::path(get, path = "/models/{id}/availability", params(AvailabilityDays), responses((status = OK, body = DailyAvailability)))]
async fn get_daily_availability(
    member: Member<can::Read>,
    Path(id): Path<Uuid>,
    Query(query): Query<AvailabilityDays>,
) -> ApiResult<Json<DailyAvailability>> {
    let dates = DateRange::from_day_count(query.start_date.get(), query.day_count.get());
    let window = dates.to_instants(member.time_zone);
    let mut transaction = member.begin_read().await?;
    let mut models = fetch_availability(&mut transaction, Some(id), &window, None).await?;
    let ModelAvailability { usable_count, bookings, .. } =
        models.pop().ok_or(ApiError::NotFound)?;
    let days = dates
        .iter_days()
        .map(|date| {
            let day = DateRange::from_day_count(date, 1).to_instants(member.time_zone);
            let available_count = usable_count - calculate_peak_demand(&bookings, &day);
            DayAvailability { date, available_count }
        })
        .collect();
    Ok(Json(DailyAvailability { usable_count, days, bookings }))
}

/// Returns the availability of the model `model_id`, or of every model by name.
pub async fn fetch_availability(
    connection: &mut PgConnection,
    model_id: Option<Uuid>,
    window: &Window,
    excluded_event_id: Option<Uuid>,
) -> ApiResult<Vec<ModelAvailability>> {
    let models = sqlx::query!(
        r#"SELECT id AS "id!", name AS "name!",
                  coalesce(bulk_quantity, warehouse_count + event_count, 0)::bigint AS "usable_count!"
           FROM models LEFT JOIN model_asset_counts ON model_id = id
           WHERE $1::uuid IS NULL OR id = $1 ORDER BY name_key"#,
        model_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut bookings_by_model =
        fetch_bookings(connection, model_id, window, excluded_event_id).await?;
    let availability = models.into_iter().map(|model| {
        let bookings = bookings_by_model.remove(&model.id).unwrap_or_default();
        ModelAvailability {
            model_id: model.id,
            model: model.name,
            usable_count: model.usable_count,
            available_count: model.usable_count - calculate_peak_demand(&bookings, window),
            bookings,
        }
    });
    Ok(availability.collect())
}
