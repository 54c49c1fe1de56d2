import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { useEdit } from '@/components/editing/use-edit';
import { FieldRow } from '@/components/form/field-row';
import { TextField } from '@/components/form/fields';
import { cx } from '@/components/ui/cx';
import { SwitchRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { germanScaleSetting, type ResultFormInput, type ResultFormOutput } from '@/lib/shows/forms';
import { findGradeByName, GERMAN_GRADES, GERMAN_SCALE } from '@/lib/shows/german-scale';
import { completeScore, type ScoreInput } from '@/lib/shows/score-input';

const SCORE_OPTIONS = GERMAN_GRADES.flatMap((grade) =>
  GERMAN_SCALE[grade].points.map((points) => ({
    grade,
    points: String(points),
    label: points > 0 ? `${grade} ${points}` : grade,
  })),
);

function ScoreButtons({ score, onSelect }: { score: ScoreInput; onSelect(score: ScoreInput): void }) {
  const { t } = useWording();
  const selectedGrade = findGradeByName(score.grade);
  return (
    <View role="radiogroup" aria-label={t('shows.germanGrades')} className="flex-row flex-wrap gap-1.5">
      {SCORE_OPTIONS.map(({ label, grade, points }) => {
        const isSelected = grade === selectedGrade && points === score.points;
        return (
          <Pressable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect({ grade, points })}
            className={cx(
              'min-h-11 min-w-[22%] grow items-center justify-center rounded-xl px-2 active:opacity-60',
              isSelected ? 'bg-primary' : 'bg-muted',
            )}
          >
            <Text tabular className={cx('font-bold text-sm', isSelected && 'text-primary-foreground')}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

/** The scale, grade, points and award of a result. */
export function ScoreFields({ form }: { form: UseFormReturn<ResultFormInput, unknown, ResultFormOutput> }) {
  const { t } = useWording();
  const { setSetting } = useEdit();
  const { control } = form;
  const { isSubmitted } = useFormState({ control });
  const [isGermanScale, grade, points] = useWatch({ control, name: ['isGermanScale', 'grade', 'points'] });
  const previousScore = useRef({ grade, points });

  function setScore(score: ScoreInput) {
    previousScore.current = score;
    form.setValue('grade', score.grade, { shouldDirty: true });
    form.setValue('points', score.points, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  const handleInput = useEffectEvent(() => {
    const score = { grade: form.getValues('grade'), points: form.getValues('points') };
    setScore(isGermanScale ? completeScore(previousScore.current, score) : score);
  });
  useEffect(() => handleInput(), [isGermanScale, grade, points]);

  function setGermanScale(isEnabled: boolean) {
    form.setValue('isGermanScale', isEnabled);
    void setSetting(germanScaleSetting, isEnabled);
  }

  return (
    <>
      {isGermanScale && <ScoreButtons score={{ grade, points }} onSelect={setScore} />}
      <FieldRow>
        <TextField
          control={control}
          name="grade"
          label={t('shows.fields.grade')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField control={control} name="points" label={t('shows.fields.points')} inputMode="decimal" />
      </FieldRow>
      <View className="-my-2">
        <SwitchRow
          label={t('shows.germanScale')}
          detail={t(isGermanScale ? 'shows.germanScaleHint' : 'shows.otherScaleHint')}
          on={isGermanScale}
          onChange={setGermanScale}
        />
      </View>
      <TextField control={control} name="award" label={t('shows.fields.award')} autoCorrect={false} />
    </>
  );
}
