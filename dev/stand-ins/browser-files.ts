import type { FilePicker } from '@/platform/file-picker';
import type { Files, LocalFile } from '@/platform/files';

const blobsByUri = new Map<string, Blob>();
const downloadsByKey = new Map<string, LocalFile>();

function registerBlob(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return { uri, name, mimeType: blob.type || 'application/octet-stream', sizeBytes: blob.size };
}

function saveToDisk({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return Promise.resolve();
}

function chooseFile(mimeTypes: string[] = []): Promise<LocalFile | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: mimeTypes.join(',') });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file && registerBlob(file, file.name));
    };
    input.click();
  });
}

/** Sharing and printing download the file. */
export const browserFiles: Files = {
  saveDownload({ key, name, mimeType }, content) {
    const file = registerBlob(new Blob([content], { type: mimeType }), name);
    downloadsByKey.set(key, file);
    return file;
  },
  findDownload: ({ key }) => downloadsByKey.get(key),
  clearDownloads: () => downloadsByKey.clear(),
  appendFile: (form, fieldName, { uri, name }) => form.append(fieldName, blobsByUri.get(uri) ?? new Blob(), name),
  share: saveToDisk,
  print: saveToDisk,
};

export const browserFilePicker: FilePicker = {
  pickFile: chooseFile,
  takePhoto: () => chooseFile(['image/*']),
  pickPhoto: () => chooseFile(['image/*']),
};
