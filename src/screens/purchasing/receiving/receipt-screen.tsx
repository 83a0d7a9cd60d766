import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { FactSection } from '@/components/fact-section';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { ReversalMenu } from '@/components/reversal-menu';
import { ReversalNotice } from '@/components/reversal-notice';
import { Button, ListRow, Pill, Row, RowGroup, Section, SummaryCard } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { useCan } from '@/hooks/use-session';
import { formatDateTime, formatQty, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { type InspectionStatus, type Receipt, type ReceiptLine, reverseReceipt } from '@/services/generated';
import { useReceipt } from '@/services/purchasing';

const INSPECTION_TONES: Record<InspectionStatus, Tone> = {
  pending: 'amber',
  passed: 'green',
  failed: 'red',
  cancelled: 'slate',
};

export function ReceiptScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const linkTo = useLinkToRecord();
  const can = useCan();
  const query = useReceipt(useRouteParams<'Receipt'>().id);
  return (
    <RecordDetail
      title={query.data?.number ?? t('purchasing.receipts.one')}
      query={query}
      renderActions={({ id, allowed_actions: allowed }) =>
        allowed.includes('reverse') && (
          <ReversalMenu
            label={t('purchasing.receipts.reverse')}
            message={t('purchasing.receipts.reverseMessage')}
            send={(body, options) => reverseReceipt({ path: { id }, body, ...options })}
          />
        )
      }
      renderFooter={() =>
        can('receipt.write') && (
          <Button
            variant="tonal"
            icon={RECORD_ICONS.receipt}
            label={t('purchasing.receipts.next')}
            onPress={() => navigation.popTo('ReceiveList')}
          />
        )
      }
    >
      {(receipt) => (
        <>
          <ReceiptHeader receipt={receipt} />
          <Section title={t('purchasing.lines')}>
            {receipt.lines.map((line) => (
              <LineRows key={line.id} line={line} />
            ))}
          </Section>
          <FactSection
            facts={[
              {
                label: t('purchasing.orders.one'),
                value: receipt.purchase_order_number,
                onPress: linkTo('purchase_order', receipt.purchase_order_id),
              },
              { label: t('purchasing.receipts.receivedBy'), value: receipt.user_name },
            ]}
          />
          <RecordLinks type="receipt" id={receipt.id} />
        </>
      )}
    </RecordDetail>
  );
}

function ReceiptHeader({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  return (
    <SummaryCard
      icon={RECORD_ICONS.receipt}
      overline={joinParts(t('purchasing.receipts.one'), formatDateTime(receipt.at))}
      title={receipt.supplier_name}
      onPress={linkTo('partner', receipt.supplier_id)}
    >
      {receipt.reversed_at ? (
        <ReversalNotice record={receipt} />
      ) : (
        <Row>
          <Pill tone="green" icon="check" label={t('purchasing.statuses.received')} />
        </Row>
      )}
    </SummaryCard>
  );
}

function LineRows({ line }: { line: ReceiptLine }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const linkTo = useLinkToRecord();
  const can = useCan();
  const { item_id: itemId, lot, inspection_id: inspectionId, inspection_status: status, qty_returned: returned } = line;
  const openLot = lot && can('stock.read') ? () => navigation.push('Lot', { itemId, lot }) : undefined;
  return (
    <RowGroup>
      <ListRow
        title={line.item_name}
        subtitle={lot ? t('purchasing.receipts.lotAt', { lot, location: line.location_code }) : line.sku}
        value={formatQty(line.qty, line.unit)}
        valueCaption={Big(returned).gt(0) ? t('purchasing.receipts.returned', { qty: formatQty(returned) }) : ''}
        onPress={openLot ?? linkTo('item', itemId)}
      />
      {inspectionId && status && (
        <ListRow
          icon={RECORD_ICONS.inspection}
          tone={INSPECTION_TONES[status]}
          title={t('purchasing.receipts.inspection')}
          trailing={
            <Pill tone={INSPECTION_TONES[status]} label={t(`purchasing.receipts.inspectionStatuses.${status}`)} />
          }
          onPress={linkTo('inspection', inspectionId)}
        />
      )}
    </RowGroup>
  );
}
