import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { ReversalMenu } from '@/components/reversal-menu';
import { ReversalNotice } from '@/components/reversal-notice';
import { TotalFooter } from '@/components/total-footer';
import { Button, FactRow, ListRow, Row, RowGroup, Section, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatDate, formatMoney } from '@/lib/format';
import { useRouteParams } from '@/navigation/hooks';
import { usePayment } from '@/services/finance';
import { type Payment, reversePayment } from '@/services/generated';

import { PaymentStatusPill } from './payment-status';
import { RefundList } from './refund-list';
import { RefundSheet } from './refund-sheet';

export function PaymentScreen() {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  const query = usePayment(useRouteParams<'Payment'>().id);
  return (
    <RecordDetail
      title={t('finance.payments.one')}
      query={query}
      renderActions={({ id, allowed_actions: allowed }) =>
        allowed.includes('reverse') && (
          <ReversalMenu
            label={t('finance.payments.reverse')}
            message={t('finance.payments.reverseMessage')}
            send={(body, options) => reversePayment({ path: { id }, body, ...options })}
          />
        )
      }
      renderFooter={(payment) => payment.allowed_actions.includes('refund') && <RefundFooter payment={payment} />}
    >
      {(payment) => (
        <>
          <SummaryCard
            icon={RECORD_ICONS.payment}
            overline={t('finance.payments.received', { date: formatDate(payment.received_date) })}
            figure={formatMoney(payment.amount)}
          >
            <Row>
              <PaymentStatusPill payment={payment} />
            </Row>
          </SummaryCard>
          <ReversalNotice record={payment} />
          <RowGroup>
            <FactRow
              label={t('finance.customer')}
              value={payment.customer_name}
              onPress={linkTo('partner', payment.customer_id)}
            />
            {payment.reference !== '' && <FactRow label={t('finance.payments.reference')} value={payment.reference} />}
          </RowGroup>
          {payment.allocations.length > 0 && (
            <Section title={t('finance.payments.settles')}>
              <RowGroup>
                {payment.allocations.map(({ invoice_id, invoice_number, amount }) => (
                  <ListRow
                    key={invoice_id}
                    icon={RECORD_ICONS.invoice}
                    tone={payment.reversed_at ? 'slate' : 'green'}
                    title={invoice_number}
                    value={formatMoney(amount)}
                    onPress={linkTo('invoice', invoice_id)}
                  />
                ))}
              </RowGroup>
            </Section>
          )}
          <RefundList refunds={payment.refunds} />
          <RecordLinks type="payment" id={payment.id} />
        </>
      )}
    </RecordDetail>
  );
}

function RefundFooter({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <TotalFooter label={t('finance.refunds.credit')} value={formatMoney(payment.unallocated_amount)}>
      <Button icon="cash-refund" label={t('finance.refunds.new')} onPress={() => setIsOpen(true)} />
      {isOpen && <RefundSheet payment={payment} onClose={() => setIsOpen(false)} />}
    </TotalFooter>
  );
}
