import type { GuidePage } from '../../guide-page';

export const spreadsheetsPages = {
  importSpreadsheet: {
    title: 'Bring in your birds from a spreadsheet',
    intro:
      'Pedigeon reads Excel and CSV files with one bird in each row, and the CSV export of Pigeon Planner. This needs Full Access.',
    steps: [
      'Put the file where your phone can reach it, such as in a cloud drive or in Downloads.',
      'Open More, then Settings, tap “Import a spreadsheet” and choose the file.',
      'Answer any question, such as whether 04/05 is in April or in May.',
      'Look through “New”, “Known” and “To check”. Under “Columns” you can say what a column means, or leave it out.',
      'Tap the green button. Only now is anything saved.',
    ],
    notes: [
      'A bird that you already have keeps its entries. Only what it lacks is added, so you can import a file again.',
      'A column that Pedigeon does not know goes into the notes, with its heading.',
      'A father or mother without a row becomes an ancestor: in the pedigree, but not in your flock.',
      '“Undo the last import” stays in Settings until you close the app.',
    ],
  },
  fixSpreadsheet: {
    title: 'When a row of your spreadsheet has a problem',
    intro: '“To check” names each row and the cause. All other rows can be imported at once.',
    steps: [
      'Read the label: “Row left out” means the bird is not imported, and “Value left out” that it comes without that value. “Please check” shows what Pedigeon has assumed.',
      'Correct the row in your file and save it.',
      'Import the file again. What was missing is added, and no bird is added twice.',
    ],
    notes: [
      'Each bird needs a ring number and a year. The year can be in a column, in the ring or in the hatch date, or you choose one in the preview.',
      'If a parent’s ring exists in several years, write the year after it: AB 123 (2021).',
      'Excel turns a ring such as 3-12 into a date, and 0047 into 47. Format the column as text before you type.',
      'A file can have up to 50,000 rows and 20 MB.',
    ],
  },
  exportSpreadsheet: {
    title: 'Export to Excel',
    intro:
      'One Excel file holds your birds, pairs, broods, shows, health entries and finances, each on its own sheet. It is always free.',
    steps: ['Open More, then Settings.', 'Tap “Export to Excel”.', 'Choose where to save or send the file.'],
    notes: [
      'The sheet of birds can be imported again. Add rows to it to enter many birds at your computer.',
      'The Excel file is not a backup. Only “Make a full backup” keeps everything, photos included.',
    ],
  },
} satisfies Record<string, GuidePage>;
