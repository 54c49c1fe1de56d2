import type * as en from '../../en/guide/settings';

export const settingsPages: typeof en.settingsPages = {
  access: {
    title: 'Vollzugriff erhalten oder wiederherstellen',
    intro:
      'Zum Anlegen und Ändern brauchen Sie Vollzugriff. Ansehen, Drucken, Export und Sync sind immer kostenlos.',
    steps: [
      'Öffnen Sie „Mehr“, „Einstellungen“ und gehen Sie zu „Vollzugriff“.',
      'Wählen Sie das Monats- oder das Jahresabo. Beide haben denselben Umfang.',
      'Tippen Sie auf einem neuen Gerät auf „Käufe wiederherstellen“. Haben Sie die App vor den Abos gekauft, wählen Sie „Früheren Kauf wiederherstellen“.',
    ],
    notes: [
      'Wer neu abonniert, kann 14 Tage kostenlos testen. Gekündigt wird im Store-Konto.',
      'Ohne Verbindung gilt der Vollzugriff noch drei Tage über sein Enddatum hinaus.',
    ],
  },
  display: {
    title: 'Sprache, Darstellung und Schriftgröße',
    intro: 'Die App spricht Deutsch und Englisch und hat eine helle und eine dunkle Darstellung.',
    steps: [
      'Öffnen Sie „Mehr“, „Einstellungen“.',
      'Wählen Sie Sprache und Darstellung. Datumsangaben und Ausdrucke folgen sofort.',
    ],
    notes: ['Für größere Schrift erhöhen Sie die Textgröße in den Einstellungen Ihres Geräts.'],
  },
};
