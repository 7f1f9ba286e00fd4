use std::sync::Arc;

use axum_test::TestServer;
use gearcall_server::config::Config;
use gearcall_server::http::build_router;
use gearcall_server::state::AppState;
use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use super::{ResponseExt, TestUser, get_id};

pub const PASSWORD: &str = "correct horse battery";

/// A server instance on a loopback port. Keep it in scope for the whole test.
pub struct TestApp {
    pub server: Arc<TestServer>,
    pub state: AppState,
    /// Connects as the database's owner, for fixtures that the API cannot create.
    pub owner_pool: PgPool,
}

impl TestApp {
    pub async fn start(owner_pool: PgPool) -> Self {
        Self::start_with(owner_pool, |_| {}).await
    }

    pub async fn start_with(owner_pool: PgPool, configure: impl FnOnce(&mut Config)) -> Self {
        let mut config = Config {
            database_url: None,
            bind_address: [127, 0, 0, 1].into(),
            port: 0,
            public_url: "https://gearcall.example.com".parse().unwrap(),
            smtp_url: None,
            mail_from: "no-reply@example.com".parse().unwrap(),
            web_directory: "tests/fixtures/web".into(),
            database_pool_size: 5,
        };
        configure(&mut config);
        let options = owner_pool.connect_options().as_ref().clone();
        let state = AppState::start(config, options).await.unwrap();
        let server = TestServer::builder().http_transport().build(build_router(state.clone()));
        Self { server: Arc::new(server), state, owner_pool }
    }

    /// Returns the response to the sign-up.
    pub async fn sign_up(&self, email: &str) -> Value {
        let body = json!({ "email": email, "password": PASSWORD });
        self.server.post("/auth/signup").json(&body).await.expect_ok()
    }

    /// Returns the admin of a new company that uses UTC and USD.
    pub async fn create_company(&self) -> TestUser {
        self.create_company_in("UTC", "USD").await
    }

    pub async fn create_company_in(&self, time_zone: &str, currency: &str) -> TestUser {
        let mut admin = self.create_user(Uuid::nil()).await;
        let body = json!({ "name": "Test Rental", "time_zone": time_zone, "currency": currency });
        admin.company_id =
            get_id(&admin.post("/companies", body).await.expect_ok()).parse().unwrap();
        admin
    }

    /// Returns a new member of `admin`'s company.
    pub async fn add_member(&self, admin: &TestUser, role: &str) -> TestUser {
        let member = self.create_user(admin.company_id).await;
        sqlx::query("INSERT INTO memberships (company_id, user_id, role) VALUES ($1, $2, $3)")
            .bind(member.company_id)
            .bind(member.user_id)
            .bind(role)
            .execute(&self.owner_pool)
            .await
            .unwrap();
        member
    }

    /// Runs `sql` as the database's owner, for example to move an expiry time into the past.
    pub async fn execute_sql(&self, sql: &str) {
        sqlx::raw_sql(AssertSqlSafe(sql)).execute(&self.owner_pool).await.unwrap();
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        let sql = format!("SELECT count(*) FROM {table}");
        sqlx::query_scalar(AssertSqlSafe(sql)).fetch_one(&self.owner_pool).await.unwrap()
    }

    async fn create_user(&self, company_id: Uuid) -> TestUser {
        let email = format!("{}@example.com", Uuid::now_v7());
        let login = self.sign_up(&email).await;
        TestUser {
            server: Arc::clone(&self.server),
            company_id,
            user_id: get_id(&login["user"]).parse().unwrap(),
            email,
            access_token: login["access_token"].as_str().unwrap().to_owned(),
        }
    }
}

impl Drop for TestApp {
    /// The background tasks hold connections, which would keep the database from being dropped.
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}
