import { useCallback, useState } from 'react';

import { useApp } from '@/context/app-context';
import { useAsync } from '@/hooks/use-async';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { analyzeImport } from '@/lib/spreadsheets/plan';
import type { Answers } from '@/lib/spreadsheets/questions';
import type { Table } from '@/lib/spreadsheets/tables';

/** Analyses the import again whenever the tables, the answers or the loft change. */
export function useImportAnalysis(tables: readonly Table[], answers: Answers) {
  const { newId } = useApp();
  const loft = useLoft();
  const today = useToday();
  const [percent, setPercent] = useState(0);
  const runAnalysis = useCallback(
    (signal: AbortSignal) => {
      const onProgress = (share: number) => {
        if (signal.aborted) throw new Error('The import analysis was aborted');
        setPercent(Math.floor(share * 100));
      };
      return analyzeImport(tables, answers, { loft, today, newId, onProgress });
    },
    [tables, answers, loft, today, newId],
  );
  const { value: analysis, failure, pending: isPending } = useAsync(runAnalysis);
  return { analysis, failure, isPending, percent };
}
