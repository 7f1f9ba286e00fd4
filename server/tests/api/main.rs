//! Tests of the HTTP API. Each test has its own migrated database on the server at `DATABASE_URL`.

mod accounts;
mod availability;
mod clients;
mod companies;
mod company_settings;
mod finance;
mod invites;
mod isolation;
mod jobs;
mod live;
mod locales;
mod mail;
mod media;
mod members;
mod password_reset;
mod profile;
mod quotes;
mod requests;
mod support;
mod sync;
