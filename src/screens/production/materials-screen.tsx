import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormScreen, FormStepper, FormTextField, useSubmit } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { ScanButton } from '@/components/scan/scan-button';
import { FooterFigure } from '@/components/screen';
import { Button, Card, Column, Row, SummaryCard, Text } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { formatNumber, formatQty } from '@/lib/format';
import type { ScannedRecord } from '@/lib/scan/scanned-record';
import { parseDecimal } from '@/lib/schemas';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import {
  issueWorkOrderMaterial,
  returnWorkOrderMaterial,
  type WorkOrder,
  type WorkOrderComponent,
} from '@/services/generated';
import { useWorkOrder } from '@/services/production';
import { showToast } from '@/stores/overlays';

import {
  buildMaterialsValues,
  createMaterialsSchema,
  type Direction,
  getMaxQty,
  getSuggestedQty,
  type MaterialsOutput,
  type MaterialsValues,
} from './materials-form';

export function MaterialsScreen() {
  const { t } = useTranslation();
  const { id, direction } = useRouteParams<'WorkOrderMaterials'>();
  return (
    <RecordLoader title={t(`production.materials.${direction}`)} query={useWorkOrder(id, { refetchOnMount: 'always' })}>
      {(order) => <MaterialsForm order={order} direction={direction} />}
    </RecordLoader>
  );
}

function MaterialsForm({ order, direction }: { order: WorkOrder; direction: Direction }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const initialValues = buildMaterialsValues(order.components, direction);
  const form = useForm({
    resolver: zodResolver(createMaterialsSchema(order.components, direction)),
    defaultValues: initialValues,
    // The cached order can be older than the stock, so untouched quantities follow its refetch.
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
  });
  const send = direction === 'issue' ? issueWorkOrderMaterial : returnWorkOrderMaterial;
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => send({ path: { id: order.id }, body, ...options }),
    () => {
      showToast({ message: t(`production.materials.doneMessages.${direction}`) });
      navigation.goBack();
    },
  );
  const entries = useWatch({ control: form.control, name: 'entries' });
  const lineCount = entries.filter(({ qty }) => parseDecimal(qty)?.gt(0)).length;
  const title = t(`production.materials.${direction}`);

  const applyScannedLot = ({ id, lot, qty }: ScannedRecord) => {
    const index = order.components.findIndex((component) => component.item_id === id);
    if (index < 0) return t('production.materials.notOnOrder');
    if (!lot) return t('production.materials.noLotInCode');
    form.setValue(`entries.${index}.lot`, lot, { shouldDirty: true });
    if (qty) form.setValue(`entries.${index}.qty`, qty, { shouldDirty: true });
  };

  return (
    <FormScreen
      title={title}
      form={form}
      actions={
        direction === 'issue' && (
          <ScanButton title={t('production.materials.scanLot')} types={['lot', 'item']} onScan={applyScannedLot} />
        )
      }
      footer={
        <Row gap="lg">
          <FooterFigure label={t('production.materials.title')} value={formatNumber(lineCount)} />
          <Button
            flex={1}
            icon="check"
            label={title}
            disabled={lineCount === 0}
            isPending={isPending}
            onPress={submit}
          />
        </Row>
      }
    >
      <SummaryCard
        icon={direction === 'issue' ? 'tray-arrow-up' : 'tray-arrow-down'}
        overline={order.number}
        title={order.item_name}
        subtitle={t(`production.materials.hints.${direction}`)}
      />
      {order.components.map((component, index) => (
        <MaterialCard key={component.id} form={form} index={index} component={component} direction={direction} />
      ))}
    </FormScreen>
  );
}

interface MaterialCardProps {
  form: UseFormReturn<MaterialsValues, unknown, MaterialsOutput>;
  index: number;
  component: WorkOrderComponent;
  direction: Direction;
}

function MaterialCard({ form, index, component, direction }: MaterialCardProps) {
  const { t } = useTranslation();
  const maxQty = getMaxQty(component, direction);
  const suggestedQty = getSuggestedQty(component, direction);
  const qtyName = `entries.${index}.qty` as const;
  return (
    <Card>
      <Row align="flex-start" style={styles.heading}>
        <Column gap="none" flex={1}>
          <Text weight="semibold">{component.item_name}</Text>
          <Text variant="meta" color="textSecondary">
            {t('production.materials.issuedOf', {
              issued: formatQty(component.issued_qty),
              required: formatQty(component.required_qty, component.unit),
            })}
          </Text>
        </Column>
        <Column gap="none" align="flex-end">
          <Text weight="bold" tone={maxQty.gt(0) ? undefined : 'amber'} isNumeric>
            {formatQty(maxQty)}
          </Text>
          <Text variant="meta" color="textSecondary">
            {t(`production.materials.limits.${direction}`)}
          </Text>
        </Column>
      </Row>
      <Row align="flex-start">
        <FormStepper
          flex={1}
          control={form.control}
          name={qtyName}
          label={t('production.materials.qtyOf', { name: component.item_name })}
        />
        {direction === 'issue' && (
          <FormTextField
            flex={1}
            control={form.control}
            name={`entries.${index}.lot`}
            label={t('stock.lot')}
            placeholder={t('stock.move.oldestFirst')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
        {direction === 'return' && suggestedQty.gt(0) && (
          <Button
            flex={1}
            variant="tonal"
            label={t('production.materials.fillUnused', { qty: formatQty(suggestedQty) })}
            onPress={() => form.setValue(qtyName, suggestedQty.toFixed(), { shouldDirty: true })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
});
