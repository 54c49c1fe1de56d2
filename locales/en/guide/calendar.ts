import type { GuidePage } from '../../guide-page';

export const calendarPages = {
  useCalendar: {
    title: 'See your dates in the calendar',
    intro:
      'The calendar takes hatch dates, ringing days and shows from your records. They move and vanish with their brood or show.',
    steps: [
      'Open Calendar. The signs under a day show what is due, and the list below names it.',
      'Tap a day to start the list there. Tap an entry to open its brood or show.',
      'Swipe sideways or use the arrows for another month. Tap the month’s name to jump to another year.',
      'Tap the plus to add an event of your own, such as a closing date. Tap it later to change or delete it.',
    ],
    notes: [
      'Once you record a hatch, the ringing day counts from the day on which the chicks hatched.',
      'A brood that was moved to fosters appears under the fosters’ box.',
    ],
  },
  linkDeviceCalendar: {
    title: 'Link your phone’s calendar',
    intro:
      'Pedigeon can write its dates to a calendar of your phone as all-day events, and keep them up to date. This needs no Full Access.',
    steps: [
      'Open Calendar and tap “Link to device calendar”.',
      'Allow full access. If you refused it earlier, tap “Open system settings” and allow it there.',
      'Choose a calendar. It gets all dates from the start of last month on.',
      'To stop, or to change the calendar, tap “Unlink”. You can have the events removed or keep them.',
    ],
    notes: [
      'Change dates in Pedigeon. A current event that you move or delete in the phone’s calendar is put back.',
      'You can add your own notes and alerts to an event. Leave the line “Pedigeon-ID” in its notes, since the app finds the event by it.',
      'Your other appointments are never changed.',
      'On Android, a calendar that is hidden or not synced is not offered.',
    ],
  },
  dailyReminder: {
    title: 'Get a daily reminder',
    intro:
      'A chick that is ringed too late can never be shown. The reminder names the boxes in which to candle, expect chicks, ring and wean.',
    steps: [
      'Open More, then Settings, and switch on “Daily reminder”.',
      'Allow notifications.',
      'Choose the time of day.',
      'Tap a reminder to open “Today in the loft”, and record the work there.',
    ],
    notes: [
      'It comes only on days with work, and needs no signal.',
      'Work that you have not recorded is named again for up to 14 days.',
      'Reminders are set for 60 days ahead each time you open the app.',
      'To save the battery, Android may deliver a reminder somewhat later than the chosen time.',
    ],
  },
  breedingSettings: {
    title: 'Set the ringing day and who counts as young',
    intro: 'The right day for the ring depends on the breed, and shows count youngsters by ring year.',
    steps: [
      'Open More, then Settings, and go to “Breeding”.',
      'Tap “Ringing day” and set the days after hatching.',
      'Tap “Count as youngsters” and choose six months or the ring year.',
    ],
    notes: [
      'By ring year, last year’s birds stay youngsters until the show season ends on 31 January.',
      'What you set in a bird’s own form comes before this rule.',
    ],
  },
} satisfies Record<string, GuidePage>;
