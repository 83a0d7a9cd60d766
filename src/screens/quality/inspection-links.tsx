import { useTranslation } from 'react-i18next';

import { RecordLinks } from '@/components/record-links';
import { ListRow, RowGroup } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatDateTime } from '@/lib/format';
import type { Inspection } from '@/services/generated';

export function InspectionLinks({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  const { ref_type: refType, ref_label: refLabel } = inspection;
  return (
    <>
      <RowGroup>
        {refLabel ? (
          <ListRow
            icon={RECORD_ICONS[refType]}
            tone="cyan"
            title={refLabel}
            subtitle={t('quality.requestedOn', { time: formatDateTime(inspection.created_at) })}
            onPress={linkTo(refType, inspection.ref_id)}
          />
        ) : null}
        <ListRow
          icon={RECORD_ICONS.item}
          tone="blue"
          title={inspection.item_name}
          subtitle={inspection.sku}
          onPress={linkTo('item', inspection.item_id)}
        />
      </RowGroup>
      <RecordLinks type="inspection" id={inspection.id} />
    </>
  );
}
