export const genetics = {
  title: 'Genetics',
  modes: { label: 'Choose the parents', colour: 'By colour', gene: 'By gene', birds: 'My birds' },
  parent: { cock: 'Sire', hen: 'Dam' },
  young: { cock: 'Young cocks', hen: 'Young hens' },
  chooseColour: 'Choose a colour',
  chooseBird: { cock: 'Choose a cock', hen: 'Choose a hen' },
  noBirds: {
    cock: 'No cock found. Add your birds under Birds.',
    hen: 'No hen found. Add your birds under Birds.',
  },
  empty: {
    title: 'What will hatch?',
    text: 'Choose a sire and a dam to see the colours of their young.',
  },
  carriesList: 'carries {{genes}}',
  nothingHidden: 'nothing hidden',
  carriers: {
    button: 'Hidden genes',
    title: { cock: 'Hidden genes of the sire', hen: 'Hidden genes of the dam' },
    text: 'Tick what this bird carries without showing it.',
  },
  hidden: {
    recessive: 'carries {{gene}}',
    masked: 'carries {{gene}}',
    singleCopy: 'only one copy of {{gene}}',
  },
  notes: {
    recessive: { all: 'all carry', half: 'half carry', some: '{{percent}} carry' },
    masked: { all: 'all carry', half: 'half carry', some: '{{percent}} carry' },
    shown: { all: 'all with', half: 'half with', some: '{{percent}} with' },
    flecks: 'may be flecked',
  },
  results: {
    sexing: {
      all: 'You can sex these young by colour in the nest.',
      some: 'Some of these colours tell the sex in the nest.',
    },
    onlySex: { cock: 'Cocks only', hen: 'Hens only' },
    impaired: 'Health risk',
    partlyImpaired: 'Health risk for {{percent}}',
    otherColours: 'All other colours',
    showMore: 'Show more colours',
    phaseAveraged:
      'It is not sure which of the sire’s sex-linked genes share a chromosome, so the figures average the possibilities.',
    approximate:
      'These figures are approximate: pattern, spread and recessive opal are linked, and it is not known how closely.',
    survivorsOnly: 'The colours below are those of the survivors.',
    perEgg: 'Percentages are chances per egg, not quotas per nest.',
    fromRecords:
      'Worked out from the colours of these birds and their relatives. Genes of which your records give no sign are taken to be absent.',
    harmful: 'Harmful pairing',
    expected: 'Expected colours',
  },
  risks: {
    doubleOpal:
      '{{percent}} of the young get dominant opal twice and die in the egg or soon after. Choose a mate without dominant opal.',
    doubleAlmond:
      '{{percent}} of the young cocks get almond twice. They have severe eye defects and often die early. Choose a mate without almond.',
    albino:
      '{{percent}} of the young are albinos, which see poorly. Choose a mate that does not carry albino.',
    almondCompound:
      '{{percent}} of the young cocks get almond together with qualmond or faded. They are nearly white and may be impaired. A mate without these genes avoids that.',
    barless:
      '{{percent}} of the young are pure for barless. Such birds have vision defects more often. A mate that does not carry barless avoids that.',
  },
  unpredictable: {
    colour: 'The young of “{{colour}}” cannot be predicted: the genes of this colour are not known.',
    ambiguous:
      '“{{colour}}” has several causes, so its young cannot be predicted. If you know which it is, choose it.',
    noColour: '{{ring}} has no colour on record, so its young cannot be predicted.',
    wrongSex: 'A hen cannot be “{{colour}}”, so her young cannot be predicted.',
    pair: 'The colours of the young cannot be predicted, because the colour genes of {{ring}} are not known.',
  },
  editor: {
    parentTitle: { cock: 'Genes of the sire', hen: 'Genes of the dam' },
    title: 'Genes of {{name}}',
    add: 'Add a gene',
    allele: '{{locus}}, allele {{number}}',
    sexLinked: '{{locus}} · sex-linked',
    notation: 'Gene symbols',
    notationHint: 'You can also type them, such as {{example}}.',
    phase: 'Chromosomes known',
    phaseOn: 'The first alleles of the sex-linked genes share one chromosome, the second ones the other.',
    phaseOff: 'The result averages all arrangements of the sex-linked genes.',
    birdText:
      'Enter only what you know for sure, such as from a test pairing or from the seller. The rest is worked out from colour and relatives.',
    needsBase:
      'This bird’s colour tells no genes. Enter its base colour and all else that it shows, and its young can be predicted.',
    colourText: 'Enter the genes of a cock of this colour. Genes that you leave out count as wild type.',
    colourButton: 'Enter the genes of this colour',
    copyColour: 'Take the genes of another colour',
    noGenes: 'No genes entered',
    mismatch: 'This does not fit the bird’s colour.',
    notSaved: 'Not saved. The marked genes do not fit this bird’s colour.',
  },
  bird: {
    hiddenGenes: 'Hidden genes',
    noHiddenGenes: 'Its colour, parents and young give no sign of a hidden gene.',
    genotype: 'Likeliest genes',
    legend: '“Sure” follows from your records. “Assumed” holds as long as no relative shows otherwise.',
    sameChromosome: '{{first}} and {{second}} on the same chromosome',
    otherChromosome: '{{first}} and {{second}} on different chromosomes',
    conflict: 'The colours of its relatives contradict each other, so some were left aside here: {{genes}}.',
    edit: 'Enter known genes',
    calculate: 'Try a pairing',
  },
  confidence: { sure: 'sure', probable: '{{percent}} likely', assumed: 'assumed' },
  reasons: {
    entered: 'You entered this.',
    colour: 'This belongs to its colour variety.',
    relatives: 'This follows from the colours of several relatives.',
    relativeShows: '{{relative}}, {{ring}}, is {{colour}}.',
    relativeEntered: '{{relative}}, {{ring}}, has this gene.',
  },
  relations: {
    father: 'The father',
    mother: 'The mother',
    child: 'One of its young',
    sibling: 'A full sibling',
    halfSibling: 'A half sibling',
    grandparent: 'A grandparent',
    grandchild: 'A grandchild',
    greatGrandparent: 'A great-grandparent',
  },
  hints: {
    sex: {
      cock: 'Going by how its colour is inherited, this bird is a cock.',
      hen: 'Going by how its colour is inherited, this bird is a hen.',
    },
    setSex: { cock: 'Record as cock', hen: 'Record as hen' },
    impossible:
      'The recorded parents cannot give this colour. Check the colours of all three, or whether another cock is the father.',
    impossibleAshRed:
      'The recorded parents cannot give ash-red. Homozygous indigo and recessive opal look much like it, or another cock may be the father.',
    impossibleWithRelatives:
      'Going by their own parents and their other young, the recorded parents cannot give this colour. One of these records may be wrong.',
    entriesRejected:
      'Some genes that you entered no longer fit this bird’s colour or sex, and are left aside.',
    entriesImpossible: 'The recorded parents cannot give the genes that you entered for this bird.',
  },
  errors: {
    syntax: '“{{term}}” is not written as gene:allele/allele.',
    locus: '“{{term}}” names no known gene. Letter case matters. The genes are: {{known}}.',
    allele: '“{{term}}” has an unknown allele. This gene has: {{known}}.',
    duplicate: '“{{term}}” names a gene for the second time.',
    alleleCount_one: '“{{term}}” needs one allele, because a hen has only one Z chromosome.',
    alleleCount_other: '“{{term}}” needs two alleles with a slash between them.',
    lethal: 'A bird with “{{term}}” dies in the egg or soon after, so it cannot be a parent.',
  },
};
