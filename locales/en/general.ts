export const common = {
  all: 'All',
  back: 'Back',
  cancel: 'Cancel',
  choose: 'Choose',
  clear: 'Clear {{field}}',
  close: 'Close',
  date: 'Date',
  delete: 'Delete',
  deleted: 'Deleted',
  done: 'Done',
  edit: 'Edit',
  example: 'Such as {{example}}',
  fewer: '{{field}}: one less',
  more: '{{field}}: one more',
  loading: 'Loading …',
  notAvailable: 'This feature is not available in this build.',
  notes: 'Notes',
  nothingFound: 'Nothing found',
  open: 'Open',
  openSystemSettings: 'Open system settings',
  print: 'Print',
  recorded: 'Recorded: {{what}}',
  retry: 'Try again',
  save: 'Save',
  saveAndNext: 'Save and add next',
  saved: 'Saved',
  search: 'Search',
  searchOrAdd: 'Search, or type a new name',
  clearSearch: 'Clear search',
  checkFields: 'Not saved. Please check the marked fields.',
  addNamed: 'Add “{{name}}”',
  undo: 'Undo',
  undone: 'Undone',
  undoSkipped_one: 'One record was changed or used since and was left as it is.',
  undoSkipped_other: '{{count}} records were changed or used since and were left as they are.',
  unexpected: 'Something went wrong. Your records are unchanged. Please try again.',
  gone: { title: 'This record is gone', text: 'It has been deleted, here or on another of your devices.' },
  discard: {
    title: 'Discard your changes?',
    body: 'What you typed has not been saved.',
    agree: 'Discard',
    keep: 'Keep editing',
  },
};

export const invalid = {
  required: 'This is required.',
  tooLong: 'At most {{limit}} characters fit here.',
  tooBig: 'This can be {{limit}} at most.',
  tooSmall: 'This must be {{limit}} or more.',
  notAbove: 'This must be more than {{limit}}.',
  notOneOf: 'This must be one of: {{values}}.',
  date: 'This is not a date such as 2026-05-01.',
  moment: 'This is not a time such as 2026-05-01T08:30:00.000Z.',
  year: 'Enter a year such as 2026.',
  future: 'This day has not come yet.',
  number: 'This must be a number.',
  wholeNumber: 'This must be a whole number.',
  text: 'This must be text.',
  yesOrNo: 'This must be true or false.',
  value: 'This value is not valid.',
};

export const storage = {
  saveFailed: 'Not saved: the phone could not store the change. Free some space and try again.',
  recordTooLarge: 'Not saved: one record is too large.',
  cannotOpen: 'Your records could not be read just now. Nothing was changed. Please try again.',
  newerFormat: 'These records were saved by a newer version of Pedigeon. Please update the app.',
};

export const tabs = { birds: 'Birds', pairs: 'Pairs', broods: 'Broods', calendar: 'Calendar', more: 'More' };

export const sex = { cock: 'Cock', hen: 'Hen', unknown: 'Unknown' };

export const age = { days: '{{count}} d', weeks: '{{count}} wk', years: '{{count}} y' };
