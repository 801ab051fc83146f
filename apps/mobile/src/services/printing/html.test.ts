import { expect, test } from 'vitest';
import { html } from './html';

test('values stay text, in lists and attributes too', () => {
  const names = ['<b>Teh</b> & Co', 0, null].map((name) => html`<i title="${'"'}">${name}</i>`);
  expect(html`${names}`.source).toBe(
    '<i title="&quot;">&lt;b&gt;Teh&lt;/b&gt; &amp; Co</i><i title="&quot;">0</i><i title="&quot;"></i>',
  );
});
