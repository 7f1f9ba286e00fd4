use std::collections::HashSet;

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{ReportPeriod, compute_percent};
use crate::access::{Member, can};
use crate::error::ApiResult;
use crate::http::{Json, Query};

const LISTED_MODEL_COUNT: usize = 50;

#[derive(Clone, Copy, Default, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum UtilisationOrder {
    #[default]
    MostUsed,
    LeastUsed,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub(super) struct UtilisationOptions {
    #[param(inline)]
    order: Option<UtilisationOrder>,
}

#[derive(Serialize, ToSchema)]
struct ModelUtilisation {
    model_id: Uuid,
    model: String,
    /// The units owned now, without lost ones.
    unit_count: i64,
    event_count: i64,
    /// The time for which units were booked, as a share of `unit_count` times the period.
    utilisation_percent: Decimal,
}

#[derive(Serialize, ToSchema)]
pub(super) struct UtilisationReport {
    /// The first 50 models in the requested order.
    models: Vec<ModelUtilisation>,
    /// The models that have units.
    model_count: usize,
    /// Those of them that no event booked in the period.
    idle_model_count: usize,
    /// The mean over the models. `null` without models.
    #[schema(required)]
    average_percent: Option<Decimal>,
}

/// A unit is booked from its event's start until the event's end, or its return if that is earlier.
#[utoipa::path(
    get, path = "/reports/utilisation", params(ReportPeriod, UtilisationOptions),
    responses((status = OK, body = UtilisationReport)),
)]
pub(super) async fn get_utilisation_report(
    member: Member<can::ReadFinance>,
    Query(period): Query<ReportPeriod>,
    Query(options): Query<UtilisationOptions>,
) -> ApiResult<Json<UtilisationReport>> {
    let instants = period.check()?.to_instants(member.time_zone);
    let mut transaction = member.begin_read().await?;
    let rows = sqlx::query!(
        r#"WITH windows AS (
             SELECT id AS event_id, status AS event_status,
                    date_part('epoch', greatest(start_at, $1)) AS start_second,
                    date_part('epoch', least(end_at, $2)) AS end_second
             FROM events WHERE start_at < $2 AND end_at > $1 AND status <> 'cancelled'),
           owned_picks AS (
             SELECT event_id, model_id, released_at, is_unused, item_count FROM pick_counts
             WHERE event_id = ANY (ARRAY(SELECT event_id FROM windows))
             UNION ALL
             -- OFFSET 0 forces a lookup by asset.
             SELECT event_id, model_id, released_at, is_unused, -1
             FROM assets, LATERAL (SELECT * FROM pick_items WHERE asset_id = assets.id OFFSET 0) AS item
             WHERE deleted_at IS NOT NULL OR status = 'lost'),
           bookings AS (
             SELECT model_id, event_id,
                    item_count * greatest(least(end_second, date_part('epoch', released_at)) - start_second, 0)
                      AS seconds
             FROM windows JOIN owned_picks USING (event_id) WHERE NOT is_unused
             UNION ALL
             SELECT model_id, event_id, (end_second - start_second) * CASE event_status
               WHEN 'closed' THEN dispatched_quantity
               ELSE greatest(picked_quantity, dispatched_quantity) END
             FROM windows JOIN pick_quantities USING (event_id)),
           usage AS (
             -- count(DISTINCT event_id) would sort every booking.
             SELECT model_id, array_agg(event_id) FILTER (WHERE seconds > 0) AS event_ids,
                    sum(seconds)::bigint::numeric AS seconds
             FROM bookings GROUP BY model_id),
           stock AS (
             SELECT id, name, name_key,
                    coalesce(bulk_quantity, warehouse_count + event_count + maintenance_count) AS unit_count
             FROM models LEFT JOIN model_asset_counts ON model_id = id)
           SELECT id AS "id!", name AS "name!", unit_count::bigint AS "unit_count!",
                  coalesce(event_ids, '{}') AS "event_ids!", coalesce(seconds, 0) AS "booked_seconds!"
           FROM stock LEFT JOIN usage ON model_id = id
           WHERE unit_count > 0
           ORDER BY name_key"#,
        instants.start,
        instants.end,
    )
    .fetch_all(&mut *transaction)
    .await?;

    let period_seconds = Decimal::from((instants.end - instants.start).num_seconds());
    let models = rows.into_iter().map(|row| {
        let available_seconds = period_seconds * Decimal::from(row.unit_count);
        ModelUtilisation {
            model_id: row.id,
            model: row.name,
            unit_count: row.unit_count,
            event_count: row.event_ids.iter().collect::<HashSet<_>>().len() as i64,
            utilisation_percent: compute_percent(row.booked_seconds, available_seconds)
                .unwrap_or_default(),
        }
    });
    let mut models: Vec<_> = models.collect();
    let model_count = models.len();
    let idle_model_count = models.iter().filter(|model| model.event_count == 0).count();
    let percent_sum = models.iter().map(|model| model.utilisation_percent).sum();
    let average_percent = compute_percent(percent_sum, Decimal::from(model_count * 100));
    match options.order.unwrap_or_default() {
        UtilisationOrder::MostUsed => models.sort_by_key(|model| -model.utilisation_percent),
        UtilisationOrder::LeastUsed => models.sort_by_key(|model| model.utilisation_percent),
    }
    models.truncate(LISTED_MODEL_COUNT);
    Ok(Json(UtilisationReport { models, model_count, idle_model_count, average_percent }))
}
