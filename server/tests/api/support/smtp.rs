//! An SMTP server on a loopback port that keeps what it receives.

use std::sync::Arc;
use std::sync::atomic::{AtomicBool, Ordering};
use std::time::Duration;

use base64::prelude::{BASE64_STANDARD, Engine};
use sqlx::PgPool;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::mpsc;

use super::TestApp;

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(20);

pub struct SmtpServer {
    port: u16,
    is_rejecting: Arc<AtomicBool>,
    messages: mpsc::UnboundedReceiver<String>,
}

pub struct ReceivedMail {
    pub headers: String,
    pub text: String,
    pub html: String,
}

impl ReceivedMail {
    /// The code is the second paragraph.
    pub fn get_code(&self) -> &str {
        self.text.split("\n\n").nth(1).expect("the mail has a code")
    }
}

impl SmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let (sender, messages) = mpsc::unbounded_channel();
        let port = listener.local_addr().unwrap().port();
        let server = Self { port, is_rejecting: Arc::default(), messages };
        let is_rejecting = Arc::clone(&server.is_rejecting);
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, sender.clone(), Arc::clone(&is_rejecting)));
            }
        });
        server
    }

    /// Starts an instance that sends its mail here.
    pub async fn start_app(&self, pool: PgPool) -> TestApp {
        let url = format!("smtp://127.0.0.1:{}", self.port).parse().unwrap();
        TestApp::start_with(pool, |config| config.smtp_url = Some(url)).await
    }

    /// While set, each message is received and then answered with a temporary failure.
    pub fn set_rejecting(&self, is_rejecting: bool) {
        self.is_rejecting.store(is_rejecting, Ordering::SeqCst);
    }

    pub fn count_unread_mail(&self) -> usize {
        self.messages.len()
    }

    pub async fn receive_mail(&mut self) -> ReceivedMail {
        let message = tokio::time::timeout(RECEIVE_TIMEOUT, self.messages.recv()).await;
        let message = message.expect("a mail arrives").unwrap();
        let boundary = message.split("boundary=\"").nth(1).unwrap().split('"').next().unwrap();
        let parts: Vec<_> = message.split(&format!("--{boundary}")).collect();
        ReceivedMail {
            headers: parts[0].to_owned(),
            text: decode_part(parts[1]),
            html: decode_part(parts[2]),
        }
    }
}

async fn serve_connection(
    stream: TcpStream,
    sender: mpsc::UnboundedSender<String>,
    is_rejecting: Arc<AtomicBool>,
) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 Ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        let mut reply = "250 OK\r\n";
        if command == "DATA" {
            writer.write_all(b"354 Continue\r\n").await?;
            let mut message = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message += &format!("{}\n", line.strip_prefix('.').unwrap_or(&line));
            }
            if is_rejecting.load(Ordering::SeqCst) {
                reply = "451 Try again later\r\n";
            }
            sender.send(message).ok();
        }
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}

fn decode_part(part: &str) -> String {
    let (headers, body) = part.split_once("\n\n").unwrap();
    let bytes = if headers.contains("base64") {
        BASE64_STANDARD.decode(body.replace('\n', "")).unwrap()
    } else if headers.contains("quoted-printable") {
        quoted_printable::decode(body, quoted_printable::ParseMode::Robust).unwrap()
    } else {
        body.into()
    };
    String::from_utf8(bytes).unwrap().replace("\r\n", "\n")
}
