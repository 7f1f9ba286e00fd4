mod accounts;
mod app;
mod builders;
mod photos;
pub mod scanning;
mod smtp;
mod user;

use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::Value;

pub use self::app::{PASSWORD, TestApp};
pub use self::photos::encode_png;
pub use self::smtp::SmtpServer;
pub use self::user::TestUser;

pub trait ResponseExt {
    /// Asserts that the status is 200 and returns the body.
    fn expect_ok(&self) -> Value;

    /// Asserts the status and the error code, and returns the body.
    fn expect_error(&self, status: StatusCode, code: &str) -> Value;
}

impl ResponseExt for TestResponse {
    #[track_caller]
    fn expect_ok(&self) -> Value {
        self.assert_status_ok().json()
    }

    #[track_caller]
    fn expect_error(&self, status: StatusCode, code: &str) -> Value {
        let body: Value = self.assert_status(status).json();
        assert_eq!(body["code"], code, "{body}");
        body
    }
}

#[track_caller]
pub fn get_id(record: &Value) -> String {
    record["id"].as_str().expect("the record has an id").to_owned()
}

/// Returns the string `field` of each element of `list`.
#[track_caller]
pub fn collect_field(list: &Value, field: &str) -> Vec<String> {
    let elements = list.as_array().expect("the value is an array");
    elements
        .iter()
        .map(|element| element[field].as_str().expect("the field is a string").to_owned())
        .collect()
}
