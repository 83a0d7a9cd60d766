import { t } from 'i18next';

import { ListRow, Pill, RowGroup, Section } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { RECORD_ICONS } from '@/constants/icons';
import { useRecordLink } from '@/hooks/use-record-link';
import { formatDate, formatQty } from '@/lib/format';
import type { Permission, SalesOrderLink } from '@/services/generated';

/** The statuses that an order's quote, work orders, shipments and invoices can have. */
const LINK_TONES = {
  accepted: 'green',
  planned: 'slate',
  released: 'blue',
  in_progress: 'violet',
  paused: 'amber',
  completed: 'green',
  closed: 'slate',
  cancelled: 'slate',
  shipped: 'green',
  reversed: 'slate',
  open: 'blue',
  partial: 'amber',
  paid: 'green',
} as const satisfies Record<string, Tone>;

const LINK_TYPES: Partial<Record<SalesOrderLink['type'], { tone: Tone; permission: Permission }>> = {
  quote: { tone: 'blue', permission: 'quote.read' },
  work_order: { tone: 'violet', permission: 'wo.read' },
  shipment: { tone: 'green', permission: 'so.read' },
  invoice: { tone: 'cyan', permission: 'invoice.read' },
};

const isKnownStatus = (status: string): status is keyof typeof LINK_TONES => status in LINK_TONES;

export function OrderLinks({ links }: { links: SalesOrderLink[] }) {
  if (links.length === 0) return null;
  return (
    <Section title={t('sales.orders.linkedRecords')}>
      <RowGroup>
        {links.map((link) => (
          <LinkRow key={link.id} link={link} />
        ))}
      </RowGroup>
    </Section>
  );
}

function LinkRow({ link }: { link: SalesOrderLink }) {
  const { tone, permission = 'so.read' } = LINK_TYPES[link.type] ?? {};
  const openRecord = useRecordLink(permission, link.type)(link.id);
  return (
    <ListRow
      icon={RECORD_ICONS[link.type]}
      tone={tone}
      title={link.number}
      subtitle={describeLink(link)}
      trailing={
        isKnownStatus(link.status) && (
          <Pill tone={LINK_TONES[link.status]} label={t(`sales.orders.linkStatuses.${link.status}`)} />
        )
      }
      onPress={openRecord}
    />
  );
}

function describeLink({ type, qty, item_name: itemName, date }: SalesOrderLink): string {
  if (qty && itemName) return `${formatQty(qty)} × ${itemName}`;
  const values = { date: formatDate(date) };
  if (type === 'quote') return t('sales.orders.quoteOf', values);
  return t(type === 'invoice' ? 'sales.orders.invoiceOf' : 'sales.orders.shipmentOf', values);
}
