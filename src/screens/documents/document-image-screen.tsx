import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { RecordLoader } from '@/components/record-detail';
import { Footer, Screen } from '@/components/screen';
import { IconButton, Text } from '@/components/ui';
import { useFileActions } from '@/hooks/use-file-actions';
import { useTheme } from '@/hooks/use-theme';
import { useRouteParams } from '@/navigation/hooks';
import { describeDocumentFile, useDocumentFile } from '@/services/documents';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

export function DocumentImageScreen() {
  const { t } = useTranslation();
  const { id, name, title } = useRouteParams<'DocumentImage'>();
  const document = { id, file_name: name, content_type: 'image/*' };
  const query = useDocumentFile(document);
  const { share, isSharing } = useFileActions(describeDocumentFile(document));
  return (
    <RecordLoader title={title} query={query}>
      {({ uri }) => (
        <Screen
          title={title}
          actions={<IconButton icon="export-variant" label={t('common.share')} disabled={isSharing} onPress={share} />}
        >
          <ZoomableImage uri={uri} label={title} />
          <Footer>
            <Text variant="meta" color="textSecondary" align="center">
              {t('documents.zoomHint')}
            </Text>
          </Footer>
        </Screen>
      )}
    </RecordLoader>
  );
}

function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const { colors } = useTheme();
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // In the unscaled image's pixels, so that zooming keeps the centre of the view.
  const offset = useSharedValue({ x: 0, y: 0 });

  const limitOffset = ({ x, y }: { x: number; y: number }) => {
    'worklet';
    const hiddenShare = (1 - 1 / scale.get()) / 2;
    const [maxX, maxY] = [frame.get().width * hiddenShare, frame.get().height * hiddenShare];
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  );
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) =>
    offset.set(limitOffset({ x: offset.get().x + changeX / scale.get(), y: offset.get().y + changeY / scale.get() })),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = limitOffset(offset.get());
    return { transform: [{ scale: scale.get() }, { translateX: x }, { translateY: y }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
        style={[styles.frame, { backgroundColor: colors.viewfinder }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={uri}
            alt={label}
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
