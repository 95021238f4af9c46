export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  /** UTF-8. May reject for bytes that are not text. */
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
  /** Opens the share sheet; false when the user cancels. */
  share(file: OutgoingFile): Promise<boolean>;
  /** Opens "Save as"; false when the user cancels. */
  save(file: OutgoingFile): Promise<boolean>;
}

export const MAX_FILE_MEGABYTES = 64;

export const isOversized = (file: PickedFile): boolean => file.size > MAX_FILE_MEGABYTES * 1024 * 1024;
