export const health = {
  title: 'Health',
  add: 'Add health entry',
  new: 'New health entry',
  edit: 'Edit health entry',
  count_one: '{{count}} entry',
  count_other: '{{count}} entries',
  batchNumber: 'Batch {{batch}}',
  wholeFlock: 'Whole flock',
  onlyThisBird:
    'A change here is for this bird alone. To change the entry for all {{count}} birds, open More, Health.',
  kinds: { vaccination: 'Vaccination', treatment: 'Treatment', observation: 'Observation' },
  fields: { birds: 'Birds', kind: 'Kind', product: 'Product', dose: 'Dose', batch: 'Batch number' },
  empty: {
    title: 'No health entries yet',
    text: 'Record a vaccination, treatment or observation, for one bird or for the whole flock at once.',
    birdText: 'Vaccinations, treatments and observations of this bird appear here.',
    showAll: 'Show all entries',
  },
  absent: {
    title_one: 'Leave out {{count}} bird?',
    title_other: 'Leave out {{count}} birds?',
    body_one: '{{ring}} had not yet hatched or arrived on that day.',
    body_other: '{{count}} of these birds, such as {{ring}}, had not yet hatched or arrived on that day.',
    agree: 'Save for the others',
  },
  delete: {
    title: 'Delete this health entry?',
    birds: 'It is deleted for all {{count}} birds.',
  },
  errors: {
    noBirds: 'Choose at least one bird.',
    noObservation: 'Write down what you saw.',
    beforeHatch: '{{ring}} had not yet hatched on this day.',
  },
};

export const birdSelection = {
  selectAll: 'Select all ({{count}})',
  deselectAll: 'Deselect all ({{count}})',
  confirm_one: 'Done: {{count}} bird',
  confirm_other: 'Done: {{count}} birds',
};
