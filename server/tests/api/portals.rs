use axum::http::StatusCode;
use axum_test::TestResponse;
use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::scanning::{Job, minutes_ago};
use crate::support::{ResponseExt, get_id};

const EPC: &str = "3005FB63AC1F3841EC880467";

/// An open dispatch that expects one asset with the tag `EPC`, and a detached portal.
struct Dock {
    job: Job,
    check_id: String,
    portal_path: String,
    credential: Value,
}

impl Dock {
    async fn open(pool: PgPool) -> Self {
        let job = Job::plan(pool, 1).await;
        let tag_path = format!("/assets/{}/rfid-tag", job.asset_ids[0]);
        job.admin
            .put(&tag_path, &json!({ "revision": 0 }), json!({ "rfid_epc": EPC }))
            .await
            .expect_ok();
        let credential = job.admin.post("/portals", json!({ "name": "Dock 1" })).await.expect_ok();
        let portal_path = format!("/portals/{}", get_id(&credential["portal"]));
        Self { check_id: job.start("dispatch").await, job, portal_path, credential }
    }

    async fn attach(&self, check_id: &str) -> TestResponse {
        let path = format!("{}/attach", self.portal_path);
        self.job.admin.post(&path, json!({ "check_id": check_id })).await
    }

    async fn post_body(&self, body: String) -> TestResponse {
        let [username, password] =
            ["username", "password"].map(|field| self.credential[field].as_str().unwrap());
        let header = format!("Basic {}", STANDARD.encode(format!("{username}:{password}")));
        self.job.app.server.post("/portal-reads").authorization(header).text(body).await
    }

    async fn post_read(&self, at: DateTime<Utc>) -> TestResponse {
        let event = json!({ "timestamp": at, "tagInventoryEvent": { "epcHex": EPC } });
        self.post_body(json!([event]).to_string()).await
    }

    async fn get_checked_count(&self) -> Value {
        self.job.admin.get_check(&self.check_id).await["checked_count"].take()
    }

    async fn get_portal(&self) -> Value {
        self.job.admin.get(&self.portal_path).await.expect_ok()
    }
}

#[sqlx::test]
async fn repeated_post_of_an_attached_portal_counts_once(pool: PgPool) {
    let dock = Dock::open(pool).await;
    dock.attach(&dock.check_id).await.expect_ok();

    dock.post_read(Utc::now()).await.expect_ok();
    dock.post_read(Utc::now()).await.expect_ok();

    assert_eq!(dock.get_checked_count().await, 1);
}

#[sqlx::test]
async fn zebra_post_counts(pool: PgPool) {
    let dock = Dock::open(pool).await;
    dock.attach(&dock.check_id).await.expect_ok();

    dock.post_body(json!({ "data": { "idHex": EPC.to_lowercase() } }).to_string())
        .await
        .expect_ok();

    assert_eq!(dock.get_checked_count().await, 1);
}

#[sqlx::test]
async fn detached_portal_counts_nothing_but_is_seen(pool: PgPool) {
    let dock = Dock::open(pool).await;
    dock.attach(&dock.check_id).await.expect_ok();
    dock.job.admin.post(&format!("{}/detach", dock.portal_path), json!({})).await.expect_ok();

    dock.post_read(Utc::now()).await.expect_ok();

    assert_eq!(dock.get_checked_count().await, 0);
    assert!(dock.get_portal().await["last_seen_at"].is_string());
}

#[sqlx::test]
async fn read_stamped_before_attaching_is_ignored_and_reported(pool: PgPool) {
    let dock = Dock::open(pool).await;
    dock.attach(&dock.check_id).await.expect_ok();

    dock.post_read(minutes_ago(5)).await.expect_ok();

    assert_eq!(dock.get_checked_count().await, 0);
    assert_eq!(dock.get_portal().await["ignored_read_count"], 1);
}

#[sqlx::test]
async fn finishing_the_check_detaches_the_portal(pool: PgPool) {
    let dock = Dock::open(pool).await;
    dock.attach(&dock.check_id).await.expect_ok();
    dock.job.admin.finish_check(&dock.check_id).await;

    dock.post_read(Utc::now()).await.expect_ok();

    assert_eq!(dock.job.admin.get_statuses(&dock.job.asset_ids).await, ["warehouse"]);
}

#[sqlx::test]
async fn portal_cannot_be_attached_to_two_checks(pool: PgPool) {
    let dock = Dock::open(pool).await;
    dock.attach(&dock.check_id).await.expect_ok();

    let response = dock.attach(&dock.job.start("return").await).await;

    response.expect_error(StatusCode::CONFLICT, "portal_in_use");
}

#[sqlx::test]
async fn revoked_password_is_rejected(pool: PgPool) {
    let dock = Dock::open(pool).await;

    dock.job.admin.delete(&format!("{}/credential", dock.portal_path)).await.expect_ok();

    dock.post_read(Utc::now()).await.expect_error(StatusCode::UNAUTHORIZED, "portal_unauthorized");
}

#[sqlx::test]
async fn new_password_replaces_the_previous_one(pool: PgPool) {
    let mut dock = Dock::open(pool).await;

    let path = format!("{}/credential", dock.portal_path);
    let new_credential = dock.job.admin.post(&path, json!({})).await.expect_ok();

    dock.post_read(Utc::now()).await.expect_error(StatusCode::UNAUTHORIZED, "portal_unauthorized");
    dock.credential = new_credential;
    dock.post_read(Utc::now()).await.expect_ok();
}

#[sqlx::test]
async fn truncated_post_is_malformed(pool: PgPool) {
    let dock = Dock::open(pool).await;

    let response = dock.post_body("[{".to_owned()).await;

    response.expect_error(StatusCode::BAD_REQUEST, "malformed_request");
}

#[sqlx::test]
async fn warehouse_operator_cannot_register_a_portal(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let operator = job.app.add_member(&job.admin, "warehouse").await;

    let response = operator.post("/portals", json!({ "name": "Dock 1" })).await;

    response.expect_error(StatusCode::FORBIDDEN, "forbidden");
}

#[sqlx::test]
async fn deleting_the_event_of_the_open_check_detaches_the_portal(pool: PgPool) {
    let dock = Dock::open(pool).await;
    dock.attach(&dock.check_id).await.expect_ok();
    dock.job.admin.scan(&dock.check_id, &dock.job.asset_ids).await;

    dock.job.admin.delete(&format!("/events/{}", dock.job.event_id)).await.expect_ok();

    assert_eq!(dock.get_portal().await["check_id"], Value::Null);
}

#[sqlx::test]
async fn field_operator_cannot_detach_the_portal_of_an_inventory(pool: PgPool) {
    let dock = Dock::open(pool).await;
    dock.attach(&dock.job.admin.start_inventory(None).await).await.expect_ok();
    let field_operator = dock.job.app.add_member(&dock.job.admin, "field").await;

    let response = field_operator.post(&format!("{}/detach", dock.portal_path), json!({})).await;

    response.expect_error(StatusCode::FORBIDDEN, "forbidden");
}

#[sqlx::test]
async fn portal_with_a_revoked_password_cannot_be_attached(pool: PgPool) {
    let dock = Dock::open(pool).await;
    dock.job.admin.delete(&format!("{}/credential", dock.portal_path)).await.expect_ok();

    dock.attach(&dock.check_id).await.expect_error(StatusCode::CONFLICT, "portal_revoked");
}

#[sqlx::test]
async fn portal_counts_nothing_once_its_operator_may_not_scan(pool: PgPool) {
    let dock = Dock::open(pool).await;
    dock.attach(&dock.check_id).await.expect_ok();
    let other_admin = dock.job.app.add_member(&dock.job.admin, "admin").await;
    other_admin.update_member(&dock.job.admin, "finance", true).await.expect_ok();

    dock.post_read(Utc::now()).await.expect_ok();

    assert_eq!(dock.get_checked_count().await, 0);
}
