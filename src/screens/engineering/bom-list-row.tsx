import { useTranslation } from 'react-i18next';

import { ListRow, Pill } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { RECORD_ICONS } from '@/constants/icons';
import { formatQty, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { BomRow, BomStatus } from '@/services/generated';

export const BOM_STATUS_TONES: Record<BomStatus, Tone> = { draft: 'slate', released: 'blue', obsolete: 'amber' };

export function BomStatusPill({ status }: { status: BomStatus }) {
  const { t } = useTranslation();
  return <Pill tone={BOM_STATUS_TONES[status]} label={t(`engineering.bom.statuses.${status}`)} />;
}

/** A revision in a list. Released is the usual status, so only the others have a pill. */
export function BomListRow({ bom }: { bom: BomRow }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={RECORD_ICONS.bom}
      tone={BOM_STATUS_TONES[bom.status]}
      title={bom.item_name}
      subtitle={joinParts(
        bom.sku,
        t('engineering.bom.revision', { revision: bom.revision }),
        !bom.component_qty_per && t('engineering.bom.componentCount', { count: bom.line_count }),
      )}
      trailing={bom.status !== 'released' && <BomStatusPill status={bom.status} />}
      value={bom.component_qty_per && `× ${formatQty(bom.component_qty_per)}`}
      onPress={() => navigation.push('Bom', { id: bom.id })}
    />
  );
}
