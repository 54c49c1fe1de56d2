import { compact, uniq } from 'es-toolkit';

import { ringWithYear } from '@/lib/birds/ring';
import { changed, deletion, existing, newRecord, removed, upserted, type Action } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import { sameContent } from '@/lib/loft/stamp';
import type { Bird, FieldsOf, ShowResult } from '@/lib/records';
import { searchKey } from '@/lib/text/compare';
import { message, Refusal } from '@/lib/text/message';
import type { Wording } from '@/lib/text/wording';

import { suggestClassName } from './classes';
import { isJudged } from './grades';
import { buildShowKey, findShow, findShowsByKey, listShowResults, type ShowInfo } from './shows';

/** `showId` is the `id` of a `ShowInfo`. */
type ResultFields = Omit<FieldsOf<'showResult'>, 'showId' | 'showName' | 'date'> & { showId: string };

function getShow(loft: Loft, id: string): ShowInfo {
  const show = findShow(loft, id);
  if (!show) throw new Refusal('common.gone.title');
  return show;
}

/** Undefined for a show derived from results without `showId`. */
const getRecordId = ({ id, name, date }: ShowInfo) => (id === buildShowKey(name, date) ? undefined : id);

const getShowFields = (show: ShowInfo) => ({
  showId: getRecordId(show),
  showName: show.name,
  date: show.date,
});

export const isHatchedBy = ({ hatchDate }: Bird, { date }: ShowInfo): boolean =>
  !hatchDate || hatchDate <= date;

/** Returns the show first, then its results with the new name and date. A derived show becomes a record. */
export const saveShow =
  (previous: ShowInfo | undefined, fields: FieldsOf<'show'>): Action =>
  (loft, { newId }) => {
    const show = upserted(loft, 'show', (previous && getRecordId(previous)) ?? newId(), fields);
    const key = buildShowKey(show.name, show.date);
    const isKeyChanged = !previous || buildShowKey(previous.name, previous.date) !== key;
    if (isKeyChanged && findShowsByKey(loft, key).some(({ id }) => id !== show.id)) {
      throw new Refusal('shows.errors.duplicateShow', {}, 'name');
    }
    const results = uniq(compact([previous, show]).flatMap((version) => listShowResults(loft, version)));
    return [show, ...results.map((result) => changed(result, getShowFields(show)))];
  };

export const deleteShow =
  (id: string): Action =>
  (loft, { confirm }) => {
    const show = getShow(loft, id);
    const results = listShowResults(loft, show);
    confirm(
      deletion(
        message('shows.delete.title', { name: show.name }),
        results.length > 0 && message('shows.delete.results', { count: results.length }),
      ),
    );
    return compact([loft.get('show', show.id), ...results]).map(removed);
  };

/** Adds an unjudged result for each of `birdIds` that is not yet entered. `wording` names the classes. */
export const enterBirds =
  (showId: string, birdIds: readonly string[], wording: Wording): Action =>
  (loft, { newId }) => {
    const show = getShow(loft, showId);
    const enteredIds = new Set(listShowResults(loft, show).map(({ birdId }) => birdId));
    const birds = compact(birdIds.filter((id) => !enteredIds.has(id)).map((id) => loft.get('bird', id)));
    return birds.map((bird) =>
      newRecord('showResult', newId(), {
        ...getShowFields(show),
        birdId: bird.id,
        className: suggestClassName(bird, show.date, wording),
      }),
    );
  };

/**
 * A new result for a bird that is entered but not yet judged completes that entry. A bird may have several
 * results at one show only in different classes.
 */
export const saveResult =
  (id: string | undefined, fields: ResultFields): Action =>
  (loft, { newId }) => {
    const show = getShow(loft, fields.showId);
    const bird = existing(loft, 'bird', fields.birdId);
    const params = { ring: ringWithYear(bird) };
    const birdResults = listShowResults(loft, show).filter(({ birdId }) => birdId === bird.id);
    if (birdResults.length === 0 && !isHatchedBy(bird, show))
      throw new Refusal('shows.errors.beforeHatch', params);

    const unjudgedEntry = id === undefined ? birdResults.find((result) => !isJudged(result)) : undefined;
    const resultId = id ?? unjudgedEntry?.id ?? newId();
    const isSameClass = ({ className }: ShowResult) =>
      searchKey(className) === searchKey(fields.className ?? '');
    const idsInClass = birdResults.filter(isSameClass).map((result) => result.id);
    if (idsInClass.length > 0 && !idsInClass.includes(resultId))
      throw new Refusal('shows.errors.duplicateResult', params);

    return [
      upserted(loft, 'showResult', resultId, {
        ...fields,
        ...getShowFields(show),
        penNumber: fields.penNumber ?? unjudgedEntry?.penNumber,
        remarks: fields.remarks ?? unjudgedEntry?.remarks,
      }),
    ];
  };

/**
 * `saveResult` for one step of a sequence of forms. Saving an unchanged result needs consent, so that a
 * double press cannot skip a bird and shift the following grades by one.
 */
export const saveResultInSequence =
  (id: string | undefined, fields: ResultFields): Action =>
  (loft, context) => {
    const previous = loft.get('showResult', id);
    const records = saveResult(id, fields)(loft, context);
    if (previous && records.every((record) => sameContent(previous, record))) {
      context.confirm({
        title: message('shows.skip.title', { ring: ringWithYear(existing(loft, 'bird', fields.birdId)) }),
        body: [message('shows.skip.body')],
        agree: message('shows.skip.agree'),
      });
    }
    return records;
  };
