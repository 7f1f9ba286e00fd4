use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::read::{Model, fetch_model};
use super::{BulkQuantity, Watts, Weight};
use crate::access::{Member, Permission, WriteResult, WriteTransaction, can};
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::http::{Json, Path, Query};
use crate::live::Topic;
use crate::problem;
use crate::values::{Currency, ExpectedRevision, Money, Name, PhotoUrl};

#[derive(Deserialize, Serialize, ToSchema)]
pub struct ModelInput {
    name: Name,
    /// Changing it needs `edit_sales`. When omitted, it stays as it is, or is 0 for a new model.
    day_rate: Option<Money>,
    replacement_value: Option<Money>,
    weight_kg: Option<Weight>,
    watts: Option<Watts>,
    photo_url: Option<PhotoUrl>,
    /// Makes the model one that is counted by quantity.
    bulk_quantity: Option<BulkQuantity>,
    /// Defaults to `true`.
    active: Option<bool>,
}

impl ModelInput {
    fn changes_day_rate(&self, stored_rate: Decimal) -> bool {
        self.day_rate.is_some_and(|rate| rate.get() != stored_rate)
    }

    fn changes_details(&self, stored: &Model) -> bool {
        *self.name != stored.name
            || self.replacement_value != stored.replacement_value
            || self.weight_kg != stored.weight_kg
            || self.watts.map(Watts::get) != stored.watts
            || self.photo_url != stored.photo_url
            || self.bulk_quantity.map(BulkQuantity::get) != stored.bulk_quantity
            || self.active.unwrap_or(true) != stored.active
    }
}

#[utoipa::path(post, path = "/models", responses((status = OK, body = Model)))]
pub async fn create_model(
    member: Member<can::ManageAssets>,
    Json(input): Json<ModelInput>,
) -> ApiResult<Json<Model>> {
    if input.changes_day_rate(Decimal::ZERO) {
        member.require_permission(Permission::EditSales)?;
    }
    let mut transaction = member.begin_create(&input).await?;
    let model = save_model(&mut transaction, member.currency, Uuid::now_v7(), &input).await?;
    transaction.commit(model).await
}

/// Replaces the model's fields. A changed `day_rate` needs `edit_sales`, and any other change needs
/// `manage_assets`.
#[utoipa::path(put, path = "/models/{id}", params(ExpectedRevision), responses((status = OK, body = Model)))]
pub async fn update_model(
    member: Member<can::Read>,
    Path(id): Path<Uuid>,
    Query(expected): Query<ExpectedRevision>,
    Json(input): Json<ModelInput>,
) -> ApiResult<Json<Model>> {
    if !member.has_permission(Permission::EditSales) {
        member.require_permission(Permission::ManageAssets)?;
    }
    let mut transaction = member.begin_write().await?;
    let before = fetch_model(&mut transaction, member.currency, id).await?;
    expected.ensure_matches(before.revision)?;
    if input.changes_day_rate(before.day_rate.get()) {
        member.require_permission(Permission::EditSales)?;
    }
    if input.changes_details(&before) {
        member.require_permission(Permission::ManageAssets)?;
    }
    ensure_valid_bulk_quantity(&mut transaction, &before, input.bulk_quantity).await?;
    let after = save_model(&mut transaction, member.currency, id, &input).await?;
    if after.name != before.name || after.photo_url != before.photo_url {
        update_assets_of_model(&mut transaction, &after).await?;
    }
    transaction.commit(after).await
}

/// Deletes a model that no asset, quote or pick list has ever used.
#[utoipa::path(delete, path = "/models/{id}", responses((status = OK, body = WriteResult)))]
pub async fn delete_model(
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<WriteResult>> {
    let mut transaction = member.begin_write().await?;
    sqlx::query!("DELETE FROM models WHERE id = $1 RETURNING id", id)
        .fetch_one(&mut *transaction)
        .await
        .map_err(|error| match error.as_database_error() {
            Some(cause) if cause.is_foreign_key_violation() => {
                ApiError::Conflict(problem!("model_in_use"))
            }
            _ => error.into(),
        })?;
    transaction.publish(Topic::ModelUpdated, &[id]);
    transaction.commit_without_record().await
}

async fn save_model(
    transaction: &mut WriteTransaction,
    currency: Currency,
    id: Uuid,
    input: &ModelInput,
) -> ApiResult<Model> {
    let check_amount = |field, amount: Option<Money>| {
        amount.map(|amount| currency.check_amount(field, amount)).transpose()
    };
    sqlx::query!(
        "INSERT INTO models (id, name, day_rate, replacement_value, weight_kg, watts, photo_id,
                             bulk_quantity, active)
         VALUES ($1, $2, coalesce($3::numeric, 0), $4, $5, $6, $7, $8, $9)
         ON CONFLICT (company_id, id) DO UPDATE
         SET name = $2, day_rate = coalesce($3, models.day_rate), replacement_value = $4,
             weight_kg = $5, watts = $6, photo_id = $7, bulk_quantity = $8, active = $9,
             revision = get_write_revision()",
        id,
        &*input.name,
        check_amount("day_rate", input.day_rate)?,
        check_amount("replacement_value", input.replacement_value)?,
        input.weight_kg.map(Weight::get),
        input.watts.map(Watts::get),
        input.photo_url.map(PhotoUrl::media_id),
        input.bulk_quantity.map(BulkQuantity::get),
        input.active.unwrap_or(true),
    )
    .execute(&mut **transaction)
    .await
    .on_constraint("models_name_key", || {
        ApiError::Conflict(problem!("model_name_taken").on_field("name"))
    })
    .on_missing_reference("models_photo_fkey")?;
    transaction.publish(Topic::ModelUpdated, &[id]);
    fetch_model(transaction, currency, id).await
}

/// Gives the model's assets a new revision, so that devices receive its name and photo.
/// An asset that was named after its model follows the new name.
async fn update_assets_of_model(
    transaction: &mut WriteTransaction,
    model: &Model,
) -> ApiResult<()> {
    let asset_ids = sqlx::query_scalar!(
        "UPDATE assets
         SET name = CASE WHEN name = model THEN $2 ELSE name END, model = $2,
             updated_at = now(), revision = get_write_revision()
         WHERE model_id = $1 AND deleted_at IS NULL RETURNING id",
        model.id,
        model.name,
    )
    .fetch_all(&mut **transaction)
    .await?;
    if !asset_ids.is_empty() {
        transaction.publish(Topic::AssetUpdated, &asset_ids);
    }
    Ok(())
}

/// Rejects a change of the counting method, or of the quantity, that would orphan units.
async fn ensure_valid_bulk_quantity(
    connection: &mut PgConnection,
    stored: &Model,
    requested: Option<BulkQuantity>,
) -> ApiResult<()> {
    let out_count = stored.counts.event;
    let problem = match (stored.bulk_quantity, requested.map(BulkQuantity::get)) {
        (None, Some(_)) if stored.counts.total > 0 => problem!("model_has_assets"),
        (Some(old), Some(new)) if new < old && i64::from(new) < out_count => {
            problem!("bulk_quantity_below_out", count = out_count)
        }
        (Some(_), None) if has_open_pick_quantity(connection, stored.id).await? => {
            problem!("model_has_pick_quantities")
        }
        _ => return Ok(()),
    };
    Err(ApiError::Conflict(problem.on_field("bulk_quantity")))
}

async fn has_open_pick_quantity(connection: &mut PgConnection, model_id: Uuid) -> ApiResult<bool> {
    let pick_quantity = sqlx::query!(
        "SELECT event_id FROM pick_quantities JOIN events ON events.id = event_id
         WHERE model_id = $1 AND events.status NOT IN ('closed', 'cancelled')
           AND (out_quantity > 0 OR picked_quantity > dispatched_quantity)
         LIMIT 1",
        model_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(pick_quantity.is_some())
}
