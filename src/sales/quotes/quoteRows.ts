import { type DraftLine, isServiceLine } from './quoteLines';

export type LineGroup = 'equipment' | 'services';

/** A row of the editor's list. A line's `index` is its position among all of the quote's lines. */
export type QuoteRow = { key: string; group: LineGroup } & (
  { type: 'line'; line: DraftLine; index: number } | { type: 'placeholder' | 'addOtherModel' }
);

/** Returns the equipment rows and then the service rows. A reader sees no empty group of services. */
export function listQuoteRows(lines: DraftLine[], isReadOnly: boolean): QuoteRow[] {
  const lineRows = lines.map((line, index): QuoteRow => ({
    key: String(index),
    group: isServiceLine(line) ? 'services' : 'equipment',
    type: 'line',
    line,
    index,
  }));

  function listGroupRows(group: LineGroup): QuoteRow[] {
    const rows = lineRows.filter(row => row.group === group);
    return rows.length > 0 ? rows : [{ key: group, group, type: 'placeholder' }];
  }

  if (isReadOnly) {
    return [...listGroupRows('equipment'), ...lineRows.filter(row => row.group === 'services')];
  }
  return [
    ...listGroupRows('equipment'),
    { key: 'addOtherModel', group: 'equipment', type: 'addOtherModel' },
    ...listGroupRows('services'),
  ];
}
