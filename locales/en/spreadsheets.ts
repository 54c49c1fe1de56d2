export const spreadsheets = {
  title: 'Spreadsheets',
  errors: {
    empty: 'This file is empty. Save your list again and choose the new file.',
    unreadable: 'This file is not a spreadsheet, or it is damaged. Choose an Excel or CSV file.',
    encrypted: 'This workbook has a password. Save a copy without it and choose that.',
    fileTooLarge: 'This file is larger than {{limit}} MB. Save the list of birds alone, without pictures.',
    unbalancedQuote:
      'Row {{row}} has a quotation mark (") without its partner. Correct it and choose the file again.',
  },
};
