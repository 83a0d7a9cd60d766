import { Reply } from './http';
import type { MemoryServer } from './server';

export interface PostedEvent {
  client_uuid: string;
  occurred_at: string;
  type: string;
  payload: unknown;
}

export function addScanRoutes(server: MemoryServer): void {
  server.setFixture('GET /scan-results', { matches: [] });
  server.setList('GET /scan-codes', []);

  server.setFixture('POST /scan-events', ({ body }) => {
    const event = body as PostedEvent;
    const isDuplicate = server.postedEvents.some(({ client_uuid }) => client_uuid === event.client_uuid);
    if (!isDuplicate) server.postedEvents.push(event);
    // Any stable uuid serves as the id of the posted record.
    const result = { client_uuid: event.client_uuid, type: event.type, id: event.client_uuid };
    return new Reply(isDuplicate ? 200 : 201, result);
  });
}
