import { NavigationContext } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use, useState, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { dismissAllSheets } from '@/components/ui/sheet-stack';
import { EmptyState, ProgressBar } from '@/components/ui/states';
import { useApp } from '@/context/app-context';
import { useWording } from '@/hooks/use-wording';
import { shareExport } from '@/lib/transfer/share';

import { showShareResult } from './share-result';

/** Shows its progress inline, because the sheet stack may be what crashed. */
function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const app = useApp();
  const wording = useWording();
  const { t } = wording;
  const { top, bottom } = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const [progress, setProgress] = useState<number>();

  async function exportRecords() {
    const result = await shareExport(app, wording, setProgress).finally(() => setProgress(undefined));
    showShareResult('export', result, wording);
  }

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          paddingHorizontal: 16,
          paddingBottom: bottom,
        }}
      >
        <EmptyState icon={TriangleAlert} title={t('transfer.crash.title')} text={t('transfer.crash.text')}>
          <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
          <Button variant="soft" icon={FileDown} label={t('transfer.export.label')} onPress={exportRecords} />
          {progress !== undefined && <ProgressBar share={progress} label={t('transfer.export.busy')} />}
          {navigation?.canGoBack() && (
            <Button variant="secondary" label={t('common.back')} onPress={() => navigation.goBack()} />
          )}
        </EmptyState>
      </ScrollView>
    </View>
  );
}

export function CrashBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={CrashFallback} onReset={dismissAllSheets}>
      {children}
    </ErrorBoundary>
  );
}
