//! Operations from a device's queue. Each has a client-made id and its own outcome, so a retry acts
//! once and one bad entry does not fail its batch.

use std::collections::{HashMap, HashSet};

use chrono::{DateTime, SubsecRound, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::WriteTransaction;
use crate::database::collect_column;
use crate::error::ApiResult;
use crate::http::Json;
use crate::values::{Timestamp, ensure_max_items};

const MAX_OPERATIONS_PER_BATCH: usize = 1000;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
#[schema(as = OperationOutcome)]
pub enum Outcome {
    /// A move, undo, bulk count or damage report took effect.
    Applied,
    /// The asset has a newer observation, or was read again after the undo.
    Superseded,
    Counted,
    /// Counted after the check was finished.
    Late,
    NotOnList,
    /// At dispatch: an earlier dispatch or a move took the asset to this event.
    AlreadyDispatched,
    /// Recorded as out, at an event that is not the check's.
    AtOtherEvent,
    InMaintenance,
    /// At return: recorded as in the warehouse.
    InWarehouse,
    Lost,
    /// At inventory: in the warehouse, but outside the folder.
    OutOfScope,
    UnknownTag,
    /// At dispatch: counted, then taken off the pick list or moved elsewhere.
    CountRevoked,
    /// Settled by a resolution that does not count the asset in this check.
    Resolved,
    /// The scan was undone, or is older than an undo.
    Undone,
    CheckCancelled,
    CheckFinished,
    /// The event is closed or cancelled.
    EventClosed,
    EventNotFound,
    AssetNotFound,
    Forbidden,
    /// A field of the entry is missing or out of range.
    Invalid,
}

impl Outcome {
    pub fn is_counted(self) -> bool {
        matches!(self, Self::Counted | Self::Late)
    }
}

/// One element of a batch. In the OpenAPI document a list of them is declared as a list of `T`.
#[derive(Deserialize)]
#[serde(untagged, expecting = "an object whose id is a UUID")]
pub enum Entry<T> {
    Valid(T),
    Invalid { id: Uuid },
}

pub trait Operation {
    fn id(&self) -> Uuid;
}

impl<T: Operation> Entry<T> {
    fn id(&self) -> Uuid {
        match self {
            Self::Valid(operation) => operation.id(),
            Self::Invalid { id } => *id,
        }
    }
}

#[derive(Clone, Copy, Serialize, ToSchema)]
pub struct OperationResult {
    id: Uuid,
    outcome: Outcome,
    /// The check had already read this asset or tag, with the same outcome.
    duplicate: bool,
}

#[derive(Serialize, ToSchema)]
pub struct OperationResults {
    /// In the order of the request.
    results: Vec<OperationResult>,
    revision: i64,
}

/// The bookkeeping of one request: which entries were answered before, and which are new.
pub struct Batch {
    requested_ids: Vec<Uuid>,
    new_ids: Vec<Uuid>,
    results: HashMap<Uuid, OperationResult>,
}

impl Batch {
    /// Returns the valid operations of the list `field` that have no stored result, in order.
    pub async fn begin<T: Operation>(
        transaction: &mut WriteTransaction,
        field: &str,
        entries: Vec<Entry<T>>,
    ) -> ApiResult<(Self, Vec<T>)> {
        ensure_max_items(field, &entries, MAX_OPERATIONS_PER_BATCH)?;
        let requested_ids: Vec<_> = entries.iter().map(Entry::id).collect();
        let stored_results = sqlx::query_as!(
            OperationResult,
            r#"SELECT id, outcome AS "outcome: _", duplicate FROM operation_results
               WHERE id = ANY ((SELECT $1::uuid[])::uuid[])"#,
            &requested_ids,
        )
        .fetch_all(&mut **transaction)
        .await?;
        let mut results: HashMap<_, _> =
            stored_results.into_iter().map(|result| (result.id, result)).collect();

        let mut seen_ids: HashSet<_> = results.keys().copied().collect();
        let (mut new_ids, mut operations) = (Vec::new(), Vec::new());
        for entry in entries.into_iter().filter(|entry| seen_ids.insert(entry.id())) {
            let id = entry.id();
            if let Entry::Valid(operation) = entry {
                new_ids.push(id);
                operations.push(operation);
            } else {
                let outcome = Outcome::Invalid;
                results.insert(id, OperationResult { id, outcome, duplicate: false });
            }
        }
        Ok((Self { requested_ids, new_ids, results }, operations))
    }

    /// Stores `classifications`, one for each operation that [`Self::begin`] returned, and commits.
    pub async fn commit(
        mut self,
        mut transaction: WriteTransaction,
        classifications: Vec<impl Into<Classification>>,
    ) -> ApiResult<Json<OperationResults>> {
        let new_results: Vec<_> = (self.new_ids.iter().zip(classifications))
            .map(|(&id, classification)| {
                let Classification { outcome, duplicate } = classification.into();
                OperationResult { id, outcome, duplicate }
            })
            .collect();
        sqlx::query!(
            "INSERT INTO operation_results (id, outcome, duplicate)
             SELECT * FROM unnest($1::uuid[], $2::text[], $3::boolean[])",
            &collect_column(&new_results, |result| result.id),
            collect_column(&new_results, |result| result.outcome) as _,
            &collect_column(&new_results, |result| result.duplicate),
        )
        .execute(&mut *transaction)
        .await?;
        self.results.extend(new_results.into_iter().map(|result| (result.id, result)));
        let results = self.requested_ids.iter().map(|id| self.results[id]).collect();
        let revision = transaction.revision;
        transaction.commit(OperationResults { results, revision }).await
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
pub struct Classification {
    pub outcome: Outcome,
    pub duplicate: bool,
}

impl From<Outcome> for Classification {
    fn from(outcome: Outcome) -> Self {
        Self { outcome, duplicate: false }
    }
}

/// Returns the current time at the precision that PostgreSQL stores.
pub fn get_current_time() -> DateTime<Utc> {
    Utc::now().trunc_subsecs(6)
}

/// Caps `at`, so that a device whose clock is ahead cannot override later changes.
pub fn cap_at_arrival(at: Timestamp) -> DateTime<Utc> {
    at.get().min(get_current_time())
}
