use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    Asset, AssetCode, AssetStatus, build_code_key, fetch_asset, fetch_assets, resolve_tag_values,
};
use crate::access::{Member, can};
use crate::error::{ApiError, ApiResult};
use crate::http::{Cursor, Json, Page, PageSize, Query};
use crate::values::ShortText;

#[derive(Clone, Copy, Default, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
enum AssetSortField {
    #[default]
    Code,
    Name,
    Status,
}

impl AssetSortField {
    fn get_value(self, asset: &Asset) -> &str {
        match self {
            Self::Code => &asset.code,
            Self::Name => &asset.name,
            Self::Status => asset.status.as_str(),
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AssetFilter {
    /// Includes subfolders.
    folder_id: Option<Uuid>,
    status: Option<AssetStatus>,
    model_id: Option<Uuid>,
    /// Matches any part of the name, code, model or serial.
    search: Option<ShortText>,
    /// Defaults to `code`, which also breaks ties.
    #[param(inline)]
    sort: Option<AssetSortField>,
    descending: Option<bool>,
    cursor: Option<Cursor>,
    limit: Option<PageSize>,
}

#[utoipa::path(get, path = "/assets", params(AssetFilter), responses((status = OK, body = Page<Asset>)))]
pub async fn list_assets(
    member: Member<can::Read>,
    Query(filter): Query<AssetFilter>,
) -> ApiResult<Json<Page<Asset>>> {
    let page_size = filter.limit.unwrap_or_default();
    let sort_field = filter.sort.unwrap_or_default();
    let is_descending = filter.descending.unwrap_or_default();
    let order = (sort_field, is_descending);
    let (after_value, after_code) =
        Cursor::decode_sorted::<_, (ShortText, AssetCode)>(filter.cursor.as_ref(), order)?.unzip();
    let mut transaction = member.begin_read().await?;
    let ids = sqlx::query_scalar!(
        r#"SELECT list_asset_ids($1, $2, $3, $4, $5, $6, $7, $8, $9) AS "ids!""#,
        sort_field as _,
        is_descending,
        after_value.as_deref(),
        after_code.as_deref().map(build_code_key),
        filter.folder_id,
        filter.status as _,
        filter.model_id,
        filter.search.as_deref(),
        page_size.fetch_count(),
    )
    .fetch_one(&mut *transaction)
    .await?;
    let assets = fetch_assets(&mut transaction, &ids).await?;
    Ok(Json(Page::new(assets, page_size, |asset| {
        (order, (sort_field.get_value(asset).to_owned(), asset.code.clone()))
    })))
}

/// The number of assets in each status.
#[derive(Serialize, ToSchema)]
pub struct AssetCounts {
    total: i64,
    warehouse: i64,
    event: i64,
    maintenance: i64,
    lost: i64,
}

#[utoipa::path(get, path = "/assets/counts", responses((status = OK, body = AssetCounts)))]
pub async fn count_assets(member: Member<can::Read>) -> ApiResult<Json<AssetCounts>> {
    let mut transaction = member.begin_read().await?;
    let counts = sqlx::query_as!(
        AssetCounts,
        r#"SELECT coalesce(sum(warehouse_count + event_count + maintenance_count + lost_count), 0) AS "total!",
                  coalesce(sum(warehouse_count), 0) AS "warehouse!",
                  coalesce(sum(event_count), 0) AS "event!",
                  coalesce(sum(maintenance_count), 0) AS "maintenance!",
                  coalesce(sum(lost_count), 0) AS "lost!"
           FROM model_asset_counts"#,
    )
    .fetch_one(&mut *transaction)
    .await?;
    Ok(Json(counts))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AssetLookup {
    /// A label link, code, EPC or NFC UID.
    tag_value: ShortText,
}

/// Returns the asset that a scanned value identifies, or 404.
#[utoipa::path(get, path = "/assets/lookup", params(AssetLookup), responses((status = OK, body = Asset)))]
pub async fn look_up_asset(
    member: Member<can::Read>,
    Query(lookup): Query<AssetLookup>,
) -> ApiResult<Json<Asset>> {
    let mut transaction = member.begin_read().await?;
    let mut ids = resolve_tag_values(&mut transaction, &[&lookup.tag_value]).await?;
    let id = ids.pop().flatten().ok_or(ApiError::NotFound)?;
    Ok(Json(fetch_asset(&mut transaction, id).await?))
}
