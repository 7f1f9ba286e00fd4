import { createLine } from './quoteLines';
import { listQuoteRows } from './quoteRows';

const EQUIPMENT_LINE = createLine({ model: 'Par', days: 1 });
const SERVICE_LINE = createLine({ description: 'Rigging', days: 1 });

test('equipment comes before services, and each line keeps its index', () => {
  expect(listQuoteRows([SERVICE_LINE, EQUIPMENT_LINE], true)).toMatchObject([
    { group: 'equipment', index: 1 },
    { group: 'services', index: 0 },
  ]);
});

test('an editable quote without lines has a placeholder in each group', () => {
  expect(listQuoteRows([], false)).toMatchObject([
    { group: 'equipment', type: 'placeholder' },
    { group: 'equipment', type: 'addOtherModel' },
    { group: 'services', type: 'placeholder' },
  ]);
});

test('a read-only quote without services has no service rows', () => {
  expect(listQuoteRows([EQUIPMENT_LINE], true)).toMatchObject([{ group: 'equipment' }]);
});
