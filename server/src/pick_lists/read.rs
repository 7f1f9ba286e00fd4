//! A pick list by model, and its assets.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::access::{Member, can};
use crate::error::ApiResult;
use crate::http::{Cursor, Json, Page, PageSize, Path, Query};
use crate::values::{PhotoUrl, ShortText};

#[derive(Serialize, ToSchema)]
pub struct PickList {
    /// By name: each model that is picked, quoted or at the event.
    models: Vec<PickListModel>,
    pub weight_kg: f64,
    watts: i64,
    case_count: i64,
    /// The picked units that `weight_kg` omits because their model has no weight.
    unweighed_count: i64,
}

#[derive(Serialize, ToSchema)]
struct PickListModel {
    model_id: Uuid,
    name: String,
    #[schema(required)]
    photo_url: Option<PhotoUrl>,
    is_bulk: bool,
    /// Quoted minus sub-hired. `null` for a model that the event's quote does not have.
    #[schema(required)]
    quoted_count: Option<i32>,
    /// Includes what has come back.
    picked_count: i64,
    /// Still to leave, including `maintenance_count` and `at_other_event_count`.
    to_dispatch_count: i64,
    maintenance_count: i64,
    at_other_event_count: i64,
    out_count: i64,
    returned_count: i64,
    lost_count: i64,
    case_count: i64,
    #[schema(required, value_type = Option<String>)]
    unit_weight_kg: Option<Decimal>,
    #[schema(required)]
    unit_watts: Option<i32>,
}

/// Returns the pick list by model, beside the demand of the event's quote.
#[utoipa::path(get, path = "/events/{id}/pick-list", responses((status = OK, body = PickList)))]
pub(super) async fn get_pick_list(
    member: Member<can::Read>,
    Path(event_id): Path<Uuid>,
) -> ApiResult<Json<PickList>> {
    let mut transaction = member.begin_read().await?;
    Ok(Json(fetch_pick_list(&mut transaction, event_id).await?))
}

pub async fn fetch_pick_list(connection: &mut PgConnection, event_id: Uuid) -> ApiResult<PickList> {
    let event = sqlx::query!(
        r#"SELECT quote_id, status NOT IN ('closed', 'cancelled') AS "is_open!" FROM events WHERE id = $1"#,
        event_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let models = sqlx::query_as!(
        PickListModel,
        r#"WITH counts AS (
             SELECT model_id,
                    count(*) FILTER (WHERE is_listed) AS picked_count,
                    count(*) FILTER (WHERE state IN ('to_dispatch', 'maintenance', 'at_other_event'))
                      AS to_dispatch_count,
                    count(*) FILTER (WHERE state = 'maintenance') AS maintenance_count,
                    count(*) FILTER (WHERE state = 'at_other_event') AS at_other_event_count,
                    count(*) FILTER (WHERE state = 'out') AS out_count,
                    count(*) FILTER (WHERE state = 'returned') AS returned_count,
                    count(*) FILTER (WHERE state = 'lost') AS lost_count,
                    count(*) FILTER (WHERE is_listed AND is_case) AS case_count
             FROM list_pick_item_states($1) GROUP BY model_id
             UNION ALL
             SELECT model_id, picked_quantity,
                    CASE WHEN $3 THEN greatest(picked_quantity - dispatched_quantity, 0) ELSE 0 END,
                    0, 0, greatest(out_quantity, 0), returned_quantity, lost_quantity, 0
             FROM pick_quantities WHERE event_id = $1)
           SELECT models.id AS "model_id!", name AS "name!", photo_id AS "photo_url?: _",
                  bulk_quantity IS NOT NULL AS "is_bulk!", demand.quantity AS "quoted_count?",
                  coalesce(picked_count, 0) AS "picked_count!",
                  coalesce(to_dispatch_count, 0) AS "to_dispatch_count!",
                  coalesce(maintenance_count, 0) AS "maintenance_count!",
                  coalesce(at_other_event_count, 0) AS "at_other_event_count!",
                  coalesce(out_count, 0) AS "out_count!",
                  coalesce(returned_count, 0) AS "returned_count!",
                  coalesce(lost_count, 0) AS "lost_count!",
                  coalesce(case_count, 0) AS "case_count!",
                  weight_kg AS "unit_weight_kg?", watts AS "unit_watts?"
           FROM counts
           FULL JOIN (SELECT model_id, quantity FROM quote_demand WHERE quote_id = $2 AND quantity > 0)
             AS demand USING (model_id)
           JOIN models ON models.id = model_id
           ORDER BY name_key"#,
        event_id,
        event.quote_id,
        event.is_open,
    )
    .fetch_all(connection)
    .await?;
    Ok(PickList::from_models(models))
}

impl PickList {
    fn from_models(models: Vec<PickListModel>) -> Self {
        let (mut weight_kg, mut watts, mut case_count, mut unweighed_count) =
            (Decimal::ZERO, 0, 0, 0);
        for model in &models {
            match model.unit_weight_kg {
                Some(unit_weight) => weight_kg += unit_weight * Decimal::from(model.picked_count),
                None => unweighed_count += model.picked_count,
            }
            watts += i64::from(model.unit_watts.unwrap_or_default()) * model.picked_count;
            case_count += model.case_count;
        }
        Self { models, weight_kg: weight_kg.as_f64(), watts, case_count, unweighed_count }
    }
}

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
enum PickItemState {
    /// In the warehouse, still to leave.
    ToDispatch,
    /// Still to leave, and out on another event now.
    AtOtherEvent,
    /// Sent to maintenance after it was picked.
    Maintenance,
    Out,
    Returned,
    Lost,
    /// Had not left when the event was closed or cancelled.
    Unused,
}

#[derive(Serialize, ToSchema)]
pub(super) struct PickItem {
    asset_id: Uuid,
    model_id: Uuid,
    code: String,
    name: String,
    shelf_location: String,
    is_case: bool,
    /// The code of the case that holds the asset now.
    #[schema(required)]
    case_code: Option<String>,
    state: PickItemState,
    /// `false` for an asset that was moved to the event without being picked.
    is_listed: bool,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub(super) struct PickItemFilter {
    model_id: Option<Uuid>,
    cursor: Option<Cursor>,
    limit: Option<PageSize>,
}

/// Lists the tagged assets of the pick list by code.
#[utoipa::path(
    get, path = "/events/{id}/pick-items", params(PickItemFilter),
    responses((status = OK, body = Page<PickItem>)),
)]
pub(super) async fn list_pick_items(
    member: Member<can::Read>,
    Path(event_id): Path<Uuid>,
    Query(filter): Query<PickItemFilter>,
) -> ApiResult<Json<Page<PickItem>>> {
    let page_size = filter.limit.unwrap_or_default();
    let (after_code, after_id) =
        Cursor::decode::<(ShortText, Uuid)>(filter.cursor.as_ref())?.unzip();
    let mut transaction = member.begin_read().await?;
    sqlx::query!("SELECT id FROM events WHERE id = $1", event_id)
        .fetch_one(&mut *transaction)
        .await?;
    let items = sqlx::query_as!(
        PickItem,
        r#"SELECT assets.id AS asset_id, assets.model_id, code, name, shelf_location, assets.is_case,
                  (SELECT code FROM assets AS cases WHERE cases.id = assets.parent_case_id) AS case_code,
                  state AS "state!: _", is_listed AS "is_listed!"
           FROM list_pick_item_states($1) AS items,
             -- OFFSET 0 forces a lookup by id, also without statistics.
             LATERAL (SELECT * FROM assets WHERE id = items.asset_id OFFSET 0) AS assets
           WHERE ($2::uuid IS NULL OR items.model_id = $2) AND (code COLLATE "C", assets.id) > ($3, $4)
           ORDER BY code COLLATE "C", assets.id
           LIMIT $5"#,
        event_id,
        filter.model_id,
        after_code.as_deref().unwrap_or_default(),
        after_id.unwrap_or_default(),
        page_size.fetch_count(),
    )
    .fetch_all(&mut *transaction)
    .await?;
    Ok(Json(Page::new(items, page_size, |item| (item.code.clone(), item.asset_id))))
}
