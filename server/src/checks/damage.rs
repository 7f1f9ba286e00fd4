//! Flags assets as damaged during a check.

use std::collections::HashMap;

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::presence::DeviceId;
use super::scan_set::{ScanSet, fetch_asset_facts};
use super::{CheckContext, CheckKind, Read, record_reads};
use crate::access::{Member, WriteTransaction, can};
use crate::database::collect_column;
use crate::error::ApiResult;
use crate::http::{Json, Path};
use crate::live::Topic;
use crate::movements::{Cause, Location, ScanSource, StatusChange, change_statuses};
use crate::operations::{Batch, Entry, Operation, OperationResults, Outcome, cap_at_arrival};
use crate::values::{LongText, PhotoUrl, Timestamp};

#[derive(Serialize, ToSchema)]
#[schema(as = CheckDamageReport)]
pub struct DamageReport {
    asset_id: Uuid,
    note: String,
    #[schema(required)]
    photo_url: Option<PhotoUrl>,
}

#[derive(Deserialize, ToSchema)]
pub(super) struct DamageBatchInput {
    device_id: DeviceId,
    #[schema(value_type = Vec<DamageInput>, max_items = 1000)]
    reports: Vec<Entry<DamageInput>>,
}

#[derive(Deserialize, ToSchema)]
struct DamageInput {
    id: Uuid,
    asset_id: Uuid,
    #[serde(default)]
    note: LongText,
    /// A photo that the company does not have is left out.
    photo_url: Option<PhotoUrl>,
    at: Timestamp,
}

impl Operation for DamageInput {
    fn id(&self) -> Uuid {
        self.id
    }
}

/// Sends assets to maintenance at once. A return or inventory also counts them.
///
/// An outcome is `applied`, `superseded`, `asset_not_found`, `check_cancelled`, `event_closed` or
/// `invalid`.
#[utoipa::path(post, path = "/checks/{id}/damage-reports", responses((status = OK, body = OperationResults)))]
pub(super) async fn add_check_damage_reports(
    member: Member<can::Scan>,
    Path(id): Path<Uuid>,
    Json(input): Json<DamageBatchInput>,
) -> ApiResult<Json<OperationResults>> {
    let mut transaction = member.begin_write().await?;
    let check = CheckContext::fetch_for_operator(&mut transaction, &member, id).await?;
    let (batch, reports) = Batch::begin(&mut transaction, "reports", input.reports).await?;
    if let Some(rejection) = check.get_rejection() {
        return batch.commit(transaction, vec![rejection; reports.len()]).await;
    }

    let asset_ids: Vec<_> = reports.iter().map(|report| report.asset_id).collect();
    let assets = fetch_asset_facts(&mut transaction, check, &asset_ids).await?;
    let is_countable = |report: &&DamageInput| {
        check.kind != CheckKind::Dispatch
            && assets.get(&report.asset_id).is_some_and(|asset| asset.scanned.is_expected)
    };
    let reads: Vec<_> = (reports.iter().filter(is_countable))
        .map(|report| Read {
            tag_value: "",
            asset_id: Some(report.asset_id),
            user_id: member.user_id,
            device_id: &input.device_id,
            source: ScanSource::Manual,
            via_case_id: None,
            at: cap_at_arrival(report.at),
        })
        .collect();
    record_reads(&mut transaction, check, &reads).await?;

    let changes = build_changes(&mut transaction, check, &reports, &asset_ids).await?;
    let outcomes = change_statuses(&mut transaction, &changes).await?;
    let applied_changes = (changes.iter().zip(&outcomes))
        .filter_map(|(change, &outcome)| (outcome == Outcome::Applied).then_some(change));
    save_reports(&mut transaction, check.id, applied_changes).await?;
    transaction.publish(Topic::ScanAdded, &[check.id]);
    batch.commit(transaction, outcomes).await
}

async fn build_changes(
    transaction: &mut WriteTransaction,
    check: CheckContext,
    reports: &[DamageInput],
    asset_ids: &[Uuid],
) -> ApiResult<Vec<StatusChange>> {
    let stored_scans = ScanSet::load(transaction, check.id, asset_ids).await?;
    let get_photo_id = |report: &DamageInput| report.photo_url.map(PhotoUrl::media_id);
    let photo_ids = sqlx::query_scalar!(
        "SELECT id FROM media WHERE id = ANY ($1)",
        &Vec::from_iter(reports.iter().filter_map(get_photo_id)),
    )
    .fetch_all(&mut **transaction)
    .await?;
    let changes = reports.iter().map(|report| {
        // A later read in the same check says that the asset is here, not that it is intact.
        let reported_at = cap_at_arrival(report.at);
        let scan = stored_scans.get(report.asset_id);
        let at = scan.map_or(reported_at, |scan| scan.last_read_at.max(reported_at));
        let is_counted = scan.is_some_and(|scan| scan.outcome.is_counted());
        let cause = Cause {
            check_id: Some(check.id),
            origin_event_id: check.get_returning_event_id().filter(|_| is_counted),
            note: Some(report.note.to_string()).filter(|note| !note.is_empty()),
            photo_id: get_photo_id(report).filter(|id| photo_ids.contains(id)),
            ..Cause::default()
        };
        StatusChange::new(report.asset_id, Location::MAINTENANCE, at, cause)
    });
    Ok(changes.collect())
}

/// Keeps the last report of each asset.
async fn save_reports(
    connection: &mut PgConnection,
    check_id: Uuid,
    changes: impl Iterator<Item = &StatusChange>,
) -> ApiResult<()> {
    let causes: HashMap<_, _> = changes.map(|change| (change.asset_id, &change.cause)).collect();
    let reports = Vec::from_iter(causes);
    sqlx::query!(
        "INSERT INTO check_damage_reports (check_id, asset_id, note, photo_id)
         SELECT $1, * FROM unnest($2::uuid[], $3::text[], $4::uuid[])
         ON CONFLICT (company_id, check_id, asset_id) DO UPDATE
         SET note = excluded.note, revision = excluded.revision,
             photo_id = coalesce(excluded.photo_id, check_damage_reports.photo_id)",
        check_id,
        &collect_column(&reports, |(asset_id, _)| *asset_id),
        &collect_column(&reports, |(_, cause)| cause.note.clone().unwrap_or_default()),
        collect_column(&reports, |(_, cause)| cause.photo_id) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_damage_reports(
    connection: &mut PgConnection,
    check_id: Uuid,
    after_revision: i64,
) -> ApiResult<Vec<DamageReport>> {
    let reports = sqlx::query_as!(
        DamageReport,
        r#"SELECT asset_id, note, photo_id AS "photo_url: _" FROM check_damage_reports
           WHERE check_id = $1 AND revision > $2"#,
        check_id,
        after_revision,
    )
    .fetch_all(connection)
    .await?;
    Ok(reports)
}
