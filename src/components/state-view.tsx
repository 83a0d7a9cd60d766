import range from 'lodash/range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { radii, spacing } from '@/constants/metrics';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { describeError, getProblem, isNetworkError } from '@/services/problem';

import { GearShape } from './gear-shape';
import { Button, Card, Column, Icon, type IconName, Text } from './ui';

interface StateViewProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, and says what to do next. */
export function StateView({ icon, title, message, children }: StateViewProps) {
  const { colors, tones } = useTheme();
  const stroke = { stroke: colors.primary, strokeWidth: 3, strokeLinejoin: 'round' } as const;
  return (
    <Column align="center" justify="center" style={styles.state}>
      <View aria-hidden>
        <Svg width={200} height={170}>
          <Circle cx={100} cy={85} r={82} fill={colors.primaryCircle} />
          <Path d="M34 86 20 65h38l17 21 17-21h38l-14 21z" fill={tones.blue.outline} {...stroke} />
          <Rect x={34} y={86} width={82} height={58} rx={5} fill={colors.card} {...stroke} />
          <Path d="M48 114v17M54 114v17M62 114v17M67 114v17" stroke={colors.wordmark} strokeWidth={2.5} />
          <GearShape x={160} y={68} radius={17} fill={colors.chartBar} holeFill={colors.primaryContainer} />
          <GearShape x={150} y={115} radius={29} fill={colors.wordmark} holeFill={colors.primaryContainer} />
          <Path d="M6 145h188" stroke={colors.wordmark} strokeWidth={3} strokeLinecap="round" />
        </Svg>
        <View style={[styles.badge, { backgroundColor: colors.primary }]}>
          <Icon name={icon} color="onPrimary" />
        </View>
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      <Column style={styles.actions}>{children}</Column>
    </Column>
  );
}

/** Shows why data could not be loaded: offline, no permission, gone, or a failure. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const status = getProblem(error)?.status;
  useAnnouncement(describeError(error));
  if (status === 403)
    return <StateView icon="lock" title={t('states.forbiddenTitle')} message={t('errors.forbidden')} />;
  if (status === 404) return <StateView icon="help" title={t('states.missingTitle')} message={t('errors.not_found')} />;

  const retryButton = <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />;
  return isNetworkError(error) ? (
    <StateView icon="cloud-off-outline" title={describeError(error)} message={t('states.offlineMessage')}>
      {retryButton}
    </StateView>
  ) : (
    <StateView icon="exclamation-thick" title={t('states.errorTitle')} message={describeError(error)}>
      {retryButton}
    </StateView>
  );
}

export function LoadingState({ cardCount = 5 }: { cardCount?: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bar = [styles.bar, { backgroundColor: colors.input }];
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {range(cardCount).map((index) => (
        <Card key={index} style={styles.skeleton}>
          <View style={[bar, styles.longBar]} />
          <View style={bar} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
  badge: {
    position: 'absolute',
    left: 58,
    top: 18,
    width: 34,
    height: 34,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { minWidth: 248, paddingTop: spacing.lg },
  skeleton: { padding: spacing.lg, gap: spacing.md },
  bar: { height: 14, width: '40%', borderRadius: radii.pill },
  longBar: { width: '70%' },
});
