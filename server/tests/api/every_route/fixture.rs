//! Sends each request against the same data: its writes are recorded and then undone.

use axum::http::StatusCode;
use axum_test::TestServer;
use base64::prelude::{BASE64_STANDARD, Engine};
use gearcall_server::http::{build_openapi, build_router};
use serde_json::Value;
use sqlx::PgPool;
use uuid::Uuid;

use super::case::{Body, RouteCase};
use super::records::Records;
use super::table::list_route_cases;
use crate::support::{SmtpServer, TestApp, TestUser};

pub struct Fixture {
    pub cases: Vec<RouteCase>,
    pub records: Records,
    app: TestApp,
    /// Calls the router without a socket, which is faster.
    server: TestServer,
}

#[derive(Clone, Copy)]
pub enum Caller<'a> {
    Anonymous,
    User(&'a TestUser),
    Portal,
}

#[derive(Debug, sqlx::FromRow)]
pub struct Write {
    pub table_name: String,
    pub company_id: Option<Uuid>,
}

pub struct Outcome {
    pub status: StatusCode,
    pub body: String,
    pub writes: Vec<Write>,
}

impl Outcome {
    pub fn get_error_code(&self) -> Option<String> {
        Some(serde_json::from_str::<Value>(&self.body).ok()?["code"].as_str()?.to_owned())
    }

    pub fn describe(&self) -> String {
        format!("{} {:.200}", self.status, self.body)
    }
}

impl Fixture {
    pub async fn create(pool: PgPool) -> Self {
        let app = SmtpServer::start().await.start_app(pool).await;
        let records = Records::create(&app).await;
        Self::from_records(app, records).await
    }

    pub async fn from_records(app: TestApp, records: Records) -> Self {
        app.execute_sql(include_str!("snapshot.sql")).await;
        let server = TestServer::new(build_router(app.state.clone()));
        Self { cases: list_route_cases(&records), records, app, server }
    }

    pub async fn send(&self, case: &RouteCase, caller: Caller<'_>) -> Outcome {
        let request = self.server.method(case.method.clone(), &case.build_url());
        let request = match caller {
            Caller::Anonymous => {
                request.add_header("x-company-id", self.records.admin.company_id.to_string())
            }
            Caller::User(user) => request
                .authorization_bearer(&user.access_token)
                .add_header("x-company-id", user.company_id.to_string()),
            Caller::Portal => {
                let credential = BASE64_STANDARD.encode(&self.records.portal_credential);
                request.authorization(format!("Basic {credential}"))
            }
        };
        let response = match &case.body {
            Body::None => request.await,
            Body::Json(value) => request.json(value).await,
            Body::Bytes { content_type, bytes } => {
                request.content_type(content_type).bytes(bytes.clone().into()).await
            }
        };
        let writes = sqlx::query_as("SELECT * FROM snapshot.restore()");
        Outcome {
            status: response.status_code(),
            body: String::from_utf8_lossy(response.as_bytes()).into_owned(),
            writes: writes.fetch_all(&self.app.owner_pool).await.unwrap(),
        }
    }
}

pub fn get_openapi_document() -> Value {
    serde_json::to_value(build_openapi()).unwrap()
}

#[track_caller]
pub fn assert_no_failures(failures: &[String]) {
    assert!(failures.is_empty(), "{} failures:\n{}", failures.len(), failures.join("\n"));
}
