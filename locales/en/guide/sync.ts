import type { GuidePage } from '../../guide-page';

export const syncPages = {
  startSync: {
    title: 'Turn on cloud sync',
    intro: 'Cloud sync keeps a copy of your records in the cloud. It is free and needs no sign-up.',
    steps: [
      'Open More, then Settings, and switch on “Cloud sync”.',
      'Choose “Start a new cloud copy”.',
      'Tap “Show sync code” and print it. If your phone is lost, only this code brings your records back from the cloud.',
    ],
    notes: [
      'Without a signal you work as usual. Your changes wait on the phone and are sent once the app is open and has a connection.',
      'Photos are not synced. To take them to another device, make a backup.',
      'Switching sync off keeps the records on the phone and in the cloud.',
    ],
  },
  joinSync: {
    title: 'Add a tablet or a new phone',
    intro: 'Every device with the same sync code shows the same loft.',
    steps: [
      'On the new device, open More, then Settings, and tap “Enter sync code”.',
      'Type the code from your printout or from your other device, and tap “Continue”.',
      'Tap “Connect”, and leave the app open until it says “Up to date”.',
    ],
    notes: ['If the device already has birds, the two lofts are merged into one.'],
  },
  settleConflicts: {
    title: 'Settle contradictions',
    intro:
      'If two devices change the same record independently, the later change wins. The other is kept for you to check.',
    steps: [
      'When More shows an exclamation mark, open “Things to settle” there.',
      'For a record that was changed twice, tap “Compare” and choose what is right for each detail.',
      'For a duplicate ring, tap “Merge” if it is one bird. Otherwise open one of the two and correct its ring.',
      'For a loop in the pedigree, remove the parent that is wrong.',
    ],
    notes: [
      'A merged bird keeps the young, pairs, entries and notes of both.',
      'An overwritten change is listed only on the device that synced second.',
    ],
  },
  secureSync: {
    title: 'Replace the code or delete cloud data',
    intro:
      'Anyone who has your sync code can read and change your records. Replace it if a device or the printout is lost.',
    steps: [
      'Open More, then Settings, and tap “Show sync code”.',
      'Tap “Replace code” and print the new one.',
      'Enter the new code on your other devices.',
    ],
    notes: [
      '“Delete cloud data” in Settings removes every record from the cloud, and the account with it. Each device keeps the records that it has.',
    ],
  },
} satisfies Record<string, GuidePage>;
