//! Which devices take part in a check, so that finishing can warn about one that is disconnected.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::CheckContext;
use crate::access::{Member, can};
use crate::error::{ApiResult, ConstraintExt};
use crate::http::{Json, Page, Path};
use crate::{define_integer, define_text};

/// Three missed reports.
const PRESENCE_TIMEOUT_SECONDS: f64 = 30.0;

define_text!(DeviceId, 1..=128, allows_line_breaks: false);
define_integer!(PendingCount, 0..=1_000_000_000);

#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
enum ParticipantState {
    Connected,
    /// Silent for 30 seconds without having left, so it may hold scans that it has not sent.
    Disconnected,
    Left,
}

#[derive(Serialize, ToSchema)]
#[schema(as = CheckParticipant)]
pub struct Participant {
    #[serde(skip)]
    check_id: Uuid,
    user_id: Uuid,
    #[schema(required)]
    name: Option<String>,
    device_id: String,
    state: ParticipantState,
    /// The length of the device's queue at its last report.
    pending_count: i32,
    last_seen_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
pub(super) struct PresenceInput {
    device_id: DeviceId,
    pending_count: Option<PendingCount>,
    /// The device is closing the check's screen. It has left only if nothing is pending.
    #[serde(default)]
    is_leaving: bool,
}

/// Reports that a device is in the check, and lists the participants. Send it every 10 seconds.
#[utoipa::path(post, path = "/checks/{id}/presence", responses((status = OK, body = Page<Participant>)))]
pub(super) async fn report_check_presence(
    member: Member<can::Scan>,
    Path(id): Path<Uuid>,
    Json(input): Json<PresenceInput>,
) -> ApiResult<Json<Page<Participant>>> {
    // Presence is not synchronised by revision, so it does not wait for the company's write lock.
    let mut transaction = member.begin_unlocked_write().await?;
    let check = CheckContext::fetch_for_operator(&mut transaction, &member, id).await?;
    let pending_count = input.pending_count.map_or(0, PendingCount::get);
    sqlx::query!(
        "INSERT INTO check_participants (check_id, device_id, pending_count, has_left)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (company_id, check_id, user_id, device_id) DO UPDATE
         SET last_seen_at = now(), pending_count = $3, has_left = $4",
        check.id,
        &*input.device_id,
        pending_count,
        input.is_leaving && pending_count == 0,
    )
    .execute(&mut *transaction)
    .await
    .on_missing_reference("check_participants_company_id_check_id_fkey")?;
    let participants = list_participants(&mut transaction, &[check.id]).await?.remove(&check.id);
    transaction.commit().await?;
    Ok(Json(Page::complete(participants.unwrap_or_default())))
}

/// Lists the caller's `device_id` as a participant that was seen now, unless it just was.
pub async fn record_activity(
    connection: &mut PgConnection,
    check: CheckContext,
    device_id: &str,
) -> ApiResult<()> {
    if check.is_device_present {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO check_participants (check_id, device_id) VALUES ($1, $2)
         ON CONFLICT (company_id, check_id, user_id, device_id) DO UPDATE SET last_seen_at = now()",
        check.id,
        device_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the participants of each of `check_ids`, in the order in which they joined.
pub async fn list_participants(
    connection: &mut PgConnection,
    check_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, Vec<Participant>>> {
    let participants = sqlx::query_as!(
        Participant,
        r#"SELECT check_id, user_id, (SELECT name FROM users WHERE id = user_id) AS name, device_id,
                  CASE WHEN has_left THEN 'left'
                       WHEN last_seen_at > now() - make_interval(secs => $2) THEN 'connected'
                       ELSE 'disconnected' END AS "state!: _",
                  pending_count, last_seen_at
           FROM check_participants WHERE check_id = ANY ($1) ORDER BY joined_at, device_id"#,
        check_ids,
        PRESENCE_TIMEOUT_SECONDS,
    )
    .fetch_all(connection)
    .await?;
    let mut by_check = HashMap::<_, Vec<_>>::new();
    for participant in participants {
        by_check.entry(participant.check_id).or_default().push(participant);
    }
    Ok(by_check)
}
