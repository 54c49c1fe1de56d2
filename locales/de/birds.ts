import type * as en from '../en/birds';

export const birds: typeof en.birds = {
  add: 'Taube hinzufügen',
  new: 'Neue Taube',
  edit: 'Taube bearbeiten',
  newAncestor: 'Neuer Ahne',
  addAncestor: 'Nur als Ahnen anlegen',
  ancestorHint: 'Ein Ahne steht nur in Ahnentafeln und zählt nie zu Ihrem Bestand.',
  ancestor: 'Ahne',
  ancestorOnly: 'Nur Ahne',
  showGreyed: 'Abgänge',
  left: 'Abgang',
  leftTheFlock: 'Abgang',
  leftOn: 'Abgang am {{date}}',
  backInFlock: 'Wieder im Bestand',
  intoFlock: 'In den Bestand',
  mark: 'Markieren',
  marked: 'Markiert',
  unmark: 'Markierung entfernen',
  addReason: 'Grund angeben',
  findMate: 'Partner finden',
  hatchedOn: 'Geschlüpft am {{date}}',
  youngster: 'Jungtier',
  adult: 'Alttier',
  byAge: 'Nach Alter',
  noBreed: 'Ohne Rasse',
  unknownBird: 'Unbekannt',
  deletedBird: 'Unbekannt (gelöscht)',
  setSex: { cock: 'Als Täuber eintragen', hen: 'Als Täubin eintragen', unknown: 'Geschlecht löschen' },
  groups: {
    adult: 'Alttiere',
    young: 'Jungtiere',
    cock: 'Täuber',
    hen: 'Täubinnen',
    unknown: 'Geschlecht offen',
  },
  count: {
    flock: '{{count}} im Bestand',
    adults_one: '{{count}} Alttier',
    adults_other: '{{count}} Alttiere',
    young_one: '{{count}} Jungtier',
    young_other: '{{count}} Jungtiere',
    birds_one: '{{count}} Taube',
    birds_other: '{{count}} Tauben',
  },
  fields: {
    ringNumber: 'Ringnummer',
    ringYear: 'Jahrgang',
    breed: 'Rasse',
    colourVariety: 'Farbenschlag',
    sex: 'Geschlecht',
    age: 'Alter',
    hatchDate: 'Schlupfdatum',
    fatherId: 'Vater',
    motherId: 'Mutter',
    countsAs: 'Zählt als',
    origin: 'Herkunft',
  },
  tabs: {
    pedigree: 'Abstammung',
    details: 'Angaben',
    offspring: 'Nachzucht',
    health: 'Gesundheit',
    shows: 'Schauen',
    photos: 'Fotos',
    genes: 'Gene',
  },
  empty: {
    title: 'Noch keine Tauben',
    text: 'Beginnen Sie mit einer Taube und ihrer Ringnummer, oder bringen Sie Ihre Liste aus einer Tabelle mit.',
    add: 'Erste Taube anlegen',
    import: 'Tabelle importieren',
  },
  noMatch: {
    title: 'Keine Taube passt',
    text: 'Versuchen Sie die letzten Ziffern des Rings oder weniger Filter.',
    showAll: 'Alle Tauben zeigen',
  },
  noOffspring: {
    title: 'Noch keine Nachzucht',
    text: 'Hier stehen die Tauben, die dieses Tier als Vater oder Mutter haben.',
    add: 'Nachzucht hinzufügen',
  },
  top: {
    title: 'Spitzentiere',
    count_one: '{{count}} markiertes Tier',
    count_other: '{{count}} markierte Tiere',
    emptyTitle: 'Noch kein Tier markiert',
    emptyText:
      'Tippen Sie in der Taubenliste auf die Ringnummer eines vielversprechenden Tiers. Es wird orange und erscheint hier.',
    markBirds: 'Tauben markieren',
  },
  done: {
    saved: '{{ring}} gespeichert',
    deleted: '{{ring}} gelöscht',
    marked: '{{ring}} markiert',
    unmarked: '{{ring}} nicht mehr markiert',
    greyed: '{{ring}} ist nicht mehr im Bestand',
    greyedInPair:
      '{{ring}} ist nicht mehr im Bestand, gehört aber zu einem aktiven Zuchtpaar. Das Paar bleibt aktiv.',
    back: '{{ring}} ist im Bestand',
    cock: '{{ring}} ist ein Täuber',
    hen: '{{ring}} ist eine Täubin',
    unknown: 'Geschlecht von {{ring}} gelöscht',
  },
  takeBack: {
    title: 'Ist {{ring}} wieder da?',
    body: 'Der Grund des Abgangs und der Abnehmer werden entfernt. Ein gebuchter Verkauf bleibt in den Finanzen.',
  },
  removePair: {
    title_one: 'Zuchtpaar entfernen?',
    title_other: '{{count}} Zuchtpaare entfernen?',
    body: '{{ring}} ist mit dem bisherigen Geschlecht angepaart, und ein Paar braucht Täuber und Täubin. Die Tiere behalten alle Einträge.',
    broods_one: 'Eine Brut bleibt ohne Paar erhalten.',
    broods_other: '{{count}} Bruten bleiben ohne Paar erhalten.',
    agree_one: 'Geschlecht ändern, Paar entfernen',
    agree_other: 'Geschlecht ändern, Paare entfernen',
  },
  delete: {
    title: '{{ring}} löschen?',
    going:
      'Ihre Fotos ({{photos}}), Gesundheitseinträge ({{health}}) und Schauergebnisse ({{results}}) werden mit gelöscht.',
    staying:
      'Ihre Nachzucht ({{young}}) und ihre Paare ({{pairs}}) samt Bruten bleiben; dort steht dann „unbekannt (gelöscht)“.',
    greyInstead:
      'Hat die Taube nur den Bestand verlassen, tragen Sie besser den Abgang ein: So bleibt sie in Ahnentafeln und Summen.',
    onlyMistakes:
      'Sie ist schon nicht mehr im Bestand. Das Löschen nimmt sie auch aus Ahnentafeln und Summen.',
    grey: 'Stattdessen Abgang eintragen',
  },
  errors: {
    duplicateRing: 'Dieser Ring ist für {{year}} schon eingetragen.',
    ringOfAncestor:
      'Dieser Ring ist für {{year}} schon als Ahne eingetragen. Sie finden ihn unter Mehr, Ahnen.',
    ownParent: 'Eine Taube kann nicht ihr eigenes Elterntier sein.',
    parentNot: {
      cock: '{{ring}} ist kein Täuber und kann nicht der Vater sein.',
      hen: '{{ring}} ist keine Täubin und kann nicht die Mutter sein.',
    },
    loop: '{{ring}} stammt von dieser Taube ab und kann nicht ihr Elterntier sein.',
    parentTooYoung: 'Das Elterntier {{ring}} muss vor dieser Taube geschlüpft sein.',
    hasYoungAs: {
      cock: 'Dieses Tier ist der Vater von {{ring}} und muss ein Täuber bleiben.',
      hen: 'Dieses Tier ist die Mutter von {{ring}} und muss eine Täubin bleiben.',
    },
    childTooOld: 'Diese Taube muss vor ihrem Jungtier {{ring}} geschlüpft sein.',
    pairedOtherwise: '{{ring}} ist angepaart, und ein Paar braucht Täuber und Täubin.',
    broodFull: 'Diese Brut hätte dann mehr Jungtiere, als geschlüpft sind.',
  },
};

export const ancestors: typeof en.ancestors = {
  title: 'Ahnen',
  add: 'Ahnen hinzufügen',
  empty: 'Keine Ahnen eingetragen',
};

export const varieties: typeof en.varieties = {
  title: 'Eigene Rassen und Farben',
  name: 'Name',
  nameHint: 'Geben Sie einen vorhandenen Namen ein, um beide zusammenzulegen.',
  empty: {
    title: 'Noch nichts Eigenes',
    text: 'Fehlt eine Rasse oder ein Farbenschlag, geben Sie den Namen im Formular einer Taube ein. Hier können Sie ihn später ändern.',
  },
  merge: {
    title: 'Mit „{{name}}“ zusammenlegen?',
    body: '„{{name}}“ gibt es schon. Die Tauben von „{{oldName}}“ wechseln dorthin, und „{{oldName}}“ wird gelöscht.',
    agree: 'Zusammenlegen',
  },
  delete: {
    title: '„{{name}}“ löschen?',
    breed_one: 'Eine Taube hat diese Rasse. Sie bleibt, ohne Rasse.',
    breed_other: '{{count}} Tauben haben diese Rasse. Sie bleiben, ohne Rasse.',
    colourVariety_one: 'Eine Taube hat diesen Farbenschlag. Sie bleibt, ohne Farbenschlag.',
    colourVariety_other: '{{count}} Tauben haben diesen Farbenschlag. Sie bleiben, ohne Farbenschlag.',
  },
};
