import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemPicker } from '@/components/item-picker';
import { Card, Section, SegmentedControl, SelectField, SwitchRow, Text } from '@/components/ui';
import type { ImportReport } from '@/services/generated';
import { zImportDateOrder, zImportDecimalSeparator, zImportEncoding } from '@/services/generated/zod.gen';
import type { ImportQuery } from '@/services/imports';

interface ImportOptionsProps {
  report: ImportReport;
  query: ImportQuery;
  onChange: (query: ImportQuery) => void;
}

/** Offers each option once an error calls for it, and keeps it on screen after the user has set it. */
export function ImportOptions({ report, query, onChange }: ImportOptionsProps) {
  const { t } = useTranslation();
  const [isPickingParent, setIsPickingParent] = useState(false);
  const isOffered = (option: keyof ImportQuery, code: string) =>
    query[option] !== undefined || report.error_codes.includes(code);
  const offers = {
    parent: report.fields.some(({ name, header }) => name === 'parent_sku' && header === undefined),
    encoding: isOffered('encoding', 'unknown_encoding'),
    decimalSeparator: isOffered('decimal_separator', 'ambiguous_number'),
    dateOrder: isOffered('date_order', 'ambiguous_date'),
    merge: isOffered('merge_repeated_keys', 'repeated_key'),
    skip: isOffered('skip_rows_without_key', 'missing_key'),
  };
  if (!Object.values(offers).includes(true)) return null;

  return (
    <Section title={t('imports.options')}>
      <Card>
        {offers.parent && (
          <SelectField label={t('imports.parent')} text={query.parent_sku} onPress={() => setIsPickingParent(true)} />
        )}
        {offers.encoding && (
          <>
            <Text weight="medium">{t('imports.encoding')}</Text>
            <SegmentedControl
              options={zImportEncoding.options.map((value) => ({ value, label: t(`imports.encodings.${value}`) }))}
              value={query.encoding}
              onChange={(encoding) => onChange({ ...query, encoding })}
            />
          </>
        )}
        {offers.decimalSeparator && (
          <>
            <Text weight="medium">{t('imports.decimalSeparator')}</Text>
            <SegmentedControl
              options={zImportDecimalSeparator.options.map((value) => ({
                value,
                label: t(`imports.decimalSeparators.${value}`),
              }))}
              value={query.decimal_separator}
              onChange={(decimal_separator) => onChange({ ...query, decimal_separator })}
            />
          </>
        )}
        {offers.dateOrder && (
          <>
            <Text weight="medium">{t('imports.dateOrder')}</Text>
            <SegmentedControl
              options={zImportDateOrder.options.map((value) => ({ value, label: t(`imports.dateOrders.${value}`) }))}
              value={query.date_order}
              onChange={(date_order) => onChange({ ...query, date_order })}
            />
          </>
        )}
        {offers.merge && (
          <SwitchRow
            label={t('imports.mergeRepeats')}
            description={t('imports.mergeRepeatsHint')}
            value={query.merge_repeated_keys ?? false}
            onChange={(merge_repeated_keys) => onChange({ ...query, merge_repeated_keys })}
          />
        )}
        {offers.skip && (
          <SwitchRow
            label={t('imports.skipKeyless')}
            description={t('imports.skipKeylessHint')}
            value={query.skip_rows_without_key ?? false}
            onChange={(skip_rows_without_key) => onChange({ ...query, skip_rows_without_key })}
          />
        )}
      </Card>
      {isPickingParent && (
        <ItemPicker
          onPick={([item]) => onChange({ ...query, parent_sku: item.sku })}
          onClose={() => setIsPickingParent(false)}
        />
      )}
    </Section>
  );
}
