//! What every operation needs to know about its check.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::{Member, Permission};
use crate::error::{ApiError, ApiResult};
use crate::operations::Outcome;
use crate::problem;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum CheckKind {
    Dispatch,
    Return,
    Inventory,
}

impl CheckKind {
    pub fn required_permission(self) -> Permission {
        match self {
            Self::Dispatch | Self::Return => Permission::Scan,
            Self::Inventory => Permission::ManageAssets,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum CheckStatus {
    Open,
    Finished,
    Cancelled,
}

#[derive(Clone, Copy)]
pub struct CheckContext {
    pub id: Uuid,
    pub kind: CheckKind,
    pub status: CheckStatus,
    pub event_id: Option<Uuid>,
    is_event_closed: bool,
    /// The device given to [`Self::fetch_for_device`] was seen in the last 5 seconds.
    pub(super) is_device_present: bool,
}

impl CheckContext {
    /// Returns the check whose id or alias is `id`.
    pub async fn find(connection: &mut PgConnection, id: Uuid) -> ApiResult<Option<Self>> {
        Self::find_for_device(connection, id, None).await
    }

    async fn find_for_device(
        connection: &mut PgConnection,
        id: Uuid,
        device_id: Option<&str>,
    ) -> ApiResult<Option<Self>> {
        let check = sqlx::query_as!(
            Self,
            r#"SELECT id, kind AS "kind: _", status AS "status: _", event_id,
                      (SELECT status IN ('closed', 'cancelled') FROM events WHERE id = event_id)
                        IS TRUE AS "is_event_closed!",
                      (SELECT last_seen_at > now() - interval '5 seconds' FROM check_participants
                       WHERE check_id = id AND user_id = (SELECT get_request_user_id()) AND device_id = $2)
                        IS TRUE AS "is_device_present!"
               FROM checks
               WHERE id = (SELECT coalesce((SELECT check_id FROM check_aliases WHERE id = $1), $1))"#,
            id,
            device_id,
        )
        .fetch_optional(connection)
        .await?;
        Ok(check)
    }

    pub async fn fetch(connection: &mut PgConnection, id: Uuid) -> ApiResult<Self> {
        Self::find(connection, id).await?.ok_or(ApiError::NotFound)
    }

    /// Answers 403 unless `member` may run a check of this kind.
    pub async fn fetch_for_operator<P>(
        connection: &mut PgConnection,
        member: &Member<P>,
        id: Uuid,
    ) -> ApiResult<Self> {
        Self::fetch_for_device(connection, member, id, None).await
    }

    /// Like [`Self::fetch_for_operator`], for a request that then records the device's activity.
    pub async fn fetch_for_device<P>(
        connection: &mut PgConnection,
        member: &Member<P>,
        id: Uuid,
        device_id: Option<&str>,
    ) -> ApiResult<Self> {
        let check =
            Self::find_for_device(connection, id, device_id).await?.ok_or(ApiError::NotFound)?;
        member.require_permission(check.kind.required_permission())?;
        Ok(check)
    }

    /// Returns the outcome of every queued operation when the check accepts none.
    pub fn get_rejection(self) -> Option<Outcome> {
        if self.is_event_closed {
            return Some(Outcome::EventClosed);
        }
        (self.status == CheckStatus::Cancelled).then_some(Outcome::CheckCancelled)
    }

    /// Returns the event that a return brings assets back from.
    pub fn get_returning_event_id(self) -> Option<Uuid> {
        self.event_id.filter(|_| self.kind == CheckKind::Return)
    }

    pub fn ensure_open(self) -> ApiResult<()> {
        match self.status {
            CheckStatus::Open => Ok(()),
            CheckStatus::Finished => Err(ApiError::Conflict(problem!("check_finished"))),
            CheckStatus::Cancelled => Err(ApiError::Conflict(problem!("check_cancelled"))),
        }
    }
}
