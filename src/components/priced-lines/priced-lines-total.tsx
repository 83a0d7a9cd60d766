import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/hooks/use-session';
import { formatMoney } from '@/lib/format';
import { computeTotals } from '@/lib/totals';

import { Column, Row, Text } from '../ui';
import { type DocumentControl, parseLine, type PricedLineValues, selectLinesControl } from './line-values';

interface PricedLinesTotalProps<Values extends { lines: PricedLineValues[] }> {
  control: DocumentControl<Values>;
  /** The rate of lines without their own. */
  defaultTaxRatePct?: string;
}

/** The live total of PricedLines, for the footer. */
export function PricedLinesTotal<Values extends { lines: PricedLineValues[] }>({
  control,
  defaultTaxRatePct,
}: PricedLinesTotalProps<Values>) {
  const { t } = useTranslation();
  const digits = useMe().company.currency_digits;
  const lines = useWatch({ control: selectLinesControl(control), name: 'lines' });
  const validLines = lines.flatMap((line) => parseLine(line, defaultTaxRatePct).amounts ?? []);
  const invalidCount = lines.length - validLines.length;
  const { net, tax, gross } = computeTotals(validLines, digits);
  const label = t(tax.gt(0) ? 'sales.lines.totalBeforeTax' : 'sales.lines.total');

  return (
    <Row accessible aria-label={`${label}: ${formatMoney(net)}`}>
      <Column gap="none" flex={1}>
        <Text weight="semibold">{label}</Text>
        {invalidCount > 0 && (
          <Text variant="caption" color="danger">
            {t('sales.lines.excluded', { count: invalidCount })}
          </Text>
        )}
        {invalidCount === 0 && tax.gt(0) && (
          <Text variant="caption" weight="regular" color="textSecondary">
            {t('sales.lines.withTax', { amount: formatMoney(gross) })}
          </Text>
        )}
      </Column>
      <Text variant="figure" isNumeric>
        {formatMoney(net)}
      </Text>
    </Row>
  );
}
