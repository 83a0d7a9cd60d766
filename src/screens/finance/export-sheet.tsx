import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateField } from '@/components/form';
import { Button, FieldMessage, Row, SegmentedControl, Sheet, Text } from '@/components/ui';
import { useFileActions } from '@/hooks/use-file-actions';
import { useSite } from '@/hooks/use-session';
import { addDays, getToday } from '@/lib/dates';
import { exportFinance, type FinanceExportType } from '@/services/generated';
import { zFinanceExportType } from '@/services/generated/zod.gen';

const getMonthStart = (date: string): string => `${date.slice(0, 'YYYY-MM'.length)}-01`;

/** Shares invoices or payments as CSV. The period starts as last month up to today. */
export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const siteId = useSite().id;
  const [type, setType] = useState<FinanceExportType>('invoices');
  const today = getToday();
  const { control } = useForm({ defaultValues: { from: getMonthStart(addDays(getMonthStart(today), -1)), to: today } });
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const { share, isSharing } = useFileActions({
    name: `${type}-${from}-to-${to}.csv`,
    mimeType: 'text/csv',
    download: (options) => exportFinance({ query: { site_id: siteId, type, from, to }, ...options }),
  });

  return (
    <Sheet title={t('finance.export.title')} onClose={onClose}>
      <Text color="textSecondary">{t('finance.export.hint')}</Text>
      <SegmentedControl
        options={zFinanceExportType.options.map((value) => ({ value, label: t(`finance.export.types.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <Row>
        <FormDateField flex={1} control={control} name="from" label={t('finance.export.from')} />
        <FormDateField flex={1} control={control} name="to" label={t('finance.export.to')} />
      </Row>
      {to < from && <FieldMessage message={t('finance.export.endBeforeStart')} />}
      <Button
        icon="share-variant"
        label={t('finance.export.share')}
        disabled={to < from}
        isPending={isSharing}
        onPress={share}
      />
    </Sheet>
  );
}
