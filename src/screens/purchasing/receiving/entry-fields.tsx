import Big from 'big.js';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormReferenceField, FormStepper } from '@/components/form';
import { LocationPicker } from '@/components/location-picker';
import { ScanField } from '@/components/scan/scan-field';
import { Button, Column, Icon, Row, SwitchRow, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { sizes } from '@/constants/metrics';
import { formatQty } from '@/lib/format';
import type { ScannedRecord } from '@/lib/scan/scanned-record';
import { parseDecimal } from '@/lib/schemas';
import type { PurchaseOrderLine } from '@/services/generated';

import { sumEnteredQty } from './receive-values';
import type { ReceiveForm } from './use-receipt-posting';

interface EntryProps {
  form: ReceiveForm;
  line: PurchaseOrderLine;
  index: number;
}

export function QtyFields({ form, line, index }: EntryProps) {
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

export function StockFields({ form: { control }, line, index }: EntryProps) {
  const { t } = useTranslation();
  const { value: lot, onChange: setLot } = useController({ control, name: `entries.${index}.lot` }).field;
  const { value: requestsInspection, onChange: setRequestsInspection } = useController({
    control,
    name: `entries.${index}.requestsInspection`,
  }).field;

  const applyLotScan = (record: ScannedRecord) => {
    if (record.id !== line.item_id) return t('purchasing.receive.otherItemLot', { item: record.name });
    return record.lot ? setLot(record.lot) : t('purchasing.receive.noLotOnLabel');
  };

  return (
    <Column gap="none">
      <Row wrap align="flex-start">
        <Column style={styles.field}>
          <ScanField
            label={t('purchasing.receive.lot')}
            placeholder={t('purchasing.receive.automaticLot')}
            value={lot}
            onChange={setLot}
            types={['item']}
            onScan={applyLotScan}
            onUnmatched={(scan) => setLot(scan.gs1?.lot ?? scan.code)}
          />
        </Column>
        <Column style={styles.field}>
          <FormReferenceField
            control={control}
            name={`entries.${index}.location`}
            label={t('purchasing.receive.location')}
            placeholder={t('purchasing.receive.defaultLocation')}
            renderPicker={(controls) => <LocationPicker {...controls} />}
          />
        </Column>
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
  field: { flexGrow: 1, flexBasis: 156 },
  state: { minHeight: sizes.control },
  shrink: { flexShrink: 1 },
});
