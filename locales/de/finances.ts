import type * as en from '../en/finances';

export const finances: typeof en.finances = {
  title: 'Finanzen',
  add: 'Buchung hinzufügen',
  new: 'Neue Buchung',
  edit: 'Buchung bearbeiten',
  season: 'Zuchtjahr {{season}}',
  count_one: '{{count}} Buchung',
  count_other: '{{count}} Buchungen',
  byMonth: 'Nach Monat',
  byCategory: 'Nach Kategorie',
  chart: 'Diagramm',
  monthChart: 'Einnahmen und Ausgaben je Monat, in {{currency}}',
  month: 'Monat',
  showAll: 'Alle Buchungen zeigen',
  separateCurrencies: 'Jede Währung hat ihre eigenen Summen.',
  saleOf: 'Verkauf von {{ring}}. Der Betrag steht auch als Preis bei der Taube.',
  purchaseOf: 'Kauf von {{ring}}. Der Betrag steht auch als Preis bei der Taube.',
  fields: { type: 'Art', category: 'Kategorie', amount: 'Betrag', currency: 'Währung', note: 'Notiz' },
  types: { income: 'Einnahme', expense: 'Ausgabe' },
  totals: { income: 'Einnahmen', expense: 'Ausgaben', balance: 'Saldo' },
  categories: {
    birdSales: 'Tierverkauf',
    prizeMoney: 'Preisgeld',
    feed: 'Futter',
    supplements: 'Grit und Zusätze',
    rings: 'Ringe',
    vet: 'Tierarzt und Medikamente',
    entryFees: 'Standgeld',
    catalogue: 'Katalog',
    travel: 'Fahrtkosten',
    clubDues: 'Vereinsbeiträge',
    birdPurchases: 'Tierkauf',
    equipment: 'Schlag und Zubehör',
    other: 'Sonstiges',
  },
  empty: {
    title: 'Noch keine Buchungen',
    text: 'Notieren Sie Futter, Ringe, Standgeld und Verkäufe, und sehen Sie, was jedes Zuchtjahr kostet.',
  },
  delete: {
    title: 'Diese Buchung löschen?',
    price: 'Sie ist der Preis von {{ring}}. Die Taube bleibt ohne Preis erhalten.',
  },
  errors: {
    amount: 'Geben Sie einen Betrag wie 12,50 ein.',
    ambiguousAmount:
      'Drei Ziffern nach dem Trennzeichen können Tausender oder Cent sein. Schreiben Sie Tausender als 1250 und Cent als 12,50.',
    notPositive: 'Der Betrag muss größer als 0 sein.',
    tooLarge: 'Der Betrag muss unter 10 Millionen liegen.',
    otherCurrency:
      'Der Betrag nennt eine andere Währung als {{currency}}. Wählen Sie diese Währung oder entfernen Sie das Zeichen.',
    currency: 'Geben Sie die drei Buchstaben einer Währung ein, etwa EUR.',
  },
};

export const chart: typeof en.chart = { showFigures: 'Zahlen zeigen', hideFigures: 'Zahlen ausblenden' };
