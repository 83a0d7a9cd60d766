import { useTranslation } from 'react-i18next';

import { RECORD_ICONS } from '@/constants/icons';
import { useCreateButton } from '@/hooks/use-create-button';
import type { Search } from '@/hooks/use-search';
import { formatMinutes } from '@/lib/durations';
import { useWorkCentres } from '@/services/engineering';
import type { WorkCentre } from '@/services/generated';

import { PickerList, PickerSheet } from './picker-sheet';
import type { EmptyContent } from './record-list';

interface WorkCentrePickerProps {
  /** The default is the current site. */
  siteId?: string;
  onPick: (workCentre: WorkCentre) => void;
  onClose: () => void;
}

export function WorkCentrePicker(props: WorkCentrePickerProps) {
  const { t } = useTranslation();
  const actions = useCreateButton('WorkCentreEditor', t('engineering.workCentre.add'), props.onClose);
  const message = t(actions ? 'engineering.workCentre.emptyMessage' : 'engineering.workCentre.noneToChoose');
  return (
    <PickerSheet title={t('engineering.workCentre.choose')} onClose={props.onClose}>
      {(search) => <WorkCentreChoices {...props} search={search} empty={{ message, actions }} />}
    </PickerSheet>
  );
}

interface WorkCentreChoicesProps extends WorkCentrePickerProps {
  search: Search;
  empty: EmptyContent;
}

function WorkCentreChoices({ siteId, onPick, search, empty }: WorkCentreChoicesProps) {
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
      empty={empty}
      onPick={([workCentre]) => onPick(workCentre)}
    />
  );
}
