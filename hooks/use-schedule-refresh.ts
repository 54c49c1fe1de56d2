import { debounce } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useApp } from '@/context/app-context';
import { affectsSchedule } from '@/lib/calendar/changes';
import { wordingIn, type Wording } from '@/lib/text/wording';
import { i18n } from '@/locales';

import { useToday } from './use-today';
import { useWording } from './use-wording';

/** Lets the screen finish drawing an edit, and merges a series of edits into one refresh. */
const DEBOUNCE_MS = 1000;

/** The wording of the current language, for work that runs outside a render. */
export const getWording = (): Wording => wordingIn(i18n.language === 'de' ? 'de' : 'en');

/**
 * Calls `refresh` shortly after the start, an edit that affects dates, a change of day or language,
 * and a return to the foreground.
 */
export function useScheduleRefresh(refresh: () => Promise<void>) {
  const { store } = useApp();
  const { language } = useWording();
  const today = useToday();

  useEffect(() => {
    const requestRefresh = debounce(() => void refresh(), DEBOUNCE_MS);
    const unsubscribe = store.state.subscribe(({ revisions, damage }, previous) => {
      if (damage !== previous.damage || revisions.some(affectsSchedule)) requestRefresh();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') requestRefresh();
      // Timers stop in the background, so a pending refresh runs now.
      else requestRefresh.flush();
    });
    requestRefresh();
    return () => {
      requestRefresh.cancel();
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [store, refresh, language, today]);
}
