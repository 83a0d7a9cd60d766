import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { type WebSocket, WebSocketServer } from 'ws';

import type { HubGreeting, HubMessage, Me, Problem } from '@/services/generated';

import { Account } from './account';
import {
  createProblemReply,
  matchesRoute,
  readRequest,
  type RecordedRequest,
  Reply,
  type Route,
  sendReply,
} from './http';
import type { PostedEvent } from './scan-routes';

const PUBLIC_PATH = /^\/(auth|onboarding|healthz|server-info)/;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

type Responder<Body> = (request: RecordedRequest) => Body | Reply | Promise<Body | Reply>;

export interface ControlOptions {
  /** How many requests the control applies to. The default is all of them. */
  times?: number;
  /** Limits the control to some requests of the route. */
  when?: (request: RecordedRequest) => boolean;
}

interface Control extends Required<ControlOptions> {
  route: Route;
  delayMs?: number;
  problem?: Partial<Problem>;
  dropsResponse?: boolean;
}

/** An HTTP and WebSocket server for app tests. It answers from fixtures and holds no business rules. */
export class MemoryServer {
  readonly account = new Account();
  readonly requests: RecordedRequest[] = [];
  /** The events that /scan-events accepted, in order and without duplicates. */
  readonly postedEvents: PostedEvent[] = [];
  /** While this is false, /hub refuses connections. */
  isHubAvailable = true;

  private readonly fixtures: { route: Route; respond: Responder<unknown> }[] = [];
  private controls: Control[] = [];
  private readonly hubClients = new Set<WebSocket>();
  private readonly http = createServer((message, response) => {
    this.handleRequest(message, response).catch((error: Error) => response.destroy(error));
  });
  private readonly hub = new WebSocketServer({
    server: this.http,
    path: '/hub',
    verifyClient: () => this.isHubAvailable,
  });

  get url(): string {
    return `http://127.0.0.1:${(this.http.address() as AddressInfo).port}`;
  }

  get hubClientCount(): number {
    return this.hubClients.size;
  }

  async listen(): Promise<void> {
    this.hub.on('connection', (socket) => this.acceptHubClient(socket));
    await once(this.http.listen(0, '127.0.0.1'), 'listening');
  }

  async close(): Promise<void> {
    this.disconnectHubClients();
    this.http.closeAllConnections();
    await once(this.http.close(), 'close');
  }

  /** Answers a route with a body, or with the result of a function. The latest matching fixture applies. */
  setFixture<Body extends object>(route: Route, fixture: Responder<Body> | Body | Reply): void {
    const respond = typeof fixture === 'function' ? fixture : () => fixture;
    this.fixtures.unshift({ route, respond });
  }

  /** Answers a list route with one page of rows. */
  setList<Row>(route: Route, rows: Row[], otherFields: object = {}): void {
    this.setFixture(route, { data: rows, next_cursor: null, ...otherFields });
  }

  updateMe(changes: Partial<Me>): void {
    this.account.me = { ...this.account.me, ...changes };
  }

  listRequests(route: Route): RecordedRequest[] {
    return this.requests.filter((request) => matchesRoute(route, request));
  }

  delayRoute(route: Route, delayMs: number, options?: ControlOptions): void {
    this.addControl({ route, delayMs, ...options });
  }

  /** Answers with a problem, a 500 by default, without running the route's fixture. */
  failRoute(route: Route, problem: Partial<Problem> = {}, options?: ControlOptions): void {
    this.addControl({ route, problem, ...options });
  }

  /** Answers with a 409, without running the route's fixture. */
  refuseRoute(route: Route, problem: Partial<Problem> & { code: string }, options?: ControlOptions): void {
    this.failRoute(route, { status: 409, ...problem }, options);
  }

  /** Runs the route's fixture, and then closes the connection instead of answering. */
  dropResponses(route: Route, options?: ControlOptions): void {
    this.addControl({ route, dropsResponse: true, ...options });
  }

  clearControls(): void {
    this.controls = [];
  }

  publishMessage(message: HubMessage): void {
    this.hubClients.forEach((socket) => socket.send(JSON.stringify(message)));
  }

  disconnectHubClients(): void {
    this.hub.clients.forEach((socket) => socket.terminate());
  }

  private addControl({
    times = Infinity,
    when = () => true,
    ...effect
  }: Omit<Control, 'times' | 'when'> & ControlOptions) {
    this.controls.unshift({ times, when, ...effect });
  }

  private async handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const request = await readRequest(message);
    this.requests.push(request);
    const control = this.controls.find(
      ({ route, times, when }) => times > 0 && matchesRoute(route, request) && when(request),
    );
    if (control) control.times -= 1;
    if (control?.delayMs) await sleep(control.delayMs, undefined, { ref: false });

    const reply = control?.problem ? createProblemReply(control.problem) : await this.runFixture(request);
    if (control?.dropsResponse) response.destroy();
    else sendReply(response, reply);
  }

  private async runFixture(request: RecordedRequest): Promise<Reply> {
    const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
    if (!PUBLIC_PATH.test(request.path) && !this.account.accessTokens.has(token)) {
      return createProblemReply({ status: 401, code: 'unauthenticated' });
    }
    const fixture = this.fixtures.find(({ route }) => matchesRoute(route, request));
    if (!fixture) {
      return createProblemReply({ status: 404, code: 'not_found', detail: `no fixture matches ${request.path}` });
    }
    const result = await fixture.respond(request);
    const isCreation = request.method === 'POST' && request.path.lastIndexOf('/') === 0;
    return result instanceof Reply ? result : new Reply(isCreation ? 201 : 200, result);
  }

  private acceptHubClient(socket: WebSocket): void {
    socket.on('close', () => this.hubClients.delete(socket));
    socket.once('message', (data: Buffer) => {
      const greeting = JSON.parse(data.toString()) as HubGreeting;
      if (!this.account.accessTokens.has(greeting.access_token)) return socket.close(UNAUTHENTICATED_CLOSE_CODE);
      this.hubClients.add(socket);
      socket.send(JSON.stringify({ type: 'ready' } satisfies HubMessage));
    });
  }
}
