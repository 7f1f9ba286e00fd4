mod crew;
mod editing;
mod fill;
mod lifecycle;
mod listing;
mod pick_lists;

use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestUser, collect_field, get_id};

const FUTURE_YEAR: u32 = 2090;
const PAST_YEAR: u32 = 2020;

/// Returns 10:00 on `day` of June.
fn format_instant(year: u32, day: u32) -> String {
    format!("{year}-06-{day:02}T10:00:00Z")
}

/// A company and the steps that the tests of this module share.
struct Fixture {
    app: TestApp,
    admin: TestUser,
}

impl Fixture {
    async fn start(pool: PgPool) -> Self {
        let app = TestApp::start(pool).await;
        let admin = app.create_company().await;
        Self { app, admin }
    }

    async fn create_future_event(&self, start_day: u32, end_day: u32) -> String {
        let [start_at, end_at] = [start_day, end_day].map(|day| format_instant(FUTURE_YEAR, day));
        self.admin.create_event(&start_at, &end_at).await
    }

    async fn create_past_event(&self) -> String {
        self.admin.create_event(&format_instant(PAST_YEAR, 1), &format_instant(PAST_YEAR, 2)).await
    }

    /// Returns the model's id.
    async fn create_model(&self, body: Value) -> String {
        get_id(&self.admin.post("/models", body).await.expect_ok())
    }

    async fn get_model_id(&self, asset_id: &str) -> String {
        self.admin.get_asset(asset_id).await["model_id"].as_str().unwrap().to_owned()
    }

    async fn pick_model(&self, event_id: &str, model_id: &str, quantity: u32) -> Value {
        let body = json!({ "models": [{ "model_id": model_id, "quantity": quantity }] });
        self.admin.post(&format!("/events/{event_id}/pick-models"), body).await.expect_ok()
    }

    async fn get_event(&self, event_id: &str) -> Value {
        self.admin.get(&format!("/events/{event_id}")).await.expect_ok()
    }

    async fn get_pick_list(&self, event_id: &str) -> Value {
        self.admin.get(&format!("/events/{event_id}/pick-list")).await.expect_ok()
    }

    /// Returns `field` of each pick item, by asset code.
    async fn list_pick_items(&self, event_id: &str, field: &str) -> Vec<String> {
        let page = self.admin.get(&format!("/events/{event_id}/pick-items")).await.expect_ok();
        collect_field(&page["items"], field)
    }
}
