//! Status changes that a person makes outside a check.

use std::collections::HashMap;

use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Cause, Location, ScanSource, StatusChange, change_statuses};
use crate::access::{Member, Permission, can};
use crate::assets::AssetStatus;
use crate::error::ApiResult;
use crate::http::Json;
use crate::operations::{Batch, Entry, Operation, OperationResults, Outcome, cap_at_arrival};
use crate::values::{LongText, Timestamp};

#[derive(Deserialize, ToSchema)]
pub(super) struct MoveBatchInput {
    #[schema(value_type = Vec<MoveInput>, max_items = 1000)]
    moves: Vec<Entry<MoveInput>>,
}

#[derive(Deserialize, ToSchema)]
struct MoveInput {
    id: Uuid,
    asset_id: Uuid,
    status: AssetStatus,
    /// Required when `status` is `event`, and otherwise ignored.
    event_id: Option<Uuid>,
    at: Timestamp,
    note: Option<LongText>,
    source: Option<ScanSource>,
}

impl Operation for MoveInput {
    fn id(&self) -> Uuid {
        self.id
    }
}

/// Changes statuses in order. A case takes its contents, except those in maintenance, lost or at
/// another event.
///
/// An outcome is `applied`, `superseded`, `asset_not_found`, `event_not_found`, `event_closed`,
/// `invalid`, or `forbidden` for `lost` without the permission `manage_assets`.
#[utoipa::path(post, path = "/assets/moves", responses((status = OK, body = OperationResults)))]
pub(super) async fn move_assets(
    member: Member<can::Scan>,
    Json(input): Json<MoveBatchInput>,
) -> ApiResult<Json<OperationResults>> {
    let mut transaction = member.begin_write().await?;
    let (batch, moves) = Batch::begin(&mut transaction, "moves", input.moves).await?;
    let is_event_open = fetch_event_states(&mut transaction, &moves).await?;
    let contents = fetch_contents(&mut transaction, &moves).await?;

    let targets: Vec<_> =
        moves.iter().map(|input| check_target(&member, input, &is_event_open)).collect();
    let changes: Vec<_> = (moves.iter().zip(&targets))
        .filter_map(|(input, target)| {
            let note = input.note.as_deref().filter(|note| !note.is_empty()).map(str::to_owned);
            Some(StatusChange {
                asset_id: input.asset_id,
                target: target.ok()?,
                at: cap_at_arrival(input.at),
                cause: Cause { note, source: input.source, ..Cause::default() },
                content_ids: contents.get(&input.asset_id).cloned().unwrap_or_default(),
            })
        })
        .collect();
    let mut change_outcomes = change_statuses(&mut transaction, &changes).await?.into_iter();
    let outcomes: Vec<_> = targets
        .iter()
        .filter_map(|target| target.err().or_else(|| change_outcomes.next()))
        .collect();
    batch.commit(transaction, outcomes).await
}

fn check_target(
    member: &Member<can::Scan>,
    input: &MoveInput,
    is_event_open: &HashMap<Uuid, bool>,
) -> Result<Location, Outcome> {
    match (input.status, input.event_id) {
        (AssetStatus::Event, None) => Err(Outcome::Invalid),
        (AssetStatus::Event, Some(event_id)) => match is_event_open.get(&event_id) {
            None => Err(Outcome::EventNotFound),
            Some(false) => Err(Outcome::EventClosed),
            Some(true) => Ok(Location::at_event(event_id)),
        },
        (AssetStatus::Lost, _) if !member.has_permission(Permission::ManageAssets) => {
            Err(Outcome::Forbidden)
        }
        (status, _) => Ok(Location { status, event_id: None }),
    }
}

/// Returns whether each event that `moves` name is still open.
async fn fetch_event_states(
    connection: &mut PgConnection,
    moves: &[MoveInput],
) -> ApiResult<HashMap<Uuid, bool>> {
    let event_ids: Vec<_> = moves.iter().filter_map(|input| input.event_id).collect();
    if event_ids.is_empty() {
        return Ok(HashMap::new());
    }
    let events = sqlx::query!(
        r#"SELECT id, status NOT IN ('closed', 'cancelled') AS "is_open!" FROM events WHERE id = ANY ($1)"#,
        &event_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(events.into_iter().map(|event| (event.id, event.is_open)).collect())
}

/// Returns the contents of each case among the assets of `moves`.
async fn fetch_contents(
    connection: &mut PgConnection,
    moves: &[MoveInput],
) -> ApiResult<HashMap<Uuid, Vec<Uuid>>> {
    let asset_ids: Vec<_> = moves.iter().map(|input| input.asset_id).collect();
    let cases = sqlx::query!(
        r#"SELECT id, list_case_contents(ARRAY[id]) AS "content_ids!"
           FROM assets WHERE id = ANY ($1) AND is_case"#,
        &asset_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(cases.into_iter().map(|case| (case.id, case.content_ids)).collect())
}
