use sqlx::PgPool;

use crate::support::{TestApp, wait_until};

#[sqlx::test]
async fn write_that_doubles_a_table_refreshes_its_statistics(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    admin.create_assets("Par", 500).await;

    let query = "SELECT reltuples FROM pg_class WHERE relname = 'assets'";
    let fetch_estimate = || sqlx::query_scalar::<_, f32>(query).fetch_one(&app.owner_pool);
    wait_until("assets is analysed", async || fetch_estimate().await.unwrap() == 500.0).await;
}
