import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDateField, FormReferenceField, FormScreen, FormTextField, useSubmit } from '@/components/form';
import { PickerList, PickerSheet } from '@/components/picker-sheet';
import { RecordLoader } from '@/components/record-detail';
import type { EmptyContent } from '@/components/record-list';
import { Button, Card } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useCreateButton } from '@/hooks/use-create-button';
import type { Search } from '@/hooks/use-search';
import { getToday } from '@/lib/dates';
import { optionalReference, optionalText, type Reference, requiredReference, requiredText } from '@/lib/schemas';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { createMaintenanceJob } from '@/services/generated';
import { useAsset, useAssets } from '@/services/maintenance';

import { AssigneeField } from './assignee-field';

const schema = z.object({
  asset: requiredReference,
  title: requiredText,
  notes: optionalText,
  due_date: z.string(),
  assignee: optionalReference,
});

export function NewJobScreen() {
  const assetId = useRouteParams<'MaintenanceJobEditor'>()?.assetId;
  return assetId ? <NewJobOfAsset assetId={assetId} /> : <NewJobEditor asset={null} />;
}

function NewJobOfAsset({ assetId }: { assetId: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('maintenance.newJob')} query={useAsset(assetId)}>
      {({ id, name }) => <NewJobEditor asset={{ id, name }} />}
    </RecordLoader>
  );
}

function NewJobEditor({ asset }: { asset: Reference | null }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { asset, title: '', notes: '', due_date: getToday(), assignee: null },
  });
  const { control } = form;
  const { submit, isPending } = useSubmit(
    form,
    ({ asset: { id }, assignee, ...fields }, options) =>
      createMaintenanceJob({ body: { ...fields, asset_id: id, assignee_id: assignee?.id }, ...options }),
    ({ id }) => navigation.replace('MaintenanceJob', { id }),
  );
  return (
    <FormScreen
      title={t('maintenance.newJob')}
      form={form}
      draftKey={`maintenance-job.new.${asset?.id ?? ''}`}
      footer={<Button icon="check" label={t('maintenance.createJob')} isPending={isPending} onPress={submit} />}
    >
      <Card>
        <FormReferenceField
          control={control}
          name="asset"
          label={t('maintenance.asset')}
          renderPicker={(controls) => <AssetPicker {...controls} />}
        />
        <FormTextField control={control} name="title" label={t('maintenance.jobTitle')} />
        <FormDateField control={control} name="due_date" label={t('maintenance.due')} />
        <AssigneeField control={control} name="assignee" />
        <FormTextField multiline control={control} name="notes" label={t('maintenance.notes')} />
      </Card>
    </FormScreen>
  );
}

function AssetPicker({ onPick, onClose }: { onPick: (asset: Reference) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const actions = useCreateButton('AssetEditor', t('maintenance.addAsset'), onClose);
  return (
    <PickerSheet title={t('maintenance.chooseAsset')} onClose={onClose}>
      {(search) => (
        <AssetChoices search={search} empty={{ message: t('maintenance.noAssets'), actions }} onPick={onPick} />
      )}
    </PickerSheet>
  );
}

interface AssetChoicesProps {
  search: Search;
  empty: EmptyContent;
  onPick: (asset: Reference) => void;
}

function AssetChoices({ search, empty, onPick }: AssetChoicesProps) {
  return (
    <PickerList
      query={useAssets({ q: search.query })}
      search={search}
      describeRow={(asset) => ({ icon: RECORD_ICONS.asset, title: asset.name, subtitle: asset.work_centre_name })}
      empty={empty}
      onPick={([asset]) => onPick(asset)}
    />
  );
}
