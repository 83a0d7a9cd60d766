import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RECORD_ICONS } from '@/constants/icons';
import type { Search } from '@/hooks/use-search';
import { useMe, useSite } from '@/hooks/use-session';
import { joinParts } from '@/lib/format';
import type { Reference } from '@/lib/schemas';
import { useLocationChoices } from '@/services/stock';

import { PickerList, PickerSheet } from './picker-sheet';
import { ScanButton } from './scan/scan-button';
import { SegmentedControl } from './ui';

interface LocationPickerProps {
  /** Also offers the user's other sites. A location of another site is named with its site. */
  hasAllSites?: boolean;
  onPick: (location: Reference) => void;
  onClose: () => void;
}

export function LocationPicker(props: LocationPickerProps) {
  const { t } = useTranslation();
  return (
    <PickerSheet title={t('stock.locations.choose')} onClose={props.onClose}>
      {(search) => <LocationChoices {...props} search={search} />}
    </PickerSheet>
  );
}

/** Returns a function that names a location for a form field. */
export function useLocationNamer(): (location: { id: string; code: string; site_id?: string }) => Reference {
  const { sites } = useMe();
  const site = useSite();
  return ({ id, code, site_id: siteId }) => ({
    id,
    name: joinParts(code, siteId !== site.id && sites.find((each) => each.id === siteId)?.name),
  });
}

function LocationChoices({ hasAllSites, onPick, search }: LocationPickerProps & { search: Search }) {
  const { t } = useTranslation();
  const { sites } = useMe();
  const nameLocation = useLocationNamer();
  const [siteId, setSiteId] = useState(useSite().id);
  const query = useLocationChoices(siteId, search.query);
  return (
    <>
      {hasAllSites && sites.length > 1 && (
        <SegmentedControl
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={siteId}
          onChange={setSiteId}
        />
      )}
      <PickerList
        query={query}
        search={search}
        searchAccessory={<ScanButton isTonal types={['location']} onScan={(record) => onPick(nameLocation(record))} />}
        describeRow={({ code, item_count: count }) => ({
          title: code,
          subtitle: count ? t('stock.itemCount', { count }) : undefined,
          icon: RECORD_ICONS.location,
        })}
        empty={{ message: t('stock.locations.emptyMessage') }}
        onPick={([location]) => onPick(nameLocation({ site_id: siteId, ...location }))}
      />
    </>
  );
}
