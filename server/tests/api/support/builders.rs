//! Creates the records that tests of several resources need.

use serde_json::{Value, json};

use super::{ResponseExt, TestUser, collect_field, get_id, merge_fields};

impl TestUser {
    pub async fn create_client(&self, name: &str) -> Value {
        self.post("/clients", json!({ "kind": "company", "name": name })).await.expect_ok()
    }

    /// Returns the folder's id.
    pub async fn create_folder(&self, name: &str, parent_id: Option<&str>) -> String {
        get_id(
            &self
                .post("/folders", json!({ "name": name, "parent_id": parent_id }))
                .await
                .expect_ok(),
        )
    }

    /// The model is "Hazer" unless `fields` names one.
    pub async fn create_asset(&self, fields: Value) -> Value {
        self.post("/assets", merge_fields(json!({ "model": "Hazer" }), fields)).await.expect_ok()
    }

    /// Returns the ids of assets whose codes are `model` followed by `-0001`, `-0002` and so on.
    pub async fn create_assets(&self, model: &str, quantity: usize) -> Vec<String> {
        let body =
            json!({ "model": model, "quantity": quantity, "code_prefix": format!("{model}-") });
        collect_field(&self.post("/assets/batch", body).await.expect_ok()["items"], "id")
    }

    pub async fn get_asset(&self, asset_id: &str) -> Value {
        self.get(&format!("/assets/{asset_id}")).await.expect_ok()
    }

    /// Returns the event's id.
    pub async fn create_event(&self, start_at: &str, end_at: &str) -> String {
        let body = json!({
            "client_id": self.create_client("Harbour Arts Trust").await["id"],
            "name": "Harbour Jazz Festival",
            "start_at": start_at,
            "end_at": end_at,
            "venue": "Pier 4",
        });
        get_id(&self.post("/events", body).await.expect_ok())
    }

    pub async fn add_pick_items(&self, event_id: &str, asset_ids: &[String]) -> Value {
        self.post(&format!("/events/{event_id}/pick-items"), json!({ "asset_ids": asset_ids }))
            .await
            .expect_ok()
    }
}
