//! A valid request to one route, and who may send it.

use axum::http::Method;
use serde_json::Value;

#[derive(Clone, Copy, PartialEq)]
pub enum Access {
    Public,
    SignedIn,
    Portal,
    Roles(&'static [&'static str]),
}

#[derive(Clone)]
pub enum Body {
    None,
    Json(Value),
    Bytes { content_type: &'static str, bytes: Vec<u8> },
}

#[derive(Clone)]
pub struct RouteCase {
    pub method: Method,
    /// The path in the OpenAPI document.
    pub template: &'static str,
    pub access: Access,
    pub path_parameters: Vec<String>,
    pub query: Vec<(String, String)>,
    pub body: Body,
    /// Whether the path names a record of the first company.
    pub has_record_in_path: bool,
    /// An error code that also proves access, for a request that is valid for only one caller.
    pub accepted_error_code: Option<&'static str>,
}

/// `name` is a method and a path, as in `GET /clients/{id}`.
pub fn route(name: &'static str, access: Access) -> RouteCase {
    let (method, template) = name.split_once(' ').unwrap();
    RouteCase {
        method: method.parse().unwrap(),
        template,
        access,
        path_parameters: Vec::new(),
        query: Vec::new(),
        body: Body::None,
        has_record_in_path: false,
        accepted_error_code: None,
    }
}

impl RouteCase {
    /// Fills the next path parameter with the id of `record`.
    pub fn with_record(self, record: &Value) -> Self {
        Self { has_record_in_path: true, ..self.with_segment(record["id"].as_str().unwrap()) }
    }

    /// Like [`Self::with_record`], for an update that takes `expected_revision`.
    pub fn with_revised_record(self, record: &Value) -> Self {
        self.with_record(record).with_query(&format!("expected_revision={}", record["revision"]))
    }

    pub fn with_segment(mut self, value: &str) -> Self {
        self.path_parameters.push(value.to_owned());
        self
    }

    pub fn with_query(mut self, query: &str) -> Self {
        self.query.extend(form_urlencoded::parse(query.as_bytes()).into_owned());
        self
    }

    pub fn with_json(self, body: Value) -> Self {
        Self { body: Body::Json(body), ..self }
    }

    pub fn with_bytes(self, content_type: &'static str, bytes: impl Into<Vec<u8>>) -> Self {
        Self { body: Body::Bytes { content_type, bytes: bytes.into() }, ..self }
    }

    pub fn with_accepted_error(self, code: &'static str) -> Self {
        Self { accepted_error_code: Some(code), ..self }
    }

    pub fn get_name(&self) -> String {
        format!("{} {}", self.method, self.template)
    }

    pub fn build_url(&self) -> String {
        let mut parameters = self.path_parameters.iter().map(String::as_str);
        let segments: Vec<_> = (self.template.split('/'))
            .map(
                |segment| {
                    if segment.starts_with('{') { parameters.next().unwrap() } else { segment }
                },
            )
            .collect();
        format!("{}?{}", segments.join("/"), serde_urlencoded::to_string(&self.query).unwrap())
    }
}
