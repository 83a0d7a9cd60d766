import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, Column, IconButton, ListRow, Pill, Row, RowGroup, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { sizes } from '@/constants/metrics';
import { useSearch } from '@/hooks/use-search';
import { formatNumber, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { Workflow } from '@/services/generated';
import { useWorkflows } from '@/services/tasks';

import { describeAssignee, getAssignee } from './assignee';

export function WorkflowsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const search = useSearch();
  const query = useWorkflows(search.query);
  const openEditor = (id?: string) => navigation.navigate('WorkflowEditor', { id });
  return (
    <Screen
      title={t('tasks.workflows.title')}
      actions={<IconButton icon="plus" label={t('tasks.workflows.new')} onPress={() => openEditor()} />}
    >
      <RecordList
        query={query}
        search={search}
        renderRow={(workflow) => <WorkflowCard workflow={workflow} onPress={() => openEditor(workflow.id)} />}
        empty={{
          message: t('tasks.workflows.emptyMessage'),
          actions: <Button icon="plus" label={t('tasks.workflows.add')} onPress={() => openEditor()} />,
        }}
      />
    </Screen>
  );
}

function WorkflowCard({ workflow, onPress }: { workflow: Workflow; onPress: () => void }) {
  const { t } = useTranslation();
  const tone = workflow.active ? 'violet' : 'slate';
  return (
    <RowGroup>
      <ListRow
        icon={RECORD_ICONS.workflow}
        tone={tone}
        title={workflow.name}
        subtitle={t(`tasks.events.${workflow.trigger_event}`)}
        trailing={!workflow.active && <Pill tone="slate" label={t('tasks.workflows.off')} />}
        onPress={onPress}
      />
      <Column padding="md">
        {workflow.steps.map((step, index) => (
          <Row key={index} gap="md">
            <Row justify="center" style={styles.stepNumber}>
              <Pill tone={tone} label={formatNumber(index + 1)} />
            </Row>
            <Column gap="none" flex={1}>
              <Text weight="medium">{step.title}</Text>
              <Text variant="meta" color="textSecondary">
                {joinParts(describeAssignee(getAssignee(step)), t('common.days', { count: step.days_allowed }))}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ stepNumber: { minWidth: sizes.badge + 2 } });
