//! The requests that tests of invites, members and accounts share.

use axum_test::TestResponse;
use serde_json::{Value, json};

use super::{ResponseExt, TestApp, TestUser};

impl TestApp {
    pub async fn sign_in(&self, email: &str, password: &str) -> TestResponse {
        self.server.post("/auth/login").json(&json!({ "email": email, "password": password })).await
    }
}

impl TestUser {
    pub fn get_invites_path(&self) -> String {
        format!("/companies/{}/invites", self.company_id)
    }

    pub async fn create_invite(&self, email: &str, role: &str) -> Value {
        let body = json!({ "email": email, "role": role });
        self.post(&self.get_invites_path(), body).await.expect_ok()
    }

    /// Updates a member who has not been updated before.
    pub async fn update_member(&self, member: &TestUser, role: &str, active: bool) -> TestResponse {
        let body = json!({ "role": role, "active": active });
        self.put(&format!("/members/{}", member.user_id), &json!({ "revision": 0 }), body).await
    }
}
