use chrono::Utc;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::scanning::{Job, build_move, minutes_ago};
use crate::support::{ResponseExt, get_id};

#[sqlx::test]
async fn scans_that_arrive_after_finishing_are_late_and_take_effect(pool: PgPool) {
    let job = Job::plan(pool, 10).await;
    let check_id =
        get_id(&job.admin.run_check("dispatch", &job.event_id, &job.asset_ids[4..]).await);

    let outcomes = job.admin.scan_at(&check_id, &job.asset_ids[..6], minutes_ago(5)).await;

    assert_eq!(outcomes, ["late", "late", "late", "late", "counted", "counted"]);
    assert_eq!(job.admin.get_statuses(&job.asset_ids).await, ["event"; 10]);
    assert_eq!(job.admin.get_report_section(&check_id, "late").await, job.asset_ids[..4]);
    assert_eq!(job.admin.get_check(&check_id).await["checked_count"], 10);
}

#[sqlx::test]
async fn queued_start_joins_the_check_that_was_finished_meanwhile(pool: PgPool) {
    let job = Job::plan(pool, 2).await;
    let finished = job.admin.run_check("dispatch", &job.event_id, &job.asset_ids[..1]).await;
    let own_id = Uuid::now_v7().to_string();

    let body =
        json!({ "id": own_id, "kind": "dispatch", "event_id": job.event_id, "at": minutes_ago(9) });
    let joined = job.admin.post("/checks", body).await.expect_ok();

    assert_eq!(joined["id"], finished["id"]);
    assert_eq!(job.admin.scan_at(&own_id, &job.asset_ids[1..], minutes_ago(8)).await, ["late"]);
}

#[sqlx::test]
async fn late_dispatch_scan_does_not_send_out_an_asset_that_a_return_has_read(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let dispatch_id = get_id(&job.admin.run_check("dispatch", &job.event_id, &[]).await);
    job.admin.run_check("return", &job.event_id, &job.asset_ids).await;

    assert_eq!(job.admin.scan_at(&dispatch_id, &job.asset_ids, minutes_ago(5)).await, ["late"]);

    assert_eq!(job.admin.get_statuses(&job.asset_ids).await, ["warehouse"]);
    assert_eq!(job.admin.get_report_section(&dispatch_id, "superseded").await, job.asset_ids);
}

#[sqlx::test]
async fn late_dispatch_and_return_scans_leave_the_asset_in_the_warehouse(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let dispatch_id = get_id(&job.admin.run_check("dispatch", &job.event_id, &[]).await);
    let return_id = get_id(&job.admin.run_check("return", &job.event_id, &[]).await);

    job.admin.scan_at(&dispatch_id, &job.asset_ids, minutes_ago(9)).await;
    job.admin.scan_at(&return_id, &job.asset_ids, minutes_ago(5)).await;

    assert_eq!(job.admin.get_statuses(&job.asset_ids).await, ["warehouse"]);
    let check = job.admin.get_check(&return_id).await;
    assert_eq!([&check["checked_count"], &check["expected_count"]], [1, 1]);
}

#[sqlx::test]
async fn finishing_uses_the_time_of_the_latest_duplicate_read(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    job.admin.scan_at(&check_id, &job.asset_ids, minutes_ago(9)).await;
    job.admin.send_moves(vec![build_move(&job.asset_ids[0], "warehouse", minutes_ago(5))]).await;
    job.admin.scan_at(&check_id, &job.asset_ids, Utc::now()).await;

    job.admin.finish_check(&check_id).await;

    assert_eq!(job.admin.get_statuses(&job.asset_ids).await, ["event"]);
}

#[sqlx::test]
async fn cancelled_check_rejects_a_scan(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    job.admin.post(&format!("/checks/{check_id}/cancel"), json!({})).await.expect_ok();

    assert_eq!(job.admin.scan(&check_id, &job.asset_ids).await, ["check_cancelled"]);
}

#[sqlx::test]
async fn closed_event_rejects_a_late_scan(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = get_id(&job.admin.run_check("dispatch", &job.event_id, &[]).await);
    job.admin.post(&format!("/events/{}/close", job.event_id), json!({})).await.expect_ok();

    assert_eq!(job.admin.scan(&check_id, &job.asset_ids).await, ["event_closed"]);
}
