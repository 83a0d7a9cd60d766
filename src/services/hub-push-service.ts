import debounce from 'lodash/debounce';
import noop from 'lodash/noop';

import type { PushMessage, PushService } from '@/platform/push-service';

import { listTasks } from './generated';
import { subscribeToHub } from './hub';

/** One transaction can announce many tasks. */
const CHECK_DELAY_MS = 300;
const MAX_TASK_COUNT = 200;

/**
 * Delivers task notices while the app is open. The hub says only that a task changed, so this service
 * compares the user's open tasks with those it has seen. Its token is the user's id.
 */
export class HubPushService implements PushService {
  private readonly handlers = new Set<(message: PushMessage) => void>();
  private recipient: { userId: string; knownTaskIds?: Set<string> } | undefined;
  private unsubscribe: () => void = noop;
  private latestCheck = Promise.resolve();

  register(token: string): void {
    this.recipient = { userId: token };
    const scheduleCheck = debounce(() => this.queueCheck(), CHECK_DELAY_MS);
    this.unsubscribe();
    this.unsubscribe = subscribeToHub(({ type, record_type }) => {
      if (type === 'ready' || record_type === 'task') scheduleCheck();
    });
    this.queueCheck();
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  /** Checks run one at a time. The next one makes up for a failure. */
  private queueCheck(): void {
    this.latestCheck = this.latestCheck.then(() => this.checkTasks()).catch(noop);
  }

  private async checkTasks(): Promise<void> {
    const { recipient } = this;
    if (!recipient || this.handlers.size === 0) return;
    const { data: page } = await listTasks({ query: { scope: 'mine', status: 'open', limit: MAX_TASK_COUNT } });
    const { userId, knownTaskIds } = recipient;
    recipient.knownTaskIds = new Set(page.data.map(({ id }) => id));
    if (!knownTaskIds || recipient !== this.recipient) return;

    const newTasks = page.data.filter(({ id, created_by }) => !knownTaskIds.has(id) && created_by !== userId);
    const message = { tasks: newTasks.map(({ id, title }) => ({ id, title })) };
    if (newTasks.length > 0) this.handlers.forEach((handler) => handler(message));
  }
}
