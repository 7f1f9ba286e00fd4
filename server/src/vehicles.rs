//! The fleet that carries gear to events.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Member, WriteResult, WriteTransaction, can};
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::http::{
    ApiRouter, Json, Page, Path, Query, SortField, SortPosition, SortedPageQuery, begin_sorted_read,
};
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
}

#[derive(Clone, Copy, Default, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
enum VehicleSortField {
    #[default]
    Plate,
    Model,
    CapacityKg,
    /// Active, inactive.
    Status,
}

impl SortField for VehicleSortField {}

/// Lists vehicles, by default by plate.
#[utoipa::path(get, path = "/vehicles", params(VehicleFilter, SortedPageQuery<VehicleSortField>), responses((status = OK, body = Page<Vehicle>)))]
async fn list_vehicles(
    member: Member<can::Read>,
    Query(filter): Query<VehicleFilter>,
    Query(page_query): Query<SortedPageQuery<VehicleSortField>>,
) -> ApiResult<Json<Page<Vehicle>>> {
    let request = page_query.validate()?;
    let mut transaction = begin_sorted_read(&member).await?;
    let positions = sqlx::query_as!(
        SortPosition,
        r#"SELECT id, sort_key AS "sort_key!"
           FROM vehicles, LATERAL (SELECT CASE $1
             WHEN 'plate' THEN plate_key
             WHEN 'model' THEN join_sort_keys(build_sort_key(model), plate_key)
             WHEN 'capacity_kg' THEN join_sort_keys(build_sort_key(capacity_kg::numeric), plate_key)
             WHEN 'status' THEN join_sort_keys((NOT active)::text, plate_key)
           END) AS keys (sort_key)
           WHERE is_after_cursor(sort_key, id, $2, $3, $4)
             AND normalize_text(plate || E'\n' || model) LIKE (SELECT build_search_pattern($6))
             AND ($7::boolean IS NULL OR active = $7)
           ORDER BY CASE WHEN $2 THEN sort_key END DESC, CASE WHEN $2 THEN id END DESC,
                    sort_key, id
           LIMIT $5"#,
        request.sort_field as _,
        request.is_descending,
        request.cursor_key(),
        request.cursor_id(),
        request.fetch_count(),
        filter.search.as_deref().unwrap_or_default(),
        filter.active,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let page = request.build_id_page(&positions);
    let vehicles = fetch_vehicles(&mut transaction, &page.items).await?;
    Ok(Json(page.with_items(vehicles)))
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
    fetch_vehicles(connection, &[id]).await?.pop().ok_or(ApiError::NotFound)
}

/// Returns the vehicles in the order of `ids`.
async fn fetch_vehicles(connection: &mut PgConnection, ids: &[Uuid]) -> ApiResult<Vec<Vehicle>> {
    let vehicles = sqlx::query_as!(
        Vehicle,
        "SELECT id, plate, model, capacity_kg, active, revision
         FROM vehicles WHERE id = ANY ($1) ORDER BY array_position($1, id)",
        ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(vehicles)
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
