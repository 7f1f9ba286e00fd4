use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::Permission;

/// Keeps a message below the 8,000-byte limit of `NOTIFY`.
const MAX_IDS_PER_CHANGE: usize = 100;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
pub enum Topic {
    #[serde(rename = "asset.updated")]
    AssetUpdated,
    #[serde(rename = "check.finished")]
    CheckFinished,
    #[serde(rename = "check.updated")]
    CheckUpdated,
    #[serde(rename = "client.updated")]
    ClientUpdated,
    #[serde(rename = "company.updated")]
    CompanyUpdated,
    #[serde(rename = "event.updated")]
    EventUpdated,
    #[serde(rename = "finance.updated")]
    FinanceUpdated,
    #[serde(rename = "folder.updated")]
    FolderUpdated,
    #[serde(rename = "member.updated")]
    MemberUpdated,
    #[serde(rename = "model.updated")]
    ModelUpdated,
    /// `ids` are events.
    #[serde(rename = "pick_list.updated")]
    PickListUpdated,
    #[serde(rename = "portal.updated")]
    PortalUpdated,
    #[serde(rename = "quote.updated")]
    QuoteUpdated,
    /// `ids` are checks.
    #[serde(rename = "scan.added")]
    ScanAdded,
    #[serde(rename = "staff.updated")]
    StaffUpdated,
    #[serde(rename = "vehicle.updated")]
    VehicleUpdated,
}

impl Topic {
    pub fn required_permission(self) -> Permission {
        match self {
            Self::FinanceUpdated => Permission::ReadFinance,
            _ => Permission::Read,
        }
    }
}

/// One write can publish several changes with the same `revision`.
#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
pub struct Change {
    #[serde(rename = "type")]
    pub topic: Topic,
    pub revision: i64,
    /// Empty when more than 100 records changed.
    pub ids: Vec<Uuid>,
}

impl Change {
    pub fn new(topic: Topic, revision: i64, ids: &[Uuid]) -> Self {
        let ids = if ids.len() > MAX_IDS_PER_CHANGE { Vec::new() } else { ids.to_vec() };
        Self { topic, revision, ids }
    }
}

/// Sent after authentication and every 20 seconds. A device that is behind `revision` catches up.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum StatusMessage {
    Heartbeat { revision: i64, sync_epoch: Uuid, server_time: DateTime<Utc> },
}

#[derive(Serialize, ToSchema)]
#[serde(untagged)]
pub enum SocketMessage {
    Status(StatusMessage),
    Change(Change),
}
