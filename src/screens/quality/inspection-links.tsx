import { useTranslation } from 'react-i18next';

import { RecordLinks } from '@/components/record-links';
import { ListRow, RowGroup } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useCan } from '@/hooks/use-session';
import { formatDateTime } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { linkToRecord } from '@/navigation/open-record';
import type { Inspection, Permission, RecordType } from '@/services/generated';

const SOURCE_PERMISSIONS: Partial<Record<RecordType, Permission>> = {
  receipt: 'po.read',
  work_order: 'wo.read',
  non_conformance: 'quality.read',
};

export function InspectionLinks({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  const { ref_type: refType, ref_label: refLabel } = inspection;
  const permission = SOURCE_PERMISSIONS[refType];
  return (
    <>
      <RowGroup>
        {refLabel ? (
          <ListRow
            icon={RECORD_ICONS[refType]}
            tone="cyan"
            title={refLabel}
            subtitle={t('quality.requestedOn', { time: formatDateTime(inspection.created_at) })}
            onPress={permission && can(permission) ? linkToRecord(navigation, refType, inspection.ref_id) : undefined}
          />
        ) : null}
        <ListRow
          icon={RECORD_ICONS.item}
          tone="blue"
          title={inspection.item_name}
          subtitle={inspection.sku}
          onPress={can('item.read') ? linkToRecord(navigation, 'item', inspection.item_id) : undefined}
        />
      </RowGroup>
      <RecordLinks type="inspection" id={inspection.id} />
    </>
  );
}
