import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useCan } from '@/hooks/use-session';
import { useAppNavigation } from '@/navigation/hooks';
import { useBoms } from '@/services/engineering';
import type { Item } from '@/services/generated';

/** Leads to ordering or making the item, and to its engineering and quality records. */
export function ItemLinks({ item: { id: itemId, bom_id: bomId, type, archived } }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  const isStocked = type !== 'service';
  return (
    <RowGroup>
      {!bomId && !archived && can('po.write') && (
        <ListRow
          icon={RECORD_ICONS.purchase_order}
          tone="cyan"
          title={t('items.orderMore')}
          onPress={() => navigation.push('PurchaseOrderEditor', { itemId })}
        />
      )}
      {bomId && !archived && can('wo.write') ? (
        <ListRow
          icon={RECORD_ICONS.work_order}
          tone="violet"
          title={t('items.makeMore')}
          onPress={() => navigation.push('WorkOrderEditor', { itemId })}
        />
      ) : null}
      {bomId && can('bom.read') ? (
        <ListRow
          icon={RECORD_ICONS.bom}
          tone="violet"
          title={t('items.bom')}
          onPress={() => navigation.push('Bom', { id: bomId })}
        />
      ) : null}
      {!bomId && isStocked && type !== 'raw' && can('bom.write') && <FirstBomRow itemId={itemId} />}
      {isStocked && can('bom.read') && (
        <ListRow
          icon="source-merge"
          tone="violet"
          title={t('items.whereUsed')}
          onPress={() => navigation.push('WhereUsed', { itemId })}
        />
      )}
      {isStocked && can('quality.write') && (
        <ListRow
          icon={RECORD_ICONS.inspection}
          tone="cyan"
          title={t('items.inspectionChecks')}
          onPress={() => navigation.push('InspectionTemplate', { itemId })}
        />
      )}
    </RowGroup>
  );
}

/** Opens the draft of an item without a released BOM, or else starts one. */
function FirstBomRow({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draft = useBoms({ item_id: itemId, status: 'draft' }).data?.pages[0]?.data[0];
  return (
    <ListRow
      icon={RECORD_ICONS.bom}
      tone="violet"
      title={t(draft ? 'items.draftBom' : 'items.createBom')}
      subtitle={draft && t('items.draftBomHint')}
      onPress={() => (draft ? navigation.push('Bom', { id: draft.id }) : navigation.push('BomEditor', { itemId }))}
    />
  );
}
