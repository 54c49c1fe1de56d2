export const calendar = {
  title: 'Calendar',
  today: 'Today',
  days: 'Days of the month',
  chooseMonth: 'Choose a month',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  entryCount_one: '{{month}} · {{count}} entry',
  entryCount_other: '{{month}} · {{count}} entries',
  kinds: { ringing: 'Ringing', hatch: 'Hatch', show: 'Show', event: 'Own event' },
  expectedHatch: 'Expected hatch',
  eggCount_one: '{{count}} egg',
  eggCount_other: '{{count}} eggs',
  chickCount_one: '{{count}} chick',
  chickCount_other: '{{count}} chicks',
  unringedCount: '{{count}} to ring',
  ringedCount: '{{count}} ringed',
  notHatched: 'Not hatched yet',
  emptyDay: 'Nothing on this day.',
  empty: {
    title: 'Nothing in this month',
    text: 'Hatch, ringing and show dates appear here by themselves. You can add your own events too.',
  },
  event: {
    add: 'Add event',
    new: 'New event',
    edit: 'Edit event',
    title: 'Title',
    example: 'Such as “Order rings”',
    delete: 'Delete “{{title}}”?',
  },
  link: {
    action: 'Link to device calendar',
    choose: 'Choose a calendar',
    writing: 'Writing the events',
    linked: 'Linked to “{{title}}”',
    unlink: 'Unlink',
    unlinkTitle: 'Unlink “{{title}}”?',
    unlinkBody:
      'Pedigeon can remove the events that it wrote to this calendar. Your other appointments and the calendar in the app stay as they are.',
    removeEvents: 'Unlink and remove the events',
    keepEvents: 'Unlink and keep the events',
    removing: 'Removing the events',
    unlinked: 'Device calendar unlinked',
    cannotRemove:
      'Not all events could be removed, so the calendar is still linked. Check that Pedigeon may use the calendar, and try again.',
    problems: {
      permissionDenied:
        'Pedigeon has no access to the device calendar. To allow access, open the system settings and give Pedigeon full access to your calendars. The calendar in the app works without it.',
      noWritableCalendar:
        'This device has no calendar that Pedigeon can write to. Add one in your calendar app, then try again.',
      calendarMissing:
        'The linked calendar has been deleted, hidden or made read-only, and is no longer updated.',
      updateFailed: 'The device calendar could not be updated. The dates in the app are up to date.',
    },
  },
};

export const reminders = {
  title: 'Daily reminder',
  hint: 'Names the day’s work in the loft, only on days that have some.',
  time: 'Time of day',
  hour: '{{hour}}:00',
  next: 'Next: {{date}}',
  nothingDue: 'No nest has work coming up.',
  ringIfHatched: 'Ringing day, if the chicks have hatched',
  problems: {
    permissionDenied:
      'Pedigeon may not send notifications. Allow them in the system settings, then check that the reminder is switched on here.',
    schedulingFailed:
      'The reminders could not be set. “Today in the loft” under Broods still lists all work.',
  },
};

export const breedingSettings = {
  title: 'Breeding',
  ringingDay: {
    label: 'Days after hatching',
    hint: 'Usually 7, and from 4 to 10 by breed. The calendar, the daily round and the reminder follow this.',
    value_one: '{{count}} day after hatching',
    value_other: '{{count}} days after hatching',
  },
  youngsters: {
    title: 'Count as youngsters',
    age: { label: 'Birds under six months', detail: 'Counted from the hatch date.' },
    ringYear: {
      label: 'Birds of this ring year',
      detail: 'As shows count them, until the end of the following January.',
    },
  },
};
