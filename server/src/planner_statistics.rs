//! Keeps PostgreSQL's planner statistics in step with tables that grow faster than autovacuum runs.

use std::sync::Arc;
use std::time::Duration;

use sqlx::{PgExecutor, PgPool};
use tokio::sync::Notify;
use tokio_util::sync::CancellationToken;

const MIN_REFRESH_INTERVAL: Duration = Duration::from_millis(200);

/// Refreshes the statistics in the background, so that no request waits for `ANALYZE`.
#[derive(Clone)]
pub struct StatisticsRefresher(Arc<Notify>);

impl StatisticsRefresher {
    pub fn start(pool: &PgPool, shutdown: &CancellationToken) -> Self {
        let requests = Arc::new(Notify::new());
        let refreshing = refresh_on_request(pool.clone(), Arc::clone(&requests));
        tokio::spawn(shutdown.clone().run_until_cancelled_owned(refreshing));
        Self(requests)
    }

    pub fn request_refresh(&self) {
        self.0.notify_one();
    }
}

/// Analyses the tables that have doubled in size. In a transaction, it sees that one's new rows.
pub async fn refresh_statistics(executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM refresh_planner_statistics()").execute(executor).await?;
    Ok(())
}

async fn refresh_on_request(pool: PgPool, requests: Arc<Notify>) {
    loop {
        requests.notified().await;
        if let Err(error) = refresh_statistics(&pool).await {
            tracing::warn!(%error, "cannot refresh the planner statistics");
        }
        tokio::time::sleep(MIN_REFRESH_INTERVAL).await;
    }
}
