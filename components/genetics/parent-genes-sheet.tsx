import { useState } from 'react';
import { TextInput } from 'react-native';

import { Button } from '@/components/ui/button';
import { cx } from '@/components/ui/cx';
import { Field, inputBox } from '@/components/ui/field';
import { SwitchRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { useWording } from '@/hooks/use-wording';
import { hasPhase, type Genotype, type KnownSex } from '@/lib/genetics/genotype';
import { formatGenotype, parseGenotype } from '@/lib/genetics/notation';
import type { ParentInput } from '@/lib/genetics/parent-input';
import { expressGenotype } from '@/lib/genetics/phenotype';
import { reasonOf, type Message } from '@/lib/text/message';

import { ColourPreview, GenotypeEditor } from './genotype-editor';

const NOTATION_EXAMPLES = { cock: 'b:BA/+ d:+/d', hen: 'b:BA S:S/+' };

interface ParentGenesSheetProps {
  sex: KnownSex;
  initialGenotype: Genotype;
  isPhaseInitiallyKnown: boolean;
  onDone(parent: ParentInput): void;
}

/** Sets each gene of a parent in the calculator, with pickers or by its notation. */
export function ParentGenesSheet({
  sex,
  initialGenotype,
  isPhaseInitiallyKnown,
  onDone,
}: ParentGenesSheetProps) {
  const { t, say } = useWording();

  const [parent, setParent] = useState({ genotype: initialGenotype, isPhaseKnown: isPhaseInitiallyKnown });
  const [notation, setNotation] = useState<{ text: string; error?: Message }>({
    text: formatGenotype(initialGenotype),
  });
  const { genotype, isPhaseKnown } = parent;

  const changeParent = (changes: Partial<typeof parent>) => setParent({ ...parent, ...changes });
  function changeGenotype(next: Genotype) {
    changeParent({ genotype: next });
    setNotation({ text: formatGenotype(next) });
  }
  function changeNotation(text: string) {
    try {
      changeParent({ genotype: parseGenotype(text, sex) });
      setNotation({ text });
    } catch (error) {
      setNotation({ text, error: reasonOf(error) });
    }
  }

  const isInvalid = notation.error !== undefined;
  return (
    <Sheet
      title={t(`genetics.editor.parentTitle.${sex}`)}
      hasChanges={isInvalid || genotype !== initialGenotype || isPhaseKnown !== isPhaseInitiallyKnown}
      footer={<Button label={t('common.done')} disabled={isInvalid} onPress={() => onDone(parent)} />}
    >
      <ColourPreview phenotype={expressGenotype(genotype)} />
      <Field
        label={t('genetics.editor.notation')}
        hint={t('genetics.editor.notationHint', { example: NOTATION_EXAMPLES[sex] })}
        error={notation.error && say(notation.error)}
      >
        <TextInput
          aria-label={t('genetics.editor.notation')}
          value={notation.text}
          onChangeText={changeNotation}
          autoCapitalize="none"
          autoCorrect={false}
          className={cx(inputBox(isInvalid), 'py-2 font-normal text-[1rem] text-foreground')}
        />
      </Field>
      <GenotypeEditor genotype={genotype} sex={sex} onChange={changeGenotype} />
      {hasPhase(genotype) && (
        <SwitchRow
          label={t('genetics.editor.phase')}
          detail={t(isPhaseKnown ? 'genetics.editor.phaseOn' : 'genetics.editor.phaseOff')}
          on={isPhaseKnown}
          onChange={(isOn) => changeParent({ isPhaseKnown: isOn })}
        />
      )}
    </Sheet>
  );
}
