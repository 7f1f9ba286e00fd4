//! Transactions in which the policies show one company's rows, so SQL does not name `company_id`.

use std::ops::{Deref, DerefMut};

use serde::Serialize;
use sqlx::{AssertSqlSafe, PgConnection, PgPool, PgTransaction};
use tokio::sync::OwnedMutexGuard;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Member;
use super::idempotency::ClaimedKey;
use crate::error::{ApiError, ApiResult};
use crate::http::Json;
use crate::live::{Change, Topic};
use crate::state::AppState;

/// Reads one snapshot of the database. It ends when it is dropped.
pub type ReadTransaction = PgTransaction<'static>;

/// Takes one round trip. The interpolated values are UUIDs, which cannot contain a quote.
pub async fn begin_as_member(
    pool: &PgPool,
    begin: &'static str,
    company_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<PgTransaction<'static>> {
    let sql = format!("{begin}; SELECT set_request_member('{company_id}', '{user_id}')");
    pool.begin_with(AssertSqlSafe(sql)).await
}

impl<P> Member<P> {
    pub async fn begin_read(&self) -> ApiResult<ReadTransaction> {
        let begin = "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY";
        Ok(begin_as_member(&self.state.pool, begin, self.company_id, self.user_id).await?)
    }

    /// For rows that carry no revision, which need not wait for the company's write lock.
    pub async fn begin_unlocked_write(&self) -> sqlx::Result<PgTransaction<'static>> {
        begin_as_member(&self.state.pool, "BEGIN", self.company_id, self.user_id).await
    }

    pub async fn begin_write(&self) -> ApiResult<WriteTransaction> {
        WriteTransaction::begin(&self.state, self.company_id, self.user_id).await
    }

    /// Begins a write that honours `Idempotency-Key`. The response is stored, so a route that
    /// returns a secret uses [`Self::begin_write`].
    pub async fn begin_create(
        &self,
        body: &(impl Serialize + Sync),
    ) -> ApiResult<WriteTransaction> {
        let mut transaction = self.begin_write().await?;
        if let Some(key) = &self.idempotency_key {
            transaction.claimed_key = Some(key.claim(&mut transaction, body).await?);
        }
        Ok(transaction)
    }
}

/// The response to a write that returns no record.
#[derive(Serialize, ToSchema)]
pub struct WriteResult {
    pub revision: i64,
}

/// Holds the company's write lock, so what it reads cannot change before it commits.
/// Dropping it rolls back.
pub struct WriteTransaction {
    /// The value of `get_write_revision()`, which every changed row carries.
    pub revision: i64,
    transaction: PgTransaction<'static>,
    company_id: Uuid,
    user_id: Uuid,
    changes: Vec<Change>,
    claimed_key: Option<ClaimedKey>,
    state: AppState,
    _lock: OwnedMutexGuard<()>,
}

impl WriteTransaction {
    /// For a caller that is not a [`Member`] extractor. `user_id` must be an active member.
    pub async fn begin(state: &AppState, company_id: Uuid, user_id: Uuid) -> ApiResult<Self> {
        let lock = state.write_locks.acquire(company_id).await?;
        let mut transaction = state.pool.begin().await?;
        let revision =
            sqlx::query_scalar!("SELECT begin_company_write($1, $2)", company_id, user_id)
                .fetch_one(&mut *transaction)
                .await?
                .ok_or(ApiError::NotFound)?;
        Ok(Self {
            revision,
            transaction,
            company_id,
            user_id,
            changes: Vec::new(),
            claimed_key: None,
            state: state.clone(),
            _lock: lock,
        })
    }

    /// Tells the company's devices after the commit that the records `ids` changed.
    pub fn publish(&mut self, topic: Topic, ids: &[Uuid]) {
        self.changes.push(Change::new(topic, self.revision, ids));
    }

    pub async fn commit<T: Serialize + Sync>(mut self, response: T) -> ApiResult<Json<T>> {
        if let Some(key) = &self.claimed_key {
            key.store_response(&mut self.transaction, &response).await?;
        }
        self.transaction.commit().await?;
        if self.changes.iter().any(|change| change.topic == Topic::AssetUpdated) {
            self.state.search_indexer.request_update(self.company_id, self.user_id);
        }
        for change in self.changes {
            self.state.hub.publish(self.company_id, change);
        }
        self.state.statistics_refresher.request_refresh();
        Ok(Json(response))
    }

    pub async fn commit_without_record(self) -> ApiResult<Json<WriteResult>> {
        let revision = self.revision;
        self.commit(WriteResult { revision }).await
    }
}

impl Deref for WriteTransaction {
    type Target = PgConnection;

    fn deref(&self) -> &PgConnection {
        &self.transaction
    }
}

impl DerefMut for WriteTransaction {
    fn deref_mut(&mut self) -> &mut PgConnection {
        &mut self.transaction
    }
}
