import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { CrashBoundary } from '@/components/transfer/crash-boundary';
import { SheetStack, useIsSheetOpen } from '@/components/ui/sheet-stack';
import { usePalette, useScheme } from '@/context/theme-context';
import { useAccessChecks } from '@/hooks/use-access';
import { useCloudSync } from '@/hooks/use-cloud-sync';
import { useDeviceCalendarSync } from '@/hooks/use-device-calendar-sync';
import { useIndexWarmUp } from '@/hooks/use-index-warm-up';
import { useLoftState } from '@/hooks/use-loft';
import { useReminderScheduling } from '@/hooks/use-reminder-scheduling';
import { useStorageMaintenance } from '@/hooks/use-storage-maintenance';

import { Navigator } from './navigator';
import { TAB_BAR_HEIGHT } from './tab-bar';

/** Above the tab bar, or above a sheet so that its buttons stay free. */
function Toasts() {
  const { top, bottom } = useSafeAreaInsets();
  const isSheetOpen = useIsSheetOpen();
  return (
    <Toaster
      theme={useScheme()}
      position={isSheetOpen ? 'top-center' : 'bottom-center'}
      offset={isSheetOpen ? top + 4 : bottom + TAB_BAR_HEIGHT + 8}
      swipeToDismissDirection="left"
      fullWindowOverlay={false}
    />
  );
}

function BackgroundWork() {
  useAccessChecks();
  useIndexWarmUp();
  useCloudSync();
  useStorageMaintenance();
  useDeviceCalendarSync();
  useReminderScheduling();
  return null;
}

export function Shell() {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = usePalette();
  const isOpen = useLoftState(({ phase }) => phase === 'open');
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <CrashBoundary>
        <SheetStack>
          <Navigator />
        </SheetStack>
        {isOpen && <BackgroundWork />}
      </CrashBoundary>
      <Toasts />
    </NavigationContainer>
  );
}
