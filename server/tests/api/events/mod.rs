mod crew;
mod editing;
mod fill;
mod lifecycle;
mod listing;
mod pick_lists;

use chrono::Utc;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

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

    /// Returns the id of a new case that holds `content_ids`.
    async fn create_case(&self, model: &str, content_ids: &[String]) -> String {
        let case_id = self.admin.create_assets(model, 1).await.remove(0);
        sqlx::query(
            "UPDATE assets SET is_case = is_case OR id = $1::uuid,
               parent_case_id = nullif($1::uuid, id)
             WHERE id = $1::uuid OR id = ANY ($2::uuid[])",
        )
        .bind(&case_id)
        .bind(content_ids)
        .execute(&self.app.owner_pool)
        .await
        .unwrap();
        case_id
    }

    async fn move_asset(&self, asset_id: &str, status: &str, event_id: Option<&str>) {
        let moves = json!([{
            "id": Uuid::now_v7(), "asset_id": asset_id, "status": status, "event_id": event_id,
            "at": Utc::now(),
        }]);
        let response = self.admin.post("/assets/moves", json!({ "moves": moves })).await;
        assert_eq!(response.expect_ok()["results"][0]["outcome"], "applied");
    }

    async fn pick_model(&self, event_id: &str, model_id: &str, quantity: u32) -> Value {
        let body = json!({ "models": [{ "model_id": model_id, "quantity": quantity }] });
        self.admin.post(&format!("/events/{event_id}/pick-models"), body).await.expect_ok()
    }

    async fn create_quote(&self, model: &str, quantity: u32) -> Value {
        let body = json!({
            "client_id": self.admin.create_client("Beacon Hall").await["id"],
            "start_date": "2090-06-01", "end_date": "2090-06-02", "venue": "Main hall",
            "lines": [{ "model": model, "qty": quantity, "days": 1 }],
        });
        self.admin.post("/quotes", body).await.expect_ok()
    }

    /// Returns the event's id.
    async fn approve_quote(&self, quote: &Value) -> String {
        let path = format!("/quotes/{}/approve", get_id(quote));
        get_id(&self.admin.post(&path, json!({})).await.expect_ok())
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
