import type * as en from '../../en/guide/breeding';

export const breedingPages: typeof en.breedingPages = {
  pair: {
    title: 'Zwei Tauben anpaaren',
    intro: 'Ein Zuchtpaar besteht aus zwei Alttieren Ihres Bestands und hat meist eine Nistzelle.',
    steps: [
      'Tippen Sie unter „Paare“ auf das grüne Plus.',
      'Wählen Sie Täuber und Täubin. Das Formular zeigt ihre Verwandtschaft und die zu erwartenden Farben.',
      'Wählen Sie eine Nistzelle oder geben Sie eine neue ein, und speichern Sie.',
    ],
    notes: [
      'Gehört ein Tier oder die Zelle zu einem anderen aktiven Paar, bietet die App an, dieses zu trennen.',
      'Zum Trennen öffnen Sie das Paar und tippen auf „Paar trennen“. Bruten und Nachzucht bleiben erhalten.',
      '„Nistzellen“, oben unter „Paare“, zeigt die freien Zellen.',
    ],
  },
  brood: {
    title: 'Eine Brut eintragen und beringen',
    intro: 'Tragen Sie das erste Ei ein. Die übrigen Termine berechnet die App.',
    steps: [
      'Tippen Sie unter „Bruten“ auf das grüne Plus, und wählen Sie Zuchtpaar und Legedatum.',
      'Sind die Küken da, öffnen Sie die Brut und tragen den Schlupf ein.',
      'Tippen Sie beim Beringen auf „Jungtier hinzufügen“. Eltern, Schlupfdatum und der nächste Ring sind schon ausgefüllt.',
    ],
    notes: [
      'Der voraussichtliche Schlupf liegt 18 Tage nach dem Legedatum, solange Sie ihn nicht ändern.',
      'Tragen Sie die Ringe des Jahres einmal unter „Bruten“, „Ringvorrat“ ein. Dann wird immer der nächste freie Ring angeboten.',
    ],
  },
  today: {
    title: 'Der tägliche Rundgang',
    intro:
      '„Heute im Schlag“, oben unter „Bruten“, zeigt, was ansteht: erst Überfälliges, dann Zelle für Zelle.',
    steps: [
      'Gehen Sie die Zellen in der Reihenfolge der Liste ab.',
      'Tippen Sie auf die grüne Schaltfläche neben der Aufgabe und bestätigen Sie, was Sie vorfinden.',
    ],
    notes: [
      'Geschiert wird 7 Tage nach dem Legen. Beringt wird 7 Tage nach dem Schlupf oder am Tag aus den Einstellungen, abgesetzt nach 25 Tagen.',
      'Was mehr als 14 Tage überfällig ist, verschwindet aus der Liste. In der Brut können Sie es weiterhin eintragen.',
    ],
  },
  losses: {
    title: 'Verluste und Ammenpaare',
    intro: 'Wenn Sie festhalten, was aus jedem Ei wurde, stimmt die Zuchtstatistik.',
    steps: [
      'Öffnen Sie die Brut und tippen Sie auf ein Ei oder Küken.',
      'Wählen Sie, was geschehen ist: unbefruchtet, zerbrochen, abgestorben oder verendet.',
      'Zieht ein anderes Paar die Brut auf, tippen Sie auf „Zu einem Ammenpaar umlegen“.',
    ],
    notes: [
      'Bei Ammen nennt der Rundgang deren Zelle. Abstammung und Nachzucht bleiben bei den echten Eltern.',
      'Tippen Sie einen Verlust erneut an, um ihn zurückzunehmen.',
    ],
  },
};
