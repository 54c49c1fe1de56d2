import type * as en from '../en/spreadsheets';

export const spreadsheets: typeof en.spreadsheets = {
  title: 'Tabellen',
  errors: {
    empty: 'Diese Datei ist leer. Speichern Sie Ihre Liste noch einmal und wählen Sie die neue Datei.',
    unreadable:
      'Diese Datei ist keine Tabelle oder sie ist beschädigt. Wählen Sie eine Excel- oder CSV-Datei.',
    encrypted:
      'Diese Arbeitsmappe hat ein Kennwort. Speichern Sie eine Kopie ohne Kennwort und wählen Sie diese.',
    fileTooLarge: 'Diese Datei ist größer als {{limit}} MB. Speichern Sie nur die Taubenliste, ohne Bilder.',
    unbalancedQuote:
      'In Zeile {{row}} steht ein Anführungszeichen (") ohne Gegenstück. Korrigieren Sie es und wählen Sie die Datei erneut.',
  },
};
