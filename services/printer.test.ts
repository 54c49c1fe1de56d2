import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printer } from './printer';

const mockMove = jest.fn();

jest.mock('expo-print', () => ({
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/uuid.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ move: async (destination) => mockMove(uri, destination.uri) })),
}));
jest.mock('./files', () => ({ outgoingFile: (name) => ({ uri: `file:///cache/outgoing/${name}` }) }));

const LANDSCAPE_DOCUMENT = {
  html: '<p>A 1</p>',
  fileName: 'Pedigree.pdf',
  pageSize: { width: 842, height: 595 },
};
const OUTPUT_URI = 'file:///cache/outgoing/Pedigree.pdf';
const createCodedError = (code) => Object.assign(new Error(code), { code });

beforeEach(() => jest.clearAllMocks());

test('renders at the page size, independent of the system font scale', async () => {
  await printer.sharePdf(LANDSCAPE_DOCUMENT);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>A 1</p>',
    width: 842,
    height: 595,
    textZoom: 100,
  });
});

test('shares the PDF under the document’s file name', async () => {
  await printer.sharePdf(LANDSCAPE_DOCUMENT);
  expect(mockMove).toHaveBeenCalledWith('file:///cache/Print/uuid.pdf', OUTPUT_URI);
  expect(shareAsync).toHaveBeenCalledWith(OUTPUT_URI, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
});

test.each([
  ['landscape', { width: 842, height: 595 }],
  ['portrait', { width: 595, height: 842 }],
])('prints the PDF in %s orientation', async (orientation, pageSize) => {
  await printer.print({ ...LANDSCAPE_DOCUMENT, pageSize });
  expect(printAsync).toHaveBeenCalledWith({ uri: OUTPUT_URI, orientation });
});

test('prints a confidential document without writing a file', async () => {
  await printer.print({ ...LANDSCAPE_DOCUMENT, isConfidential: true });
  expect(printToFileAsync).not.toHaveBeenCalled();
  expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>A 1</p>' }));
});

test('closing the print sheet is not an error', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));
  await expect(printer.print(LANDSCAPE_DOCUMENT)).resolves.toBeUndefined();
});

test('a failed print job rejects with a refusal', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));
  await expect(printer.print(LANDSCAPE_DOCUMENT)).rejects.toMatchObject({ key: 'reports.errors.print' });
});

test('a PDF that cannot be saved rejects with a refusal', async () => {
  printToFileAsync.mockRejectedValueOnce(createCodedError('ERR_PDF_SAVING'));
  await expect(printer.sharePdf(LANDSCAPE_DOCUMENT)).rejects.toMatchObject({ key: 'reports.errors.share' });
});
