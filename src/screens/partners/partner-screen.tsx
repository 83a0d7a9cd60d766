import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { ArchiveMenu } from '@/components/archive-menu';
import { PARTNER_KIND_ICONS } from '@/components/partner-picker';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { Button, Counter, CounterRow, IconButton, Row, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { formatMoney, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { archivePartner, deletePartner, type Partner, restorePartner } from '@/services/generated';
import { usePartner } from '@/services/partners';

import { PartnerNotes } from './partner-notes';
import { CustomerDocumentLinks, PartnerContacts, PartnerFacts, PartnerOrders } from './partner-sections';

export function PartnerScreen() {
  const { t } = useTranslation();
  const query = usePartner(useRouteParams<'Partner'>().id);
  return (
    <RecordDetail
      title={t('partners.one')}
      query={query}
      renderActions={(partner) => <PartnerActions partner={partner} />}
      renderFooter={(partner) =>
        partner.allowed_actions.some((action) => action.startsWith('create_')) && (
          <NewDocumentButtons partner={partner} />
        )
      }
    >
      {(partner) => (
        <>
          <PartnerSummary partner={partner} />
          <PartnerContacts partner={partner} />
          <PartnerOrders partner={partner} />
          <PartnerNotes partner={partner} />
          {partner.kind !== 'supplier' && <CustomerDocumentLinks customerId={partner.id} />}
          <PartnerFacts partner={partner} />
          <RecordLinks type="partner" id={partner.id} />
        </>
      )}
    </RecordDetail>
  );
}

function PartnerSummary({ partner }: { partner: Partner }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { balance, overdue_balance: overdueBalance = '0', terms_days: termsDays } = partner;
  const isInCredit = Big(balance ?? 0).lt(0);
  const openInvoices = () => navigation.push('Finance', { customerId: partner.id });
  return (
    <SummaryCard
      icon={PARTNER_KIND_ICONS[partner.kind]}
      overline={joinParts(t(`partners.kinds.${partner.kind}`), partner.archived && t('common.archived'))}
      title={partner.name}
      subtitle={termsDays === 0 ? t('partners.dueOnReceipt') : t('partners.dueInDays', { count: termsDays })}
    >
      {balance !== undefined && (
        <CounterRow>
          <Counter
            tone={isInCredit ? 'green' : 'blue'}
            label={t(isInCredit ? 'partners.credit' : 'partners.balance')}
            value={formatMoney(Big(balance).abs())}
            onPress={openInvoices}
          />
          {Big(overdueBalance).gt(0) && (
            <Counter
              tone="red"
              label={t('partners.overdue')}
              value={formatMoney(overdueBalance)}
              onPress={openInvoices}
            />
          )}
        </CounterRow>
      )}
    </SummaryCard>
  );
}

function NewDocumentButtons({ partner: { id, allowed_actions: allowed } }: { partner: Partner }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canSell = allowed.includes('create_quote') || allowed.includes('create_sales_order');
  return (
    <>
      {allowed.includes('create_purchase_order') && (
        <Button
          variant={canSell ? 'text' : 'primary'}
          icon={RECORD_ICONS.purchase_order}
          label={t('partners.newPurchaseOrder')}
          onPress={() => navigation.navigate('PurchaseOrderEditor', { supplierId: id })}
        />
      )}
      {canSell && (
        <Row align="stretch">
          {allowed.includes('create_quote') && (
            <Button
              flex={1}
              variant="outlined"
              icon={RECORD_ICONS.quote}
              label={t('partners.newQuote')}
              onPress={() => navigation.navigate('QuoteEditor', { customerId: id })}
            />
          )}
          {allowed.includes('create_sales_order') && (
            <Button
              flex={1}
              icon={RECORD_ICONS.sales_order}
              label={t('partners.newSalesOrder')}
              onPress={() => navigation.navigate('SalesOrderEditor', { customerId: id })}
            />
          )}
        </Row>
      )}
    </>
  );
}

function PartnerActions({ partner: { id, name, allowed_actions: allowed } }: { partner: Partner }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const path = { id };
  return (
    <>
      {allowed.includes('edit') && (
        <IconButton
          icon="pencil"
          label={t('partners.edit')}
          onPress={() => navigation.navigate('PartnerEditor', { id })}
        />
      )}
      <ArchiveMenu
        allowedActions={allowed}
        archive={(_, options) => archivePartner({ path, ...options })}
        restore={(_, options) => restorePartner({ path, ...options })}
        remove={() => deletePartner({ path })}
        deleteTitle={t('partners.deleteTitle')}
        deleteMessage={t('partners.deleteMessage', { name })}
      />
    </>
  );
}
