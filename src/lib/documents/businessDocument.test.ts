import { buildBusinessDocument } from './businessDocument';
import { renderTable, renderTextBlock } from './documentBlocks';

function buildDocument(settings, content = {}) {
  return buildBusinessDocument(
    {
      name: 'Test Rental',
      legal_name: '',
      currency: 'EUR',
      address: '',
      tax_id: '',
      phone: '',
      email: null,
      ...settings,
    },
    { title: 'Quote 0001', facts: [], parties: [], body: [], ...content }
  );
}

test.each([
  ['EUR', 297],
  ['USD', 279.4],
])('a company that uses %s gets a page %d mm high', (currency, expectedHeightMm) => {
  expect(buildDocument({ currency }).pageSize.heightMm).toBe(expectedHeightMm);
});

test('the legal name replaces the name of the company', () => {
  expect(buildDocument({ legal_name: 'Stage Hire Ltd' }).html).not.toContain('Test Rental');
});

test('markup in the text of users is escaped in the body and in the footer style', () => {
  const text = '"</style><img src=x>';
  const body = [
    renderTextBlock(text, text),
    renderTable([{ title: text, render: String, renderDetail: String }], [text]),
  ];

  const { html } = buildDocument(
    { name: text, address: text },
    {
      title: text,
      facts: [{ label: text, value: text }],
      parties: [{ label: text, name: text, lines: [text] }],
      body,
    }
  );

  expect(html).not.toContain('<img');
  expect(html.match(/<\/style>/g)).toHaveLength(1);
});
