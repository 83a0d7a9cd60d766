import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BarcodeField } from '@/components/barcode-field';
import { FormScreen, FormTextField, useSubmit } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card } from '@/components/ui';
import { useSite } from '@/hooks/use-session';
import { optionalText, requiredText } from '@/lib/schemas';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { Location } from '@/services/generated';
import { saveLocation, useLocation } from '@/services/stock';

const locationSchema = z.object({ code: requiredText, barcode: optionalText, version: z.number().optional() });

export function LocationEditorScreen() {
  const id = useRouteParams<'LocationEditor'>()?.id;
  return id ? <StoredLocationEditor id={id} /> : <LocationEditor />;
}

function StoredLocationEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('stock.locations.edit')} query={useLocation(id)}>
      {(location) => <LocationEditor location={location} />}
    </RecordLoader>
  );
}

function LocationEditor({ location }: { location?: Location }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const site = useSite();
  const storedValues: z.input<typeof locationSchema> = {
    code: location?.code ?? '',
    barcode: location?.barcode ?? '',
    ...(location && { version: location.version }),
  };
  const form = useForm({ resolver: zodResolver(locationSchema), defaultValues: storedValues });
  const { submit, isPending } = useSubmit(
    form,
    (fields, options) => saveLocation(location?.id, { ...fields, site_id: location?.site_id ?? site.id }, options),
    ({ id }) => (location ? navigation.goBack() : navigation.replace('Location', { id })),
  );

  return (
    <FormScreen
      title={t(location ? 'stock.locations.edit' : 'stock.locations.new')}
      form={form}
      storedValues={storedValues}
      footer={<Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="code"
          label={t('stock.locations.code')}
          hint={t('stock.locations.codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <BarcodeField control={form.control} name="barcode" hint={t('stock.locations.barcodeHint')} />
      </Card>
    </FormScreen>
  );
}
