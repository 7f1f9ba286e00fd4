//! Scheduled work. Every instance runs it; the SQL keeps two instances from doing the same work.

use sqlx::PgPool;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::state::AppState;

// The first field is the second.
const MAIL_RETRY_SCHEDULE: &str = "*/30 * * * * *";
const CLEANUP_SCHEDULE: &str = "0 17 * * * *";

/// Runs the jobs until `state.shutdown` is cancelled.
pub async fn start_jobs(state: &AppState) -> anyhow::Result<()> {
    let (mailer, pool) = (state.mailer.clone(), state.pool.clone());
    let mail_retry = Job::new(MAIL_RETRY_SCHEDULE, move |_, _| mailer.request_delivery())?;
    let cleanup = Job::new_async(CLEANUP_SCHEDULE, move |_, _| {
        let pool = pool.clone();
        Box::pin(async move {
            if let Err(error) = delete_expired_records(&pool).await {
                tracing::warn!(%error, "cannot delete expired records");
            }
        })
    })?;

    let mut scheduler = JobScheduler::new().await?;
    scheduler.add(mail_retry).await?;
    scheduler.add(cleanup).await?;
    scheduler.start().await?;
    let shutdown = state.shutdown.clone();
    tokio::spawn(async move {
        shutdown.cancelled().await;
        if let Err(error) = scheduler.shutdown().await {
            tracing::warn!(%error, "cannot stop the job scheduler");
        }
    });
    Ok(())
}

pub async fn delete_expired_records(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM delete_expired_records()").execute(pool).await?;
    Ok(())
}
