import { listUserEntries } from './userEntries';

const USERS = {
  members: [
    { id: '1', name: 'Zoe', email: 'z@example.com', role: 'admin', active: true },
    { id: '2', name: 'bruno', email: 'b@example.com', role: 'field', active: false },
    { id: '3', name: 'Ângela', email: 'a@example.com', role: 'warehouse', active: true },
  ],
  invites: [{ id: '4', email: 'new@example.com', role: 'field' }],
};

test.each([
  ['status', false, ['new@example.com', 'Ângela', 'Zoe', 'bruno']],
  ['name', false, ['Ângela', 'bruno', 'new@example.com', 'Zoe']],
  ['name', true, ['Zoe', 'new@example.com', 'bruno', 'Ângela']],
  ['role', false, ['Zoe', 'bruno', 'new@example.com', 'Ângela']],
])('listUserEntries sorts by %s with descending %s', (sort, descending, expectedNames) => {
  const entries = listUserEntries(USERS, { sort, descending });

  expect(entries.map(entry => entry.name)).toEqual(expectedNames);
});
