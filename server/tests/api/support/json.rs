//! Reads and builds the JSON of requests and responses.

use serde_json::{Value, json};

#[track_caller]
pub fn get_id(record: &Value) -> String {
    record["id"].as_str().expect("the record has an id").to_owned()
}

/// Returns the string `field` of each element of `list`.
#[track_caller]
pub fn collect_field(list: &Value, field: &str) -> Vec<String> {
    let elements = list.as_array().expect("the value is an array");
    elements
        .iter()
        .map(|element| element[field].as_str().expect("the field is a string").to_owned())
        .collect()
}

pub fn get_asset_path(asset: &Value) -> String {
    format!("/assets/{}", get_id(asset))
}

/// Returns `[[value of each of fields] of each element of list]`.
pub fn select_fields(list: &Value, fields: &[&str]) -> Value {
    let select =
        |element: &Value| json!(fields.iter().map(|field| &element[field]).collect::<Vec<_>>());
    list.as_array().unwrap().iter().map(select).collect()
}

/// Returns `body` with the fields of `overrides` added or replaced.
pub fn merge_fields(mut body: Value, overrides: Value) -> Value {
    body.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    body
}
