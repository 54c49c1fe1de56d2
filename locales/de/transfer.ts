import type * as en from '../en/transfer';

export const transfer: typeof en.transfer = {
  title: 'Export und Sicherung',
  recordTypes: {
    bird: 'Taube',
    breed: 'Rasse',
    colourVariety: 'Farbenschlag',
    contact: 'Kontakt',
    nestBox: 'Nistzelle',
    pair: 'Paar',
    brood: 'Brut',
    ringStock: 'Ringvorrat',
    photo: 'Foto',
    healthEntry: 'Gesundheitseintrag',
    show: 'Schau',
    showResult: 'Schauergebnis',
    financeEntry: 'Buchung',
    calendarEvent: 'Termin',
    breeder: 'Züchterangaben',
    preferences: 'Zuchteinstellungen',
    unknown: 'unbekannte Art',
  },
  errors: {
    foreignFile:
      'Diese Datei ist weder ein Export noch eine Sicherung von Pedigeon. Wählen Sie eine .json- oder .zip-Datei aus Pedigeon.',
    notUtf8:
      'Diese Datei ist kein Export von Pedigeon: Sie ist kein UTF-8-Text. Falls Sie einen Export bearbeitet haben, speichern Sie ihn als UTF-8.',
    invalidJson:
      'Dieser Export ist abgeschnitten oder beschädigt: Er ist kein gültiges JSON. Kopieren oder exportieren Sie die Datei erneut.',
    newerFormat:
      'Diese Datei stammt aus einer neueren Version von Pedigeon. Bitte aktualisieren Sie die App, um sie zu importieren.',
    invalidHeader: 'Die Datei hat einen Fehler im Feld „{{field}}“: {{reason}}',
    invalidRecord: 'Eintrag {{position}} ({{record}}), Feld „{{field}}“: {{reason}}',
    duplicateId: 'Ein früherer Eintrag hat dieselbe Kennung.',
    exportTooLarge: 'Diese Datei ist zu groß. Pedigeon importiert bis zu {{limit}} MB an Einträgen.',
    tooManyRecords: 'Diese Datei ist zu groß. Pedigeon importiert bis zu {{limit}} Einträge.',
  },
};
