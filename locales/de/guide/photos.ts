import type * as en from '../../en/guide/photos';

export const photosPages: typeof en.photosPages = {
  photos: {
    title: 'Fotos hinzufügen und ansehen',
    intro: 'Jedes Foto zeigt das Alter der Taube am Tag der Aufnahme.',
    steps: [
      'Öffnen Sie eine Taube und tippen Sie auf „Fotos“.',
      'Tippen Sie auf „Kamera“, oder wählen Sie unter „Mediathek“ bis zu 20 Fotos auf einmal.',
      'Tippen Sie auf ein Foto oder auf die Büroklammer in der Taubenliste, um es groß zu sehen.',
      'Wischen Sie zum nächsten Foto. Zum Vergrößern ziehen Sie zwei Finger auseinander oder tippen doppelt.',
    ],
    notes: [
      'Stimmt das Alter nicht, tippen Sie unter dem Foto auf den Kalender und korrigieren den Tag.',
      'Pedigeon speichert eine verkleinerte Kopie. Das Original in Ihrer Mediathek bleibt unverändert.',
      '„Foto liegt auf einem anderen Gerät“ heißt: Cloud-Sync oder ein JSON-Export hat den Eintrag ohne das Bild gebracht. Importieren Sie eine Sicherung dieses anderen Geräts, um es zu holen.',
    ],
  },
};
