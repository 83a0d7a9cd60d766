import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/hooks';
import { createInvoice } from '@/services/generated';
import { type Command, useCommand } from '@/services/use-command';
import { askConfirmation } from '@/stores/overlays';

/** Asks for a confirmation, invoices what a sales order has shipped, and opens the invoice. */
export function useInvoiceCreation(): Command<{ id: string; number: string }> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const command = useCommand((orderId: string, options) => createInvoice({ body: { so_id: orderId }, ...options }), {
    onSuccess: ({ id }) => navigation.push('Invoice', { id }),
  });
  return {
    isPending: command.isPending,
    run: ({ id, number }) =>
      void askConfirmation({
        title: t('finance.uninvoiced.confirmTitle', { number }),
        message: t('finance.uninvoiced.confirmMessage'),
        confirmLabel: t('finance.uninvoiced.confirm'),
      }).then((isConfirmed) => isConfirmed && command.run(id)),
  };
}
