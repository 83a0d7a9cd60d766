import { listTasks, listWorkflows, type Task } from '@/services/generated';

import type { Account } from '../support/api';
import { captureScreen, getFirstRow } from './capture';

async function findLinkedTask({ client }: Account): Promise<Task> {
  const tasks = (await listTasks({ client, query: { status: 'open' } })).data.data;
  return getFirstRow({ data: { data: tasks.filter(({ workflow_step }) => workflow_step) } });
}

const getTaskParams = async (account: Account) => ({ id: (await findLinkedTask(account)).id });

captureScreen('Tasks', { prepare: (phone) => phone.tapTab('All') });
captureScreen('Task', { getParams: getTaskParams });
captureScreen('Task', { variant: 'reassign', getParams: getTaskParams, prepare: (phone) => phone.tap('Reassign') });
captureScreen('TaskEditor');
captureScreen('RecordTasks', {
  getParams: async (account) => {
    const { ref_type: refType = 'item', ref_id: refId = '' } = await findLinkedTask(account);
    return { refType, refId };
  },
});
captureScreen('Workflows');
captureScreen('WorkflowEditor', {
  getParams: async ({ client }) => ({ id: getFirstRow(await listWorkflows({ client })).id }),
});
