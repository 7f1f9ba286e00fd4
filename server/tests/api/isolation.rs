//! Row-level security keeps companies apart, whatever SQL a handler runs.

use gearcall_server::database::run_migrations;
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestUser, collect_field};

async fn query_names(pool: &PgPool, sql: &'static str) -> Vec<String> {
    sqlx::query_scalar(sql).fetch_all(pool).await.unwrap()
}

/// Runs `SELECT name FROM clients` on the server's own pool, as `user` in `user.company_id`.
async fn select_all_client_names(app: &TestApp, user: &TestUser) -> Vec<String> {
    let mut transaction = app.state.pool.begin().await.unwrap();
    let set_member =
        sqlx::query("SELECT set_request_member($1, $2)").bind(user.company_id).bind(user.user_id);
    set_member.execute(&mut *transaction).await.unwrap();
    sqlx::query_scalar("SELECT name FROM clients").fetch_all(&mut *transaction).await.unwrap()
}

#[sqlx::test]
async fn every_table_has_forced_row_level_security_and_a_policy(pool: PgPool) {
    let sql = "SELECT relname::text FROM pg_class
               WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> '_sqlx_migrations'
                 AND NOT (relrowsecurity AND relforcerowsecurity
                          AND EXISTS (SELECT FROM pg_policy WHERE polrelid = pg_class.oid))";

    assert_eq!(query_names(&pool, sql).await, Vec::<String>::new());
}

#[sqlx::test]
async fn every_key_that_refers_to_a_tenant_table_starts_with_company_id(pool: PgPool) {
    let sql = "SELECT conname::text FROM pg_constraint
               JOIN pg_attribute ON attname = 'company_id'
                 AND attrelid = CASE contype WHEN 'f' THEN confrelid ELSE conrelid END
               WHERE connamespace = 'public'::regnamespace AND contype IN ('p', 'f')
                 AND attnum <> CASE contype WHEN 'f' THEN confkey[1] ELSE conkey[1] END";

    assert_eq!(query_names(&pool, sql).await, Vec::<String>::new());
}

#[sqlx::test]
async fn every_view_runs_with_the_rights_of_its_caller(pool: PgPool) {
    let sql = "SELECT relname::text FROM pg_class
               WHERE relnamespace = 'public'::regnamespace AND relkind = 'v'
                 AND NOT coalesce('security_invoker=true' = ANY (reloptions), false)";

    assert_eq!(query_names(&pool, sql).await, Vec::<String>::new());
}

#[sqlx::test]
async fn every_security_definer_function_has_a_fixed_search_path(pool: PgPool) {
    let sql = "SELECT proname::text FROM pg_proc
               WHERE pronamespace = 'public'::regnamespace AND prosecdef
                 AND NOT coalesce('search_path=public, pg_temp' = ANY (proconfig), false)";

    assert_eq!(query_names(&pool, sql).await, Vec::<String>::new());
}

#[sqlx::test]
async fn the_request_role_cannot_change_or_delete_history(pool: PgPool) {
    let sql = "SELECT privilege FROM unnest(ARRAY['UPDATE', 'DELETE', 'TRUNCATE']) privilege
               WHERE has_table_privilege('gearcall_app', 'asset_history', privilege)";

    assert_eq!(query_names(&pool, sql).await, Vec::<String>::new());
}

#[sqlx::test]
async fn sql_without_a_where_clause_sees_only_the_company_of_the_caller(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (admin, other_admin) = (app.create_company().await, app.create_company().await);
    admin.create_client("Own client").await;
    other_admin.create_client("Other client").await;

    assert_eq!(select_all_client_names(&app, &admin).await, ["Own client"]);
}

#[sqlx::test]
async fn sql_sees_no_rows_of_a_company_without_a_membership(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.create_client("Own client").await;
    let outsider = TestUser { company_id: admin.company_id, ..app.create_company().await };

    assert_eq!(select_all_client_names(&app, &outsider).await, Vec::<String>::new());
}

#[sqlx::test]
async fn sql_outside_a_member_transaction_sees_no_rows(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.create_company().await.create_client("Own client").await;

    assert_eq!(
        query_names(&app.state.pool, "SELECT name FROM clients").await,
        Vec::<String>::new()
    );
}

#[sqlx::test(migrations = false)]
async fn the_server_runs_with_a_database_owner_that_is_not_a_superuser(pool: PgPool) {
    let role = format!("gearcall_test_{}", Uuid::now_v7().simple());
    let options = pool.connect_options().as_ref().clone().username(&role).password(&role);
    let database = options.get_database().unwrap().to_owned();
    let setup = format!(
        r#"CREATE ROLE {role} LOGIN CREATEROLE PASSWORD '{role}'; ALTER DATABASE "{database}" OWNER TO {role}"#
    );
    sqlx::raw_sql(AssertSqlSafe(setup)).execute(&pool).await.unwrap();

    run_migrations(&options).await.unwrap();
    let app = TestApp::start(PgPool::connect_lazy_with(options)).await;
    let admin = app.create_company().await;
    admin.create_client("Own client").await;
    let page = admin.get("/clients").await.expect_ok();

    let cleanup =
        format!("REASSIGN OWNED BY {role} TO CURRENT_USER; DROP OWNED BY {role}; DROP ROLE {role}");
    sqlx::raw_sql(AssertSqlSafe(cleanup)).execute(&pool).await.unwrap();
    assert_eq!(collect_field(&page["items"], "name"), ["Own client"]);
}
