export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  /** Rejects with `NotTextError` for bytes that are not UTF-8. A file is read once. */
  readText(): Promise<string>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Opens the share sheet; false when the user cancels, and `unknown` when the phone cannot tell. */
  share(file: OutgoingFile): Promise<boolean | 'unknown'>;
  /** Opens "Save as"; false when the user cancels. */
  save(file: OutgoingFile): Promise<boolean>;
}

export const MAX_FILE_MEGABYTES = 64;

export const isOversized = ({ size }: Pick<PickedFile, 'size'>): boolean => size > MAX_FILE_MEGABYTES * 1024 * 1024;

export class NotTextError extends Error {}

/** Strict, so that a file in another encoding is refused and never read with its accents lost. Drops a BOM. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new NotTextError('The file is not UTF-8 text.');
  }
}
