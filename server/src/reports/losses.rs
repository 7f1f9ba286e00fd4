use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ReportPeriod;
use crate::access::{Member, can};
use crate::error::ApiResult;
use crate::http::{Json, Query};
use crate::values::Money;

const LISTED_EVENT_COUNT: usize = 50;

#[derive(Serialize, ToSchema)]
struct LossFigures {
    /// Units that were marked as lost at the event and have not been found.
    lost_count: i64,
    /// Units that are still out after the event was returned.
    missing_count: i64,
    /// Units that went from the event to maintenance.
    damaged_count: i64,
    /// The replacement value of the lost and missing units whose model has one.
    value: Money,
}

#[derive(Serialize, ToSchema)]
struct EventLosses {
    event_id: Uuid,
    name: String,
    client_name: String,
    start_at: DateTime<Utc>,
    #[serde(flatten)]
    figures: LossFigures,
}

#[derive(Serialize, ToSchema)]
pub(super) struct LossReport {
    /// The 50 events with the most affected units.
    events: Vec<EventLosses>,
    /// The events with an affected unit.
    event_count: usize,
    total: LossFigures,
}

/// Covers the events that start in the period.
#[utoipa::path(get, path = "/reports/losses", params(ReportPeriod), responses((status = OK, body = LossReport)))]
pub(super) async fn get_loss_report(
    member: Member<can::ReadFinance>,
    Query(period): Query<ReportPeriod>,
) -> ApiResult<Json<LossReport>> {
    let instants = period.check()?.to_instants(member.time_zone);
    let mut transaction = member.begin_read().await?;
    let rows = sqlx::query!(
        r#"WITH period_events AS (
             SELECT id AS event_id, status = 'returned' AS is_returned FROM events
             WHERE start_at >= $1 AND start_at < $2),
           entries AS (
             SELECT DISTINCT event_id, asset_id, type FROM asset_history entry
             JOIN period_events USING (event_id)
             WHERE type IN ('lost', 'maintenance_in') AND NOT is_superseded
               AND (type <> 'lost' OR NOT EXISTS (
                 SELECT FROM asset_history later
                 WHERE later.asset_id = entry.asset_id AND later.id > entry.id AND NOT later.is_superseded
                   AND later.type IN ('found', 'moved', 'dispatched', 'returned', 'maintenance_in')))),
           units AS (
             SELECT event_id, model_id, (type = 'lost')::integer AS lost, 0 AS missing,
                    (type = 'maintenance_in')::integer AS damaged
             FROM entries JOIN assets ON assets.id = asset_id
             UNION ALL
             SELECT event_id, model_id, 0, 1, 0
             FROM period_events JOIN assets ON current_event_id = event_id WHERE is_returned
             UNION ALL
             SELECT event_id, model_id, lost_quantity,
                    CASE WHEN is_returned THEN greatest(out_quantity, 0) ELSE 0 END, 0
             FROM period_events JOIN pick_quantities USING (event_id))
           SELECT events.id, events.name, clients.name AS client_name, start_at,
                  sum(lost) AS "lost_count!", sum(missing) AS "missing_count!",
                  sum(damaged) AS "damaged_count!",
                  coalesce(sum((lost + missing) * replacement_value), 0) AS "value!"
           FROM units
           JOIN models ON models.id = model_id
           JOIN events ON events.id = event_id
           JOIN clients ON clients.id = client_id
           WHERE lost + missing + damaged > 0
           GROUP BY events.id, events.name, clients.name, start_at
           ORDER BY sum(lost + missing + damaged) DESC, start_at DESC"#,
        instants.start,
        instants.end,
    )
    .fetch_all(&mut *transaction)
    .await?;

    let total = LossFigures {
        lost_count: rows.iter().map(|row| row.lost_count).sum(),
        missing_count: rows.iter().map(|row| row.missing_count).sum(),
        damaged_count: rows.iter().map(|row| row.damaged_count).sum(),
        value: member.currency.round(rows.iter().map(|row| row.value).sum()),
    };
    let event_count = rows.len();
    let events = rows.into_iter().take(LISTED_EVENT_COUNT).map(|row| EventLosses {
        event_id: row.id,
        name: row.name,
        client_name: row.client_name,
        start_at: row.start_at,
        figures: LossFigures {
            lost_count: row.lost_count,
            missing_count: row.missing_count,
            damaged_count: row.damaged_count,
            value: member.currency.round(row.value),
        },
    });
    Ok(Json(LossReport { events: events.collect(), event_count, total }))
}
