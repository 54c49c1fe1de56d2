import type * as en from '../../en/guide/birds';

export const birdsPages: typeof en.birdsPages = {
  add: {
    title: 'Eine Taube anlegen',
    intro: 'Eine Taube braucht nur Ringnummer und Jahrgang. Alles andere können Sie später ergänzen.',
    steps: [
      'Tippen Sie unter „Tauben“ auf das grüne Plus.',
      'Geben Sie den Ring so ein, wie er dasteht, und prüfen Sie den Jahrgang.',
      'Wählen Sie Rasse und Farbenschlag. Fehlt ein Name, schreiben Sie ihn ins Suchfeld und fügen ihn hinzu.',
      'Tippen Sie auf „Speichern“, oder auf „Speichern und weiter“ für den nächsten Ring der Serie.',
    ],
    notes: [
      'Jeder Ring kommt je Jahrgang einmal vor. Leerzeichen, Striche und Großschreibung spielen keine Rolle.',
      'Nach dem Schlupf zählt eine Taube sechs Monate als Jungtier. Ohne Schlupfdatum ist sie ein Alttier, wenn Sie unter „Zählt als“ nichts anderes wählen.',
      'Unter „Mehr“, „Eigene Rassen und Farben“ können Sie eigene Namen ändern, zusammenlegen und löschen.',
    ],
  },
  gestures: {
    title: 'Mit einer Hand markieren und eintragen',
    intro:
      'Fünf Gesten in der Taubenliste erledigen die tägliche Arbeit. Ein Tipp auf eine andere Stelle der Zeile öffnet die Taube.',
    showsGestures: true,
    steps: [],
    notes: [
      'Nach jeder Geste bietet eine Meldung „Rückgängig“ an. Auch ein zweites Markieren oder Ausgrauen nimmt es zurück.',
      'Jede Geste gibt es auch als Schaltfläche auf der Seite der Taube.',
      'Ein ausgegrautes Tier zählt nicht mehr zum Bestand, bleibt aber in Ahnentafeln und in der Nachzucht.',
      'Markierte Tiere stehen unter „Mehr“, „Spitzentiere“, nach Rasse, Alter und Geschlecht geordnet.',
      'Das Geschlecht eines Alttiers ändern Sie in seinem Formular.',
    ],
  },
  find: {
    title: 'Eine Taube finden',
    intro: 'Die Liste beginnt mit dem jüngsten Jahrgang.',
    steps: [
      'Geben Sie die letzten Ziffern des Rings ins Suchfeld ein.',
      'Grenzen Sie die Liste nach Rasse, Geschlecht oder Alter ein.',
      'Schalten Sie „Abgänge“ aus, um nur den Bestand zu sehen.',
    ],
    notes: [
      'Eine geänderte Zeile bleibt stehen, bis Sie neu filtern. So verrutscht nichts unter Ihrem Finger.',
    ],
  },
  ancestors: {
    title: 'Die Abstammung eines Zukaufs eintragen',
    intro: 'Eltern, die nie in Ihrem Schlag waren, legen Sie als Ahnen an. Sie zählen nicht zum Bestand.',
    steps: [
      'Öffnen Sie die Taube und tippen Sie auf den Stift.',
      'Tippen Sie auf „Vater“ oder „Mutter“, dann auf „Nur als Ahnen anlegen“.',
      'Geben Sie den Ring ein. Auf dieselbe Weise bekommt der Ahne seine eigenen Eltern.',
      'Speichern Sie erst den Ahnen, dann die Taube.',
    ],
    notes: ['Alle diese Tiere stehen unter „Mehr“, „Ahnen“.'],
  },
  correct: {
    title: 'Eine Taube berichtigen oder löschen',
    intro: 'Löschen Sie nur, was versehentlich angelegt wurde. Einen Abgang grauen Sie aus.',
    steps: [
      'Öffnen Sie die Taube und tippen Sie auf den Stift.',
      'Berichtigen und speichern Sie, oder tippen Sie am Ende des Formulars auf „Löschen“.',
    ],
    notes: [
      'Fotos, Gesundheitseinträge und Schauergebnisse werden mitgelöscht. Nachzucht, Paare und Bruten bleiben.',
      'Was der Abstammung widerspricht, wird abgelehnt, etwa ein Vater, der nach seinem Sohn geschlüpft ist.',
    ],
  },
};
