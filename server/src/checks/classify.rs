//! Decides what a scan means. The app has a twin of this function for instant feedback, and both
//! run the cases in `test-cases/scan-classification.json`.

use serde::Deserialize;

use super::{CheckKind, CheckStatus};
use crate::assets::AssetStatus;
use crate::operations::{Classification, Outcome};

#[derive(Clone, Copy, Deserialize)]
pub struct ScannedAsset {
    pub status: AssetStatus,
    /// The asset is out, at the check's own event.
    pub is_at_check_event: bool,
    pub is_expected: bool,
}

#[derive(Clone, Copy, Deserialize)]
pub struct ScanFacts {
    pub check_kind: CheckKind,
    pub check_status: CheckStatus,
    /// `None` when the tag identifies no asset.
    pub asset: Option<ScannedAsset>,
    /// The outcome that the check holds for this asset or tag.
    pub previous_outcome: Option<Outcome>,
}

pub fn classify_scan(facts: ScanFacts) -> Classification {
    let outcome = match (facts.check_status, facts.previous_outcome) {
        (CheckStatus::Cancelled, _) => return Outcome::CheckCancelled.into(),
        (_, Some(settled @ (Outcome::Counted | Outcome::Late | Outcome::Resolved))) => settled,
        (check_status, _) => match find_uncounted_reason(facts.check_kind, facts.asset) {
            Some(reason) => reason,
            None if check_status == CheckStatus::Finished => Outcome::Late,
            None => Outcome::Counted,
        },
    };
    Classification { outcome, duplicate: facts.previous_outcome == Some(outcome) }
}

/// Returns the reason that a check of `kind` does not count `asset`.
pub fn find_uncounted_reason(kind: CheckKind, asset: Option<ScannedAsset>) -> Option<Outcome> {
    let Some(ScannedAsset { status, is_at_check_event, is_expected }) = asset else {
        return Some(Outcome::UnknownTag);
    };
    match (kind, status) {
        (CheckKind::Return | CheckKind::Inventory, _) if is_expected => None,
        (_, AssetStatus::Maintenance) => Some(Outcome::InMaintenance),
        (_, AssetStatus::Lost) => Some(Outcome::Lost),
        (_, AssetStatus::Event) if !is_at_check_event => Some(Outcome::AtOtherEvent),
        (CheckKind::Dispatch, _) if is_expected => None,
        (CheckKind::Dispatch, AssetStatus::Event) => Some(Outcome::AlreadyDispatched),
        (CheckKind::Dispatch, AssetStatus::Warehouse) => Some(Outcome::NotOnList),
        // A late dispatch scan can take an asset to the event after the return's set was frozen.
        (CheckKind::Return, AssetStatus::Event) => None,
        (CheckKind::Return, AssetStatus::Warehouse) => Some(Outcome::InWarehouse),
        (CheckKind::Inventory, _) => Some(Outcome::OutOfScope),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[derive(Deserialize)]
    struct TestCase {
        name: String,
        input: ScanFacts,
        expected: Classification,
    }

    #[test]
    fn classify_scan_matches_the_shared_test_cases() {
        let json = include_str!("../../../test-cases/scan-classification.json");
        let cases: Vec<TestCase> = serde_json::from_str(json).unwrap();

        assert!(!cases.is_empty());
        for case in cases {
            assert_eq!(classify_scan(case.input), case.expected, "{}", case.name);
        }
    }
}
