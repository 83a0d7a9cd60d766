import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentThumbnail } from '@/components/files/document-thumbnail';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, IconButton, ListRow, Pill, RowGroup } from '@/components/ui';
import { useSearch } from '@/hooks/use-search';
import { useCan, useSite } from '@/hooks/use-session';
import { formatDateTime, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useDocuments } from '@/services/documents';
import type { Document } from '@/services/generated';

import { type LinkedRecord, RecordPicker } from './record-picker';
import { useUploadFlow } from './upload-flow';

export function DocumentsScreen() {
  return <DocumentList />;
}

export function RecordDocumentsScreen() {
  const { refType, refId } = useRouteParams<'RecordDocuments'>();
  return <DocumentList record={{ ref_type: refType, ref_id: refId }} />;
}

/** Lists one record's documents, or else the site's. */
function DocumentList({ record }: { record?: LinkedRecord }) {
  const { t } = useTranslation();
  const site = useSite();
  const canWrite = useCan()('document.write');
  const search = useSearch();
  const query = useDocuments({ ...(record ?? { site_id: site.id }), q: search.query });
  const [isPickingRecord, setIsPickingRecord] = useState(false);
  const upload = useUploadFlow();
  const addDocument = () => (record ? upload.start(record) : setIsPickingRecord(true));

  return (
    <Screen
      title={t('documents.title')}
      actions={canWrite && <IconButton icon="plus" label={t('documents.add')} onPress={addDocument} />}
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('documents.searchPlaceholder')}
        renderRow={(document) => <DocumentCard document={document} hasRecordLabel={!record} />}
        empty={{
          icon: 'paperclip',
          message: t(record && canWrite ? 'documents.emptyRecordMessage' : 'documents.emptyMessage'),
          actions: canWrite && <Button icon="plus" label={t('documents.addFirst')} onPress={addDocument} />,
        }}
      />
      {isPickingRecord && <RecordPicker onPick={upload.start} onClose={() => setIsPickingRecord(false)} />}
      {upload.sheets}
    </Screen>
  );
}

function DocumentCard({ document, hasRecordLabel }: { document: Document; hasRecordLabel: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<DocumentThumbnail document={document} />}
        title={document.title}
        subtitle={joinParts(
          hasRecordLabel ? document.ref_label : document.uploaded_by_name,
          formatDateTime(document.uploaded_at),
        )}
        trailing={<Pill tone="blue" label={t('documents.revisionShort', { revision: document.revision })} />}
        onPress={() => navigation.push('Document', { id: document.id })}
      />
    </RowGroup>
  );
}
