import { getCurrentDestination } from './getCurrentDestination';

test.each([
  [['Home'], 'Home'],
  [['Home', 'Search'], 'Home'],
  [['Home', 'Quote'], 'Quotes'],
  [['Home', 'Model', 'Event'], 'Assets'],
  [['Home', 'Clients', 'Client', 'Quote'], 'Clients'],
])('getCurrentDestination of the stack %j is %s', (routeNames, expected) => {
  expect(getCurrentDestination(routeNames)).toBe(expected);
});
