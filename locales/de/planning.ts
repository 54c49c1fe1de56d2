import type * as en from '../en/planning';

export const pedigree: typeof en.pedigree = {
  inbreeding: 'Inzucht',
  generationsKnown_one: '{{count}} Generation bekannt',
  generationsKnown_other: '{{count}} Generationen bekannt',
  oneParentKnown: 'Nur ein Elterntier bekannt',
  noParentsKnown: 'Eltern unbekannt',
  cycle: {
    short: 'Schleife in der Abstammung',
    long: 'Eine Taube ist als ihr eigener Ahne eingetragen: {{rings}}. Berichtigen Sie die Eltern einer dieser Tauben, um den Inzuchtgrad zu sehen.',
  },
  tooWide: 'Diese Abstammung ist zu groß: Mehr als {{limit}} Familien stehen gleichzeitig in der Zucht.',
};

export const planning: typeof en.planning = { title: 'Zuchtjahr planen' };
