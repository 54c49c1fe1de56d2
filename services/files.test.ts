import { randomUUID } from 'node:crypto';

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { media } from '@/dev/media';

import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const streamTexts =
  (...texts) =>
  async (write) =>
    texts.forEach((text) => write(new TextEncoder().encode(text)));

async function streamThenFail(write) {
  write(Uint8Array.of(1));
  throw new Error('disk full');
}

const readText = async (source, offset = 0, length = source.size) =>
  Buffer.from(await source.read(offset, length)).toString();

function createCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

function mockPickedFile(file, name = file.name) {
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri, name }] });
}

beforeEach(() => {
  jest.clearAllMocks();
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});

describe('pick', () => {
  test('resolves to undefined when the user cancels', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await files.pick()).toBeUndefined();
  });

  test('gives the original name and the size', async () => {
    mockPickedFile(createCacheFile(randomUUID(), 'abcdef'), 'loft.json');
    expect(await files.pick()).toMatchObject({ name: 'loft.json', size: 6 });
  });

  test('reads a range, clamped to the end of the file', async () => {
    mockPickedFile(createCacheFile(randomUUID(), 'abcdef'));
    expect(await readText(await files.pick(), 4, 100)).toBe('ef');
  });

  test('deletes the cached copy of the previous file', async () => {
    mockPickedFile(createCacheFile('first', 'a'));
    await files.pick();
    mockPickedFile(createCacheFile('second', 'b'));
    await files.pick();
    expect(Paths.cache.list().map(({ name }) => name)).toEqual(['second']);
  });
});

describe('share', () => {
  test('passes the complete file to the share sheet', async () => {
    await files.share('loft.json', 'application/json', streamTexts('{', '}'));
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/loft\.json$/), {
      mimeType: 'application/json',
      dialogTitle: 'loft.json',
    });
    expect(await new File(shareAsync.mock.calls[0][0]).text()).toBe('{}');
  });

  test('neither shares nor keeps a partial file', async () => {
    await expect(files.share('loft.zip', 'application/zip', streamThenFail)).rejects.toThrow('disk full');
    expect(shareAsync).not.toHaveBeenCalled();
    expect(new Directory(Paths.cache, 'outgoing').list()).toEqual([]);
  });
});

describe('snapshots', () => {
  test('a failed write keeps the previous content', async () => {
    await files.snapshots.write('1.json', streamTexts('old'));
    await expect(files.snapshots.write('1.json', streamThenFail)).rejects.toThrow('disk full');
    const [snapshot] = await files.snapshots.list();
    expect(await readText(snapshot)).toBe('old');
  });

  test('remove deletes only the named file', async () => {
    await files.snapshots.write('1.json', streamTexts('a'));
    await files.snapshots.write('2.json', streamTexts('b'));
    await files.snapshots.remove('1.json');
    expect((await files.snapshots.list()).map(({ name }) => name)).toEqual(['2.json']);
  });
});

describe('the local MediaStore', () => {
  test('save copies the file and returns a path relative to the document directory', async () => {
    const { localUri } = await media.save(createCacheFile('scaled.jpg', 'jpeg').uri);
    expect(localUri).toMatch(/^photos\/[\w-]+\.jpg$/);
    expect(await new File(Paths.document, localUri).text()).toBe('jpeg');
  });

  test('readBytes returns what writeBytes stored', async () => {
    await media.writeBytes('photos/a.jpg', Uint8Array.of(1, 2));
    expect([...(await media.readBytes('photos/a.jpg'))]).toEqual([1, 2]);
  });

  test('get resolves to undefined after remove', async () => {
    await media.writeBytes('photos/a.jpg', Uint8Array.of(1));
    expect(await media.get('photos/a.jpg')).toBe(new File(Paths.document, 'photos/a.jpg').uri);
    await media.remove('photos/a.jpg');
    expect(await media.get('photos/a.jpg')).toBeUndefined();
  });

  test.each(['get', 'remove', 'readBytes', 'writeBytes'])(
    '%s rejects a path outside the photo directory',
    (method) =>
      expect(media[method]('photos/../snapshots/1.json', Uint8Array.of(1))).rejects.toThrow(
        /must name a file/,
      ),
  );
});
