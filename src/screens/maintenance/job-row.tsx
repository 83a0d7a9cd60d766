import { StyleSheet } from 'react-native';

import { Column, IconBadge, Pill, Row, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { useAppNavigation } from '@/navigation/hooks';
import type { MaintenanceJob } from '@/services/generated';

import { describeJobState, JOB_ICONS } from './descriptions';

/** A job in a list. Its second line, context, is its asset or its number. */
export function JobRow({ job, context }: { job: MaintenanceJob; context: string }) {
  const navigation = useAppNavigation();
  const state = describeJobState(job);
  return (
    <Touchable onPress={() => navigation.push('MaintenanceJob', { id: job.id })} style={styles.row}>
      <IconBadge name={JOB_ICONS[job.kind]} tone={state.tone} />
      <Column gap="none" flex={1}>
        <Text weight="semibold" numberOfLines={2}>
          {job.title}
        </Text>
        <Text variant="meta" color="textSecondary" numberOfLines={2}>
          {context}
        </Text>
        <Row style={styles.state}>
          <Pill {...state} />
          <Text variant="meta" color="textSecondary" numberOfLines={1} align="right" style={styles.assignee}>
            {job.assignee_name}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: 14, paddingVertical: spacing.md },
  state: { paddingTop: 6 },
  assignee: { flex: 1 },
});
