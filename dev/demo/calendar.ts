import { plusDays, yearOf } from '@/lib/time/day';

import type { World } from './world';

const YEARLY_EVENTS = [
  { monthDay: '02-06', en: 'Clean the nest boxes', de: 'Nistzellen reinigen' },
  { monthDay: '03-14', en: 'Annual meeting of the club', de: 'Jahreshauptversammlung' },
  { monthDay: '08-22', en: 'Young bird review', de: 'Jungtierbesprechung' },
  { monthDay: '09-05', en: 'Vet: PMV vaccination', de: 'Tierarzt: Paramyxo-Impfung' },
  { monthDay: '10-04', en: 'Closing date for show entries', de: 'Meldeschluss für die Schau' },
  { monthDay: '11-15', en: 'Order next year’s rings', de: 'Ringe für nächstes Jahr bestellen' },
];

/** The breeder's own events: the usual dates of each season, and two in the coming days. */
export function addDemoEvents({ records, today, typed, add }: World) {
  const seasons = records.flatMap((record) => (record.recordType === 'pair' ? record.season : []));
  for (const year of new Set([...seasons, yearOf(today)])) {
    for (const { monthDay, en, de } of YEARLY_EVENTS) {
      add('calendarEvent', `${year}-01-02`, { date: `${year}-${monthDay}`, title: typed(en, de) });
    }
  }
  add('calendarEvent', today, {
    date: plusDays(today, 2),
    title: typed('Collect the feed', 'Futter abholen'),
  });
  add('calendarEvent', today, { date: plusDays(today, 11), title: typed('Club evening', 'Vereinsabend') });
}
