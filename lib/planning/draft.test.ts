import { createDraft, forbidCouple, pinCouple, resumeDraft, setBox } from './draft';

const draft = createDraft('2026-01-10');
const couple = { cockId: 'A', henId: 'x' };

test('a pin replaces an earlier pin of the same bird', () => {
  const otherCouple = { cockId: 'B', henId: 'x' };
  expect(pinCouple(pinCouple(draft, couple), otherCouple).pinned).toEqual([otherCouple]);
});

test('forbidding a couple removes its pin', () => {
  expect(forbidCouple(pinCouple(draft, couple), couple)).toMatchObject({ pinned: [], forbidden: [couple] });
});

test('choosing a box takes it from the cock that had it', () => {
  expect(setBox(setBox(draft, 'A', 'box'), 'B', 'box').boxIdByCock).toEqual({ B: 'box' });
});

test.each([
  ['moves a pairing date that has passed to today', '2026-01-12', '2026-01-20'],
  ['keeps a future pairing date', '2026-03-01', '2026-03-01'],
  ['keeps a pairing date that was entered for the past', '2026-01-02', '2026-01-02'],
])('resuming %s', (_, startedOn, expected) => {
  expect(resumeDraft({ ...draft, startedOn }, '2026-01-20').startedOn).toBe(expected);
});

test("discards last season's draft", () => {
  expect(resumeDraft(pinCouple(draft, couple), '2026-12-01').pinned).toEqual([]);
});
