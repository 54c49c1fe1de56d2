import type { GuidePage } from '../../guide-page';

export const transferPages = {
  backup: {
    title: 'Back up your records and photos',
    intro: 'A full backup is one ZIP file with all your records and photos. It is always free.',
    steps: [
      'Open More, then Settings.',
      'Tap “Make a full backup”.',
      'Save the file somewhere other than this device: in a cloud drive, or on your computer.',
    ],
    notes: [
      'Settings shows when you last made a backup. Pedigeon cannot tell whether you then saved the file.',
      '“Export JSON” makes a smaller file with all records and no photos, which other programs can read.',
      'Cloud sync does not copy photos. Only a full backup holds them.',
    ],
  },
  importFile: {
    title: 'Move to a new phone, or import a file',
    intro: 'You can import a full backup or a JSON export. This needs Full Access.',
    steps: [
      'Open More, then Settings, and tap “Import JSON or backup”.',
      'Choose the file. Pedigeon checks it and shows what it holds.',
      'Tap “Merge” to keep the newer version of each record, or “Restore” to let the file win, also over later changes and deletions.',
    ],
    notes: [
      'Records that are only on this device always stay.',
      'If the file has an error, nothing is imported, and Pedigeon names the record and the field.',
      '“Undo the last import” stays in Settings until you close the app.',
      'A backup can be up to 30 GB, and its records up to 300 MB.',
    ],
  },
  snapshots: {
    title: 'Get back records after a mistake or damage',
    intro:
      'Pedigeon keeps snapshots of your records on this device: the last three daily ones, and one from before each of the last two imports.',
    steps: [
      'Open More, then Settings, and tap “Snapshots”.',
      'Choose a snapshot from before the mistake, and check the preview.',
      'Tap “Restore”. Deleted and changed records return to how they were. Records added since then stay.',
    ],
    notes: [
      'If the Birds list says that records could not be read, tap “Repair”, choose the newest snapshot and tap “Merge”. Repair is free and keeps your newer changes.',
      'Snapshots are lost with the device or the app, so they do not replace a backup.',
    ],
  },
} satisfies Record<string, GuidePage>;
