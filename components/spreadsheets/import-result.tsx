import { CommonActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useEdit } from '@/components/editing/use-edit';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { showToast } from '@/components/ui/toast';
import { useWording } from '@/hooks/use-wording';
import type { Saved } from '@/lib/loft/undo';
import type { Problem } from '@/lib/spreadsheets/problem';

import { ProblemCard } from './preview-cards';

export interface FinishedImport {
  summary: string;
  problems: Problem[];
  saved: Saved;
}

export function ImportResult({ summary, problems, saved, onUndone }: FinishedImport & { onUndone(): void }) {
  const { t } = useWording();
  const { undo } = useEdit();
  const navigation = useNavigation();

  function showBirds() {
    if (!navigation.isFocused()) return;
    const tabs = navigation.getParent();
    navigation.goBack();
    tabs?.dispatch(CommonActions.navigate('birds', { screen: 'Birds', pop: true }));
    showToast({ text: summary, actions: [{ label: t('common.undo'), onPress: () => undo(saved) }] });
  }

  async function undoImport() {
    if (await undo(saved)) onUndone();
  }

  return (
    <Screen title={t('spreadsheets.screenTitle')}>
      <List
        header={
          <>
            <EmptyState icon={CircleCheck} title={t('spreadsheets.done.title')} text={summary}>
              <Button label={t('spreadsheets.done.showBirds')} onPress={showBirds} />
              <Button
                variant="secondary"
                icon={Undo2}
                label={t('spreadsheets.done.undo')}
                onPress={undoImport}
              />
            </EmptyState>
            {problems.length > 0 && <Banner text={t('spreadsheets.done.problemsHint')} />}
          </>
        }
        items={[...problems.entries()]}
        keyOf={([index]) => String(index)}
        renderItem={([, problem]) => <ProblemCard problem={problem} />}
      />
    </Screen>
  );
}
