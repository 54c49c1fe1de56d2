export const reports = {
  title: 'Print',
  printedOn: 'Pedigeon · {{date}}',
  pageNumber: 'Page {{page}} of {{total}}',
  registration: 'Reg. no. {{number}}',
  errors: {
    print: 'Printing did not work. Check the printer and the free space on your phone, and try again.',
    share: 'The PDF could not be shared. Check the free space on your phone and try again.',
  },
};
