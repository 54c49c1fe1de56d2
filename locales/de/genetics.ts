import type * as en from '../en/genetics';

export const genetics: typeof en.genetics = {
  title: 'Genetik',
  modes: { label: 'Eltern wählen', colour: 'Nach Farbe', gene: 'Nach Gen', birds: 'Meine Tiere' },
  parent: { cock: 'Vater', hen: 'Mutter' },
  young: { cock: 'Junge Täuber', hen: 'Junge Täubinnen' },
  chooseColour: 'Farbe wählen',
  chooseBird: { cock: 'Täuber wählen', hen: 'Täubin wählen' },
  noBirds: {
    cock: 'Kein Täuber gefunden. Tragen Sie Ihre Tiere unter „Tauben“ ein.',
    hen: 'Keine Täubin gefunden. Tragen Sie Ihre Tiere unter „Tauben“ ein.',
  },
  empty: {
    title: 'Was wird fallen?',
    text: 'Wählen Sie Vater und Mutter, um die Farben der Nachzucht zu sehen.',
  },
  carriesList: 'trägt {{genes}}',
  nothingHidden: 'nichts verdeckt',
  carriers: {
    button: 'Verdeckte Gene',
    title: { cock: 'Verdeckte Gene des Vaters', hen: 'Verdeckte Gene der Mutter' },
    text: 'Haken Sie an, was dieses Tier trägt, ohne es zu zeigen.',
  },
  hidden: {
    recessive: 'spalterbig für {{gene}}',
    masked: 'trägt verdeckt {{gene}}',
    singleCopy: '{{gene}} nur mischerbig',
  },
  notes: {
    recessive: {
      all: 'alle spalterbig für',
      half: 'die Hälfte spalterbig für',
      some: '{{percent}} spalterbig für',
    },
    masked: {
      all: 'alle tragen verdeckt',
      half: 'die Hälfte trägt verdeckt',
      some: '{{percent}} tragen verdeckt',
    },
    shown: { all: 'alle mit', half: 'die Hälfte mit', some: '{{percent}} mit' },
    flecks: 'Spritzer möglich',
  },
  results: {
    sexing: {
      all: 'Bei diesen Jungen erkennen Sie das Geschlecht schon im Nest an der Farbe.',
      some: 'Einige dieser Farben verraten schon im Nest das Geschlecht.',
    },
    onlySex: { cock: 'Nur Täuber', hen: 'Nur Täubinnen' },
    impaired: 'Erbschaden',
    partlyImpaired: 'Erbschaden bei {{percent}}',
    otherColours: 'Alle übrigen Farben',
    showMore: 'Mehr Farben zeigen',
    phaseAveraged:
      'Es ist nicht sicher, welche geschlechtsgebundenen Gene des Vaters auf demselben Chromosom liegen. Die Zahlen sind deshalb gemittelt.',
    approximate:
      'Die Zahlen sind Näherungen: Zeichnung, Ausbreitungsfaktor und Rezessiv Opal sind gekoppelt, und wie eng, ist nicht bekannt.',
    survivorsOnly: 'Die Farben unten gelten für die überlebenden Jungen.',
    perEgg: 'Die Prozente sind Chancen je Ei, keine Anteile je Nest.',
    fromRecords:
      'Berechnet aus den Farben dieser Tiere und ihrer Verwandten. Gene, auf die Ihr Zuchtbuch keinen Hinweis gibt, gelten als nicht vorhanden.',
    harmful: 'Schädliche Verpaarung',
    expected: 'Erwartete Farben',
  },
  risks: {
    doubleOpal:
      '{{percent}} der Jungen sind reinerbig für Dominant Opal und sterben im Ei oder kurz danach. Wählen Sie einen Partner ohne Dominant Opal.',
    doubleAlmond:
      '{{percent}} der jungen Täuber sind reinerbige Stipper. Sie haben schwere Augenschäden und verenden oft früh. Wählen Sie einen Partner ohne Stipper.',
    albino:
      '{{percent}} der Jungen sind Albinos und sehen schlecht. Wählen Sie einen Partner, der nicht spalterbig für Albino ist.',
    almondCompound:
      '{{percent}} der jungen Täuber erben Stipper zusammen mit Qualmond oder Faded. Sie sind fast weiß und können geschwächt sein. Ein Partner ohne diese Gene vermeidet das.',
    barless:
      '{{percent}} der Jungen sind reinerbig hohlig. Solche Tiere haben häufiger Sehfehler. Ein Partner ohne dieses Gen vermeidet das.',
  },
  unpredictable: {
    colour:
      'Die Nachzucht von „{{colour}}“ lässt sich nicht vorhersagen: Die Gene dieses Farbenschlags sind nicht bekannt.',
    ambiguous:
      '„{{colour}}“ hat mehrere Ursachen, deshalb lässt sich die Nachzucht nicht vorhersagen. Wenn Sie wissen, welche es ist, wählen Sie sie.',
    noColour:
      'Für {{ring}} ist kein Farbenschlag eingetragen, deshalb lässt sich die Nachzucht nicht vorhersagen.',
    wrongSex:
      'Eine Täubin kann nicht „{{colour}}“ sein, deshalb lässt sich ihre Nachzucht nicht vorhersagen.',
    pair: 'Die Farben der Nachzucht lassen sich nicht vorhersagen, weil die Farbgene von {{ring}} nicht bekannt sind.',
  },
  editor: {
    parentTitle: { cock: 'Gene des Vaters', hen: 'Gene der Mutter' },
    title: 'Gene von {{name}}',
    add: 'Gen hinzufügen',
    allele: '{{locus}}, Allel {{number}}',
    sexLinked: '{{locus}} · geschlechtsgebunden',
    notation: 'Gensymbole',
    notationHint: 'Sie können sie auch eintippen, etwa {{example}}.',
    phase: 'Kopplung bekannt',
    phaseOn:
      'Die ersten Allele der geschlechtsgebundenen Gene liegen auf einem Chromosom, die zweiten auf dem anderen.',
    phaseOff: 'Das Ergebnis mittelt über alle Anordnungen der geschlechtsgebundenen Gene.',
    birdText:
      'Tragen Sie nur ein, was Sie sicher wissen, etwa aus einer Testpaarung oder vom Verkäufer. Alles andere wird aus Farbe und Verwandten erschlossen.',
    needsBase:
      'Der Farbenschlag dieses Tieres verrät keine Gene. Tragen Sie die Grundfarbe und alles ein, was es sonst zeigt, dann lässt sich die Nachzucht vorhersagen.',
    colourText:
      'Tragen Sie die Gene eines Täubers in diesem Farbenschlag ein. Was Sie weglassen, gilt als Wildtyp.',
    colourButton: 'Gene dieser Farbe eintragen',
    copyColour: 'Gene einer anderen Farbe übernehmen',
    noGenes: 'Keine Gene eingetragen',
    mismatch: 'Das passt nicht zur Farbe des Tieres.',
    notSaved: 'Nicht gespeichert. Die markierten Gene passen nicht zur Farbe dieses Tieres.',
  },
  bird: {
    hiddenGenes: 'Verdeckte Gene',
    noHiddenGenes: 'Farbe, Eltern und Nachzucht geben keinen Hinweis auf ein verdecktes Gen.',
    genotype: 'Erbformel',
    legend:
      '„Sicher“ folgt aus Ihrem Zuchtbuch. „Angenommen“ gilt, solange kein verwandtes Tier etwas anderes zeigt.',
    sameChromosome: '{{first}} und {{second}} auf demselben Chromosom',
    otherChromosome: '{{first}} und {{second}} auf verschiedenen Chromosomen',
    conflict:
      'Die Farben der Verwandten widersprechen sich, deshalb blieben einige hier außer Acht: {{genes}}.',
    edit: 'Bekannte Gene eintragen',
    calculate: 'Verpaarung berechnen',
  },
  confidence: { sure: 'sicher', probable: 'zu {{percent}}', assumed: 'angenommen' },
  reasons: {
    entered: 'Das haben Sie eingetragen.',
    colour: 'Das gehört zum Farbenschlag.',
    relatives: 'Das folgt aus den Farben mehrerer Verwandter.',
    relativeShows: '{{relative}}, {{ring}}, ist {{colour}}.',
    relativeEntered: '{{relative}}, {{ring}}, trägt dieses Gen.',
  },
  relations: {
    father: 'Der Vater',
    mother: 'Die Mutter',
    child: 'Ein Junges',
    sibling: 'Ein Vollgeschwister',
    halfSibling: 'Ein Halbgeschwister',
    grandparent: 'Ein Großelternteil',
    grandchild: 'Ein Enkel',
    greatGrandparent: 'Ein Urgroßelternteil',
  },
  hints: {
    sex: {
      cock: 'Nach dem Erbgang seiner Farbe ist dieses Tier ein Täuber.',
      hen: 'Nach dem Erbgang seiner Farbe ist dieses Tier eine Täubin.',
    },
    setSex: { cock: 'Als Täuber eintragen', hen: 'Als Täubin eintragen' },
    impossible:
      'Aus den eingetragenen Eltern kann diese Farbe nicht fallen. Prüfen Sie die Farben aller drei, oder ob ein anderer Täuber der Vater ist.',
    impossibleAshRed:
      'Aus den eingetragenen Eltern kann kein Dominant Rot fallen. Reinerbig Indigo und Rezessiv Opal sehen ähnlich aus, oder ein anderer Täuber ist der Vater.',
    impossibleWithRelatives:
      'Nach ihrer Abstammung und ihrer übrigen Nachzucht kann diese Farbe aus den eingetragenen Eltern nicht fallen. Einer dieser Einträge ist vielleicht falsch.',
    entriesRejected:
      'Einige eingetragene Gene passen nicht mehr zu Farbe oder Geschlecht dieses Tieres und bleiben außer Acht.',
    entriesImpossible:
      'Die Gene, die Sie für dieses Tier eingetragen haben, können nicht von den eingetragenen Eltern stammen.',
  },
  errors: {
    syntax: '„{{term}}“ ist nicht als Gen:Allel/Allel geschrieben.',
    locus: '„{{term}}“ nennt kein bekanntes Gen. Groß- und Kleinschreibung zählt. Die Gene sind: {{known}}.',
    allele: '„{{term}}“ enthält ein unbekanntes Allel. Dieses Gen hat: {{known}}.',
    duplicate: '„{{term}}“ nennt ein Gen zum zweiten Mal.',
    alleleCount_one: '„{{term}}“ braucht genau ein Allel, denn eine Täubin hat nur ein Z-Chromosom.',
    alleleCount_other: '„{{term}}“ braucht zwei Allele mit einem Schrägstrich dazwischen.',
    lethal: 'Ein Tier mit „{{term}}“ stirbt im Ei oder kurz danach und kann kein Elterntier sein.',
  },
};
