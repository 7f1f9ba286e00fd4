import { findPackRefusal, keepOutermost } from './packing';

const parentIds = { outer: null, inner: 'outer', clamp: 'inner', loose: null };
const index = { getAsset: id => ({ parent_case_id: parentIds[id] }) };

test.each([
  ['pack', 'outer', 'loose', null],
  ['pack', 'outer', 'clamp', 'alreadyInside'],
  ['pack', 'inner', 'outer', 'enclosesCase'],
  ['pack', 'outer', 'outer', 'enclosesCase'],
  ['unpack', 'outer', 'clamp', null],
  ['unpack', 'outer', 'loose', 'notInside'],
] as const)('findPackRefusal for %s in %s of %s is %s', (mode, caseId, assetId, expected) => {
  expect(findPackRefusal(index, mode, caseId, assetId)).toBe(expected);
});

test('keepOutermost leaves the contents of a scanned case in that case', () => {
  expect(keepOutermost(index, ['clamp', 'inner', 'loose'])).toEqual(['inner', 'loose']);
});
