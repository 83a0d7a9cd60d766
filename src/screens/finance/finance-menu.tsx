import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { RECORD_ICONS } from '@/constants/icons';
import { useCan } from '@/hooks/use-session';
import { useAppNavigation } from '@/navigation/hooks';

import { ExportSheet } from './export-sheet';

export function FinanceMenu({ customerId }: { customerId?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <ActionMenu
        actions={[
          can('invoice.write') && {
            icon: 'cash-plus',
            label: t('finance.payments.record'),
            onPress: () => navigation.navigate('PaymentEditor', { customerId }),
          },
          {
            icon: RECORD_ICONS.payment,
            label: t('finance.payments.title'),
            onPress: () => navigation.navigate('Payments', { customerId }),
          },
          {
            icon: RECORD_ICONS.credit_note,
            label: t('finance.creditNotes.title'),
            onPress: () => navigation.navigate('CreditNotes'),
          },
          can('cost.read') && {
            icon: 'chart-line',
            label: t('finance.margins.title'),
            onPress: () => navigation.navigate('OrderMargins'),
          },
          { icon: 'file-export', label: t('finance.export.title'), onPress: () => setIsExporting(true) },
        ]}
      />
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </>
  );
}
