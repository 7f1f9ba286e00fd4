//! The tables that triggers derive from assets and pick items always equal a recount.

use serde_json::{Value, json};
use sqlx::error::ErrorKind;
use sqlx::{AssertSqlSafe, PgConnection, PgExecutor, PgPool};

use crate::support::ResponseExt;
use crate::support::scanning::Job;

const LAST_MIGRATION_OF_FIRST_RELEASE: i64 = 71;

async fn assert_equal_to_recount(executor: impl PgExecutor<'_>) {
    let query = sqlx::query_scalar::<_, String>(include_str!("stale_tables.sql"));
    assert_eq!(query.fetch_all(executor).await.unwrap(), [""; 0]);
}

#[sqlx::test]
async fn follow_a_dispatch_and_a_partial_return(pool: PgPool) {
    let job = Job::dispatched(pool, 3).await;

    job.admin.run_check("return", &job.event_id, &job.asset_ids[..2]).await;

    assert_equal_to_recount(&job.app.owner_pool).await;
}

#[sqlx::test]
async fn follow_an_asset_that_is_picked_again_after_its_return(pool: PgPool) {
    let job = Job::dispatched(pool, 2).await;
    job.admin.move_asset(&job.asset_ids[0], "warehouse").await;

    job.admin.add_pick_items(&job.event_id, &job.asset_ids).await;

    assert_equal_to_recount(&job.app.owner_pool).await;
}

#[sqlx::test]
async fn follow_a_change_of_model_folder_code_and_tag(pool: PgPool) {
    let job = Job::plan(pool, 2).await;
    let folder_id = job.admin.create_folder("Lighting", None).await;
    let asset = job.admin.get_asset(&job.asset_ids[0]).await;

    let body =
        json!({ "model": "Wash", "code": "WS-1", "folder_id": folder_id, "nfc_uid": "04A1B2C3" });
    job.admin.put(&format!("/assets/{}", job.asset_ids[0]), &asset, body).await.expect_ok();

    assert_equal_to_recount(&job.app.owner_pool).await;
}

#[sqlx::test]
async fn follow_the_deletion_of_a_picked_asset(pool: PgPool) {
    let job = Job::plan(pool, 2).await;

    job.admin.delete(&format!("/assets/{}", job.asset_ids[0])).await.expect_ok();

    assert_equal_to_recount(&job.app.owner_pool).await;
}

#[sqlx::test]
async fn follow_the_cancellation_of_an_event(pool: PgPool) {
    let job = Job::plan(pool, 2).await;

    job.admin.post(&format!("/events/{}/cancel", job.event_id), json!({})).await.expect_ok();

    assert_equal_to_recount(&job.app.owner_pool).await;
}

#[sqlx::test]
async fn follow_the_deletion_of_an_event(pool: PgPool) {
    let job = Job::plan(pool, 2).await;

    job.admin.delete(&format!("/events/{}", job.event_id)).await.expect_ok();

    assert_equal_to_recount(&job.app.owner_pool).await;
}

async fn upgrade_from_first_release(connection: &mut PgConnection) {
    const BECOME_OWNER: &str = "RESET ALL; SET ROLE gearcall_test_owner";
    for sql in [include_str!("create_owner.sql"), BECOME_OWNER] {
        sqlx::raw_sql(sql).execute(&mut *connection).await.unwrap();
    }
    sqlx::migrate!().run_to(LAST_MIGRATION_OF_FIRST_RELEASE, &mut *connection).await.unwrap();
    for sql in ["RESET ROLE", include_str!("first_release_rows.sql"), BECOME_OWNER] {
        sqlx::raw_sql(sql).execute(&mut *connection).await.unwrap();
    }
    sqlx::migrate!().run(&mut *connection).await.unwrap();
    sqlx::raw_sql("RESET ROLE").execute(connection).await.unwrap();
}

#[sqlx::test(migrations = false)]
async fn are_filled_by_the_upgrade_from_the_first_release(pool: PgPool) {
    let connection = &mut *pool.acquire().await.unwrap();

    upgrade_from_first_release(connection).await;

    assert_equal_to_recount(connection).await;
}

#[sqlx::test(migrations = false)]
async fn upgrade_keeps_a_stored_response(pool: PgPool) {
    let connection = &mut *pool.acquire().await.unwrap();

    upgrade_from_first_release(connection).await;

    let query = sqlx::query_scalar::<_, Vec<u8>>("SELECT response FROM idempotency_keys");
    let response: Value =
        serde_json::from_slice(&query.fetch_one(connection).await.unwrap()).unwrap();
    assert_eq!(response, json!({ "name": "Cabeça \"móvel\"" }));
}

async fn execute_failing(job: &Job, sql: &str) -> ErrorKind {
    let error = sqlx::query(AssertSqlSafe(sql)).execute(&job.app.owner_pool).await.unwrap_err();
    error.into_database_error().unwrap().kind()
}

#[sqlx::test]
async fn reject_an_asset_with_an_unknown_model_folder_or_event(pool: PgPool) {
    let job = Job::dispatched(pool, 1).await;

    for column in ["model_id", "folder_id", "current_event_id"] {
        let sql = format!("UPDATE assets SET {column} = gen_random_uuid()");
        assert_eq!(execute_failing(&job, &sql).await, ErrorKind::ForeignKeyViolation, "{column}");
    }
}

#[sqlx::test]
async fn reject_the_deletion_of_an_event_that_has_an_asset(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    job.admin.move_asset_to_event(&job.asset_ids[0], &job.event_id).await;

    let sql = "DELETE FROM events";

    assert_eq!(execute_failing(&job, sql).await, ErrorKind::ForeignKeyViolation);
}

#[sqlx::test]
async fn reject_a_second_asset_with_the_same_code(pool: PgPool) {
    let job = Job::plan(pool, 2).await;

    let sql = "UPDATE assets SET code_key = 'A'";

    assert_eq!(execute_failing(&job, sql).await, ErrorKind::UniqueViolation);
}

#[sqlx::test]
async fn reject_a_pick_item_of_an_unknown_asset(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let sql = "INSERT INTO pick_items SELECT company_id, id, gen_random_uuid() FROM events";

    assert_eq!(execute_failing(&job, sql).await, ErrorKind::NotNullViolation);
}
