import { compact } from 'es-toolkit';
import { useWatch } from 'react-hook-form';

import { BirdField } from '@/components/birds/bird-picker';
import { FieldRow } from '@/components/form/field-row';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useFollowing } from '@/components/form/use-following';
import { useZodForm } from '@/components/form/use-zod-form';
import { showSheet } from '@/components/ui/sheet-stack';
import { useLoft } from '@/hooks/use-loft';
import { useSetting } from '@/hooks/use-setting';
import { useWording } from '@/hooks/use-wording';
import { dotted, linkedRing } from '@/lib/birds/labels';
import { ringWithYear } from '@/lib/birds/ring';
import { deleteRecord } from '@/lib/loft/action';
import type { ShowResult } from '@/lib/records';
import { saveResult, saveResultInSequence } from '@/lib/shows/actions';
import { suggestClassName } from '@/lib/shows/classes';
import { createResultInput, germanScaleSetting, resultFormSchema } from '@/lib/shows/forms';
import { isJudged } from '@/lib/shows/grades';
import { findShow, getShowOfResult } from '@/lib/shows/shows';
import { message } from '@/lib/text/message';

import { ScoreFields } from './score-fields';
import { ShowField } from './show-field';

interface ResultFormProps {
  /** The result to edit. */
  result?: ShowResult;
  /** The bird of a new result. */
  birdId?: string;
  /** The show of a new result. */
  showId?: string;
  /** Results to edit in sequence after this one is saved. Undefined outside a sequence. */
  queue?: readonly ShowResult[];
}

export function ResultForm({ result, birdId, showId, queue }: ResultFormProps) {
  const wording = useWording();
  const { t } = wording;
  const loft = useLoft();
  const initialResult = result ? { ...result, showId: getShowOfResult(loft, result).id } : { birdId, showId };
  const form = useZodForm(
    resultFormSchema,
    createResultInput(initialResult, useSetting(germanScaleSetting), wording),
  );
  const { control } = form;
  const [selectedBirdId, selectedShowId] = useWatch({ control, name: ['birdId', 'showId'] });

  function deriveClassName(ids: { birdId?: string; showId?: string }) {
    const bird = loft.get('bird', ids.birdId);
    const show = findShow(loft, ids.showId);
    return bird && show ? suggestClassName(bird, show.date, wording) : '';
  }
  useFollowing(form, 'birdId', 'className', (id) => deriveClassName({ birdId: id, showId: selectedShowId }));
  useFollowing(form, 'showId', 'className', (id) => deriveClassName({ birdId: selectedBirdId, showId: id }));

  function openNextResult() {
    const [nextResult, ...remainingResults] = compact(
      (queue ?? []).map(({ id }) => loft.get('showResult', id)),
    );
    if (nextResult) showSheet(<ResultForm result={nextResult} queue={remainingResults} />);
  }

  const formatRing = (id: string) => linkedRing(loft, id, wording, ringWithYear);
  const showField = <ShowField control={control} name="showId" label={t('shows.fields.show')} />;
  const birdField = (
    <BirdField
      control={control}
      name="birdId"
      label={t('shows.fields.bird')}
      where={(bird) => !bird.ancestorOnly}
    />
  );

  return (
    <FormSheet
      title={
        result
          ? dotted(
              result.penNumber && t('shows.pen', { number: result.penNumber }),
              formatRing(selectedBirdId),
            )
          : t('shows.newResult')
      }
      form={form}
      save={(values) => (queue ? saveResultInSequence : saveResult)(result?.id, values)}
      saveLabel={queue?.length ? t('shows.saveAndContinue') : undefined}
      done={(values) =>
        t(isJudged(values) ? 'shows.resultSaved' : 'shows.entrySaved', { ring: formatRing(values.birdId) })
      }
      onSaved={openNextResult}
      remove={
        result && { action: deleteRecord('showResult', result.id, message('shows.delete.resultTitle')) }
      }
    >
      {birdId !== undefined && showField}
      {showId !== undefined && birdField}
      <ScoreFields form={form} />
      <TextField
        control={control}
        name="remarks"
        label={t('shows.fields.remarks')}
        hint={t('shows.remarksHint')}
        multiline
      />
      <FieldRow>
        <TextField control={control} name="className" label={t('shows.fields.className')} />
        <TextField
          control={control}
          name="penNumber"
          label={t('shows.fields.penNumber')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldRow>
      {result && showField}
      {result && birdField}
    </FormSheet>
  );
}
