import Big from 'big.js';
import { Fragment } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, Divider, ListRow, Pill, Row, RowGroup, Text } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { formatQty } from '@/lib/format';
import type { PurchaseOrderLine } from '@/services/generated';

import { QtyFields, StockFields } from './entry-fields';
import { sumEnteredQty } from './receive-values';
import type { ReceiveForm } from './use-receipt-posting';

interface ReceiveLineProps {
  form: ReceiveForm;
  line: PurchaseOrderLine;
  /** The line's entries in the form's field array. */
  slots: { key: string; index: number }[];
  onAddEntry: () => void;
  onRemoveEntry: (index: number) => void;
}

export function ReceiveLine({ form, line, slots, onAddEntry, onRemoveEntry }: ReceiveLineProps) {
  const { t } = useTranslation();
  const progress = t('purchasing.receive.progress', {
    ordered: formatQty(line.qty),
    received: formatQty(line.qty_received),
  });
  if (line.closed || slots.length === 0) {
    const pill = line.closed ? (
      <Pill tone="slate" label={t('purchasing.receive.closedShort')} />
    ) : (
      Big(line.qty_open).eq(0) && <Pill tone="green" icon="check" label={t('purchasing.statuses.received')} />
    );
    return (
      <RowGroup>
        <ListRow
          title={line.item_name}
          subtitle={progress}
          trailing={pill}
          onPress={line.closed ? undefined : onAddEntry}
        />
      </RowGroup>
    );
  }

  return (
    <Card style={!line.is_service && styles.card}>
      <Row align="flex-start" style={styles.inset}>
        <Column gap="none" flex={1}>
          <Text weight="semibold">{line.item_name}</Text>
          <Text variant="meta" color="textSecondary">
            {progress}
          </Text>
        </Column>
        <Column gap="none" align="flex-end">
          <Text weight="bold" isNumeric>
            {formatQty(line.qty_open, line.unit)}
          </Text>
          <Text variant="meta" color="textSecondary">
            {t('purchasing.receive.remaining')}
          </Text>
        </Column>
      </Row>
      {slots.map(({ key, index }, position) => (
        <Fragment key={key}>
          {position > 0 && <Divider />}
          <QtyFields form={form} line={line} index={index} />
          {!line.is_service && <StockFields form={form} line={line} index={index} />}
          {position > 0 && (
            <Button
              variant="text"
              icon="delete"
              label={t('purchasing.receive.removeLot')}
              onPress={() => onRemoveEntry(index)}
            />
          )}
        </Fragment>
      ))}
      <AddLotButton form={form} line={line} onPress={onAddEntry} />
    </Card>
  );
}

/** Appears once every entry of a line has a lot and part of the line is still missing. */
function AddLotButton({ form, line, onPress }: Pick<ReceiveLineProps, 'form' | 'line'> & { onPress: () => void }) {
  const { t } = useTranslation();
  const canSplit = useWatch({
    control: form.control,
    name: 'entries',
    compute: (entries) =>
      entries.every(({ lineId, lot }) => lineId !== line.id || lot !== '') &&
      sumEnteredQty(entries, line.id).lt(line.qty_open),
  });
  return canSplit && <Button variant="text" icon="plus" label={t('purchasing.receive.addLot')} onPress={onPress} />;
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  inset: { paddingHorizontal: spacing.xs },
});
