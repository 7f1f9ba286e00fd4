//! What identifies an asset when it is scanned: its label link, code, EPC or NFC UID.

use std::ops::{Deref, RangeInclusive};

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use url::Url;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::{define_text, translate};

/// A Gen2 EPC has at most 496 bits.
const HEX_TAG_LENGTH: RangeInclusive<usize> = 4..=124;

define_text!(AssetCode, 1..=64, allows_line_breaks: false);

/// Returns the value of `assets.code_key`, by which codes compare.
pub fn build_code_key(code: &str) -> String {
    code.trim().to_uppercase()
}

/// An EPC, TID or NFC UID. Colons and spaces are dropped, and the digits are stored in upper case.
#[derive(Clone, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(try_from = "String")]
pub struct HexTag(String);

impl HexTag {
    fn parse(input: &str) -> Option<Self> {
        let digits = input.trim().replace([':', ' '], "").to_ascii_uppercase();
        let is_valid = HEX_TAG_LENGTH.contains(&digits.len())
            && digits.bytes().all(|digit| digit.is_ascii_hexdigit());
        is_valid.then_some(Self(digits))
    }
}

impl TryFrom<String> for HexTag {
    type Error = String;

    fn try_from(input: String) -> Result<Self, String> {
        Self::parse(&input).ok_or_else(|| {
            translate!("invalid_hex_tag", min = HEX_TAG_LENGTH.start(), max = HEX_TAG_LENGTH.end())
        })
    }
}

impl Deref for HexTag {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}

/// Returns the asset id of `<any address>/a/<asset id>`.
fn parse_label_link(tag_value: &str) -> Option<Uuid> {
    let url = Url::parse(tag_value).ok()?;
    let mut segments = url.path_segments()?.rev().filter(|segment| !segment.is_empty());
    let asset_id = segments.next()?.parse().ok()?;
    segments.next()?.eq_ignore_ascii_case("a").then_some(asset_id)
}

/// Returns the id of the asset that each of `tag_values` identifies, in order. A value is tried as
/// a label link, a code, an EPC and an NFC UID. A deleted asset matches nothing.
pub async fn resolve_tag_values(
    connection: &mut PgConnection,
    tag_values: &[&str],
) -> ApiResult<Vec<Option<Uuid>>> {
    if tag_values.is_empty() {
        return Ok(Vec::new());
    }
    let link_ids: Vec<_> = tag_values.iter().map(|value| parse_label_link(value)).collect();
    let code_keys: Vec<_> = tag_values.iter().map(|value| build_code_key(value)).collect();
    let hex_tags: Vec<_> =
        tag_values.iter().map(|value| HexTag::parse(value).map(|tag| tag.0)).collect();
    let asset_ids = sqlx::query_scalar!(
        "SELECT coalesce(
           (SELECT id FROM assets WHERE id = tag.link_id AND deleted_at IS NULL),
           (SELECT id FROM assets WHERE code_key = tag.code_key AND deleted_at IS NULL),
           (SELECT asset_id FROM asset_identifiers WHERE rfid_epc = tag.hex_tag),
           (SELECT asset_id FROM asset_identifiers WHERE nfc_uid = tag.hex_tag))
         FROM unnest((SELECT $1::uuid[]), (SELECT $2::text[]), (SELECT $3::text[]))
           WITH ORDINALITY AS tag (link_id, code_key, hex_tag, tag_index)
         ORDER BY tag_index",
        &link_ids as _,
        &code_keys,
        &hex_tags as _,
    )
    .fetch_all(connection)
    .await?;
    Ok(asset_ids)
}
