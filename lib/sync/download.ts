import type { Cursor } from './cloud';
import { saveDocuments, type Connection } from './connection';
import { getCheckpoint } from './ledgers';

export const PAGE_SIZE = 500;
/** `syncedAt` is not commit order: a batch can become visible up to this long after its timestamp. */
export const OVERLAP_MS = 60_000;

export function createDownloader(connection: Connection) {
  const { store, remote, sendRequest, setState } = connection;
  /** The last document read. It can be ahead of the checkpoint's cursor, and is never saved. */
  let liveCursor: Cursor | undefined;

  /** Documents up to `stableUntilMicros` also advance the checkpoint, so that a download resumes. */
  async function readPages(stableUntilMicros: number) {
    let doneCount = 0;
    let totalCount: number | undefined;
    for (;;) {
      const { documents, endCursor } = await sendRequest(() => remote.readPage(liveCursor, PAGE_SIZE));
      if (!endCursor) return;
      const isStable = endCursor.syncedAtMicros <= stableUntilMicros;
      await saveDocuments(connection, documents, isStable ? endCursor : undefined);
      liveCursor = endCursor;
      if (documents.length < PAGE_SIZE) return;

      doneCount += documents.length;
      totalCount ??= doneCount + (await sendRequest(() => remote.countDocuments(endCursor)));
      setState({
        progress: { operation: 'download', doneCount, totalCount: Math.max(doneCount, totalCount) },
      });
    }
  }

  return {
    /** Reads everything after the checkpoint, including batches that were committed late. */
    async catchUp(serverTimeMs: number) {
      const stableUntilMicros = (serverTimeMs - OVERLAP_MS) * 1000;
      liveCursor = getCheckpoint(store).cursor;
      await readPages(stableUntilMicros);
      await saveDocuments(connection, [], { syncedAtMicros: stableUntilMicros });
    },
    /** Reads only what follows the last document read. The next `catchUp` finds what this skips. */
    downloadLatest: () => readPages(-Infinity),
    isAheadOfCheckpoint: () =>
      (liveCursor?.syncedAtMicros ?? 0) > (getCheckpoint(store).cursor?.syncedAtMicros ?? 0),
  };
}
