import { sumBy } from 'es-toolkit';

import { Refusal } from '@/lib/text/message';
import { inSlices } from '@/lib/time/slices';

/** Shards are filled to here and split only past the maximum, so that edits do not shed tiny ones. */
const FILL_CHARS = 24_000;
const MAX_CHARS = 32_000;
/** Even at three bytes a character, far below Android's 2 MB a value and Firestore's 1 MiB a document. */
export const MAX_ROW_CHARS = 250_000;

export interface Packed<Row> {
  rows: Row[];
  text: string;
}

/** Divides rows among as few JSON arrays as the shard size allows. */
export async function pack<Row>(rows: readonly Row[]): Promise<Packed<Row>[]> {
  const items: { row: Row; text: string }[] = [];
  await inSlices(rows, (row) => items.push({ row, text: JSON.stringify(row) }));
  const limit = sumBy(items, ({ text }) => text.length) > MAX_CHARS ? FILL_CHARS : MAX_CHARS;

  const groups: (typeof items)[] = [];
  let room = 0;
  for (const item of items) {
    if (item.text.length > MAX_ROW_CHARS) throw new Refusal('storage.recordTooLarge');
    if (item.text.length > room) {
      groups.push([]);
      room = limit;
    }
    groups[groups.length - 1]?.push(item);
    room -= item.text.length;
  }
  return groups.map((group) => ({
    rows: group.map(({ row }) => row),
    text: `[${group.map(({ text }) => text).join(',')}]`,
  }));
}
