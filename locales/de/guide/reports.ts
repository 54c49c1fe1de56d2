import type * as en from '../../en/guide/reports';

export const reportsPages: typeof en.reportsPages = {
  print: {
    title: 'Eine Liste drucken oder als PDF teilen',
    intro:
      'Drucken Sie Ihren Bestand, Ihre Spitzentiere, die Nachzucht eines Jahres oder Ihre Schauergebnisse. Drucken ist immer kostenlos.',
    steps: [
      'Öffnen Sie „Mehr“, „Drucken“.',
      'Tragen Sie beim ersten Mal Ihre Züchterangaben ein und wählen Sie das Papierformat. Die Angaben stehen dann im Kopf jeder Seite.',
      'Tippen Sie auf eine Liste. Mit den Schaltflächen über der Vorschau grenzen Sie sie ein, etwa auf eine Rasse oder ein Jahr.',
      'Prüfen Sie die Vorschau. Mit zwei Fingern lässt sie sich vergrößern.',
      'Tippen Sie auf „Drucken“, um einen Drucker zu wählen, oder auf „PDF teilen“, um die Datei zu senden oder zu speichern.',
    ],
    notes: [
      'Markierte Tiere tragen einen Stern und sind so auch in Schwarzweiß zu erkennen.',
      'Die Bestandsliste enthält Ihre Notizen. Schalten Sie „Notizen“ aus, bevor Sie sie weitergeben.',
      'Der Drucker oben in „Spitzentiere“, in „Schauen“ und auf der Seite einer Taube öffnet dieselbe Vorschau.',
    ],
  },
  printPedigree: {
    title: 'Eine Ahnentafel für den Käufer drucken',
    intro:
      'Der Abstammungsnachweis zeigt auf einer Seite im Querformat die Taube mit Foto, Inzuchtgrad und vier Generationen samt Farbenschlag und Bestnote.',
    steps: [
      'Öffnen Sie die Taube und tippen Sie oben auf den Drucker.',
      'Drucken und unterschreiben Sie die Seite, oder teilen Sie sie als PDF.',
    ],
    notes: [
      'Gedruckt wird das neueste Foto auf diesem Telefon. Ihre Notizen stehen nie auf einer Ahnentafel.',
      'Die Rasse eines Ahnen wird nur genannt, wenn sie von der Rasse der Taube abweicht.',
      'Kommt ein Ahne mehrmals vor, trägt er in jedem seiner Felder denselben Buchstaben.',
      'Sehr lange Namen werden gekürzt, damit sie ins Feld passen. Ringnummern sind immer vollständig.',
    ],
  },
  vaccinationList: {
    title: 'Eine Impfliste unterschreiben lassen',
    intro: 'Viele Schauen lassen nur Tiere zu, deren Impfung ein Tierarzt bescheinigt hat.',
    steps: [
      'Tragen Sie die Impfung mit Impfstoff und Chargennummer unter „Mehr“, „Gesundheit“ ein.',
      'Öffnen Sie „Mehr“, „Drucken“, „Impfliste“.',
      'Wählen Sie die Schau. Haben Sie dafür Tauben gemeldet, stehen nur diese auf der Liste.',
      'Wählen Sie den Zeitraum, den der Veranstalter anerkennt, und bei mehreren Impfungen den Impfstoff.',
      'Drucken Sie die Liste und lassen Sie sie vom Tierarzt stempeln und unterschreiben.',
    ],
    notes: [
      'Die Liste nennt je Taube und Impfstoff die letzte Impfung. Fehlen Tauben, steht ein Hinweis über der Vorschau.',
      'Ist eine Schau gewählt, nennt die Liste, wie viele Tage vorher geimpft wurde. Vergleichen Sie das mit den Ausstellungsbestimmungen.',
    ],
  },
  flockRegister: {
    title: 'Das Bestandsregister drucken',
    intro:
      'Das Register nennt die Zugänge und Abgänge eines Jahres, mit bisherigem oder neuem Halter und dem jeweiligen Bestand.',
    steps: ['Öffnen Sie „Mehr“, „Drucken“, „Bestandsregister“.', 'Wählen Sie das Jahr und drucken Sie es.'],
    notes: [
      'Bei eigener Zucht gilt das Schlupfdatum als Zugang. Für ein Tier aus anderer Zucht tragen Sie Zugang und Verkäufer auf seiner Seite ein.',
      'Als Abgang gilt der Tag, an dem Sie ihn eintragen. Grund und Käufer ergänzen Sie auf der Seite der Taube; dort lässt sich auch der Tag berichtigen.',
      'Tauben, die nur als Ahnen angelegt sind, erscheinen nie.',
    ],
  },
};
