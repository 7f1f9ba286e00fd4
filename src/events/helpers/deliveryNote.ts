import { groupBy } from '@/helpers/groupBy';
import { joinDetails } from '@/helpers/text';
import type { Formatter } from '@/i18n/createFormatter';
import { i18n } from '@/i18n/i18n';
import type { Schema } from '@/lib/api/types';
import { buildClientParty, type DocumentContent } from '@/lib/documents/businessDocument';
import {
  type DocumentColumn,
  renderSignatures,
  renderTable,
  renderTextBlock,
  renderTotals,
} from '@/lib/documents/documentBlocks';
import { formatQuoteNumber } from '@/sales/quotes/quoteText';

export interface DeliveryNoteRecords {
  event: Schema<'Event'>;
  client: Schema<'Client'>;
  crew: Schema<'EventCrew'>;
  pickList: Schema<'PickList'>;
  items: Schema<'PickItem'>[];
}

interface DeliveryLine {
  model: string;
  quantity: number;
  codes: string[];
}

/** These units are on the list, but cannot be on the truck. */
const UNDELIVERED_STATES: Schema<'PickItemState'>[] = ['maintenance', 'unused'];

export function listDeliveryLines({
  pickList,
  items,
}: Pick<DeliveryNoteRecords, 'pickList' | 'items'>): DeliveryLine[] {
  const deliveredItems = items.filter(({ state }) => !UNDELIVERED_STATES.includes(state));
  const itemsByModelId = groupBy(deliveredItems, item => item.model_id);
  return pickList.models
    .map(model => {
      const codes = itemsByModelId.get(model.model_id)?.map(item => item.code) ?? [];
      return {
        model: model.name,
        codes,
        quantity: model.is_bulk ? model.picked_count : codes.length,
      };
    })
    .filter(line => line.quantity > 0);
}

/** The note that the client signs on site. It has no prices, and omits the event's internal notes. */
export function buildDeliveryNote(
  records: DeliveryNoteRecords,
  formatter: Formatter
): DocumentContent {
  const { event, client, crew } = records;
  const { formatDate, formatNumber, formatTime, getToday, toDate } = formatter;
  const t = i18n.getFixedT(null, 'events');
  const formatFullDate = (date: string): string => formatDate(date, { dateStyle: 'medium' });
  const formatInstant = (instant: string): string =>
    `${formatFullDate(toDate(instant))}, ${formatTime(instant)}`;
  const lines = listDeliveryLines(records);
  const totalCount = lines.reduce((sum, line) => sum + line.quantity, 0);
  const columns: DocumentColumn<DeliveryLine>[] = [
    {
      title: t('deliveryNote.equipment'),
      render: line => line.model,
      renderDetail: line => line.codes.join(', '),
    },
    {
      title: t('deliveryNote.quantity'),
      widthMm: 18,
      isNumeric: true,
      render: line => formatNumber(line.quantity),
    },
    { title: t('deliveryNote.received'), widthMm: 24, isNumeric: true, render: () => '☐' },
  ];
  const quoteFacts =
    event.quote_number === null
      ? []
      : [{ label: t('deliveryNote.quote'), value: formatQuoteNumber(event.quote_number) }];
  return {
    title: t('deliveryNote.title'),
    facts: [{ label: t('deliveryNote.date'), value: formatFullDate(getToday()) }, ...quoteFacts],
    parties: [
      buildClientParty(client),
      {
        label: t('title'),
        name: event.name,
        lines: [
          event.venue,
          `${t('fields.start')}: ${formatInstant(event.start_at)}`,
          `${t('fields.end')}: ${formatInstant(event.end_at)}`,
        ],
      },
    ],
    body: [
      renderTable(columns, lines),
      renderTotals([{ label: t('deliveryNote.totalItems'), value: formatNumber(totalCount) }]),
      renderTextBlock(
        t('crew.title'),
        [
          ...crew.staff.map(person => joinDetails(person.name, person.role)),
          ...crew.vehicles.map(vehicle => joinDetails(vehicle.model, vehicle.plate)),
        ].join('\n')
      ),
      renderSignatures([t('deliveryNote.deliveredBy'), t('deliveryNote.receivedBy')]),
    ],
  };
}
