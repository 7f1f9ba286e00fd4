use std::collections::BTreeMap;

use sqlx::PgPool;

use super::case::{Access, RouteCase};
use super::fixture::{Caller, Fixture, Outcome, assert_no_failures, get_openapi_document};
use super::mutations::list_mutations;

#[sqlx::test]
async fn bad_input_causes_no_server_error_and_no_partial_write(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let document = get_openapi_document();
    let mut failures = Vec::new();
    let mut status_counts = BTreeMap::new();

    for case in &fixture.cases {
        let caller = match case.access {
            Access::Portal => Caller::Portal,
            _ => Caller::User(&fixture.records.admin),
        };
        for (description, mutated_case) in list_mutations(&document, case) {
            let outcome = fixture.send(&mutated_case, caller).await;
            *status_counts.entry(outcome.status).or_insert(0) += 1;
            if let Some(problem) = find_problem(case, &outcome) {
                let name = case.get_name();
                failures.push(format!(
                    "{name} with {description:.120}: {problem}, {}",
                    outcome.describe()
                ));
            }
        }
    }

    println!("responses by status: {status_counts:?}");
    assert_no_failures(&failures);
}

fn find_problem(case: &RouteCase, outcome: &Outcome) -> Option<&'static str> {
    if outcome.status.is_success() {
        None
    } else if outcome.status.is_server_error() {
        Some("server error")
    } else if outcome.get_error_code().is_none() {
        Some("no error code")
    } else if outcome.writes.iter().any(|write| !is_attempt_record(case, &write.table_name)) {
        Some("partial write")
    } else {
        None
    }
}

/// A rejected request may still record that it was made.
fn is_attempt_record(case: &RouteCase, table_name: &str) -> bool {
    match table_name {
        "sign_in_attempts" | "import_progress" => true,
        // `last_seen_at`.
        "portals" => case.access == Access::Portal,
        _ => false,
    }
}
