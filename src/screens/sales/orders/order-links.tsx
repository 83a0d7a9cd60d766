import { t } from 'i18next';

import { ListRow, Pill, RowGroup, Section } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatDate, formatQty } from '@/lib/format';
import type { SalesOrderLink } from '@/services/generated';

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

const TYPE_TONES: Partial<Record<SalesOrderLink['type'], Tone>> = {
  quote: 'blue',
  work_order: 'violet',
  shipment: 'green',
  invoice: 'cyan',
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
  const linkTo = useLinkToRecord();
  return (
    <ListRow
      icon={RECORD_ICONS[link.type]}
      tone={TYPE_TONES[link.type]}
      title={link.number}
      subtitle={describeLink(link)}
      trailing={
        isKnownStatus(link.status) && (
          <Pill tone={LINK_TONES[link.status]} label={t(`sales.orders.linkStatuses.${link.status}`)} />
        )
      }
      onPress={linkTo(link.type, link.id)}
    />
  );
}

function describeLink({ type, qty, item_name: itemName, date }: SalesOrderLink): string {
  if (qty && itemName) return `${formatQty(qty)} × ${itemName}`;
  const values = { date: formatDate(date) };
  if (type === 'quote') return t('sales.orders.quoteOf', values);
  return t(type === 'invoice' ? 'sales.orders.invoiceOf' : 'sales.orders.shipmentOf', values);
}
