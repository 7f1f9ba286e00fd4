// A quote's amounts while it is being edited. The server computes the stored ones; both run
// `test-cases/quote-totals.json`.

import Big from 'big.js';

export interface PricedLine {
  is_service: boolean;
  qty: number;
  days: number;
  unit_price: string;
}

interface Pricing {
  lines: PricedLine[];
  discount_percent: string;
  tax_percent: string;
}

export interface QuoteTotals {
  equipment_total: string;
  service_total: string;
  discount_amount: string;
  tax_amount: string;
  total: string;
}

export function calculateLineTotal(
  line: Omit<PricedLine, 'is_service'>,
  minorUnitDigits: number
): string {
  return Big(line.unit_price)
    .times(line.qty)
    .times(line.days)
    .toFixed(minorUnitDigits, Big.roundHalfUp);
}

/** Discounts the equipment, then taxes what remains together with the services. */
export function calculateQuoteTotals(pricing: Pricing, minorUnitDigits: number): QuoteTotals {
  const sumLines = (isService: boolean): Big =>
    pricing.lines
      .filter(line => line.is_service === isService)
      .reduce((sum, line) => sum.plus(calculateLineTotal(line, minorUnitDigits)), Big(0));
  const applyPercent = (amount: Big, percent: string): Big =>
    amount.times(percent).div(100).round(minorUnitDigits, Big.roundHalfUp);

  const equipmentTotal = sumLines(false);
  const serviceTotal = sumLines(true);
  const discountAmount = applyPercent(equipmentTotal, pricing.discount_percent);
  const taxableAmount = equipmentTotal.minus(discountAmount).plus(serviceTotal);
  const taxAmount = applyPercent(taxableAmount, pricing.tax_percent);
  return {
    equipment_total: equipmentTotal.toFixed(minorUnitDigits),
    service_total: serviceTotal.toFixed(minorUnitDigits),
    discount_amount: discountAmount.toFixed(minorUnitDigits),
    tax_amount: taxAmount.toFixed(minorUnitDigits),
    total: taxableAmount.plus(taxAmount).toFixed(minorUnitDigits),
  };
}
