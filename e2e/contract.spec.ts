import { contractTests } from '../dev/memoryServer/contractTests';
import { test } from './support/fixtures';

for (const [name, runTest] of Object.entries(contractTests)) {
  test(`contract: ${name}`, ({ admin }) => runTest(admin.api));
}
