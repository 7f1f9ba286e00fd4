//! The WebSocket at `/ws`. The client's first message is `{"access_token": "…"}`.

use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade};
use axum::response::Response;
use axum::routing::get;
use chrono::Utc;
use serde::Deserialize;
use tokio::sync::broadcast::error::RecvError;
use tokio::time::{Instant, interval_at, timeout};
use uuid::Uuid;

use super::message::StatusMessage;
use super::{SocketMessage, Topic};
use crate::access::{Role, Secret, SignedInUser};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Query};
use crate::problem;
use crate::state::AppState;

const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(20);
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(5);
/// The default buffers take 130 kB for each socket.
const BUFFER_BYTES: usize = 4096;

pub fn router() -> ApiRouter {
    ApiRouter::new().route("/ws", get(open_socket))
}

#[derive(Deserialize)]
struct SocketQuery {
    company: Uuid,
}

#[derive(Deserialize)]
struct AuthenticationMessage {
    access_token: Secret,
}

/// The discriminant is the WebSocket close code.
#[derive(Clone, Copy)]
enum CloseReason {
    /// The connection failed or the server is stopping. The client reconnects.
    GoingAway = 1001,
    /// The access token is invalid. The client refreshes it.
    Unauthorized = 4401,
    /// The login has ended, or the user is not an active member.
    NoAccess = 4404,
}

impl From<ApiError> for CloseReason {
    fn from(error: ApiError) -> Self {
        match error {
            ApiError::Unauthorized(_) => Self::Unauthorized,
            ApiError::NotFound => Self::NoAccess,
            _ => Self::GoingAway,
        }
    }
}

async fn open_socket(
    State(state): State<AppState>,
    Query(query): Query<SocketQuery>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade.map_err(|rejection| {
        ApiError::Malformed(problem!("malformed_request", cause = rejection.body_text()))
    })?;
    Ok(upgrade
        .read_buffer_size(BUFFER_BYTES)
        .write_buffer_size(BUFFER_BYTES)
        .max_message_size(BUFFER_BYTES)
        .max_frame_size(BUFFER_BYTES)
        .on_upgrade(move |socket| Connection { socket, state, company_id: query.company }.run()))
}

struct Connection {
    socket: WebSocket,
    state: AppState,
    company_id: Uuid,
}

impl Connection {
    async fn run(mut self) {
        let reason = self.forward_changes().await.err().unwrap_or(CloseReason::GoingAway);
        let frame = CloseFrame { code: reason as u16, reason: "".into() };
        // The peer may already be gone.
        self.send(Message::Close(Some(frame))).await.ok();
    }

    async fn forward_changes(&mut self) -> Result<(), CloseReason> {
        let login_id = self.authenticate().await?.login_id;
        // Subscribe first, so that every change is either forwarded or within the heartbeat's revision.
        let mut changes = self.state.hub.subscribe(self.company_id);
        let mut role = self.send_heartbeat(login_id).await?;
        let mut heartbeats = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
        loop {
            tokio::select! {
                change = changes.recv() => match change {
                    Ok(change) => {
                        let topic = change.topic;
                        if role.has_permission(topic.required_permission()) {
                            self.send_json(&SocketMessage::Change(change)).await?;
                        }
                        if topic == Topic::MemberUpdated {
                            role = self.send_heartbeat(login_id).await?;
                        }
                    }
                    Err(RecvError::Lagged(_) | RecvError::Closed) => return Ok(()),
                },
                _ = heartbeats.tick() => role = self.send_heartbeat(login_id).await?,
                message = self.socket.recv() => {
                    if matches!(message, None | Some(Err(_) | Ok(Message::Close(_)))) {
                        return Ok(());
                    }
                }
                () = self.state.shutdown.cancelled() => return Ok(()),
            }
        }
    }

    async fn authenticate(&mut self) -> Result<SignedInUser, CloseReason> {
        let Ok(Some(Ok(Message::Text(text)))) =
            timeout(AUTHENTICATION_TIMEOUT, self.socket.recv()).await
        else {
            return Err(CloseReason::Unauthorized);
        };
        let message: AuthenticationMessage =
            serde_json::from_str(&text).map_err(|_| CloseReason::Unauthorized)?;
        Ok(SignedInUser::authenticate(&self.state.pool, &message.access_token).await?)
    }

    /// Verifies that the login and the membership still exist, and returns the current role.
    async fn send_heartbeat(&mut self, login_id: Uuid) -> Result<Role, CloseReason> {
        let row = sqlx::query!(
            r#"SELECT role AS "role!: Role", revision AS "revision!", sync_epoch AS "sync_epoch!"
               FROM get_socket_state($1, $2)"#,
            login_id,
            self.company_id,
        )
        .fetch_one(&self.state.pool)
        .await
        .map_err(ApiError::from)?;
        let heartbeat = StatusMessage::Heartbeat {
            revision: row.revision,
            sync_epoch: row.sync_epoch,
            server_time: Utc::now(),
        };
        self.send_json(&SocketMessage::Status(heartbeat)).await?;
        Ok(row.role)
    }

    async fn send_json(&mut self, message: &SocketMessage) -> Result<(), CloseReason> {
        let json = serde_json::to_string(message).expect("a socket message serialises to JSON");
        self.send(Message::text(json)).await
    }

    async fn send(&mut self, message: Message) -> Result<(), CloseReason> {
        match timeout(SEND_TIMEOUT, self.socket.send(message)).await {
            Ok(Ok(())) => Ok(()),
            _ => Err(CloseReason::GoingAway),
        }
    }
}
