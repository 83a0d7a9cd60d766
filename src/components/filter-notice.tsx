import { useTranslation } from 'react-i18next';

import { Button, Notice } from './ui';

/** Names the filter that narrows a list, where no counter or tab shows it. */
export function FilterNotice({ filter, onClear }: { filter: string; onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="blue"
      icon="filter-variant"
      message={t('common.filterShowing', { filter })}
      action={<Button variant="text" label={t('common.clear')} onPress={onClear} />}
    />
  );
}
