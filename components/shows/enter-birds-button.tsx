import ListPlus from 'lucide-react-native/icons/list-plus';

import { pickBirds } from '@/components/birds/bird-multi-picker';
import { useEdit } from '@/components/editing/use-edit';
import { Button, type ButtonProps } from '@/components/ui/button';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { enterBirds, isHatchedBy } from '@/lib/shows/actions';
import { listShowResults, type ShowInfo } from '@/lib/shows/shows';

export function EnterBirdsButton({ show, variant }: { show: ShowInfo } & Pick<ButtonProps, 'variant'>) {
  const wording = useWording();
  const { t } = wording;
  const { commit, gated } = useEdit();
  const loft = useLoft();

  async function pickAndEnterBirds(selectedIds?: string[]) {
    const enteredIds = new Set(listShowResults(loft, show).map(({ birdId }) => birdId));
    const birdIds = await pickBirds({
      title: t('shows.enterBirds'),
      where: (bird) => !enteredIds.has(bird.id) && isHatchedBy(bird, show),
      selectedIds,
      initialShowGreyed: false,
      emptyText: t('shows.noBirdsToEnter'),
    });
    if (!birdIds?.length) return;
    const saved = await commit(enterBirds(show.id, birdIds, wording), {
      done: t('shows.birdsEntered', { count: birdIds.length }),
    });
    // Reopens the picker after a failed save, so that the selection is not lost.
    if (!saved) await pickAndEnterBirds(birdIds);
  }

  return (
    <Button
      variant={variant}
      icon={ListPlus}
      label={t('shows.enterBirds')}
      onPress={() => gated(pickAndEnterBirds)}
    />
  );
}
