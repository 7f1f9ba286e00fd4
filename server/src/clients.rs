//! The people and organisations that rent equipment.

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
use crate::values::{Email, ExpectedRevision, LongText, Name, PhotoUrl, ShortText};

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_clients, create_client))
        .routes(routes!(list_client_cities))
        .routes(routes!(get_client, update_client, delete_client))
}

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ClientKind {
    Individual,
    Company,
}

#[derive(Serialize, ToSchema)]
pub struct Client {
    id: Uuid,
    kind: ClientKind,
    name: String,
    tax_id: String,
    #[schema(required)]
    email: Option<String>,
    phone: String,
    address: String,
    city: String,
    notes: String,
    #[schema(required)]
    photo_url: Option<PhotoUrl>,
    active: bool,
    revision: i64,
}

#[derive(Deserialize, Serialize, ToSchema)]
struct ClientInput {
    kind: ClientKind,
    name: Name,
    #[serde(default)]
    tax_id: ShortText,
    email: Option<Email>,
    #[serde(default)]
    phone: ShortText,
    #[serde(default)]
    address: LongText,
    #[serde(default)]
    city: ShortText,
    #[serde(default)]
    notes: LongText,
    photo_url: Option<PhotoUrl>,
    /// Defaults to `true`.
    active: Option<bool>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ClientFilter {
    /// Matches any part of the name, tax ID, email, phone or city.
    search: Option<ShortText>,
    kind: Option<ClientKind>,
    city: Option<ShortText>,
    active: Option<bool>,
}

#[derive(Clone, Copy, Default, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
enum ClientSortField {
    #[default]
    Name,
    City,
    Email,
    /// Inactive clients follow the active ones of both kinds.
    Kind,
}

impl SortField for ClientSortField {}

/// Lists clients, by default by name.
#[utoipa::path(get, path = "/clients", params(ClientFilter, SortedPageQuery<ClientSortField>), responses((status = OK, body = Page<Client>)))]
async fn list_clients(
    member: Member<can::Read>,
    Query(filter): Query<ClientFilter>,
    Query(page_query): Query<SortedPageQuery<ClientSortField>>,
) -> ApiResult<Json<Page<Client>>> {
    let request = page_query.validate()?;
    let mut transaction = begin_sorted_read(&member).await?;
    let positions = sqlx::query_as!(
        SortPosition,
        r#"SELECT id, sort_key AS "sort_key!"
           FROM clients, LATERAL (SELECT CASE $1
             WHEN 'name' THEN sort_name
             WHEN 'city' THEN sort_city
             WHEN 'email' THEN sort_email
             WHEN 'kind' THEN sort_kind
           END) AS keys (sort_key)
           WHERE is_after_cursor(sort_key, id, $2, $3, $4)
             AND ($6 = '' OR search_text LIKE (SELECT build_search_pattern($6)))
             AND ($7::text IS NULL OR kind = $7)
             AND ($8::text IS NULL OR normalize_text(city) = (SELECT normalize_text($8)))
             AND ($9::boolean IS NULL OR active = $9)
           ORDER BY CASE WHEN $2 THEN sort_key END DESC, CASE WHEN $2 THEN id END DESC,
                    sort_key, id
           LIMIT $5"#,
        request.sort_field as _,
        request.is_descending,
        request.cursor_key(),
        request.cursor_id(),
        request.fetch_count(),
        filter.search.as_deref().unwrap_or_default(),
        filter.kind as _,
        filter.city.as_deref(),
        filter.active,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let page = request.build_id_page(&positions);
    let clients = fetch_clients(&mut transaction, &page.items).await?;
    Ok(Json(page.with_items(clients)))
}

#[derive(Serialize, ToSchema)]
struct ClientCity {
    name: String,
    client_count: i64,
}

/// Lists the values for the `city` filter.
#[utoipa::path(get, path = "/clients/cities", responses((status = OK, body = Page<ClientCity>)))]
async fn list_client_cities(member: Member<can::Read>) -> ApiResult<Json<Page<ClientCity>>> {
    let mut transaction = member.begin_read().await?;
    let cities = sqlx::query_as!(
        ClientCity,
        r#"SELECT mode() WITHIN GROUP (ORDER BY city) AS "name!", count(*) AS "client_count!"
           FROM clients WHERE city <> ''
           GROUP BY normalize_text(city) ORDER BY normalize_text(city)"#,
    )
    .fetch_all(&mut *transaction)
    .await?;
    Ok(Json(Page::complete(cities)))
}

#[utoipa::path(get, path = "/clients/{id}", responses((status = OK, body = Client)))]
async fn get_client(member: Member<can::Read>, Path(id): Path<Uuid>) -> ApiResult<Json<Client>> {
    let mut transaction = member.begin_read().await?;
    Ok(Json(fetch_client(&mut transaction, id).await?))
}

#[utoipa::path(post, path = "/clients", responses((status = OK, body = Client)))]
async fn create_client(
    member: Member<can::EditSales>,
    Json(input): Json<ClientInput>,
) -> ApiResult<Json<Client>> {
    let mut transaction = member.begin_create(&input).await?;
    let client = save_client(&mut transaction, Uuid::now_v7(), &input).await?;
    transaction.commit(client).await
}

/// Replaces the client's fields.
#[utoipa::path(put, path = "/clients/{id}", params(ExpectedRevision), responses((status = OK, body = Client)))]
async fn update_client(
    member: Member<can::EditSales>,
    Path(id): Path<Uuid>,
    Query(expected): Query<ExpectedRevision>,
    Json(input): Json<ClientInput>,
) -> ApiResult<Json<Client>> {
    let mut transaction = member.begin_write().await?;
    expected.ensure_matches(fetch_client(&mut transaction, id).await?.revision)?;
    let client = save_client(&mut transaction, id, &input).await?;
    transaction.commit(client).await
}

/// Deletes a client that has no quote and no event.
#[utoipa::path(delete, path = "/clients/{id}", responses((status = OK, body = WriteResult)))]
async fn delete_client(
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<WriteResult>> {
    let mut transaction = member.begin_write().await?;
    sqlx::query!("DELETE FROM clients WHERE id = $1 RETURNING id", id)
        .fetch_one(&mut *transaction)
        .await
        .on_constraint("events_client_fkey", || ApiError::Conflict(problem!("client_has_events")))
        .on_constraint("quotes_client_fkey", || {
            ApiError::Conflict(problem!("client_has_quotes"))
        })?;
    transaction.publish(Topic::ClientUpdated, &[id]);
    transaction.commit_without_record().await
}

pub async fn fetch_client(connection: &mut PgConnection, id: Uuid) -> ApiResult<Client> {
    fetch_clients(connection, &[id]).await?.pop().ok_or(ApiError::NotFound)
}

/// Returns the clients in the order of `ids`.
async fn fetch_clients(connection: &mut PgConnection, ids: &[Uuid]) -> ApiResult<Vec<Client>> {
    let clients = sqlx::query_as!(
        Client,
        r#"SELECT id, kind AS "kind: _", name, tax_id, email, phone, address, city, notes,
                  photo_id AS "photo_url: _", active, revision
           FROM clients WHERE id = ANY ($1) ORDER BY array_position($1, id)"#,
        ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(clients)
}

async fn save_client(
    transaction: &mut WriteTransaction,
    id: Uuid,
    input: &ClientInput,
) -> ApiResult<Client> {
    sqlx::query!(
        "INSERT INTO clients (id, kind, name, tax_id, email, phone, address, city, notes, photo_id, active)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
         ON CONFLICT (company_id, id) DO UPDATE
         SET kind = $2, name = $3, tax_id = $4, email = $5, phone = $6, address = $7, city = $8,
             notes = $9, photo_id = $10, active = $11, revision = get_write_revision()",
        id,
        input.kind as _,
        &*input.name,
        &*input.tax_id,
        input.email.as_deref(),
        &*input.phone,
        &*input.address,
        &*input.city,
        &*input.notes,
        input.photo_url.map(PhotoUrl::media_id),
        input.active.unwrap_or(true),
    )
    .execute(&mut **transaction)
    .await
    .on_missing_reference("clients_photo_fkey")?;
    transaction.publish(Topic::ClientUpdated, &[id]);
    fetch_client(transaction, id).await
}
