import { difference, intersection } from 'es-toolkit';

import type { Action } from '@/lib/loft/action';
import type { StoredRecord } from '@/lib/records';
import { message } from '@/lib/text/message';

import { listDifferingFields, pickFields } from './field-groups';

/**
 * Keeps a form from reverting what sync changed while it was open. `baseVersions` maps the id of each
 * record that changed meanwhile to the version that the form started with.
 */
export const rebaseAction =
  (action: Action, baseVersions: ReadonlyMap<string, StoredRecord>): Action =>
  (loft, context) =>
    action(loft, context).map((draft) => {
      const base = baseVersions.get(draft.id);
      const current = loft.stored(draft.id);
      if (!base || !current || current.deleted) return draft;

      const overwrittenFields = intersection(
        listDifferingFields(base, current),
        listDifferingFields(current, draft),
      );
      const editedFields = listDifferingFields(base, draft);
      if (intersection(overwrittenFields, editedFields).length > 0) {
        context.confirm({
          title: message('sync.changedMeanwhile.title'),
          body: [message('sync.changedMeanwhile.body')],
          agree: message('sync.changedMeanwhile.agree'),
        });
      }
      return { ...draft, ...pickFields(current, difference(overwrittenFields, editedFields)) };
    });
