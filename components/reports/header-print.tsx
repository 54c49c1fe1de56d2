import Printer from 'lucide-react-native/icons/printer';

import { IconButton } from '@/components/ui/button';
import { useWording } from '@/hooks/use-wording';
import type { ReportRequest } from '@/lib/reports/request';

import { openReport } from './report-sheet';

/** The printer button in a screen's header. */
export function HeaderPrint({ request }: { request: ReportRequest }) {
  const { t } = useWording();
  const label = t('reports.printNamed', { title: t(`reports.kinds.${request.kind}.title`) });
  return <IconButton icon={Printer} label={label} onPress={() => openReport(request)} />;
}
