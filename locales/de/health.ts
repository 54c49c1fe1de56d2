import type * as en from '../en/health';

export const health: typeof en.health = {
  title: 'Gesundheit',
  add: 'Eintrag hinzufügen',
  new: 'Neuer Eintrag',
  edit: 'Eintrag bearbeiten',
  count_one: '{{count}} Eintrag',
  count_other: '{{count}} Einträge',
  batchNumber: 'Charge {{batch}}',
  wholeFlock: 'Ganzer Bestand',
  onlyThisBird:
    'Eine Änderung gilt hier nur für diese Taube. Für alle {{count}} Tauben ändern Sie den Eintrag unter Mehr, Gesundheit.',
  kinds: { vaccination: 'Impfung', treatment: 'Behandlung', observation: 'Beobachtung' },
  fields: { birds: 'Tauben', kind: 'Art', product: 'Mittel', dose: 'Dosis', batch: 'Chargennummer' },
  empty: {
    title: 'Noch keine Einträge',
    text: 'Tragen Sie eine Impfung, Behandlung oder Beobachtung ein, für eine Taube oder gleich für den ganzen Bestand.',
    birdText: 'Hier stehen Impfungen, Behandlungen und Beobachtungen dieser Taube.',
    showAll: 'Alle Einträge zeigen',
  },
  absent: {
    title_one: '{{count}} Taube auslassen?',
    title_other: '{{count}} Tauben auslassen?',
    body_one: '{{ring}} war an diesem Tag noch nicht geschlüpft oder im Bestand.',
    body_other:
      '{{count}} dieser Tauben, etwa {{ring}}, waren an diesem Tag noch nicht geschlüpft oder im Bestand.',
    agree: 'Für die übrigen speichern',
  },
  delete: {
    title: 'Diesen Eintrag löschen?',
    birds: 'Er wird bei allen {{count}} Tauben gelöscht.',
  },
  errors: {
    noBirds: 'Wählen Sie mindestens eine Taube.',
    noObservation: 'Notieren Sie, was Sie beobachtet haben.',
    beforeHatch: '{{ring}} war an diesem Tag noch nicht geschlüpft.',
  },
};

export const birdSelection: typeof en.birdSelection = {
  selectAll: 'Alle auswählen ({{count}})',
  deselectAll: 'Alle abwählen ({{count}})',
  confirm_one: 'Fertig: {{count}} Taube',
  confirm_other: 'Fertig: {{count}} Tauben',
};
