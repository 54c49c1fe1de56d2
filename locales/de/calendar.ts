import type * as en from '../en/calendar';

export const calendar: typeof en.calendar = {
  title: 'Kalender',
  today: 'Heute',
  days: 'Tage des Monats',
  chooseMonth: 'Monat wählen',
  previousMonth: 'Voriger Monat',
  nextMonth: 'Nächster Monat',
  previousYear: 'Voriges Jahr',
  nextYear: 'Nächstes Jahr',
  entryCount_one: '{{month}} · {{count}} Termin',
  entryCount_other: '{{month}} · {{count}} Termine',
  kinds: { ringing: 'Beringen', hatch: 'Schlupf', show: 'Schau', event: 'Eigener Termin' },
  expectedHatch: 'Schlupf erwartet',
  eggCount_one: '{{count}} Ei',
  eggCount_other: '{{count}} Eier',
  chickCount_one: '{{count}} Küken',
  chickCount_other: '{{count}} Küken',
  unringedCount: '{{count}} zu beringen',
  ringedCount: '{{count}} beringt',
  notHatched: 'Noch nicht geschlüpft',
  emptyDay: 'An diesem Tag steht nichts an.',
  empty: {
    title: 'Keine Termine in diesem Monat',
    text: 'Schlupf, Beringen und Schauen erscheinen hier von selbst. Eigene Termine können Sie ergänzen.',
  },
  event: {
    add: 'Termin hinzufügen',
    new: 'Neuer Termin',
    edit: 'Termin bearbeiten',
    title: 'Titel',
    example: 'Etwa „Ringe bestellen“',
    delete: '„{{title}}“ löschen?',
  },
  link: {
    action: 'Mit Gerätekalender verknüpfen',
    choose: 'Kalender wählen',
    writing: 'Termine werden eingetragen',
    linked: 'Verknüpft mit „{{title}}“',
    unlink: 'Trennen',
    unlinkTitle: 'Von „{{title}}“ trennen?',
    unlinkBody:
      'Pedigeon kann die Termine entfernen, die es in diesen Kalender eingetragen hat. Ihre übrigen Termine und der Kalender in der App bleiben, wie sie sind.',
    removeEvents: 'Trennen und Termine entfernen',
    keepEvents: 'Trennen und Termine behalten',
    removing: 'Termine werden entfernt',
    unlinked: 'Gerätekalender getrennt',
    cannotRemove:
      'Nicht alle Termine ließen sich entfernen, daher bleibt der Kalender verknüpft. Prüfen Sie, ob Pedigeon auf den Kalender zugreifen darf, und versuchen Sie es erneut.',
    problems: {
      permissionDenied:
        'Pedigeon hat keinen Zugriff auf den Gerätekalender. Öffnen Sie die Einstellungen des Geräts und erlauben Sie Pedigeon den vollen Zugriff auf Ihre Kalender. Der Kalender in der App funktioniert auch ohne ihn.',
      noWritableCalendar:
        'Auf diesem Gerät gibt es keinen Kalender, in den Pedigeon schreiben kann. Legen Sie in Ihrer Kalender-App einen an und versuchen Sie es erneut.',
      calendarMissing:
        'Der verknüpfte Kalender ist gelöscht, ausgeblendet oder schreibgeschützt und wird nicht mehr aktualisiert.',
      updateFailed: 'Der Gerätekalender ließ sich nicht aktualisieren. Die Termine in der App sind aktuell.',
    },
  },
};

export const reminders: typeof en.reminders = {
  title: 'Tägliche Erinnerung',
  hint: 'Nennt die Arbeit im Schlag, nur an Tagen, an denen etwas ansteht.',
  time: 'Uhrzeit',
  hour: '{{hour}}:00 Uhr',
  next: 'Als Nächstes: {{date}}',
  nothingDue: 'In keinem Nest steht Arbeit an.',
  ringIfHatched: 'Beringungstag, falls die Küken geschlüpft sind',
  problems: {
    permissionDenied:
      'Pedigeon darf keine Mitteilungen senden. Erlauben Sie sie in den Einstellungen des Geräts und prüfen Sie dann, ob die Erinnerung hier eingeschaltet ist.',
    schedulingFailed:
      'Die Erinnerungen ließen sich nicht einrichten. „Heute im Schlag“ unter Bruten zeigt weiterhin alles, was ansteht.',
  },
};

export const breedingSettings: typeof en.breedingSettings = {
  title: 'Zucht',
  ringingDay: {
    label: 'Tage nach dem Schlupf',
    hint: 'Meist 7, je nach Rasse 4 bis 10. Kalender, Rundgang und Erinnerung richten sich danach.',
    value_one: '{{count}} Tag nach dem Schlupf',
    value_other: '{{count}} Tage nach dem Schlupf',
  },
  youngsters: {
    title: 'Als Jungtiere zählen',
    age: { label: 'Tauben unter sechs Monaten', detail: 'Gerechnet ab dem Schlupfdatum.' },
    ringYear: {
      label: 'Tauben dieses Jahrgangs',
      detail: 'Wie auf Schauen, bis Ende Januar des Folgejahres.',
    },
  },
};
