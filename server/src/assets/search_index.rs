//! Updates the trigram index of assets after a write. A search is correct without it, only slower.

use std::collections::HashMap;
use std::mem;
use std::sync::{Arc, Mutex, MutexGuard};
use std::time::Duration;

use sqlx::PgPool;
use tokio::sync::Notify;
use tokio::time::timeout;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use crate::access::begin_as_member;

/// Companies take turns after this many assets, so that an import does not delay the others.
const CHUNK_SIZE: i32 = 2000;
/// An update waits for a pause of this length, so that it does not compete with a burst of writes.
const WRITE_PAUSE: Duration = Duration::from_millis(200);
const MAX_UPDATE_DELAY: Duration = Duration::from_secs(5);

#[derive(Default)]
pub struct SearchIndexer {
    /// For each company with changes, the member as whom they are indexed.
    user_ids_by_company_id: Mutex<HashMap<Uuid, Uuid>>,
    requests: Notify,
}

impl SearchIndexer {
    pub fn start(pool: &PgPool, shutdown: &CancellationToken) -> Arc<Self> {
        let indexer = Arc::<Self>::default();
        let updating = Arc::clone(&indexer).update_on_request(pool.clone());
        tokio::spawn(shutdown.clone().run_until_cancelled_owned(updating));
        indexer
    }

    pub fn request_update(&self, company_id: Uuid, user_id: Uuid) {
        self.lock_pending().insert(company_id, user_id);
        self.requests.notify_one();
    }

    fn lock_pending(&self) -> MutexGuard<'_, HashMap<Uuid, Uuid>> {
        self.user_ids_by_company_id.lock().expect("the company map is not poisoned")
    }

    async fn update_on_request(self: Arc<Self>, pool: PgPool) {
        loop {
            self.requests.notified().await;
            timeout(MAX_UPDATE_DELAY, self.wait_for_write_pause()).await.ok();
            while self.index_pending_companies(&pool).await {}
        }
    }

    async fn wait_for_write_pause(&self) {
        while timeout(WRITE_PAUSE, self.requests.notified()).await.is_ok() {}
    }

    /// Indexes one chunk for each company, and returns whether one of them has more.
    async fn index_pending_companies(&self, pool: &PgPool) -> bool {
        let pending = mem::take(&mut *self.lock_pending());
        let mut has_more = false;
        for (company_id, user_id) in pending {
            match index_chunk(pool, company_id, user_id).await {
                Ok(CHUNK_SIZE) => {
                    self.lock_pending().entry(company_id).or_insert(user_id);
                    has_more = true;
                }
                Ok(_) => {}
                Err(error) => tracing::warn!(%error, %company_id, "cannot update the search index"),
            }
        }
        has_more
    }
}

/// Returns the number of changed assets that it has read.
async fn index_chunk(pool: &PgPool, company_id: Uuid, user_id: Uuid) -> sqlx::Result<i32> {
    let mut transaction = begin_as_member(pool, "BEGIN", company_id, user_id).await?;
    let query = sqlx::query_scalar!(r#"SELECT index_asset_changes($1) AS "count!""#, CHUNK_SIZE);
    let asset_count = query.fetch_one(&mut *transaction).await?;
    transaction.commit().await?;
    Ok(asset_count)
}
