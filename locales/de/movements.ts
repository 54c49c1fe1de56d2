import type * as en from '../en/movements';

export const movements: typeof en.movements = {
  title: 'Käufer und Verkäufer',
  arrival: 'Zugang',
  departure: 'Abgang',
  arrivalOf: 'Zugang von {{ring}}',
  departureOf: 'Abgang von {{ring}}',
  addArrival: 'Zugang aus anderer Zucht',
  addDeparture: 'Grund des Abgangs angeben',
  from: 'Von {{name}}',
  to: 'An {{name}}',
  saleHint: 'Ein Preis wird in den Finanzen als Einnahme gebucht.',
  purchaseHint: 'Ein Preis wird in den Finanzen als Ausgabe gebucht.',
  incomeBooked: 'Gespeichert, {{amount}} als Einnahme gebucht',
  expenseBooked: 'Gespeichert, {{amount}} als Ausgabe gebucht',
  reasons: { sold: 'Verkauft', givenAway: 'Abgegeben', died: 'Verendet', lost: 'Entflogen' },
  fields: {
    reason: 'Grund',
    buyer: 'Käufer',
    recipient: 'Neuer Halter',
    seller: 'Verkäufer',
    price: 'Preis',
  },
  removePrice: {
    title: 'Gebuchten Preis entfernen?',
    body: 'Der für diese Taube gebuchte Preis wird aus Ihren Finanzen entfernt.',
    agree: 'Preis entfernen',
  },
  deleteArrival: {
    title: 'Zugang von {{ring}} löschen?',
    body: 'Die Taube bleibt erhalten und gilt als eigene Zucht.',
  },
  errors: {
    beforeHatch: 'An diesem Tag war die Taube noch nicht geschlüpft.',
    beforeArrival: 'An diesem Tag war die Taube noch nicht im Bestand.',
    afterDeparture: 'An diesem Tag war die Taube schon nicht mehr im Bestand.',
    priceNeedsDate: 'Für die Buchung des Preises fehlt das Datum.',
  },
};

export const contacts: typeof en.contacts = {
  add: 'Kontakt hinzufügen',
  new: 'Neuer Kontakt',
  edit: 'Kontakt bearbeiten',
  addAddress: 'Anschrift fürs Bestandsregister ergänzen',
  count_one: '{{count}} Kontakt',
  count_other: '{{count}} Kontakte',
  received_one: '{{count}} Taube von Ihnen',
  received_other: '{{count}} Tauben von Ihnen',
  supplied_one: '{{count}} Taube an Sie',
  supplied_other: '{{count}} Tauben an Sie',
  noBirds: 'Mit diesem Kontakt ist noch kein Zugang oder Abgang eingetragen.',
  fields: { name: 'Name', address: 'Anschrift', phone: 'Telefon' },
  empty: {
    title: 'Noch keine Käufer oder Verkäufer',
    text: 'Einmal eingeben, danach bei jedem Zugang und Abgang auswählen. Die Anschriften stehen im Bestandsregister.',
  },
  delete: {
    title: '{{name}} löschen?',
    birds_one:
      'Dieser Kontakt steht bei {{count}} Taube. Sie bleibt samt Preis erhalten, im Bestandsregister fehlt dann der Name.',
    birds_other:
      'Dieser Kontakt steht bei {{count}} Tauben. Sie bleiben samt Preisen erhalten, im Bestandsregister fehlt dann der Name.',
  },
  errors: { duplicate: 'Dieser Name ist mit derselben Anschrift schon eingetragen.' },
};
