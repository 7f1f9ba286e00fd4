mod asset_rules;
mod clients;
mod csv_forms;
mod limits;
mod merged_cells;
mod workbooks;

use serde_json::Value;

use crate::support::select_fields;

fn list_error_cells(preview: &Value) -> Value {
    select_fields(&preview["errors"], &["row", "column"])
}

fn get_first_message(preview: &Value) -> &str {
    preview["errors"][0]["message"].as_str().unwrap()
}
