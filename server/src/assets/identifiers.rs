//! The values that are unique among a company's assets.

use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::build_code_key;
use crate::error::{ApiError, ApiResult};
use crate::problem;

#[derive(Default)]
pub struct Identifiers<'a> {
    pub code: Option<&'a str>,
    pub rfid_epc: Option<&'a str>,
    pub rfid_tid: Option<&'a str>,
    pub nfc_uid: Option<&'a str>,
}

/// Another asset that has one of the requested identifiers.
pub struct Holder {
    pub id: Uuid,
    name: String,
    code: String,
    field: String,
}

impl Identifiers<'_> {
    /// Returns the assets other than `asset_id` that have one of these identifiers, each once.
    pub async fn list_holders(
        &self,
        connection: &mut PgConnection,
        asset_id: Uuid,
    ) -> ApiResult<Vec<Holder>> {
        let holders = sqlx::query_as!(
            Holder,
            r#"SELECT id, name, code,
                      CASE WHEN code_key = $2 THEN 'code' WHEN rfid_epc = $3 THEN 'rfid_epc'
                           WHEN rfid_tid = $4 THEN 'rfid_tid' ELSE 'nfc_uid' END AS "field!"
               FROM assets
               WHERE code_key = ANY (ARRAY(
                   SELECT code_key FROM asset_identifiers WHERE rfid_epc = $3 OR rfid_tid = $4 OR nfc_uid = $5
                   UNION ALL SELECT $2::text))
                 AND id <> $1 AND deleted_at IS NULL"#,
            asset_id,
            self.code.map(build_code_key),
            self.rfid_epc,
            self.rfid_tid,
            self.nfc_uid,
        )
        .fetch_all(connection)
        .await?;
        Ok(holders)
    }
}

/// Answers 409 with the first of `holders`, named in the message and in `details`.
pub fn ensure_no_holders(holders: &[Holder]) -> ApiResult<()> {
    let Some(Holder { id, name, code, field }) = holders.first() else {
        return Ok(());
    };
    let problem = match field.as_str() {
        "code" => problem!("code_in_use", name = name, code = code),
        _ => problem!("tag_in_use", name = name, code = code),
    };
    let details = json!({ "asset_id": id, "asset_name": name, "asset_code": code });
    Err(ApiError::Conflict(problem.on_field(field).with_details(details)))
}
