import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';

import { Button, Column, Text } from '@/components/ui';
import { radii } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { showToast } from '@/stores/overlays';

/** Shows a secret so that it can be selected, or copied from the share sheet. */
export function SecretCard({ secret }: { secret: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shareSecret = () =>
    void Share.share({ message: secret }).catch(() =>
      showToast({ message: t('admin.integrations.shareFailed'), isError: true }),
    );
  return (
    <>
      <Column padding="lg" style={[styles.secret, { backgroundColor: colors.input }]}>
        <Text selectable weight="semibold" align="center">
          {secret}
        </Text>
      </Column>
      <Button variant="tonal" icon="content-copy" label={t('admin.integrations.copySecret')} onPress={shareSecret} />
    </>
  );
}

const styles = StyleSheet.create({ secret: { borderRadius: radii.control } });
