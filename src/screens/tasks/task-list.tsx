import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupedRow } from '@/components/grouped-row';
import { RecordList } from '@/components/record-list';
import { Card, Column, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { sizes, spacing } from '@/constants/metrics';
import { useMe } from '@/hooks/use-session';
import { countDaysBetween, getToday } from '@/lib/dates';
import { joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { Task } from '@/services/generated';

import { describeAssignee, getAssignee } from './assignee';
import { TaskPill } from './task-pill';
import { useJobLink } from './use-job-link';
import { useTaskCompletion } from './use-task-completion';

const WEEK_DAY_COUNT = 7;

type TaskListProps = Omit<ComponentProps<typeof RecordList<Task>>, 'renderRow'>;

/** Tasks under the headings Overdue, Today, Next 7 days, Later and Done. */
export function TaskList(props: TaskListProps) {
  const { t } = useTranslation();
  const completion = useTaskCompletion();
  const groups = props.query.data?.pages.flatMap((page) =>
    page.data.map((task) => t(`tasks.groups.${getGroup(task)}`)),
  );
  return (
    <RecordList
      {...props}
      renderRow={(task, index) => (
        <GroupedRow group={groups?.[index] ?? ''} previousGroup={groups?.[index - 1]}>
          <TaskCard task={task} onComplete={() => completion.run(task)} />
        </GroupedRow>
      )}
    />
  );
}

function getGroup({ status, due }: Task) {
  const dayCount = countDaysBetween(getToday(), due);
  if (status === 'done') return 'done';
  if (dayCount < 0) return 'overdue';
  if (dayCount === 0) return 'today';
  return dayCount <= WEEK_DAY_COUNT ? 'week' : 'later';
}

function TaskCard({ task, onComplete }: { task: Task; onComplete: () => void }) {
  const navigation = useAppNavigation();
  const isOwn = task.assignee_id === useMe().id;
  const context = joinParts(task.ref_label, task.workflow_name);
  return (
    <Card style={styles.card}>
      <TaskMarker task={task} onComplete={onComplete} />
      <Touchable style={styles.content} onPress={() => navigation.push('Task', { id: task.id })}>
        <Column gap="none">
          <Text weight="semibold" numberOfLines={2}>
            {task.title}
          </Text>
          {context ? (
            <Text variant="meta" color="textSecondary" numberOfLines={1}>
              {context}
            </Text>
          ) : null}
        </Column>
        <Row>
          <TaskPill task={task} />
          <Text variant="meta" color="textSecondary" numberOfLines={1} align="right" style={styles.assignee}>
            {isOwn ? '' : describeAssignee(getAssignee(task))}
          </Text>
        </Row>
      </Touchable>
    </Card>
  );
}

/** The button that finishes a task, or its status if the user cannot. */
function TaskMarker({ task, onComplete }: { task: Task; onComplete: () => void }) {
  const { t } = useTranslation();
  const openJob = useJobLink(task);
  const { title, status } = task;
  if (openJob)
    return <IconButton icon={RECORD_ICONS.maintenance_job} label={t('tasks.openJobOf', { title })} onPress={openJob} />;
  if (!task.allowed_actions.includes('complete')) {
    return (
      <View style={styles.status}>
        {status === 'done' ? (
          <Icon name="check-circle" size={24} tone="green" />
        ) : (
          <Icon name="clock-outline" size={24} />
        )}
      </View>
    );
  }
  return <IconButton icon="circle-outline" label={t('tasks.completeTask', { title })} onPress={onComplete} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingLeft: spacing.xs },
  status: { width: sizes.touch, alignItems: 'center' },
  content: { flex: 1, gap: 6, paddingVertical: spacing.md, paddingRight: 14 },
  assignee: { flex: 1 },
});
