use chrono::{TimeDelta, Utc};
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::scanning::{Job, build_move, minutes_ago};
use crate::support::{ResponseExt, collect_field};

#[sqlx::test]
async fn move_changes_the_status_and_records_the_note(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::plan(pool, 1).await;
    let mut operation = build_move(&asset_ids[0], "maintenance", Utc::now());
    operation["note"] = json!("Fan noise");

    assert_eq!(admin.send_moves(vec![operation]).await, ["applied"]);

    assert_eq!(admin.get_statuses(&asset_ids).await, ["maintenance"]);
    let entry = &admin.get_history_entries(&asset_ids[0]).await[0];
    assert_eq!([&entry["type"], &entry["note"]], ["maintenance_in", "Fan noise"]);
}

#[sqlx::test]
async fn move_older_than_the_last_observation_is_recorded_as_superseded(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::plan(pool, 1).await;
    admin.move_asset(&asset_ids[0], "maintenance").await;

    let outcomes = admin.send_moves(vec![build_move(&asset_ids[0], "lost", minutes_ago(5))]).await;

    assert_eq!(outcomes, ["superseded"]);
    assert_eq!(admin.get_statuses(&asset_ids).await, ["maintenance"]);
    let history = admin.get_history_entries(&asset_ids[0]).await;
    let entry = history.as_array().unwrap().iter().find(|entry| entry["type"] == "lost").unwrap();
    assert_eq!(entry["is_superseded"], true);
}

#[sqlx::test]
async fn superseded_move_to_the_current_status_is_recorded(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::plan(pool, 1).await;
    admin.move_asset(&asset_ids[0], "lost").await;

    admin.send_moves(vec![build_move(&asset_ids[0], "lost", minutes_ago(5))]).await;

    let history = admin.get_history_entries(&asset_ids[0]).await;
    assert!(history.as_array().unwrap().iter().any(|entry| entry["is_superseded"] == true));
}

#[sqlx::test]
async fn moving_a_case_leaves_content_that_went_to_an_event_without_it(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, event_id } = Job::plan(pool, 2).await;
    let case_id = admin.create_packed_case("CASE-1", &asset_ids).await;
    admin.move_asset_to_event(&asset_ids[0], &event_id).await;

    admin.move_asset(&case_id, "maintenance").await;

    assert_eq!(admin.get_statuses(&asset_ids).await, ["event", "maintenance"]);
}

#[sqlx::test]
async fn case_whose_dispatch_was_not_recorded_brings_its_contents_back(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::dispatched(pool, 1).await;
    let case_id = admin.create_packed_case("CASE-1", &asset_ids).await;

    admin.move_asset(&case_id, "warehouse").await;

    assert_eq!(admin.get_statuses(&asset_ids).await, ["warehouse"]);
}

#[sqlx::test]
async fn later_move_wins_when_the_times_are_equal(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::plan(pool, 1).await;
    let at = minutes_ago(5);

    let moves = ["lost", "maintenance"].map(|status| build_move(&asset_ids[0], status, at));
    assert_eq!(admin.send_moves(moves.to_vec()).await, ["applied", "applied"]);

    assert_eq!(admin.get_statuses(&asset_ids).await, ["maintenance"]);
}

#[sqlx::test]
async fn move_from_a_clock_a_day_ahead_does_not_block_a_later_move(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::plan(pool, 1).await;
    let tomorrow = Utc::now() + TimeDelta::days(1);
    admin.send_moves(vec![build_move(&asset_ids[0], "maintenance", tomorrow)]).await;

    admin.move_asset(&asset_ids[0], "warehouse").await;

    assert_eq!(admin.get_statuses(&asset_ids).await, ["warehouse"]);
}

#[sqlx::test]
async fn retried_move_gets_the_same_outcome_and_acts_once(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::plan(pool, 1).await;
    let operation = build_move(&asset_ids[0], "maintenance", Utc::now() + TimeDelta::days(1));
    admin.send_moves(vec![operation.clone()]).await;
    admin.move_asset(&asset_ids[0], "warehouse").await;

    assert_eq!(admin.send_moves(vec![operation]).await, ["applied"]);

    let types = collect_field(&admin.get_history_entries(&asset_ids[0]).await, "type");
    assert_eq!(types, ["maintenance_out", "maintenance_in", "created"]);
}

#[sqlx::test]
async fn each_bad_move_gets_its_own_outcome(pool: PgPool) {
    let Job { app, admin, asset_ids, .. } = Job::plan(pool, 1).await;
    let field_operator = app.add_member(&admin, "field").await;
    let mut to_unknown_event = build_move(&asset_ids[0], "event", Utc::now());
    to_unknown_event["event_id"] = json!(Uuid::now_v7());

    let moves = vec![
        build_move(&asset_ids[0], "on the moon", Utc::now()),
        build_move(&asset_ids[0], "event", Utc::now()),
        to_unknown_event,
        build_move(&Uuid::now_v7().to_string(), "warehouse", Utc::now()),
        build_move(&asset_ids[0], "lost", Utc::now()),
        build_move(&asset_ids[0], "maintenance", Utc::now()),
    ];

    assert_eq!(
        field_operator.send_moves(moves).await,
        ["invalid", "invalid", "event_not_found", "asset_not_found", "forbidden", "applied"]
    );
}

#[sqlx::test]
async fn move_to_a_cancelled_event_is_rejected(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, event_id } = Job::plan(pool, 1).await;
    admin.post(&format!("/events/{event_id}/cancel"), json!({})).await.expect_ok();
    let mut operation = build_move(&asset_ids[0], "event", Utc::now());
    operation["event_id"] = json!(event_id);

    assert_eq!(admin.send_moves(vec![operation]).await, ["event_closed"]);
}

#[sqlx::test]
async fn move_of_another_companys_asset_is_not_found(pool: PgPool) {
    let Job { app, asset_ids, .. } = Job::plan(pool, 1).await;
    let outsider = app.create_company().await;

    let outcomes = outsider.send_moves(vec![build_move(&asset_ids[0], "lost", Utc::now())]).await;

    assert_eq!(outcomes, ["asset_not_found"]);
}

#[sqlx::test]
async fn move_back_to_the_warehouse_ends_the_reservation(pool: PgPool) {
    let job = Job::dispatched(pool, 1).await;

    job.admin.move_asset(&job.asset_ids[0], "warehouse").await;

    assert_eq!(job.admin.get_check(&job.start("dispatch").await).await["expected_count"], 0);
}

#[sqlx::test]
async fn move_back_to_the_warehouse_names_no_event_in_history(pool: PgPool) {
    let Job { app: _app, admin, asset_ids, .. } = Job::dispatched(pool, 1).await;

    admin.move_asset(&asset_ids[0], "warehouse").await;

    let entry = &admin.get_history_entries(&asset_ids[0]).await[0];
    assert_eq!([&entry["type"], &entry["event_id"]], [&json!("moved"), &json!(null)]);
}
