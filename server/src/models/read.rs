use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::Weight;
use crate::access::{Member, can};
use crate::error::{ApiError, ApiResult};
use crate::http::{
    Json, Page, Path, Query, SortField, SortPosition, SortedPageQuery, begin_sorted_read,
};
use crate::values::{Currency, Money, PhotoUrl, ShortText};

#[derive(Serialize, ToSchema)]
pub struct Model {
    pub id: Uuid,
    pub name: String,
    pub day_rate: Money,
    #[schema(required)]
    pub replacement_value: Option<Money>,
    #[schema(required)]
    pub weight_kg: Option<Weight>,
    #[schema(required)]
    pub watts: Option<i32>,
    #[schema(required)]
    pub photo_url: Option<PhotoUrl>,
    /// The number owned of a model that is counted by quantity; `null` for one with tagged assets.
    #[schema(required)]
    pub bulk_quantity: Option<i32>,
    pub active: bool,
    pub counts: ModelCounts,
    pub revision: i64,
}

/// The number of units in each status.
#[derive(Serialize, ToSchema)]
pub struct ModelCounts {
    pub total: i64,
    pub warehouse: i64,
    pub event: i64,
    pub maintenance: i64,
    pub lost: i64,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ModelFilter {
    /// Matches any part of the name.
    search: Option<ShortText>,
    active: Option<bool>,
    /// `true` for models counted by quantity, `false` for those with tagged assets.
    is_bulk: Option<bool>,
}

#[derive(Clone, Copy, Default, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ModelSortField {
    #[default]
    Name,
    /// Counted by quantity, tagged, inactive.
    Tracking,
    TotalCount,
    WarehouseCount,
    EventCount,
    DayRate,
}

impl SortField for ModelSortField {}

/// Lists models, by default by name.
#[utoipa::path(get, path = "/models", params(ModelFilter, SortedPageQuery<ModelSortField>), responses((status = OK, body = Page<Model>)))]
pub async fn list_models(
    member: Member<can::Read>,
    Query(filter): Query<ModelFilter>,
    Query(page_query): Query<SortedPageQuery<ModelSortField>>,
) -> ApiResult<Json<Page<Model>>> {
    let request = page_query.validate()?;
    let mut transaction = begin_sorted_read(&member).await?;
    let positions = sqlx::query_as!(
        SortPosition,
        r#"SELECT id AS "id!", sort_key AS "sort_key!"
           FROM counted_models, LATERAL (SELECT CASE $1
             WHEN 'name' THEN name_key
             WHEN 'tracking' THEN join_sort_keys(
               CASE WHEN NOT active THEN '3' WHEN bulk_quantity IS NULL THEN '2' ELSE '1' END, name_key)
             WHEN 'total_count' THEN join_sort_keys(build_sort_key(total_count), name_key)
             WHEN 'warehouse_count' THEN join_sort_keys(build_sort_key(warehouse_count), name_key)
             WHEN 'event_count' THEN join_sort_keys(build_sort_key(event_count), name_key)
             WHEN 'day_rate' THEN join_sort_keys(build_sort_key(day_rate), name_key)
           END) AS keys (sort_key)
           WHERE is_after_cursor(sort_key, id, $2, $3, $4)
             AND ($6 = '' OR name_key LIKE (SELECT build_search_pattern($6)))
             AND ($7::boolean IS NULL OR active = $7)
             AND ($8::boolean IS NULL OR (bulk_quantity IS NOT NULL) = $8)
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
        filter.is_bulk,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let page = request.build_id_page(&positions);
    let models = fetch_models(&mut transaction, member.currency, &page.items).await?;
    Ok(Json(page.with_items(models)))
}

#[utoipa::path(get, path = "/models/{id}", responses((status = OK, body = Model)))]
pub async fn get_model(member: Member<can::Read>, Path(id): Path<Uuid>) -> ApiResult<Json<Model>> {
    let mut transaction = member.begin_read().await?;
    Ok(Json(fetch_model(&mut transaction, member.currency, id).await?))
}

pub async fn fetch_model(
    connection: &mut PgConnection,
    currency: Currency,
    id: Uuid,
) -> ApiResult<Model> {
    fetch_models(connection, currency, &[id]).await?.pop().ok_or(ApiError::NotFound)
}

/// Returns the models in the order of `ids`.
async fn fetch_models(
    connection: &mut PgConnection,
    currency: Currency,
    ids: &[Uuid],
) -> ApiResult<Vec<Model>> {
    let rows = sqlx::query!(
        r#"SELECT id AS "id!", name AS "name!", day_rate AS "day_rate!", replacement_value, weight_kg,
                  watts, bulk_quantity, active AS "active!", revision AS "revision!",
                  photo_id AS "photo_url: PhotoUrl", total_count AS "total!",
                  warehouse_count AS "warehouse!", event_count AS "event!",
                  maintenance_count AS "maintenance!", lost_count AS "lost!"
           FROM counted_models WHERE id = ANY ($1) ORDER BY array_position($1, id)"#,
        ids,
    )
    .fetch_all(connection)
    .await?;
    let models = rows.into_iter().map(|row| Model {
        id: row.id,
        name: row.name,
        day_rate: currency.round(row.day_rate),
        replacement_value: row.replacement_value.map(|amount| currency.round(amount)),
        weight_kg: row.weight_kg.map(Weight::from_stored),
        watts: row.watts,
        photo_url: row.photo_url,
        bulk_quantity: row.bulk_quantity,
        active: row.active,
        counts: ModelCounts {
            total: row.total,
            warehouse: row.warehouse,
            event: row.event,
            maintenance: row.maintenance,
            lost: row.lost,
        },
        revision: row.revision,
    });
    Ok(models.collect())
}
