import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal, Snackbar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { MAX_FONT_SCALE, radii, sizes, spacing } from '@/constants/metrics';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { type Choice, type Confirmation, type Toast, useOverlayStore } from '@/stores/overlays';

import { Button, Column, Icon, Row, Text } from './ui';

const TOAST_DURATION_MS = 4_000;
const LONG_TOAST_DURATION_MS = 8_000;
/** Clears the tallest footer, so that a toast never covers a screen's buttons. */
const TOAST_BOTTOM_OFFSET = 124;

/**
 * Draws sheets, the confirmation dialog and the toast above children, and hides covered children from screen readers.
 * Each overlay mounts its portal on demand, so the latest is on top.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const { toast, confirmation, openSheetCount } = useOverlayStore();
  const isCovered = openSheetCount > 0 || confirmation !== null;
  return (
    <Portal.Host>
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.fill}
      >
        {children}
      </View>
      {confirmation && (
        <Portal>
          <ConfirmationDialog {...confirmation} />
        </Portal>
      )}
      {toast && (
        <Portal key={toast.id}>
          <ToastBar {...toast} />
        </Portal>
      )}
    </Portal.Host>
  );
}

/** PaperProvider ignores the system's reduced motion setting once it is given a theme. */
const useMotionTheme = () => ({ animation: { scale: useReducedMotion() ? 0 : 1 } });

function ConfirmationDialog(props: Confirmation & { resolve: (choice: Choice) => void }) {
  const { title, message, confirmLabel, alternativeLabel, isDestructive, resolve } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const motionTheme = useMotionTheme();
  useAnnouncement(title);
  const answer = (choice: Choice) => {
    useOverlayStore.setState({ confirmation: null });
    resolve(choice);
  };

  return (
    <Dialog
      visible
      theme={{ ...motionTheme, colors: { backdrop: colors.scrim } }}
      onDismiss={() => answer('cancel')}
      style={[styles.dialog, { backgroundColor: colors.card }]}
    >
      <ScrollView role="alertdialog" aria-label={title}>
        <Column style={styles.dialogContent}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer('confirm')}
          />
          {alternativeLabel ? (
            <Button variant="outlined" label={alternativeLabel} onPress={() => answer('alternative')} />
          ) : null}
          <Button variant="text" label={t('common.goBack')} onPress={() => answer('cancel')} />
        </Column>
      </ScrollView>
    </Dialog>
  );
}

function ToastBar({ id, message, isError, action }: Toast & { id: number }) {
  const { colors } = useTheme();
  const motionTheme = useMotionTheme();
  useAnnouncement(message);
  const color = isError ? 'onDanger' : 'onInverse';
  const dismiss = () => useOverlayStore.setState(({ toast }) => ({ toast: toast?.id === id ? null : toast }));

  return (
    <Snackbar
      visible
      theme={motionTheme}
      duration={isError || action ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS}
      onDismiss={dismiss}
      action={
        action && {
          ...action,
          textColor: colors[color],
          maxFontSizeMultiplier: MAX_FONT_SCALE,
          contentStyle: styles.toastAction,
        }
      }
      pointerEvents={action ? 'box-none' : 'none'}
      wrapperStyle={styles.toastWrapper}
      style={[styles.toast, { backgroundColor: isError ? colors.danger : colors.inverse }]}
    >
      <Row>
        {isError && <Icon name="alert-circle" color={color} />}
        <Text weight="medium" color={color} style={styles.fill}>
          {message}
        </Text>
      </Row>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: { borderRadius: radii.sheet, maxHeight: '90%' },
  dialogContent: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  message: { paddingBottom: spacing.sm },
  toastWrapper: { bottom: TOAST_BOTTOM_OFFSET },
  toast: { borderRadius: radii.notice, marginHorizontal: spacing.lg },
  toastAction: { minHeight: sizes.touch },
});
