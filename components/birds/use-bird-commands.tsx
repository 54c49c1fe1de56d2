import { noop } from 'es-toolkit';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useEdit, type Done } from '@/components/editing/use-edit';
import { DepartureForm } from '@/components/movements/departure-form';
import { openPhotoViewer } from '@/components/photos/photo-viewer';
import { useApp } from '@/context/app-context';
import { useGo } from '@/hooks/use-go';
import { useWording } from '@/hooks/use-wording';
import { isInActivePair, setSex, toggleGreyed, toggleMark } from '@/lib/birds/actions';
import { existing, type Action } from '@/lib/loft/action';
import type { Bird, Sex } from '@/lib/records';

export type BirdCommand = 'open' | 'photos' | 'mark' | 'grey' | Sex;
export type RunBirdCommand = (birdId: string, command: BirdCommand) => void;

/** What a gesture does, and with it the button and the screen-reader action that stand for it. */
export function useBirdCommands(): RunBirdCommand {
  const { t } = useWording();
  const { store } = useApp();
  const { commit, openForm } = useEdit();
  const go = useGo();

  function buildGreyedToast(bird: Bird): Done {
    const { id, greyed, ringNumber: ring } = bird;
    if (!greyed) return { text: t('birds.done.back', { ring }) };
    const alert = isInActivePair(store.state.getState().loft, id);
    return {
      text: t(alert ? 'birds.done.greyedInPair' : 'birds.done.greyed', { ring }),
      alert,
      action: { label: t('birds.addReason'), onPress: () => openForm(<DepartureForm bird={bird} />) },
    };
  }

  return (id, command) => {
    function change(action: Action, notice: (bird: Bird) => Done) {
      impactAsync(ImpactFeedbackStyle.Medium).catch(noop);
      void commit(action, { done: () => notice(existing(store.state.getState().loft, 'bird', id)) });
    }
    switch (command) {
      case 'open':
        return go('Bird', { id });
      case 'photos':
        return openPhotoViewer(id);
      case 'mark':
        return change(toggleMark(id), ({ marked, ringNumber: ring }) => ({
          text: t(marked ? 'birds.done.marked' : 'birds.done.unmarked', { ring }),
        }));
      case 'grey':
        return change(toggleGreyed(id), buildGreyedToast);
      default:
        return change(setSex(id, command), ({ ringNumber: ring }) => ({
          text: t(`birds.done.${command}`, { ring }),
        }));
    }
  };
}
