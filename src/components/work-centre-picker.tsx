import { useTranslation } from 'react-i18next';

import { RECORD_ICONS } from '@/constants/icons';
import type { Search } from '@/hooks/use-search';
import { useCan, useSite } from '@/hooks/use-session';
import { formatMinutes } from '@/lib/durations';
import { DEFAULT_CAPACITY_MIN, useWorkCentres } from '@/services/engineering';
import { createWorkCentre, type WorkCentre } from '@/services/generated';

import { NewRecordSheet } from './new-record-sheet';
import { type CreationControls, PickerList, PickerSheet } from './picker-sheet';

interface WorkCentrePickerProps {
  /** The default is the current site. */
  siteId?: string;
  onPick: (workCentre: WorkCentre) => void;
  onClose: () => void;
}

export function WorkCentrePicker(props: WorkCentrePickerProps) {
  const { t } = useTranslation();
  return (
    <PickerSheet title={t('engineering.workCentre.choose')} onClose={props.onClose}>
      {(search) => <WorkCentreChoices {...props} search={search} />}
    </PickerSheet>
  );
}

function WorkCentreChoices({ siteId, onPick, search }: WorkCentrePickerProps & { search: Search }) {
  const { t } = useTranslation();
  const site = useSite();
  const canCreate = useCan()('bom.write');
  const site_id = siteId ?? site.id;
  const renderSheet = (controls: CreationControls<WorkCentre>) => (
    <NewRecordSheet
      {...controls}
      title={t('engineering.workCentre.new')}
      hint={t('engineering.workCentre.newHint', { time: formatMinutes(DEFAULT_CAPACITY_MIN) })}
      create={({ name }, options) =>
        createWorkCentre({ body: { name, site_id, capacity_min_per_day: DEFAULT_CAPACITY_MIN }, ...options })
      }
    />
  );
  return (
    <PickerList
      query={useWorkCentres({ site_id, q: search.query })}
      search={search}
      describeRow={({ name, queued_minutes: minutes }) => ({
        title: name,
        subtitle: t('engineering.workCentre.queuedTime', { time: formatMinutes(minutes) }),
        icon: RECORD_ICONS.work_centre,
      })}
      empty={{ message: t(canCreate ? 'engineering.workCentre.emptyMessage' : 'engineering.workCentre.noneToChoose') }}
      creation={canCreate && { label: t('engineering.workCentre.new'), renderSheet }}
      onPick={([workCentre]) => onPick(workCentre)}
    />
  );
}
