import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { TotalFooter } from '@/components/total-footer';
import { Button, IconButton } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useConfirmedCommand } from '@/hooks/use-confirmed-command';
import { useDeletion } from '@/hooks/use-deletion';
import { useCan } from '@/hooks/use-session';
import { formatMoney } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { deleteQuote, duplicateQuote, getQuotePdf, type Quote, rejectQuote } from '@/services/generated';
import { useCommand } from '@/services/use-command';

import { usePdfActions } from '../use-pdf-actions';

interface QuoteActionsProps {
  quote: Quote;
  onOpenSheet: (sheet: 'send' | 'accept') => void;
}

export function QuoteActions({ quote, onOpenSheet }: QuoteActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, number, status, allowed_actions: allowed } = quote;
  const pdfActions = usePdfActions(number, (options) => getQuotePdf({ path: { id }, ...options }));
  const duplication = useCommand((_: void, options) => duplicateQuote({ path: { id }, ...options }), {
    onSuccess: (copy) => navigation.push('Quote', { id: copy.id }),
  });
  const rejection = useConfirmedCommand(
    {
      title: t('sales.quotes.rejectTitle'),
      message: t('sales.quotes.rejectMessage', { number }),
      confirmLabel: t('sales.quotes.reject'),
      isDestructive: true,
    },
    (_, options) => rejectQuote({ path: { id }, ...options }),
  );
  const deletion = useDeletion(() => deleteQuote({ path: { id } }), {
    title: t('sales.quotes.deleteTitle'),
    message: t('sales.deleteMessage', { number }),
  });

  return (
    <>
      {allowed.includes('edit') && (
        <IconButton
          icon="pencil"
          label={t('sales.quotes.edit')}
          onPress={() => navigation.navigate('QuoteEditor', { id })}
        />
      )}
      <ActionMenu
        actions={[
          allowed.includes('accept') &&
            status === 'draft' && {
              icon: 'check',
              label: t('sales.quotes.accept'),
              onPress: () => onOpenSheet('accept'),
            },
          allowed.includes('send') &&
            status === 'sent' && {
              icon: 'send',
              label: t('sales.quotes.sendAgain'),
              onPress: () => onOpenSheet('send'),
            },
          ...pdfActions,
          allowed.includes('duplicate') && {
            icon: 'content-copy',
            label: t('sales.quotes.duplicate'),
            onPress: duplication.run,
          },
          allowed.includes('reject') && {
            icon: 'close-circle',
            label: t('sales.quotes.reject'),
            isDestructive: true,
            onPress: rejection.run,
          },
          allowed.includes('delete') && deletion,
        ]}
      />
    </>
  );
}

export function QuoteFooter(props: QuoteActionsProps) {
  const { t } = useTranslation();
  return (
    <TotalFooter label={t('sales.quotes.total')} value={formatMoney(props.quote.total)}>
      <NextStepButton {...props} />
    </TotalFooter>
  );
}

function NextStepButton({ quote, onOpenSheet }: QuoteActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canReadOrders = useCan()('so.read');
  const { id, status, sales_order_id: orderId, allowed_actions: allowed } = quote;

  if (orderId && canReadOrders) {
    const openOrder = () => navigation.push('SalesOrder', { id: orderId });
    return <Button icon={RECORD_ICONS.sales_order} label={t('sales.dispatch.openOrder')} onPress={openOrder} />;
  }
  if (status === 'draft' && allowed.includes('send')) {
    return <Button icon="send" label={t('sales.quotes.send')} onPress={() => onOpenSheet('send')} />;
  }
  if (allowed.includes('accept')) {
    return <Button icon="check" label={t('sales.quotes.accept')} onPress={() => onOpenSheet('accept')} />;
  }
  if (status === 'expired' && allowed.includes('edit')) {
    const openEditor = () => navigation.navigate('QuoteEditor', { id });
    return <Button icon="calendar" label={t('sales.quotes.extend')} onPress={openEditor} />;
  }
  return null;
}
