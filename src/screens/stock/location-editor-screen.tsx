import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BarcodeField } from '@/components/barcode-field';
import { FormScreen, FormTextField, useSubmit } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, Row, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSite } from '@/hooks/use-session';
import { optionalText, requiredText } from '@/lib/schemas';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { Location } from '@/services/generated';
import { saveLocation, useLocation } from '@/services/stock';
import type { Send } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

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
  const send: Send<z.output<typeof locationSchema>, Location> = (fields, options) =>
    saveLocation(location?.id, { ...fields, site_id: location?.site_id ?? site.id }, options);
  const save = useSubmit(form, send, ({ id }) =>
    location ? navigation.goBack() : navigation.replace('Location', { id }),
  );
  // Neighbouring shelves differ in their last characters, so the code stays as the start of the next one.
  const saveAndAdd = useSubmit(form, send, ({ code }) => {
    showToast({ message: t('stock.locations.added', { code }) });
    form.reset({ code, barcode: '' });
  });

  return (
    <FormScreen
      title={t(location ? 'stock.locations.edit' : 'stock.locations.new')}
      form={form}
      storedValues={storedValues}
      footer={
        <Row align="stretch">
          {!location && (
            <Button
              flex={3}
              variant="outlined"
              label={t('stock.locations.saveAndAdd')}
              disabled={save.isPending}
              isPending={saveAndAdd.isPending}
              onPress={saveAndAdd.submit}
            />
          )}
          <Button
            flex={2}
            icon="check"
            label={t('common.save')}
            disabled={saveAndAdd.isPending}
            isPending={save.isPending}
            onPress={save.submit}
          />
        </Row>
      }
    >
      <SummaryCard
        icon={RECORD_ICONS.location}
        overline={location?.site_name ?? site.name}
        title={location?.code ?? t('stock.locations.one')}
        subtitle={t('stock.locations.editorHint')}
      />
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
