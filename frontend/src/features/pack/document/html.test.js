import { html } from './html';

describe('html', () => {
  it.each([
    ['markup', `<b>"O'Neil" & co</b>`, '&lt;b&gt;&quot;O&#39;Neil&quot; &amp; co&lt;/b&gt;'],
    ['other scripts', 'Nguyễn فاطمة 🌻', 'Nguyễn فاطمة 🌻'],
    ['zero', 0, '0'],
    ['absent values', [null, undefined, false], ''],
    ['the items of an array', ['<', html`<br />`], '&lt;<br />'],
    ['an object that imitates markup', { source: '<b>' }, '[object Object]'],
  ])('renders %s as text', (_, value, expected) => {
    expect(String(html`${value}`)).toBe(expected);
  });
});
