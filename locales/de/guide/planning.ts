import type * as en from '../../en/guide/planning';

export const planningPages: typeof en.planningPages = {
  readPedigree: {
    title: 'Ahnentafel und Inzuchtgrad lesen',
    intro:
      'Jede Taube zeigt vier Generationen ihrer Ahnen und ihren Inzuchtgrad über alle Generationen, die Sie eingetragen haben.',
    steps: [
      'Öffnen Sie eine Taube. Unter „Abstammung“ steht der Vater jeweils über der Mutter. Wischen Sie zur Seite, um frühere Generationen zu sehen.',
      'Tippen Sie auf einen Ahnen, um ihn zu öffnen. Tippen Sie auf „Unbekannt“, um ein fehlendes Elterntier einzutragen.',
      'Achten Sie auf Felder mit dem Vermerk „Mehrfach“. Derselbe Buchstabe steht für dieselbe Taube.',
      'Lesen Sie den Inzuchtgrad oben zusammen mit der Zeile darunter, etwa „3 Generationen bekannt“.',
    ],
    notes: [
      'Die Nachzucht von Vollgeschwistern oder von Vater und Tochter hat 25 %. Halbgeschwister ergeben 12,5 %, Cousin und Cousine 6,3 %. Frühere gemeinsame Ahnen kommen hinzu.',
      'Eine Generation gilt als bekannt, wenn keine ihrer Tauben fehlt. Fehlende Ahnen zählen als nicht verwandt. 0 % bei nur einer bekannten Generation sagt daher wenig aus.',
      'Ein gelöschtes Elterntier erscheint als „Unbekannt (gelöscht)“. Seine Nachkommen gelten weiter als Geschwister.',
    ],
  },
  findMate: {
    title: 'Partner finden oder auf Farbe züchten',
    intro:
      'Vergleichen Sie alle möglichen Partner einer Taube, oder suchen Sie im Bestand nach Verpaarungen, die einen Farbenschlag bringen können.',
    steps: [
      'Öffnen Sie einen Täuber oder eine Täubin und tippen Sie auf „Partner finden“.',
      'Ordnen Sie die Partner nach „Wenig verwandt“, „Beste Note“ oder „Farbe“. Die kleinen Flügel zeigen die wahrscheinlichsten Farben der Nachzucht.',
      'Tippen Sie auf „Anpaaren“. Das Paar beginnt heute, in der letzten Nistzelle des Täubers oder in der nächsten freien.',
      'Wenn Sie von einem Farbenschlag ausgehen möchten, öffnen Sie „Paare“ und tippen auf „Partner finden“ und dann auf „Farbenschlag wählen“.',
    ],
    notes: [
      'Die Liste enthält die Alttiere im Bestand. Schalten Sie „Gleiche Rasse“ aus, um auch andere Rassen zu sehen.',
      'Pedigeon fragt nach, wenn eine Verpaarung schädlich ist oder eine Taube schon verpaart ist.',
    ],
  },
  planSeason: {
    title: 'Die Paare eines Zuchtjahrs planen',
    intro:
      'Pedigeon schlägt möglichst viele Zuchtpaare vor, mit der insgesamt geringsten Inzucht und ohne schädliche Verpaarung.',
    steps: [
      'Öffnen Sie „Paare“ und tippen Sie auf „Zuchtjahr planen“. Der Plan beginnt mit Ihren markierten Alttieren.',
      'Tippen Sie auf die Zahl der Täuber oder Täubinnen, um andere Tauben zu wählen. Es müssen nicht gleich viele sein.',
      'Stellen Sie oben rechts unter „Vorgaben zum Plan“ ein, wann Sie anpaaren.',
      'Tippen Sie auf „Festlegen“, um ein Paar zu behalten, oder auf „Sperren“, um es auszuschließen. Die übrigen Paare werden neu berechnet. Tippen Sie auf eine Zelle, um sie zu wechseln.',
      'Mit der Taste unten legen Sie alle Zuchtpaare an. Ein einziges „Rückgängig“ nimmt alle zurück.',
    ],
    notes: [
      'Ihre Auswahl bleibt ein halbes Jahr auf diesem Gerät, sodass Sie später weiterplanen können. „Neu beginnen“ in den Vorgaben löscht sie.',
      'Ein Täuber behält möglichst seine letzte Nistzelle. Fehlende Zellen werden angelegt, wenn Sie das nicht ausschalten.',
      'Schädliche Verpaarungen lassen sich nur bei Tauben erkennen, deren Farbenschlag oder Gene eingetragen sind.',
    ],
  },
};
