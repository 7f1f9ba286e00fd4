use std::sync::Arc;

use sqlx::PgPool;
use sqlx::postgres::PgConnectOptions;
use tokio_util::sync::CancellationToken;

use crate::access::WriteLocks;
use crate::accounts::PasswordHasher;
use crate::assets::SearchIndexer;
use crate::config::Config;
use crate::database;
use crate::live::Hub;
use crate::mail::Mailer;
use crate::media::PhotoProcessor;
use crate::planner_statistics::StatisticsRefresher;
use crate::spreadsheet::FileTaskLimit;

#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    /// Sees no tenant rows. Handlers use it directly only to call system functions.
    pub pool: PgPool,
    pub hub: Arc<Hub>,
    pub mailer: Arc<Mailer>,
    pub write_locks: Arc<WriteLocks>,
    pub password_hasher: Arc<PasswordHasher>,
    pub photo_processor: Arc<PhotoProcessor>,
    pub file_task_limit: FileTaskLimit,
    pub statistics_refresher: StatisticsRefresher,
    pub search_indexer: Arc<SearchIndexer>,
    /// Cancelling it closes the sockets and stops the background tasks.
    pub shutdown: CancellationToken,
}

impl AppState {
    /// Connects to a migrated database and spawns the background tasks.
    pub async fn start(config: Config, options: PgConnectOptions) -> anyhow::Result<Self> {
        let pool = database::create_pool(options, config.database_pool_size);
        let shutdown = CancellationToken::new();
        Ok(Self {
            mailer: Mailer::start(&config, &pool, &shutdown)?,
            config: Arc::new(config),
            hub: Hub::start(&pool, &shutdown).await?,
            write_locks: Arc::default(),
            password_hasher: Arc::default(),
            photo_processor: Arc::default(),
            file_task_limit: FileTaskLimit::default(),
            statistics_refresher: StatisticsRefresher::start(&pool, &shutdown),
            search_indexer: SearchIndexer::start(&pool, &shutdown),
            pool,
            shutdown,
        })
    }
}
