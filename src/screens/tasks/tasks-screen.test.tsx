import { TEST_USER } from '@dev/memory-server';
import { FakePushService } from '@dev/stand-ins/fake-push-service';
import { setUpApp } from '@dev/testing/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Task } from '@/services/generated';
import { HubPushService } from '@/services/hub-push-service';

const app = setUpApp();

function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    title: 'Check the gauges',
    notes: '',
    due: '2020-01-01',
    due_in_days: -1,
    status: 'open',
    version: 1,
    allowed_actions: ['complete', 'reassign'],
    ...overrides,
  };
}

function setTasks(tasks: Task[]): void {
  app.server.setList('GET /tasks', tasks, { summary: { mine_count: tasks.length, department_count: 0 } });
}

test('the tab shows the count of open tasks', async () => {
  setTasks([buildTask()]);

  await app.open('More');

  expect(await screen.findByRole('tab', { name: 'Tasks, 1' })).toBeOnTheScreen();
});

test('a late task is listed under Overdue', async () => {
  setTasks([buildTask()]);

  await app.open('Tasks');

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

test('completing a workflow step asks before it sends', async () => {
  setTasks([buildTask({ workflow_step: 1 })]);
  await app.open('Tasks');

  fireEvent.press(await screen.findByRole('button', { name: 'Complete Check the gauges' }));

  expect(await screen.findByText('Complete this task?')).toBeOnTheScreen();
  expect(app.server.requests.filter(({ path }) => path.endsWith('/complete'))).toEqual([]);
});

test('a maintenance job’s task leads to the job instead of completing', async () => {
  const refId = '00000000-0000-4000-8000-000000000009';
  setTasks([buildTask({ ref_type: 'maintenance_job', ref_id: refId, allowed_actions: ['reassign', 'open_record'] })]);

  await app.open('Tasks');

  expect(await screen.findByRole('button', { name: 'Open the job of Check the gauges' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Complete Check the gauges' })).toBeNull();
});

test('the app registers the signed-in user for push messages', async () => {
  const pushService = new FakePushService();

  await app.open('More', undefined, { pushService });

  await waitFor(() => expect(pushService.registeredToken).toBe(TEST_USER.id));
});

test('a push message shows a notice that opens its task', async () => {
  const pushService = new FakePushService();
  const task = buildTask({ notes: 'Use the new master gauge.' });
  app.server.setFixture(`GET /tasks/${task.id}`, task);
  await app.open('More', undefined, { pushService });
  await waitFor(() => expect(pushService.registeredToken).toBeDefined());

  act(() => pushService.emitMessage({ tasks: [task] }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open' }));

  expect(await screen.findByText('Use the new master gauge.')).toBeOnTheScreen();
});

test('HubPushService announces only the new task that someone else created', async () => {
  const known = buildTask();
  setTasks([known]);
  await app.open('More', undefined, { pushService: new HubPushService() });
  await screen.findByRole('tab', { name: 'Tasks, 1' });
  await waitFor(() => expect(app.server.hubClientCount).toBe(1));

  setTasks([
    known,
    buildTask({ id: '00000000-0000-4000-8000-000000000002', title: 'Own note', created_by: TEST_USER.id }),
    buildTask({ id: '00000000-0000-4000-8000-000000000003', title: 'Count rack B' }),
  ]);
  app.server.publishMessage({ type: 'record.changed', record_type: 'task' });

  expect(await screen.findByText('New task: Count rack B')).toBeOnTheScreen();
});
