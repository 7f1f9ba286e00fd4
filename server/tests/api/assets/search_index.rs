//! A search gives the same result whether or not the trigram index has caught up.

use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestUser, collect_field, get_id, wait_until};

async fn wait_until_indexed(app: &TestApp) {
    let sql = "SELECT count(*) FROM assets LEFT JOIN asset_search_entries AS entry ON asset_id = id
               WHERE entry.search_text IS DISTINCT FROM assets.search_text";
    let count_stale = || sqlx::query_scalar::<_, i64>(sql).fetch_one(&app.owner_pool);
    wait_until("every asset is indexed", async || count_stale().await.unwrap() == 0).await;
}

fn stop_indexer(app: &TestApp) {
    app.state.shutdown.cancel();
}

async fn search_codes(user: &TestUser, text: &str) -> Vec<String> {
    let page = user.get("/assets").add_query_param("search", text).await.expect_ok();
    collect_field(&page["items"], "code")
}

async fn rename_asset(user: &TestUser, asset: &Value, name: &str) {
    let body = json!({ "model": asset["model"], "code": asset["code"], "name": name });
    user.put(&format!("/assets/{}", get_id(asset)), asset, body).await.expect_ok();
}

/// Calls the function that reads the index without the company's policy.
async fn match_entries(app: &TestApp, user: &TestUser, pattern: &str) -> Vec<Uuid> {
    let mut transaction = app.state.pool.begin().await.unwrap();
    let set_member =
        sqlx::query("SELECT set_request_member($1, $2)").bind(user.company_id).bind(user.user_id);
    set_member.execute(&mut *transaction).await.unwrap();
    let query = sqlx::query_scalar("SELECT match_asset_search_entries($1, 10)").bind(pattern);
    query.fetch_one(&mut *transaction).await.unwrap()
}

#[sqlx::test]
async fn finds_any_part_of_an_indexed_name(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin
        .create_asset(json!({ "code": "A", "name": "Cabeça móvel 100% 舞台照明 Прожектор" }))
        .await;
    admin.create_asset(json!({ "code": "B", "name": "Cabo 1000" })).await;
    wait_until_indexed(&app).await;

    for text in ["BECA MO", "móvel", "100%", "舞台照", "жектор", "0% 舞", "ov"] {
        assert_eq!(search_codes(&admin, text).await, ["A"], "{text}");
    }
}

#[sqlx::test]
async fn finds_an_asset_that_is_not_indexed_yet(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_asset(json!({ "code": "A", "name": "Hazer" })).await;
    wait_until_indexed(&app).await;
    stop_indexer(&app);

    admin.create_asset(json!({ "code": "B", "name": "Hazer" })).await;

    assert_eq!(search_codes(&admin, "hazer").await, ["A", "B"]);
}

#[sqlx::test]
async fn matches_only_the_new_name_while_the_old_one_is_indexed(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "A", "name": "Blinder" })).await;
    wait_until_indexed(&app).await;
    stop_indexer(&app);

    rename_asset(&admin, &asset, "Fogger").await;

    assert_eq!(search_codes(&admin, "fogger").await, ["A"]);
    assert_eq!(search_codes(&admin, "blinder").await, [""; 0]);
}

#[sqlx::test]
async fn indexes_the_new_name_of_a_model(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "A", "model": "Hazer" })).await;
    let path = format!("/models/{}", asset["model_id"].as_str().unwrap());
    let model = admin.get(&path).await.expect_ok();
    wait_until_indexed(&app).await;

    admin.put(&path, &model, json!({ "name": "Fogger" })).await.expect_ok();

    wait_until_indexed(&app).await;
    assert_eq!(search_codes(&admin, "fogger").await, ["A"]);
}

#[sqlx::test]
async fn omits_an_indexed_asset_that_was_deleted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let asset = admin.create_asset(json!({ "code": "A", "name": "Hazer" })).await;
    wait_until_indexed(&app).await;

    admin.delete(&format!("/assets/{}", get_id(&asset))).await.expect_ok();

    assert_eq!(search_codes(&admin, "hazer").await, [""; 0]);
}

#[sqlx::test]
async fn indexes_a_write_of_more_than_one_chunk(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let rows: String = (1..=2500).map(|number| format!("XL-{number:04},Cable\n")).collect();

    admin.import_assets(format!("code,name\n{rows}")).await;

    wait_until_indexed(&app).await;
    assert_eq!(search_codes(&admin, "xl-2499").await, ["XL-2499"]);
}

#[sqlx::test]
async fn lists_the_first_codes_of_a_term_with_more_matches_than_candidates(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let rows: String = (1..=1200).rev().map(|number| format!("XL-{number:04},Cable\n")).collect();
    admin.import_assets(format!("code,name\n{rows}")).await;
    wait_until_indexed(&app).await;

    assert_eq!(search_codes(&admin, "cable").await[..2], ["XL-0001", "XL-0002"]);
}

#[sqlx::test]
async fn matches_no_entry_of_another_company(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (admin, other_admin) = (app.create_company().await, app.create_company().await);
    let asset = admin.create_asset(json!({ "code": "A", "name": "Hazer" })).await;
    other_admin.create_asset(json!({ "code": "A", "name": "Hazer" })).await;
    wait_until_indexed(&app).await;

    let asset_id: Uuid = get_id(&asset).parse().unwrap();
    assert_eq!(match_entries(&app, &admin, "%hazer%").await, [asset_id]);
}

#[sqlx::test]
async fn matches_no_entry_without_a_membership(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_asset(json!({ "code": "A", "name": "Hazer" })).await;
    let outsider = TestUser { company_id: admin.company_id, ..app.create_company().await };
    wait_until_indexed(&app).await;

    assert_eq!(match_entries(&app, &outsider, "%hazer%").await, Vec::<Uuid>::new());
}
