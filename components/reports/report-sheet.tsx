import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand/vanilla';

import { Banner, RetryBanner } from '@/components/ui/banner';
import { Button, ButtonRow } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { showSheet } from '@/components/ui/sheet-stack';
import { EmptyState, ProgressState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApp } from '@/context/app-context';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { MAX_PREVIEW_PAGES } from '@/lib/reports/layout/page';
import type { Report } from '@/lib/reports/report';
import type { ReportKind, ReportRequest } from '@/lib/reports/request';

import { ReportOptions } from './report-options';
import { usePaper } from './use-paper';
import { useReport } from './use-report';

function RenderProgress({ progress }: { progress: StoreApi<number> }) {
  const { t } = useWording();
  return <ProgressState share={useStore(progress)} label={t('reports.preparing')} />;
}

function ReportContent({ kind, report }: { kind: ReportKind; report: Report }) {
  const { ReportPreview } = useApp();
  const { t } = useWording();
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  if (report.isEmpty) {
    return (
      <ScrollView tabIndex={0}>
        <EmptyState
          icon={FileText}
          title={t('reports.nothingToPrint')}
          text={t(`reports.kinds.${kind}.empty`)}
        />
      </ScrollView>
    );
  }
  return (
    <>
      {report.warning ? (
        <View className="max-h-[40%] px-4 pb-3">
          <ScrollView tabIndex={0}>
            <Banner text={report.warning} />
          </ScrollView>
        </View>
      ) : null}
      {hasPreviewFailed ? (
        <View className="px-4">
          <RetryBanner text={t('reports.errors.preview')} onRetry={() => setHasPreviewFailed(false)} />
        </View>
      ) : (
        <ReportPreview
          html={report.previewHtml}
          viewportWidth={report.viewportWidth}
          label={t('reports.preview')}
          onError={() => setHasPreviewFailed(true)}
        />
      )}
    </>
  );
}

/** Disabled while `report` is undefined. */
function ReportActions({ report }: { report: Report | undefined }) {
  const { printer } = useApp();
  const { t } = useWording();
  const paper = usePaper();
  const summary = dotted(
    t(`reports.papers.${paper}`),
    report && t('reports.pageCount', { count: report.pageCount }),
    report && report.pageCount > MAX_PREVIEW_PAGES && t('reports.previewLimit', { count: MAX_PREVIEW_PAGES }),
  );
  return (
    <>
      <Text variant="muted" accessibilityLiveRegion="polite" className="text-center">
        {summary}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Share}
          label={t('reports.sharePdf')}
          disabled={!report}
          onPress={() => report && printer.sharePdf(report)}
        />
        <Button
          icon={Printer}
          label={t('common.print')}
          disabled={!report}
          onPress={() => report && printer.print(report)}
        />
      </ButtonRow>
    </>
  );
}

function ReportSheet({ initialRequest }: { initialRequest: ReportRequest }) {
  const { t, say } = useWording();
  const [request, setRequest] = useState(initialRequest);
  const { report, failure, progress, retry } = useReport(request);
  return (
    <Sheet
      fill
      title={t(`reports.kinds.${request.kind}.title`)}
      footer={<ReportActions report={report?.isEmpty ? undefined : report} />}
    >
      <ReportOptions request={request} onChange={setRequest} />
      <View className="flex-1">
        {report && <ReportContent kind={request.kind} report={report} />}
        {failure && (
          <View className="px-4">
            <RetryBanner text={say(failure)} onRetry={retry} />
          </View>
        )}
        {!report && !failure && <RenderProgress progress={progress} />}
      </View>
    </Sheet>
  );
}

/** Opens the preview, with Print and Share PDF. */
export function openReport(request: ReportRequest): void {
  showSheet(<ReportSheet initialRequest={request} />);
}
