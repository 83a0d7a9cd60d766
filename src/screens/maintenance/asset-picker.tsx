import { useTranslation } from 'react-i18next';

import { NewRecordSheet } from '@/components/new-record-sheet';
import { type CreationControls, PickerList, PickerSheet } from '@/components/picker-sheet';
import { RECORD_ICONS } from '@/constants/icons';
import type { Search } from '@/hooks/use-search';
import { useSite } from '@/hooks/use-session';
import { type Asset, createAsset } from '@/services/generated';
import { useAssets } from '@/services/maintenance';

interface AssetPickerProps {
  onPick: (asset: Asset) => void;
  onClose: () => void;
}

export function AssetPicker(props: AssetPickerProps) {
  const { t } = useTranslation();
  return (
    <PickerSheet title={t('maintenance.chooseAsset')} onClose={props.onClose}>
      {(search) => <AssetChoices {...props} search={search} />}
    </PickerSheet>
  );
}

function AssetChoices({ search, onPick }: AssetPickerProps & { search: Search }) {
  const { t } = useTranslation();
  const site = useSite();
  const renderSheet = (controls: CreationControls<Asset>) => (
    <NewRecordSheet
      {...controls}
      title={t('maintenance.newAsset')}
      hint={t('maintenance.newAssetHint')}
      create={({ name }, options) => createAsset({ body: { name, site_id: site.id }, ...options })}
    />
  );
  return (
    <PickerList
      query={useAssets({ q: search.query })}
      search={search}
      describeRow={(asset) => ({ icon: RECORD_ICONS.asset, title: asset.name, subtitle: asset.work_centre_name })}
      empty={{ message: t('maintenance.noAssets') }}
      creation={{ label: t('maintenance.newAsset'), renderSheet }}
      onPick={([asset]) => onPick(asset)}
    />
  );
}
