import type * as en from '../../en/guide/figures';

export const figuresPages: typeof en.figuresPages = {
  comparePairs: {
    title: 'Entscheiden, welche Paare bleiben',
    intro:
      'Die Zuchtstatistik ordnet Ihre Paare danach, was sie gebracht haben und wie ihre Nachzucht auf Schauen abschnitt.',
    steps: [
      'Öffnen Sie Mehr, dann „Zuchtstatistik“, und wählen Sie ein Zuchtjahr oder „Alle Zuchtjahre“.',
      'Vergleichen Sie Paare, Täuber, Täubinnen oder Rassen. Bei einem Tier zählen alle seine Verpaarungen.',
      'Wählen Sie, wonach geordnet wird, etwa abgesetzte Jungtiere, Befruchtungsrate oder Noten v und hv.',
      'Tippen Sie auf eine Karte, um das Paar oder die Taube zu öffnen.',
      'Der „Jahresvergleich“ zeigt den ganzen Schlag, Jahr neben Jahr.',
    ],
    notes: [
      'Ein roter Hinweis warnt, wenn eine Rate mindestens 20 Prozentpunkte unter der Ihres Schlags liegt und mindestens drei Eier oder Küken verloren gingen.',
      'Bei Gleichstand entscheiden die Noten v und hv, dann markierte Jungtiere, dann die Zahl der Jungtiere, dann die Befruchtungsrate.',
    ],
  },
  readFigures: {
    title: 'Die Zuchtstatistik verstehen',
    intro:
      'Die Raten ergeben sich aus den Eiern und Küken, die Sie bei jeder Brut eintragen. Ein Strich heißt, dass es noch nichts zu zählen gibt.',
    steps: [
      'Die Befruchtungsrate ist der Anteil der befruchteten an allen befruchteten und unbefruchteten Eiern. Befruchtet ist ein Ei, wenn das Küken geschlüpft oder darin abgestorben ist oder das Schieren es gezeigt hat.',
      'Die Schlupfrate ist der Anteil der befruchteten Eier, aus denen ein Küken schlüpfte.',
      'Die Aufzuchtrate ist der Anteil der geschlüpften Küken, die abgesetzt wurden.',
      'Der Punkteschnitt umfasst alle Bewertungen der Nachzucht nach deutscher Skala, ohne die mit 0 Punkten.',
    ],
    notes: [
      'Eier, die noch bebrütet werden, zählen in keiner Rate. Küken im Nest zählen als geschlüpft, aber noch nicht für die Aufzuchtrate.',
      'Tragen Sie kein Absetzen ein, gelten lebende Küken ab einem Alter von 40 Tagen als abgesetzt.',
      'Tiere, die nicht mehr im Bestand sind, zählen mit. Eine umgelegte Brut zählt für die leiblichen Eltern.',
      'Jungtiere ohne Brut, etwa importierte, zählen als beringte Nachzucht des Elternpaars, aber in keiner Rate.',
    ],
  },
};
