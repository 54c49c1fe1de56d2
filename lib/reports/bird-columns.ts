import { memoize } from 'es-toolkit';

import { linkedRing } from '@/lib/birds/labels';
import { ringWithYear } from '@/lib/birds/ring';
import { breedName, colourName } from '@/lib/catalogue';
import type { Bird } from '@/lib/records';
import { findBestResult, formatGrade } from '@/lib/shows/grades';
import type { Wording } from '@/lib/text/wording';
import type { Day } from '@/lib/time/day';

import type { Figure } from './layout/blocks';
import type { Column } from './layout/table';
import type { ReportContext } from './report';

/** Memoised, because date-fns formats slowly and dates repeat within a report. */
export const createDateFormatter = (wording: Wording) =>
  memoize((day: Day | undefined) => day && wording.day(day, 'short'));

/** The columns that several reports share. */
export function createBirdColumns({ loft, wording }: ReportContext) {
  const { t, language } = wording;
  const formatDate = createDateFormatter(wording);
  const formatParent = (id: string | undefined) => id && linkedRing(loft, id, wording, ringWithYear);
  return {
    rowNumber: {
      label: t('reports.columns.rowNumber'),
      width: 40,
      align: 'right',
      getCell: (_item: unknown, index) => ({ text: String(index + 1) }),
    },
    ring: {
      label: t('birds.fields.ringNumber'),
      width: 120,
      getCell: (bird) => ({ text: ringWithYear(bird), isBold: true }),
    },
    mark: {
      label: '',
      labelSymbol: 'mark',
      width: 23,
      align: 'center',
      getCell: ({ marked }) => (marked ? { symbol: 'mark' } : {}),
    },
    sex: {
      label: t('reports.columns.sex'),
      width: 54,
      align: 'center',
      getCell: ({ sex }) => (sex === 'unknown' ? {} : { symbol: sex }),
    },
    colour: {
      label: t('birds.fields.colourVariety'),
      width: 136,
      getCell: ({ colourId }) => ({ text: colourName(loft, colourId, language) }),
    },
    breedAndColour: {
      label: t('reports.columns.breedAndColour'),
      width: 180,
      getCell: ({ breedId, colourId }) => ({
        text: breedName(loft, breedId, language),
        detail: colourName(loft, colourId, language),
      }),
    },
    hatchDate: {
      label: t('reports.columns.hatchDate'),
      width: 86,
      getCell: ({ hatchDate }) => ({ text: formatDate(hatchDate) }),
    },
    father: {
      label: t('birds.fields.fatherId'),
      width: 112,
      getCell: ({ fatherId }) => ({ text: formatParent(fatherId) }),
    },
    mother: {
      label: t('birds.fields.motherId'),
      width: 112,
      getCell: ({ motherId }) => ({ text: formatParent(motherId) }),
    },
    parents: {
      label: t('reports.columns.parents'),
      width: 124,
      getCell: ({ fatherId, motherId }) =>
        fatherId || motherId
          ? { text: [fatherId, motherId].map((id) => formatParent(id) ?? '–').join('\n') }
          : {},
    },
    bestGrade: {
      label: t('reports.columns.bestGrade'),
      width: 80,
      getCell({ id }) {
        const result = findBestResult(loft, id);
        return { text: result && formatGrade(result, wording) };
      },
    },
  } satisfies Record<string, Column<Bird>>;
}

/** Adapts a bird column to items that contain a bird. */
export const adaptBirdColumn = (column: Column<Bird>): Column<{ bird: Bird | undefined }> => ({
  ...column,
  getCell: ({ bird }, index) => (bird ? column.getCell(bird, index) : {}),
});

/** Cocks and hens, and unsexed birds if there are any. */
export function countBySex(birds: readonly Bird[], { t, number }: Wording): Figure[] {
  return (['cock', 'hen', 'unknown'] as const)
    .map((sex) => ({ sex, count: birds.filter((bird) => bird.sex === sex).length }))
    .filter(({ sex, count }) => sex !== 'unknown' || count > 0)
    .map(({ sex, count }) => ({ label: t(`birds.groups.${sex}`), value: number(count) }));
}
