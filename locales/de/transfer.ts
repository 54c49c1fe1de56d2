import type * as en from '../en/transfer';

export const transfer: typeof en.transfer = {
  title: 'Export und Sicherung',
  note: 'Eine Sicherung enthält alle Einträge und Fotos. Bewahren Sie sie außerhalb dieses Geräts auf.',
  fileNames: { export: 'Export', backup: 'Sicherung', incomplete: 'unvollständig' },
  sharedIncomplete: 'Die Datei ist unvollständig: Die unlesbaren Einträge fehlen darin.',
  export: {
    label: 'JSON exportieren',
    detail: 'Alle Einträge, ohne Fotos',
    busy: 'Export läuft …',
    done: 'Export erstellt',
  },
  backup: {
    label: 'Sicherung erstellen',
    last: 'Zuletzt: {{time}}',
    never: 'Noch keine Sicherung',
    restore: 'Sicherung einlesen',
    busy: 'Sicherung läuft …',
    done: 'Sicherung erstellt',
    missingPhotos_one: 'Sicherung erstellt. Ein Foto fehlt darin, weil es auf einem anderen Gerät liegt.',
    missingPhotos_other:
      'Sicherung erstellt. {{count}} Fotos fehlen darin, weil sie auf einem anderen Gerät liegen.',
  },
  import: {
    label: 'JSON oder Sicherung einlesen',
    detail: 'Zeigt zuerst eine Vorschau',
    title: 'Import',
    reading: 'Datei wird geprüft …',
    busy: 'Import läuft …',
    failed: 'Es wurde nichts importiert',
    done_one: 'Ein Eintrag importiert',
    done_other: '{{total}} Einträge importiert',
    photosDone_one: 'Ein Foto wiederhergestellt',
    photosDone_other: '{{count}} Fotos wiederhergestellt',
    noChanges: 'Es musste nichts geändert werden',
  },
  preview: {
    savedAt: 'Stand {{time}}',
    counts: { bird: 'Tauben', pair: 'Paare', brood: 'Bruten', photo: 'Fotos', other: 'Weitere Einträge' },
    comparison: 'Vergleich mit diesem Gerät',
    differences: {
      added: 'Fehlen hier',
      newerInFile: 'In der Datei neuer',
      deletedInFile: 'In der Datei gelöscht',
      newerOnDevice: 'Hier geändert',
      deletedOnDevice: 'Hier gelöscht',
      unchanged: 'Gleich',
    },
    newPhotos: 'Zu kopierende Fotos',
    othersStay: 'Einträge, die es nur auf diesem Gerät gibt, bleiben unverändert.',
    upToDate: 'Dieses Gerät hat bereits alle diese Einträge.',
    incomplete: 'Diese Datei ist unvollständig: Beim Erstellen waren einige Einträge nicht lesbar.',
    duplicateRings_one:
      'Eine Ringnummer der Datei gehört auf diesem Gerät einer anderen Taube. Beide Tauben bleiben erhalten, und Sie können das danach klären.',
    duplicateRings_other:
      '{{count}} Ringnummern der Datei gehören auf diesem Gerät anderen Tauben. Alle Tauben bleiben erhalten, und Sie können das danach klären.',
    missingPhotos_one:
      'Ein Foto liegt weder in dieser Datei noch auf diesem Gerät. Mit einer Sicherung des anderen Geräts holen Sie es hierher.',
    missingPhotos_other:
      '{{count}} Fotos liegen weder in dieser Datei noch auf diesem Gerät. Mit einer Sicherung des anderen Geräts holen Sie sie hierher.',
  },
  modes: {
    merge: { label: 'Zusammenführen', detail: 'Von jedem Eintrag gilt die neuere Fassung.' },
    restore: {
      label: 'Wiederherstellen',
      detail: 'Es gilt dieser Stand, auch wenn Sie einen Eintrag später geändert oder gelöscht haben.',
    },
  },
  undo: {
    label: 'Letzten Import rückgängig machen',
    title: 'Import rückgängig machen?',
    text: 'Einträge, die der Import angelegt hat, werden entfernt, und geänderte werden zurückgesetzt. Was Sie seitdem bearbeitet haben, bleibt samt den dafür nötigen Einträgen.',
    confirm: 'Rückgängig machen',
  },
  snapshots: {
    label: 'Frühere Stände',
    detail: 'Kopien auf diesem Gerät',
    intro:
      'Pedigeon kopiert Ihre Einträge einmal am Tag, wenn sie sich geändert haben, und vor jedem Import. Wählen Sie einen Stand, um zu sehen, was er zurückholt.',
    restoreTitle: 'Früherer Stand',
    kinds: { daily: 'Täglich', import: 'Vor einem Import', incomplete: 'Vor einem Import, unvollständig' },
    birds_one: 'eine Taube',
    birds_other: '{{total}} Tauben',
    empty: 'Auf diesem Gerät gibt es noch keinen früheren Stand.',
    listFailed: 'Die früheren Stände ließen sich gerade nicht lesen.',
    dailyFailed:
      'Der tägliche Stand ließ sich nicht speichern. Schaffen Sie Speicherplatz und erstellen Sie eine Sicherung.',
  },
  damage: {
    banner: 'Einige Ihrer Einträge sind nicht lesbar.',
    repair: 'Reparieren',
    title: 'Einträge reparieren',
    intro:
      'Ein Teil des Speichers auf diesem Gerät ist beschädigt. Wählen Sie den neuesten Stand, um Fehlendes zurückzuholen. Ihre neueren Änderungen bleiben.',
    note: 'Die Reparatur ist kostenlos. Mit Cloud-Sync wird außerdem alles neu aus der Cloud geladen.',
    fromFile: 'Sicherung verwenden',
    skip: 'Ohne Reparatur fortfahren',
    skipTitle: 'Ohne Reparatur fortfahren?',
    skipText:
      'Die unlesbaren Einträge fehlen dann weiter, sofern Cloud-Sync sie nicht hat. In den nächsten Tagen ersetzen neue Stände die früheren, die sie noch enthalten.',
    busy: 'Reparatur läuft …',
    done_one: 'Repariert: ein Eintrag zurückgeholt',
    done_other: 'Repariert: {{total}} Einträge zurückgeholt',
  },
  crash: {
    title: 'Auf dieser Seite ist ein Fehler aufgetreten',
    text: 'Ihre gespeicherten Einträge sind nicht betroffen. Sie können es erneut versuchen und jederzeit alles exportieren.',
  },
  recordTypes: {
    bird: 'Taube',
    breed: 'Rasse',
    colourVariety: 'Farbenschlag',
    contact: 'Kontakt',
    nestBox: 'Nistzelle',
    pair: 'Paar',
    brood: 'Brut',
    ringStock: 'Ringvorrat',
    photo: 'Foto',
    healthEntry: 'Gesundheitseintrag',
    show: 'Schau',
    showResult: 'Schauergebnis',
    financeEntry: 'Buchung',
    calendarEvent: 'Termin',
    breeder: 'Züchterangaben',
    preferences: 'Zuchteinstellungen',
    unknown: 'unbekannte Art',
  },
  errors: {
    readFailed:
      'Die Datei ließ sich nicht lesen. Falls sie in einer Cloud liegt, laden Sie sie zuerst herunter.',
    shareFailed:
      'Die Datei ließ sich nicht schreiben oder teilen. Schaffen Sie Speicherplatz und versuchen Sie es erneut.',
    damagedBackup:
      'Diese Sicherung ist abgeschnitten, beschädigt oder mit einem Passwort geschützt. Kopieren Sie die Datei erneut oder erstellen Sie eine neue Sicherung.',
    backupTooLarge: 'Diese Datei ist zu groß. Pedigeon liest Sicherungen bis {{limit}} GB.',
    photoTooLarge: 'Das Foto {{path}} in dieser Sicherung ist größer als {{limit}} MB.',
    photoWriteFailed:
      'Die Fotos ließen sich auf diesem Gerät nicht ablegen. Schaffen Sie Speicherplatz und versuchen Sie es erneut.',
    snapshotFailed:
      'Der jetzige Stand Ihrer Einträge ließ sich nicht speichern. Schaffen Sie Speicherplatz und versuchen Sie es erneut.',
    notDamaged: 'Ihre Einträge sind bereits repariert.',
    foreignFile:
      'Diese Datei ist weder ein Export noch eine Sicherung von Pedigeon. Wählen Sie eine .json- oder .zip-Datei aus Pedigeon.',
    notUtf8:
      'Diese Datei ist kein Export von Pedigeon: Sie ist kein UTF-8-Text. Falls Sie einen Export bearbeitet haben, speichern Sie ihn als UTF-8.',
    invalidJson:
      'Dieser Export ist abgeschnitten oder beschädigt: Er ist kein gültiges JSON. Kopieren oder exportieren Sie die Datei erneut.',
    invalidRecordJson:
      'Dieser Export ist abgeschnitten oder beschädigt: Eintrag {{position}} ist kein gültiges JSON. Kopieren oder exportieren Sie die Datei erneut.',
    newerFormat:
      'Diese Datei stammt aus einer neueren Version von Pedigeon. Bitte aktualisieren Sie die App, um sie zu importieren.',
    invalidHeader: 'Die Datei hat einen Fehler im Feld „{{field}}“: {{reason}}',
    invalidRecord: 'Eintrag {{position}} ({{record}}), Feld „{{field}}“: {{reason}}',
    duplicateId: 'Ein früherer Eintrag hat dieselbe Kennung.',
    exportTooLarge: 'Diese Datei ist zu groß. Pedigeon importiert bis zu {{limit}} MB an Einträgen.',
    tooManyRecords: 'Diese Datei ist zu groß. Pedigeon importiert bis zu {{limit}} Einträge.',
  },
};
