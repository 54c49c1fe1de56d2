import sanitize from 'sanitize-filename';

/** A file that is read piece by piece, so that its size is known first and it never has to fit in memory. */
export interface Source {
  name: string;
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Writes a file piece by piece. */
export type Content = (write: (bytes: Uint8Array) => void) => Promise<void>;

export interface Files {
  /** Lets the user choose a file of any type, since apps label CSV and JSON in many ways. */
  pick(): Promise<Source | undefined>;
  /** Hands a new file to the user through the share sheet. */
  share(name: string, mimeType: string, content: Content): Promise<void>;
  /** The app's own folder of snapshots. A file appears there whole or not at all. */
  snapshots: {
    list(): Promise<Source[]>;
    write(name: string, content: Content): Promise<void>;
    remove(name: string): Promise<void>;
  };
}

const MAX_STEM = 100;

/** Builds a name that is valid on every file system and in an unescaped `file:` URI, from any `parts`. */
export const fileName = (parts: string[], extension: string): string =>
  `${sanitize(['Pedigeon', ...parts].join(' ').slice(0, MAX_STEM), { replacement: '-' }).replace(/[^\p{L}\p{N}().,_-]+/gu, '-')}.${extension}`;
