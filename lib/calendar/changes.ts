import { unlessDeleted, type Revision } from '@/lib/loft/tables';
import { isOfType, type RecordType, type StoredRecord } from '@/lib/records';

const SCHEDULE_TYPES: readonly string[] = [
  'brood',
  'pair',
  'nestBox',
  'preferences',
  'show',
  'showResult',
  'calendarEvent',
] satisfies RecordType[];

/** The fields of a bird that calendar titles and reminders depend on. */
function getBirdSignature(record: StoredRecord | undefined): string | undefined {
  const bird = unlessDeleted(record);
  if (!bird || !isOfType(bird, 'bird')) return undefined;
  const diedOn = bird.departureReason === 'died' ? bird.greyedAt : undefined;
  return [bird.ringNumber, bird.ringYear, bird.broodId, diedOn].join('\n');
}

/** Whether `revision` can change a device event or a reminder. Marking, greying and sexing a bird cannot. */
export const affectsSchedule = ({ before, after }: Revision): boolean =>
  SCHEDULE_TYPES.includes((after ?? before)?.recordType ?? '') ||
  getBirdSignature(before) !== getBirdSignature(after);
