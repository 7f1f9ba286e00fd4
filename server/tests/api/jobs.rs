use gearcall_server::jobs::delete_expired_records;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, SmtpServer, TestApp};

/// Each table, and the column that decides when its rows are deleted.
const EXPIRING_TABLES: [(&str, &str); 6] = [
    ("access_tokens", "expires_at"),
    ("idempotency_keys", "created_at"),
    ("invites", "expires_at"),
    ("media", "created_at"),
    ("password_resets", "expires_at"),
    ("sign_in_attempts", "expires_at"),
];

async fn start_with_a_row_in_each_table(pool: PgPool) -> TestApp {
    let app = SmtpServer::start().await.start_app(pool).await;
    let admin = app.create_company().await;
    admin.create_invite("operator@example.com", "field").await;
    admin.create_photo().await;
    let client = json!({ "kind": "company", "name": "Beacon Hall" });
    admin.post("/clients", client).add_header("idempotency-key", "key").await.expect_ok();
    let reset = json!({ "email": admin.email });
    admin.post("/auth/forgot-password", reset).await.assert_status_success();
    app
}

#[sqlx::test]
async fn cleanup_keeps_current_records(pool: PgPool) {
    let app = start_with_a_row_in_each_table(pool).await;

    delete_expired_records(&app.state.pool).await.unwrap();

    for (table, _) in EXPIRING_TABLES {
        assert_eq!(app.count_rows(table).await, 1, "{table}");
    }
}

#[sqlx::test]
async fn cleanup_deletes_expired_records(pool: PgPool) {
    let app = start_with_a_row_in_each_table(pool).await;
    for (table, column) in EXPIRING_TABLES {
        app.execute_sql(&format!("UPDATE {table} SET {column} = now() - interval '31 days'")).await;
    }

    delete_expired_records(&app.state.pool).await.unwrap();

    for (table, _) in EXPIRING_TABLES {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
}

#[sqlx::test]
async fn cleanup_keeps_an_old_photo_that_a_record_uses(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let photo_url = admin.create_photo().await;
    let client = json!({ "kind": "company", "name": "Beacon Hall", "photo_url": photo_url });
    admin.post("/clients", client).await.expect_ok();
    app.execute_sql("UPDATE media SET created_at = now() - interval '1 year'").await;

    delete_expired_records(&app.state.pool).await.unwrap();

    admin.get(&photo_url).await.assert_status_ok();
}
