import type * as en from '../en/reports';

export const reports: typeof en.reports = {
  title: 'Drucken',
  sharePdf: 'PDF teilen',
  printNamed: 'Drucken: {{title}}',
  preview: 'Vorschau',
  preparing: 'Die Seiten werden erstellt',
  pageCount_one: '{{count}} Seite',
  pageCount_other: '{{count}} Seiten',
  previewLimit: 'die Vorschau zeigt die ersten {{count}}',
  paper: 'Papierformat',
  papers: { a4: 'A4', letter: 'US Letter' },
  chooseBird: 'Ahnentafel für welche Taube?',
  nothingToPrint: 'Nichts zu drucken',
  kinds: {
    flock: {
      title: 'Bestandsliste',
      detail: 'Alle Tauben im Schlag, nach Rasse',
      empty: 'Es ist keine Taube im Bestand. Legen Sie Ihre Tiere unter „Tauben“ an.',
    },
    topBirds: {
      title: 'Spitzentiere',
      detail: 'Markierte Tiere nach Rasse, Alter und Geschlecht',
      empty:
        'Es ist kein Tier markiert. Tippen Sie in der Taubenliste auf die Ringnummer eines vielversprechenden Tiers.',
    },
    offspring: {
      title: 'Nachzucht',
      detail: 'Die Jungtiere eines Zuchtjahrs, nach Zuchtpaar',
      empty:
        'Für dieses Zuchtjahr sind keine beringten Jungtiere eingetragen. Fügen Sie sie unter „Bruten“ hinzu.',
    },
    pedigree: {
      title: 'Ahnentafel',
      detail: 'Vier Generationen auf einer Seite, für den Käufer',
      empty:
        'Keine Taube gefunden. Versuchen Sie die letzten Ziffern des Rings, oder legen Sie das Tier unter „Tauben“ an.',
    },
    shows: {
      title: 'Schauergebnisse',
      detail: 'Bewertungen und Preise, nach Schau',
      empty: 'Für diese Auswahl gibt es keine Bewertungen. Tragen Sie sie unter „Mehr“, „Schauen“ ein.',
    },
    vaccinations: {
      title: 'Impfliste',
      detail: 'Zur Unterschrift beim Tierarzt vor der Schau',
      empty:
        'Keine Impfung passt zu dieser Auswahl. Wählen Sie einen längeren Zeitraum, oder tragen Sie die Impfung unter „Mehr“, „Gesundheit“ ein.',
    },
    register: {
      title: 'Bestandsregister',
      detail: 'Zugänge und Abgänge eines Jahres',
      empty:
        'In diesem Jahr gab es weder Zugang noch Abgang. Hier stehen geschlüpfte, gekaufte und abgegangene Tauben.',
    },
  },
  options: {
    year: 'Jahr',
    vaccine: 'Impfstoff',
    period: 'Zeitraum',
    lastDays: 'Höchstens {{count}} Tage alt',
    markedOnly: 'Nur markierte',
  },
  breeder: {
    title: 'Züchterangaben',
    add: 'Name und Anschrift eintragen',
    hint: 'Sie stehen im Kopf jedes Ausdrucks.',
    fields: {
      name: 'Name',
      address: 'Anschrift',
      phone: 'Telefon',
      email: 'E-Mail',
      club: 'Verein',
      registrationNumber: 'Registriernummer',
    },
    registrationHint: 'Die Nummer Ihrer Tierhaltung beim Veterinäramt, falls vorhanden.',
  },
  printedOn: 'Pedigeon · {{date}}',
  pageNumber: 'Seite {{page}} von {{total}}',
  registration: 'Reg.-Nr. {{number}}',
  asOf: 'Stand: {{date}}',
  continued: 'Fortsetzung',
  noEntries: 'Keine Einträge.',
  placeAndDate: 'Ort und Datum',
  columns: {
    rowNumber: 'Nr.',
    sex: 'Geschl.',
    breedAndColour: 'Rasse, Farbenschlag',
    hatchDate: 'Geschlüpft',
    parents: 'Vater, Mutter',
    bestGrade: 'Bestnote',
  },
  figures: {
    birds: 'Tauben',
    offspring: 'Nachzucht',
    inFlock: 'Im Bestand',
    results: 'Bewertungen',
    topGrades: 'v und hv',
    vaccinated: 'Geimpfte Tauben',
  },
  offspring: { broodTotals: 'Eier: {{eggs}}, geschlüpft: {{hatched}}' },
  pedigree: {
    title: 'Abstammungsnachweis',
    bestResults: 'Beste Schauergebnisse',
    markerNote: 'Derselbe Buchstabe steht für dasselbe Tier.',
    signature: 'Datum und Unterschrift des Züchters',
  },
  vaccinations: {
    vaccinatedOn: 'Geimpft am {{date}}',
    daysBeforeShow_one: '{{count}} Tag vor der Schau',
    daysBeforeShow_other: '{{count}} Tage vor der Schau',
    confirmation_one: 'Ich bestätige, dass die Taube auf dieser Liste wie angegeben geimpft wurde.',
    confirmation_other:
      'Ich bestätige, dass die {{count}} Tauben auf dieser Liste wie angegeben geimpft wurden.',
    stamp: 'Anschrift oder Stempel der Praxis',
    signature: 'Unterschrift des Tierarztes',
    omitted_one: '{{ring}} hat keine solche Impfung und steht nicht auf der Liste.',
    omitted_other:
      '{{count}} Tauben, etwa {{ring}}, haben keine solche Impfung und stehen nicht auf der Liste.',
  },
  register: {
    subtitle: 'Jahr {{year}} · Tierart: Tauben',
    entry: 'Vorgang',
    keeper: 'Von oder an',
    flockCount: 'Bestand',
    countOn: 'Bestand am {{date}}',
    arrivals: 'Zugänge',
    departures: 'Abgänge',
    hatched: 'Geschlüpft',
    bought: 'Gekauft',
    acquired: 'Übernommen',
    noDate: 'Ohne Datum*',
    noDateNote:
      '* Ein Zugang ohne Datum steht im Jahrgang der Taube, ein Abgang ohne Datum im Jahr ihres Zugangs.',
  },
  errors: {
    preview: 'Die Vorschau ließ sich nicht anzeigen.',
    print:
      'Das Drucken hat nicht geklappt. Prüfen Sie den Drucker und den freien Speicher Ihres Geräts und versuchen Sie es erneut.',
    share:
      'Das PDF ließ sich nicht teilen. Prüfen Sie den freien Speicher Ihres Geräts und versuchen Sie es erneut.',
  },
};
