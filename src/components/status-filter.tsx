import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/option-sheet';
import { IconButton, type Option } from '@/components/ui';

interface StatusFilterButtonProps<Status extends string> {
  options: Option<Status>[];
  value: Status | undefined;
  /** Gets undefined for all statuses. */
  onChange: (status: Status | undefined) => void;
}

/** Reaches the statuses that have no counter. */
export function StatusFilterButton<Status extends string>({
  options,
  value,
  onChange,
}: StatusFilterButtonProps<Status>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="filter-variant" label={t('common.filterByStatus')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet<Status | 'all'>
          title={t('common.filterByStatus')}
          options={[{ value: 'all', label: t('common.all') }, ...options]}
          value={value ?? 'all'}
          onChange={(choice) => onChange(options.find((option) => option.value === choice)?.value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
