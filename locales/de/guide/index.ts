import type * as en from '../../en/guide';

export const guide: typeof en.guide = {
  title: 'Anleitung',
  search: 'Anleitung durchsuchen',
  noMatch: 'Versuchen Sie ein einzelnes Wort, etwa „Ring“ oder „Sicherung“.',
  notes: 'Gut zu wissen',
  chapters: {
    birds: 'Tauben',
    breeding: 'Das Zuchtjahr',
    planning: 'Vererbung und Planung',
    records: 'Gesundheit, Schauen und Geld',
    data: 'Drucken, Dateien und Sync',
    app: 'Die App',
  },
  tutorial: {
    step: 'Geste {{step}} von {{total}}',
    skip: 'Überspringen',
    next: 'Weiter',
    finish: 'Verstanden',
  },
  gestures: {
    mark: { title: 'Ringnummer antippen', text: 'Markiert ein vielversprechendes Tier orange.' },
    grey: { title: 'Zeile doppelt antippen', text: 'Graut ein Tier aus, das den Bestand verlassen hat.' },
    cock: { title: 'Nach rechts wischen', text: 'Trägt ein Jungtier als Täuber ein.' },
    hen: { title: 'Nach links wischen', text: 'Trägt ein Jungtier als Täubin ein.' },
    clear: { title: 'Gedrückt halten', text: 'Löscht das Geschlecht eines Jungtiers.' },
  },
};
