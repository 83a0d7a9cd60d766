import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DocumentThumbnail } from '@/components/files/document-thumbnail';
import { FileSourceSheet } from '@/components/files/file-source-sheet';
import { Button, Icon, IconButton, Notice, Row, Section, Text, Touchable } from '@/components/ui';
import { radii } from '@/constants/metrics';
import { useDocumentUpload } from '@/hooks/use-document-upload';
import { useCan, useMe } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';
import { formatNumber, formatPercent } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { LocalFile } from '@/platform/files';
import { isImage, useDocuments } from '@/services/documents';
import type { RecordType } from '@/services/generated';
import { addUnsentPhoto, removeUnsentPhoto, useUnsentPhotoStore } from '@/stores/unsent-photos';

interface PhotoStripProps {
  refType: RecordType;
  refId: string;
  canAdd: boolean;
}

/** Shows the images among a record's documents, and adds one from the camera or the photo library. */
export function PhotoStrip({ refType, refId, canAdd }: PhotoStripProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const navigation = useAppNavigation();
  const canUpload = useCan()('document.write') && canAdd;
  const [isChoosing, setIsChoosing] = useState(false);
  const userId = useMe().id;
  const unsentPhotos = useUnsentPhotoStore((state) => state.photos).filter(
    (photo) => photo.userId === userId && photo.recordId === refId,
  );
  const oldestUnsentFile = unsentPhotos[0]?.file;
  const upload = useDocumentUpload({ onSuccess: (_, { file }) => removeUnsentPhoto(file) });
  const documents = useDocuments({ ref_type: refType, ref_id: refId }).data?.pages[0]?.data ?? [];
  const photos = documents.filter(isImage).reverse();
  if (photos.length === 0 && !canUpload && !oldestUnsentFile) return null;

  const uploadPhoto = (file: LocalFile) => {
    upload.run({
      file,
      ref_type: refType,
      ref_id: refId,
      title: t('quality.photoNumber', { number: photos.length + 1 }),
    });
  };

  const addPhoto = (file: LocalFile) => {
    addUnsentPhoto({ userId, recordId: refId, file });
    uploadPhoto(file);
  };

  return (
    <Section title={t('quality.photos')} aside={photos.length > 0 ? formatNumber(photos.length) : undefined}>
      <Row wrap>
        {photos.map((photo) => (
          <Touchable
            key={photo.id}
            aria-label={photo.title}
            onPress={() =>
              navigation.push('DocumentImage', { id: photo.id, name: photo.file_name, title: photo.title })
            }
            style={styles.tile}
          >
            <DocumentThumbnail document={photo} style={styles.photo} />
          </Touchable>
        ))}
        {canUpload && (
          <Touchable
            aria-label={t('quality.addPhoto')}
            disabled={upload.isPending}
            onPress={() => setIsChoosing(true)}
            style={[
              styles.tile,
              styles.addTile,
              { backgroundColor: colors.primaryContainer, borderColor: tones.blue.outline },
            ]}
          >
            <Icon name="camera-plus" size={26} color="primary" />
            <Text variant="meta" weight="semibold" color="primary" align="center">
              {upload.isPending ? formatPercent(upload.progress * 100, 0) : t('quality.addPhoto')}
            </Text>
          </Touchable>
        )}
      </Row>
      {oldestUnsentFile && !upload.isPending && (
        <Notice
          tone="red"
          message={t('quality.photoNotSent', { count: unsentPhotos.length })}
          action={
            <>
              <Button variant="text" label={t('common.retry')} onPress={() => uploadPhoto(oldestUnsentFile)} />
              <IconButton
                icon="delete-outline"
                label={t('quality.discardPhoto')}
                onPress={() => removeUnsentPhoto(oldestUnsentFile)}
              />
            </>
          }
        />
      )}
      {isChoosing && (
        <FileSourceSheet
          isPhotoOnly
          title={t('quality.addPhoto')}
          onPick={addPhoto}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { width: '31.6%', height: 88 },
  photo: { flex: 1, borderRadius: radii.tile },
  addTile: { borderRadius: radii.tile, borderWidth: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
