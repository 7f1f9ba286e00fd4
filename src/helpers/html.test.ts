import { html } from './html';

test('html renders an interpolated string as text', () => {
  expect(html`<p>${'<b>"A" & B'}</p>`.markup).toBe('<p>&#60;b&#62;&#34;A&#34; &#38; B</p>');
});

test('html does not escape nested markup a second time', () => {
  expect(html`<p>${[html`<b>${'&'}</b>`]}</p>`.markup).toBe('<p><b>&#38;</b></p>');
});
