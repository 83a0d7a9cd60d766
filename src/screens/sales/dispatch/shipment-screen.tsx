import { useTranslation } from 'react-i18next';

import { FactSection } from '@/components/fact-section';
import { PrintShareButtons } from '@/components/files/print-share-buttons';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { ReversalNotice } from '@/components/reversal-notice';
import { Column, FactRow, ListRow, Pill, Row, RowGroup, Section, SummaryCard, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { useCan } from '@/hooks/use-session';
import { formatDateTime, formatQty } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { getShipmentPdf, type Shipment, type ShipmentLine } from '@/services/generated';
import { useShipment } from '@/services/sales';

import { ShipmentActions } from './shipment-actions';
import { describeShipmentStatus } from './shipment-status';

export function ShipmentScreen() {
  const { t } = useTranslation();
  const query = useShipment(useRouteParams<'Shipment'>().id);
  return (
    <RecordDetail
      title={query.data?.number ?? t('sales.shipments.one')}
      query={query}
      renderActions={(shipment) => <ShipmentActions shipment={shipment} />}
      renderFooter={({ id, number }) => (
        <>
          <Text weight="semibold">{t('sales.shipments.deliveryNote')}</Text>
          <PrintShareButtons
            file={{ name: `${number}.pdf`, download: (options) => getShipmentPdf({ path: { id }, ...options }) }}
          />
        </>
      )}
    >
      {(shipment) => <ShipmentContent shipment={shipment} />}
    </RecordDetail>
  );
}

function ShipmentContent({ shipment }: { shipment: Shipment }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  return (
    <>
      <SummaryCard
        icon={RECORD_ICONS.shipment}
        overline={t('sales.shipments.dispatchedAt', { time: formatDateTime(shipment.at) })}
        title={shipment.customer_name}
        onPress={linkTo('partner', shipment.customer_id)}
      >
        <Row>
          <Pill {...describeShipmentStatus(shipment)} />
        </Row>
      </SummaryCard>
      <ReversalNotice record={shipment} />
      <Section title={t('sales.lines.title')} aside={t('sales.lines.count', { count: shipment.lines.length })}>
        <RowGroup>
          {shipment.lines.map((line) => (
            <ShipmentLineRows key={line.id} line={line} />
          ))}
        </RowGroup>
      </Section>
      <FactSection
        facts={[
          {
            label: t('sales.orders.one'),
            value: shipment.sales_order_number,
            onPress: linkTo('sales_order', shipment.sales_order_id),
          },
          {
            label: t('sales.shipments.invoice'),
            value: shipment.invoice_number,
            onPress: linkTo('invoice', shipment.invoice_id),
          },
          { label: t('sales.orders.reference'), value: shipment.customer_reference },
          { label: t('sales.dispatch.carrier'), value: shipment.carrier },
          { label: t('sales.dispatch.tracking'), value: shipment.tracking_reference },
          { label: t('sales.deliverTo'), value: shipment.shipping_address },
        ]}
      />
      <RecordLinks type="shipment" id={shipment.id} />
    </>
  );
}

function ShipmentLineRows({ line }: { line: ShipmentLine }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canReadStock = useCan()('stock.read');
  const linkTo = useLinkToRecord();
  return (
    <Column gap="none">
      <ListRow
        title={line.item_name}
        subtitle={line.sku}
        value={formatQty(line.qty, line.unit)}
        hasChevron={false}
        onPress={linkTo('item', line.item_id)}
      />
      {line.lots.map(({ lot, location_code: locationCode, qty }, index) => (
        <FactRow
          key={index}
          label={t('sales.shipments.takenFrom', { qty: formatQty(qty), location: locationCode })}
          value={lot}
          onPress={canReadStock ? () => navigation.push('Lot', { itemId: line.item_id, lot }) : undefined}
        />
      ))}
    </Column>
  );
}
