import { useTranslation } from 'react-i18next';

import { StaleDataNotice } from '@/components/freshness-notices';
import { ListRow, RowGroup, Section } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { type LinkToRecord, useLinkToRecord } from '@/hooks/use-link-to-record';
import { getSiteDate } from '@/lib/dates';
import { formatDate, formatQty, joinParts } from '@/lib/format';
import type { AffectedShipment } from '@/services/generated';
import { useLotTrace } from '@/services/quality';

/** Lists what customers already have of a lot and of the lots made from it. */
export function AffectedShipments({
  shipments,
  linkTo,
}: {
  shipments: AffectedShipment[];
  /** Makes the rows links. */
  linkTo?: LinkToRecord;
}) {
  const { t } = useTranslation();
  if (shipments.length === 0) return null;
  return (
    <Section title={t('quality.recall.alreadyShipped')}>
      <RowGroup>
        {shipments.map((shipment) => (
          <ListRow
            key={`${shipment.shipment_id} ${shipment.item_id} ${shipment.lot}`}
            icon={RECORD_ICONS.shipment}
            tone="green"
            title={shipment.customer_name ?? shipment.shipment_number}
            subtitle={`${shipment.item_name}\n${joinParts(t('stock.lotCode', { lot: shipment.lot }), formatDate(getSiteDate(shipment.at)))}`}
            value={formatQty(shipment.qty, shipment.unit)}
            onPress={linkTo?.('shipment', shipment.shipment_id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function RecalledShipments({ itemId, lot }: { itemId: string; lot: string }) {
  const linkTo = useLinkToRecord();
  const query = useLotTrace(itemId, lot);
  return (
    <>
      <StaleDataNotice error={query.error} />
      <AffectedShipments shipments={query.data?.recall_scope.shipments ?? []} linkTo={linkTo} />
    </>
  );
}
