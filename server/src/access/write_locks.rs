use std::collections::HashMap;
use std::sync::{Arc, Mutex, Weak};
use std::time::Duration;

use tokio::sync::{Mutex as AsyncMutex, OwnedMutexGuard};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(2);

/// Queues each company's writers before they take a connection. Waiting on the row lock alone
/// would let one company fill the pool and delay the others.
#[derive(Default)]
pub struct WriteLocks(Mutex<HashMap<Uuid, Weak<AsyncMutex<()>>>>);

impl WriteLocks {
    pub async fn acquire(&self, company_id: Uuid) -> ApiResult<OwnedMutexGuard<()>> {
        tokio::time::timeout(ACQUIRE_TIMEOUT, self.get_lock(company_id).lock_owned())
            .await
            .map_err(|_| ApiError::Unavailable)
    }

    fn get_lock(&self, company_id: Uuid) -> Arc<AsyncMutex<()>> {
        let mut locks = self.0.lock().expect("the lock map is not poisoned");
        locks.retain(|_, lock| lock.strong_count() > 0);
        locks.get(&company_id).and_then(Weak::upgrade).unwrap_or_else(|| {
            let lock = Arc::default();
            locks.insert(company_id, Arc::downgrade(&lock));
            lock
        })
    }
}
