use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestApp, TestUser, receive_close_code};

#[sqlx::test]
async fn a_write_is_announced_with_its_revision(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let mut socket = admin.subscribe().await;

    let client = admin.create_client("Beacon Hall").await;

    let expected =
        json!({ "type": "client.updated", "revision": client["revision"], "ids": [client["id"]] });
    socket.assert_receive_json(&expected).await;
}

#[sqlx::test]
async fn a_write_reaches_a_socket_on_another_instance(pool: PgPool) {
    let (writing_app, listening_app) =
        (TestApp::start(pool.clone()).await, TestApp::start(pool).await);
    let admin = writing_app.create_company().await;
    let mut socket =
        TestUser { server: listening_app.server.clone(), ..admin.clone() }.subscribe().await;

    let client = admin.create_client("Beacon Hall").await;

    assert_eq!(socket.receive_json::<Value>().await["ids"], json!([client["id"]]));
}

#[sqlx::test]
async fn a_socket_receives_no_change_of_another_company(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (admin, other_admin) = (app.create_company().await, app.create_company().await);
    let mut socket = admin.subscribe().await;

    other_admin.create_client("Zenith Events").await;
    let own_client = admin.create_client("Beacon Hall").await;

    assert_eq!(socket.receive_json::<Value>().await["ids"], json!([own_client["id"]]));
}

#[sqlx::test]
async fn a_socket_with_an_invalid_token_is_closed(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = TestUser { access_token: "invalid".into(), ..app.create_company().await };

    assert_eq!(receive_close_code(&mut user.open_socket().await).await, 4401);
}

#[sqlx::test]
async fn a_socket_for_another_company_is_closed(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let company_id = app.create_company().await.company_id;
    let outsider = TestUser { company_id, ..app.create_company().await };

    assert_eq!(receive_close_code(&mut outsider.open_socket().await).await, 4404);
}
