import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';
import { type ServerFile, useFileActions } from '@/hooks/use-file-actions';

export function PrintShareButtons({ file }: { file: ServerFile }) {
  const { t } = useTranslation();
  const { print, share, isPrinting, isSharing } = useFileActions(file);
  return (
    <Row wrap>
      <Button
        flex={1}
        variant="tonal"
        icon="printer"
        label={t('common.print')}
        isPending={isPrinting}
        onPress={print}
      />
      <Button
        flex={1}
        variant="tonal"
        icon="share-variant"
        label={t('common.share')}
        isPending={isSharing}
        onPress={share}
      />
    </Row>
  );
}
