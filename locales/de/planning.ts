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

export const mates: typeof en.mates = {
  forBird: 'für {{ring}}',
  count: {
    cock_one: '{{count}} Täuber',
    cock_other: '{{count}} Täuber',
    hen_one: '{{count}} Täubin',
    hen_other: '{{count}} Täubinnen',
    pair_one: '{{count}} Verpaarung',
    pair_other: '{{count}} Verpaarungen',
  },
  order: { inbreeding: 'Wenig verwandt', grade: 'Beste Note', colour: 'Farbe' },
  sameBreedOnly: 'Gleiche Rasse',
  unpairedOnly: 'Nur unverpaarte',
  targetColour: 'Gewünschter Farbenschlag',
  inbreeding: 'Inzucht',
  inbreedingValue: 'Inzucht {{value}}',
  chance: {
    ofYoung: 'der Jungtiere',
    cocksOnly: 'nur Täuber',
    hensOnly: 'nur Täubinnen',
    unknown: 'nicht vorhersagbar',
  },
  hasMate_one: '{{ring}} ist verpaart',
  hasMate_other: 'Beide sind verpaart',
  pair: 'Anpaaren',
  pairNamed: '{{cock}} mit {{hen}} anpaaren',
  paired: 'Angepaart',
  created: 'Angepaart: {{pair}}',
  planSeason: 'Ganzes Zuchtjahr planen',
  tooYoung: 'Diese Taube ist noch ein Jungtier. Anpaaren können Sie sie, sobald sie als Alttier zählt.',
  noChance: 'Soweit die Gene bekannt sind, bringt keiner dieser Partner diesen Farbenschlag.',
  truncated: 'Sie sehen die {{limit}} aussichtsreichsten Verpaarungen.',
  start: {
    title: 'Was suchen Sie?',
    text: 'Wählen Sie eine Taube, um ihre möglichen Partner zu vergleichen, oder einen Farbenschlag, um passende Verpaarungen in Ihrem Bestand zu finden.',
    chooseBird: 'Taube wählen',
    chooseColour: 'Farbenschlag wählen',
  },
  noMate: {
    title: 'Kein Partner gefunden',
    text: 'Als Partner gelten Alttiere des anderen Geschlechts, die im Bestand sind. Schalten Sie einen Filter aus, um mehr zu sehen.',
  },
  noPairing: {
    title: 'Kein Paar bringt diese Farbe',
    text: 'Soweit bekannt, tragen keine zwei Alttiere im Bestand die nötigen Gene. Schalten Sie einen Filter aus oder tragen Sie ein, wofür Ihre Tauben spalterbig sind.',
  },
};

export const planning: typeof en.planning = {
  outlook: 'Ausblick auf die Nachzucht',
  pairingOn: 'Anpaaren am {{date}}',
  birds: { cock: 'Täuber', hen: 'Täubinnen' },
  meanInbreeding: 'Mittlere Inzucht',
  unchecked_one: 'Die Gene einer Taube sind unbekannt. Ihre Verpaarung kann daher trotzdem schädlich sein.',
  unchecked_other:
    'Die Gene von {{count}} Tauben sind unbekannt. Deren Verpaarungen können daher trotzdem schädlich sein.',
  pin: 'Festlegen',
  pinned: 'Festgelegt',
  pinOwn: 'Eigenes Paar festlegen',
  forbid: 'Sperren',
  allow: 'Zulassen',
  newBox: 'Neue Zelle {{code}}',
  alreadyPaired: 'Schon ein Paar',
  sections: { unpaired: 'Ohne Partner', forbidden: 'Gesperrte Paare' },
  sectionNotes: {
    unpaired:
      'Jeder mögliche Partner ist vergeben, gesperrt, von anderer Rasse oder ergäbe eine schädliche Verpaarung, oder die Abstammung enthält eine Schleife.',
    forbidden: 'Diese Paare schlägt der Plan nie vor.',
  },
  create_one: '{{count}} Zuchtpaar anlegen',
  create_other: '{{count}} Zuchtpaare anlegen',
  created_one: '{{count}} Zuchtpaar gespeichert',
  created_other: '{{count}} Zuchtpaare gespeichert',
  settings: {
    title: 'Vorgaben zum Plan',
    startedOn: 'Anpaaren am',
    startedOnHint:
      'Das Datum bestimmt das Zuchtjahr. Einplanen lassen sich Tauben, die bis dahin als Alttiere zählen.',
    sameBreedOnly: 'Nur innerhalb einer Rasse anpaaren',
    addMissingBoxes: 'Fehlende Nistzellen anlegen',
    reset: 'Neu beginnen',
    wasReset: 'Der Plan beginnt neu mit den markierten Tauben',
  },
  empty: {
    title: 'Täuber und Täubinnen wählen',
    text: 'Der Plan beginnt mit Ihren markierten Alttieren. Wählen Sie oben mindestens einen Täuber und eine Täubin, um die Paare mit der geringsten Inzucht zu sehen.',
  },
  harmful: {
    title: 'Diese Verpaarung ist schädlich',
    body: '{{pair}}: $t(genetics.risks.{{risk}})',
    agree: 'Trotzdem anpaaren',
  },
  cannotPair: '{{ring}} lässt sich nicht anpaaren. Das geht nur mit Alttieren im Bestand.',
  tooManyBirds:
    'Ein Plan fasst höchstens {{limit}} Täuber und {{limit}} Täubinnen. Wählen Sie weniger, zum Beispiel eine Rasse nach der anderen.',
};
