use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::scanning::{Job, get_outcomes, minutes_ago};
use crate::support::{ResponseExt, collect_field, get_id};

/// Reports the first asset of `job`, and returns the outcome.
async fn report_damage(job: &Job, check_id: &str, at: DateTime<Utc>) -> String {
    let report = json!({ "id": Uuid::now_v7(), "asset_id": job.asset_ids[0], "note": "Fan noise", "at": at });
    let route = ("damage-reports", "reports");
    get_outcomes(&job.admin.send_operations(check_id, route, vec![report]).await).remove(0)
}

#[sqlx::test]
async fn unscanned_assets_stay_at_the_event_and_are_reported_missing(pool: PgPool) {
    let job = Job::dispatched(pool, 3).await;

    let check = job.admin.run_check("return", &job.event_id, &job.asset_ids[..1]).await;

    assert_eq!(job.admin.get_statuses(&job.asset_ids).await, ["warehouse", "event", "event"]);
    assert_eq!(job.admin.get_report_section(&get_id(&check), "missing").await, job.asset_ids[1..]);
    assert_eq!(job.get_event_status().await, "dispatched");
}

#[sqlx::test]
async fn event_is_returned_when_nothing_is_out(pool: PgPool) {
    let job = Job::dispatched(pool, 1).await;

    job.admin.run_check("return", &job.event_id, &job.asset_ids).await;

    assert_eq!(job.get_event_status().await, "returned");
}

#[sqlx::test]
async fn event_that_has_ended_is_returned_with_assets_still_out(pool: PgPool) {
    let job = Job::dispatched(pool, 1).await;
    let sql = "UPDATE events SET start_at = '2020-01-01', end_at = '2020-01-02'";
    job.app.execute_sql(sql).await;

    job.admin.run_check("return", &job.event_id, &[]).await;

    assert_eq!(job.get_event_status().await, "returned");
}

#[sqlx::test]
async fn second_return_leaves_alone_an_asset_that_went_to_another_event(pool: PgPool) {
    let job = Job::dispatched(pool, 10).await;
    job.admin.run_check("return", &job.event_id, &job.asset_ids[..8]).await;
    let other_event_id = job.admin.create_picked_event(&job.asset_ids[..1]).await;
    job.admin.run_check("dispatch", &other_event_id, &job.asset_ids[..1]).await;

    let second_return = job.admin.run_check("return", &job.event_id, &job.asset_ids).await;

    assert_eq!(second_return["expected_count"], 2);
    assert_eq!(job.admin.get_asset(&job.asset_ids[0]).await["current_event_id"], other_event_id);
}

#[sqlx::test]
async fn damaged_asset_is_counted_and_stays_in_maintenance_after_finishing(pool: PgPool) {
    let job = Job::dispatched(pool, 1).await;
    let check_id = job.start("return").await;
    report_damage(&job, &check_id, Utc::now()).await;
    job.admin.scan(&check_id, &job.asset_ids).await;

    assert_eq!(job.admin.finish_check(&check_id).await["checked_count"], 1);

    assert_eq!(job.admin.get_statuses(&job.asset_ids).await, ["maintenance"]);
    let page = job.admin.get(&format!("/checks/{check_id}/report/items")).await.expect_ok();
    assert_eq!(collect_field(&page["items"], "damage_note"), ["Fan noise"]);
}

#[sqlx::test]
async fn queued_damage_report_outlasts_a_later_read_in_the_same_check(pool: PgPool) {
    let job = Job::dispatched(pool, 1).await;
    let check = job.admin.run_check("return", &job.event_id, &job.asset_ids).await;

    report_damage(&job, &get_id(&check), minutes_ago(5)).await;

    assert_eq!(job.admin.get_statuses(&job.asset_ids).await, ["maintenance"]);
}

#[sqlx::test]
async fn damage_reported_after_finishing_names_the_event(pool: PgPool) {
    let job = Job::dispatched(pool, 1).await;
    let check = job.admin.run_check("return", &job.event_id, &job.asset_ids).await;

    report_damage(&job, &get_id(&check), Utc::now()).await;

    let entry = &job.admin.get_history_entries(&job.asset_ids[0]).await[0];
    assert_eq!([&entry["type"], &entry["event_id"]], ["maintenance_in", job.event_id.as_str()]);
}

#[sqlx::test]
async fn superseded_damage_report_is_not_listed_as_sent_to_maintenance(pool: PgPool) {
    let job = Job::dispatched(pool, 1).await;
    let check_id = job.start("return").await;
    job.admin.scan_at(&check_id, &job.asset_ids, minutes_ago(30)).await;
    job.admin.finish_check(&check_id).await;
    job.admin.move_asset(&job.asset_ids[0], "warehouse").await;

    let outcome = report_damage(&job, &check_id, minutes_ago(20)).await;

    assert_eq!(outcome, "superseded");
    assert!(job.admin.get_report_section(&check_id, "damaged").await.is_empty());
}

#[sqlx::test]
async fn marking_all_as_lost_skips_an_asset_that_came_back_since(pool: PgPool) {
    let job = Job::dispatched(pool, 2).await;
    let check_id = get_id(&job.admin.run_check("return", &job.event_id, &[]).await);
    job.admin.run_check("return", &job.event_id, &job.asset_ids[..1]).await;

    let body = json!({ "includes_all_assets": true });
    job.admin.post(&format!("/checks/{check_id}/losses"), body).await.expect_ok();

    assert_eq!(job.admin.get_statuses(&job.asset_ids).await, ["warehouse", "lost"]);
    assert_eq!(job.get_event_status().await, "returned");
}

#[sqlx::test]
async fn marking_as_lost_needs_a_finished_check(pool: PgPool) {
    let job = Job::dispatched(pool, 1).await;
    let path = format!("/checks/{}/losses", job.start("return").await);

    let response = job.admin.post(&path, json!({ "includes_all_assets": true })).await;

    response.expect_error(StatusCode::CONFLICT, "check_has_no_losses");
}

#[sqlx::test]
async fn report_pages_continue_at_the_cursor(pool: PgPool) {
    let job = Job::dispatched(pool, 3).await;
    let check_id = get_id(&job.admin.run_check("return", &job.event_id, &[]).await);
    let path = format!("/checks/{check_id}/report/items?limit=2");
    let first_page = job.admin.get(&path).await.expect_ok();

    let request = job.admin.get(&path).add_query_param("cursor", &first_page["next_cursor"]);

    assert_eq!(collect_field(&request.await.expect_ok()["items"], "code"), ["Spot-0003"]);
}
