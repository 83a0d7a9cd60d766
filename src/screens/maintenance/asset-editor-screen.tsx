import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BarcodeField } from '@/components/barcode-field';
import {
  FormDecimalField,
  FormReferenceField,
  FormScreen,
  FormSwitch,
  FormTextField,
  useSubmit,
} from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, Section } from '@/components/ui';
import { WorkCentrePicker } from '@/components/work-centre-picker';
import { useSite } from '@/hooks/use-session';
import { allowBlank, nonNegativeDecimal, optionalReference, optionalText, requiredText } from '@/lib/schemas';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { Asset } from '@/services/generated';
import { saveAsset, useAsset } from '@/services/maintenance';

const assetSchema = z.object({
  name: requiredText,
  barcode: optionalText,
  work_centre: optionalReference,
  run_hours: allowBlank(nonNegativeDecimal),
  counts_operation_time: z.boolean(),
  version: z.number().optional(),
});

function buildAssetValues(asset: Asset | undefined): z.input<typeof assetSchema> {
  return {
    name: asset?.name ?? '',
    barcode: asset?.barcode ?? '',
    work_centre: asset?.work_centre_id ? { id: asset.work_centre_id, name: asset.work_centre_name ?? '' } : null,
    run_hours: '',
    counts_operation_time: asset?.work_centre_id ? asset.counts_operation_time : true,
    ...(asset && { version: asset.version }),
  };
}

export function AssetEditorScreen() {
  const id = useRouteParams<'AssetEditor'>()?.id;
  return id ? <StoredAssetEditor id={id} /> : <AssetEditor />;
}

function StoredAssetEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('maintenance.editAsset')} query={useAsset(id)}>
      {(asset) => <AssetEditor asset={asset} />}
    </RecordLoader>
  );
}

function AssetEditor({ asset }: { asset?: Asset }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const site = useSite();
  const storedValues = buildAssetValues(asset);
  const form = useForm({ resolver: zodResolver(assetSchema), defaultValues: storedValues });
  const { control } = form;
  const hasWorkCentre = useWatch({ control, name: 'work_centre' }) !== null;
  const { submit, isPending } = useSubmit(
    form,
    ({ work_centre: workCentre, ...fields }, options) =>
      saveAsset(asset?.id, { ...fields, site_id: asset?.site_id ?? site.id, work_centre_id: workCentre?.id }, options),
    ({ id }) => (asset ? navigation.goBack() : navigation.replace('Asset', { id })),
  );

  return (
    <FormScreen
      title={t(asset ? 'maintenance.editAsset' : 'maintenance.newAsset')}
      form={form}
      draftKey={`asset.${asset?.id ?? 'new'}`}
      storedValues={storedValues}
      footer={<Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />}
    >
      <Card>
        <FormTextField control={control} name="name" label={t('common.name')} />
        <BarcodeField control={control} name="barcode" hint={t('maintenance.barcodeHint')} />
        <FormReferenceField
          isOptional
          control={control}
          name="work_centre"
          label={t('maintenance.workCentre')}
          placeholder={t('common.none')}
          hint={t('maintenance.workCentreHint')}
          renderPicker={(controls) => <WorkCentrePicker {...controls} />}
        />
      </Card>
      {(!asset || hasWorkCentre) && (
        <Section title={t('maintenance.runHours')}>
          <Card>
            {!asset && (
              <FormDecimalField
                control={control}
                name="run_hours"
                label={t('maintenance.meterShows')}
                suffix={t('maintenance.hourUnit')}
                placeholder="0"
              />
            )}
            {hasWorkCentre && (
              <FormSwitch
                control={control}
                name="counts_operation_time"
                label={t('maintenance.countsOperationTime')}
                description={t('maintenance.countsOperationTimeHint')}
              />
            )}
          </Card>
        </Section>
      )}
    </FormScreen>
  );
}
