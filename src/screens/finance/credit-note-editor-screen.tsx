import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDecimalField, FormScreen, FormStepper, FormSwitch, FormTextField, useSubmit } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { TotalFooter } from '@/components/total-footer';
import { Button, Card, Column, Row, SegmentedControl, SummaryCard, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useMe } from '@/hooks/use-session';
import { formatMoney, formatQty } from '@/lib/format';
import { parseDecimal } from '@/lib/schemas';
import { sumDecimals } from '@/lib/totals';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useInvoice } from '@/services/finance';
import { createCreditNote, type Invoice } from '@/services/generated';

import {
  buildCreditNoteValues,
  computeCreditNet,
  createCreditNoteSchema,
  CREDIT_MODES,
  getUncredited,
} from './credit-note-form';

export function CreditNoteEditorScreen() {
  const { t } = useTranslation();
  const query = useInvoice(useRouteParams<'CreditNoteEditor'>().invoiceId);
  return (
    <RecordLoader title={t('finance.creditNotes.one')} query={query}>
      {(invoice) => <CreditNoteEditor invoice={invoice} />}
    </RecordLoader>
  );
}

function CreditNoteEditor({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const places = useMe().company.currency_digits;
  const form = useForm({
    resolver: zodResolver(createCreditNoteSchema(invoice)),
    defaultValues: buildCreditNoteValues(invoice),
  });
  const { control } = form;
  const { value: mode, onChange: setMode } = useController({ control, name: 'mode' }).field;
  const entries = useWatch({ control, name: 'entries' });
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => createCreditNote({ body, ...options }),
    ({ id }) => navigation.replace('CreditNote', { id }),
  );
  const nets = invoice.lines.map((line, index) => computeCreditNet(line, mode, entries[index]?.[mode], places));
  const total = sumDecimals(nets);
  const hasEntry = entries.some((entry) => parseDecimal(entry[mode])?.gt(0));

  return (
    <FormScreen
      title={t('finance.creditNotes.one')}
      form={form}
      draftKey={`credit-note.${invoice.id}`}
      footer={
        <TotalFooter label={t('finance.creditNotes.netTotal')} value={formatMoney(total)}>
          <Button label={t('finance.creditNotes.issue')} disabled={!hasEntry} isPending={isPending} onPress={submit} />
        </TotalFooter>
      }
    >
      <SummaryCard
        icon={RECORD_ICONS.credit_note}
        overline={t('finance.creditNotes.corrects', { number: invoice.number })}
        title={invoice.customer_name}
        subtitle={t('finance.creditNotes.noStockMove')}
      >
        <FormTextField control={control} name="reason" label={t('common.reason')} />
      </SummaryCard>
      <SegmentedControl
        options={CREDIT_MODES.map((value) => ({ value, label: t(`finance.creditNotes.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {invoice.lines.map((line, index) => {
        const uncredited = getUncredited(line);
        if (uncredited.qty.eq(0)) return null;
        return (
          <Card key={line.id}>
            <Row align="flex-start">
              <Column gap="none" flex={1}>
                <Text weight="semibold">{line.item_name}</Text>
                <Text variant="meta" color="textSecondary">
                  {t('finance.creditNotes.remaining', {
                    qty: formatQty(uncredited.qty, line.unit),
                    amount: formatMoney(uncredited.net_amount),
                  })}
                </Text>
              </Column>
              <Text weight="bold" isNumeric>
                {formatMoney(nets[index] ?? 0)}
              </Text>
            </Row>
            {mode === 'qty' ? (
              <FormStepper
                control={control}
                name={`entries.${index}.qty`}
                label={t('finance.creditNotes.qtyOf', { item: line.item_name })}
              />
            ) : (
              <FormDecimalField
                control={control}
                name={`entries.${index}.net_amount`}
                label={t('finance.creditNotes.reduction')}
                placeholder="0"
              />
            )}
          </Card>
        );
      })}
      {mode === 'qty' && (
        <Card>
          <FormSwitch
            control={control}
            name="reopens_order"
            label={t('finance.creditNotes.reopensOrder')}
            description={t('finance.creditNotes.reopensOrderHint')}
          />
        </Card>
      )}
    </FormScreen>
  );
}
