import { useEdit } from '@/components/editing/use-edit';
import { Banner } from '@/components/ui/banner';
import { Button, ButtonRow } from '@/components/ui/button';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { colourName } from '@/lib/catalogue';
import { AMBIGUOUS_COLOURS } from '@/lib/catalogue/built-in-colours';
import { setBirdColour } from '@/lib/genetics/actions';
import { findColourPhenotype } from '@/lib/genetics/pair-colours';
import type { Bird } from '@/lib/records';

import { ColourGenesForm } from './colour-genes-form';

interface UnpredictableColourProps {
  colourId: string;
  /** Called with the colour that an ambiguous one stands for. */
  onResolve(colourId: string): unknown;
}

/** Says why a colour cannot be predicted, and offers what would change that. */
export function UnpredictableColour({ colourId, onResolve }: UnpredictableColourProps) {
  const { t, language } = useWording();
  const { openForm } = useEdit();
  const loft = useLoft();
  const colour = colourName(loft, colourId, language);
  const ownColour = loft.get('colourVariety', colourId);
  const candidateIds = AMBIGUOUS_COLOURS.get(colourId);
  return (
    <Banner
      text={t(candidateIds ? 'genetics.unpredictable.ambiguous' : 'genetics.unpredictable.colour', {
        colour,
      })}
    >
      {candidateIds && (
        <ButtonRow>
          {candidateIds.map((id) => (
            <Button
              variant="banner"
              key={id}

              label={colourName(loft, id, language) ?? id}
              onPress={() => onResolve(id)}
            />
          ))}
        </ButtonRow>
      )}
      {ownColour && (
        <Button
          variant="banner"
          label={t('genetics.editor.colourButton')}
          onPress={() => openForm(<ColourGenesForm colour={ownColour} />)}
        />
      )}
    </Banner>
  );
}

export function UnpredictableBird({ bird }: { bird: Bird }) {
  const { t, language } = useWording();
  const { commit } = useEdit();
  const loft = useLoft();
  const { id, colourId, ringNumber: ring } = bird;
  const colour = colourName(loft, colourId, language);
  if (!colourId || !colour) return <Banner text={t('genetics.unpredictable.noColour', { ring })} />;
  if (findColourPhenotype(loft, colourId))
    return <Banner text={t('genetics.unpredictable.wrongSex', { colour })} />;
  return (
    <UnpredictableColour
      colourId={colourId}
      onResolve={(resolvedId) => commit(setBirdColour(id, resolvedId), { done: t('common.saved') })}
    />
  );
}
