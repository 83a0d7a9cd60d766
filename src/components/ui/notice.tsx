import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/metrics';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = { red: 'alert-circle', amber: 'alert', green: 'check-circle' };

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

export function Notice({ message, tone = 'amber', icon, action }: NoticeProps) {
  const { tones } = useTheme();
  const isError = tone === 'red';
  useAnnouncement(isError ? message : undefined);
  return (
    <Row role={isError ? 'alert' : undefined} style={[styles.notice, { backgroundColor: tones[tone].pill }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information'} tone={tone} />
      <Text variant="meta" weight="medium" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.notice, paddingHorizontal: spacing.md },
  message: { flex: 1, paddingVertical: 10 },
});
