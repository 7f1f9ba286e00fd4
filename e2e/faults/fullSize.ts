import { defineFaultTest } from './scenario';

defineFaultTest({
  profile: 'release',
  roundCount: Number(process.env.ROUND_COUNT ?? 2),
  companies: [
    { deviceCount: 20, scanCount: 100_000, assetCount: 20_000 },
    { deviceCount: 2, scanCount: 4000, assetCount: 2000 },
  ],
});
