//! The scans of one check that a request touches: loaded once, changed in memory, saved once.

use std::collections::{BTreeSet, HashMap};

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::CheckContext;
use super::classify::ScannedAsset;
use crate::access::WriteTransaction;
use crate::assets::{AssetStatus, build_code_key};
use crate::database::collect_column;
use crate::error::ApiResult;
use crate::live::Topic;
use crate::movements::ScanSource;
use crate::operations::Outcome;

/// A way to settle a scan that was not counted.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
#[schema(as = ScanResolution)]
pub enum Resolution {
    /// Replace a missing unit of the same model on the pick list.
    Swap,
    /// Add the asset to the pick list.
    Add,
    /// Count an asset that the check has come to expect since the scan.
    Count,
    /// Return the asset from another event, and count it for this dispatch.
    Transfer,
    ReturnFromEvent,
    /// Record a lost asset, or one that is recorded as out, as in the warehouse.
    Found,
    /// Link an unknown tag to an asset.
    Assign,
}

#[derive(Clone)]
pub struct StoredScan {
    pub item_id: Uuid,
    pub asset_id: Option<Uuid>,
    pub tag_value: String,
    pub outcome: Outcome,
    pub resolution: Option<Resolution>,
    pub user_id: Uuid,
    pub device_id: String,
    pub source: ScanSource,
    pub via_case_id: Option<Uuid>,
    pub at: DateTime<Utc>,
    pub last_read_at: DateTime<Utc>,
    pub revision: i64,
}

/// Returns the key of `check_scans`.
pub fn build_item_id(asset_id: Option<Uuid>, tag_value: &str) -> Uuid {
    asset_id.unwrap_or_else(|| {
        let hash = Sha256::digest(build_code_key(tag_value));
        Uuid::from_slice(&hash[..16]).expect("a UUID has 16 bytes")
    })
}

pub struct ScanSet {
    check_id: Uuid,
    revision: i64,
    scans: HashMap<Uuid, StoredScan>,
    dirty_ids: BTreeSet<Uuid>,
}

impl ScanSet {
    pub async fn load(
        transaction: &mut WriteTransaction,
        check_id: Uuid,
        item_ids: &[Uuid],
    ) -> ApiResult<Self> {
        let scans = fetch_scans(transaction, check_id, item_ids).await?;
        Ok(Self {
            check_id,
            revision: transaction.revision,
            scans: scans.into_iter().map(|scan| (scan.item_id, scan)).collect(),
            dirty_ids: BTreeSet::new(),
        })
    }

    pub fn get(&self, item_id: Uuid) -> Option<&StoredScan> {
        self.scans.get(&item_id)
    }

    /// Stores `scan` under the write's revision, so that devices load it.
    pub fn put(&mut self, scan: StoredScan) {
        self.dirty_ids.insert(scan.item_id);
        self.scans.insert(scan.item_id, StoredScan { revision: self.revision, ..scan });
    }

    /// Records a repeated read, and returns whether it is the latest. Devices do not load it.
    pub fn advance_last_read(&mut self, item_id: Uuid, at: DateTime<Utc>) -> bool {
        let Some(scan) = self.scans.get_mut(&item_id).filter(|scan| scan.last_read_at < at) else {
            return false;
        };
        scan.last_read_at = at;
        self.dirty_ids.insert(item_id);
        true
    }

    pub async fn save(self, transaction: &mut WriteTransaction) -> ApiResult<()> {
        let scans: Vec<_> = self.dirty_ids.iter().map(|id| &self.scans[id]).collect();
        sqlx::query!(
            "INSERT INTO check_scans (check_id, item_id, asset_id, tag_value, outcome, resolution, user_id,
                                      device_id, source, via_case_id, at, last_read_at, revision)
             SELECT $1, * FROM unnest($2::uuid[], $3::uuid[], $4::text[], $5::text[], $6::text[], $7::uuid[],
               $8::text[], $9::text[], $10::uuid[], $11::timestamptz[], $12::timestamptz[], $13::bigint[])
             ON CONFLICT (company_id, check_id, item_id) DO UPDATE
             SET tag_value = excluded.tag_value, outcome = excluded.outcome,
                 resolution = excluded.resolution, user_id = excluded.user_id,
                 device_id = excluded.device_id, source = excluded.source,
                 via_case_id = excluded.via_case_id, at = excluded.at,
                 last_read_at = excluded.last_read_at, revision = excluded.revision",
            self.check_id,
            &collect_column(&scans, |scan| scan.item_id),
            collect_column(&scans, |scan| scan.asset_id) as _,
            collect_column(&scans, |scan| scan.tag_value.as_str()) as _,
            collect_column(&scans, |scan| scan.outcome) as _,
            collect_column(&scans, |scan| scan.resolution) as _,
            &collect_column(&scans, |scan| scan.user_id),
            collect_column(&scans, |scan| scan.device_id.as_str()) as _,
            collect_column(&scans, |scan| scan.source) as _,
            collect_column(&scans, |scan| scan.via_case_id) as _,
            &collect_column(&scans, |scan| scan.at),
            &collect_column(&scans, |scan| scan.last_read_at),
            &collect_column(&scans, |scan| scan.revision),
        )
        .execute(&mut **transaction)
        .await?;
        if scans.iter().any(|scan| scan.revision == self.revision) {
            transaction.publish(Topic::ScanAdded, &[self.check_id]);
        }
        Ok(())
    }
}

async fn fetch_scans(
    connection: &mut PgConnection,
    check_id: Uuid,
    item_ids: &[Uuid],
) -> ApiResult<Vec<StoredScan>> {
    if item_ids.is_empty() {
        return Ok(Vec::new());
    }
    let scans = sqlx::query_as!(
        StoredScan,
        r#"SELECT item_id, asset_id, tag_value, outcome AS "outcome: _", resolution AS "resolution: _",
                  user_id, device_id, source AS "source: _", via_case_id, at, last_read_at, revision
           FROM (SELECT DISTINCT unnest((SELECT $2::uuid[])) AS id) AS requested,
           LATERAL (SELECT * FROM check_scans WHERE check_id = $1 AND item_id = requested.id LIMIT 1) AS scan"#,
        check_id,
        item_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(scans)
}

#[derive(Clone, Copy)]
pub struct AssetFacts {
    pub scanned: ScannedAsset,
    pub observed_at: Option<DateTime<Utc>>,
    /// The check has stored a scan of the asset, counted or not.
    pub has_scan: bool,
}

/// Returns what `check` knows about each of `asset_ids` that exists.
pub async fn fetch_asset_facts(
    connection: &mut PgConnection,
    check: CheckContext,
    asset_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, AssetFacts>> {
    if asset_ids.is_empty() {
        return Ok(HashMap::new());
    }
    let rows = sqlx::query!(
        r#"SELECT id, status AS "status: AssetStatus", status_observed_at,
                  (current_event_id = $3) IS TRUE AS "is_at_check_event!",
                  (SELECT is_expected FROM check_items WHERE check_id = $2 AND asset_id = assets.id)
                    IS TRUE AS "is_expected!",
                  (SELECT true FROM check_scans WHERE check_id = $2 AND item_id = assets.id)
                    IS TRUE AS "has_scan!"
           FROM assets WHERE id = ANY ((SELECT $1::uuid[])::uuid[]) AND deleted_at IS NULL"#,
        asset_ids,
        check.id,
        check.event_id,
    )
    .fetch_all(connection)
    .await?;
    let facts = rows.into_iter().map(|row| {
        let scanned = ScannedAsset {
            status: row.status,
            is_at_check_event: row.is_at_check_event,
            is_expected: row.is_expected,
        };
        let observed_at = row.status_observed_at;
        (row.id, AssetFacts { scanned, observed_at, has_scan: row.has_scan })
    });
    Ok(facts.collect())
}
