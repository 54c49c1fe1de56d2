import { memoize } from 'es-toolkit';

import { breedName, colourName } from '@/lib/catalogue';
import type { Loft } from '@/lib/loft/loft';
import type { Bird } from '@/lib/records';
import { naturalKey } from '@/lib/text/compare';
import type { TextKey } from '@/lib/text/message';
import type { Wording } from '@/lib/text/wording';

import type { Field } from '../headings';
import { defineColumn, defineDateColumn, type ExportSheet } from './export-sheet';

function getStatusKey(bird: Bird): TextKey {
  if (bird.ancestorOnly) return 'birds.ancestorOnly';
  if (!bird.greyed) return 'spreadsheets.export.inFlock';
  return bird.departureReason ? `movements.reasons.${bird.departureReason}` : 'birds.left';
}

function formatAgeClass({ youngOverride }: Bird, { t }: Wording): string | undefined {
  return youngOverride === undefined ? undefined : t(youngOverride ? 'birds.youngster' : 'birds.adult');
}

/** The importer reads every column of this sheet back. Parents carry their years, since rings repeat. */
export function defineBirdsSheet(loft: Loft, wording: Wording): ExportSheet<Bird> {
  const { t, language } = wording;
  // An i18next lookup is too slow to repeat for every row.
  const translate = memoize((key: TextKey) => wording.say({ key }));
  const getHeading = (field: Field) => t(`spreadsheets.fields.${field}`);
  return {
    name: t('spreadsheets.export.sheets.birds'),
    items: loft.all('bird'),
    getSortKey: (bird) => `${bird.ringYear} ${naturalKey(bird.ringNumber)}`,
    columns: [
      defineColumn(getHeading('ring'), 18, (bird) => bird.ringNumber),
      defineColumn(getHeading('year'), 8, (bird) => bird.ringYear),
      defineColumn(getHeading('sex'), 10, ({ sex }) =>
        sex === 'unknown' ? undefined : translate(`sex.${sex}`),
      ),
      defineDateColumn(getHeading('hatchDate'), (bird) => bird.hatchDate),
      defineColumn(getHeading('breed'), 26, (bird) => breedName(loft, bird.breedId, language)),
      defineColumn(getHeading('colour'), 26, (bird) => colourName(loft, bird.colourId, language)),
      defineColumn(getHeading('father'), 18, (bird) => loft.get('bird', bird.fatherId)?.ringNumber),
      defineColumn(getHeading('fatherYear'), 8, (bird) => loft.get('bird', bird.fatherId)?.ringYear),
      defineColumn(getHeading('mother'), 18, (bird) => loft.get('bird', bird.motherId)?.ringNumber),
      defineColumn(getHeading('motherYear'), 8, (bird) => loft.get('bird', bird.motherId)?.ringYear),
      defineColumn(getHeading('marked'), 8, (bird) =>
        bird.marked ? t('spreadsheets.export.yes') : undefined,
      ),
      defineColumn(getHeading('status'), 14, (bird) => translate(getStatusKey(bird))),
      defineDateColumn(getHeading('departure'), (bird) => (bird.greyed ? bird.greyedAt : undefined)),
      defineDateColumn(getHeading('arrivedOn'), (bird) => bird.arrivedOn),
      defineColumn(getHeading('ageClass'), 10, (bird) => formatAgeClass(bird, wording)),
      defineColumn(getHeading('origin'), 24, (bird) => bird.origin),
      defineColumn(getHeading('notes'), 50, (bird) => bird.notes),
    ],
  };
}
