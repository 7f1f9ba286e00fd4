//! Outgoing mail. A request queues it in the database, and a background task sends it.

mod messages;

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use lettre::message::{Mailbox, MultiPart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use sqlx::{PgConnection, PgPool};
use tokio::sync::Notify;
use tokio_util::sync::CancellationToken;

pub use self::messages::Mail;
use crate::config::Config;

/// Shorter than the first retry delay of `claim_mail()`, so that two attempts never overlap.
const SEND_TIMEOUT: Duration = Duration::from_secs(30);
const MAX_ATTEMPTS: i32 = 12;

pub struct Mailer {
    /// `None` when `SMTP_URL` is not set.
    transport: Option<AsyncSmtpTransport<Tokio1Executor>>,
    sender: Mailbox,
    pool: PgPool,
    delivery_requests: Notify,
}

struct QueuedMail {
    code_hash: Vec<u8>,
    recipient: String,
    subject: String,
    text_body: String,
    html_body: String,
    attempt_count: i32,
}

impl Mailer {
    pub fn start(
        config: &Config,
        pool: &PgPool,
        shutdown: &CancellationToken,
    ) -> anyhow::Result<Arc<Self>> {
        let builder = config
            .smtp_url
            .as_ref()
            .map(|url| AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str()))
            .transpose()
            .context("SMTP_URL is invalid")?;
        if builder.is_none() {
            tracing::warn!("SMTP_URL is not set; invite and password reset mail is disabled");
        }
        let mailer = Arc::new(Self {
            transport: builder.map(|builder| builder.build()),
            sender: config.mail_from.clone(),
            pool: pool.clone(),
            delivery_requests: Notify::new(),
        });
        let delivering = Arc::clone(&mailer).deliver_on_request();
        tokio::spawn(shutdown.clone().run_until_cancelled_owned(delivering));
        Ok(mailer)
    }

    pub fn is_enabled(&self) -> bool {
        self.transport.is_some()
    }

    /// Queues `mail` in the transaction that stores its code. After the commit, call
    /// [`Self::request_delivery`].
    pub async fn enqueue(&self, connection: &mut PgConnection, mail: Mail<'_>) -> sqlx::Result<()> {
        if self.is_enabled() {
            sqlx::query!(
                "SELECT FROM enqueue_mail($1, $2, $3, $4, $5)",
                mail.code.hash(),
                mail.recipient,
                mail.subject,
                mail.render_text(),
                mail.render_html(),
            )
            .execute(connection)
            .await?;
        }
        Ok(())
    }

    /// Makes the background task send the mail that is due.
    pub fn request_delivery(&self) {
        self.delivery_requests.notify_one();
    }

    async fn deliver_on_request(self: Arc<Self>) {
        loop {
            self.delivery_requests.notified().await;
            if let Err(error) = self.deliver_due_mail().await {
                tracing::warn!(%error, "cannot read the mail queue");
            }
        }
    }

    pub async fn deliver_due_mail(&self) -> sqlx::Result<()> {
        let Some(transport) = &self.transport else {
            return Ok(());
        };
        while let Some(mail) = self.claim_mail().await? {
            let result = self.send_mail(transport, &mail).await;
            if let Err(error) = &result {
                let error = format!("{error:#}");
                tracing::warn!(error, attempt_count = mail.attempt_count, "cannot send mail");
            }
            if result.is_ok() || mail.attempt_count >= MAX_ATTEMPTS {
                sqlx::query!("SELECT FROM delete_mail($1)", mail.code_hash)
                    .execute(&self.pool)
                    .await?;
            }
        }
        Ok(())
    }

    async fn claim_mail(&self) -> sqlx::Result<Option<QueuedMail>> {
        sqlx::query_as!(
            QueuedMail,
            r#"SELECT code_hash AS "code_hash!", recipient AS "recipient!", subject AS "subject!",
                      text_body AS "text_body!", html_body AS "html_body!",
                      attempt_count AS "attempt_count!"
               FROM claim_mail()"#,
        )
        .fetch_optional(&self.pool)
        .await
    }

    async fn send_mail(
        &self,
        transport: &AsyncSmtpTransport<Tokio1Executor>,
        mail: &QueuedMail,
    ) -> anyhow::Result<()> {
        let body =
            MultiPart::alternative_plain_html(mail.text_body.clone(), mail.html_body.clone());
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.recipient.parse()?))
            .subject(&mail.subject)
            .message_id(None)
            .multipart(body)?;
        tokio::time::timeout(SEND_TIMEOUT, transport.send(message)).await??;
        Ok(())
    }
}
