import { i18n } from '@/i18n/i18n';

import { createLabelContent, groupByCase } from './labelContent';

const COMPANY = { name: 'Northlight Rental', asset_link_prefix: 'https://gearcall.example.com/a/' };

test('groupByCase puts a case before its contents and loose assets last', () => {
  const groups = groupByCase([
    { id: 'loose' },
    { id: 'spot', parent_case_id: 'case' },
    { id: 'case', is_case: true },
  ]);

  expect(groups.map(group => group.assets.map(asset => asset.id))).toEqual([
    ['case', 'spot'],
    ['loose'],
  ]);
});

test('createLabelContent counts the contents by model, largest quantity first', () => {
  const packed = ['Clamp', 'Spot', 'Spot'].map(model => ({ model }));

  const { contents } = createLabelContent(
    { id: 'case' },
    packed,
    COMPANY,
    i18n.getFixedT('en', 'labels')
  );

  expect(contents.rows).toEqual([
    { name: 'Spot', quantity: 2 },
    { name: 'Clamp', quantity: 1 },
  ]);
});
