import { useTranslation } from 'react-i18next';

import { Button, FactRow, ListRow, RowGroup, Sheet } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatDateTime, joinParts } from '@/lib/format';
import type { AuditEntry } from '@/services/generated';

import { ACTION_APPEARANCES, describeAction, describeAuthor, describeRecord, listChangeLines } from './describe-entry';

export function EntrySheet({
  entry,
  isHistory,
  onClose,
}: {
  entry: AuditEntry;
  isHistory?: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  const openRecord = isHistory || entry.is_record_deleted ? undefined : linkTo(entry.record_type, entry.record_id);
  return (
    <Sheet title={describeRecord(entry)} onClose={onClose}>
      <RowGroup>
        <ListRow
          {...ACTION_APPEARANCES[entry.action]}
          title={describeAction(entry)}
          subtitle={joinParts(describeAuthor(entry), formatDateTime(entry.at))}
        />
        {listChangeLines(entry).map(({ label, from, to }, index) => (
          <FactRow key={index} label={label} value={from ? `${from} → ${to}` : (to ?? '')} />
        ))}
      </RowGroup>
      {openRecord && (
        <Button
          variant="tonal"
          icon={RECORD_ICONS[entry.record_type]}
          label={t('admin.audit.openRecord')}
          onPress={() => {
            onClose();
            openRecord();
          }}
        />
      )}
    </Sheet>
  );
}
