import type * as en from '../../en/guide/health';

export const healthPages: typeof en.healthPages = {
  recordHealth: {
    title: 'Impfung oder Behandlung eintragen',
    intro:
      'Ein Eintrag gilt für eine Taube, eine Auswahl oder den ganzen Bestand. Er steht danach bei jeder dieser Tauben.',
    steps: [
      'Öffnen Sie Mehr, Gesundheit und tippen Sie auf das Plus. Für eine einzelne Taube können Sie auch deren Seite öffnen und auf Gesundheit tippen.',
      'Tippen Sie auf „Ganzer Bestand“, „Jungtiere“ oder „Alttiere“. Für eine andere Auswahl tippen Sie auf das Feld Tauben: Filtern Sie nach Rasse, Geschlecht oder Alter und tippen Sie auf „Alle auswählen“, oder haken Sie einzelne Tauben an.',
      'Wählen Sie Impfung, Behandlung oder Beobachtung und prüfen Sie das Datum.',
      'Geben Sie Mittel und Dosis ein, oder tippen Sie auf ein früher verwendetes Mittel. Ergänzen Sie bei einer Impfung die Chargennummer.',
      'Tippen Sie auf Speichern. Rückgängig nimmt den Eintrag bei allen Tauben zugleich zurück.',
    ],
    notes: [
      'Um einen Eintrag für alle seine Tauben zu berichtigen, öffnen Sie ihn unter Mehr, Gesundheit und tippen auf Bearbeiten. Eine Änderung auf der Seite einer Taube gilt nur für diese.',
      'Bei einem früheren Datum bietet die App an, Tauben auszulassen, die noch nicht geschlüpft oder im Bestand waren.',
      'Das Druckersymbol unter Gesundheit erstellt die Impfliste zur Unterschrift für den Tierarzt.',
    ],
  },
};
