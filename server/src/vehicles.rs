//! The fleet that carries gear to events.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Member, WriteResult, WriteTransaction, can};
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::http::{ApiRouter, Cursor, Json, Page, PageSize, Path, Query};
use crate::live::Topic;
use crate::values::{ExpectedRevision, ShortText};
use crate::{define_integer, define_text, problem};

pub fn router() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_vehicles, create_vehicle)).routes(routes!(
        get_vehicle,
        update_vehicle,
        delete_vehicle
    ))
}

define_text!(VehiclePlate, 1..=20, allows_line_breaks: false);
define_integer!(VehicleCapacityKg, 1..=100_000);

#[derive(Serialize, ToSchema)]
pub struct Vehicle {
    pub id: Uuid,
    pub plate: String,
    pub model: String,
    pub capacity_kg: i32,
    pub active: bool,
    pub revision: i64,
}

#[derive(Deserialize, Serialize, ToSchema)]
struct VehicleInput {
    /// Unique in the company, ignoring case.
    plate: VehiclePlate,
    #[serde(default)]
    model: ShortText,
    capacity_kg: VehicleCapacityKg,
    /// Defaults to `true`.
    active: Option<bool>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct VehicleFilter {
    /// Matches any part of the plate or model.
    search: Option<ShortText>,
    active: Option<bool>,
    cursor: Option<Cursor>,
    limit: Option<PageSize>,
}

/// Lists vehicles by plate.
#[utoipa::path(get, path = "/vehicles", params(VehicleFilter), responses((status = OK, body = Page<Vehicle>)))]
async fn list_vehicles(
    member: Member<can::Read>,
    Query(filter): Query<VehicleFilter>,
) -> ApiResult<Json<Page<Vehicle>>> {
    let page_size = filter.limit.unwrap_or_default();
    let after_plate = Cursor::decode::<VehiclePlate>(filter.cursor.as_ref())?;
    let mut transaction = member.begin_read().await?;
    let vehicles = sqlx::query_as!(
        Vehicle,
        "SELECT id, plate, model, capacity_kg, active, revision
         FROM vehicles
         WHERE plate_key > (SELECT normalize_text($1))
           AND normalize_text(plate || E'\n' || model) LIKE (SELECT build_search_pattern($2))
           AND ($3::boolean IS NULL OR active = $3)
         ORDER BY plate_key
         LIMIT $4",
        after_plate.as_deref().unwrap_or_default(),
        filter.search.as_deref().unwrap_or_default(),
        filter.active,
        page_size.fetch_count(),
    )
    .fetch_all(&mut *transaction)
    .await?;
    Ok(Json(Page::new(vehicles, page_size, |vehicle| vehicle.plate.clone())))
}

#[utoipa::path(get, path = "/vehicles/{id}", responses((status = OK, body = Vehicle)))]
async fn get_vehicle(member: Member<can::Read>, Path(id): Path<Uuid>) -> ApiResult<Json<Vehicle>> {
    let mut transaction = member.begin_read().await?;
    Ok(Json(fetch_vehicle(&mut transaction, id).await?))
}

#[utoipa::path(post, path = "/vehicles", responses((status = OK, body = Vehicle)))]
async fn create_vehicle(
    member: Member<can::EditSales>,
    Json(input): Json<VehicleInput>,
) -> ApiResult<Json<Vehicle>> {
    let mut transaction = member.begin_create(&input).await?;
    let vehicle = save_vehicle(&mut transaction, Uuid::now_v7(), &input).await?;
    transaction.commit(vehicle).await
}

/// Replaces the vehicle's fields.
#[utoipa::path(put, path = "/vehicles/{id}", params(ExpectedRevision), responses((status = OK, body = Vehicle)))]
async fn update_vehicle(
    member: Member<can::EditSales>,
    Path(id): Path<Uuid>,
    Query(expected): Query<ExpectedRevision>,
    Json(input): Json<VehicleInput>,
) -> ApiResult<Json<Vehicle>> {
    let mut transaction = member.begin_write().await?;
    expected.ensure_matches(fetch_vehicle(&mut transaction, id).await?.revision)?;
    let vehicle = save_vehicle(&mut transaction, id, &input).await?;
    transaction.commit(vehicle).await
}

/// Deletes a vehicle that is assigned to no event.
#[utoipa::path(delete, path = "/vehicles/{id}", responses((status = OK, body = WriteResult)))]
async fn delete_vehicle(
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<WriteResult>> {
    let mut transaction = member.begin_write().await?;
    sqlx::query!("DELETE FROM vehicles WHERE id = $1 RETURNING id", id)
        .fetch_one(&mut *transaction)
        .await
        .on_constraint("event_vehicles_vehicle_fkey", || {
            ApiError::Conflict(problem!("vehicle_has_events"))
        })?;
    transaction.publish(Topic::VehicleUpdated, &[id]);
    transaction.commit_without_record().await
}

pub async fn fetch_vehicle(connection: &mut PgConnection, id: Uuid) -> ApiResult<Vehicle> {
    let vehicle = sqlx::query_as!(
        Vehicle,
        "SELECT id, plate, model, capacity_kg, active, revision FROM vehicles WHERE id = $1",
        id,
    )
    .fetch_one(connection)
    .await?;
    Ok(vehicle)
}

async fn save_vehicle(
    transaction: &mut WriteTransaction,
    id: Uuid,
    input: &VehicleInput,
) -> ApiResult<Vehicle> {
    let vehicle = sqlx::query_as!(
        Vehicle,
        "INSERT INTO vehicles (id, plate, model, capacity_kg, active) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (company_id, id) DO UPDATE
         SET plate = $2, model = $3, capacity_kg = $4, active = $5, revision = get_write_revision()
         RETURNING id, plate, model, capacity_kg, active, revision",
        id,
        &*input.plate,
        &*input.model,
        input.capacity_kg.get(),
        input.active.unwrap_or(true),
    )
    .fetch_one(&mut **transaction)
    .await
    .on_constraint("vehicles_plate_key", || {
        ApiError::Conflict(problem!("vehicle_plate_taken").on_field("plate"))
    })?;
    transaction.publish(Topic::VehicleUpdated, &[id]);
    Ok(vehicle)
}
