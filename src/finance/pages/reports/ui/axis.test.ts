import { listAxisTicks } from './axis';

test('listAxisTicks rounds up from zero to the largest value', () => {
  expect(listAxisTicks([1200, 7400])).toEqual([0, 2000, 4000, 6000, 8000]);
});

test('listAxisTicks extends below zero for a loss', () => {
  expect(listAxisTicks([-30, 150])).toEqual([-50, 0, 50, 100, 150]);
});

test('listAxisTicks spans an interval when every value is zero', () => {
  expect(listAxisTicks([0, 0])).toEqual([0, 1]);
});
