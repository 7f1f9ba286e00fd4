//! What a check does to assets and to its event.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::types::Json;
use uuid::Uuid;

use super::{CheckContext, CheckKind};
use crate::access::WriteTransaction;
use crate::error::ApiResult;
use crate::live::Topic;
use crate::movements::{Cause, Location, ScanSource, StatusChange, change_statuses};
use crate::operations::Outcome;

/// Records that warehouse assets were seen, so that an older queued scan cannot send them out.
/// An inventory skips what an open dispatch has counted, because that is still on the dock.
pub async fn advance_observations(
    transaction: &mut WriteTransaction,
    kind: CheckKind,
    observations: &HashMap<Uuid, DateTime<Utc>>,
) -> ApiResult<()> {
    if observations.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "UPDATE assets
         SET status_observed_at = greatest(status_observed_at, ($2::jsonb ->> id::text)::timestamptz)
         WHERE id = ANY ($1) AND NOT ($3 AND id IN (SELECT asset_id FROM dock_assets))",
        &Vec::from_iter(observations.keys().copied()),
        Json(observations) as _,
        kind == CheckKind::Inventory,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

/// Moves the counted assets of a finished check, each at the time of its latest read.
/// `late_ids` restricts this to assets that were read after finishing.
pub async fn apply_counted_scans(
    transaction: &mut WriteTransaction,
    check: CheckContext,
    late_ids: Option<&[Uuid]>,
) -> ApiResult<()> {
    if let Some(late_ids) = late_ids {
        sqlx::query!(
            "INSERT INTO check_items (check_id, asset_id) SELECT DISTINCT $1::uuid, unnest($2::uuid[])
             ON CONFLICT (company_id, check_id, asset_id) DO UPDATE
             SET is_expected = true, revision = excluded.revision WHERE NOT check_items.is_expected",
            check.id,
            late_ids,
        )
        .execute(&mut **transaction)
        .await?;
    }
    let target = match (check.kind, check.event_id) {
        (CheckKind::Dispatch, Some(event_id)) => Location::at_event(event_id),
        (CheckKind::Return, _) => Location::WAREHOUSE,
        _ => return Ok(()),
    };
    let scans = sqlx::query!(
        r#"SELECT item_id, user_id, source AS "source: ScanSource", via_case_id, last_read_at
           FROM check_scans
           WHERE check_id = $1 AND is_counted AND ($2::uuid[] IS NULL OR item_id = ANY ($2))"#,
        check.id,
        late_ids,
    )
    .fetch_all(&mut **transaction)
    .await?;
    let changes: Vec<_> = scans
        .iter()
        .map(|scan| {
            let cause = Cause {
                user_id: Some(scan.user_id),
                check_id: Some(check.id),
                origin_event_id: check.get_returning_event_id(),
                case_id: scan.via_case_id,
                source: Some(scan.source),
                ..Cause::default()
            };
            StatusChange::new(scan.item_id, target, scan.last_read_at, cause)
        })
        .collect();
    let outcomes = change_statuses(transaction, &changes).await?;

    let superseded_ids: Vec<_> = (scans.iter().zip(outcomes))
        .filter(|(_, outcome)| *outcome == Outcome::Superseded)
        .map(|(scan, _)| scan.item_id)
        .collect();
    if check.kind == CheckKind::Dispatch && !superseded_ids.is_empty() {
        flag_superseded_scans(transaction, check, &superseded_ids).await?;
    }
    Ok(())
}

/// Flags the assets that a dispatch counted but never sent out, for its report.
async fn flag_superseded_scans(
    transaction: &mut WriteTransaction,
    check: CheckContext,
    asset_ids: &[Uuid],
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE check_scans SET is_superseded = true
         WHERE check_id = $1 AND item_id = ANY ($2) AND NOT EXISTS (
           SELECT FROM asset_history WHERE asset_id = item_id AND check_id = $1
             AND event_id = $3 AND NOT asset_history.is_superseded)
           AND (SELECT current_event_id IS DISTINCT FROM $3 FROM assets WHERE id = item_id)",
        check.id,
        asset_ids,
        check.event_id,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

/// Stores the counts of a finished check and advances the status of its event.
pub async fn update_totals(
    transaction: &mut WriteTransaction,
    check: CheckContext,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE checks SET revision = get_write_revision(),
           final_expected_count = (SELECT count(*) FROM check_items WHERE check_id = $1 AND is_expected),
           final_checked_count = (SELECT count(*) FROM check_scans WHERE check_id = $1 AND is_counted)
         WHERE id = $1",
        check.id,
    )
    .execute(&mut **transaction)
    .await?;
    transaction.publish(Topic::CheckUpdated, &[check.id]);

    let changed_event_id = sqlx::query_scalar!(
        "WITH stock AS (
           SELECT EXISTS (SELECT FROM assets WHERE current_event_id = $1)
               OR EXISTS (SELECT FROM pick_quantities WHERE event_id = $1 AND out_quantity > 0) AS is_out)
         UPDATE events SET revision = get_write_revision(),
           status = CASE $2::text WHEN 'dispatch' THEN 'dispatched' ELSE 'returned' END
         FROM stock
         WHERE id = $1 AND CASE $2::text
           WHEN 'dispatch' THEN status = 'planned' OR (status = 'returned' AND is_out AND end_at > now())
           ELSE (NOT is_out OR end_at <= now()) AND (status = 'dispatched'
             OR (status = 'planned' AND (SELECT final_checked_count > 0 FROM checks WHERE id = $3)))
           END
         RETURNING id",
        check.event_id,
        check.kind as _,
        check.id,
    )
    .fetch_optional(&mut **transaction)
    .await?;
    if let Some(event_id) = changed_event_id {
        transaction.publish(Topic::EventUpdated, &[event_id]);
    }
    Ok(())
}
