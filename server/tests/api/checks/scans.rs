use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::ResponseExt;
use crate::support::scanning::{Job, build_scan, get_outcomes, minutes_ago};

/// Undoes the scan of the job's first asset, and returns the outcome.
async fn undo_first_asset(job: &Job, check_id: &str, at: DateTime<Utc>) -> String {
    let undo = json!({ "id": Uuid::now_v7(), "asset_id": job.asset_ids[0], "at": at });
    get_outcomes(&job.admin.send_operations(check_id, ("undos", "undos"), vec![undo]).await)
        .remove(0)
}

fn count_first_reads(response: &Value) -> usize {
    let results = response["results"].as_array().unwrap();
    results.iter().filter(|result| result["duplicate"] == false).count()
}

#[sqlx::test]
async fn scan_of_an_unlisted_asset_is_not_counted(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;

    let outcomes = job.admin.scan(&check_id, &job.admin.create_assets("Hazer", 1).await).await;

    assert_eq!(outcomes, ["not_on_list"]);
    assert_eq!(job.admin.get_check(&check_id).await["checked_count"], 0);
}

#[sqlx::test]
async fn dispatch_rejects_a_listed_asset_that_went_to_maintenance(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    job.admin.move_asset(&job.asset_ids[0], "maintenance").await;

    assert_eq!(job.admin.scan(&check_id, &job.asset_ids).await, ["in_maintenance"]);
}

#[sqlx::test]
async fn counted_asset_that_is_taken_off_the_pick_list_does_not_leave(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    job.admin.scan(&check_id, &job.asset_ids).await;

    let path = format!("/events/{}/pick-items/remove", job.event_id);
    job.admin.post(&path, json!({ "asset_ids": job.asset_ids })).await.expect_ok();

    let check = job.admin.finish_check(&check_id).await;
    assert_eq!([&check["checked_count"], &check["expected_count"]], [0, 0]);
    assert_eq!(job.admin.get_statuses(&job.asset_ids).await, ["warehouse"]);
}

#[sqlx::test]
async fn retried_scan_gets_its_first_answer(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    let scans = vec![build_scan(&job.asset_ids[0], Utc::now())];

    let first = job.admin.send_scans(&check_id, scans.clone()).await;
    let retried = job.admin.send_scans(&check_id, scans).await;

    assert_eq!(retried["results"], first["results"]);
    assert_eq!(retried["results"][0]["duplicate"], false);
}

#[sqlx::test]
async fn invalid_scan_does_not_fail_its_batch(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    let scans = ["nul\0byte", "no such tag", " spot-0001 "].map(|tag_value| {
        json!({ "id": Uuid::now_v7(), "tag_value": tag_value, "source": "manual", "at": Utc::now() })
    });

    let response = job.admin.send_scans(&check_id, scans.to_vec()).await;

    assert_eq!(get_outcomes(&response), ["invalid", "unknown_tag", "counted"]);
}

#[sqlx::test]
async fn batch_above_the_limit_is_rejected(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let path = format!("/checks/{}/scans", job.start("dispatch").await);
    let scans = vec![build_scan(&job.asset_ids[0], Utc::now()); 1001];

    let response = job.admin.post(&path, json!({ "device_id": "phone", "scans": scans })).await;

    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "too_many_items");
}

#[sqlx::test]
async fn commercial_user_cannot_scan(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let path = format!("/checks/{}/scans", job.start("dispatch").await);
    let commercial_user = job.app.add_member(&job.admin, "commercial").await;

    let response = commercial_user.post(&path, json!({ "device_id": "phone", "scans": [] })).await;

    response.expect_error(StatusCode::FORBIDDEN, "forbidden");
}

#[sqlx::test]
async fn eight_clients_with_overlapping_batches_count_each_asset_once(pool: PgPool) {
    let job = Job::plan(pool, 90).await;
    let check_id = job.start("dispatch").await;

    let requests = job.asset_ids.windows(20).step_by(10).map(|asset_ids| {
        let scans = asset_ids.iter().map(|asset_id| build_scan(asset_id, Utc::now())).collect();
        job.admin.send_scans(&check_id, scans)
    });
    let responses = join_all(requests).await;

    assert_eq!(responses.len(), 8);
    assert_eq!(responses.iter().map(count_first_reads).sum::<usize>(), 90);
    assert_eq!(job.admin.get_check(&check_id).await["checked_count"], 90);
}

#[sqlx::test]
async fn two_hundred_tags_reported_five_times_count_two_hundred(pool: PgPool) {
    let job = Job::plan(pool, 200).await;
    let check_id = job.start("dispatch").await;
    let reports = job.asset_ids.iter().cycle().take(1000);

    let scans = reports.map(|asset_id| build_scan(asset_id, Utc::now())).collect();
    let response = job.admin.send_scans(&check_id, scans).await;

    assert_eq!(count_first_reads(&response), 200);
    assert_eq!(job.admin.get_check(&check_id).await["checked_count"], 200);
}

#[sqlx::test]
async fn undo_removes_the_count(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    job.admin.scan(&check_id, &job.asset_ids).await;

    assert_eq!(undo_first_asset(&job, &check_id, Utc::now()).await, "applied");

    assert_eq!(job.admin.get_check(&check_id).await["checked_count"], 0);
}

#[sqlx::test]
async fn undo_is_superseded_by_a_later_duplicate_read(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    job.admin.scan_at(&check_id, &job.asset_ids, minutes_ago(3)).await;
    job.admin.scan_at(&check_id, &job.asset_ids, minutes_ago(1)).await;

    assert_eq!(undo_first_asset(&job, &check_id, minutes_ago(2)).await, "superseded");
}

#[sqlx::test]
async fn only_a_scan_newer_than_the_undo_counts_again(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    undo_first_asset(&job, &check_id, minutes_ago(2)).await;

    assert_eq!(job.admin.scan_at(&check_id, &job.asset_ids, minutes_ago(3)).await, ["undone"]);
    assert_eq!(job.admin.scan_at(&check_id, &job.asset_ids, minutes_ago(1)).await, ["counted"]);
}

#[sqlx::test]
async fn undo_is_rejected_after_finishing(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    job.admin.scan(&check_id, &job.asset_ids).await;
    job.admin.finish_check(&check_id).await;

    assert_eq!(undo_first_asset(&job, &check_id, Utc::now()).await, "check_finished");
}
