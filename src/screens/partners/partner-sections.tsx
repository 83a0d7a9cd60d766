import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { FactSection } from '@/components/fact-section';
import { IconButton, ListRow, Row, RowGroup, Section, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { useCan } from '@/hooks/use-session';
import { describeDueDate, formatMoney, formatPercent, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { Partner, PartnerContact } from '@/services/generated';
import { showToast } from '@/stores/overlays';

const CUSTOMER_LISTS = [
  { route: 'Quotes', type: 'quote', permission: 'quote.read' },
  { route: 'SalesOrders', type: 'sales_order', permission: 'so.read' },
  { route: 'Finance', type: 'invoice', permission: 'invoice.read' },
  { route: 'Payments', type: 'payment', permission: 'invoice.read' },
] as const;

export function PartnerContacts({ partner: { contacts } }: { partner: Partner }) {
  const { t } = useTranslation();
  if (contacts.length === 0) return null;
  return (
    <Section title={t('partners.contacts')}>
      <RowGroup>
        {contacts.map((contact, index) => (
          <ContactRow key={index} contact={contact} />
        ))}
      </RowGroup>
    </Section>
  );
}

function ContactRow({ contact: { name, role, email, phone } }: { contact: PartnerContact }) {
  const { t } = useTranslation();
  const openLink = (url: string) =>
    void openURL(url).catch(() => showToast({ message: t('partners.noAppForLink'), isError: true }));
  return (
    <ListRow
      title={joinParts(name, role)}
      subtitle={[phone, email].filter(Boolean).join('\n')}
      trailing={
        <Row>
          {phone ? (
            <IconButton
              isTonal
              icon="phone"
              label={t('partners.call', { name })}
              onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`)}
            />
          ) : null}
          {email ? (
            <IconButton
              isTonal
              icon="email"
              label={t('partners.mail', { name })}
              onPress={() => openLink(`mailto:${email}`)}
            />
          ) : null}
        </Row>
      }
    />
  );
}

export function PartnerOrders({ partner: { open_orders: orders = [] } }: { partner: Partner }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  if (orders.length === 0) return null;
  return (
    <Section title={t('partners.openOrders')} aside={String(orders.length)}>
      <RowGroup>
        {orders.map((order) => (
          <ListRow
            key={order.id}
            icon={RECORD_ICONS[order.type]}
            tone={order.is_late ? 'red' : 'blue'}
            title={order.number}
            subtitle={
              <Text variant="meta" color={order.is_late ? 'danger' : 'textSecondary'}>
                {describeDueDate(order.due_date).text}
              </Text>
            }
            value={order.total && formatMoney(order.total)}
            onPress={linkTo(order.type, order.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Opens each list of a customer's documents that the role may read. */
export function CustomerDocumentLinks({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  const lists = CUSTOMER_LISTS.filter(({ permission }) => can(permission));
  if (lists.length === 0) return null;
  return (
    <Section title={t('partners.pastBusiness')}>
      <RowGroup>
        {lists.map(({ route, type }) => (
          <ListRow
            key={route}
            icon={RECORD_ICONS[type]}
            tone="blue"
            title={t(`partners.lists.${route}`)}
            onPress={() => navigation.push(route, { customerId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PartnerFacts({ partner }: { partner: Partner }) {
  const { t } = useTranslation();
  const facts = [
    { label: t('partners.billingAddress'), value: partner.billing_address },
    { label: t('partners.shippingAddress'), value: partner.shipping_address },
    { label: t('partners.taxId'), value: partner.tax_id },
    { label: t('partners.taxRate'), value: partner.tax_rate_pct && formatPercent(partner.tax_rate_pct, 6) },
  ];
  return <FactSection facts={facts} />;
}
