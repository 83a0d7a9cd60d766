import type { ScreenTable } from '@/navigation/screen-table';
import type { RecordType } from '@/services/generated';

import { DocumentImageScreen } from './document-image-screen';
import { DocumentScreen } from './document-screen';
import { DocumentsScreen, RecordDocumentsScreen } from './documents-screen';

export type DocumentsRoutes = {
  Documents: undefined;
  Document: { id: string };
  DocumentImage: { id: string; name: string; title: string };
  RecordDocuments: { refType: RecordType; refId: string };
};

export const documentsScreens: ScreenTable<DocumentsRoutes> = {
  Documents: { getComponent: () => DocumentsScreen, hasTabBar: true },
  Document: { getComponent: () => DocumentScreen },
  DocumentImage: { getComponent: () => DocumentImageScreen },
  RecordDocuments: { getComponent: () => RecordDocumentsScreen },
};
