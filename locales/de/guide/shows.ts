import type * as en from '../../en/guide/shows';

export const showsPages: typeof en.showsPages = {
  planShow: {
    title: 'Schau planen und Tauben melden',
    intro:
      'Eine Schau legen Sie einmal für alle Tauben an, auch Monate im Voraus. Sie steht dann im Kalender.',
    steps: [
      'Öffnen Sie Mehr, Schauen und tippen Sie auf das Plus. Geben Sie Name, Datum und Ort ein und tippen Sie auf Speichern.',
      'Tippen Sie auf „Tauben melden“, haken Sie die Tauben an und tippen Sie auf Fertig.',
      'Sobald Sie die Käfignummern kennen, tippen Sie auf eine Taube und ergänzen ihre Nummer.',
      'Tippen Sie auf „Impfliste“, um die Liste dieser Tauben für den Tierarzt zu drucken.',
    ],
    notes: [
      'Die Klasse wird aus Geschlecht und Jahrgang vorgeschlagen. Eine Taube des laufenden Jahrgangs gilt als jung, auch noch im Januar.',
      'Ein neuer Name oder ein neues Datum gilt für alle Ergebnisse der Schau. Mit einer Schau löschen Sie auch ihre Ergebnisse.',
    ],
  },
  recordShowResults: {
    title: 'Bewertungen eintragen',
    intro:
      'Ein Ergebnis enthält Note, Punkte, Preis und die Kritik des Preisrichters. Die Bestnote einer Taube steht auch in der Ahnentafel.',
    steps: [
      'Öffnen Sie die Schau am Schautag oder später und tippen Sie auf „Bewertungen eintragen“. Die Tauben folgen nach Käfignummer.',
      'Tippen Sie auf die Note, etwa hv 96. Oder geben Sie Note oder Punkte ein; das andere Feld wird ergänzt.',
      'Ergänzen Sie Preis und Kritik und tippen Sie auf „Speichern, nächste Taube“.',
      'Für eine nicht gemeldete Taube tippen Sie auf „Ergebnis hinzufügen“, bei der Schau oder auf der Seite der Taube unter Schauen.',
    ],
    notes: [
      'Die deutsche Skala: v 97, hv 96, sg 93 bis 95, g 91 oder 92, b 90. Die Noten u, o.B. und n.a. haben keine Punkte und zählen nicht zum Schnitt.',
      'Für Platzierungen oder eine andere Skala schalten Sie „Deutsche Skala“ aus und geben freien Text ein. Die App merkt sich Ihre Wahl.',
      '„Nach Taube“ zeigt unter Schauen die Tauben einer Schausaison, die besten zuerst.',
    ],
  },
};
