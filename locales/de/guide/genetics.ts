import type * as en from '../../en/guide/genetics';

export const geneticsPages: typeof en.geneticsPages = {
  predictColours: {
    title: 'Sehen, welche Farben fallen',
    intro:
      'Der Rechner zeigt für zwei beliebige Eltern die Farben der jungen Täuber und Täubinnen. Er ist jederzeit kostenlos.',
    steps: [
      'Öffnen Sie „Mehr“ und dann „Genetik“.',
      'Wählen Sie unter „Nach Farbe“ den Farbenschlag von Vater und Mutter.',
      'Trägt ein Elterntier etwas, das es nicht zeigt, tippen Sie auf „Verdeckte Gene“ und haken Sie es an.',
      'Um jedes Gen selbst festzulegen, wählen Sie „Nach Gen“ und tippen Sie auf ein Elterntier.',
      'Für zwei eigene Tiere mit allem, was ihre Verwandten verraten, wählen Sie „Meine Tiere“.',
    ],
    notes: [
      'Die Prozente sind Chancen je Ei. Ein einzelnes Nest kann ganz anders ausfallen.',
      'Eine rote Warnung bedeutet, dass ein Teil der Jungen verenden oder leiden würde. Wählen Sie einen anderen Partner.',
      'Scheckungen, die meisten Bronzetöne und die Farbtiefe lassen sich nicht vorhersagen. Rot, Gelb und Weiß haben jeweils mehrere Ursachen, deshalb fragt die App nach.',
    ],
  },
  birdGenes: {
    title: 'Herausfinden, was ein Tier vererbt',
    intro:
      'Pedigeon erschließt die verdeckten Gene eines Tieres aus Farbe, Ahnen und Nachzucht und nennt den Grund.',
    steps: [
      'Öffnen Sie das Tier und wählen Sie „Gene“.',
      'Lesen Sie jedes verdeckte Gen mit seiner Begründung. Es ist sicher, angenommen oder hat eine Prozentangabe.',
      'Wissen Sie mehr, etwa vom Verkäufer, tippen Sie auf „Bekannte Gene eintragen“ und dann auf „Gen hinzufügen“.',
      'Hat das Tier einen selbst angelegten Farbenschlag, tippen Sie auf „Gene dieser Farbe eintragen“. Sie können die Gene einer anderen Farbe übernehmen.',
    ],
    notes: [
      'Tragen Sie die Farbe jedes Jungtiers ein, auch wenn es abgegeben wird. Jedes verrät mehr über seine Eltern.',
      '„Sicher“ gilt, solange die eingetragenen Farben und Eltern stimmen.',
      'Legt die Farbe eines Jungtiers sein Geschlecht fest, können Sie es auf seiner Seite gleich eintragen.',
      'Kann eine Farbe aus den eingetragenen Eltern nicht fallen, steht ein Hinweis auf der Seite des Tieres. Ihr Eintrag bleibt unverändert.',
    ],
  },
};
