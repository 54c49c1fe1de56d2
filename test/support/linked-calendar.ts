import { createCalendarLink } from '@/lib/calendar/link';
import { openDeviceStore } from '@/lib/storage/device-store';
import { wordingIn } from '@/lib/text/wording';
import type { Language } from '@/locales';

import { openBreedingLoft } from './breeding-loft';
import { FakeDeviceCalendar, HOME_CALENDAR } from './fake-device-calendar';

/** The device events of the brood in `openBreedingLoft`. */
export const BROOD_EVENTS = ['2026-05-19 Expected hatch: Box 1', '2026-05-26 Ringing day: Box 1'];

/** A breeding loft with a calendar link that is not yet linked. `restartLink` rereads the stored link. */
export async function openUnlinkedLoft(deviceCalendar = new FakeDeviceCalendar()) {
  const testLoft = await openBreedingLoft();
  const { store, storage, world } = testLoft;
  const restartLink = async (language: Language = 'en') =>
    createCalendarLink({
      device: await openDeviceStore(storage),
      store,
      deviceCalendar,
      clock: () => world.now,
      getWording: () => wordingIn(language),
    });
  return { ...testLoft, deviceCalendar, restartLink, link: await restartLink() };
}

export async function openLinkedLoft(deviceCalendar?: FakeDeviceCalendar) {
  const fixture = await openUnlinkedLoft(deviceCalendar);
  await fixture.link.linkCalendar(HOME_CALENDAR);
  return fixture;
}
