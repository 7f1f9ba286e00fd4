//! The HTTP API of Gearcall. Each resource module holds its routes, bodies and SQL.

rust_i18n::i18n!("locales", fallback = "en");

pub mod access;
pub mod accounts;
pub mod assets;
pub mod availability;
pub mod cases;
pub mod checks;
pub mod clients;
pub mod companies;
pub mod company_settings;
pub mod config;
pub mod database;
pub mod error;
pub mod events;
pub mod finance;
pub mod folders;
pub mod http;
pub mod invites;
pub mod jobs;
pub mod language;
pub mod live;
pub mod mail;
pub mod media;
pub mod members;
pub mod models;
pub mod movements;
pub mod operations;
pub mod pick_lists;
pub mod portals;
pub mod quotes;
pub mod staff;
pub mod state;
pub mod sync;
pub mod values;
pub mod vehicles;
