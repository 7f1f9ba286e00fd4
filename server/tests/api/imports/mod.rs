mod asset_rules;
mod clients;
mod csv_forms;
mod limits;
mod workbooks;

use axum::http::Method;
use axum_test::TestRequest;
use serde_json::{Value, json};

use crate::support::{ResponseExt, TestUser};

impl TestUser {
    pub fn upload(&self, path: &str, file: impl AsRef<[u8]>) -> TestRequest {
        self.request(Method::POST, path).bytes(file.as_ref().to_vec().into())
    }

    async fn preview_assets(&self, file: impl AsRef<[u8]>) -> Value {
        self.upload("/imports/assets/preview", file).await.expect_ok()
    }

    /// Returns the totals.
    pub async fn import_assets(&self, file: impl AsRef<[u8]>) -> Value {
        self.upload("/imports/assets", file).await.expect_ok()["totals"].take()
    }

    /// Returns the `items` of the first page of the list at `path`.
    async fn list_items(&self, path: &str) -> Value {
        self.get(path).await.expect_ok()["items"].take()
    }
}

/// Returns `[[value of each of fields] of each element of list]`.
pub fn select_fields(list: &Value, fields: &[&str]) -> Value {
    let select =
        |element: &Value| json!(fields.iter().map(|field| &element[field]).collect::<Vec<_>>());
    list.as_array().unwrap().iter().map(select).collect()
}

fn list_error_cells(preview: &Value) -> Value {
    select_fields(&preview["errors"], &["row", "column"])
}

fn get_first_message(preview: &Value) -> &str {
    preview["errors"][0]["message"].as_str().unwrap()
}
