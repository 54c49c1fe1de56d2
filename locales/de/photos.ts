import type * as en from '../en/photos';

export const photos: typeof en.photos = {
  title: 'Fotos',
  take: 'Kamera',
  choose: 'Mediathek',
  empty: {
    title: 'Noch keine Fotos',
    text: 'Jedes Foto zeigt das Alter der Taube an diesem Tag. So verfolgen Sie ihre Entwicklung.',
  },
  age: 'Alter {{age}}',
  photoOf: 'Foto vom {{date}}',
  position: '{{position}} von {{total}}',
  previous: 'Voriges Foto',
  next: 'Nächstes Foto',
  onAnotherDevice: 'Foto liegt auf einem anderen Gerät',
  cannotShow: 'Dieses Foto lässt sich nicht anzeigen',
  saving_one: 'Foto wird gespeichert …',
  saving_other: '{{count}} Fotos werden gespeichert …',
  added_one: 'Foto hinzugefügt',
  added_other: '{{count}} Fotos hinzugefügt',
  confirmDelete: 'Dieses Foto löschen?',
  deleted: 'Foto gelöscht',
  dateTitle: 'Datum des Fotos',
  takenOn: 'Aufgenommen am',
  dateHint: 'Aus diesem Datum ergibt sich das Alter der Taube auf dem Foto.',
  errors: {
    cameraDenied:
      'Kein Foto hinzugefügt: Pedigeon darf die Kamera nicht verwenden. Erlauben Sie es in den Einstellungen des Geräts oder wählen Sie ein Foto aus der Mediathek.',
    pickFailed:
      'Kein Foto hinzugefügt: Kamera oder Mediathek haben kein Bild geliefert. Bitte versuchen Sie es erneut.',
    unreadable: 'Kein Foto hinzugefügt: Ein Bild ließ sich nicht lesen. Bitte wählen Sie ein anderes.',
    saveFailed:
      'Kein Foto hinzugefügt: Das Gerät konnte es nicht ablegen. Schaffen Sie Speicherplatz und versuchen Sie es erneut.',
  },
};
