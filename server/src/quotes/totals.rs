//! A quote's amounts. The app computes them too; both run `test-cases/quote-totals.json`.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};

use crate::values::{Currency, Money, Percent};

#[derive(Deserialize)]
pub struct PricedLine {
    pub is_service: bool,
    pub qty: i32,
    pub days: i32,
    pub unit_price: Decimal,
}

#[derive(Serialize)]
pub struct Totals {
    pub line_totals: Vec<Money>,
    pub equipment_total: Money,
    pub service_total: Money,
    pub discount_amount: Money,
    pub tax_amount: Money,
    pub total: Money,
}

/// Discounts the equipment, then taxes what remains together with the services.
pub fn calculate_totals(
    lines: &[PricedLine],
    discount_percent: Percent,
    tax_percent: Percent,
    currency: Currency,
) -> Totals {
    let calculate_line_total = |line: &PricedLine| {
        currency.round(line.unit_price * Decimal::from(line.qty) * Decimal::from(line.days))
    };
    let sum_lines = |is_service: bool| -> Decimal {
        let matching_lines = lines.iter().filter(|line| line.is_service == is_service);
        matching_lines.map(|line| calculate_line_total(line).get()).sum()
    };
    let equipment_total = sum_lines(false);
    let service_total = sum_lines(true);
    let discount_amount =
        currency.round(equipment_total * discount_percent.get() / Decimal::ONE_HUNDRED);
    let taxable_amount = equipment_total - discount_amount.get() + service_total;
    let tax_amount = currency.round(taxable_amount * tax_percent.get() / Decimal::ONE_HUNDRED);
    Totals {
        line_totals: lines.iter().map(calculate_line_total).collect(),
        equipment_total: currency.round(equipment_total),
        service_total: currency.round(service_total),
        discount_amount,
        tax_amount,
        total: currency.round(taxable_amount + tax_amount.get()),
    }
}

#[cfg(test)]
mod tests {
    use serde_json::{Value, json};

    use super::*;

    #[derive(Deserialize)]
    struct TestCase {
        name: String,
        currency: Currency,
        discount_percent: Percent,
        tax_percent: Percent,
        lines: Vec<PricedLine>,
        expected: Value,
    }

    #[test]
    fn calculate_totals_matches_the_shared_test_cases() {
        let source = include_str!("../../../test-cases/quote-totals.json");
        for case in serde_json::from_str::<Vec<TestCase>>(source).unwrap() {
            let totals = calculate_totals(
                &case.lines,
                case.discount_percent,
                case.tax_percent,
                case.currency,
            );
            assert_eq!(json!(totals), case.expected, "{}", case.name);
        }
    }
}
