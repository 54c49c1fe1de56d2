import type * as en from '../../en/guide/spreadsheets';

export const spreadsheetsPages: typeof en.spreadsheetsPages = {
  importSpreadsheet: {
    title: 'Tauben aus einer Tabelle übernehmen',
    intro:
      'Pedigeon liest Excel- und CSV-Dateien mit einer Taube je Zeile und den CSV-Export von Pigeon Planner. Dafür brauchen Sie den Vollzugriff.',
    steps: [
      'Legen Sie die Datei dort ab, wo Ihr Handy sie erreicht, etwa in einem Cloud-Speicher oder unter Downloads.',
      'Öffnen Sie Mehr, dann Einstellungen, tippen Sie auf „Tabelle importieren“ und wählen Sie die Datei.',
      'Beantworten Sie mögliche Rückfragen, etwa ob 04/05 im April oder im Mai liegt.',
      'Sehen Sie „Neu“, „Bekannt“ und „Zu prüfen“ durch. Unter „Spalten“ legen Sie fest, was eine Spalte bedeutet, oder lassen sie weg.',
      'Tippen Sie auf die grüne Schaltfläche. Erst jetzt wird gespeichert.',
    ],
    notes: [
      'Eine Taube, die Sie schon haben, behält ihre Einträge. Ergänzt wird nur, was fehlt. Sie können eine Datei also erneut importieren.',
      'Eine Spalte, die Pedigeon nicht kennt, kommt mit ihrer Überschrift in die Notizen.',
      'Ein Elterntier ohne eigene Zeile wird zum Ahnen: Es steht in der Ahnentafel, aber nicht im Bestand.',
      'Den letzten Import können Sie in den Einstellungen rückgängig machen, bis Sie die App schließen.',
    ],
  },
  fixSpreadsheet: {
    title: 'Wenn eine Zeile Ihrer Tabelle nicht stimmt',
    intro: '„Zu prüfen“ nennt jede Zeile und den Grund. Alle anderen Zeilen können Sie sofort importieren.',
    steps: [
      'Lesen Sie den Hinweis: Bei „Zeile entfällt“ wird die Taube nicht importiert, bei „Wert entfällt“ kommt sie ohne diesen Wert. „Bitte prüfen“ zeigt, was Pedigeon angenommen hat.',
      'Korrigieren Sie die Zeile in Ihrer Datei und speichern Sie sie.',
      'Importieren Sie die Datei erneut. Was fehlte, wird ergänzt, und keine Taube wird doppelt angelegt.',
    ],
    notes: [
      'Jede Taube braucht Ringnummer und Jahrgang. Der Jahrgang kann in einer Spalte, im Ring oder im Schlupfdatum stehen, oder Sie wählen ihn in der Vorschau.',
      'Gibt es den Ring eines Elterntiers in mehreren Jahrgängen, schreiben Sie das Jahr dahinter: AB 123 (2021).',
      'Excel macht aus einem Ring wie 3-12 ein Datum und aus 0047 eine 47. Formatieren Sie die Spalte vor dem Tippen als Text.',
      'Eine Datei darf bis zu 50.000 Zeilen und 20 MB haben.',
    ],
  },
  exportSpreadsheet: {
    title: 'Nach Excel exportieren',
    intro:
      'Eine Excel-Datei enthält Ihre Tauben, Paare, Bruten, Schauen, Gesundheitseinträge und Finanzen auf je einem Blatt. Das ist immer kostenlos.',
    steps: [
      'Öffnen Sie Mehr, dann Einstellungen.',
      'Tippen Sie auf „Nach Excel exportieren“.',
      'Wählen Sie, wo Sie die Datei speichern oder wohin Sie sie senden.',
    ],
    notes: [
      'Das Blatt mit den Tauben lässt sich wieder importieren. Ergänzen Sie dort Zeilen, um viele Tauben am Computer einzutragen.',
      'Die Excel-Datei ist keine Sicherung. Nur „Sicherung erstellen“ bewahrt alles, auch die Fotos.',
    ],
  },
};
