//! Tests of the HTTP API. Each test has its own migrated database on the server at `DATABASE_URL`.

mod accounts;
mod availability;
mod clients;
mod companies;
mod finance;
mod isolation;
mod live;
mod locales;
mod quotes;
mod requests;
mod support;
