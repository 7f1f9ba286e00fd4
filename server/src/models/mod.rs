//! The kinds of equipment that a company owns, counted by tagged asset or by quantity.

mod by_name;

pub use self::by_name::{ModelReference, find_or_create_models, find_or_create_tagged_model};
