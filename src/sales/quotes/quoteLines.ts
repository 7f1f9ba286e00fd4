import { normalizeText } from '@/helpers/text';
import { countDaysBetween } from '@/helpers/zonedTime';
import type { Schema } from '@/lib/api/types';

/** A line in the editor. A new model has a name and no id until the quote is saved. */
export type DraftLine = Omit<Schema<'QuoteLine'>, 'total'>;

export type QuoteDates = Pick<Schema<'Quote'>, 'start_date' | 'end_date'>;

export interface LineStock {
  freeCount: number;
  /** What all of the quote's lines of this model need beyond `freeCount`. */
  shortCount: number;
  usableCount: number;
  bookings: Schema<'Booking'>[];
}

export type AvailabilityByModel = Map<string, Schema<'ModelAvailability'>>;

export function isServiceLine(line: Pick<DraftLine, 'model'>): boolean {
  return line.model === null;
}

export function getLineTitle(line: DraftLine): string {
  return line.model ?? line.description;
}

export function countQuoteDays({ start_date, end_date }: QuoteDates): number {
  return countDaysBetween(start_date, end_date) + 1;
}

export function createLine(fields: Partial<DraftLine> & Pick<DraftLine, 'days'>): DraftLine {
  return {
    model_id: null,
    model: null,
    description: '',
    qty: 1,
    unit_price: '0',
    sub_hired_qty: 0,
    supplier: '',
    ...fields,
  };
}

export function createModelLine(model: Schema<'Model'>, days: number): DraftLine {
  return createLine({ model_id: model.id, model: model.name, days, unit_price: model.day_rate });
}

/** A typed name can be that of an existing model, which the server would use on saving. */
export function linkModelByName(line: DraftLine, availability?: AvailabilityByModel): DraftLine {
  if (line.model_id !== null || line.model === null) {
    return line;
  }
  const name = normalizeText(line.model);
  const match = [...(availability?.values() ?? [])].find(
    ({ model }) => normalizeText(model) === name
  );
  return match ? { ...line, model_id: match.model_id, model: match.model } : line;
}

/** Returns the index of `line`, or -1. Another user's save can move it from `previousIndex`. */
export function locateLine(lines: DraftLine[], line: DraftLine, previousIndex: number): number {
  const titles = lines.map(getLineTitle);
  const title = getLineTitle(line);
  return titles[previousIndex] === title ? previousIndex : titles.indexOf(title);
}

/** Lines that charged the whole of the previous dates charge the whole of the new ones. */
export function adjustLineDays(
  lines: DraftLine[],
  previousDates: QuoteDates,
  dates: QuoteDates
): DraftLine[] {
  const previousDayCount = countQuoteDays(previousDates);
  const dayCount = countQuoteDays(dates);
  return lines.map(line => (line.days === previousDayCount ? { ...line, days: dayCount } : line));
}

/** Returns how many units `lines` take from the company's own stock. */
export function countStockUnits(lines: DraftLine[]): number {
  return lines
    .filter(line => !isServiceLine(line))
    .reduce((sum, line) => sum + Math.max(0, line.qty - line.sub_hired_qty), 0);
}

/** Returns the stock of the model of `line`, given all `lines` of the quote including it. */
export function calculateLineStock(
  line: DraftLine,
  lines: DraftLine[],
  availability: AvailabilityByModel
): LineStock {
  const model = availability.get(line.model_id ?? '');
  const freeCount = Math.max(0, model?.available_count ?? 0);
  const demand = countStockUnits(
    lines.filter(other => other.model_id === line.model_id && other.model === line.model)
  );
  return {
    freeCount,
    shortCount: Math.max(0, demand - freeCount),
    usableCount: model?.usable_count ?? 0,
    bookings: model?.bookings ?? [],
  };
}
