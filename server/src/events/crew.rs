//! The staff and vehicles of an event. A clash or an overload warns and blocks nothing.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::fetch_open_event_window;
use crate::access::{Member, WriteTransaction, can};
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::live::Topic;
use crate::pick_lists::fetch_pick_list;
use crate::problem;
use crate::staff::{StaffMember, fetch_staff_member};
use crate::vehicles::{Vehicle, fetch_vehicle};

#[derive(Serialize, ToSchema)]
pub(super) struct EventCrew {
    staff: Vec<StaffMember>,
    vehicles: Vec<Vehicle>,
    /// Every assignment to another open event that overlaps this one.
    overlapping_assignments: Vec<CrewAssignment>,
    /// The weight of the pick list.
    load_kg: f64,
    /// The sum over `vehicles`.
    capacity_kg: i64,
    /// `false` while no vehicle is assigned.
    is_over_capacity: bool,
}

#[derive(Serialize, ToSchema)]
struct CrewAssignment {
    /// The id of a staff member or a vehicle.
    assignee_id: Uuid,
    /// The assignee is also assigned to this event.
    is_clash: bool,
    event_id: Uuid,
    event_name: String,
    start_at: DateTime<Utc>,
    end_at: DateTime<Utc>,
}

#[utoipa::path(get, path = "/events/{id}/crew", responses((status = OK, body = EventCrew)))]
pub(super) async fn get_event_crew(
    member: Member<can::Read>,
    Path(event_id): Path<Uuid>,
) -> ApiResult<Json<EventCrew>> {
    let mut transaction = member.begin_read().await?;
    Ok(Json(fetch_crew(&mut transaction, event_id).await?))
}

#[utoipa::path(put, path = "/events/{id}/staff/{staff_id}", responses((status = OK, body = EventCrew)))]
pub(super) async fn assign_staff_member(
    member: Member<can::EditSales>,
    Path((event_id, staff_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<EventCrew>> {
    let mut transaction = begin_crew_change(&member, event_id).await?;
    if !fetch_staff_member(&mut transaction, staff_id).await?.active {
        return Err(ApiError::Conflict(problem!("staff_member_is_inactive")));
    }
    sqlx::query!(
        "INSERT INTO event_staff (event_id, staff_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        event_id,
        staff_id,
    )
    .execute(&mut *transaction)
    .await?;
    commit_crew_change(transaction, event_id).await
}

#[utoipa::path(delete, path = "/events/{id}/staff/{staff_id}", responses((status = OK, body = EventCrew)))]
pub(super) async fn unassign_staff_member(
    member: Member<can::EditSales>,
    Path((event_id, staff_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<EventCrew>> {
    let mut transaction = begin_crew_change(&member, event_id).await?;
    sqlx::query!(
        "DELETE FROM event_staff WHERE event_id = $1 AND staff_id = $2",
        event_id,
        staff_id,
    )
    .execute(&mut *transaction)
    .await?;
    commit_crew_change(transaction, event_id).await
}

#[utoipa::path(put, path = "/events/{id}/vehicles/{vehicle_id}", responses((status = OK, body = EventCrew)))]
pub(super) async fn assign_vehicle(
    member: Member<can::EditSales>,
    Path((event_id, vehicle_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<EventCrew>> {
    let mut transaction = begin_crew_change(&member, event_id).await?;
    if !fetch_vehicle(&mut transaction, vehicle_id).await?.active {
        return Err(ApiError::Conflict(problem!("vehicle_is_inactive")));
    }
    sqlx::query!(
        "INSERT INTO event_vehicles (event_id, vehicle_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        event_id,
        vehicle_id,
    )
    .execute(&mut *transaction)
    .await?;
    commit_crew_change(transaction, event_id).await
}

#[utoipa::path(delete, path = "/events/{id}/vehicles/{vehicle_id}", responses((status = OK, body = EventCrew)))]
pub(super) async fn unassign_vehicle(
    member: Member<can::EditSales>,
    Path((event_id, vehicle_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<EventCrew>> {
    let mut transaction = begin_crew_change(&member, event_id).await?;
    sqlx::query!(
        "DELETE FROM event_vehicles WHERE event_id = $1 AND vehicle_id = $2",
        event_id,
        vehicle_id,
    )
    .execute(&mut *transaction)
    .await?;
    commit_crew_change(transaction, event_id).await
}

async fn begin_crew_change(
    member: &Member<can::EditSales>,
    event_id: Uuid,
) -> ApiResult<WriteTransaction> {
    let mut transaction = member.begin_write().await?;
    fetch_open_event_window(&mut transaction, event_id).await?;
    Ok(transaction)
}

async fn commit_crew_change(
    mut transaction: WriteTransaction,
    event_id: Uuid,
) -> ApiResult<Json<EventCrew>> {
    transaction.publish(Topic::EventUpdated, &[event_id]);
    let crew = fetch_crew(&mut transaction, event_id).await?;
    transaction.commit(crew).await
}

async fn fetch_crew(connection: &mut PgConnection, event_id: Uuid) -> ApiResult<EventCrew> {
    let load_kg = fetch_pick_list(connection, event_id).await?.weight_kg;
    let staff = sqlx::query_as!(
        StaffMember,
        "SELECT id, name, role, phone, active, revision
         FROM event_staff JOIN staff_members ON id = staff_id
         WHERE event_id = $1 ORDER BY sort_name, id",
        event_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let vehicles = sqlx::query_as!(
        Vehicle,
        "SELECT id, plate, model, capacity_kg, active, revision
         FROM event_vehicles JOIN vehicles ON id = vehicle_id
         WHERE event_id = $1 ORDER BY plate_key",
        event_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let overlapping_assignments = sqlx::query_as!(
        CrewAssignment,
        r#"WITH assignments AS NOT MATERIALIZED (
             SELECT event_id, staff_id AS assignee_id FROM event_staff
             UNION ALL
             SELECT event_id, vehicle_id FROM event_vehicles)
           SELECT assignee_id AS "assignee_id!", other.id AS event_id, other.name AS event_name,
                  other.start_at, other.end_at,
                  assignee_id IN (SELECT assignee_id FROM assignments WHERE event_id = $1) AS "is_clash!"
           FROM events
           JOIN events AS other ON other.id <> events.id
             AND other.start_at < events.end_at AND other.end_at > events.start_at
           JOIN assignments ON assignments.event_id = other.id
           WHERE events.id = $1
             AND events.status NOT IN ('closed', 'cancelled') AND other.status NOT IN ('closed', 'cancelled')
           ORDER BY other.start_at, other.id"#,
        event_id,
    )
    .fetch_all(connection)
    .await?;
    let capacity_kg: i64 = vehicles.iter().map(|vehicle| i64::from(vehicle.capacity_kg)).sum();
    let is_over_capacity = !vehicles.is_empty() && load_kg > capacity_kg as f64;
    Ok(EventCrew {
        staff,
        vehicles,
        overlapping_assignments,
        load_kg,
        capacity_kg,
        is_over_capacity,
    })
}
