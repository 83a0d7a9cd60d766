import type { Page, Request } from '@playwright/test';

import { serverUrl } from './environment';

const isApiRequest = (request: Request): boolean => request.url().startsWith(serverUrl);

/** Records the API's finished requests and its 4xx and 5xx responses, and counts the requests in flight. */
export class RequestMonitor {
  readonly finished: Request[] = [];
  readonly failures: string[] = [];
  pendingCount = 0;

  constructor(page: Page) {
    page.on('request', (request) => isApiRequest(request) && this.pendingCount++);
    page.on('requestfailed', (request) => isApiRequest(request) && this.pendingCount--);
    page.on('requestfinished', (request) => {
      if (!isApiRequest(request)) return;
      this.pendingCount--;
      this.finished.push(request);
    });
    page.on('response', (response) => {
      if (response.status() >= 400) this.failures.push(`${response.status()} ${response.url()}`);
    });
  }
}
