import { decodeText, type Files, type OutgoingFile, type PickedFile } from '../../src/services/files';

const asPicked = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  readText: async () => decodeText(new Uint8Array(await file.arrayBuffer())),
});

function chooseFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise<PickedFile | null>((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? asPicked(file) : null);
    };
    input.click();
  }).finally(() => input.remove());
}

async function download({ name, mimeType, text }: OutgoingFile): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return true;
}

export const browserFiles: Files = { pick: chooseFile, share: download, save: download };
