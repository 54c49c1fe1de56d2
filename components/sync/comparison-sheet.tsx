import { difference, union } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { useDismiss } from '@/components/ui/sheet-stack';
import { Text } from '@/components/ui/text';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import type { StoredRecord } from '@/lib/records';
import { formatGroupName, formatFieldValues } from '@/lib/sync/labels';
import type { Message } from '@/lib/text/message';

interface Version {
  record: StoredRecord;
  label: string;
}

interface ComparisonSheetProps {
  title: string;
  intro: string;
  groups: readonly string[][];
  preselected: Version;
  alternative: Version;
  submitLabel: string;
  /** `fields` are those chosen from `alternative`. Resolves to whether the choice was saved. */
  onSubmit(fields: string[], onRefusal: (reason: Message) => void): Promise<boolean>;
}

/** Lets the user choose between two versions of a record, for each group of fields. */
export function ComparisonSheet(props: ComparisonSheetProps) {
  const { title, intro, groups, preselected, alternative, submitLabel, onSubmit } = props;
  const wording = useWording();
  const loft = useLoft();
  const dismiss = useDismiss();
  const [alternativeFields, setAlternativeFields] = useState<string[]>([]);
  const [refusal, setRefusal] = useState<Message>();

  async function submitChoice() {
    setRefusal(undefined);
    if (await onSubmit(alternativeFields, setRefusal)) dismiss();
  }

  const footer = (
    <>
      {refusal && <Banner tint="danger" text={wording.say(refusal)} />}
      <Button label={submitLabel} onPress={submitChoice} />
    </>
  );

  return (
    <Sheet title={title} footer={footer}>
      <Text>{intro}</Text>
      {groups.map((fields) => {
        const label = formatGroupName(fields, wording);
        const isAlternativeChosen = fields.some((field) => alternativeFields.includes(field));
        return (
          <View key={fields.join()} role="radiogroup" aria-label={label} className="pt-2">
            <Text variant="label">{label}</Text>
            <ChoiceRow
              label={formatFieldValues(loft, preselected.record, fields, wording)}
              detail={preselected.label}
              chosen={!isAlternativeChosen}
              onPress={() => setAlternativeFields(difference(alternativeFields, fields))}
            />
            <ChoiceRow
              label={formatFieldValues(loft, alternative.record, fields, wording)}
              detail={alternative.label}
              chosen={isAlternativeChosen}
              onPress={() => setAlternativeFields(union(alternativeFields, fields))}
            />
          </View>
        );
      })}
    </Sheet>
  );
}
