import { useAppNavigation } from '@/navigation/hooks';
import { describeDocumentFile, isImage, isPdf } from '@/services/documents';
import type { Document } from '@/services/generated';

import { useFileActions } from './use-file-actions';

/** Opens an image in the app, a PDF in the system's preview, and any other file in an app that the user chooses. */
export function useOpenDocument(document: Document) {
  const navigation = useAppNavigation();
  const { print, share, isPrinting, isSharing } = useFileActions(describeDocumentFile(document));
  const open = () => {
    if (isImage(document))
      navigation.push('DocumentImage', { id: document.id, name: document.file_name, title: document.title });
    else if (isPdf(document)) print();
    else share();
  };
  return { open, isOpening: isPrinting || isSharing };
}
