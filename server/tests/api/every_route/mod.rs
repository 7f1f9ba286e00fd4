//! Tests that cover every route of the OpenAPI document. A new route needs a line in `table.rs`.

mod access;
mod bad_input;
mod case;
mod deleted_user;
mod fixture;
mod mutations;
mod records;
mod table;
