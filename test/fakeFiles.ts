import { decodeText, type OutgoingFile, type PickedFile } from '../src/services/files';

/** A picked file that holds this text or these bytes. */
export function aFile(content: string | Uint8Array, name = 'backup.json'): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, size: bytes.length, readText: async () => decodeText(bytes) };
}

/** Set `toPick` to what the user chooses, and `isCancelling` to have them close the share sheet or "Save as". */
export function createFakeFiles() {
  const handOver = async (file: OutgoingFile) => {
    if (!files.isCancelling) {
      files.handedOver.push(file);
    }
    return !files.isCancelling;
  };
  const files = {
    toPick: null as PickedFile | null,
    isCancelling: false,
    handedOver: [] as OutgoingFile[],
    pick: async () => files.toPick,
    share: handOver,
    save: handOver,
  };
  return files;
}
