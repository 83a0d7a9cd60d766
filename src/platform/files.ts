import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import get from 'lodash/get';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes?: number;
}

/** Names a download. Files with different keys can have the same name. */
export interface DownloadTarget {
  key: string;
  name: string;
  mimeType: string;
}

export interface Files {
  saveDownload(target: DownloadTarget, content: ArrayBuffer): LocalFile;
  findDownload(target: DownloadTarget): LocalFile | undefined;
  clearDownloads(): void;
  /** Adds a file to the body of an upload. */
  appendFile(form: FormData, fieldName: string, file: LocalFile): void;
  share(file: LocalFile): Promise<void>;
  /** Opens the system's preview of a PDF, from which the user prints it. */
  print(file: LocalFile): Promise<void>;
}

const IOS_PRINT_CANCELLED = 'ERR_PRINT_INCOMPLETE';

const getDownloadDirectory = () => new Directory(Paths.cache, 'downloads');

const locateDownload = ({ key, name }: DownloadTarget) =>
  new File(getDownloadDirectory(), key, name.replace(/[\\/:*?"<>|#%]/g, '-'));

export const deviceFiles: Files = {
  saveDownload(target, content) {
    const file = locateDownload(target);
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(content));
    return { ...target, uri: file.uri };
  },
  findDownload(target) {
    const file = locateDownload(target);
    return file.exists && file.size > 0 ? { ...target, uri: file.uri } : undefined;
  },
  clearDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
  appendFile(form, fieldName, { uri, name, mimeType }) {
    // React Native streams a part with a uri from disk. Android rejects a part without a type.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },
  share: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
  async print({ uri }) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (get(error, 'code') !== IOS_PRINT_CANCELLED) throw error;
    }
  },
};
