use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestUser, collect_field};

async fn search(user: &TestUser, text: &str) -> Value {
    user.get("/search").add_query_param("search", text).await.expect_ok()
}

#[sqlx::test]
async fn search_finds_every_kind_ignoring_case_and_accents(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_assets("Harbour light", 1).await;
    admin.create_event("2027-05-01T00:00:00Z", "2027-05-02T00:00:00Z").await;
    let quote = json!({
        "client_id": admin.create_client("Beacon Hall").await["id"], "venue": "Harbour stage",
        "start_date": "2027-05-01", "end_date": "2027-05-01", "lines": [],
    });
    admin.post("/quotes", quote).await.expect_ok();

    let results = search(&admin, "HÁRBOUR").await;

    let count_items = |kind: &str| results[kind]["items"].as_array().unwrap().len();
    assert_eq!(["assets", "clients", "quotes", "events"].map(count_items), [1, 1, 1, 1]);
}

#[sqlx::test]
async fn search_lists_eight_assets_with_the_exact_code_first(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let rows: String = (1..=9).map(|number| format!("A{number},Z1 spot\n")).collect();
    admin.import_assets(format!("code,name\n{rows}Z1,Mixer\n")).await;

    let assets = &search(&admin, "z1").await["assets"];

    assert_eq!(
        collect_field(&assets["items"], "code"),
        ["Z1", "A1", "A2", "A3", "A4", "A5", "A6", "A7"]
    );
    assert_eq!(assets["has_more"], true);
}

#[sqlx::test]
async fn search_treats_a_percent_sign_as_text(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_client("Beacon Hall").await;
    admin.create_client("100% Live").await;

    assert_eq!(
        collect_field(&search(&admin, "%").await["clients"]["items"], "name"),
        ["100% Live"]
    );
}

#[sqlx::test]
async fn search_finds_nothing_of_another_company(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.create_company().await.create_assets("Par", 1).await;

    let results = search(&app.create_company().await, "Par-0001").await;

    assert_eq!(results["assets"]["items"], json!([]));
}
