//! Who is calling, what they may do, and the transactions that act as them.

mod caller;
mod idempotency;
mod one_time_code;
mod permissions;
mod secret;
mod transaction;
mod write_locks;

pub use self::caller::{Member, SignedInUser};
pub use self::idempotency::IdempotencyKey;
pub use self::one_time_code::OneTimeCode;
pub use self::permissions::{Permission, RequiredPermission, Role, can};
pub use self::secret::Secret;
pub use self::transaction::{ReadTransaction, WriteResult, WriteTransaction, begin_as_member};
pub use self::write_locks::WriteLocks;
