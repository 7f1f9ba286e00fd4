//! Users, their passwords and their logins.

mod account_write;
mod attempts;
mod logins;
mod password;
mod password_reset;
mod profile;
mod sign_in;

pub use self::password::{NewPassword, PasswordHasher};
use crate::http::ApiRouter;

pub fn router() -> ApiRouter {
    ApiRouter::new()
        .merge(logins::router())
        .merge(password_reset::router())
        .merge(profile::router())
        .merge(sign_in::router())
}
