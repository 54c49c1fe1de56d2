import { birdsOfVariety } from '@/lib/birds/flock';
import { changed, deletion, existing, newRecord, removed, type Action } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import { searchKey } from '@/lib/text/compare';
import { message } from '@/lib/text/message';

import { varietiesOf, type VarietyType } from '.';

export const addVariety =
  (type: VarietyType, name: string): Action =>
  (_loft, { newId }) => [newRecord(type, newId(), { name })];

function replaceReferences(loft: Loft, type: VarietyType, oldId: string, newId: string | undefined) {
  const birds = birdsOfVariety[type](loft, oldId);
  if (type === 'colourVariety') return birds.map((bird) => changed(bird, { colourId: newId }));
  const otherRecords = [...loft.all('ringStock'), ...loft.all('colourVariety')].filter(
    ({ breedId }) => breedId === oldId,
  );
  return [...birds, ...otherRecords].map((record) => changed(record, { breedId: newId }));
}

/** If another variety already has `name`, merges into it after a confirmation. This repairs misspelt imports. */
export const renameVariety =
  (type: VarietyType, id: string, name: string): Action =>
  (loft, { confirm }) => {
    const variety = existing(loft, type, id);
    const duplicate = varietiesOf(loft, type).find(
      (other) => other.id !== id && [other.de, other.en].map(searchKey).includes(searchKey(name)),
    );
    if (!duplicate) return [changed(variety, { name })];
    confirm({
      title: message('varieties.merge.title', { name }),
      body: [message('varieties.merge.body', { oldName: variety.name, name })],
      agree: message('varieties.merge.agree'),
    });
    return [removed(variety), ...replaceReferences(loft, type, id, duplicate.id)];
  };

export const deleteVariety =
  (type: VarietyType, id: string): Action =>
  (loft, { confirm }) => {
    const variety = existing(loft, type, id);
    const count = birdsOfVariety[type](loft, id).length;
    confirm(
      deletion(
        message('varieties.delete.title', { name: variety.name }),
        count > 0 && message(`varieties.delete.${type}`, { count }),
      ),
    );
    return [removed(variety), ...replaceReferences(loft, type, id, undefined)];
  };
