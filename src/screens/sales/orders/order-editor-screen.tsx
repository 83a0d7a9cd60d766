import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSubmit } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button } from '@/components/ui';
import { useSite } from '@/hooks/use-session';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { confirmSalesOrder, type Partner, type SalesOrder } from '@/services/generated';
import { saveSalesOrder, useSalesOrder } from '@/services/sales';
import { type Send, showErrorToast } from '@/services/use-command';

import { CustomerLoader, DocumentEditor } from '../document-editor';
import {
  buildNewValues,
  buildOrderInput,
  buildOrderValues,
  type DocumentOutput,
  documentSchema,
} from '../document-form';
import { FormEstimate } from '../form-estimate';

const DEFAULT_PROMISE_DAYS = 14;

export function OrderEditorScreen() {
  const { t } = useTranslation();
  const { id, customerId } = useRouteParams<'SalesOrderEditor'>() ?? {};
  return id ? (
    <StoredOrderEditor id={id} />
  ) : (
    <CustomerLoader title={t('sales.orders.new')} customerId={customerId}>
      {(customer) => <OrderEditor customer={customer} />}
    </CustomerLoader>
  );
}

function StoredOrderEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('sales.orders.edit')} query={useSalesOrder(id)}>
      {(order) => <OrderEditor order={order} />}
    </RecordLoader>
  );
}

function OrderEditor({ order, customer }: { order?: SalesOrder; customer?: Partner }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currentSiteId = useSite().id;
  const siteId = order?.site_id ?? currentSiteId;
  const isDraft = !order || order.status === 'draft';
  const storedValues = order ? buildOrderValues(order) : buildNewValues(customer, DEFAULT_PROMISE_DAYS);
  const form = useForm({ resolver: zodResolver(documentSchema), defaultValues: storedValues });

  const save: Send<DocumentOutput, SalesOrder> = (values, options) =>
    saveSalesOrder(order?.id, buildOrderInput(values, siteId), options);
  // Once the draft is saved the form is done. If confirming fails, the order's screen offers it again.
  const saveAndConfirm: typeof save = async (values, options) => {
    const saved = await save(values, options);
    await confirmSalesOrder({ path: { id: saved.data.id } }).catch(showErrorToast);
    return saved;
  };
  const openOrder = ({ id }: SalesOrder) =>
    order ? navigation.popTo('SalesOrder', { id }) : navigation.replace('SalesOrder', { id });
  const saving = useSubmit(form, save, openOrder);
  const confirming = useSubmit(form, saveAndConfirm, openOrder);

  return (
    <DocumentEditor
      hasLineDates
      isCustomerFixed={!isDraft}
      title={order?.number ?? t('sales.orders.new')}
      form={form}
      storedValues={storedValues}
      draftKey={`sales-order.${order?.id ?? customer?.id ?? 'new'}`}
      labels={{ date: t('sales.orders.promisedDate'), reference: t('sales.orders.reference') }}
      estimate={<FormEstimate isPromise form={form} siteId={siteId} order={order} />}
      buttons={
        <>
          <Button
            flex={1}
            variant={isDraft ? 'outlined' : 'primary'}
            label={t(isDraft ? 'sales.saveDraft' : 'sales.orders.saveChanges')}
            disabled={confirming.isPending}
            isPending={saving.isPending}
            onPress={saving.submit}
          />
          {isDraft && (
            <Button
              flex={1.2}
              icon="check"
              label={t('sales.orders.confirm')}
              disabled={saving.isPending}
              isPending={confirming.isPending}
              onPress={confirming.submit}
            />
          )}
        </>
      }
    />
  );
}
