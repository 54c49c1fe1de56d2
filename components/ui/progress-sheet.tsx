import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { useWording } from '@/hooks/use-wording';
import type { OnProgress } from '@/lib/time/slices';

import { Sheet } from './sheet';
import { showSheet } from './sheet-stack';
import { ProgressBar } from './states';
import { Text } from './text';

const SHOW_AFTER_MS = 150;

function ProgressSheet({ title, progress }: { title: string; progress: StoreApi<number> }) {
  const percent = useStore(progress);
  return (
    <Sheet title={title} locked>
      <ProgressBar share={percent / 100} label={title} />
      <Text variant="muted" tabular>
        {useWording().percent(percent, 0)}
      </Text>
    </Sheet>
  );
}

/** Runs work, behind a sheet with its progress if it takes more than a moment. */
export async function withProgress<Result>(title: string, work: (onProgress: OnProgress) => Promise<Result>) {
  const progress = createStore(() => 0);
  let hide: (() => void) | undefined;
  const timer = setTimeout(
    () => (hide = showSheet(<ProgressSheet title={title} progress={progress} />)),
    SHOW_AFTER_MS,
  );
  try {
    return await work((share) => progress.setState(Math.floor(share * 100)));
  } finally {
    clearTimeout(timer);
    hide?.();
  }
}
