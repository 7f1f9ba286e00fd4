import { i18n, resolveLocale } from './i18n';
import { resources } from './resources';

/** Lists each key with the placeholders of its text. Some singular forms spell out the count. */
function listEntries(node, path = '') {
  if (typeof node === 'string') {
    const names = [...node.matchAll(/\{\{(\w+)/g)].map(match => match[1]);
    return [`${path} ${[...new Set(names)].filter(name => name !== 'count').sort()}`];
  }
  return Object.entries(node).flatMap(([key, child]) => listEntries(child, `${path}.${key}`));
}

test.each(['pt-BR', 'es'])('%s has the keys and placeholders of English', language => {
  const entries = listEntries(resources[language]).filter(entry => !entry.includes('_many '));

  expect(entries.sort()).toEqual(listEntries(resources.en).sort());
});

test('resolveLocale keeps the region of a supported device locale', () => {
  expect(resolveLocale('system', ['de-DE', 'en-GB'])).toBe('en-GB');
});

test('resolveLocale uses the chosen language when the device does not list it', () => {
  expect(resolveLocale('pt-BR', ['en-US'])).toBe('pt-BR');
});

test('European Portuguese falls back to Brazilian Portuguese', () => {
  expect(i18n.t('actions.cancel', { lng: 'pt-PT' })).toBe('Cancelar');
});
