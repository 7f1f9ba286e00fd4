use std::net::IpAddr;
use std::path::PathBuf;

use url::Url;

/// The server's settings. `docs/deployment.md` describes each one.
#[derive(Clone, clap::Args)]
pub struct Config {
    /// The PostgreSQL connection address
    #[arg(long, env, hide_env_values = true)]
    pub database_url: Option<Url>,

    /// The address to listen on
    #[arg(long, env, default_value = "0.0.0.0")]
    pub bind_address: IpAddr,

    /// The port to listen on
    #[arg(long, env, default_value_t = 8080)]
    pub port: u16,

    /// The address at which users reach this server; labels and mail link to it
    #[arg(long, env, default_value = "http://localhost:8080", value_parser = parse_public_url)]
    pub public_url: Url,

    /// The SMTP server, such as smtps://user:password@mail.example.com
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: Option<Url>,

    /// The sender of outgoing mail
    #[arg(long, env, default_value = "Gearcall <no-reply@example.com>")]
    pub mail_from: lettre::message::Mailbox,

    /// The built web version, served under /app
    #[arg(long, env, default_value = "../build/web")]
    pub web_directory: PathBuf,

    /// The maximum number of database connections
    #[arg(long, env, default_value_t = 16, value_parser = clap::value_parser!(u32).range(2..))]
    pub database_pool_size: u32,
}

impl Config {
    /// Returns `public_url` without a trailing slash.
    pub fn public_origin(&self) -> &str {
        self.public_url.as_str().trim_end_matches('/')
    }
}

fn parse_public_url(text: &str) -> Result<Url, String> {
    match Url::parse(text) {
        Ok(url) if matches!(url.scheme(), "http" | "https") && url.path() == "/" => Ok(url),
        _ => Err("expected an http or https address without a path".into()),
    }
}
