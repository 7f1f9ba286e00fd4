use axum::http::Method;
use serde_json::json;
use sqlx::PgPool;

use super::fixture::{Caller, Fixture, assert_no_failures};
use super::records::{ADMIN_NAME, Records};
use crate::support::{PASSWORD, TestApp};

#[sqlx::test]
async fn every_read_omits_the_name_of_a_deleted_user(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let records = Records::create(&app).await;
    let deletion = records.admin.post("/account/delete", json!({ "current_password": PASSWORD }));
    deletion.await.assert_status_success();
    let fixture = Fixture::from_records(app, records).await;
    let (_, other_admin) = &fixture.records.members[0];
    let mut failures = Vec::new();

    for case in fixture.cases.iter().filter(|case| case.method == Method::GET) {
        let outcome = fixture.send(case, Caller::User(other_admin)).await;
        if !outcome.status.is_success() || outcome.body.contains(ADMIN_NAME) {
            failures.push(format!("{}: {}", case.get_name(), outcome.describe()));
        }
    }

    assert_no_failures(&failures);
}
