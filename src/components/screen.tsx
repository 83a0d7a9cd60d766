import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

import { Column, IconButton, Row, Text } from './ui';

export interface ScreenProps {
  title: string;
  /** IconButtons or an ActionMenu at the right of the top bar. */
  actions?: ReactNode;
  /** A tab's first screen has no back button. */
  isRoot?: boolean;
  /** The Shop Floor size of the top bar. */
  isLarge?: boolean;
}

/** A page with a top bar. Its children fill the rest and end with an optional Footer. */
export function Screen({ title, actions, isRoot, isLarge, children }: ScreenProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const height = isLarge ? sizes.shopFloorTouch : sizes.touch;
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <View style={[styles.fill, { backgroundColor: colors.page, paddingTop: insets.top }]}>
      <Row gap="none" style={[styles.topBar, { minHeight: height }]}>
        <Row flex={1} style={{ minWidth: height }}>
          {!isRoot && (
            <IconButton
              icon="chevron-left"
              label={t('common.back')}
              size={height}
              onPress={() => navigation.goBack()}
            />
          )}
        </Row>
        <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {/* The sides share the free width, which centres the title until it needs all that the actions leave. */}
        <Row flex={1} justify="flex-end" style={{ minWidth: Math.max(actionsWidth, spacing.md) }}>
          <Row gap="none" onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}>
            {actions}
          </Row>
        </Row>
      </Row>
      {children}
    </View>
  );
}

/** Returns the padding that keeps content clear of the home bar. The tab bar already does. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? Math.max(insets.bottom, spacing.md) : spacing.md;
}

/** Scrolls a column of cards within the page margins. */
export function ScrollContent(props: ScrollViewProps) {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[pageStyles.content, { paddingBottom }]}
    />
  );
}

/** The fixed area for a screen's total and main actions. */
export function Footer({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();
  return (
    <Column style={[styles.footer, { backgroundColor: colors.card, borderColor: colors.outline, paddingBottom }]}>
      {children}
    </Column>
  );
}

/** A labelled total, beside a footer's button. */
export function FooterFigure({ label, value }: { label: string; value: string }) {
  return (
    <Column gap="none" style={styles.figure}>
      <Text variant="caption" weight="regular" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading" isNumeric>
        {value}
      </Text>
    </Column>
  );
}

export const pageStyles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: 10 },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: { paddingHorizontal: spacing.xs },
  title: { flexShrink: 1 },
  footer: { borderTopWidth: 1, paddingHorizontal: spacing.lg, paddingTop: 10 },
  figure: { paddingRight: spacing.sm },
});
