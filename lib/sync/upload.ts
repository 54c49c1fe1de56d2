import { chunk, compact } from 'es-toolkit';

import { cloudCopies } from '@/lib/loft/ledger';

import { CloudError, isCloudError, type CloudDocument } from './cloud';
import { saveDocuments, type Connection } from './connection';
import { serializeRecord } from './documents';
import { getCheckpoint, patchCheckpoint } from './ledgers';
import { isUnsent } from './outbox';

export const MAX_BATCH_SIZE = 250;
const MIN_BATCH_SIZE = 5;
const CONCURRENT_BATCHES = 4;
const RECENT_WRITE_ID_COUNT = 50;
/** Past this many rejected records in one upload, the server is assumed to refuse every write. */
const MAX_REJECTIONS = 20;

export function createUploader(connection: Connection, newId: () => string) {
  const { store, remote, outbox, sendRequest, setState } = connection;
  /** Record id to the `updatedAt` of the version that the server refused. */
  const rejectedVersions = new Map<string, string | undefined>();
  let batchSize = MAX_BATCH_SIZE;
  let rejectionCount = 0;

  const getLocalVersion = (id: string) => store.state.getState().loft.stored(id)?.updatedAt;
  const getCloudVersion = (id: string) => store.ledger(cloudCopies).get(id)?.updatedAt ?? null;
  const isRejected = (id: string) =>
    rejectedVersions.has(id) && rejectedVersions.get(id) === getLocalVersion(id);

  /** Logs the write before it is sent, because it can succeed without a reply. */
  async function prepareBatch(ids: readonly string[]): Promise<CloudDocument[]> {
    const writeId = newId();
    let documents: CloudDocument[] = [];
    await store.receive((loft) => {
      const records = compact(ids.map(loft.stored)).filter((record) => isUnsent(store, record));
      documents = records.map((record) =>
        serializeRecord(record, { writeId, baseUpdatedAt: getCloudVersion(record.id) }),
      );
      const firstUploads = records.filter(({ id }) => !store.ledger(cloudCopies).has(id));
      const recentWriteIds = [...getCheckpoint(store).recentWriteIds, writeId].slice(-RECENT_WRITE_ID_COUNT);
      return {
        ledgers: [
          ...firstUploads.map(({ id }) => cloudCopies.put({ id })),
          patchCheckpoint(store, { recentWriteIds }),
        ],
      };
    });
    return documents;
  }

  /** Merges the version that another device wrote first. If there is none, the record itself was refused. */
  async function handleRefusedDocument({ id, data }: CloudDocument) {
    const current = await sendRequest(() => remote.readDocument(id));
    if (current) await saveDocuments(connection, [current]);
    if (getCloudVersion(id) !== data.baseUpdatedAt) return uploadBatch([id]);

    rejectedVersions.set(id, String(data.updatedAt));
    outbox.moveToEnd(id);
    if (++rejectionCount > MAX_REJECTIONS) throw new CloudError('refused');
  }

  /** Bisects a refused batch, so that one record never blocks the others. */
  async function uploadBatch(ids: readonly string[]): Promise<void> {
    const documents = await prepareBatch(ids);
    const [firstDocument] = documents;
    if (!firstDocument) return;
    try {
      await sendRequest(() => remote.writeDocuments(documents));
    } catch (error) {
      if (isCloudError(error, 'timeout')) batchSize = Math.max(MIN_BATCH_SIZE, Math.floor(batchSize / 2));
      if (!isCloudError(error, 'refused')) throw error;
      if (documents.length === 1) return handleRefusedDocument(firstDocument);
      for (const half of chunk(ids, Math.ceil(ids.length / 2))) await uploadBatch(half);
      return;
    }
    batchSize = Math.min(MAX_BATCH_SIZE, batchSize + MIN_BATCH_SIZE);
    await saveDocuments(connection, documents);
  }

  return {
    /** Uploads the outbox, except rejected versions. Resolves to whether there was anything to upload. */
    async uploadOutbox(): Promise<boolean> {
      const queue = outbox.listIds().filter((id) => !isRejected(id));
      const totalCount = queue.length;
      const errors: unknown[] = [];
      let doneCount = 0;
      rejectionCount = 0;

      function reportProgress() {
        if (totalCount > batchSize) setState({ progress: { operation: 'upload', doneCount, totalCount } });
      }

      async function drainQueue() {
        while (queue.length > 0 && errors.length === 0) {
          const ids = queue.splice(0, batchSize);
          try {
            await uploadBatch(ids);
            doneCount += ids.length;
            reportProgress();
          } catch (error) {
            errors.push(error);
          }
        }
      }

      reportProgress();
      await Promise.all(Array.from({ length: CONCURRENT_BATCHES }, drainQueue));
      if (errors.length > 0) throw errors[0];

      setState({ rejectedCount: [...rejectedVersions.keys()].filter(outbox.has).filter(isRejected).length });
      return totalCount > 0;
    },
    clearRejections: () => rejectedVersions.clear(),
  };
}
