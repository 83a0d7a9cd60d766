import { t } from 'i18next';

import { type IconName, ListRow, RowGroup } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useMe } from '@/hooks/use-session';
import { formatQty, joinParts } from '@/lib/format';
import type { ScannedRecord } from '@/lib/scan/scanned-record';
import type { ScanType } from '@/services/generated';

export const SCAN_ICONS: Record<ScanType, IconName> = { ...RECORD_ICONS, lot: 'tag', operation: 'factory' };

export function describeRecord({ type, code, name, lot, seq, qty, unit }: ScannedRecord) {
  return {
    kind: t(`scan.types.${type}`),
    title: name || code,
    detail: joinParts(
      name && code,
      lot && t('stock.lotCode', { lot }),
      seq !== undefined && t('scan.operationNumber', { seq }),
      qty && formatQty(qty, unit),
    ),
  };
}

/** Lists the records that one code matches, for the user to choose from. */
export function MatchRows({
  records,
  onChoose,
}: {
  records: ScannedRecord[];
  onChoose: (record: ScannedRecord) => void;
}) {
  const { sites } = useMe();
  return (
    <RowGroup>
      {records.map((record) => {
        const { kind, title, detail } = describeRecord(record);
        const siteName = sites.length > 1 && sites.find(({ id }) => id === record.site_id)?.name;
        return (
          <ListRow
            key={`${record.type} ${record.id} ${record.lot}`}
            icon={SCAN_ICONS[record.type]}
            tone="blue"
            title={title}
            subtitle={joinParts(kind, detail, siteName)}
            onPress={() => onChoose(record)}
          />
        );
      })}
    </RowGroup>
  );
}
