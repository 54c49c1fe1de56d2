import type * as en from '../../en/guide/calendar';

export const calendarPages: typeof en.calendarPages = {
  useCalendar: {
    title: 'Termine im Kalender sehen',
    intro:
      'Der Kalender übernimmt Schlupf, Beringungstage und Schauen aus Ihrem Zuchtbuch. Sie wandern und verschwinden mit ihrer Brut oder Schau.',
    steps: [
      'Öffnen Sie Kalender. Die Zeichen unter einem Tag zeigen, was ansteht; die Liste darunter nennt es.',
      'Tippen Sie auf einen Tag, damit die Liste dort beginnt. Ein Termin öffnet seine Brut oder Schau.',
      'Wischen Sie zur Seite oder nutzen Sie die Pfeile für einen anderen Monat. Über den Monatsnamen springen Sie in ein anderes Jahr.',
      'Mit dem Plus tragen Sie einen eigenen Termin ein, etwa einen Meldeschluss. Tippen Sie später darauf, um ihn zu ändern oder zu löschen.',
    ],
    notes: [
      'Sobald Sie den Schlupf eintragen, zählt der Beringungstag ab dem Schlupfdatum.',
      'Eine umgelegte Brut erscheint unter der Zelle des Ammenpaars.',
    ],
  },
  linkDeviceCalendar: {
    title: 'Den Gerätekalender verknüpfen',
    intro:
      'Pedigeon kann seine Termine ganztägig in einen Kalender Ihres Geräts eintragen und dort aktuell halten. Dafür brauchen Sie keinen Vollzugriff.',
    steps: [
      'Öffnen Sie Kalender und tippen Sie auf „Mit Gerätekalender verknüpfen“.',
      'Erlauben Sie den vollen Zugriff. Haben Sie ihn früher abgelehnt, tippen Sie auf „Einstellungen des Geräts öffnen“ und erlauben Sie ihn dort.',
      'Wählen Sie einen Kalender. Er erhält alle Termine ab Beginn des Vormonats.',
      'Zum Beenden oder Wechseln tippen Sie auf „Trennen“. Die Termine können Sie entfernen lassen oder behalten.',
    ],
    notes: [
      'Ändern Sie Termine in Pedigeon. Einen aktuellen Termin, den Sie im Gerätekalender verschieben oder löschen, stellt die App wieder her.',
      'Eigene Notizen und Hinweise können Sie ergänzen. Lassen Sie die Zeile „Pedigeon-ID“ in den Notizen stehen, denn daran erkennt die App den Termin.',
      'Ihre übrigen Termine werden nie verändert.',
      'Unter Android stehen ausgeblendete oder nicht synchronisierte Kalender nicht zur Wahl.',
    ],
  },
  dailyReminder: {
    title: 'Täglich erinnern lassen',
    intro:
      'Ein zu spät beringtes Küken lässt sich nie ausstellen. Die Erinnerung nennt die Zellen, in denen Sie schieren, Küken erwarten, beringen und absetzen.',
    steps: [
      'Öffnen Sie Mehr, dann Einstellungen, und schalten Sie „Tägliche Erinnerung“ ein.',
      'Erlauben Sie Mitteilungen.',
      'Wählen Sie die Uhrzeit.',
      'Tippen Sie auf eine Erinnerung, um „Heute im Schlag“ zu öffnen, und tragen Sie die Arbeit dort ein.',
    ],
    notes: [
      'Sie kommt nur an Tagen, an denen etwas ansteht, und braucht keinen Empfang.',
      'Was Sie nicht eingetragen haben, wird bis zu 14 Tage lang erneut genannt.',
      'Bei jedem Öffnen der App werden die Erinnerungen für 60 Tage im Voraus gestellt.',
      'Um den Akku zu schonen, zeigt Android eine Erinnerung mitunter etwas nach der gewählten Uhrzeit.',
    ],
  },
  breedingSettings: {
    title: 'Beringungstag und Jungtiere festlegen',
    intro:
      'Der richtige Tag für den Ring hängt von der Rasse ab, und Schauen zählen Jungtiere nach Jahrgang.',
    steps: [
      'Öffnen Sie Mehr, dann Einstellungen, und gehen Sie zu „Zucht“.',
      'Tippen Sie auf „Beringungstag“ und stellen Sie die Tage nach dem Schlupf ein.',
      'Tippen Sie auf „Als Jungtiere zählen“ und wählen Sie sechs Monate oder den Jahrgang.',
    ],
    notes: [
      'Nach Jahrgang bleiben die Tiere des Vorjahres Jungtiere, bis die Schausaison am 31. Januar endet.',
      'Was Sie bei einer Taube selbst eingetragen haben, geht dieser Regel vor.',
    ],
  },
};
