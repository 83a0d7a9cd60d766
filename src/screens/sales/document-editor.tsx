import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormDateField, FormReferenceField, FormScreen, FormTextField } from '@/components/form';
import { PartnerPicker } from '@/components/partner-picker';
import { PricedLines, PricedLinesTotal } from '@/components/priced-lines';
import { RecordLoader } from '@/components/record-detail';
import { Card, Column, Notice, Row } from '@/components/ui';
import { useMe } from '@/hooks/use-session';
import { getToday } from '@/lib/dates';
import type { Partner } from '@/services/generated';
import { usePartner } from '@/services/partners';

import { describeDocumentChanges, type DocumentForm, type DocumentLabels, type DocumentValues } from './document-form';

interface DocumentEditorProps {
  title: string;
  form: DocumentForm;
  storedValues: DocumentValues;
  draftKey: string;
  labels: DocumentLabels;
  /** Stands under the lines. */
  estimate: ReactNode;
  hasLineDates?: boolean;
  isCustomerFixed?: boolean;
  notice?: string;
  buttons: ReactNode;
}

/** The editor of a quote or a sales order. */
export function DocumentEditor({
  form,
  labels,
  estimate,
  hasLineDates,
  isCustomerFixed,
  notice,
  buttons,
  ...screenProps
}: DocumentEditorProps) {
  const { t } = useTranslation();
  const { control } = form;
  const isInAnotherYear = useWatch({ control, name: 'date' }).slice(0, 4) !== getToday().slice(0, 4);

  // Stored lines carry the previous customer's tax rate, so they return to the default.
  const resetTaxRates = (newCustomerId: string) => {
    const { customer, lines } = form.getValues();
    if (!customer || customer.id === newCustomerId) return;
    lines.forEach((_, index) => form.setValue(`lines.${index}.tax_rate_pct`, '', { shouldDirty: true }));
  };

  return (
    <FormScreen
      {...screenProps}
      form={form}
      describeConflict={({ previous, latest }) => describeDocumentChanges(previous, latest, labels)}
      footer={
        <>
          <DocumentTotal form={form} />
          <Row align="stretch">{buttons}</Row>
        </>
      }
    >
      {notice ? <Notice tone="blue" message={notice} /> : null}
      <Card>
        <Row wrap align="flex-start">
          <Column style={styles.customer}>
            <FormReferenceField
              control={control}
              name="customer"
              label={t('sales.customer')}
              disabled={isCustomerFixed}
              renderPicker={({ onPick, onClose }) => (
                <PartnerPicker
                  kind="customer"
                  onClose={onClose}
                  onPick={(customer) => {
                    resetTaxRates(customer.id);
                    onPick(customer);
                  }}
                />
              )}
            />
          </Column>
          <Column style={isInAnotherYear ? styles.dateWithYear : styles.date}>
            <FormDateField control={control} name="date" label={labels.date} />
          </Column>
        </Row>
      </Card>
      <PricedLines isSale control={control} dateLabel={hasLineDates ? labels.date : undefined} />
      {estimate}
      <Card>
        <FormTextField control={control} name="customer_reference" label={labels.reference} autoCorrect={false} />
        <FormTextField multiline control={control} name="notes" label={t('sales.notes')} />
      </Card>
    </FormScreen>
  );
}

function DocumentTotal({ form: { control } }: { form: DocumentForm }) {
  const companyRate = useMe().company.tax_rate_pct;
  const customerRate = usePartner(useWatch({ control, name: 'customer' })?.id).data?.tax_rate_pct;
  return <PricedLinesTotal control={control} defaultTaxRatePct={customerRate ?? companyRate} />;
}

interface CustomerLoaderProps {
  title: string;
  customerId: string | undefined;
  children: (customer?: Partner) => ReactNode;
}

/** Loads the customer that a new document starts with, if there is one. */
export function CustomerLoader({ title, customerId, children }: CustomerLoaderProps) {
  const query = usePartner(customerId);
  if (!customerId) return children();
  return (
    <RecordLoader title={title} query={query}>
      {children}
    </RecordLoader>
  );
}

// The date moves below the customer where the row is too narrow for both.
const styles = StyleSheet.create({
  customer: { flexGrow: 3, flexBasis: 190 },
  date: { flexGrow: 1, flexBasis: 120 },
  dateWithYear: { flexGrow: 1, flexBasis: 160 },
});
