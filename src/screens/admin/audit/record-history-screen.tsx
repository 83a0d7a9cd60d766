import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useRouteParams } from '@/navigation/hooks';
import { useAuditEntries } from '@/services/audit';

import { EntryList } from './entry-list';

export function RecordHistoryScreen() {
  const { t } = useTranslation();
  const { refType, refId } = useRouteParams<'RecordHistory'>();
  const query = useAuditEntries({ record_id: refId });
  const label = query.data?.pages[0]?.data[0]?.record_label;
  return (
    <Screen title={t('common.history')}>
      <EntryList
        isHistory
        query={query}
        header={
          label ? (
            <SummaryCard icon={RECORD_ICONS[refType]} overline={t(`common.recordTypes.${refType}`)} title={label} />
          ) : null
        }
        empty={{ icon: 'history', message: t('admin.audit.emptyMessage') }}
      />
    </Screen>
  );
}
