import { getFixturePath } from '@/test/support/spreadsheets';

import { importCommand } from './import-sheet';

const runImport = async (name) => JSON.parse(await importCommand.run(getFixturePath(name)));

afterEach(() => jest.restoreAllMocks());

test('sorts birds by year and ring', async () => {
  const birds = await runImport('loft-german-excel.csv');
  expect(birds.map(({ ring }) => ring)).toEqual([
    'D 9 22 TR 310',
    '3-12',
    '0047',
    'D 9 23 FC 12',
    '1E5',
    'D 9 24 AB 123',
    'D 9 24 AB 124',
  ]);
});

test('prints missing values as null', async () => {
  const [ancestor] = await runImport('pigeon-planner-v4.csv');
  expect(ancestor).toMatchObject({
    ring: 'NL 9900417',
    hatchDate: null,
    father: null,
    greyed: true,
    notes: null,
  });
});

test('prints row problems to standard error', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await runImport('problems.csv');
  expect(logError).toHaveBeenLastCalledWith('Row 8: The ring number is missing. [Row left out]');
});

test('refuses ambiguous dates and names the value', async () => {
  await expect(runImport('unclear-dates.csv')).rejects.toThrow(
    /Row 2.*04\/05\/2024.*4 May 2024 or 5 April 2024/,
  );
});
