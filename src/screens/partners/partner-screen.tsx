import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { PARTNER_KIND_ICONS } from '@/components/partner-picker';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { Button, Counter, CounterRow, IconButton, Row, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useConfirmedCommand } from '@/hooks/use-confirmed-command';
import { formatMoney, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { archivePartner, deletePartner, type Partner, restorePartner } from '@/services/generated';
import { usePartner } from '@/services/partners';
import { useCommand } from '@/services/use-command';

import { PartnerNotes } from './partner-notes';
import { PartnerContacts, PartnerFacts, PartnerOrders } from './partner-sections';

export function PartnerScreen() {
  const { t } = useTranslation();
  const query = usePartner(useRouteParams<'Partner'>().id);
  return (
    <RecordDetail
      title={t('partners.one')}
      query={query}
      renderActions={(partner) => <PartnerActions partner={partner} />}
      renderFooter={(partner) =>
        partner.allowed_actions.some((action) => action === 'create_quote' || action === 'create_sales_order') && (
          <NewDocumentButtons partner={partner} />
        )
      }
    >
      {(partner) => (
        <>
          <PartnerSummary partner={partner} />
          <PartnerContacts partner={partner} />
          <PartnerOrders partner={partner} />
          <PartnerFacts partner={partner} />
          <PartnerNotes partner={partner} />
          <RecordLinks type="partner" id={partner.id} />
        </>
      )}
    </RecordDetail>
  );
}

function PartnerSummary({ partner }: { partner: Partner }) {
  const { t } = useTranslation();
  const { balance, overdue_balance: overdueBalance = '0', terms_days: termsDays } = partner;
  const isInCredit = Big(balance ?? 0).lt(0);
  return (
    <SummaryCard
      icon={PARTNER_KIND_ICONS[partner.kind]}
      overline={joinParts(t(`partners.kinds.${partner.kind}`), partner.archived && t('common.archived'))}
      title={partner.name}
    >
      <CounterRow>
        {balance !== undefined && (
          <Counter
            tone={isInCredit ? 'green' : 'blue'}
            label={t(isInCredit ? 'partners.credit' : 'partners.balance')}
            value={formatMoney(Big(balance).abs())}
          />
        )}
        {Big(overdueBalance).gt(0) && (
          <Counter tone="red" label={t('partners.overdue')} value={formatMoney(overdueBalance)} />
        )}
        <Counter
          tone="slate"
          label={t('partners.terms')}
          value={termsDays === 0 ? t('partners.dueOnReceipt') : t('common.days', { count: termsDays })}
        />
      </CounterRow>
    </SummaryCard>
  );
}

function NewDocumentButtons({ partner: { id, allowed_actions: allowed } }: { partner: Partner }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canSell = allowed.includes('create_quote') || allowed.includes('create_sales_order');
  return (
    <>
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
  const archiving = useCommand((_: void, options) => archivePartner({ path: { id }, ...options }));
  const restoring = useCommand((_: void, options) => restorePartner({ path: { id }, ...options }));
  const deletion = useConfirmedCommand(
    {
      title: t('partners.deleteTitle'),
      message: t('partners.deleteMessage', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    () => deletePartner({ path: { id } }),
    () => navigation.goBack(),
  );

  return (
    <>
      {allowed.includes('edit') && (
        <IconButton
          icon="pencil"
          label={t('partners.edit')}
          onPress={() => navigation.navigate('PartnerEditor', { id })}
        />
      )}
      <ActionMenu
        actions={[
          allowed.includes('archive') && {
            icon: 'archive-arrow-down',
            label: t('common.archive'),
            onPress: archiving.run,
          },
          allowed.includes('restore') && {
            icon: 'archive-arrow-up',
            label: t('common.restore'),
            onPress: restoring.run,
          },
          allowed.includes('delete') && {
            icon: 'delete',
            label: t('common.delete'),
            isDestructive: true,
            onPress: deletion.run,
          },
        ]}
      />
    </>
  );
}
