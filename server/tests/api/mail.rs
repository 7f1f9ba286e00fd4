use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, SmtpServer, TestApp, TestUser, get_id, wait_until};

const EMAIL: &str = "operator@example.com";
const MAKE_MAIL_DUE: &str = "UPDATE outgoing_mail SET next_attempt_at = now()";

/// Returns the id of an invite whose first delivery attempt failed.
async fn create_undelivered_invite(smtp: &mut SmtpServer, admin: &TestUser) -> String {
    smtp.set_rejecting(true);
    let invite = admin.create_invite(EMAIL, "field").await;
    smtp.receive_mail().await;
    smtp.set_rejecting(false);
    get_id(&invite)
}

async fn wait_until_queue_is_empty(app: &TestApp) {
    wait_until("the queue is empty", async || app.count_rows("outgoing_mail").await == 0).await;
}

#[sqlx::test]
async fn an_invite_mail_holds_the_code_and_a_link_without_it(pool: PgPool) {
    let mut smtp = SmtpServer::start().await;
    let app = smtp.start_app(pool).await;

    let invite = app.create_company().await.create_invite(EMAIL, "field").await;

    let mail = smtp.receive_mail().await;
    assert_eq!(mail.get_code(), invite["code"]);
    assert!(mail.text.contains("https://gearcall.example.com/app/invite\n"), "{}", mail.text);
}

#[sqlx::test]
async fn a_mail_is_in_the_language_of_the_request(pool: PgPool) {
    let mut smtp = SmtpServer::start().await;
    let app = smtp.start_app(pool).await;
    let admin = app.create_company().await;

    let request = admin.post(&admin.get_invites_path(), json!({ "email": EMAIL, "role": "field" }));
    request.add_header("accept-language", "pt-BR").await.expect_ok();

    assert!(smtp.receive_mail().await.text.contains("convidou você para Test Rental"));
}

#[sqlx::test]
async fn a_company_name_stays_text_in_the_html_and_the_headers(pool: PgPool) {
    let mut smtp = SmtpServer::start().await;
    let app = smtp.start_app(pool).await;
    let admin = app.create_company().await;
    app.execute_sql(r"UPDATE companies SET name = E'<b>A&B</b>\r\nBcc: other@example.com'").await;

    admin.create_invite(EMAIL, "field").await;

    let mail = smtp.receive_mail().await;
    assert!(mail.html.contains("&lt;b&gt;A&amp;B&lt;/b&gt;") && !mail.html.contains("<b>"));
    assert!(!mail.headers.contains("\nBcc:"), "{}", mail.headers);
}

#[sqlx::test]
async fn a_sent_mail_is_deleted_from_the_queue(pool: PgPool) {
    let mut smtp = SmtpServer::start().await;
    let app = smtp.start_app(pool).await;

    app.create_company().await.create_invite(EMAIL, "field").await;

    smtp.receive_mail().await;
    wait_until_queue_is_empty(&app).await;
}

#[sqlx::test]
async fn a_rejected_mail_is_not_retried_before_it_is_due(pool: PgPool) {
    let mut smtp = SmtpServer::start().await;
    let app = smtp.start_app(pool).await;
    create_undelivered_invite(&mut smtp, &app.create_company().await).await;

    app.state.mailer.deliver_due_mail().await.unwrap();

    assert_eq!((smtp.count_unread_mail(), app.count_rows("outgoing_mail").await), (0, 1));
}

#[sqlx::test]
async fn a_rejected_mail_is_retried_once_by_two_instances(pool: PgPool) {
    let mut smtp = SmtpServer::start().await;
    let (app, other_app) = (smtp.start_app(pool.clone()).await, smtp.start_app(pool).await);
    create_undelivered_invite(&mut smtp, &app.create_company().await).await;
    app.execute_sql(MAKE_MAIL_DUE).await;

    let (mailer, other_mailer) = (&app.state.mailer, &other_app.state.mailer);
    tokio::try_join!(mailer.deliver_due_mail(), other_mailer.deliver_due_mail()).unwrap();

    wait_until_queue_is_empty(&app).await;
    assert_eq!(smtp.count_unread_mail(), 1);
}

#[sqlx::test]
async fn the_mail_of_a_revoked_invite_is_not_retried(pool: PgPool) {
    let mut smtp = SmtpServer::start().await;
    let app = smtp.start_app(pool).await;
    let admin = app.create_company().await;
    let invite_id = create_undelivered_invite(&mut smtp, &admin).await;
    admin.delete(&format!("{}/{invite_id}", admin.get_invites_path())).await.expect_ok();
    app.execute_sql(MAKE_MAIL_DUE).await;

    app.state.mailer.deliver_due_mail().await.unwrap();

    assert_eq!((smtp.count_unread_mail(), app.count_rows("outgoing_mail").await), (0, 0));
}
