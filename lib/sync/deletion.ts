import type { Cursor } from './cloud';
import type { Connection } from './connection';
import { MAX_BATCH_SIZE } from './upload';

/** Deletes every record document. The marker is written first, so that no device can upload them again. */
export async function deleteAllDocuments({
  remote,
  sendRequest,
  setState,
}: Pick<Connection, 'remote' | 'sendRequest' | 'setState'>): Promise<void> {
  await sendRequest(() => remote.writeDeletionMarker());
  const totalCount = await sendRequest(() => remote.countDocuments(undefined));
  let doneCount = 0;
  let cursor: Cursor | undefined;
  for (;;) {
    setState({ progress: { operation: 'delete', doneCount, totalCount: Math.max(doneCount, totalCount) } });
    const { documents, endCursor } = await sendRequest(() => remote.readPage(cursor, MAX_BATCH_SIZE));
    // Only an empty first page ends the loop, because a late commit can appear before the cursor.
    if (!endCursor && !cursor) return;
    if (endCursor) await sendRequest(() => remote.deleteDocuments(documents.map(({ id }) => id)));
    doneCount += documents.length;
    cursor = endCursor;
  }
}
