import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { loadServerFile, type ServerFile } from '@/hooks/use-file-actions';
import { usePlatform } from '@/platform/services';

import { type Document, downloadDocument, type ListDocumentsData } from './generated';
import { listDocumentRevisionsOptions, listDocumentsInfiniteOptions } from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';

export type DocumentFile = Pick<Document, 'id' | 'file_name' | 'content_type'>;

export function useDocuments(filter: ListDocumentsData['query']) {
  return usePagedQuery(listDocumentsInfiniteOptions({ query: filter }));
}

/** Returns revision `id` as `shown`, with all revisions of its document, newest first. */
export function useRevisions(id: string) {
  return useQuery({
    ...listDocumentRevisionsOptions({ path: { id } }),
    // Every revision has the same history, so choosing another one shows it at once.
    placeholderData: keepPreviousData,
    select: ({ data: revisions }) => {
      const [current] = revisions;
      if (!current) throw new Error(`document ${id} has no revision`);
      return { revisions, current, shown: revisions.find((revision) => revision.id === id) ?? current };
    },
  });
}

export const isImage = ({ content_type }: DocumentFile): boolean => content_type.startsWith('image/');

export const isPdf = ({ content_type }: DocumentFile): boolean => content_type === 'application/pdf';

export const describeDocumentFile = ({ id, file_name, content_type }: DocumentFile): ServerFile => ({
  name: file_name,
  mimeType: content_type,
  immutableKey: id,
  download: (options) => downloadDocument({ path: { id }, ...options }),
});

/** Downloads a revision's file unless the phone has it. */
export function useDocumentFile(document: DocumentFile, isEnabled = true) {
  const { files } = usePlatform();
  return useQuery({
    queryKey: ['documentFile', document.id],
    queryFn: () => loadServerFile(files, describeDocumentFile(document)),
    enabled: isEnabled,
    // The system can delete a download, so its uri is not stored.
    meta: { isTransient: true },
  });
}
