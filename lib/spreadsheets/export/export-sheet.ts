import type { Day } from '@/lib/time/day';

/** A string is always written as a text cell, also if it looks like a formula, number or date. */
export type ExportValue = string | number | { day: Day } | { cents: number } | undefined;

export interface ExportColumn<Item> {
  heading: string;
  /** In characters. */
  width: number;
  getValue(item: Item): ExportValue;
}

export interface ExportSheet<Item> {
  name: string;
  items: readonly Item[];
  /** Rows are written in ascending order of this key. */
  getSortKey(item: Item): string;
  columns: readonly ExportColumn<Item>[];
}

export const defineColumn = <Item>(
  heading: string,
  width: number,
  getValue: (item: Item) => ExportValue,
): ExportColumn<Item> => ({ heading, width, getValue });

export const defineDateColumn = <Item>(heading: string, getDay: (item: Item) => Day | undefined) =>
  defineColumn(heading, 12, (item: Item) => {
    const day = getDay(item);
    return day ? { day } : undefined;
  });
