import { contractTests } from './contractTests';
import { createMemoryServer } from './createMemoryServer';

test.each(Object.entries(contractTests))('%s', (_name, runTest) =>
  runTest(createMemoryServer().api)
);
