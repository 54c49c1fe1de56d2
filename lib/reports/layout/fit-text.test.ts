import { fitParagraphs } from './fit-text';

const fitText = (text: string) => fitParagraphs([{ text }], { width: 100, height: 16 }, 12)[0].html;

test('keeps the maximum font size if the text fits', () => {
  expect(fitText('Blue bar')).toContain('font-size:12px');
});

test('reduces the font size before it truncates', () => {
  expect(fitText('blaufahl mit Binden')).toMatch(/font-size:11px.*>blaufahl mit Binden</);
});

test('truncates at the minimum font size of 8 pixels', () => {
  expect(fitText('blaufahl mit dunklen Binden und Latschen')).toMatch(/font-size:8px.*>blaufahl mit[^<]*…</);
});
