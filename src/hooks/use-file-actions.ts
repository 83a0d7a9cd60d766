import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { DownloadTarget, Files, LocalFile } from '@/platform/files';
import { usePlatform } from '@/platform/services';
import { type Download, downloadContent } from '@/services/file-transfer';
import { showErrorToast } from '@/services/use-command';

export interface ServerFile {
  /** With its extension. */
  name: string;
  /** The default is application/pdf. */
  mimeType?: string;
  /** Identifies content that never changes, which is then downloaded only once. */
  immutableKey?: string;
  download: Download;
}

export async function loadServerFile(files: Files, file: ServerFile): Promise<LocalFile> {
  const { name, mimeType = 'application/pdf', immutableKey: key = randomUUID() } = file;
  const target: DownloadTarget = { key, name, mimeType };
  return files.findDownload(target) ?? files.saveDownload(target, await downloadContent(file.download));
}

/** Downloads a file from the server and hands it to the system's print or share dialog. */
export function useFileActions(file: ServerFile) {
  const { files } = usePlatform();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (action: 'print' | 'share') => files[action](await loadServerFile(files, file)),
    onError: showErrorToast,
  });
  return {
    print: () => mutate('print'),
    share: () => mutate('share'),
    isPrinting: isPending && variables === 'print',
    isSharing: isPending && variables === 'share',
  };
}
