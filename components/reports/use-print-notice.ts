import { useApp } from '@/context/app-context';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { breederOf } from '@/lib/loft/owner';
import { renderNotice, type Notice } from '@/lib/reports/notice';

import { usePaper } from './use-paper';

/** Returns a function that opens the system print sheet with `notice`. It rejects with a `Refusal`. */
export function usePrintNotice() {
  const { printer, store } = useApp();
  const wording = useWording();
  const paper = usePaper();
  const today = useToday();
  return async (notice: Notice) => {
    const breeder = breederOf(await store.whenOpen());
    await printer.print(renderNotice(notice, { wording, breeder, paper, today }));
  };
}
