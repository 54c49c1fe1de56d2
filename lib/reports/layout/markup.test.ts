import { markup } from './markup';

test('escapes interpolated text', () => {
  expect(markup`<p>${'<b>&"'}</p>`.html).toBe('<p>&lt;b&gt;&amp;&quot;</p>');
});

test('does not escape nested markup twice', () => {
  expect(markup`<ul>${['&', '<'].map((text) => markup`<li>${text}</li>`)}</ul>`.html).toBe(
    '<ul><li>&amp;</li><li>&lt;</li></ul>',
  );
});

test('renders 0, but neither false nor undefined', () => {
  expect(markup`${false}${0}${undefined}`.html).toBe('0');
});
