use std::sync::Arc;

use axum::http::Method;
use axum_test::{TestRequest, TestServer, TestWebSocket, WsMessage};
use serde_json::{Value, json};
use uuid::Uuid;

use super::ResponseExt;

/// Sends requests as one member of one company.
#[derive(Clone)]
pub struct TestUser {
    pub server: Arc<TestServer>,
    pub company_id: Uuid,
    pub user_id: Uuid,
    pub email: String,
    pub access_token: String,
}

impl TestUser {
    pub fn request(&self, method: Method, path: &str) -> TestRequest {
        self.server
            .method(method, path)
            .authorization_bearer(&self.access_token)
            .add_header("x-company-id", self.company_id.to_string())
    }

    pub fn get(&self, path: &str) -> TestRequest {
        self.request(Method::GET, path)
    }

    /// Returns the `items` of the first page of the list at `path`.
    pub async fn list_items(&self, path: &str) -> Value {
        self.get(path).await.expect_ok()["items"].take()
    }

    pub fn post(&self, path: &str, body: Value) -> TestRequest {
        self.request(Method::POST, path).json(&body)
    }

    /// Updates the record at `path`, based on the revision of `loaded_record`.
    pub fn put(&self, path: &str, loaded_record: &Value, body: Value) -> TestRequest {
        self.request(Method::PUT, path)
            .add_query_param("expected_revision", &loaded_record["revision"])
            .json(&body)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.request(Method::DELETE, path)
    }

    /// Opens the company's socket and sends the access token.
    pub async fn open_socket(&self) -> TestWebSocket {
        let path = format!("/ws?company={}", self.company_id);
        let mut socket = self.server.get_websocket(&path).await.into_websocket().await;
        socket.send_json(&json!({ "access_token": self.access_token })).await;
        socket
    }

    /// Opens the company's socket and consumes the first heartbeat.
    pub async fn subscribe(&self) -> TestWebSocket {
        let mut socket = self.open_socket().await;
        assert_eq!(socket.receive_json::<Value>().await["type"], "heartbeat");
        socket
    }
}

pub async fn receive_close_code(socket: &mut TestWebSocket) -> u16 {
    loop {
        if let WsMessage::Close(Some(frame)) = socket.receive_message().await {
            return frame.code.into();
        }
    }
}
