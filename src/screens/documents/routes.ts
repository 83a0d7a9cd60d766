import type { ScreenTable } from '@/navigation/screen-table';
import type { RecordType } from '@/services/generated';

export type DocumentsRoutes = {
  Documents: undefined;
  Document: { id: string };
  DocumentImage: { id: string; name: string; title: string };
  RecordDocuments: { refType: RecordType; refId: string };
};

export const documentsScreens: ScreenTable<DocumentsRoutes> = {};
