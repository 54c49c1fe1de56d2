import { useRef, useState } from 'react';

import { showFailure } from './toast';

export type OnPress = () => unknown;

/** Quick work is over before a spinner would do more than flicker. */
const BUSY_AFTER_MS = 150;

/** Ignores presses while the last one is still at work, and shows why that failed. */
export function usePress(onPress: OnPress | undefined) {
  const [busy, setBusy] = useState(false);
  const atWork = useRef(false);

  async function press() {
    if (atWork.current) return;
    atWork.current = true;
    const timer = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
    await new Promise((resolve) => resolve(onPress?.())).catch(showFailure);
    clearTimeout(timer);
    atWork.current = false;
    setBusy(false);
  }

  return { press, busy };
}
