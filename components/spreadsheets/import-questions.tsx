import { range } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { View } from 'react-native';

import { Card, CardHead } from '@/components/ui/card';
import { Field, PickerButton } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import type { Option } from '@/components/ui/option';
import { pickOption } from '@/components/ui/option-sheet';
import { ChoiceRow } from '@/components/ui/rows';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { formatLocation } from '@/lib/spreadsheets/labels';
import type { ImportAnalysis } from '@/lib/spreadsheets/plan';
import type { Answers } from '@/lib/spreadsheets/questions';
import { DATE_ORDERS } from '@/lib/spreadsheets/values/date';
import { SEX_CODINGS } from '@/lib/spreadsheets/values/sex';
import { yearOf } from '@/lib/time/day';

const OFFERED_YEAR_COUNT = 50;

interface QuestionCardProps<Value> {
  question: string;
  hint: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

function QuestionCard<Value>({ question, hint, options, value, onChange }: QuestionCardProps<Value>) {
  return (
    <Card className={value ? 'gap-1 pb-0' : 'gap-1 border-info pb-0'}>
      <CardHead title={question} detail={hint} />
      {/* Clips the last row's separator. */}
      <View role="radiogroup" aria-label={question} className="overflow-hidden">
        <View className="-mb-px">
          {options.map((option) => (
            <ChoiceRow
              key={option.label}
              label={option.label}
              leading={<Icon icon={option.value === value ? CircleDot : Circle} tone="primary" />}
              chosen={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}

function DefaultYearField({ value, onChange }: { value?: number; onChange(year?: number): void }) {
  const { t } = useWording();
  const currentYear = yearOf(useToday());
  const label = t('spreadsheets.questions.defaultYear');
  const noYearLabel = t('spreadsheets.questions.noDefaultYear');

  async function pickYear() {
    const years = range(OFFERED_YEAR_COUNT).map((age) => currentYear - age);
    const options = [undefined, ...years].map((year) => ({
      value: year,
      label: String(year ?? noYearLabel),
    }));
    const picked = await pickOption({ title: label, options, value });
    if (picked) onChange(picked.value);
  }

  return (
    <Field label={label}>
      <PickerButton label={label} text={String(value ?? noYearLabel)} onPress={pickYear} />
    </Field>
  );
}

interface ImportQuestionsProps {
  analysis: ImportAnalysis;
  answers: Answers;
  onChange(answers: Answers): void;
}

export function ImportQuestions({ analysis, answers, onChange }: ImportQuestionsProps) {
  const wording = useWording();
  const { t } = wording;
  const { dateOrderQuestion, sexCodingQuestion, plan } = analysis;
  const hasRowsWithoutYear = plan?.problems.some(({ cause }) => cause === 'missingYear');
  return (
    <>
      {dateOrderQuestion && (
        <QuestionCard
          question={t('spreadsheets.questions.dateOrder', { value: dateOrderQuestion.value })}
          hint={t('spreadsheets.questions.dateOrderHint', {
            location: formatLocation(dateOrderQuestion, wording),
          })}
          options={DATE_ORDERS.map((value) => ({
            value,
            label: wording.day(dateOrderQuestion.readings[value]),
          }))}
          value={answers.dateOrder}
          onChange={(dateOrder) => onChange({ ...answers, dateOrder })}
        />
      )}
      {sexCodingQuestion && (
        <QuestionCard
          question={t('spreadsheets.questions.sexCoding')}
          hint={t('spreadsheets.questions.sexCodingHint', { codes: sexCodingQuestion.codes.join(', ') })}
          options={SEX_CODINGS.map((value) => ({
            value,
            label: t(`spreadsheets.questions.sexCodings.${value}`),
          }))}
          value={answers.sexCoding}
          onChange={(sexCoding) => onChange({ ...answers, sexCoding })}
        />
      )}
      {(hasRowsWithoutYear || answers.defaultYear !== undefined) && (
        <DefaultYearField
          value={answers.defaultYear}
          onChange={(defaultYear) => onChange({ ...answers, defaultYear })}
        />
      )}
    </>
  );
}
