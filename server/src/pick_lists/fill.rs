//! Adds to a pick list by model and quantity.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::items::reserve_assets;
use super::selection::{Candidate, Demand, select_assets};
use crate::access::{Member, WriteTransaction, can};
use crate::define_integer;
use crate::error::{ApiError, ApiResult};
use crate::events::{EventWindow, fetch_open_event_window};
use crate::http::{Json, Path};
use crate::values::ensure_max_items;

const MAX_MODELS_PER_REQUEST: usize = 500;

define_integer!(PickQuantity, 0..=1_000_000);

#[derive(Deserialize, Serialize, ToSchema)]
pub(super) struct PickModelsInput {
    #[schema(max_items = 500)]
    models: Vec<PickModelInput>,
}

#[derive(Deserialize, Serialize, ToSchema)]
struct PickModelInput {
    model_id: Uuid,
    /// For a tagged model, the number of units to add. For a bulk model, the new total.
    quantity: PickQuantity,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
pub struct ModelQuantity {
    pub model_id: Uuid,
    pub quantity: i32,
}

#[derive(Serialize, ToSchema)]
pub struct PickFill {
    pub added_asset_ids: Vec<Uuid>,
    /// How many of the requested units of each tagged model were not free.
    pub shortages: Vec<ModelQuantity>,
    pub revision: i64,
}

/// Adds free units of tagged models, whole cases first, and sets the quantity of bulk models.
///
/// A bulk quantity never falls below what has already left.
#[utoipa::path(post, path = "/events/{id}/pick-models", responses((status = OK, body = PickFill)))]
pub(super) async fn add_pick_items_by_model(
    member: Member<can::EditPickLists>,
    Path(event_id): Path<Uuid>,
    Json(input): Json<PickModelsInput>,
) -> ApiResult<Json<PickFill>> {
    ensure_max_items("models", &input.models, MAX_MODELS_PER_REQUEST)?;
    let requests: Vec<_> = input
        .models
        .iter()
        .map(|model| ModelQuantity { model_id: model.model_id, quantity: model.quantity.get() })
        .collect();
    let mut transaction = member.begin_create(&input).await?;
    let fill = fill_pick_list(&mut transaction, event_id, &requests).await?;
    transaction.commit(fill).await
}

/// Reserves up to `quantity` more free units of each tagged model, and sets the quantity of each
/// bulk model. The quantities of a model that `requests` repeats add up.
pub async fn fill_pick_list(
    transaction: &mut WriteTransaction,
    event_id: Uuid,
    requests: &[ModelQuantity],
) -> ApiResult<PickFill> {
    let window = fetch_open_event_window(transaction, event_id).await?;
    let mut demand = Demand::new();
    for request in requests {
        let quantity = demand.entry(request.model_id).or_default();
        *quantity = quantity.saturating_add(request.quantity);
    }
    let model_ids: Vec<_> = demand.keys().copied().collect();
    let models = sqlx::query!(
        r#"SELECT id, bulk_quantity IS NOT NULL AS "is_bulk!" FROM models WHERE id = ANY ($1)"#,
        &model_ids,
    )
    .fetch_all(&mut **transaction)
    .await?;
    if models.len() != model_ids.len() {
        return Err(ApiError::NotFound);
    }

    let bulk_demand: Demand = models
        .iter()
        .filter(|model| model.is_bulk)
        .filter_map(|model| demand.remove_entry(&model.id))
        .collect();
    set_bulk_quantities(transaction, event_id, bulk_demand).await?;

    let candidates = list_candidates(transaction, event_id, window, &demand).await?;
    let selected_ids = select_assets(&candidates, &mut demand);
    let added_asset_ids = reserve_assets(transaction, event_id, &selected_ids).await?;
    let shortages = demand
        .into_iter()
        .filter(|&(_, quantity)| quantity > 0)
        .map(|(model_id, quantity)| ModelQuantity { model_id, quantity })
        .collect();
    Ok(PickFill { added_asset_ids, shortages, revision: transaction.revision })
}

async fn set_bulk_quantities(
    connection: &mut PgConnection,
    event_id: Uuid,
    demand: Demand,
) -> ApiResult<()> {
    if demand.is_empty() {
        return Ok(());
    }
    let (model_ids, quantities): (Vec<_>, Vec<_>) = demand.into_iter().unzip();
    sqlx::query!(
        "INSERT INTO pick_quantities (event_id, model_id, picked_quantity)
         SELECT $1, * FROM unnest($2::uuid[], $3::integer[])
         ON CONFLICT (company_id, event_id, model_id) DO UPDATE
         SET picked_quantity = greatest(excluded.picked_quantity, pick_quantities.dispatched_quantity)",
        event_id,
        &model_ids,
        &quantities,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM pick_quantities
         WHERE event_id = $1 AND picked_quantity = 0 AND dispatched_quantity = 0",
        event_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the usable assets that can meet `demand`: as many free loose units as it needs, and all
/// packed units with their cases and everything in those.
/// Units in the warehouse come first, then loose ones, then packed ones case by case.
async fn list_candidates(
    connection: &mut PgConnection,
    event_id: Uuid,
    window: EventWindow,
    demand: &Demand,
) -> ApiResult<Vec<Candidate>> {
    let (model_ids, quantities): (Vec<Uuid>, Vec<i32>) = demand.iter().unzip();
    let candidates = sqlx::query_file_as!(
        Candidate,
        "src/pick_lists/candidates.sql",
        event_id,
        &model_ids,
        window.start_at,
        window.end_at,
        &quantities,
    )
    .fetch_all(connection)
    .await?;
    Ok(candidates)
}
