//! Users, their passwords and their logins.

mod logins;
mod password;
mod sign_in;

pub use self::password::{NewPassword, PasswordHasher};
use crate::http::ApiRouter;

pub fn router() -> ApiRouter {
    ApiRouter::new().merge(logins::router()).merge(sign_in::router())
}
