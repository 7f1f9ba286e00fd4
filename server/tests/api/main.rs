//! Tests of the HTTP API. Each test has its own migrated database on the server at `DATABASE_URL`.

mod accounts;
mod availability;
mod clients;
mod companies;
mod finance;
mod company_settings;
mod invites;
mod isolation;
mod jobs;
mod live;
mod locales;
mod quotes;
mod mail;
mod media;
mod members;
mod password_reset;
mod profile;
mod requests;
mod support;
mod sync;
