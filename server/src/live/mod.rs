//! Live changes. A message is a hint that carries no record data; devices fetch what changed.

mod hub;
mod message;
mod socket;

pub use self::hub::Hub;
pub use self::message::{Change, SocketMessage, Topic};
pub use self::socket::router;
