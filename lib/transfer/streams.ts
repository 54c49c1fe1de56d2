import { breathe, type OnProgress } from '@/lib/time/slices';

import type { Content, Source } from './files';

const DEFAULT_CHUNK_BYTES = 256 * 1024;

/** Streams `source` in chunks, yielding to the event loop between them. */
export const streamSource =
  (source: Source, onProgress?: OnProgress, chunkBytes = DEFAULT_CHUNK_BYTES): Content =>
  async (write) => {
    for (let offset = 0; offset < source.size; offset += chunkBytes) {
      if (offset > 0) await breathe();
      const length = Math.min(chunkBytes, source.size - offset);
      write(await source.read(offset, length));
      onProgress?.((offset + length) / source.size);
    }
  };

/** Collects `content`, which must be `byteCount` bytes long, in one array. */
export async function collectBytes(content: Content, byteCount: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  await content((chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  return bytes;
}
