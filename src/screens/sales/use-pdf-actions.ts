import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/action-menu';
import { useFileActions } from '@/hooks/use-file-actions';
import type { Download } from '@/services/file-transfer';

/** Returns the menu entries that share and print the PDF of the document with a number. */
export function usePdfActions(number: string, download: Download): MenuAction[] {
  const { t } = useTranslation();
  const { print, share } = useFileActions({ name: `${number}.pdf`, download });
  return [
    { icon: 'share-variant', label: t('sales.sharePdf'), onPress: share },
    { icon: 'printer', label: t('sales.printPdf'), onPress: print },
  ];
}
