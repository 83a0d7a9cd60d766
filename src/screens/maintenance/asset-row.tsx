import { useTranslation } from 'react-i18next';

import { ListRow, Pill } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { Asset } from '@/services/generated';

import { ASSET_TONES, formatRunHours } from './descriptions';

export function AssetRow({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tone = ASSET_TONES[asset.status];
  return (
    <ListRow
      icon={RECORD_ICONS.asset}
      tone={tone}
      title={asset.name}
      subtitle={joinParts(asset.work_centre_name, formatRunHours(asset.run_hours))}
      trailing={<Pill tone={tone} label={t(`maintenance.statuses.${asset.status}`)} />}
      onPress={() => navigation.push('Asset', { id: asset.id })}
    />
  );
}
