//! The people and organisations that rent equipment.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Member, WriteResult, WriteTransaction, can};
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::http::{ApiRouter, Cursor, Json, Page, PageSize, Path, Query};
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
    cursor: Option<Cursor>,
    limit: Option<PageSize>,
}

/// Lists clients by name.
#[utoipa::path(get, path = "/clients", params(ClientFilter), responses((status = OK, body = Page<Client>)))]
async fn list_clients(
    member: Member<can::Read>,
    Query(filter): Query<ClientFilter>,
) -> ApiResult<Json<Page<Client>>> {
    let page_size = filter.limit.unwrap_or_default();
    let (after_name, after_id) = Cursor::decode::<(Name, Uuid)>(filter.cursor.as_ref())?.unzip();
    let mut transaction = member.begin_read().await?;
    let clients = sqlx::query_as!(
        Client,
        r#"SELECT id, kind AS "kind: _", name, tax_id, email, phone, address, city, notes,
                  photo_id AS "photo_url: _", active, revision
           FROM clients
           WHERE (sort_name, id) > ((SELECT normalize_text($1)), $2)
             AND search_text LIKE (SELECT build_search_pattern($3))
             AND ($4::text IS NULL OR kind = $4)
             AND ($5::text IS NULL OR normalize_text(city) = (SELECT normalize_text($5)))
             AND ($6::boolean IS NULL OR active = $6)
           ORDER BY sort_name, id
           LIMIT $7"#,
        after_name.as_deref().unwrap_or_default(),
        after_id.unwrap_or_default(),
        filter.search.as_deref().unwrap_or_default(),
        filter.kind as _,
        filter.city.as_deref(),
        filter.active,
        page_size.fetch_count(),
    )
    .fetch_all(&mut *transaction)
    .await?;
    Ok(Json(Page::new(clients, page_size, |client| (client.name.clone(), client.id))))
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
    let client = sqlx::query_as!(
        Client,
        r#"SELECT id, kind AS "kind: _", name, tax_id, email, phone, address, city, notes,
                  photo_id AS "photo_url: _", active, revision
           FROM clients WHERE id = $1"#,
        id,
    )
    .fetch_one(connection)
    .await?;
    Ok(client)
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
