//! Tests of the HTTP API. Each test has its own migrated database on the server at `DATABASE_URL`.

mod accounts;
mod clients;
mod companies;
mod isolation;
mod live;
mod locales;
mod requests;
mod support;
