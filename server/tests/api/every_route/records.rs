//! One company with a record of every kind, and a second company without any.

use axum::http::Method;
use chrono::Utc;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestUser, get_id};

/// Part of the first company's names, and of no request in the table.
pub const PRIVATE_TEXT: &str = "Private";
pub const ADMIN_NAME: &str = "Private-admin";
pub const RESET_CODE: &str = "ABCD2345";
pub const START_AT: &str = "2030-06-01T00:00:00Z";
pub const END_AT: &str = "2030-06-03T00:00:00Z";

pub struct Records {
    /// The author of every record.
    pub admin: TestUser,
    /// A member of each role, starting with a second admin.
    pub members: Vec<(&'static str, TestUser)>,
    /// The admin of the second company.
    pub outsider: TestUser,
    /// `username:password`.
    pub portal_credential: String,
    /// The records by name. An `unused_` one can be deleted.
    pub by_name: Value,
}

impl Records {
    pub async fn create(app: &TestApp) -> Self {
        let (admin, outsider) = (app.create_company().await, app.create_company().await);
        let mut members = Vec::new();
        for role in ["admin", "commercial", "warehouse", "field", "finance"] {
            members.push((role, app.add_member(&admin, role).await));
        }
        let mut builder = Builder { admin: &admin, records: json!({}) };
        builder.create_account_records(app, &outsider).await;
        builder.create_warehouse_records().await;
        builder.create_sales_records().await;
        builder.create_check_records().await;
        let portal_credential = builder.create_portal().await;
        let by_name = builder.records;
        Self { admin, members, outsider, portal_credential, by_name }
    }
}

struct Builder<'a> {
    admin: &'a TestUser,
    records: Value,
}

impl Builder<'_> {
    async fn post(&self, path: &str, body: Value) -> Value {
        self.admin.post(path, body).await.expect_ok()
    }

    async fn create(&mut self, name: &str, path: &str, body: Value) {
        self.records[name] = self.post(path, body).await;
    }

    fn get_id(&self, name: &str) -> String {
        get_id(&self.records[name])
    }

    async fn create_account_records(&mut self, app: &TestApp, outsider: &TestUser) {
        let admin = self.admin;
        let member = app.add_member(admin, "field").await;
        let photo_url = admin.create_photo().await;
        self.records = json!({
            "company": { "id": admin.company_id },
            "member": { "id": member.user_id, "revision": 0 },
            "invite": admin.create_invite(&outsider.email, "field").await,
            "login": app.sign_up("operator@example.com").await,
            "photo": { "id": photo_url.rsplit('/').next(), "url": photo_url },
            "import": { "id": admin.user_id },
        });
        app.execute_sql(&format!(
            "UPDATE companies SET name = '{PRIVATE_TEXT}' WHERE id = '{company_id}';
             UPDATE users SET name = '{ADMIN_NAME}' WHERE id = '{user_id}';
             INSERT INTO import_progress VALUES ('{company_id}', '{user_id}', 0, 1);
             SELECT create_password_reset('operator@example.com', sha256('{RESET_CODE}'), 60)",
            company_id = admin.company_id,
            user_id = admin.user_id,
        ))
        .await;
    }

    async fn create_warehouse_records(&mut self) {
        for name in ["folder", "unused_folder"] {
            self.create(name, "/folders", json!({ "name": build_name(name) })).await;
        }
        for name in ["model", "unused_model"] {
            self.create(name, "/models", json!({ "name": build_name(name) })).await;
        }
        let bulk_model = json!({ "name": build_name("bulk_model"), "bulk_quantity": 100 });
        self.create("bulk_model", "/models", bulk_model).await;
        for name in
            ["asset", "picked_asset", "unlisted_asset", "packed_asset", "dispatched_asset", "case"]
        {
            let asset = json!({
                "code": build_name(name),
                "model": build_name("model"),
                "folder_id": self.get_id("folder"),
                "is_case": name == "case",
            });
            self.create(name, "/assets", asset).await;
        }
        let contents = json!({ "asset_ids": [self.get_id("packed_asset")] });
        self.post(&format!("/assets/{}/pack", self.get_id("case")), contents).await;
    }

    async fn create_sales_records(&mut self) {
        for name in ["client", "unused_client"] {
            self.create(name, "/clients", json!({ "kind": "company", "name": build_name(name) }))
                .await;
        }
        for name in ["staff", "unused_staff"] {
            self.create(name, "/staff", json!({ "name": build_name(name) })).await;
        }
        for (name, plate) in [("vehicle", "AB-1"), ("unused_vehicle", "AB-2")] {
            let vehicle = json!({ "plate": plate, "model": build_name(name), "capacity_kg": 1000 });
            self.create(name, "/vehicles", vehicle).await;
        }
        for name in ["event", "unused_event", "dispatched_event", "returned_event"] {
            let event = json!({
                "client_id": self.get_id("client"),
                "name": build_name(name),
                "start_at": START_AT,
                "end_at": END_AT,
            });
            self.create(name, "/events", event).await;
        }
        let event_path = format!("/events/{}", self.get_id("event"));
        for (collection, name) in [("staff", "staff"), ("vehicles", "vehicle")] {
            let path = format!("{event_path}/{collection}/{}", self.get_id(name));
            self.admin.request(Method::PUT, &path).await.expect_ok();
        }
        for name in ["quote", "approved_quote"] {
            let quote = json!({
                "client_id": self.get_id("client"),
                "name": build_name(name),
                "start_date": "2031-06-01",
                "end_date": "2031-06-02",
                "lines": [{ "model_id": self.get_id("bulk_model"), "qty": 1, "days": 1, "unit_price": "10" }],
            });
            self.create(name, "/quotes", quote).await;
        }
        self.post(&format!("/quotes/{}/approve", self.get_id("approved_quote")), json!({})).await;
        let entry = json!({
            "kind": "payable",
            "description": build_name("entry"),
            "amount": "10",
            "due_date": "2030-06-01",
            "event_id": self.get_id("event"),
        });
        self.create("entry", "/finance/entries", entry).await;
    }

    async fn create_check_records(&mut self) {
        self.admin.add_pick_items(&self.get_id("event"), &[self.get_id("picked_asset")]).await;
        let models =
            json!({ "models": [{ "model_id": self.get_id("bulk_model"), "quantity": 5 }] });
        self.post(&format!("/events/{}/pick-models", self.get_id("event")), models).await;
        self.start_check("dispatch", "dispatch", "event", "unlisted_asset").await;

        for (event, asset) in
            [("dispatched_event", "dispatched_asset"), ("returned_event", "asset")]
        {
            self.admin.add_pick_items(&self.get_id(event), &[self.get_id(asset)]).await;
            self.start_check("finished_check", "dispatch", event, asset).await;
            self.finish_check("finished_check").await;
        }
        self.start_check("finished_check", "return", "returned_event", "asset").await;
        self.finish_check("finished_check").await;
        self.start_check("return", "return", "dispatched_event", "dispatched_asset").await;
        self.create("inventory", "/checks", json!({ "kind": "inventory" })).await;

        // The checks have changed the revisions of these two.
        self.records["asset"] = self.admin.get_asset(&self.get_id("asset")).await;
        self.records["event"] =
            self.admin.get(&format!("/events/{}", self.get_id("event"))).await.expect_ok();
    }

    /// Starts the check `name` and scans `asset` in it.
    async fn start_check(&mut self, name: &str, kind: &str, event: &str, asset: &str) {
        self.create(name, "/checks", json!({ "kind": kind, "event_id": self.get_id(event) })).await;
        let scan = json!({
            "id": Uuid::now_v7(),
            "tag_value": build_name(asset),
            "source": "qr",
            "at": Utc::now(),
        });
        let scans = json!({ "device_id": "device", "scans": [scan] });
        self.post(&format!("/checks/{}/scans", self.get_id(name)), scans).await;
    }

    async fn finish_check(&self, name: &str) {
        self.post(&format!("/checks/{}/finish", self.get_id(name)), json!({})).await;
    }

    /// Returns the credential of a portal that is attached to the open dispatch.
    async fn create_portal(&mut self) -> String {
        self.records["unused_portal"] =
            self.post("/portals", json!({ "name": build_name("unused_portal") })).await["portal"]
                .take();
        let created = self.post("/portals", json!({ "name": build_name("portal") })).await;
        let id = get_id(&created["portal"]);
        let attachment = json!({ "check_id": self.get_id("dispatch") });
        self.create("portal", &format!("/portals/{id}/attach"), attachment).await;
        format!("{id}:{}", created["password"].as_str().unwrap())
    }
}

fn build_name(record_name: &str) -> String {
    format!("{PRIVATE_TEXT}-{record_name}")
}
