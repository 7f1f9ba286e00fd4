use uuid::Uuid;

use crate::access::WriteTransaction;
use crate::error::{ApiError, ApiResult};
use crate::live::Topic;
use crate::problem;

#[derive(Clone, Debug)]
pub struct ModelReference {
    pub id: Uuid,
    /// As stored, which can differ in case and accents from the name that found it.
    pub name: String,
    pub is_bulk: bool,
    /// This transaction created the model.
    pub is_new: bool,
}

/// Returns the model for each of `names`, in order, and creates those that do not exist.
/// Names compare without case and accents, and may repeat.
pub async fn find_or_create_models(
    transaction: &mut WriteTransaction,
    names: &[&str],
) -> ApiResult<Vec<ModelReference>> {
    let created_ids = sqlx::query_scalar!(
        "INSERT INTO models (id, name)
         SELECT gen_random_uuid(), name FROM unnest($1::text[]) name
         ON CONFLICT ON CONSTRAINT models_name_key DO NOTHING RETURNING id",
        names as _,
    )
    .fetch_all(&mut **transaction)
    .await?;
    if !created_ids.is_empty() {
        transaction.publish(Topic::ModelUpdated, &created_ids);
    }
    // A policy allows an index lookup only by a key that is computed beforehand.
    let models = sqlx::query_as!(
        ModelReference,
        r#"WITH requested AS MATERIALIZED (
             SELECT normalize_text(name) COLLATE "C" AS name_key, name_index
             FROM unnest($1::text[]) WITH ORDINALITY AS input (name, name_index))
           SELECT id, name, bulk_quantity IS NOT NULL AS "is_bulk!",
                  id IN (SELECT unnest($2::uuid[])) AS "is_new!"
           FROM requested JOIN models USING (name_key) ORDER BY name_index"#,
        names as _,
        &created_ids,
    )
    .fetch_all(&mut **transaction)
    .await?;
    Ok(models)
}

/// Returns the model of an asset. A model that is counted by quantity has no assets.
pub async fn find_or_create_tagged_model(
    transaction: &mut WriteTransaction,
    name: &str,
) -> ApiResult<ModelReference> {
    let model =
        find_or_create_models(transaction, &[name]).await?.pop().ok_or(ApiError::NotFound)?;
    if model.is_bulk {
        let problem = problem!("model_is_counted_by_quantity", name = model.name);
        return Err(ApiError::Conflict(problem.on_field("model")));
    }
    Ok(model)
}
