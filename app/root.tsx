import '@/global.css';

import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Busy, EmptyState } from '@/components/ui/states';
import { AppContext, startApp, useApp } from '@/context/app-context';
import type { Services } from '@/context/services';
import { ThemeRoot } from '@/context/theme-context';
import { WordingProvider } from '@/context/wording-context';
import { useAsync } from '@/hooks/use-async';
import { useLoftState } from '@/hooks/use-loft';
import { useSetting } from '@/hooks/use-setting';
import { watchToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { languageSetting, themeSetting } from '@/lib/settings';
import type { Message } from '@/lib/text/message';
import { i18n, type Language } from '@/locales';
import { fonts } from '@/theme/fonts';

import { Shell } from './shell';

function applyLanguage(chosen: Language | undefined) {
  const language = chosen ?? (getLocales()[0].languageCode === 'de' ? 'de' : 'en');
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

function CannotOpen({ failure }: { failure: Message }) {
  const { t, say } = useWording();
  return (
    <View className="flex-1 justify-center px-4">
      <EmptyState icon={TriangleAlert} title="Pedigeon" text={say(failure)}>
        <Button label={t('common.retry')} onPress={() => reloadAppAsync()} />
      </EmptyState>
    </View>
  );
}

function Started() {
  const isOpening = useLoftState(({ phase }) => phase === 'opening');
  const failure = useLoftState((state) => state.failure);
  return (
    <ThemeRoot choice={useSetting(themeSetting)} fontScaleOverride={useApp().fontScale}>
      {failure ? <CannotOpen failure={failure} /> : isOpening ? <Busy /> : <Shell />}
    </ThemeRoot>
  );
}

/** The app on the given services. The records start loading at once, beside the fonts. */
export function createApp(services: Services) {
  void SplashScreen.preventAutoHideAsync();
  applyLanguage(undefined);
  const appPromise = startApp(services).then((app) => {
    const applyLanguageSetting = () => applyLanguage(app.device.get(languageSetting));
    app.device.subscribe(applyLanguageSetting);
    applyLanguageSetting();
    return app;
  });
  const loadApp = () => appPromise;

  return function Root() {
    const [hasFonts, fontFailure] = useFonts(fonts);
    const { value: app, pending } = useAsync(loadApp);
    const isReady = !pending && (hasFonts || fontFailure !== null);
    useEffect(() => watchToday(), []);
    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);
    if (!isReady) return null;

    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <WordingProvider>
            {app ? (
              <AppContext value={app}>
                <Started />
              </AppContext>
            ) : (
              <ThemeRoot choice="system">
                <CannotOpen failure={{ key: 'storage.cannotOpen' }} />
              </ThemeRoot>
            )}
          </WordingProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
