export const pedigree = {
  inbreeding: 'Inbreeding',
  generationsKnown_one: '{{count}} generation known',
  generationsKnown_other: '{{count}} generations known',
  oneParentKnown: 'Only one parent known',
  noParentsKnown: 'No parents known',
  cycle: {
    short: 'Loop in the pedigree',
    long: 'A bird is recorded as its own ancestor: {{rings}}. Correct the parents of one of these birds to see the inbreeding.',
  },
  tooWide: 'This pedigree is too large: more than {{limit}} families breed side by side.',
  calculating: 'Calculating …',
  failed: 'Could not be calculated',
  columns: {
    parents: 'Parents',
    grandparents: 'Grandparents',
    third: '3rd generation',
    fourth: '4th generation',
  },
  parentOf: { cock: 'Father of {{child}}: {{parent}}', hen: 'Mother of {{child}}: {{parent}}' },
  repeated: 'Repeat {{marker}}',
  appearsTwice: '{{marker}}: {{ring}} appears twice.',
  appearsOften: '{{marker}}: {{ring}} appears {{times}} times.',
  swipe: 'Father above mother. Swipe for earlier ancestors.',
  incomplete:
    'Ancestors known: {{known}} of {{total}}. The rest count as unrelated, so the true inbreeding may be higher. Tap “Unknown” to add a parent.',
  longestLine: 'The inbreeding covers the whole recorded pedigree, up to {{generations}} generations back.',
};

/** What a cock or a hen is to another bird. `pair` names the cock first, and is keyed by what the hen is to him. */
export const relationships = {
  parent: { cock: 'Father', hen: 'Mother', pair: 'Son and mother' },
  child: { cock: 'Son', hen: 'Daughter', pair: 'Father and daughter' },
  fullSibling: { cock: 'Full brother', hen: 'Full sister', pair: 'Full siblings' },
  halfSibling: { cock: 'Half-brother', hen: 'Half-sister', pair: 'Half-siblings' },
  grandparent: { cock: 'Grandfather', hen: 'Grandmother', pair: 'Grandson and grandmother' },
  grandchild: { cock: 'Grandson', hen: 'Granddaughter', pair: 'Grandfather and granddaughter' },
  parentSibling: { cock: 'Uncle', hen: 'Aunt', pair: 'Nephew and aunt' },
  siblingChild: { cock: 'Nephew', hen: 'Niece', pair: 'Uncle and niece' },
  doubleCousin: { cock: 'Double first cousin', hen: 'Double first cousin', pair: 'Double first cousins' },
  greatGrandparent: {
    cock: 'Great-grandfather',
    hen: 'Great-grandmother',
    pair: 'Great-grandson and great-grandmother',
  },
  greatGrandchild: {
    cock: 'Great-grandson',
    hen: 'Great-granddaughter',
    pair: 'Great-grandfather and great-granddaughter',
  },
  parentHalfSibling: { cock: 'Half-uncle', hen: 'Half-aunt', pair: 'Half-nephew and half-aunt' },
  halfSiblingChild: { cock: 'Half-nephew', hen: 'Half-niece', pair: 'Half-uncle and half-niece' },
  cousin: { cock: 'First cousin', hen: 'First cousin', pair: 'First cousins' },
  halfCousin: { cock: 'Half-cousin', hen: 'Half-cousin', pair: 'Half-cousins' },
  parentCousin: { cock: 'Cousin once removed', hen: 'Cousin once removed', pair: 'Cousins once removed' },
  cousinChild: { cock: 'Cousin once removed', hen: 'Cousin once removed', pair: 'Cousins once removed' },
  secondCousin: { cock: 'Second cousin', hen: 'Second cousin', pair: 'Second cousins' },
  distant: { cock: 'Distant kin', hen: 'Distant kin', pair: 'Distant kin' },
  none: { cock: 'No known kin', hen: 'No known kin', pair: 'No known kin' },
};

export const planning = { title: 'Plan the season' };
