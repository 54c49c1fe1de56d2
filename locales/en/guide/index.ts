export const guide = {
  title: 'User guide',
  search: 'Search the guide',
  noMatch: 'Try a single word, such as “ring” or “backup”.',
  notes: 'Good to know',
  chapters: {
    birds: 'Birds',
    breeding: 'The breeding season',
    planning: 'Genetics and planning',
    records: 'Health, shows and money',
    data: 'Printing, files and sync',
    app: 'The app',
  },
  tutorial: { step: 'Gesture {{step}} of {{total}}', skip: 'Skip', next: 'Next', finish: 'Got it' },
  gestures: {
    mark: { title: 'Tap the ring number', text: 'Marks a promising bird in orange.' },
    grey: { title: 'Double-tap the row', text: 'Greys out a bird that has left the flock.' },
    cock: { title: 'Swipe right', text: 'Records a youngster as a cock.' },
    hen: { title: 'Swipe left', text: 'Records a youngster as a hen.' },
    clear: { title: 'Press and hold', text: 'Clears a youngster’s sex.' },
  },
};
