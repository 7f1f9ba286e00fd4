//! The language of the current request. Messages for users are in `locales/`.

use axum::extract::Request;
use axum::http::header::ACCEPT_LANGUAGE;
use axum::middleware::Next;
use axum::response::Response;

use crate::http::get_header;

#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub enum Language {
    #[default]
    English,
    Portuguese,
    Spanish,
}

tokio::task_local! {
    static REQUEST_LANGUAGE: Language;
}

impl Language {
    /// Returns the language of the current request, or English outside a request.
    pub fn current() -> Self {
        REQUEST_LANGUAGE.try_with(|language| *language).unwrap_or_default()
    }

    /// Returns the first supported language of an `Accept-Language` value.
    pub fn from_accept_language(header: &str) -> Self {
        header
            .to_ascii_lowercase()
            .split(',')
            .find_map(|tag| match tag.trim().split(['-', ';']).next()? {
                "en" => Some(Self::English),
                "pt" => Some(Self::Portuguese),
                "es" => Some(Self::Spanish),
                _ => None,
            })
            .unwrap_or_default()
    }

    pub fn tag(self) -> &'static str {
        match self {
            Self::English => "en",
            Self::Portuguese => "pt-BR",
            Self::Spanish => "es",
        }
    }

    /// Runs `task` with this as the current language, for work on a blocking thread.
    pub fn scope<T>(self, task: impl FnOnce() -> T) -> T {
        REQUEST_LANGUAGE.sync_scope(self, task)
    }
}

pub async fn set_request_language(request: Request, next: Next) -> Response {
    let header = get_header(request.headers(), ACCEPT_LANGUAGE.as_str());
    let language = header.map(Language::from_accept_language).unwrap_or_default();
    REQUEST_LANGUAGE.scope(language, next.run(request)).await
}

/// Returns the message `key` in the current language, for a key that is built at run time.
pub fn translate_key(key: &str) -> String {
    rust_i18n::t!(key, locale = Language::current().tag()).into_owned()
}

/// Returns the message `$key` of `locales/` in the current language.
#[macro_export]
macro_rules! translate {
    ($key:literal $(, $name:ident = $value:expr)* $(,)?) => {
        rust_i18n::t!($key, locale = $crate::language::Language::current().tag() $(, $name = $value)*)
            .into_owned()
    };
}
