import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/hooks';
import type { RecordType } from '@/services/generated';

import { ListRow, RowGroup } from './ui';

/** The last card of every detail: the record's documents, tasks and history. */
export function RecordLinks({ type, id }: { type: RecordType; id: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const record = { refType: type, refId: id };
  return (
    <RowGroup>
      {type !== 'document' && (
        <ListRow
          icon="paperclip"
          title={t('common.documents')}
          onPress={() => navigation.push('RecordDocuments', record)}
        />
      )}
      {type !== 'task' && (
        <ListRow
          icon="clipboard-check"
          title={t('common.tasks')}
          onPress={() => navigation.push('RecordTasks', record)}
        />
      )}
      <ListRow icon="history" title={t('common.history')} onPress={() => navigation.push('RecordHistory', record)} />
    </RowGroup>
  );
}
