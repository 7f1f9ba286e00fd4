mod accounts;
mod app;
mod builders;
mod imports;
mod json;
mod photos;
pub mod quotes;
pub mod scanning;
mod smtp;
mod user;

use std::time::Duration;

use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::Value;

pub use self::app::{PASSWORD, TestApp};
pub use self::json::{collect_field, get_asset_path, get_id, merge_fields, select_fields};
pub use self::photos::encode_png;
pub use self::smtp::SmtpServer;
pub use self::user::{TestUser, receive_close_code};

pub trait ResponseExt {
    /// Asserts that the status is 200 and returns the body.
    fn expect_ok(&self) -> Value;

    /// Asserts the status and the error code, and returns the body.
    fn expect_error(&self, status: StatusCode, code: &str) -> Value;
}

impl ResponseExt for TestResponse {
    #[track_caller]
    fn expect_ok(&self) -> Value {
        self.assert_status_ok().json()
    }

    #[track_caller]
    fn expect_error(&self, status: StatusCode, code: &str) -> Value {
        let body: Value = self.assert_status(status).json();
        assert_eq!(body["code"], code, "{body}");
        body
    }
}

/// Polls `condition` until it holds, and panics with `description` after 20 seconds.
pub async fn wait_until(description: &str, condition: impl AsyncFn() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(20)).await;
        }
    };
    tokio::time::timeout(Duration::from_secs(20), polling).await.expect(description);
}
