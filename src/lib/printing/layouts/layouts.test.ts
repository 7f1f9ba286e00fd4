import fc from 'fast-check';

import { drawLabel, LAYOUT_NAMES } from './layouts';

const CONTENT = {
  link: 'https://gearcall.example.com/a/0190a3c4-0000-7000-8000-000000000001',
  code: 'MH-0001',
  name: 'Spot 700 Profile',
  companyName: 'Northlight Rental',
  details: ['DMX 1/201'],
  contents: null,
};

function listLines({ markup }) {
  const pattern = /<text x="(\d+)" y="(\d+)"[^>]* textLength="(\d+)"[^>]*>([^<]*)</g;
  return [...markup.matchAll(pattern)].map(([, x, y, length, text]) => ({
    right: Number(x) + Number(length),
    baseline: Number(y),
    text: text.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)),
  }));
}

describe.each(LAYOUT_NAMES)('layout %s', layout => {
  const createText = maxLength =>
    fc.string({ unit: fc.constantFrom(...'Wi0-<& 灯ж'), minLength: 1, maxLength, size: 'max' });
  const contents = fc.record({
    code: createText(63).map(text => `W${text}`),
    name: createText(120),
  });

  test('keeps any code whole', () => {
    fc.assert(
      fc.property(contents, fields => {
        const text = listLines(drawLabel(layout, { ...CONTENT, ...fields }))
          .map(line => line.text)
          .join('');

        expect(text.replaceAll(' ', '')).toContain(fields.code.replaceAll(' ', ''));
      })
    );
  });

  test('keeps any text inside the label', () => {
    fc.assert(
      fc.property(contents, fields => {
        const image = drawLabel(layout, { ...CONTENT, ...fields });

        expect(
          listLines(image).filter(
            line => line.right >= image.width || line.baseline >= image.height
          )
        ).toEqual([]);
      })
    );
  });
});

test('drawLabel at 300 dpi has the size of the label in dots', () => {
  expect(drawLabel('B', CONTENT, 300)).toMatchObject({ width: 709, height: 472 });
});

test('a case label counts the items of the rows that do not fit', () => {
  const rows = Array.from({ length: 15 }, (_, index) => ({ quantity: 2, name: `Cable ${index}` }));
  const contents = { heading: 'Contents', rows, describeOverflow: count => `${count} more` };

  const texts = listLines(drawLabel('C', { ...CONTENT, contents })).map(line => line.text);

  expect(texts.slice(-2)).toEqual(['Cable 8', '12 more']);
});
