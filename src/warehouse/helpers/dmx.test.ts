import { formatChannelRange, getDmxPatch, groupByUniverse } from './dmx';

test('getDmxPatch keeps universe 0', () => {
  expect(getDmxPatch({ dmx_universe: 0, dmx_address: 5, dmx_footprint: 2 })).toEqual({
    universe: 0,
    address: 5,
    footprint: 2,
  });
});

test('getDmxPatch returns null for an asset without an address', () => {
  expect(getDmxPatch({ dmx_universe: null })).toBeNull();
});

test('formatChannelRange ends at the last channel that the fixture uses', () => {
  expect(formatChannelRange({ universe: 2, address: 201, footprint: 200 })).toBe('201–400');
});

test('groupByUniverse gives one group for each universe', () => {
  const patches = [1, 1, 2].map(universe => ({ universe, address: 1, footprint: 200 }));

  expect(groupByUniverse(patches).map(group => [group.universe, group.patches.length])).toEqual([
    [1, 2],
    [2, 1],
  ]);
});
