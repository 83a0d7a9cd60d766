import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, RowGroup, Section } from '@/components/ui';
import { formatQty, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { type HeldLot, type NonConformance, separateRecalledLot } from '@/services/generated';
import { useCommand } from '@/services/use-command';
import { askConfirmation } from '@/stores/overlays';

export function HeldLots({ nonConformance }: { nonConformance: NonConformance }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const separate = useCommand(
    ({ item_id: itemId, lot }: HeldLot, options) =>
      separateRecalledLot({ path: { id: nonConformance.id }, body: { item_id: itemId, lot }, ...options }),
    { onSuccess: ({ id }) => navigation.push('NonConformance', { id }) },
  );
  const heldLots = nonConformance.held_lots ?? [];
  if (heldLots.length === 0) return null;

  const confirmSeparation = async (held: HeldLot) => {
    const confirmation = {
      title: t('quality.nonConformances.separateTitle', { lot: held.lot }),
      message: t('quality.nonConformances.separateMessage'),
      confirmLabel: t('quality.nonConformances.separate'),
    };
    if (await askConfirmation(confirmation)) separate.run(held);
  };

  return (
    <Section title={t('quality.inQuarantine')}>
      <RowGroup>
        {heldLots.map((held) => (
          <ListRow
            key={`${held.item_id} ${held.lot} ${held.site_id}`}
            icon="hand-back-right"
            tone="red"
            title={held.item_name}
            subtitle={joinParts(t('stock.lotCode', { lot: held.lot }), held.site_name)}
            value={formatQty(held.qty, held.unit)}
            onPress={() => navigation.push('LotTrace', { itemId: held.item_id, lot: held.lot })}
            action={
              nonConformance.allowed_actions?.includes('separate_lot') && (
                <IconButton
                  icon="call-split"
                  label={t('quality.nonConformances.separateTitle', { lot: held.lot })}
                  onPress={() => void confirmSeparation(held)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
