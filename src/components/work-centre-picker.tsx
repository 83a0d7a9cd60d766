import { useTranslation } from 'react-i18next';

import { RECORD_ICONS } from '@/constants/icons';
import type { Search } from '@/hooks/use-search';
import { formatMinutes } from '@/lib/durations';
import { useWorkCentres } from '@/services/engineering';
import type { WorkCentre } from '@/services/generated';

import { PickerList, PickerSheet } from './picker-sheet';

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
  return (
    <PickerList
      query={useWorkCentres({ q: search.query, ...(siteId && { site_id: siteId }) })}
      search={search}
      describeRow={({ name, queued_minutes: minutes }) => ({
        title: name,
        subtitle: t('engineering.workCentre.queuedTime', { time: formatMinutes(minutes) }),
        icon: RECORD_ICONS.work_centre,
      })}
      empty={{ message: t('engineering.workCentre.noneToChoose') }}
      onPick={([workCentre]) => onPick(workCentre)}
    />
  );
}
