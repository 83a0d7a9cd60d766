import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, Row, Text } from '@/components/ui';
import { useOpenDocument } from '@/hooks/use-open-document';
import { joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { isImage, isPdf, useDocumentFile, useDocuments } from '@/services/documents';
import type { Document } from '@/services/generated';

import { DocumentThumbnail } from './document-thumbnail';

/** Opens the current revision of an item's drawing. It draws nothing for an item without one. */
export function DrawingCard({ itemId }: { itemId: string }) {
  const documents = useDocuments({ ref_type: 'item', ref_id: itemId }).data?.pages[0]?.data ?? [];
  // While another item's documents load, the previous item's are still there.
  const drawings = documents.filter((document) => document.ref_id === itemId && (isImage(document) || isPdf(document)));
  return drawings[0] ? <DrawingLink drawing={drawings[0]} otherCount={drawings.length - 1} /> : null;
}

function DrawingLink({ drawing, otherCount }: { drawing: Document; otherCount: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { open } = useOpenDocument(drawing);
  // Downloading now keeps the drawing available if the network drops during the operation.
  useDocumentFile(drawing);

  const openDrawing = () =>
    otherCount > 0 ? navigation.push('RecordDocuments', { refType: 'item', refId: drawing.ref_id }) : open();
  return (
    <Card onPress={openDrawing}>
      <Row gap="md">
        <DocumentThumbnail document={drawing} style={{ width: 56, height: 56 }} />
        <Column gap="none" flex={1}>
          <Text variant="title" weight="bold" color="primary">
            {t('documents.openDrawing')}
          </Text>
          <Text color="textSecondary" numberOfLines={2}>
            {joinParts(
              drawing.title,
              t('documents.revisionShort', { revision: drawing.revision }),
              otherCount > 0 && t('documents.otherDrawings', { count: otherCount }),
            )}
          </Text>
        </Column>
        <Icon name="chevron-right" size={26} color="primary" />
      </Row>
    </Card>
  );
}
