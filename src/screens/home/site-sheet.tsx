import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/option-sheet';
import { RECORD_ICONS } from '@/constants/icons';
import { useMe, useSite } from '@/hooks/use-session';
import { useSessionStore } from '@/stores/session';

/** Switches the site that lists and postings use. */
export function SiteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <OptionSheet
      title={t('auth.chooseSite')}
      options={useMe().sites.map(({ id, name }) => ({ value: id, label: name, icon: RECORD_ICONS.site }))}
      value={useSite().id}
      onChange={(siteId) => useSessionStore.setState({ siteId })}
      onClose={onClose}
    />
  );
}
