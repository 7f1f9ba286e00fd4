use chrono::Utc;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::scanning::{Job, build_scan};
use crate::support::{ResponseExt, collect_field};

async fn get_changes(job: &Job, check_id: &str, previous: Option<&Value>) -> Value {
    let after_revision = previous.map_or(0, |changes| changes["revision"].as_i64().unwrap());
    let path = format!("/checks/{check_id}/changes?after_revision={after_revision}");
    job.admin.get(&path).await.expect_ok()
}

#[sqlx::test]
async fn first_load_has_the_expected_set_and_the_scans(pool: PgPool) {
    let job = Job::plan(pool, 2).await;
    let check_id = job.start("dispatch").await;
    let case_id = Uuid::now_v7();
    let mut scan = build_scan(&job.asset_ids[0], Utc::now());
    scan["via_case_id"] = json!(case_id);
    job.admin.send_scans(&check_id, vec![scan]).await;

    let changes = get_changes(&job, &check_id, None).await;

    assert_eq!(changes["expected_asset_ids"], json!(job.asset_ids));
    assert_eq!(collect_field(&changes["scans"], "via_case_id"), [case_id.to_string()]);
}

#[sqlx::test]
async fn later_load_has_new_scans_but_no_duplicates(pool: PgPool) {
    let job = Job::plan(pool, 2).await;
    let check_id = job.start("dispatch").await;
    job.admin.scan(&check_id, &job.asset_ids[..1]).await;
    let first_load = get_changes(&job, &check_id, None).await;

    job.admin.scan(&check_id, &job.asset_ids).await;

    let changes = get_changes(&job, &check_id, Some(&first_load)).await;
    assert_eq!(changes["expected_asset_ids"], json!([]));
    assert_eq!(collect_field(&changes["scans"], "asset_id"), job.asset_ids[1..]);
}

#[sqlx::test]
async fn later_load_has_the_changes_to_the_pick_list(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    let first_load = get_changes(&job, &check_id, None).await;
    let added_ids = job.admin.create_assets("Hazer", 1).await;

    job.admin.add_pick_items(&job.event_id, &added_ids).await;
    let path = format!("/events/{}/pick-items/remove", job.event_id);
    job.admin.post(&path, json!({ "asset_ids": job.asset_ids })).await.expect_ok();

    let changes = get_changes(&job, &check_id, Some(&first_load)).await;
    assert_eq!(changes["expected_asset_ids"], json!(added_ids));
    assert_eq!(changes["removed_asset_ids"], json!(job.asset_ids));
}

#[sqlx::test]
async fn load_of_more_than_a_page_of_scans_continues_at_the_cursor(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    for _ in 0..3 {
        let scans = (0..700).map(|_| build_scan(&Uuid::now_v7().to_string(), Utc::now())).collect();
        job.admin.send_scans(&check_id, scans).await;
    }

    let first_page = get_changes(&job, &check_id, None).await;
    let request = job.admin.get(&format!("/checks/{check_id}/changes"));
    let last_page = request.add_query_param("cursor", &first_page["next_cursor"]).await.expect_ok();

    let sizes = [&first_page, &last_page].map(|page| page["scans"].as_array().unwrap().len());
    assert_eq!(sizes, [2000, 100]);
    assert_eq!(last_page["next_cursor"], Value::Null);
}

#[sqlx::test]
async fn new_scan_is_announced_on_the_socket(pool: PgPool) {
    let job = Job::plan(pool, 1).await;
    let check_id = job.start("dispatch").await;
    let mut socket = job.admin.subscribe().await;

    job.admin.scan(&check_id, &job.asset_ids).await;

    let message: Value = socket.receive_json().await;
    assert_eq!([&message["type"], &message["ids"][0]], ["scan.added", &check_id]);
}
