import { useCallback, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { useApp } from '@/context/app-context';
import { useAsync } from '@/hooks/use-async';
import { useLoft } from '@/hooks/use-loft';
import { useSetting } from '@/hooks/use-setting';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { breederOf } from '@/lib/loft/owner';
import { renderReport } from '@/lib/reports/render-report';
import type { ReportRequest } from '@/lib/reports/request';
import { vaccinationWindowSetting } from '@/lib/reports/vaccinations';
import { breathe } from '@/lib/time/slices';

import { usePaper } from './use-paper';

/** Renders the report again when the request, the records or a setting changes. `progress` is from 0 to 1. */
export function useReport(request: ReportRequest) {
  const { store, media } = useApp();
  const loft = useLoft();
  const wording = useWording();
  const paper = usePaper();
  const today = useToday();
  const vaccinationWindowDays = useSetting(vaccinationWindowSetting) ?? undefined;
  const [progress] = useState(() => createStore(() => 0));

  const loadReport = useCallback(
    async (signal: AbortSignal) => {
      function onProgress(share: number) {
        if (signal.aborted) throw new Error('Report rendering was aborted');
        progress.setState(share);
      }
      onProgress(0);
      // At startup the tables load in stages, and a report from a partial loft would be wrong.
      await store.whenOpen();
      await breathe();
      const breeder = breederOf(loft);
      return renderReport(request, {
        loft,
        wording,
        breeder,
        paper,
        today,
        media,
        isIncomplete: store.state.getState().damage.length > 0,
        vaccinationWindowDays,
        onProgress,
      });
    },
    [request, store, loft, wording, paper, today, media, vaccinationWindowDays, progress],
  );

  const { value, failure, pending, retry } = useAsync(loadReport);
  // While `pending`, `value` and `failure` belong to the previous request.
  return { report: pending ? undefined : value, failure: pending ? undefined : failure, progress, retry };
}
