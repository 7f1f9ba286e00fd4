//! Drives moves and checks.

use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{ResponseExt, TestApp, TestUser, collect_field, get_id};

pub const EVENT_START: &str = "2100-06-01T10:00:00Z";
pub const EVENT_END: &str = "2100-06-03T10:00:00Z";

pub fn minutes_ago(minutes: i64) -> DateTime<Utc> {
    Utc::now() - TimeDelta::minutes(minutes)
}

pub fn build_scan(asset_id: &str, at: DateTime<Utc>) -> Value {
    let tag_value = format!("https://gearcall.example.com/a/{asset_id}");
    json!({ "id": Uuid::now_v7(), "tag_value": tag_value, "source": "qr", "at": at })
}

pub fn build_move(asset_id: &str, status: &str, at: DateTime<Utc>) -> Value {
    json!({ "id": Uuid::now_v7(), "asset_id": asset_id, "status": status, "at": at })
}

pub fn get_outcomes(response: &Value) -> Vec<String> {
    collect_field(&response["results"], "outcome")
}

/// A company with one event, whose pick list holds `asset_ids`.
pub struct Job {
    pub app: TestApp,
    pub admin: TestUser,
    pub event_id: String,
    pub asset_ids: Vec<String>,
}

impl Job {
    pub async fn plan(pool: PgPool, asset_count: usize) -> Self {
        let app = TestApp::start(pool).await;
        let admin = app.create_company().await;
        let asset_ids = admin.create_assets("Spot", asset_count).await;
        let event_id = admin.create_picked_event(&asset_ids).await;
        Self { app, admin, event_id, asset_ids }
    }

    /// The assets left for the event an hour ago.
    pub async fn dispatched(pool: PgPool, asset_count: usize) -> Self {
        let job = Self::plan(pool, asset_count).await;
        let check_id = job.start("dispatch").await;
        job.admin.scan_at(&check_id, &job.asset_ids, minutes_ago(60)).await;
        job.admin.finish_check(&check_id).await;
        job
    }

    /// Returns the check's id.
    pub async fn start(&self, kind: &str) -> String {
        self.admin.start_check(kind, &self.event_id).await
    }

    pub async fn get_event_status(&self) -> Value {
        self.admin.get(&format!("/events/{}", self.event_id)).await.expect_ok()["status"].take()
    }
}

impl TestUser {
    /// Returns the id of an event from `EVENT_START` to `EVENT_END` that has reserved `asset_ids`.
    pub async fn create_picked_event(&self, asset_ids: &[String]) -> String {
        let event_id = self.create_event(EVENT_START, EVENT_END).await;
        self.add_pick_items(&event_id, asset_ids).await;
        event_id
    }

    /// Returns the id of a new case whose code and model are `code`.
    pub async fn create_packed_case(&self, code: &str, content_ids: &[String]) -> String {
        let fields = json!({ "model": code, "code": code, "is_case": true });
        let case_id = get_id(&self.create_asset(fields).await);
        let body = json!({ "asset_ids": content_ids });
        self.post(&format!("/assets/{case_id}/pack"), body).await.expect_ok();
        case_id
    }

    /// Returns the outcomes.
    pub async fn send_moves(&self, moves: Vec<Value>) -> Vec<String> {
        get_outcomes(&self.post("/assets/moves", json!({ "moves": moves })).await.expect_ok())
    }

    pub async fn move_asset(&self, asset_id: &str, status: &str) {
        assert_eq!(
            self.send_moves(vec![build_move(asset_id, status, Utc::now())]).await,
            ["applied"]
        );
    }

    pub async fn move_asset_to_event(&self, asset_id: &str, event_id: &str) {
        let mut operation = build_move(asset_id, "event", Utc::now());
        operation["event_id"] = json!(event_id);
        assert_eq!(self.send_moves(vec![operation]).await, ["applied"]);
    }

    pub async fn get_statuses(&self, asset_ids: &[String]) -> Vec<String> {
        let assets = asset_ids.iter().map(|asset_id| self.get_asset(asset_id));
        collect_field(&Value::Array(futures_util::future::join_all(assets).await), "status")
    }

    /// Returns the latest entry first.
    pub async fn get_history_entries(&self, asset_id: &str) -> Value {
        self.get(&format!("/assets/{asset_id}/history")).await.expect_ok()["items"].take()
    }

    /// Returns the check's id.
    pub async fn start_check(&self, kind: &str, event_id: &str) -> String {
        get_id(
            &self.post("/checks", json!({ "kind": kind, "event_id": event_id })).await.expect_ok(),
        )
    }

    /// Returns the check's id.
    pub async fn start_inventory(&self, folder_id: Option<&str>) -> String {
        let body = json!({ "kind": "inventory", "folder_id": folder_id });
        get_id(&self.post("/checks", body).await.expect_ok())
    }

    pub async fn get_check(&self, check_id: &str) -> Value {
        self.get(&format!("/checks/{check_id}")).await.expect_ok()
    }

    pub async fn finish_check(&self, check_id: &str) -> Value {
        self.post(&format!("/checks/{check_id}/finish"), json!({})).await.expect_ok()
    }

    /// Posts `operations` as the list `field` of the check's route `route`.
    pub async fn send_operations(
        &self,
        check_id: &str,
        (route, field): (&str, &str),
        operations: Vec<Value>,
    ) -> Value {
        let body = json!({ "device_id": "phone", field: operations });
        self.post(&format!("/checks/{check_id}/{route}"), body).await.expect_ok()
    }

    pub async fn send_scans(&self, check_id: &str, scans: Vec<Value>) -> Value {
        self.send_operations(check_id, ("scans", "scans"), scans).await
    }

    /// Returns the outcomes.
    pub async fn scan_at(
        &self,
        check_id: &str,
        asset_ids: &[String],
        at: DateTime<Utc>,
    ) -> Vec<String> {
        let scans = asset_ids.iter().map(|asset_id| build_scan(asset_id, at)).collect();
        get_outcomes(&self.send_scans(check_id, scans).await)
    }

    /// Returns the outcomes.
    pub async fn scan(&self, check_id: &str, asset_ids: &[String]) -> Vec<String> {
        self.scan_at(check_id, asset_ids, Utc::now()).await
    }

    /// Starts a check, scans `asset_ids`, and returns the finished check.
    pub async fn run_check(&self, kind: &str, event_id: &str, asset_ids: &[String]) -> Value {
        let check_id = self.start_check(kind, event_id).await;
        self.scan(&check_id, asset_ids).await;
        self.finish_check(&check_id).await
    }

    /// Returns the ids under `section` of the check's report.
    pub async fn get_report_section(&self, check_id: &str, section: &str) -> Vec<String> {
        let path = format!("/checks/{check_id}/report/items?section={section}");
        collect_field(&self.get(&path).await.expect_ok()["items"], "item_id")
    }
}
