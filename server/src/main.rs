use std::io::IsTerminal;

use anyhow::Context;
use axum::serve::ListenerExt;
use clap::Parser;
use gearcall_server::config::Config;
use gearcall_server::state::AppState;
use gearcall_server::{database, http, jobs};
use sqlx::ConnectOptions;
use sqlx::postgres::PgConnectOptions;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

/// Migrates the database and serves the Gearcall API.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,
    #[command(flatten)]
    config: Config,
}

#[derive(clap::Subcommand)]
enum Command {
    /// Print the OpenAPI document
    Openapi,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    match arguments.command {
        Some(Command::Openapi) => println!("{}", http::build_openapi().to_pretty_json()?),
        None => serve(arguments.config).await?,
    }
    Ok(())
}

async fn serve(config: Config) -> anyhow::Result<()> {
    initialize_logging();
    let database_url = config.database_url.as_ref().context("DATABASE_URL is not set")?;
    let options = PgConnectOptions::from_url(database_url).context("DATABASE_URL is invalid")?;
    database::run_migrations(&options).await?;

    let address = (config.bind_address, config.port);
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on port {}", config.port))?;
    tracing::info!(address = %listener.local_addr()?, "listening");
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });

    let state = AppState::start(config, options).await?;
    jobs::start_jobs(&state).await?;
    let shutdown = state.shutdown.clone();
    let mut terminate = signal(SignalKind::terminate())?;
    axum::serve(listener, http::build_router(state))
        .with_graceful_shutdown(async move {
            tokio::select! {
                _ = tokio::signal::ctrl_c() => {}
                _ = terminate.recv() => {}
            }
            tracing::info!("shutting down");
            shutdown.cancel();
        })
        .await?;
    Ok(())
}

/// Logs text to a terminal and JSON lines to anything else.
fn initialize_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "info,sqlx=warn".into());
    let subscriber = tracing_subscriber::fmt().with_env_filter(filter);
    if std::io::stdout().is_terminal() {
        subscriber.init();
    } else {
        subscriber.json().init();
    }
}
