import { CheckTally } from './checkTally';

function updateItem(tally, key, outcome) {
  tally.update(key, { entry: { key, outcome }, isExpected: true, modelId: 'spot' });
}

function createTally(countedKeys) {
  const tally = new CheckTally();
  countedKeys.forEach(key => updateItem(tally, key, 'counted'));
  return tally;
}

function listLatestKeys(tally, limit) {
  return tally.listLatestCounted(limit).map(entry => entry.key);
}

test('listLatestCounted returns at most limit items, the latest first', () => {
  expect(listLatestKeys(createTally(['a', 'b', 'c']), 2)).toEqual(['c', 'b']);
});

test('listLatestCounted omits an undone item', () => {
  const tally = createTally(['a', 'b']);

  updateItem(tally, 'b', 'undone');

  expect(listLatestKeys(tally, 10)).toEqual(['a']);
});

test('an item that is counted again after an undo is listed once, as the latest', () => {
  const tally = createTally(['a', 'b']);

  updateItem(tally, 'a', 'undone');
  updateItem(tally, 'a', 'counted');

  expect(listLatestKeys(tally, 10)).toEqual(['a', 'b']);
});

test('an update of a counted item keeps its position', () => {
  const tally = createTally(['a', 'b']);

  updateItem(tally, 'a', 'counted');

  expect(listLatestKeys(tally, 10)).toEqual(['b', 'a']);
});
