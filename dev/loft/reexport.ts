import { wordingIn } from '@/lib/text/wording';
import { selectNewerRecords } from '@/lib/transfer/apply-import';
import { readImportFile } from '@/lib/transfer/read-import-file';
import { openTestLoft } from '@/test/support/test-loft';

import { readSourceFile, type Command } from './command';
import { formatExport } from './export-text';

/** Takes an export or a backup. The output keeps the file's `exportedAt`, so that it is reproducible. */
export const reexportCommand: Command = {
  parameters: ['FILE'],
  async run(path) {
    const file = await readImportFile(await readSourceFile(path), wordingIn('en'));
    const { store, storage } = await openTestLoft();
    await store.commit((loft) => selectNewerRecords(loft, file), { imported: 'asFiled' });
    const reopened = await openTestLoft({ storage: storage.restarted() });
    return formatExport({ ...file, records: reopened.loft.everything() });
  },
};
