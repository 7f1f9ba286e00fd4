use std::time::Duration;

use sqlx::PgPool;

use crate::support::TestApp;

#[sqlx::test]
async fn write_that_doubles_a_table_refreshes_its_statistics(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    admin.create_assets("Par", 500).await;

    let query = "SELECT reltuples FROM pg_class WHERE relname = 'assets'";
    let fetch_estimate = || sqlx::query_scalar::<_, f32>(query).fetch_one(&app.owner_pool);
    let polling = async {
        while fetch_estimate().await.unwrap() != 500.0 {
            tokio::time::sleep(Duration::from_millis(20)).await;
        }
    };
    tokio::time::timeout(Duration::from_secs(20), polling).await.expect("assets is analysed");
}
