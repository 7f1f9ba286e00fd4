//! The people who work at events. They need no account.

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
use crate::problem;
use crate::values::{ExpectedRevision, Name, ShortText};

pub fn router() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_staff, create_staff_member)).routes(routes!(
        get_staff_member,
        update_staff_member,
        delete_staff_member
    ))
}

#[derive(Serialize, ToSchema)]
pub struct StaffMember {
    pub id: Uuid,
    pub name: String,
    pub role: String,
    pub phone: String,
    pub active: bool,
    pub revision: i64,
}

#[derive(Deserialize, Serialize, ToSchema)]
struct StaffMemberInput {
    name: Name,
    #[serde(default)]
    role: ShortText,
    #[serde(default)]
    phone: ShortText,
    /// Defaults to `true`.
    active: Option<bool>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct StaffFilter {
    /// Matches any part of the name, role or phone.
    search: Option<ShortText>,
    active: Option<bool>,
}

#[derive(Clone, Copy, Default, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
enum StaffSortField {
    #[default]
    Name,
    Role,
    /// Active, inactive.
    Status,
}

impl SortField for StaffSortField {}

/// Lists staff, by default by name.
#[utoipa::path(get, path = "/staff", params(StaffFilter, SortedPageQuery<StaffSortField>), responses((status = OK, body = Page<StaffMember>)))]
async fn list_staff(
    member: Member<can::Read>,
    Query(filter): Query<StaffFilter>,
    Query(page_query): Query<SortedPageQuery<StaffSortField>>,
) -> ApiResult<Json<Page<StaffMember>>> {
    let request = page_query.validate()?;
    let mut transaction = begin_sorted_read(&member).await?;
    let positions = sqlx::query_as!(
        SortPosition,
        r#"SELECT id, sort_key AS "sort_key!"
           FROM staff_members, LATERAL (SELECT CASE $1
             WHEN 'name' THEN sort_name
             WHEN 'role' THEN join_sort_keys(build_sort_key(role), sort_name)
             WHEN 'status' THEN join_sort_keys((NOT active)::text, sort_name)
           END) AS keys (sort_key)
           WHERE is_after_cursor(sort_key, id, $2, $3, $4)
             AND normalize_text(concat_ws(E'\n', name, role, phone)) LIKE (SELECT build_search_pattern($6))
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
    let staff = fetch_staff(&mut transaction, &page.items).await?;
    Ok(Json(page.with_items(staff)))
}

#[utoipa::path(get, path = "/staff/{id}", responses((status = OK, body = StaffMember)))]
async fn get_staff_member(
    member: Member<can::Read>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<StaffMember>> {
    let mut transaction = member.begin_read().await?;
    Ok(Json(fetch_staff_member(&mut transaction, id).await?))
}

#[utoipa::path(post, path = "/staff", responses((status = OK, body = StaffMember)))]
async fn create_staff_member(
    member: Member<can::EditSales>,
    Json(input): Json<StaffMemberInput>,
) -> ApiResult<Json<StaffMember>> {
    let mut transaction = member.begin_create(&input).await?;
    let person = save_staff_member(&mut transaction, Uuid::now_v7(), &input).await?;
    transaction.commit(person).await
}

/// Replaces the staff member's fields.
#[utoipa::path(put, path = "/staff/{id}", params(ExpectedRevision), responses((status = OK, body = StaffMember)))]
async fn update_staff_member(
    member: Member<can::EditSales>,
    Path(id): Path<Uuid>,
    Query(expected): Query<ExpectedRevision>,
    Json(input): Json<StaffMemberInput>,
) -> ApiResult<Json<StaffMember>> {
    let mut transaction = member.begin_write().await?;
    expected.ensure_matches(fetch_staff_member(&mut transaction, id).await?.revision)?;
    let person = save_staff_member(&mut transaction, id, &input).await?;
    transaction.commit(person).await
}

/// Deletes a staff member who is assigned to no event.
#[utoipa::path(delete, path = "/staff/{id}", responses((status = OK, body = WriteResult)))]
async fn delete_staff_member(
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<WriteResult>> {
    let mut transaction = member.begin_write().await?;
    sqlx::query!("DELETE FROM staff_members WHERE id = $1 RETURNING id", id)
        .fetch_one(&mut *transaction)
        .await
        .on_constraint("event_staff_member_fkey", || {
            ApiError::Conflict(problem!("staff_member_has_events"))
        })?;
    transaction.publish(Topic::StaffUpdated, &[id]);
    transaction.commit_without_record().await
}

pub async fn fetch_staff_member(connection: &mut PgConnection, id: Uuid) -> ApiResult<StaffMember> {
    fetch_staff(connection, &[id]).await?.pop().ok_or(ApiError::NotFound)
}

/// Returns the staff members in the order of `ids`.
async fn fetch_staff(connection: &mut PgConnection, ids: &[Uuid]) -> ApiResult<Vec<StaffMember>> {
    let staff = sqlx::query_as!(
        StaffMember,
        "SELECT id, name, role, phone, active, revision
         FROM staff_members WHERE id = ANY ($1) ORDER BY array_position($1, id)",
        ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(staff)
}

async fn save_staff_member(
    transaction: &mut WriteTransaction,
    id: Uuid,
    input: &StaffMemberInput,
) -> ApiResult<StaffMember> {
    let person = sqlx::query_as!(
        StaffMember,
        "INSERT INTO staff_members (id, name, role, phone, active) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (company_id, id) DO UPDATE
         SET name = $2, role = $3, phone = $4, active = $5, revision = get_write_revision()
         RETURNING id, name, role, phone, active, revision",
        id,
        &*input.name,
        &*input.role,
        &*input.phone,
        input.active.unwrap_or(true),
    )
    .fetch_one(&mut **transaction)
    .await?;
    transaction.publish(Topic::StaffUpdated, &[id]);
    Ok(person)
}
