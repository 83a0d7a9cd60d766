import Big from 'big.js';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/metrics';
import { useMe } from '@/hooks/use-session';
import { formatDate, formatMoney, formatPercent, formatQty, joinParts } from '@/lib/format';
import { computeLineNet } from '@/lib/totals';

import { FormDateField, FormDecimalField, FormStepper } from '../form';
import { Card, Column, FieldMessage, Icon, IconButton, Row, Text, Touchable } from '../ui';
import { FieldSlot } from './field-slot';
import { type LinesControl, parseLine, type PricedLineValues } from './line-values';

/** The width of each field's padding and buttons. */
const FRAME_WIDTHS = { qty: 108, price: 32, discount: 32 };
const FIELD_NAMES = ['item', 'qty', 'price', 'discount_pct', 'tax_rate_pct'] as const;

export interface LineOptions {
  /** Adds the discount, the tax rate and the margin. */
  isSale?: boolean;
  /** Lets a line have its own date. */
  dateLabel?: string;
}

interface PricedLineCardProps extends LineOptions {
  control: LinesControl;
  index: number;
  /** The width of one digit at the user's text size. */
  digitWidth: number;
  onRemove: (index: number, line: PricedLineValues) => void;
}

/** Subscribes to its own line only, so a keystroke renders one card however long the document is. */
export function PricedLineCard(props: PricedLineCardProps) {
  const { control, index, isSale, dateLabel, digitWidth, onRemove } = props;
  const { t } = useTranslation();
  const digits = useMe().company.currency_digits;
  const [isExpanded, setIsExpanded] = useState(false);
  const path = `lines.${index}` as const;
  // Names match by prefix, so without compute and exact, line 1 would also render for lines 10 to 19.
  const line = useWatch({ control, name: path, compute: (values) => ({ ...values }) });
  const fieldPaths = FIELD_NAMES.map((name) => `${path}.${name}` as const);
  const errors = useFormState({ control, name: fieldPaths, exact: true }).errors.lines?.[index];
  const { item } = line;
  const { amounts, issue } = parseLine(line);
  const net = amounts && computeLineNet(amounts, digits);
  // A field that is still being typed is not an error until the form is saved.
  const liveIssue = issue && !isBeingTyped(line[issue.field as 'qty']) ? issue : undefined;
  const message = liveIssue?.message ?? FIELD_NAMES.map((name) => errors?.[name]?.message).find(Boolean);
  const bindField = <Name extends 'qty' | 'price' | 'discount_pct' | 'tax_rate_pct'>(name: Name) => ({
    control,
    name: `${path}.${name}` as const,
    hidesMessage: true,
    isInvalid: liveIssue?.field === name,
  });

  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Touchable
          aria-label={t('sales.lines.options', { item: item.name })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.title}
        >
          <Text weight="semibold" numberOfLines={2}>
            {item.name}
          </Text>
          <Row gap="xs">
            <Text variant="meta" color="textSecondary" numberOfLines={2} style={styles.detail}>
              {joinParts(
                item.sku,
                item.available_qty && t('sales.lines.available', { qty: formatQty(item.available_qty, item.unit) }),
                line.date && formatDate(line.date),
              )}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="primary" />
          </Row>
        </Touchable>
        <Column gap="none" align="flex-end">
          <Text weight="bold" isNumeric>
            {net ? formatMoney(net) : '–'}
          </Text>
          {net && item.unit_cost ? <LineMargin net={net} cost={Big(item.unit_cost).times(amounts.qty)} /> : null}
        </Column>
        <IconButton
          icon="delete"
          color="textSecondary"
          label={t('sales.lines.remove', { item: item.name })}
          onPress={() => onRemove(index, line)}
        />
      </Row>
      <Row wrap align="flex-start" style={styles.fields}>
        <FieldSlot width={FRAME_WIDTHS.qty + Math.max(line.qty.length, 2) * digitWidth}>
          <FormStepper {...bindField('qty')} label={t('sales.lines.qtyOf', { item: item.name })} />
        </FieldSlot>
        <Row align="flex-start" style={[styles.fields, styles.priceFields]}>
          <FieldSlot width={FRAME_WIDTHS.price + Math.max(line.price.length, 6) * digitWidth}>
            <FormDecimalField {...bindField('price')} isRightAligned label={t('sales.lines.price')} />
          </FieldSlot>
          {isSale && (
            <FieldSlot width={FRAME_WIDTHS.discount + 5 * digitWidth}>
              <FormDecimalField
                {...bindField('discount_pct')}
                isRightAligned
                label={t('sales.lines.discount')}
                placeholder="0"
                suffix="%"
              />
            </FieldSlot>
          )}
        </Row>
      </Row>
      {(isExpanded || errors?.tax_rate_pct) && (
        <Row align="flex-start" style={styles.fields}>
          {dateLabel ? (
            <FormDateField
              isOptional
              flex={2}
              control={control}
              name={`${path}.date`}
              label={dateLabel}
              placeholder={t('sales.lines.sameDate')}
            />
          ) : null}
          {isSale && (
            <FormDecimalField
              {...bindField('tax_rate_pct')}
              flex={1}
              label={t('sales.lines.taxRate')}
              placeholder={t('sales.lines.defaultTaxRate')}
              suffix="%"
            />
          )}
        </Row>
      )}
      {message ? <FieldMessage message={message} /> : null}
    </Card>
  );
}

function LineMargin({ net, cost }: { net: Big; cost: Big }) {
  const { t } = useTranslation();
  if (net.eq(0) || cost.eq(0)) return null;
  const marginPct = net.minus(cost).div(net).times(100);
  return (
    <Text variant="caption" weight="regular" color={marginPct.lt(0) ? 'danger' : 'textSecondary'} isNumeric>
      {t('sales.lines.marginPct', { pct: formatPercent(marginPct, 0) })}
    </Text>
  );
}

const isBeingTyped = (text: string): boolean => /^(0?\.?0*|\d+\.)$/.test(text);

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs + 2, gap: 6 },
  header: { marginRight: -spacing.sm },
  title: { flex: 1, minHeight: sizes.touch, justifyContent: 'center', paddingLeft: spacing.xs },
  detail: { flexShrink: 1 },
  fields: { gap: 6 },
  priceFields: { flexGrow: 1, flexShrink: 1 },
});
