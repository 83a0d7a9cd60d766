import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui';
import { radii } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { type DocumentFile, isImage, isPdf, useDocumentFile } from '@/services/documents';

/** A larger image is downloaded only when the user opens it. */
const MAX_IMAGE_BYTES = 4 * 1024 * 1024;

interface DocumentThumbnailProps {
  document: DocumentFile & { size_bytes?: number };
  /** Shows the whole image instead of cropping it. */
  isLarge?: boolean;
  /** The default is a square of 48. */
  style?: StyleProp<ViewStyle>;
}

/** Shows an image document itself, and an icon for any other. */
export function DocumentThumbnail({ document, isLarge, style }: DocumentThumbnailProps) {
  const { colors } = useTheme();
  const { data: file } = useDocumentFile(document, isImage(document) && (document.size_bytes ?? 0) <= MAX_IMAGE_BYTES);
  const otherIcon = isPdf(document) ? 'file-pdf-box' : 'file-document';
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { backgroundColor: colors.primaryContainer, borderColor: colors.outline },
        style ?? styles.square,
      ]}
    >
      {isImage(document) && file ? (
        <Image
          source={file.uri}
          recyclingKey={document.id}
          contentFit={isLarge ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={isImage(document) ? 'image' : otherIcon} size={isLarge ? 56 : 26} color="primary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderRadius: radii.notice,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { width: 48, height: 48 },
});
