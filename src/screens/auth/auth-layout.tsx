import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, Column, Row, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

import logo from '../../../assets/icon.png';
import { FactoryIllustration } from './factory-illustration';

const CARD_OVERLAP = 64;
/** Keeps the submit button under the focused field above the keyboard. */
const KEYBOARD_OFFSET = 96;

interface AuthLayoutProps {
  title: string;
  hasIllustration?: boolean;
  /** The card's content. */
  children: ReactNode;
  /** Buttons under the card. */
  footer?: ReactNode;
}

/** The brand area with an overlapping card, for every screen before Home. */
export function AuthLayout({ title, hasIllustration = true, children, footer }: AuthLayoutProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: colors.page }}
    >
      <View
        style={[
          styles.brand,
          { backgroundColor: colors.primaryContainer, paddingTop: insets.top + (hasIllustration ? 48 : spacing.xl) },
        ]}
      >
        <View style={[styles.circle, { backgroundColor: colors.primaryCircle }]} />
        <Row gap="md" style={styles.wordmark}>
          <Image source={logo} style={styles.logo} />
          <Text variant="display" color="wordmark" maxFontSizeMultiplier={1}>
            {t('auth.appName')}
          </Text>
        </Row>
        {hasIllustration && <FactoryIllustration />}
      </View>
      <Column gap="md" style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Card style={styles.card}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </Card>
        {footer}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  brand: { paddingBottom: CARD_OVERLAP + spacing.xl, gap: spacing.xl, overflow: 'hidden' },
  circle: { position: 'absolute', right: -100, bottom: 32, width: 248, height: 248, borderRadius: radii.pill },
  wordmark: { paddingHorizontal: spacing.xl },
  logo: { width: 56, height: 56, borderRadius: radii.control },
  content: { marginTop: -CARD_OVERLAP, paddingHorizontal: spacing.lg },
  card: { borderRadius: radii.summary, padding: 20, gap: spacing.md },
});
