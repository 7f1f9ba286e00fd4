import { flattenCaseTree } from './caseTree';

test('flattenCaseTree puts the contents of an inner case below it', () => {
  const contents = [
    { id: 'spot', code: 'C', parent_case_id: 'outer' },
    { id: 'clamp', code: 'A', parent_case_id: 'inner' },
    { id: 'inner', code: 'B', parent_case_id: 'outer' },
  ];

  expect(flattenCaseTree('outer', contents).map(({ id, depth }) => [id, depth])).toEqual([
    ['inner', 0],
    ['clamp', 1],
    ['spot', 0],
  ]);
});
