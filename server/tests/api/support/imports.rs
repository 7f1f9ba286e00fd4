use axum::http::Method;
use axum_test::TestRequest;
use serde_json::Value;

use super::{ResponseExt, TestUser};

impl TestUser {
    pub fn upload(&self, path: &str, file: impl AsRef<[u8]>) -> TestRequest {
        self.request(Method::POST, path).bytes(file.as_ref().to_vec().into())
    }

    pub async fn preview_assets(&self, file: impl AsRef<[u8]>) -> Value {
        self.upload("/imports/assets/preview", file).await.expect_ok()
    }

    /// Returns the totals.
    pub async fn import_assets(&self, file: impl AsRef<[u8]>) -> Value {
        self.upload("/imports/assets", file).await.expect_ok()["totals"].take()
    }
}
