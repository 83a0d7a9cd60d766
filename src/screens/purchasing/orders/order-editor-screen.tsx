import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateField, FormReferenceField, FormScreen, FormTextField, useSubmit } from '@/components/form';
import { PartnerPicker } from '@/components/partner-picker';
import { PricedLines, PricedLinesTotal } from '@/components/priced-lines';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, Notice, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSite } from '@/hooks/use-session';
import { parseDecimal, type Reference } from '@/lib/schemas';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { getItem, getPartner, type Item, type PurchaseOrder } from '@/services/generated';
import { loadSupplierPrices, savePurchaseOrder, usePurchaseOrder } from '@/services/purchasing';
import { showToast } from '@/stores/overlays';

import {
  buildNewOrderValues,
  buildOrderValues,
  describeOrderChanges,
  getDefaultTerms,
  orderSchema,
  type OrderValues,
} from './order-form';

interface Origin {
  supplierId?: string;
  itemId?: string;
}

export function OrderEditorScreen() {
  const { id, supplierId, itemId } = useRouteParams<'PurchaseOrderEditor'>() ?? {};
  if (id) return <StoredOrderEditor id={id} />;
  if (supplierId || itemId) return <PrefilledOrderEditor supplierId={supplierId} itemId={itemId} />;
  return <OrderEditor draftId="new" values={buildNewOrderValues(null)} />;
}

function StoredOrderEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('purchasing.orders.one')} query={usePurchaseOrder(id)}>
      {(order) => <OrderEditor draftId={id} order={order} values={buildOrderValues(order)} />}
    </RecordLoader>
  );
}

async function loadPrefilledValues({ supplierId, itemId }: Origin): Promise<OrderValues> {
  const item = itemId ? (await getItem({ path: { id: itemId } })).data : undefined;
  const id = supplierId ?? item?.supplier_id;
  if (!id) return buildNewOrderValues(null, item);
  const [{ data: supplier }, prices] = await Promise.all([getPartner({ path: { id } }), loadSupplierPrices(id)]);
  return buildNewOrderValues({ id, name: supplier.name }, item, item && prices[item.id]);
}

function PrefilledOrderEditor(origin: Origin) {
  const { t } = useTranslation();
  // The values hold a date and a price, so they are never reused from an earlier visit.
  const query = useQuery({
    queryKey: ['newPurchaseOrder', origin],
    queryFn: () => loadPrefilledValues(origin),
    gcTime: 0,
  });
  return (
    <RecordLoader title={t('purchasing.orders.new')} query={query}>
      {(values) => <OrderEditor draftId={`new.${origin.itemId ?? origin.supplierId}`} values={values} />}
    </RecordLoader>
  );
}

function OrderEditor({ draftId, order, values }: { draftId: string; order?: PurchaseOrder; values: OrderValues }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const site = useSite();
  const form = useForm({ resolver: zodResolver(orderSchema), defaultValues: values });
  const { control } = form;
  const isPlaced = order !== undefined && order.status !== 'draft';
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => savePurchaseOrder(order?.id, { ...body, site_id: order?.site_id ?? site.id }, options),
    ({ id }) => (order ? navigation.goBack() : navigation.replace('PurchaseOrder', { id })),
  );

  const loadTerms = async (items: Item[]) => {
    const prices = await loadSupplierPrices(form.getValues('supplier')?.id);
    return items.map((item) => getDefaultTerms(item, prices[item.id]));
  };

  // Prices may have been typed, so a new supplier's are offered instead of applied.
  const offerLastPrices = async (supplier: Reference) => {
    const prices = await loadSupplierPrices(supplier.id);
    const listChanges = () =>
      form.getValues('lines').flatMap(({ item, price }, index) => {
        const lastPrice = prices[item.id];
        return lastPrice && !parseDecimal(price)?.eq(lastPrice) ? [{ index, lastPrice }] : [];
      });
    if (listChanges().length === 0) return;
    const applyPrices = () =>
      listChanges().forEach(({ index, lastPrice }) =>
        form.setValue(`lines.${index}.price`, lastPrice, { shouldDirty: true }),
      );
    showToast({
      message: t('purchasing.orders.lastPricesDiffer', { supplier: supplier.name }),
      action: { label: t('purchasing.orders.useLastPrices'), onPress: applyPrices },
    });
  };

  return (
    <FormScreen
      title={isPlaced ? t('purchasing.orders.amend') : (order?.number ?? t('purchasing.orders.new'))}
      form={form}
      draftKey={`purchase-order.${draftId}`}
      storedValues={values}
      describeConflict={({ previous, latest }) => describeOrderChanges(previous, latest)}
      footer={
        <>
          <PricedLinesTotal control={control} />
          <Button
            icon="check"
            label={t(isPlaced ? 'purchasing.orders.saveChanges' : 'purchasing.orders.save')}
            isPending={isPending}
            onPress={submit}
          />
        </>
      }
    >
      {isPlaced && (
        <SummaryCard icon={RECORD_ICONS.purchase_order} overline={order.number} title={order.supplier_name}>
          <Notice tone="blue" message={t('purchasing.orders.amendNotice')} />
        </SummaryCard>
      )}
      <Card>
        {!isPlaced && (
          <FormReferenceField
            control={control}
            name="supplier"
            label={t('purchasing.supplier')}
            renderPicker={({ onPick, onClose }) => (
              <PartnerPicker
                kind="supplier"
                onClose={onClose}
                onPick={(supplier) => {
                  onPick(supplier);
                  void offerLastPrices(supplier);
                }}
              />
            )}
          />
        )}
        <FormDateField control={control} name="expected_date" label={t('purchasing.orders.expected')} />
      </Card>
      <PricedLines control={control} dateLabel={t('purchasing.orders.expected')} loadTerms={loadTerms} />
      <Card>
        <FormTextField multiline control={control} name="notes" label={t('purchasing.orders.notes')} />
      </Card>
    </FormScreen>
  );
}
