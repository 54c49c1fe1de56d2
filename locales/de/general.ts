import type * as en from '../en/general';

export const common: typeof en.common = {
  all: 'Alle',
  back: 'Zurück',
  cancel: 'Abbrechen',
  choose: 'Auswählen',
  clear: '{{field}} leeren',
  close: 'Schließen',
  date: 'Datum',
  delete: 'Löschen',
  deleted: 'Gelöscht',
  done: 'Fertig',
  edit: 'Bearbeiten',
  example: 'Etwa {{example}}',
  fewer: '{{field}}: eins weniger',
  more: '{{field}}: eins mehr',
  loading: 'Wird geladen …',
  notAvailable: 'Diese Funktion ist in dieser Version nicht verfügbar.',
  notes: 'Notizen',
  nothingFound: 'Nichts gefunden',
  open: 'Öffnen',
  openSystemSettings: 'Einstellungen des Geräts öffnen',
  print: 'Drucken',
  recorded: 'Eingetragen: {{what}}',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  saveAndNext: 'Speichern und weiter',
  saved: 'Gespeichert',
  search: 'Suchen',
  searchOrAdd: 'Suchen oder neu anlegen',
  clearSearch: 'Suche leeren',
  checkFields: 'Nicht gespeichert. Bitte Eingaben prüfen.',
  addNamed: '„{{name}}“ hinzufügen',
  undo: 'Rückgängig',
  undone: 'Rückgängig gemacht',
  undoSkipped_one: 'Ein Eintrag wurde inzwischen geändert oder verwendet und bleibt, wie er ist.',
  undoSkipped_other:
    '{{count}} Einträge wurden inzwischen geändert oder verwendet und bleiben, wie sie sind.',
  unexpected: 'Etwas ist schiefgegangen. Ihre Daten sind unverändert. Bitte versuchen Sie es erneut.',
  gone: {
    title: 'Diesen Eintrag gibt es nicht mehr',
    text: 'Er wurde gelöscht, hier oder auf einem anderen Ihrer Geräte.',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    body: 'Ihre Eingaben sind noch nicht gespeichert.',
    agree: 'Verwerfen',
    keep: 'Weiter bearbeiten',
  },
};

export const invalid: typeof en.invalid = {
  required: 'Diese Angabe fehlt.',
  tooLong: 'Hier passen höchstens {{limit}} Zeichen.',
  tooBig: 'Der Wert darf höchstens {{limit}} sein.',
  tooSmall: 'Der Wert muss mindestens {{limit}} sein.',
  notAbove: 'Der Wert muss größer als {{limit}} sein.',
  notOneOf: 'Erlaubt sind: {{values}}.',
  date: 'Das ist kein Datum wie 2026-05-01.',
  moment: 'Das ist kein Zeitpunkt wie 2026-05-01T08:30:00.000Z.',
  year: 'Geben Sie ein Jahr wie 2026 ein.',
  future: 'Dieser Tag liegt in der Zukunft.',
  number: 'Hier muss eine Zahl stehen.',
  wholeNumber: 'Hier muss eine ganze Zahl stehen.',
  text: 'Hier muss Text stehen.',
  yesOrNo: 'Hier muss true oder false stehen.',
  value: 'Dieser Wert ist ungültig.',
};

export const storage: typeof en.storage = {
  saveFailed:
    'Nicht gespeichert: Das Gerät konnte die Änderung nicht ablegen. Schaffen Sie Speicherplatz und versuchen Sie es erneut.',
  recordTooLarge: 'Nicht gespeichert: Ein Eintrag ist zu groß.',
  cannotOpen:
    'Ihr Zuchtbuch ließ sich gerade nicht lesen. Es wurde nichts verändert. Bitte versuchen Sie es erneut.',
  newerFormat: 'Diese Daten stammen aus einer neueren Version von Pedigeon. Bitte aktualisieren Sie die App.',
};

export const tabs: typeof en.tabs = {
  birds: 'Tauben',
  pairs: 'Paare',
  broods: 'Bruten',
  calendar: 'Kalender',
  more: 'Mehr',
};

export const sex: typeof en.sex = { cock: 'Täuber', hen: 'Täubin', unknown: 'Unbekannt' };

export const age: typeof en.age = { days: '{{count}} Tg.', weeks: '{{count}} Wo.', years: '{{count}} J.' };
