import type * as en from '../../en/guide/movements';

export const movementsPages: typeof en.movementsPages = {
  recordDeparture: {
    title: 'Verkauf oder anderen Abgang eintragen',
    intro: 'Für den Abgang genügt ein Doppeltipp. Grund und Abnehmer können Sie jederzeit nachtragen.',
    steps: [
      'Tippen Sie in der Taubenliste doppelt auf die Taube und dann in der Meldung auf „Grund angeben“. Später öffnen Sie die Taube und tippen auf „Grund des Abgangs angeben“.',
      'Wählen Sie verkauft, abgegeben, verendet oder entflogen und prüfen Sie das Datum.',
      'Wählen Sie den Käufer oder neuen Halter. Einen neuen Namen geben Sie einmal ein, danach steht er in der Liste.',
      'Geben Sie bei einem Verkauf den Preis ein. Er wird in den Finanzen als Einnahme gebucht.',
    ],
    notes: [
      'Den Preis ändern Sie bei der Taube oder in den Finanzen. Beide zeigen immer denselben Betrag.',
      'Kommt eine verkaufte Taube zurück oder wird sie gelöscht, bleibt der Verkauf in den Finanzen.',
      'Unter Mehr, Käufer und Verkäufer stehen die Anschriften und wer welche Taube hat. Das Druckersymbol dort erstellt das Bestandsregister.',
    ],
  },
  recordArrival: {
    title: 'Taube aus anderer Zucht eintragen',
    intro:
      'Bei eigener Zucht gilt der Schlupf als Zugang. Für eine gekaufte Taube braucht das Bestandsregister Tag und Verkäufer.',
    steps: [
      'Legen Sie die Taube wie gewohnt an, öffnen Sie sie und tippen Sie auf Angaben.',
      'Tippen Sie auf „Zugang aus anderer Zucht“ und wählen Sie Datum und Verkäufer.',
      'Geben Sie den Preis ein, falls Sie einen bezahlt haben. Er wird in den Finanzen als Ausgabe gebucht.',
    ],
    notes: [
      'Tippen Sie unter Angaben auf den Zugang, um ihn zu ändern oder zu löschen. Mit ihm wird auch der gebuchte Preis entfernt.',
    ],
  },
};
