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
  calculating: 'Wird berechnet …',
  failed: 'Nicht berechenbar',
  columns: { parents: 'Eltern', grandparents: 'Großeltern', third: '3. Generation', fourth: '4. Generation' },
  parentOf: { cock: 'Vater von {{child}}: {{parent}}', hen: 'Mutter von {{child}}: {{parent}}' },
  repeated: 'Mehrfach {{marker}}',
  appearsTwice: '{{marker}}: {{ring}} kommt zweimal vor.',
  appearsOften: '{{marker}}: {{ring}} kommt {{times}}-mal vor.',
  swipe: 'Vater oben, Mutter unten. Wischen Sie für frühere Ahnen.',
  incomplete:
    'Bekannte Ahnen: {{known}} von {{total}}. Die übrigen zählen als nicht verwandt, der wahre Inzuchtgrad kann also höher sein. Tippen Sie auf „Unbekannt“, um ein Elterntier einzutragen.',
  longestLine:
    'Der Inzuchtgrad umfasst die ganze eingetragene Abstammung, bis zu {{generations}} Generationen zurück.',
};

export const relationships: typeof en.relationships = {
  parent: { cock: 'Vater', hen: 'Mutter', pair: 'Sohn und Mutter' },
  child: { cock: 'Sohn', hen: 'Tochter', pair: 'Vater und Tochter' },
  fullSibling: { cock: 'Vollbruder', hen: 'Vollschwester', pair: 'Vollgeschwister' },
  halfSibling: { cock: 'Halbbruder', hen: 'Halbschwester', pair: 'Halbgeschwister' },
  grandparent: { cock: 'Großvater', hen: 'Großmutter', pair: 'Enkel und Großmutter' },
  grandchild: { cock: 'Enkel', hen: 'Enkelin', pair: 'Großvater und Enkelin' },
  parentSibling: { cock: 'Onkel', hen: 'Tante', pair: 'Neffe und Tante' },
  siblingChild: { cock: 'Neffe', hen: 'Nichte', pair: 'Onkel und Nichte' },
  doubleCousin: { cock: 'Doppelcousin', hen: 'Doppelcousine', pair: 'Doppelcousin und Doppelcousine' },
  greatGrandparent: { cock: 'Urgroßvater', hen: 'Urgroßmutter', pair: 'Urenkel und Urgroßmutter' },
  greatGrandchild: { cock: 'Urenkel', hen: 'Urenkelin', pair: 'Urgroßvater und Urenkelin' },
  parentHalfSibling: { cock: 'Halbonkel', hen: 'Halbtante', pair: 'Halbneffe und Halbtante' },
  halfSiblingChild: { cock: 'Halbneffe', hen: 'Halbnichte', pair: 'Halbonkel und Halbnichte' },
  cousin: { cock: 'Cousin', hen: 'Cousine', pair: 'Cousin und Cousine' },
  halfCousin: { cock: 'Halbcousin', hen: 'Halbcousine', pair: 'Halbcousin und Halbcousine' },
  parentCousin: { cock: 'Onkel 2. Grades', hen: 'Tante 2. Grades', pair: 'Neffe und Tante 2. Grades' },
  cousinChild: { cock: 'Neffe 2. Grades', hen: 'Nichte 2. Grades', pair: 'Onkel und Nichte 2. Grades' },
  secondCousin: { cock: 'Cousin 2. Grades', hen: 'Cousine 2. Grades', pair: 'Cousin und Cousine 2. Grades' },
  distant: { cock: 'Entfernt verwandt', hen: 'Entfernt verwandt', pair: 'Entfernt verwandt' },
  none: {
    cock: 'Keine bekannte Verwandtschaft',
    hen: 'Keine bekannte Verwandtschaft',
    pair: 'Keine bekannte Verwandtschaft',
  },
};

export const planning: typeof en.planning = { title: 'Zuchtjahr planen' };
