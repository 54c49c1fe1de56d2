import { create } from 'zustand';

import { useLoft } from '@/hooks/use-loft';
import type { Saved } from '@/lib/loft/undo';
import { canUndoImport } from '@/lib/transfer/apply-import';

const useLastImport = create<{ saved?: Saved }>(() => ({}));

/** Keeps `saved` undoable until the app closes, because checking an import takes longer than a toast lasts. */
export const setLastImport = (saved: Saved | undefined) => useLastImport.setState({ saved });

export function useUndoableImport(): Saved | undefined {
  const { saved } = useLastImport();
  const loft = useLoft();
  return saved && canUndoImport(loft, saved) ? saved : undefined;
}
