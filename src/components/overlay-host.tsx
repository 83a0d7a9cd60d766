import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dialog, Portal, Snackbar } from 'react-native-paper';

import { radii, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { type Choice, useOverlayStore } from '@/stores/overlays';

import { Button, Column, Text } from './ui';

const TOAST_DURATION_MS = 4_000;
const LONG_TOAST_DURATION_MS = 8_000;
/** Clears the tallest footer, so that a toast never covers a screen's buttons. */
const TOAST_BOTTOM_OFFSET = 124;

/** Draws the toast and the confirmation dialog. Each mounts its portal on demand, so it lies above any open sheet. */
export function OverlayHost() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { toast, confirmation } = useOverlayStore();
  const answer = (choice: Choice) => {
    useOverlayStore.setState({ confirmation: null });
    confirmation?.resolve(choice);
  };

  return (
    <>
      {confirmation && (
        <Portal>
          <Dialog visible onDismiss={() => answer('cancel')} style={[styles.dialog, { backgroundColor: colors.card }]}>
            <Column role="alertdialog" aria-label={confirmation.title} style={styles.dialogContent}>
              <Text role="heading" variant="heading">
                {confirmation.title}
              </Text>
              <Text color="textSecondary" style={styles.message}>
                {confirmation.message}
              </Text>
              <Button
                variant={confirmation.isDestructive ? 'danger' : 'primary'}
                label={confirmation.confirmLabel}
                onPress={() => answer('confirm')}
              />
              {confirmation.alternativeLabel ? (
                <Button
                  variant="outlined"
                  label={confirmation.alternativeLabel}
                  onPress={() => answer('alternative')}
                />
              ) : null}
              <Button variant="text" label={t('common.goBack')} onPress={() => answer('cancel')} />
            </Column>
          </Dialog>
        </Portal>
      )}
      {toast && (
        <Portal key={toast.id}>
          <Snackbar
            visible
            duration={toast.isError || toast.action ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS}
            onDismiss={() =>
              useOverlayStore.setState((state) => ({ toast: state.toast?.id === toast.id ? null : state.toast }))
            }
            action={toast.action && { ...toast.action, textColor: colors.onInverse }}
            pointerEvents={toast.action ? 'box-none' : 'none'}
            wrapperStyle={styles.toastWrapper}
            style={[styles.toast, { backgroundColor: toast.isError ? colors.danger : colors.inverse }]}
          >
            <Text weight="medium" color={toast.isError ? 'onDanger' : 'onInverse'}>
              {toast.message}
            </Text>
          </Snackbar>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.sheet },
  dialogContent: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  message: { paddingBottom: spacing.sm },
  toastWrapper: { bottom: TOAST_BOTTOM_OFFSET },
  toast: { borderRadius: radii.notice, marginHorizontal: spacing.lg },
});
