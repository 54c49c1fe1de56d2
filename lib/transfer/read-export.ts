import { FORMAT_VERSION } from '@/lib/records/fields';
import { inWordsOf } from '@/lib/text/issues';
import { Refusal } from '@/lib/text/message';
import type { Wording } from '@/lib/text/wording';
import { progressBetween, type OnProgress } from '@/lib/time/slices';

import { createChunkedJsonParser } from './chunked-json';
import { APP_ID, exportEnvelopeSchema, exportSignatureSchema, type LoftExport } from './export-format';
import type { Content, Source } from './files';
import { BYTES_PER_MEGABYTE, MAX_EXPORT_BYTES, MAX_RECORD_COUNT } from './limits';
import { streamSource } from './streams';
import { getFirstFieldError, validateRecords } from './validate-records';

/** The JSON of an export, as a file of its own or inside a backup. */
interface ExportStream {
  size: number;
  open(onProgress: OnProgress): Content;
}

async function parseJson(content: Content, wording: Wording): Promise<unknown> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = createChunkedJsonParser();
  let hasAppId = false;

  function decodeChunk(bytes: Uint8Array): string {
    try {
      return decoder.decode(bytes, { stream: true });
    } catch {
      throw new Refusal('transfer.errors.notUtf8');
    }
  }

  try {
    await content((bytes) => {
      const text = decodeChunk(bytes);
      hasAppId ||= text.includes(`"${APP_ID}"`);
      parser.pushText(text);
      if (parser.getItemCount() > MAX_RECORD_COUNT)
        throw new Refusal('transfer.errors.tooManyRecords', { limit: wording.number(MAX_RECORD_COUNT) });
    });
    return parser.finishParsing();
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    if (!hasAppId) throw new Refusal('transfer.errors.foreignFile');
    if (!parser.isInsideItem()) throw new Refusal('transfer.errors.invalidJson');
    throw new Refusal('transfer.errors.invalidRecordJson', { position: parser.getItemCount() + 1 });
  }
}

/** The version is checked first, because a newer format may change all the other fields. */
function validateEnvelope(json: unknown, { t }: Wording) {
  if (!exportSignatureSchema.pick({ app: true }).safeParse(json).success)
    throw new Refusal('transfer.errors.foreignFile');
  const signature = exportSignatureSchema.safeParse(json).data;
  if (signature && signature.formatVersion > FORMAT_VERSION) throw new Refusal('transfer.errors.newerFormat');
  const envelope = exportEnvelopeSchema.safeParse(json, inWordsOf(t));
  if (!envelope.success)
    throw new Refusal('transfer.errors.invalidHeader', { ...getFirstFieldError(envelope.error) });
  return envelope.data;
}

export async function readExportStream(
  stream: ExportStream,
  wording: Wording,
  onProgress?: OnProgress,
): Promise<LoftExport> {
  if (stream.size > MAX_EXPORT_BYTES)
    throw new Refusal('transfer.errors.exportTooLarge', { limit: MAX_EXPORT_BYTES / BYTES_PER_MEGABYTE });
  const json = await parseJson(stream.open(progressBetween(onProgress, 0, 0.7)), wording);
  const { exportedAt, incomplete, records: rawRecords } = validateEnvelope(json, wording);
  const records = await validateRecords(rawRecords, wording, progressBetween(onProgress, 0.7, 1));
  return { exportedAt, incomplete, records };
}

/** Parses and validates a JSON export. Rejects with a `Refusal` for the first error. */
export const readExport = (source: Source, wording: Wording, onProgress?: OnProgress): Promise<LoftExport> =>
  readExportStream(
    { size: source.size, open: (onReadProgress) => streamSource(source, onReadProgress) },
    wording,
    onProgress,
  );
