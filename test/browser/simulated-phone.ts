import type { SimulatedPhone } from '@/dev/browser/simulated-phone';

import type { Phone } from '../support/phone';

/** The device events and pending notifications that the browser's simulated phone has stored. */
export const readSimulatedPhone = ({ page }: Phone): Promise<SimulatedPhone> =>
  page.evaluate(() => JSON.parse(localStorage['dev/simulated-phone']).state);
