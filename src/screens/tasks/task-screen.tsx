import { useTranslation } from 'react-i18next';

import { FactSection } from '@/components/fact-section';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { Card, ListRow, ProgressBar, Row, RowGroup, Section, SummaryCard, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatDate } from '@/lib/format';
import { useRouteParams } from '@/navigation/hooks';
import type { Task } from '@/services/generated';
import { useTask } from '@/services/tasks';

import { describeAssignee, getAssignee } from './assignee';
import { TaskActions, TaskFooter } from './task-commands';
import { TaskPill } from './task-pill';

export function TaskScreen() {
  const { t } = useTranslation();
  const query = useTask(useRouteParams<'Task'>().id);
  return (
    <RecordDetail
      title={t('tasks.one')}
      query={query}
      renderActions={(task) => <TaskActions task={task} />}
      renderFooter={(task) => task.allowed_actions.includes('reassign') && <TaskFooter task={task} />}
    >
      {(task) => <TaskDetails task={task} />}
    </RecordDetail>
  );
}

function TaskDetails({ task }: { task: Task }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  const { ref_type: refType, ref_id: refId, workflow_step: step, workflow_step_count: stepCount } = task;
  return (
    <>
      <SummaryCard icon={RECORD_ICONS.task} overline={task.workflow_name ?? t('tasks.one')} title={task.title}>
        <Row justify="space-between">
          <TaskPill task={task} />
          {step && stepCount ? (
            <Text variant="meta" weight="medium" color="textSecondary">
              {t('tasks.stepOf', { step, total: Math.max(step, stepCount) })}
            </Text>
          ) : null}
        </Row>
        {step && stepCount ? (
          <ProgressBar
            segments={[
              { value: task.status === 'done' ? step : step - 1, tone: 'green' },
              { value: task.status === 'done' ? 0 : 1, tone: 'blue' },
            ]}
            total={Math.max(step, stepCount)}
          />
        ) : null}
      </SummaryCard>
      {refType && refId && task.ref_label ? (
        <RowGroup>
          <ListRow
            icon={RECORD_ICONS[refType]}
            tone="blue"
            title={task.ref_label}
            subtitle={t(`common.recordTypes.${refType}`)}
            onPress={linkTo(refType, refId)}
          />
        </RowGroup>
      ) : null}
      {task.notes ? (
        <Section title={t('tasks.notes')}>
          <Card>
            <Text selectable>{task.notes}</Text>
          </Card>
        </Section>
      ) : null}
      <FactSection
        facts={[
          { label: t('tasks.assignedTo'), value: describeAssignee(getAssignee(task)) },
          { label: t('tasks.due'), value: formatDate(task.due) },
          { label: t('tasks.createdBy'), value: task.created_by_name },
          { label: t('tasks.completedBy'), value: task.completed_by_name },
        ]}
      />
      <RecordLinks type="task" id={task.id} />
    </>
  );
}
