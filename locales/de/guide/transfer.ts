import type * as en from '../../en/guide/transfer';

export const transferPages: typeof en.transferPages = {
  backup: {
    title: 'Einträge und Fotos sichern',
    intro: 'Eine Sicherung ist eine ZIP-Datei mit allen Einträgen und Fotos. Sie ist immer kostenlos.',
    steps: [
      'Öffnen Sie „Mehr“ und dann „Einstellungen“.',
      'Tippen Sie auf „Sicherung erstellen“.',
      'Speichern Sie die Datei außerhalb dieses Geräts: in einer Cloud oder auf Ihrem Computer.',
    ],
    notes: [
      'Die Einstellungen zeigen, wann Sie zuletzt eine Sicherung erstellt haben. Ob Sie die Datei danach gespeichert haben, kann Pedigeon nicht erkennen.',
      '„JSON exportieren“ erstellt eine kleinere Datei mit allen Einträgen ohne Fotos, die auch andere Programme lesen können.',
      'Cloud-Sync überträgt keine Fotos. Nur eine Sicherung enthält sie.',
    ],
  },
  importFile: {
    title: 'Auf ein neues Gerät umziehen oder eine Datei importieren',
    intro:
      'Sie können eine Sicherung oder einen JSON-Export importieren. Dafür brauchen Sie den Vollzugriff.',
    steps: [
      'Öffnen Sie „Mehr“, dann „Einstellungen“, und tippen Sie auf „JSON oder Sicherung einlesen“.',
      'Wählen Sie die Datei. Pedigeon prüft sie und zeigt, was sie enthält.',
      'Mit „Zusammenführen“ gilt von jedem Eintrag die neuere Fassung. Mit „Wiederherstellen“ gilt die Datei, auch gegenüber späteren Änderungen und Löschungen.',
    ],
    notes: [
      'Einträge, die es nur auf diesem Gerät gibt, bleiben immer erhalten.',
      'Hat die Datei einen Fehler, wird nichts importiert, und Pedigeon nennt Eintrag und Feld.',
      '„Letzten Import rückgängig machen“ steht in den Einstellungen, bis Sie die App beenden.',
      'Eine Sicherung darf bis zu 30 GB groß sein, ihre Einträge bis zu 300 MB.',
    ],
  },
  snapshots: {
    title: 'Einträge nach einem Versehen oder Schaden zurückholen',
    intro:
      'Pedigeon bewahrt frühere Stände Ihrer Einträge auf diesem Gerät auf: die letzten drei täglichen und je einen vor den letzten zwei Importen.',
    steps: [
      'Öffnen Sie „Mehr“, dann „Einstellungen“, und tippen Sie auf „Frühere Stände“.',
      'Wählen Sie einen Stand vor dem Versehen und prüfen Sie die Vorschau.',
      'Tippen Sie auf „Wiederherstellen“. Gelöschte und geänderte Einträge sind wieder wie damals. Seitdem angelegte Einträge bleiben.',
    ],
    notes: [
      'Meldet die Taubenliste unlesbare Einträge, tippen Sie auf „Reparieren“, wählen den neuesten Stand und tippen auf „Zusammenführen“. Die Reparatur ist kostenlos, und Ihre neueren Änderungen bleiben.',
      'Frühere Stände gehen mit dem Gerät oder der App verloren. Sie ersetzen keine Sicherung.',
    ],
  },
};
