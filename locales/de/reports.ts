import type * as en from '../en/reports';

export const reports: typeof en.reports = {
  title: 'Drucken',
  printedOn: 'Pedigeon · {{date}}',
  pageNumber: 'Seite {{page}} von {{total}}',
  registration: 'Reg.-Nr. {{number}}',
  errors: {
    print:
      'Das Drucken hat nicht geklappt. Prüfen Sie den Drucker und den freien Speicher Ihres Telefons und versuchen Sie es noch einmal.',
    share:
      'Das PDF ließ sich nicht teilen. Prüfen Sie den freien Speicher Ihres Telefons und versuchen Sie es noch einmal.',
  },
};
