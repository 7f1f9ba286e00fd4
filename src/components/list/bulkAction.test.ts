import { ApiError } from '@/lib/api/ApiError';

import { applyToRecords } from './bulkAction';

const REFUSAL = new ApiError(409, { code: 'client_has_events', message: 'In use.' });
const CONNECTION_ERROR = new ApiError(null, null);

function applyToLetters(
  apply,
  { signal = new AbortController().signal, onProgress = () => {} } = {}
) {
  return applyToRecords(['a', 'b', 'c'], apply, { signal, onProgress });
}

const rejectLetterB = error =>
  jest.fn(record => (record === 'b' ? Promise.reject(error) : Promise.resolve()));

test('a refusal fails only its record', async () => {
  const result = await applyToLetters(rejectLetterB(REFUSAL));

  expect(result).toEqual({
    doneCount: 2,
    failures: [{ record: 'b', error: REFUSAL }],
    stoppedRecords: [],
  });
});

test('a connection error fails the remaining records without sending them', async () => {
  const apply = rejectLetterB(CONNECTION_ERROR);

  const { failures } = await applyToLetters(apply);

  expect(failures.map(({ record }) => record)).toEqual(['b', 'c']);
  expect(apply).not.toHaveBeenCalledWith('c');
});

test('progress counts refused records too', async () => {
  const onProgress = jest.fn();

  await applyToLetters(rejectLetterB(REFUSAL), { onProgress });

  expect(onProgress.mock.calls).toEqual([[1], [2], [3]]);
});

test('an abort completes the current record and returns the rest', async () => {
  const controller = new AbortController();

  const result = await applyToLetters(async () => controller.abort(), {
    signal: controller.signal,
  });

  expect(result).toEqual({ doneCount: 1, failures: [], stoppedRecords: ['b', 'c'] });
});
