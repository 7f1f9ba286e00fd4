import testCases from '../../../../test-cases/scan-classification.json';
import { classifyScan } from './classifyScan';

test.each(testCases)('$name', ({ input, expected }) => {
  expect(classifyScan(input)).toEqual(expected);
});
