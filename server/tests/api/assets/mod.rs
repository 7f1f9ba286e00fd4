mod batch;
mod changes;
mod edit;
mod list;
mod tags;

use serde_json::{Value, json};

use crate::support::{ResponseExt, TestUser};

/// Creates an asset with `fields`. Its model is "Hazer" unless `fields` names one.
pub async fn create_asset(user: &TestUser, mut fields: Value) -> Value {
    fields.as_object_mut().unwrap().entry("model").or_insert(json!("Hazer"));
    user.post("/assets", fields).await.expect_ok()
}

pub fn get_asset_path(asset: &Value) -> String {
    format!("/assets/{}", asset["id"].as_str().unwrap())
}

/// Returns the asset's history entries, newest first.
async fn list_history(user: &TestUser, asset: &Value) -> Value {
    user.get(&format!("{}/history", get_asset_path(asset))).await.expect_ok()["items"].take()
}

/// Moves the asset as of now, to `event_id` when `status` is "event".
pub async fn move_asset(user: &TestUser, asset_id: &str, status: &str, event_id: Option<&str>) {
    let movement = json!({
        "id": uuid::Uuid::now_v7(),
        "asset_id": asset_id,
        "status": status,
        "event_id": event_id,
        "at": chrono::Utc::now(),
    });
    let response = user.post("/assets/moves", json!({ "moves": [movement] })).await.expect_ok();
    assert_eq!(response["results"][0]["outcome"], "applied");
}
