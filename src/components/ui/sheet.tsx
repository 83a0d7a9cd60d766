import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '@/constants/metrics';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { registerSheet } from '@/stores/overlays';

import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

const TALL_SNAP_POINTS = ['88%'];

interface SheetProps {
  title: string;
  onClose: () => void;
  /** A tall sheet has a fixed height, and its content scrolls by itself. Any other fits its content. */
  isTall?: boolean;
  /** The Shop Floor size of the close button. */
  isLarge?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet, open for as long as it is mounted. Its children render in a portal:
 * keep the state of a text input in a child component, and pass the screen's contexts as props.
 */
export function Sheet(props: SheetProps) {
  return (
    <Portal>
      <SheetSurface {...props} />
    </Portal>
  );
}

function SheetSurface({ title, onClose, isTall, isLarge, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  const [availableHeight, setAvailableHeight] = useState<number>();
  // After a resize, the library's setToPosition ignores position 0, which leaves a sheet that would fill its container
  // at its old position, possibly below the window. So the top margin limits the content, and is not part of topInset.
  const maxContentHeight = availableHeight && availableHeight - insets.top - spacing.sm;

  useAnnouncement(title);
  useEffect(() => registerSheet(), []);
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const header = (
    <Row style={styles.header}>
      <Text role="heading" variant="heading" style={styles.fill}>
        {title}
      </Text>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('common.close')}
        size={isLarge ? sizes.shopFloorTouch : undefined}
        onPress={onClose}
      />
    </Row>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
        style={styles.fill}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          enablePanDownToClose
          enableContentPanningGesture={!isTall}
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          topInset={insets.top}
          maxDynamicContentSize={maxContentHeight}
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
        >
          {isTall ? (
            <Column flex={1} style={[styles.content, { paddingBottom }]}>
              {header}
              {children}
            </Column>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <Column style={[styles.content, { paddingBottom }]}>
                {header}
                {children}
              </Column>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

// The library's own backdrop, background and handle are screen reader stops, with labels such as "Bottom sheet handle".
function Background({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

function Handle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.controlOutline }]} />;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, { backgroundColor: colors.scrim }]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: 2,
    borderRadius: radii.pill,
  },
  content: { paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.xs, paddingLeft: spacing.xs, marginRight: -spacing.xs },
});
