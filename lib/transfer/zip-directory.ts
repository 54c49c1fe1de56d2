import { Refusal } from '@/lib/text/message';

import type { Source } from './files';
import { BYTES_PER_MEGABYTE } from './limits';

// fflate's streaming reader finds the end of an entry by scanning for a signature, which also occurs in
// JPEG data, and its other readers need the whole archive in memory. So the central directory is read
// here. Signatures and field offsets are those of the ZIP format.
const END_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const END_BYTES = 22;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_BYTES = 56;
const CENTRAL_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_EXTRA_ID = 1;
/** In a 32-bit field, means that the value is in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const MAX_DIRECTORY_BYTES = 64 * BYTES_PER_MEGABYTE;

export interface ZipEntry {
  path: string;
  compressionMethod: number;
  crc: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

export const createDamagedZipRefusal = () => new Refusal('transfer.errors.damagedBackup');

/** Reads little-endian integers. An offset outside `bytes` throws a `RangeError`. */
function createFieldReader(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const getUint16 = (offset: number) => view.getUint16(offset, true);
  const getUint32 = (offset: number) => view.getUint32(offset, true);
  const getUint64 = (offset: number) => getUint32(offset) + getUint32(offset + 4) * 2 ** 32;
  return { bytes, getUint16, getUint32, getUint64 };
}

async function readFields(archive: Source, offset: number, length: number) {
  if (offset + length > archive.size) throw createDamagedZipRefusal();
  return createFieldReader(await archive.read(offset, length));
}

async function locateDirectory(archive: Source): Promise<{ offset: number; length: number }> {
  const tailLength = Math.min(archive.size, ZIP64_LOCATOR_BYTES + END_BYTES + MAX_COMMENT_BYTES);
  const tail = await readFields(archive, archive.size - tailLength, tailLength);
  let endOffset = tailLength - END_BYTES;
  while (endOffset >= 0 && tail.getUint32(endOffset) !== END_SIGNATURE) endOffset -= 1;
  if (endOffset < 0) throw createDamagedZipRefusal();

  const locatorOffset = endOffset - ZIP64_LOCATOR_BYTES;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset) !== ZIP64_LOCATOR_SIGNATURE)
    return { length: tail.getUint32(endOffset + 12), offset: tail.getUint32(endOffset + 16) };
  const zip64End = await readFields(archive, tail.getUint64(locatorOffset + 8), ZIP64_END_BYTES);
  return { length: zip64End.getUint64(40), offset: zip64End.getUint64(48) };
}

function applyZip64Extra(entry: ZipEntry, extraBytes: Uint8Array): void {
  const markedFields = (['size', 'compressedSize', 'headerOffset'] as const).filter(
    (field) => entry[field] === ZIP64_MARKER,
  );
  if (!markedFields.length) return;
  const extra = createFieldReader(extraBytes);
  let offset = 0;
  while (extra.getUint16(offset) !== ZIP64_EXTRA_ID) offset += 4 + extra.getUint16(offset + 2);
  for (const [index, field] of markedFields.entries()) entry[field] = extra.getUint64(offset + 4 + 8 * index);
}

function parseDirectory(directory: ReturnType<typeof createFieldReader>): ZipEntry[] {
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < directory.bytes.length) {
    if (directory.getUint32(offset) !== CENTRAL_HEADER_SIGNATURE) throw createDamagedZipRefusal();
    const pathStart = offset + CENTRAL_HEADER_BYTES;
    const extraStart = pathStart + directory.getUint16(offset + 28);
    const commentStart = extraStart + directory.getUint16(offset + 30);
    const entry = {
      path: decoder.decode(directory.bytes.subarray(pathStart, extraStart)),
      compressionMethod: directory.getUint16(offset + 10),
      crc: directory.getUint32(offset + 16),
      compressedSize: directory.getUint32(offset + 20),
      size: directory.getUint32(offset + 24),
      headerOffset: directory.getUint32(offset + 42),
    };
    applyZip64Extra(entry, directory.bytes.subarray(extraStart, commentStart));
    entries.push(entry);
    offset = commentStart + directory.getUint16(offset + 32);
  }
  return entries;
}

/** Reads only the end of `archive`, so a truncated file is refused at once, whatever its size. */
export async function listZipEntries(archive: Source): Promise<ZipEntry[]> {
  const { offset, length } = await locateDirectory(archive);
  if (length > MAX_DIRECTORY_BYTES) throw createDamagedZipRefusal();
  const directory = await readFields(archive, offset, length);
  try {
    return parseDirectory(directory);
  } catch (error) {
    throw error instanceof RangeError ? createDamagedZipRefusal() : error;
  }
}

/** Resolves to the entry's data as it is stored, which may be compressed. */
export async function openZipEntryData(archive: Source, entry: ZipEntry): Promise<Source> {
  const header = await readFields(archive, entry.headerOffset, LOCAL_HEADER_BYTES);
  const dataOffset = entry.headerOffset + LOCAL_HEADER_BYTES + header.getUint16(26) + header.getUint16(28);
  return {
    name: entry.path,
    size: entry.compressedSize,
    read: async (offset, length) => (await readFields(archive, dataOffset + offset, length)).bytes,
  };
}
