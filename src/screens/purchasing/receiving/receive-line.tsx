import Big from 'big.js';
import { Fragment } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormReferenceField, FormStepper } from '@/components/form';
import { LocationPicker } from '@/components/location-picker';
import { ScanField } from '@/components/scan/scan-field';
import { Button, Card, Column, Divider, Icon, ListRow, Pill, Row, RowGroup, SwitchRow, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { sizes, spacing } from '@/constants/metrics';
import { formatQty } from '@/lib/format';
import type { ScannedRecord } from '@/lib/scan/scanned-record';
import { parseDecimal } from '@/lib/schemas';
import type { PurchaseOrderLine } from '@/services/generated';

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
function AddLotButton({ form, line, onPress }: Omit<EntryProps, 'index'> & { onPress: () => void }) {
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

interface EntryProps extends Pick<ReceiveLineProps, 'form' | 'line'> {
  index: number;
}

function QtyFields({ form, line, index }: EntryProps) {
  const { t } = useTranslation();
  const name = `entries.${index}.qty` as const;
  const enteredQty = useWatch({
    control: form.control,
    name: 'entries',
    compute: (entries) => sumEnteredQty(entries, line.id).toFixed(),
  });
  const missingQty = Big(line.qty_open).minus(enteredQty);
  const receiveAll = () =>
    form.setValue(name, missingQty.plus(parseDecimal(form.getValues(name)) ?? 0).toFixed(), { shouldDirty: true });
  const state = missingQty.eq(0)
    ? ({ tone: 'green', icon: 'check-circle', text: t('purchasing.receive.lineComplete') } as const)
    : ({
        tone: 'amber',
        icon: 'alert',
        text: t('purchasing.receive.excess', { qty: formatQty(missingQty.abs()) }),
      } as const);

  return (
    <Row align="flex-start">
      <FormStepper
        flex={1}
        control={form.control}
        name={name}
        label={t('purchasing.receive.qtyOf', { item: line.item_name })}
      />
      <Column flex={1}>
        {missingQty.gt(0) ? (
          <Button
            variant="tonal"
            label={t('purchasing.receive.receiveAll', { qty: formatQty(line.qty_open) })}
            onPress={receiveAll}
          />
        ) : (
          <Row gap="xs" justify="center" style={styles.state}>
            <Icon name={state.icon} tone={state.tone} />
            <Text weight="semibold" tone={state.tone} style={styles.shrink}>
              {state.text}
            </Text>
          </Row>
        )}
      </Column>
    </Row>
  );
}

function StockFields({ form: { control }, line, index }: EntryProps) {
  const { t } = useTranslation();
  const { value: lot, onChange: setLot } = useController({ control, name: `entries.${index}.lot` }).field;
  const { value: requestsInspection, onChange: setRequestsInspection } = useController({
    control,
    name: `entries.${index}.requestsInspection`,
  }).field;

  const takeLot = (record: ScannedRecord) => {
    if (record.id !== line.item_id) return t('purchasing.receive.otherItemLot', { item: record.name });
    return record.lot ? setLot(record.lot) : t('purchasing.receive.noLotOnLabel');
  };

  return (
    <Column gap="none">
      <Row align="flex-start">
        <ScanField
          flex={1}
          label={t('purchasing.receive.lot')}
          placeholder={t('purchasing.receive.automaticLot')}
          value={lot}
          onChange={setLot}
          types={['item']}
          onScan={takeLot}
          onUnmatched={(scan) => setLot(scan.gs1?.lot ?? scan.code)}
        />
        <FormReferenceField
          flex={1}
          control={control}
          name={`entries.${index}.location`}
          label={t('purchasing.receive.location')}
          placeholder={t('purchasing.receive.defaultLocation')}
          renderPicker={(controls) => <LocationPicker {...controls} />}
        />
      </Row>
      <SwitchRow
        icon={RECORD_ICONS.inspection}
        label={t('purchasing.receive.requestInspection')}
        value={requestsInspection}
        onChange={setRequestsInspection}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  inset: { paddingHorizontal: spacing.xs },
  state: { minHeight: sizes.control },
  shrink: { flexShrink: 1 },
});
