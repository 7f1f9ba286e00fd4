//! Bounds the memory, threads and connections that imports and exports take from other requests.

use std::sync::Arc;
use std::time::Duration;

use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use crate::error::{ApiError, ApiResult};
use crate::language::Language;

const MAX_CONCURRENT_TASKS: usize = 2;
/// An upload holds its file in memory from its first byte, long before it needs a thread.
const MAX_CONCURRENT_UPLOADS: usize = 8;
const START_TIMEOUT: Duration = Duration::from_secs(30);

#[derive(Clone)]
pub struct FileTaskLimit {
    tasks: Arc<Semaphore>,
    uploads: Arc<Semaphore>,
}

impl Default for FileTaskLimit {
    fn default() -> Self {
        Self {
            tasks: Arc::new(Semaphore::new(MAX_CONCURRENT_TASKS)),
            uploads: Arc::new(Semaphore::new(MAX_CONCURRENT_UPLOADS)),
        }
    }
}

impl FileTaskLimit {
    pub async fn start_task(&self) -> ApiResult<FileTask> {
        Ok(FileTask(Arc::new(acquire_permit(&self.tasks).await?)))
    }

    pub async fn start_upload(&self) -> ApiResult<OwnedSemaphorePermit> {
        acquire_permit(&self.uploads).await
    }
}

async fn acquire_permit(semaphore: &Arc<Semaphore>) -> ApiResult<OwnedSemaphorePermit> {
    match tokio::time::timeout(START_TIMEOUT, Arc::clone(semaphore).acquire_owned()).await {
        Ok(Ok(permit)) => Ok(permit),
        _ => Err(ApiError::Unavailable),
    }
}

/// Counts against the limit until it is dropped and its blocking work has ended.
pub struct FileTask(Arc<OwnedSemaphorePermit>);

impl FileTask {
    /// Runs `work` on a blocking thread, in the language of the request.
    pub async fn run_blocking<T: Send + 'static>(
        &self,
        work: impl FnOnce() -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let language = Language::current();
        // Cancelling the request does not stop the thread, so the thread shares the permit.
        let permit = Arc::clone(&self.0);
        let thread = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            language.scope(work)
        });
        thread.await.map_err(anyhow::Error::from)?
    }
}
