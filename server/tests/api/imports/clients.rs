use serde_json::json;
use sqlx::PgPool;

use super::list_error_cells;
use crate::support::{ResponseExt, TestApp, select_fields};

const FILE: &str = "Nombre;Tipo;NIF;Correo;Ciudad\n\
                    Teatro del Puerto;Empresa;00123;Info@Example.com;Cádiz\n\
                    Wedding client;Particular;;;\n";

#[sqlx::test]
async fn import_adds_clients_from_spanish_headers_and_words(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    admin.upload("/imports/clients", FILE).await.expect_ok();

    assert_eq!(
        select_fields(&admin.list_items("/clients").await, &["kind", "tax_id", "email", "city"]),
        json!([["company", "00123", "info@example.com", "Cádiz"], ["individual", "", null, ""]])
    );
}

#[sqlx::test]
async fn import_of_the_same_clients_again_adds_nothing(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    admin.upload("/imports/clients", FILE).await.expect_ok();

    let result = admin.upload("/imports/clients", FILE).await.expect_ok();

    assert_eq!(
        (&result["totals"]["new_count"], &result["totals"]["existing_count"]),
        (&json!(0), &json!(2))
    );
}

#[sqlx::test]
async fn preview_rejects_an_invalid_email_and_a_missing_name(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let file = "Name,Email\nBeacon Hall,not an address\n,info@example.com\n";

    let response = app.create_company().await.upload("/imports/clients/preview", file).await;

    assert_eq!(list_error_cells(&response.expect_ok()), json!([[2, "Email"], [3, "Name"]]));
}

#[sqlx::test]
async fn import_keeps_a_client_that_is_named_total(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    admin.upload("/imports/clients", "Name,Phone\nTotal,555 0100\n").await.expect_ok();

    assert_eq!(admin.list_items("/clients").await[0]["name"], "Total");
}
