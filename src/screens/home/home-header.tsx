import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/metrics';
import { useMe, useSite } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';
import { useConnectionStore } from '@/stores/connection';

import { SiteSheet } from './site-sheet';

/** How far the first card reaches up into the header. */
export const HEADER_OVERLAP = 68;

export function HomeHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { company, sites } = useMe();
  const site = useSite();
  const isLive = useConnectionStore((state) => state.isHubConnected);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const siteName = (
    <Text role="heading" variant="figure" color="onHeader" numberOfLines={1} style={styles.shrink}>
      {site.name}
    </Text>
  );

  return (
    <View style={[styles.header, { backgroundColor: colors.header }]}>
      <View style={[styles.largeCircle, { backgroundColor: colors.headerCircle }]} />
      <View style={[styles.smallCircle, { backgroundColor: colors.brand }]} />
      <Row>
        <Text variant="overline" color="onHeaderSecondary" numberOfLines={1} style={styles.shrink}>
          {company.name}
        </Text>
        {isLive && (
          <Row gap="xs">
            <View style={[styles.liveDot, { backgroundColor: colors.liveIndicator }]} />
            <Text variant="caption" weight="semibold" color="onHeader">
              {t('home.live')}
            </Text>
          </Row>
        )}
      </Row>
      {sites.length > 1 ? (
        <Touchable
          aria-label={t('home.switchSite', { site: site.name })}
          onPress={() => setIsSheetOpen(true)}
          style={styles.site}
        >
          {siteName}
          <Icon name="chevron-down" size={26} color="onHeader" />
        </Touchable>
      ) : (
        <View style={styles.site}>{siteName}</View>
      )}
      {isSheetOpen && <SiteSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.lg,
    paddingLeft: 20,
    paddingRight: 64,
    paddingBottom: HEADER_OVERLAP + spacing.md,
    overflow: 'hidden',
  },
  largeCircle: { position: 'absolute', top: 26, right: -20, width: 168, height: 168, borderRadius: radii.pill },
  smallCircle: { position: 'absolute', top: 2, right: -30, width: 84, height: 84, borderRadius: radii.pill },
  liveDot: { width: 8, height: 8, borderRadius: radii.pill },
  site: { minHeight: sizes.touch, marginTop: -spacing.xs, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrink: { flexShrink: 1 },
});
