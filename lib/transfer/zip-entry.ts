import { noop } from 'es-toolkit';
import { UnzipInflate, UnzipPassThrough, ZipPassThrough } from 'fflate';

import type { OnProgress } from '@/lib/time/slices';

import type { Content, Source } from './files';
import { streamSource } from './streams';
import { createDamagedZipRefusal, openZipEntryData, type ZipEntry } from './zip-directory';

/** Deflate expands up to a thousandfold, so its input is read in small chunks. */
const DEFLATED_CHUNK_BYTES = 32 * 1024;

/** Streams the decompressed entry. Rejects if its size or CRC-32 differs from the central directory. */
export const streamZipEntry =
  (archive: Source, entry: ZipEntry, onProgress?: OnProgress): Content =>
  async (write) => {
    // fflate's readers verify no checksum, but this writer computes `crc` and `size` of what it is given.
    const checksum = new ZipPassThrough(entry.path);
    checksum.ondata = noop;

    const isDeflated = entry.compressionMethod === UnzipInflate.compression;
    const decoder = isDeflated ? new UnzipInflate() : new UnzipPassThrough();
    const decodedChunks: Uint8Array[] = [];
    decoder.ondata = (error, chunk) => {
      if (error) throw createDamagedZipRefusal();
      decodedChunks.push(chunk);
    };

    function decodeChunk(input: Uint8Array, isFinal = false) {
      decoder.push(input, isFinal);
      for (const chunk of decodedChunks.splice(0)) {
        checksum.push(chunk);
        if (checksum.size > entry.size) throw createDamagedZipRefusal();
        write(chunk);
      }
    }

    const data = await openZipEntryData(archive, entry);
    await streamSource(data, onProgress, isDeflated ? DEFLATED_CHUNK_BYTES : undefined)(decodeChunk);
    decodeChunk(new Uint8Array(), true);
    checksum.push(new Uint8Array(), true);
    // fflate returns the CRC as a signed integer.
    if (checksum.size !== entry.size || checksum.crc >>> 0 !== entry.crc) throw createDamagedZipRefusal();
  };
