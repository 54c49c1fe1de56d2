import { dotted, linkedRing } from '@/lib/birds/labels';
import { ringWithYear } from '@/lib/birds/ring';
import { matesOf } from '@/lib/breeding/labels';
import { breedName, colourName } from '@/lib/catalogue';
import { formatCategory } from '@/lib/finances/categories';
import { findLocus, getAlleleName, getLocusName } from '@/lib/genetics/loci';
import type { Loft } from '@/lib/loft/loft';
import { genotypeSchema, isOfType, type LoftRecord, type StoredRecord } from '@/lib/records';
import { day as daySchema } from '@/lib/records/fields';
import type { TextKey } from '@/lib/text/message';
import type { Wording } from '@/lib/text/wording';

import { getField, getGroupKey } from './field-groups';

/** Field name to the prefix of the text keys of its values. */
const ENUM_KEY_PREFIXES = new Map([
  ['sex', 'sex'],
  ['departureReason', 'movements.reasons'],
  ['kind', 'health.kinds'],
  ['lostEggs', 'nest.losses'],
  ['type', 'sync.values'],
  ['youngstersBy', 'sync.values'],
]);

/** Falls back to `name` for a type or field that only a newer app version knows. */
const translateName = (prefix: string, name: string, { say }: Wording) =>
  say({ key: `${prefix}.${name}` as TextKey, params: { defaultValue: name } });

export const formatTypeName = ({ recordType }: StoredRecord, wording: Wording): string =>
  translateName('sync.types', recordType, wording);

const formatFieldName = (field: string, wording: Wording) => translateName('sync.fields', field, wording);

export const formatGroupName = ([field = '', ...otherFields]: readonly string[], wording: Wording): string =>
  formatFieldName(otherFields.length > 0 ? getGroupKey(field) : field, wording);

export function formatRecordName(loft: Loft, stored: StoredRecord, wording: Wording): string {
  const record = stored as LoftRecord;
  const formatRing = (birdId: string) => linkedRing(loft, birdId, wording, ringWithYear);
  switch (record.recordType) {
    case 'bird':
      return ringWithYear(record);
    case 'breed':
    case 'colourVariety':
    case 'contact':
    case 'show':
      return record.name;
    case 'nestBox':
      return wording.t('boxes.named', { code: record.code });
    case 'pair':
      return matesOf(loft, record, wording);
    case 'brood':
      return dotted(
        matesOf(loft, loft.get('pair', record.pairId), wording),
        wording.day(record.layDate, 'short'),
      );
    case 'ringStock':
      return record.firstRing;
    case 'photo':
      return formatRing(record.birdId);
    case 'healthEntry':
      return dotted(formatRing(record.birdId), wording.day(record.date, 'short'));
    case 'showResult':
      return dotted(formatRing(record.birdId), record.showName);
    case 'financeEntry':
      return dotted(
        formatCategory(record.category, wording),
        wording.money(record.amountCents, record.currency),
      );
    case 'calendarEvent':
      return record.title;
    default:
      return formatTypeName(stored, wording);
  }
}

function formatGenotype(value: unknown, { language }: Wording): string {
  const entries = Object.entries(genotypeSchema.safeParse(value).data ?? {}).map(([locusId, alleles]) => {
    const locus = findLocus(locusId);
    if (!locus) return `${locusId}: ${alleles.join(' / ')}`;
    const alleleNames = alleles.map((allele) => getAlleleName(locus, allele)[language]);
    return `${getLocusName(locus)[language]}: ${alleleNames.join(' / ')}`;
  });
  return entries.join(', ');
}

function formatReference(loft: Loft, id: string, wording: Wording): string {
  const target = loft.stored(id);
  if (target && !target.deleted) return formatRecordName(loft, target, wording);
  const builtInName = breedName(loft, id, wording.language) ?? colourName(loft, id, wording.language);
  return builtInName ?? wording.t('birds.deletedBird');
}

function formatFieldValue(loft: Loft, record: StoredRecord, field: string, wording: Wording): string {
  const value = getField(record, field) ?? '';
  const enumPrefix = ENUM_KEY_PREFIXES.get(field);
  if (value === '') return '';
  if (typeof value === 'boolean') return wording.t(value ? 'sync.values.yes' : 'sync.values.no');
  if (enumPrefix)
    return [value]
      .flat()
      .map((name) => translateName(enumPrefix, String(name), wording))
      .join(', ');
  if (field === 'genotype') return formatGenotype(value, wording);
  if (field === 'amountCents' && isOfType(record, 'financeEntry')) {
    return wording.money(record.amountCents, record.currency);
  }
  if (typeof value !== 'string') return JSON.stringify(value);
  if (field === 'category') return formatCategory(value, wording);
  if (field.endsWith('Id')) return formatReference(loft, value, wording);
  return daySchema.safeParse(value).success ? wording.day(value) : value;
}

/** One value for a single field; one labelled line each for several. */
export function formatFieldValues(
  loft: Loft,
  record: StoredRecord,
  fields: readonly string[],
  wording: Wording,
): string {
  const lines = fields.map((field) => {
    const value = formatFieldValue(loft, record, field, wording) || wording.t('sync.values.empty');
    return fields.length === 1 ? value : `${formatFieldName(field, wording)}: ${value}`;
  });
  return lines.join('\n');
}
