import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/action-menu';
import { useAppNavigation } from '@/navigation/hooks';
import type { RecordType } from '@/services/generated';

/** Returns the menu action that opens a record's history, for a record that has an editor and no detail screen. */
export function useHistoryAction(refType: RecordType, refId: string): MenuAction {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    icon: 'history',
    label: t('common.history'),
    onPress: () => navigation.push('RecordHistory', { refType, refId }),
  };
}
