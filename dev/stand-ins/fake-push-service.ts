import type { PushMessage, PushService } from '@/platform/push-service';

/** Delivers only the messages that a test emits. */
export class FakePushService implements PushService {
  registeredToken: string | undefined;
  private readonly handlers = new Set<(message: PushMessage) => void>();

  register(token: string): void {
    this.registeredToken = token;
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  emitMessage(message: PushMessage): void {
    this.handlers.forEach((handler) => handler(message));
  }
}
