import { useState } from 'react';

import { useEdit } from '@/components/editing/use-edit';
import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { gesturesTaughtSetting } from '@/lib/settings';

import { GestureFigure, GESTURES } from './gesture-figure';

/** A card in the Birds list, not a sheet, so that each gesture can be tried on a real row meanwhile. */
export function GestureTutorial() {
  const { t } = useWording();
  const { setSetting } = useEdit();
  const [index, setIndex] = useState(0);
  const isLast = index === GESTURES.length - 1;
  const finishTutorial = () => setSetting(gesturesTaughtSetting, true);
  return (
    <Card className="gap-2 border-primary">
      <Text variant="label" className="text-primary">
        {t('guide.tutorial.step', { step: index + 1, total: GESTURES.length })}
      </Text>
      <GestureFigure gesture={GESTURES[index] ?? 'mark'} />
      <ButtonRow>
        {!isLast && <Button variant="secondary" label={t('guide.tutorial.skip')} onPress={finishTutorial} />}
        <Button
          variant="soft"
          label={t(isLast ? 'guide.tutorial.finish' : 'guide.tutorial.next')}
          onPress={isLast ? finishTutorial : () => setIndex(index + 1)}
        />
      </ButtonRow>
    </Card>
  );
}
