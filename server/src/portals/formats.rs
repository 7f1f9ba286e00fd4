//! Decodes the posts of Impinj R700 webhooks and of the Zebra IoT Connector.

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use chrono::{DateTime, Utc};
use serde_json::Value;

use crate::assets::HexTag;

#[derive(Debug, PartialEq)]
pub struct TagRead {
    pub epc: HexTag,
    pub at: Option<DateTime<Utc>>,
}

/// Accepts one event, an array of events, or concatenated events. Skips what is not a tag read.
pub fn parse_tag_reads(body: &[u8]) -> serde_json::Result<Vec<TagRead>> {
    let mut reads = Vec::new();
    for value in serde_json::Deserializer::from_slice(body).into_iter() {
        match value? {
            Value::Array(events) => reads.extend(events.iter().filter_map(parse_event)),
            event => reads.extend(parse_event(&event)),
        }
    }
    Ok(reads)
}

fn parse_event(event: &Value) -> Option<TagRead> {
    let impinj_read = &event["tagInventoryEvent"];
    let digits = match impinj_read["epcHex"].as_str().or(event["data"]["idHex"].as_str()) {
        Some(digits) => digits.to_owned(),
        None => convert_base64_to_hex(impinj_read["epc"].as_str()?)?,
    };
    // chrono also parses Zebra's offset without a colon, which is not RFC 3339.
    let at = event["timestamp"].as_str().and_then(|text| text.parse().ok());
    Some(TagRead { epc: digits.try_into().ok()?, at })
}

/// Impinj firmware uses both base64 alphabets, with and without padding.
fn convert_base64_to_hex(text: &str) -> Option<String> {
    let url_safe_text = text.trim_end_matches('=').replace('+', "-").replace('/', "_");
    let bytes = URL_SAFE_NO_PAD.decode(url_safe_text).ok()?;
    Some(bytes.iter().map(|byte| format!("{byte:02X}")).collect())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_epcs(body: &str) -> Vec<String> {
        parse_tag_reads(body.as_bytes()).unwrap().iter().map(|read| read.epc.to_string()).collect()
    }

    #[test]
    fn parse_reads_an_impinj_hex_epc_without_an_event_type() {
        let body = r#"{"timestamp":"2021-07-09T23:35:59.278427551Z","tagInventoryEvent":{"epcHex":"E2801190A5021F80055817CA","antennaPort":1}}"#;
        assert_eq!(parse_epcs(body), ["E2801190A5021F80055817CA"]);
    }

    #[test]
    fn parse_decodes_an_impinj_base64_epc_and_skips_other_events() {
        let body = r#"[{"tagInventoryEvent":{"epc":"MAX7Y6wfOEHsiARn"}},{"overflowEvent":{"eventsPurged":120}}]"#;
        assert_eq!(parse_epcs(body), ["3005FB63AC1F3841EC880467"]);
    }

    #[test]
    fn parse_accepts_both_base64_alphabets_and_padding() {
        let body = r#"[{"tagInventoryEvent":{"epc":"+/8="}},{"tagInventoryEvent":{"epc":"-_8"}}]"#;
        assert_eq!(parse_epcs(body), ["FBFF", "FBFF"]);
    }

    #[test]
    fn parse_reads_concatenated_zebra_events() {
        let body = r#"{"data":{"idHex":"3074257bf7194e4000001a85"}}{"data":{"idHex":"350007ab70425d4000000586"}}"#;
        assert_eq!(parse_epcs(body), ["3074257BF7194E4000001A85", "350007AB70425D4000000586"]);
    }

    #[test]
    fn parse_reads_a_zebra_offset_without_a_colon() {
        let body = br#"{"timestamp":"2025-05-08T12:00:01.120+0200","data":{"idHex":"3074"}}"#;
        assert_eq!(parse_tag_reads(body).unwrap()[0].at, "2025-05-08T10:00:01.120Z".parse().ok());
    }

    #[test]
    fn parse_skips_an_event_whose_epc_is_not_hex() {
        assert!(parse_epcs(r#"[{"data":{"idHex":"not hex"}}, 7, null]"#).is_empty());
    }

    #[test]
    fn parse_rejects_truncated_json() {
        assert!(parse_tag_reads(br#"[{"data":"#).is_err());
    }
}
