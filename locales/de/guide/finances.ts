import type * as en from '../../en/guide/finances';

export const financesPages: typeof en.financesPages = {
  trackFinances: {
    title: 'Einnahmen und Ausgaben festhalten',
    intro: 'Die Finanzen zeigen Einnahmen, Ausgaben und Saldo je Zuchtjahr, also je Kalenderjahr.',
    steps: [
      'Öffnen Sie Mehr, Finanzen und tippen Sie auf das Plus.',
      'Wählen Sie Ausgabe oder Einnahme und dann eine Kategorie. Für eine eigene geben Sie deren Namen in der Liste ein.',
      'Geben Sie den Betrag mit Komma oder Punkt ein, prüfen Sie das Datum und tippen Sie auf Speichern. Bei mehreren Belegen hilft „Speichern und weiter“.',
      'Tippen Sie auf ein Jahr, um seine Summen und das Diagramm nach Monat oder Kategorie zu sehen. Tippen Sie auf eine Buchung, um sie zu ändern oder zu löschen.',
    ],
    notes: [
      'Der Preis einer verkauften oder gekauften Taube wird gebucht, sobald Sie ihren Abgang oder Zugang eintragen.',
      'Währungen werden nie addiert oder umgerechnet. Hat ein Jahr mehrere, wechseln Sie über den Summen zwischen ihnen.',
    ],
  },
};
