import type * as en from '../en/access';

export const access: typeof en.access = {
  title: 'Vollzugriff',
  pitch: 'Zum Anlegen und Ändern von Einträgen brauchen Sie den Vollzugriff.',
  lapsed: 'Ihr Vollzugriff ist abgelaufen. Alle Einträge sind noch da.',
  benefits: [
    'Beliebig viele Tauben, Paare und Bruten',
    'Fotos, Gesundheit, Schauen, Finanzen und Import',
    'Ansehen, Drucken und Export bleiben immer kostenlos',
  ],
  plans: 'Abos',
  plan: { month: 'Monatlich', year: 'Jährlich' },
  price: { month: '{{price}} pro Monat', year: '{{price}} pro Jahr' },
  trial: '{{days}} Tage gratis',
  startTrial: '{{days}} Tage kostenlos testen',
  subscribe: 'Abonnieren',
  switchPlan: 'Zu diesem Abo wechseln',
  trialTerms:
    '{{days}} Tage kostenlos, danach {{price}}. Verlängert sich automatisch, wenn Sie nicht spätestens 24 Stunden vor Ablauf in Ihrem Store-Konto kündigen. Beide Abos bieten dieselben Funktionen.',
  terms:
    '{{price}}. Verlängert sich automatisch, wenn Sie nicht spätestens 24 Stunden vor Ablauf in Ihrem Store-Konto kündigen. Beide Abos bieten dieselben Funktionen. Den Gratistest gibt es nur beim ersten Abo.',
  restore: 'Käufe wiederherstellen',
  restoreLegacy: 'Früheren Kauf wiederherstellen',
  restored: 'Der Vollzugriff ist wiederhergestellt',
  notFound: {
    restore: 'Zu diesem Store-Konto gibt es kein laufendes Abo.',
    restoreLegacy: 'Zu diesem Store-Konto gibt es keinen Kauf aus der Zeit vor den Abos.',
  },
  status: {
    none: 'Kein Vollzugriff',
    trial: 'Gratistest',
    active: 'Abo aktiv',
    expired: 'Abo abgelaufen',
    legacy: 'Früherer Kauf',
  },
  detail: {
    none: 'Sie können ansehen, drucken und exportieren.',
    trial: 'Läuft bis {{date}}',
    active: 'Bezahlt bis {{date}}',
    expired: 'Abgelaufen am {{date}}. Sie können ansehen, drucken und exportieren.',
    legacy: 'Dauerhafter Vollzugriff, ohne Abo.',
  },
  errors: {
    plans: 'Die Abos ließen sich nicht laden. Prüfen Sie Ihre Verbindung.',
    purchase: 'Der Store konnte den Kauf nicht abschließen. Bitte versuchen Sie es erneut.',
    restore: 'Der Store ist nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  },
};

export const legal: typeof en.legal = {
  privacy: {
    title: 'Datenschutz',
    sections: [
      {
        heading: 'Auf Ihrem Gerät',
        text: 'Pedigeon speichert Ihre Einträge und Fotos auf Ihrem Gerät. Es gibt keine Werbung und kein Tracking. Dateien und Ausdrucke verlassen die App nur, wenn Sie sie teilen.',
      },
      {
        heading: 'Cloud-Sync',
        text: 'Der Abgleich ist aus, bis Sie ihn einschalten. Dann liegen Ihre Einträge, auch Ihre eigenen Angaben und die von Käufern und Verkäufern, unter einer zufälligen Kennung bei Google Firebase. In der App können nur Geräte mit Ihrem Sync-Code sie lesen. Fotos werden nicht hochgeladen. „Cloud-Daten löschen“ in den Einstellungen entfernt die Einträge und das Konto.',
      },
      {
        heading: 'Käufe',
        text: 'Die Zahlung läuft über Ihren App-Store; Ihre Zahlungsdaten sehen wir nie. Um einen Kauf zu bestätigen, sendet die App den Beleg unter einer zufälligen Kennung an unseren Server bei Google Firebase, auch ohne Cloud-Sync. Der Server speichert den Status und dessen Daten, nicht aber den Beleg. Wie jeder Server sieht er Ihre IP-Adresse.',
      },
      {
        heading: 'Berechtigungen',
        text: 'Kamera und Mediathek dienen nur den Fotos, die Sie hinzufügen. Der Kalender dient nur den Terminen Ihres Schlags. Erinnerungen entstehen auf dem Gerät. Jede Berechtigung können Sie in den Einstellungen des Geräts widerrufen.',
      },
      {
        heading: 'Ihre Rechte',
        text: 'Sie können alle Einträge jederzeit in den Einstellungen exportieren und sie vom Gerät entfernen, indem Sie die App löschen. Für Auskunft, Berichtigung, Löschung oder eine Beschwerde schreiben Sie an den Anbieter, der auf der Store-Seite der App genannt ist.',
      },
    ],
  },
  terms: {
    title: 'Nutzungsbedingungen',
    sections: [
      {
        heading: 'Was kostenlos ist',
        text: 'Ansehen, Rechner, Drucken, Export, Kalenderverknüpfung und Cloud-Sync sind immer kostenlos. Zum Anlegen, Ändern, Löschen und Importieren brauchen Sie den Vollzugriff.',
      },
      {
        heading: 'Abo',
        text: 'Der Vollzugriff ist ein Monats- oder Jahresabo und wird zum angezeigten Preis über Ihr Store-Konto abgerechnet. Er verlängert sich automatisch, wenn Sie dort nicht spätestens 24 Stunden vor Ablauf kündigen. Ein Gratistest geht ebenso in ein bezahltes Abo über. Für Erstattungen gelten die Regeln Ihres Stores.',
      },
      {
        heading: 'Frühere Käufe',
        text: 'Wenn Sie die App vor der Einführung der Abos gekauft haben, erhalten Sie mit „Früheren Kauf wiederherstellen“ dauerhaft den Vollzugriff.',
      },
      {
        heading: 'Ihre Einträge',
        text: 'Ihre Einträge gehören Ihnen und bleiben lesbar, wenn der Vollzugriff endet. Legen Sie von Zeit zu Zeit eine Sicherung an und bewahren Sie sie außerhalb des Geräts auf.',
      },
      {
        heading: 'Keine Fachberatung',
        text: 'Termine, Farbvorhersagen und Listen sind Hilfen für Ihr eigenes Urteil. Sie ersetzen weder den Tierarzt noch die Vorschriften Ihres Vereins oder der Behörde. Ihre gesetzlichen Rechte bleiben unberührt.',
      },
    ],
  },
};
