import { createFakeStorage } from '../../../dev/fakes/storage.fake';
import { createNativeStorage } from './storage.adapter';

const KEYS = Array.from({ length: 2500 }, (_, index) => `queue/${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, `value of ${key}`]));

/** `storage` wraps `database` behind the variable limit of SQLite on Android 11. */
function createFixture() {
  const database = createFakeStorage();
  const limitVariables = query => async keys => {
    if (Object.keys(keys).length > 999) {
      throw new Error('too many SQL variables');
    }
    return query(keys);
  };
  const storage = createNativeStorage({
    ...database,
    getMany: limitVariables(database.getMany),
    setMany: limitVariables(database.setMany),
    removeMany: limitVariables(database.removeMany),
  });
  return { storage, database };
}

test('getMany reads more keys than SQLite has variables', async () => {
  const { storage, database } = createFixture();
  await database.setMany(ENTRIES);

  expect(await storage.getMany(KEYS)).toEqual(ENTRIES);
});

test('setMany writes more keys than SQLite has variables', async () => {
  const { storage, database } = createFixture();

  await storage.setMany(ENTRIES);

  expect(await database.getMany(KEYS)).toEqual(ENTRIES);
});

test('removeMany removes more keys than SQLite has variables', async () => {
  const { storage, database } = createFixture();
  await database.setMany(ENTRIES);

  await storage.removeMany(KEYS);

  expect(await database.getAllKeys()).toEqual([]);
});
