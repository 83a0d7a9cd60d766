import { t } from 'i18next';
import isEqual from 'lodash/isEqual';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { buildLineValues, describeLineChanges, pricedLinesSchema } from '@/components/priced-lines';
import { addDays, getToday } from '@/lib/dates';
import { formatDate } from '@/lib/format';
import { optionalText, type Reference, requiredReference, requiredText } from '@/lib/schemas';
import type { Quote, QuoteInput, SalesOrder, SalesOrderInput } from '@/services/generated';

/** The form of a quote or a sales order. `date` is the quote's validity or the order's promised date. */
export const documentSchema = z.object({
  customer: requiredReference,
  date: requiredText,
  customer_reference: optionalText,
  notes: optionalText,
  lines: pricedLinesSchema,
  version: z.number().optional(),
});

export type DocumentValues = z.input<typeof documentSchema>;
export type DocumentOutput = z.output<typeof documentSchema>;
export type DocumentForm = UseFormReturn<DocumentValues, unknown, DocumentOutput>;

export interface DocumentLabels {
  date: string;
  reference: string;
}

export function buildNewValues(customer: Reference | undefined, dayOffset: number): DocumentValues {
  return {
    customer: customer ? { id: customer.id, name: customer.name } : null,
    date: addDays(getToday(), dayOffset),
    customer_reference: '',
    notes: '',
    lines: [],
  };
}

function buildHeaderValues({ customer_id, customer_name, customer_reference, notes, version }: Quote | SalesOrder) {
  return { customer: { id: customer_id, name: customer_name }, customer_reference, notes, version };
}

export function buildQuoteValues(quote: Quote): DocumentValues {
  return {
    ...buildHeaderValues(quote),
    date: quote.valid_until,
    lines: quote.lines.map((line) => buildLineValues(line)),
  };
}

export function buildOrderValues(order: SalesOrder): DocumentValues {
  const date = order.promised_date;
  const lines = order.lines.map((line) => buildLineValues(line, line.promised_date === date ? '' : line.promised_date));
  return { ...buildHeaderValues(order), date, lines };
}

export function buildOrderInput({ customer, date, lines, ...fields }: DocumentOutput, siteId: string): SalesOrderInput {
  return {
    ...fields,
    site_id: siteId,
    customer_id: customer.id,
    promised_date: date,
    lines: lines.map(({ item, date: lineDate, ...line }) => ({ ...line, item_id: item.id, promised_date: lineDate })),
  };
}

export function buildQuoteInput(values: DocumentOutput, siteId: string): QuoteInput {
  const { promised_date: date, ...input } = buildOrderInput(values, siteId);
  return { ...input, valid_until: date };
}

/** Words what someone else saved, one sentence per change. */
export function describeDocumentChanges(
  previous: DocumentValues,
  latest: DocumentValues,
  labels: DocumentLabels,
): string[] {
  const headerFields = [
    { name: 'customer', label: t('sales.customer'), value: latest.customer?.name },
    { name: 'date', label: labels.date, value: formatDate(latest.date) },
    { name: 'customer_reference', label: labels.reference, value: latest.customer_reference },
    { name: 'notes', label: t('sales.notes'), value: latest.notes },
  ] as const;
  const headerChanges = headerFields
    .filter(({ name }) => !isEqual(previous[name], latest[name]))
    .map(({ label, value }) => t('sales.changedField', { label, value: value || t('common.none') }));
  return [...headerChanges, ...describeLineChanges(previous.lines, latest.lines)];
}
