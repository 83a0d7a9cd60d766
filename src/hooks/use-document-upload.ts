import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraDeniedError } from '@/platform/file-picker';
import type { LocalFile } from '@/platform/files';
import { usePlatform } from '@/platform/services';
import { buildUploadOptions } from '@/services/file-transfer';
import { type Document, type DocumentUpload, uploadDocument } from '@/services/generated';
import { showErrorToast, useCommand } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

const MAX_FILE_BYTES = 50 * 1024 * 1024;

export type FileSource = 'takePhoto' | 'pickPhoto' | 'pickFile';
export type UploadFields = Omit<DocumentUpload, 'file'>;

/** Returns a function that lets the user choose a file. It says why, and returns undefined, if there is none to send. */
export function usePickFile(): (source: FileSource) => Promise<LocalFile | undefined> {
  const { t } = useTranslation();
  const { camera, filePicker } = usePlatform();
  const explainFailure = (error: unknown) => {
    if (!(error instanceof CameraDeniedError)) return showErrorToast(error);
    const action = { label: t('scan.openSettings'), onPress: () => void camera.openSettings() };
    showToast({ message: t('scan.deniedTitle'), isError: true, action });
  };
  return async (source) => {
    const file = await filePicker[source]().catch(explainFailure);
    if (!file) return undefined;
    const { sizeBytes = 1 } = file;
    if (sizeBytes > 0 && sizeBytes <= MAX_FILE_BYTES) return file;
    showToast({ message: t(sizeBytes === 0 ? 'documents.emptyFile' : 'documents.tooLarge'), isError: true });
    return undefined;
  };
}

interface UploadCallbacks {
  onSuccess?: (document: Document, input: { file: LocalFile }) => void;
  /** Replaces the default, which shows the error in a toast. */
  onError?: (error: unknown) => void;
}

/** Uploads a file as a new document or as the next revision. Progress runs from 0 to 1. */
export function useDocumentUpload(callbacks?: UploadCallbacks) {
  const { files } = usePlatform();
  const [progress, setProgress] = useState(0);
  const command = useCommand(({ file, ...fields }: UploadFields & { file: LocalFile }) => {
    setProgress(0);
    return uploadDocument(buildUploadOptions(files, file, fields, setProgress));
  }, callbacks);
  return { ...command, progress };
}
