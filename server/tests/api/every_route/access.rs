use std::collections::BTreeSet;

use axum::http::StatusCode;
use sqlx::PgPool;

use super::case::{Access, RouteCase};
use super::fixture::{Caller, Fixture, assert_no_failures, get_openapi_document};
use super::records::PRIVATE_TEXT;
use crate::support::TestUser;

/// A caller's name, the caller, and the status that rejects them, if any.
type Expectation<'a> = (&'a str, Caller<'a>, Option<StatusCode>);

#[sqlx::test]
async fn every_route_admits_only_the_callers_of_the_role_table(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let mut failures = list_untested_routes(&fixture.cases);

    for case in &fixture.cases {
        failures.extend(check_callers(&fixture, case).await);
        failures.extend(check_other_company(&fixture, case).await);
    }

    assert_no_failures(&failures);
}

fn list_untested_routes(cases: &[RouteCase]) -> Vec<String> {
    let tested_names: BTreeSet<_> = cases.iter().map(RouteCase::get_name).collect();
    let document = get_openapi_document();
    let names = document["paths"].as_object().unwrap().iter().flat_map(|(path, operations)| {
        let methods = operations.as_object().unwrap().keys();
        methods.map(move |method| format!("{} {path}", method.to_uppercase()))
    });
    names
        .filter(|name| !tested_names.contains(name))
        .map(|name| format!("{name} is missing from table.rs"))
        .collect()
}

async fn check_callers(fixture: &Fixture, case: &RouteCase) -> Vec<String> {
    let records = &fixture.records;
    let non_member = TestUser { company_id: records.admin.company_id, ..records.outsider.clone() };
    let get_rejection = |is_allowed: bool, status| match case.access {
        Access::Public | Access::SignedIn => None,
        Access::Portal => Some(StatusCode::UNAUTHORIZED),
        Access::Roles(_) => (!is_allowed).then_some(status),
    };
    let require_login = |is_allowed: bool| (!is_allowed).then_some(StatusCode::UNAUTHORIZED);

    let mut expectations: Vec<Expectation> = vec![
        ("no login", Caller::Anonymous, require_login(case.access == Access::Public)),
        (
            "portal",
            Caller::Portal,
            require_login(matches!(case.access, Access::Public | Access::Portal)),
        ),
        ("non-member", Caller::User(&non_member), get_rejection(false, StatusCode::NOT_FOUND)),
    ];
    for (role, member) in &records.members {
        let is_allowed = matches!(case.access, Access::Roles(roles) if roles.contains(role));
        expectations.push((
            role,
            Caller::User(member),
            get_rejection(is_allowed, StatusCode::FORBIDDEN),
        ));
    }

    let mut failures = Vec::new();
    for (name, caller, rejection) in expectations {
        let outcome = fixture.send(case, caller).await;
        let is_expected = match rejection {
            Some(status) => outcome.status == status && outcome.writes.is_empty(),
            None if outcome.status.is_success() => true,
            None => case
                .accepted_error_code
                .is_some_and(|code| outcome.get_error_code().as_deref() == Some(code)),
        };
        if !is_expected {
            let expected = rejection.unwrap_or(StatusCode::OK);
            failures.push(format!(
                "{} as {name}: expected {expected}, got {}",
                case.get_name(),
                outcome.describe()
            ));
        }
    }
    failures
}

/// Sends the first company's ids as the admin of another company, within that other company.
async fn check_other_company(fixture: &Fixture, case: &RouteCase) -> Option<String> {
    if !matches!(case.access, Access::Roles(_)) {
        return None;
    }
    let records = &fixture.records;
    let outcome = fixture.send(case, Caller::User(&records.outsider)).await;
    let problem = if case.has_record_in_path && outcome.status != StatusCode::NOT_FOUND {
        "expected 404"
    } else if outcome.status.is_server_error() {
        "expected no server error"
    } else if outcome.body.contains(PRIVATE_TEXT) {
        "read the first company's data"
    } else if outcome.writes.iter().any(|write| write.company_id == Some(records.admin.company_id))
    {
        "changed the first company's data"
    } else {
        return None;
    };
    Some(format!("{} from another company: {problem}, got {}", case.get_name(), outcome.describe()))
}
