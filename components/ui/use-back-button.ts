import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button while the caller is mounted. The latest caller comes first. */
export function useBackButton(onBack: () => unknown) {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => listener.remove();
  }, []);
}
