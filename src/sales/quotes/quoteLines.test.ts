import {
  adjustLineDays,
  calculateLineStock,
  createLine,
  linkModelByName,
  locateLine,
} from './quoteLines';

function createParLine(fields) {
  return createLine({ model_id: 'par', model: 'Par', days: 1, ...fields });
}

function calculateFirstLineStock(lines, availableCount) {
  const model = {
    model_id: 'par',
    model: 'Par',
    usable_count: 10,
    available_count: availableCount,
    bookings: [],
  };
  return calculateLineStock(lines[0], lines, new Map([['par', model]]));
}

test('lines of the same model share its free quantity', () => {
  const lines = [createParLine({ qty: 3 }), createParLine({ qty: 3 })];

  expect(calculateFirstLineStock(lines, 4).shortCount).toBe(2);
});

test('a sub-hired quantity lowers the shortage', () => {
  expect(calculateFirstLineStock([createParLine({ qty: 9, sub_hired_qty: 5 })], 4).shortCount).toBe(
    0
  );
});

test('an overbooked model is short by no more than the quote needs', () => {
  expect(calculateFirstLineStock([createParLine({ qty: 3 })], -2)).toMatchObject({
    freeCount: 0,
    shortCount: 3,
  });
});

test('a model that does not exist yet has no free units', () => {
  const lines = [createParLine({ model_id: null, model: 'Hazer', qty: 2 })];

  expect(calculateFirstLineStock(lines, 10).shortCount).toBe(2);
});

test('new dates change the days only of lines that charged the whole period', () => {
  const lines = [createParLine({ days: 3 }), createParLine({ days: 1 })];
  const previousDates = { start_date: '2030-06-01', end_date: '2030-06-03' };

  const adjustedLines = adjustLineDays(lines, previousDates, {
    ...previousDates,
    end_date: '2030-06-05',
  });

  expect(adjustedLines.map(line => line.days)).toEqual([5, 1]);
});

test('a typed model name is linked to the existing model, ignoring case and accents', () => {
  const availability = new Map([['par', { model_id: 'par', model: 'Par' }]]);

  expect(linkModelByName(createLine({ model: 'PÁR', days: 1 }), availability).model_id).toBe('par');
});

test('a line is located after the line above it was removed', () => {
  const lines = [createParLine(), createLine({ description: 'Rigging', days: 1 })];

  expect(locateLine(lines, lines[0], 1)).toBe(0);
});
