import { generateAssetEpc } from './assetEpc';

test('generateAssetEpc returns distinct GID-96 values', () => {
  const epcs = Array.from({ length: 1000 }, generateAssetEpc);

  expect(new Set(epcs.filter(epc => /^35[0-9A-F]{22}$/.test(epc))).size).toBe(1000);
});
