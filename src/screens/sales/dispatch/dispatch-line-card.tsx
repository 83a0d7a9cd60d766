import Big from 'big.js';
import { useState } from 'react';
import { type Control, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  FieldMessage,
  Icon,
  IconButton,
  ProgressBar,
  Row,
  SelectField,
  Stepper,
  Text,
} from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { formatQty, joinParts } from '@/lib/format';
import type { SalesOrderLine } from '@/services/generated';

import { type DispatchValues, findPickError, type PickValues, subtractToZero, sumPicks } from './dispatch-values';
import { LotSheet } from './lot-sheet';

interface DispatchLineCardProps {
  control: Control<DispatchValues, unknown, FieldValues>;
  line: SalesOrderLine;
  siteId: string;
}

export function DispatchLineCard({ control, line, siteId }: DispatchLineCardProps) {
  const { t } = useTranslation();
  const [lotSheetIndex, setLotSheetIndex] = useState<number>();
  const { field, fieldState } = useController({
    control,
    name: `picks.${line.id}`,
    defaultValue: [{ qty: '0', lot: '' }],
  });
  const picks = field.value;
  const pickedQty = sumPicks(picks);
  const error = findPickError(line, picks) ?? (fieldState.invalid ? t('fieldErrors.non_negative_decimal') : undefined);
  const isComplete = pickedQty.eq(line.qty_open);
  const updatePick = (index: number, change: Partial<PickValues>) =>
    field.onChange(picks.map((pick, pickIndex) => (pickIndex === index ? { ...pick, ...change } : pick)));

  return (
    <Card tone={isComplete ? 'green' : undefined}>
      <Row align="flex-start" style={styles.header}>
        <Column gap="none" flex={1}>
          <Text weight="semibold" numberOfLines={2}>
            {line.item_name}
          </Text>
          <Text variant="meta" color="textSecondary">
            {joinParts(
              line.sku,
              Big(line.qty_reserved).gt(0) &&
                t('sales.orders.progress.reserved', { qty: formatQty(line.qty_reserved) }),
              !line.is_service && t('sales.dispatch.free', { qty: formatQty(line.available_qty) }),
            )}
          </Text>
        </Column>
        <Text weight="bold" isNumeric>
          {t('sales.orders.progress.open', { qty: formatQty(line.qty_open, line.unit) })}
        </Text>
      </Row>
      <Row style={styles.header}>
        <Column flex={1}>
          <ProgressBar segments={[{ value: pickedQty, tone: isComplete ? 'green' : 'blue' }]} total={line.qty_open} />
        </Column>
        <Icon name={isComplete ? 'check-circle' : 'circle-outline'} size={16} tone={isComplete ? 'green' : 'slate'} />
      </Row>
      {picks.map((pick, index) => (
        <Row key={index} align="flex-start" style={styles.pick}>
          <Stepper
            ref={index === 0 ? field.ref : undefined}
            flex={1}
            label={t('sales.lines.qtyOf', { item: line.item_name })}
            isInvalid={error !== undefined}
            value={pick.qty}
            onChange={(qty) => updatePick(index, { qty })}
          />
          {!line.is_service && (
            <SelectField
              flex={1.2}
              label={t('sales.dispatch.lot')}
              text={pick.lot || t('sales.dispatch.oldestLot')}
              onPress={() => setLotSheetIndex(index)}
            />
          )}
          {picks.length > 1 && (
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('sales.dispatch.removeLot')}
              onPress={() => field.onChange(picks.filter((other) => other !== pick))}
            />
          )}
        </Row>
      ))}
      {error ? <FieldMessage message={error} /> : null}
      {pickedQty.lt(line.qty_open) && picks.every(({ lot }) => lot !== '') && (
        <Button
          variant="text"
          icon="plus"
          label={t('sales.dispatch.addLot')}
          onPress={() => field.onChange([...picks, { qty: subtractToZero(line.qty_open, pickedQty), lot: '' }])}
        />
      )}
      {lotSheetIndex !== undefined && (
        <LotSheet
          line={line}
          siteId={siteId}
          value={picks[lotSheetIndex]?.lot ?? ''}
          onChange={(lot) => updatePick(lotSheetIndex, { lot })}
          onClose={() => setLotSheetIndex(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs },
  pick: { gap: 6 },
});
