use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgPool};

/// `SET ROLE` makes the policies apply even when `DATABASE_URL` names a superuser.
const SESSION_SETUP: &str = "
    SET ROLE gearcall_app;
    SET lock_timeout = '2s';
    SET statement_timeout = '60s';
    SET idle_in_transaction_session_timeout = '30s';
    SET jit = off;
";

pub async fn run_migrations(options: &PgConnectOptions) -> anyhow::Result<()> {
    let mut connection = options.connect().await.context("cannot connect to DATABASE_URL")?;
    sqlx::migrate!().run(&mut connection).await?;
    Ok(connection.close().await?)
}

pub fn create_pool(options: PgConnectOptions, max_connections: u32) -> PgPool {
    PgPoolOptions::new()
        .max_connections(max_connections)
        .acquire_timeout(Duration::from_secs(5))
        .after_connect(|connection, _| {
            Box::pin(
                async move { sqlx::raw_sql(SESSION_SETUP).execute(connection).await.map(drop) },
            )
        })
        .connect_lazy_with(options)
}
