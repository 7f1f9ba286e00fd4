use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::scanning::{Job, get_outcomes};
use crate::support::{ResponseExt, get_id};

/// A job whose pick list also holds 40 of the company's 100 cables.
struct CableJob {
    job: Job,
    model_id: String,
}

impl CableJob {
    async fn plan(pool: PgPool) -> Self {
        let job = Job::plan(pool, 1).await;
        let body = json!({ "name": "XLR cable", "bulk_quantity": 100 });
        let model_id = get_id(&job.admin.post("/models", body).await.expect_ok());
        let body = json!({ "models": [{ "model_id": model_id, "quantity": 40 }] });
        job.admin.post(&format!("/events/{}/pick-models", job.event_id), body).await.expect_ok();
        Self { job, model_id }
    }

    fn build_count(&self, delta: i32) -> Value {
        json!({ "id": Uuid::now_v7(), "model_id": self.model_id, "delta": delta })
    }

    async fn send_count(&self, check_id: &str, count: Value) -> String {
        let route = ("bulk-counts", "counts");
        get_outcomes(&self.job.admin.send_operations(check_id, route, vec![count]).await).remove(0)
    }

    /// Returns the id of a finished check that counted each of `deltas` in its own request.
    async fn run_check(&self, kind: &str, deltas: &[i32]) -> String {
        let check_id = self.job.start(kind).await;
        for &delta in deltas {
            self.send_count(&check_id, self.build_count(delta)).await;
        }
        get_id(&self.job.admin.finish_check(&check_id).await)
    }

    /// Returns the id of a finished inventory that counted `quantity`.
    async fn run_inventory(&self, quantity: i32) -> String {
        let check_id = self.job.admin.start_inventory(None).await;
        self.send_count(&check_id, self.build_count(quantity)).await;
        get_id(&self.job.admin.finish_check(&check_id).await)
    }

    async fn mark_as_lost(&self, check_id: &str) {
        let body = json!({ "model_ids": [self.model_id] });
        self.job.admin.post(&format!("/checks/{check_id}/losses"), body).await.expect_ok();
    }

    async fn get_owned_quantity(&self) -> Value {
        let path = format!("/models/{}", self.model_id);
        self.job.admin.get(&path).await.expect_ok()["bulk_quantity"].take()
    }

    /// Returns the counted and the expected quantity.
    async fn get_quantities(&self, check_id: &str) -> [Value; 2] {
        let line = &self.job.admin.get_check(check_id).await["bulk_lines"][0];
        [line["counted_quantity"].clone(), line["expected_quantity"].clone()]
    }
}

#[sqlx::test]
async fn counts_add_up_and_the_return_reports_the_shortfall(pool: PgPool) {
    let cables = CableJob::plan(pool).await;
    cables.run_check("dispatch", &[25, 15]).await;

    let return_id = cables.run_check("return", &[20, 18, -1]).await;

    assert_eq!(cables.get_quantities(&return_id).await, [37, 40]);
    assert_eq!(cables.job.admin.get_check(&return_id).await["missing_bulk_quantity"], 3);
    assert_eq!(cables.get_quantities(&cables.job.start("return").await).await, [0, 3]);
}

#[sqlx::test]
async fn retried_count_is_added_once(pool: PgPool) {
    let cables = CableJob::plan(pool).await;
    let check_id = cables.job.start("dispatch").await;
    let count = cables.build_count(10);

    cables.send_count(&check_id, count.clone()).await;
    cables.send_count(&check_id, count).await;

    assert_eq!(cables.get_quantities(&check_id).await, [10, 40]);
}

#[sqlx::test]
async fn dispatch_sends_out_no_more_than_was_picked(pool: PgPool) {
    let cables = CableJob::plan(pool).await;

    cables.run_check("dispatch", &[45]).await;

    assert_eq!(cables.get_quantities(&cables.job.start("return").await).await, [0, 40]);
}

#[sqlx::test]
async fn late_count_amends_what_is_out(pool: PgPool) {
    let cables = CableJob::plan(pool).await;
    let dispatch_id = cables.run_check("dispatch", &[25]).await;

    assert_eq!(cables.send_count(&dispatch_id, cables.build_count(10)).await, "late");

    assert_eq!(cables.get_quantities(&cables.job.start("return").await).await, [0, 35]);
}

#[sqlx::test]
async fn count_of_a_model_that_is_not_expected_is_rejected(pool: PgPool) {
    let cables = CableJob::plan(pool).await;
    let return_id = cables.job.start("return").await;

    assert_eq!(cables.send_count(&return_id, cables.build_count(1)).await, "not_on_list");
}

#[sqlx::test]
async fn marking_the_shortfall_as_lost_twice_deducts_it_once(pool: PgPool) {
    let cables = CableJob::plan(pool).await;
    cables.run_check("dispatch", &[40]).await;
    let return_id = cables.run_check("return", &[37]).await;

    for _ in 0..2 {
        cables.mark_as_lost(&return_id).await;
    }

    assert_eq!(cables.get_owned_quantity().await, 97);
    assert_eq!(cables.job.get_event_status().await, "returned");
}

#[sqlx::test]
async fn inventory_expects_the_quantity_that_is_not_out(pool: PgPool) {
    let cables = CableJob::plan(pool).await;
    cables.run_check("dispatch", &[40]).await;

    let check_id = cables.job.admin.start_inventory(None).await;

    assert_eq!(cables.get_quantities(&check_id).await, [0, 60]);
}

#[sqlx::test]
async fn inventory_does_not_expect_the_quantity_on_the_dock(pool: PgPool) {
    let cables = CableJob::plan(pool).await;
    cables.send_count(&cables.job.start("dispatch").await, cables.build_count(25)).await;

    let check_id = cables.job.admin.start_inventory(None).await;

    assert_eq!(cables.get_quantities(&check_id).await, [0, 75]);
}

#[sqlx::test]
async fn shortfall_that_two_inventories_found_is_deducted_once(pool: PgPool) {
    let cables = CableJob::plan(pool).await;
    let check_ids = [cables.run_inventory(97).await, cables.run_inventory(97).await];

    for check_id in &check_ids {
        cables.mark_as_lost(check_id).await;
    }

    assert_eq!(cables.get_owned_quantity().await, 97);
}

#[sqlx::test]
async fn shortfall_of_an_inventory_is_deducted_after_an_event_has_lost_more(pool: PgPool) {
    let cables = CableJob::plan(pool).await;
    let inventory_id = cables.run_inventory(97).await;
    cables.run_check("dispatch", &[40]).await;
    cables.mark_as_lost(&cables.run_check("return", &[35]).await).await;

    cables.mark_as_lost(&inventory_id).await;

    assert_eq!(cables.get_owned_quantity().await, 92);
}
