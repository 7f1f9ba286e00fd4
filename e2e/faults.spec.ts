// The short run. `npm run test:faults` runs the same scenario at full size.

import { defineFaultTest } from './faults/scenario';

defineFaultTest({
  profile: 'debug',
  roundCount: 1,
  companies: [
    { deviceCount: 4, scanCount: 2000, assetCount: 1000 },
    { deviceCount: 2, scanCount: 400, assetCount: 200 },
  ],
});
