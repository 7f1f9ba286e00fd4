//! Bounds the memory, threads and connections that imports and exports take from other requests.

use std::sync::Arc;
use std::time::Duration;

use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use crate::error::{ApiError, ApiResult};
use crate::language::Language;

const MAX_CONCURRENT_TASKS: usize = 2;
const START_TIMEOUT: Duration = Duration::from_secs(30);

#[derive(Clone)]
pub struct FileTaskLimit(Arc<Semaphore>);

impl Default for FileTaskLimit {
    fn default() -> Self {
        Self(Arc::new(Semaphore::new(MAX_CONCURRENT_TASKS)))
    }
}

impl FileTaskLimit {
    pub async fn start_task(&self) -> ApiResult<FileTask> {
        match tokio::time::timeout(START_TIMEOUT, Arc::clone(&self.0).acquire_owned()).await {
            Ok(Ok(permit)) => Ok(FileTask(Arc::new(permit))),
            _ => Err(ApiError::Unavailable),
        }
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
