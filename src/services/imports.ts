import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Files, LocalFile } from '@/platform/files';
import { usePlatform } from '@/platform/services';

import { buildUploadOptions } from './file-transfer';
import { createImport, type CreateImportData } from './generated';

export type ImportQuery = CreateImportData['query'];

export interface ImportRequest {
  file: LocalFile;
  query: ImportQuery;
  /** The columns that the user has chosen, by field name. An empty header leaves a field out. */
  mapping: Record<string, string>;
}

export function sendImport(
  files: Files,
  { file, query, mapping }: ImportRequest,
  onProgress?: (fraction: number) => void,
) {
  return createImport({
    query,
    ...buildUploadOptions(files, file, { column_mapping: JSON.stringify(mapping) }, onProgress),
  });
}

/** Dry-runs a request. The previous report stays on screen while a changed request is checked. */
export function useImportCheck(request: ImportRequest) {
  const { files } = usePlatform();
  return useQuery({
    queryKey: ['importCheck', request],
    queryFn: async () => (await sendImport(files, { ...request, query: { ...request.query, dry_run: true } })).data,
    placeholderData: keepPreviousData,
    // Each check uploads the file, so live updates must not repeat it.
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    meta: { isTransient: true },
  });
}
