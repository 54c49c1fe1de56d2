import { memoize } from 'es-toolkit';

import { linkedRing } from '@/lib/birds/labels';
import { pairName } from '@/lib/breeding/labels';
import { formatCategory } from '@/lib/finances/categories';
import type { Loft } from '@/lib/loft/loft';
import { youngOfBrood } from '@/lib/loft/relations';
import type { Brood, EggLoss, FinanceEntry, HealthEntry, Pair, ShowResult } from '@/lib/records';
import { listShowResults, listShows, type ShowInfo } from '@/lib/shows/shows';
import { compareNaturally, naturalKey } from '@/lib/text/compare';
import type { Wording } from '@/lib/text/wording';

import { defineColumn, defineDateColumn, type ExportColumn, type ExportSheet } from './export-sheet';

const BIRD_HEADINGS = {
  bird: ['spreadsheets.fields.ring', 'spreadsheets.fields.year'],
  cock: ['sex.cock', 'spreadsheets.export.headings.cockYear'],
  hen: ['sex.hen', 'spreadsheets.export.headings.henYear'],
} as const;

/** The ring and the ring year of a linked bird. */
function defineBirdColumns<Item>(
  loft: Loft,
  wording: Wording,
  role: keyof typeof BIRD_HEADINGS,
  getBirdId: (item: Item) => string | undefined,
): ExportColumn<Item>[] {
  const [ringKey, yearKey] = BIRD_HEADINGS[role];
  const formatRing = (id: string | undefined) =>
    id && linkedRing(loft, id, wording, (bird) => bird.ringNumber);
  return [
    defineColumn(wording.t(ringKey), 18, (item) => formatRing(getBirdId(item))),
    defineColumn(wording.t(yearKey), 8, (item) => loft.get('bird', getBirdId(item))?.ringYear),
  ];
}

const getBoxCode = (loft: Loft, pair: Pair | undefined) => loft.get('nestBox', pair?.nestBoxId)?.code;

export function definePairsSheet(loft: Loft, wording: Wording): ExportSheet<Pair> {
  const { t } = wording;
  return {
    name: t('spreadsheets.export.sheets.pairs'),
    items: loft.all('pair'),
    getSortKey: (pair) => `${pair.season} ${naturalKey(getBoxCode(loft, pair) ?? '')}\t${pair.startedOn}`,
    columns: [
      defineColumn(t('spreadsheets.export.headings.season'), 8, (pair) => pair.season),
      defineColumn(t('spreadsheets.export.headings.nestBox'), 8, (pair) => getBoxCode(loft, pair)),
      ...defineBirdColumns(loft, wording, 'cock', (pair: Pair) => pair.cockId),
      ...defineBirdColumns(loft, wording, 'hen', (pair: Pair) => pair.henId),
      defineDateColumn(t('spreadsheets.export.headings.startedOn'), (pair) => pair.startedOn),
      defineColumn(t('spreadsheets.export.headings.active'), 8, ({ active }) =>
        t(active ? 'spreadsheets.export.yes' : 'spreadsheets.export.no'),
      ),
    ],
  };
}

const countLostEggs = ({ lostEggs = [] }: Brood, ...causes: EggLoss[]): number =>
  lostEggs.filter((cause) => causes.includes(cause)).length;

export function defineBroodsSheet(loft: Loft, wording: Wording): ExportSheet<Brood> {
  const { t } = wording;
  const getPair = (brood: Brood) => loft.get('pair', brood.pairId);
  const formatYoung = (brood: Brood) =>
    youngOfBrood(loft, brood.id)
      .map((bird) => bird.ringNumber)
      .sort(compareNaturally)
      .join(', ');
  const formatFosterPair = ({ fosterPairId }: Brood) =>
    fosterPairId && pairName(loft, loft.get('pair', fosterPairId), wording);
  return {
    name: t('spreadsheets.export.sheets.broods'),
    items: loft.all('brood'),
    getSortKey: (brood) => brood.layDate,
    columns: [
      defineColumn(t('spreadsheets.export.headings.season'), 8, (brood) => brood.season),
      defineColumn(t('spreadsheets.export.headings.nestBox'), 8, (brood) => getBoxCode(loft, getPair(brood))),
      ...defineBirdColumns(loft, wording, 'cock', (brood: Brood) => getPair(brood)?.cockId),
      ...defineBirdColumns(loft, wording, 'hen', (brood: Brood) => getPair(brood)?.henId),
      defineDateColumn(t('spreadsheets.export.headings.layDate'), (brood) => brood.layDate),
      defineColumn(t('spreadsheets.export.headings.eggs'), 8, (brood) => brood.eggs),
      defineColumn(t('spreadsheets.export.headings.clear'), 8, (brood) => countLostEggs(brood, 'clear')),
      defineColumn(t('spreadsheets.export.headings.broken'), 8, (brood) =>
        countLostEggs(brood, 'broken', 'brokenFertile'),
      ),
      defineColumn(t('spreadsheets.export.headings.deadInShell'), 8, (brood) =>
        countLostEggs(brood, 'deadInShell'),
      ),
      defineDateColumn(t('spreadsheets.export.headings.expectedHatch'), (brood) => brood.expectedHatch),
      defineDateColumn(t('spreadsheets.export.headings.hatchedOn'), (brood) => brood.hatchedOn),
      defineColumn(t('spreadsheets.export.headings.hatched'), 8, (brood) => brood.hatched),
      defineColumn(t('spreadsheets.export.headings.died'), 8, (brood) => brood.died ?? 0),
      defineDateColumn(t('spreadsheets.export.headings.weanedOn'), (brood) => brood.weanedOn),
      defineColumn(t('spreadsheets.export.headings.young'), 34, formatYoung),
      defineColumn(t('spreadsheets.export.headings.fosterPair'), 30, formatFosterPair),
      defineColumn(t('common.notes'), 50, (brood) => brood.notes),
    ],
  };
}

interface ShowRow {
  show: ShowInfo;
  /** Absent for a show without entries, which still gets a row. */
  result?: ShowResult;
}

function listShowRows(loft: Loft): ShowRow[] {
  return listShows(loft).flatMap((show) => {
    const results = listShowResults(loft, show);
    return results.length ? results.map((result) => ({ show, result })) : [{ show }];
  });
}

export function defineShowsSheet(loft: Loft, wording: Wording): ExportSheet<ShowRow> {
  const { t } = wording;
  return {
    name: t('spreadsheets.export.sheets.shows'),
    items: listShowRows(loft),
    getSortKey: ({ show, result }) => `${show.date} ${show.name}\t${naturalKey(result?.penNumber ?? '')}`,
    columns: [
      defineDateColumn(t('common.date'), ({ show }) => show.date),
      defineColumn(t('shows.fields.show'), 30, ({ show }) => show.name),
      defineColumn(t('shows.fields.place'), 16, ({ show }) => show.place),
      ...defineBirdColumns(loft, wording, 'bird', ({ result }: ShowRow) => result?.birdId),
      defineColumn(t('shows.fields.className'), 14, ({ result }) => result?.className),
      defineColumn(t('shows.fields.penNumber'), 8, ({ result }) => result?.penNumber),
      defineColumn(t('shows.fields.grade'), 8, ({ result }) => result?.grade),
      defineColumn(t('shows.fields.points'), 8, ({ result }) => result?.points),
      defineColumn(t('shows.fields.award'), 14, ({ result }) => result?.award),
      defineColumn(t('shows.fields.remarks'), 50, ({ result }) => result?.remarks),
    ],
  };
}

export function defineHealthSheet(loft: Loft, wording: Wording): ExportSheet<HealthEntry> {
  const { t } = wording;
  const formatKind = memoize((kind: HealthEntry['kind']) => t(`health.kinds.${kind}`));
  return {
    name: t('spreadsheets.export.sheets.health'),
    items: loft.all('healthEntry'),
    getSortKey: (entry) => `${entry.date} ${entry.product}\t${loft.get('bird', entry.birdId)?.ringNumber}`,
    columns: [
      defineDateColumn(t('common.date'), (entry) => entry.date),
      ...defineBirdColumns(loft, wording, 'bird', (entry: HealthEntry) => entry.birdId),
      defineColumn(t('health.fields.kind'), 14, (entry) => formatKind(entry.kind)),
      defineColumn(t('health.fields.product'), 26, (entry) => entry.product),
      defineColumn(t('health.fields.dose'), 14, (entry) => entry.dose),
      defineColumn(t('health.fields.batch'), 14, (entry) => entry.batch),
      defineColumn(t('common.notes'), 50, (entry) => entry.notes),
    ],
  };
}

/** Income and expenses have a column each, so that either can be summed. */
export function defineFinancesSheet(loft: Loft, wording: Wording): ExportSheet<FinanceEntry> {
  const { t } = wording;
  const defineAmountColumn = (type: FinanceEntry['type']) =>
    defineColumn(t(`finances.types.${type}`), 12, (entry: FinanceEntry) =>
      entry.type === type ? { cents: entry.amountCents } : undefined,
    );
  return {
    name: t('spreadsheets.export.sheets.finances'),
    items: loft.all('financeEntry'),
    getSortKey: (entry) => entry.date,
    columns: [
      defineDateColumn(t('common.date'), (entry) => entry.date),
      defineColumn(t('finances.fields.category'), 26, (entry) => formatCategory(entry.category, wording)),
      defineAmountColumn('income'),
      defineAmountColumn('expense'),
      defineColumn(t('finances.fields.currency'), 8, (entry) => entry.currency),
      defineColumn(t('finances.fields.note'), 50, (entry) => entry.note),
    ],
  };
}
