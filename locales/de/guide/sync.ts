import type * as en from '../../en/guide/sync';

export const syncPages: typeof en.syncPages = {
  startSync: {
    title: 'Cloud-Sync einschalten',
    intro:
      'Cloud-Sync hält eine Kopie Ihrer Daten in der Cloud. Er ist kostenlos und braucht keine Registrierung.',
    steps: [
      'Öffnen Sie Mehr, dann Einstellungen, und schalten Sie „Cloud-Sync“ ein.',
      'Wählen Sie „Neue Cloud-Kopie anlegen“.',
      'Tippen Sie auf „Sync-Code zeigen“ und drucken Sie ihn aus. Geht Ihr Handy verloren, holt nur dieser Code Ihre Daten aus der Cloud zurück.',
    ],
    notes: [
      'Ohne Empfang arbeiten Sie wie gewohnt. Ihre Änderungen warten auf dem Handy und werden gesendet, sobald die App geöffnet ist und eine Verbindung hat.',
      'Fotos werden nicht abgeglichen. Auf ein anderes Gerät kommen sie mit einer Sicherung.',
      'Schalten Sie Cloud-Sync aus, bleiben die Daten auf dem Handy und in der Cloud erhalten.',
    ],
  },
  joinSync: {
    title: 'Tablet oder neues Handy verbinden',
    intro: 'Jedes Gerät mit demselben Sync-Code zeigt dieselbe Zucht.',
    steps: [
      'Öffnen Sie auf dem neuen Gerät Mehr, dann Einstellungen, und tippen Sie auf „Sync-Code eingeben“.',
      'Geben Sie den Code von Ihrem Ausdruck oder Ihrem anderen Gerät ein und tippen Sie auf „Weiter“.',
      'Tippen Sie auf „Verbinden“ und lassen Sie die App offen, bis dort „Auf dem neuesten Stand“ steht.',
    ],
    notes: ['Sind auf dem Gerät schon Tauben erfasst, werden beide Zuchten zu einer zusammengelegt.'],
  },
  settleConflicts: {
    title: 'Widersprüche klären',
    intro:
      'Ändern zwei Geräte unabhängig voneinander denselben Eintrag, gilt die spätere Änderung. Die andere bleibt zur Prüfung erhalten.',
    steps: [
      'Zeigt Mehr ein Ausrufezeichen, öffnen Sie dort „Zu klären“.',
      'Tippen Sie bei einem doppelt geänderten Eintrag auf „Vergleichen“ und wählen Sie für jede Angabe, was stimmt.',
      'Tippen Sie bei einem doppelten Ring auf „Zusammenlegen“, wenn es dieselbe Taube ist. Sonst öffnen Sie eine der beiden und berichtigen ihren Ring.',
      'Entfernen Sie bei einer Schleife in der Abstammung das falsche Elterntier.',
    ],
    notes: [
      'Eine zusammengelegte Taube behält die Jungen, Paare, Einträge und Notizen von beiden.',
      'Eine überschriebene Änderung steht nur auf dem Gerät, das als zweites abgeglichen hat.',
    ],
  },
  secureSync: {
    title: 'Code ersetzen oder Cloud-Daten löschen',
    intro:
      'Wer Ihren Sync-Code kennt, kann Ihre Daten lesen und ändern. Ersetzen Sie ihn, wenn ein Gerät oder der Ausdruck verloren geht.',
    steps: [
      'Öffnen Sie Mehr, dann Einstellungen, und tippen Sie auf „Sync-Code zeigen“.',
      'Tippen Sie auf „Code ersetzen“ und drucken Sie den neuen aus.',
      'Geben Sie den neuen Code auf Ihren anderen Geräten ein.',
    ],
    notes: [
      '„Cloud-Daten löschen“ in den Einstellungen entfernt alle Einträge aus der Cloud, samt dem Konto. Jedes Gerät behält die Einträge, die es hat.',
    ],
  },
};
