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
};

export const planning = { title: 'Plan the season' };
