import { fireEvent, screen } from '@testing-library/react-native';

import { Row } from '@/components/common/Row';
import { ApiError } from '@/lib/api/ApiError';
import { usePagedQuery } from '@/lib/query/usePagedQuery';

import { renderScreen } from '../../../dev/testing/renderScreen';
import { ListPage } from './ListPage';
import { useListFilter } from './useListFilter';

const PAGES = {
  first: { items: [{ id: 'Ana' }, { id: 'Bruno' }], next_cursor: 'second' },
  second: { items: [{ id: 'Carla' }], next_cursor: null },
};

/** Renders the list with one bulk action, and returns its `apply`. */
async function renderList(actionFields = {}) {
  const action = {
    icon: 'archive-outline',
    label: 'Archive',
    apply: jest.fn(),
    getDoneMessage: count => `${count} archived`,
    ...actionFields,
  };
  function PeoplePage() {
    const query = usePagedQuery({
      queryKey: ['people'],
      fetchPage: async (cursor = 'first') => PAGES[cursor],
      meta: { topics: [] },
    });
    return (
      <ListPage
        title="People"
        query={query}
        listFilter={useListFilter({})}
        searchPlaceholder="Name"
        renderRow={(person, overrides) => <Row title={person.id} {...overrides} />}
        onOpen={() => undefined}
        bulk={{ actions: [action], getName: person => `Person ${person.id}` }}
        empty={null}
      />
    );
  }
  await renderScreen({ Staff: PeoplePage });
  return action.apply;
}

async function selectAnaAndBruno() {
  fireEvent(await screen.findByText('Ana'), 'longPress');
  fireEvent.press(screen.getByText('Bruno'));
}

async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

test('a long press starts a selection that a tap extends', async () => {
  await renderList();

  await selectAnaAndBruno();

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('Select all includes the records of every page', async () => {
  await renderList();
  await selectAnaAndBruno();

  await pressButton('Select all');

  expect(await screen.findByRole('heading', { name: '3 selected' })).toBeOnTheScreen();
});

test('a search ends the selection', async () => {
  await renderList();
  await selectAnaAndBruno();

  fireEvent.changeText(screen.getByLabelText('Name'), 'an');

  expect(await screen.findByRole('heading', { name: 'People' })).toBeOnTheScreen();
});

test('an action skips the selected records that it does not apply to', async () => {
  const apply = await renderList({ appliesTo: person => person.id === 'Bruno' });
  await selectAnaAndBruno();

  await pressButton('Archive');

  expect(await screen.findByText('1 archived')).toBeOnTheScreen();
  expect(apply.mock.calls).toEqual([[{ id: 'Bruno' }]]);
});

test('a declined confirmation changes no record', async () => {
  const apply = await renderList({
    getConfirmation: count => ({ title: `Archive ${count}?`, message: '' }),
  });
  await selectAnaAndBruno();
  await pressButton('Archive');
  await screen.findByText('Archive 2?');

  await pressButton('Cancel');

  expect(await screen.findByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
  expect(apply).not.toHaveBeenCalled();
});

test('a refused record is named with the reason and stays selected', async () => {
  const refusal = new ApiError(409, { code: 'in_use', message: 'It is in use.' });
  await renderList({ apply: async ({ id }) => id === 'Bruno' && Promise.reject(refusal) });
  await selectAnaAndBruno();

  await pressButton('Archive');

  expect(await screen.findByText('Person Bruno')).toBeOnTheScreen();
  expect(screen.getByText('It is in use.')).toBeOnTheScreen();
  expect(screen.getByText('1 selected', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('Stop in the progress sheet leaves the remaining records unchanged', async () => {
  let finishRequest;
  const apply = await renderList({
    apply: jest.fn(() => new Promise(resolve => (finishRequest = resolve))),
  });
  await selectAnaAndBruno();
  await pressButton('Archive');
  await screen.findByText('0 of 2', {}, { timeout: 5000 });

  await pressButton('Stop');
  finishRequest();

  expect(await screen.findByRole('heading', { name: '1 selected' })).toBeOnTheScreen();
  expect(apply).toHaveBeenCalledTimes(1);
});
