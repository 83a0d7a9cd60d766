import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';

import type { Problem } from '@/services/generated';

/** A method and a path, in which `{name}` matches one segment: `GET /items/{id}`. */
export type Route = `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`;

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  /** The parsed JSON, or the parts of a multipart body with each file as an UploadedFile. */
  body: unknown;
}

export interface UploadedFile {
  name: string;
  type: string;
  content: Buffer;
}

/** A response with a status other than the default of its method. A string or Buffer body is sent as it is. */
export class Reply {
  constructor(
    readonly status: number,
    readonly body?: unknown,
    readonly contentType = 'application/json',
  ) {}
}

export function createProblemReply(problem: Partial<Problem>): Reply {
  const { status = 500, code = 'internal_error' } = problem;
  return new Reply(status, { title: code, detail: code, ...problem, status, code }, 'application/problem+json');
}

export function matchesRoute(route: Route, request: RecordedRequest): boolean {
  const expected = route.split('/');
  const actual = `${request.method} ${request.path}`.split('/');
  return (
    expected.length === actual.length &&
    expected.every((segment, index) => segment.startsWith('{') || segment === actual[index])
  );
}

export async function readRequest(message: IncomingMessage): Promise<RecordedRequest> {
  const chunks: Buffer[] = [];
  for await (const chunk of message) chunks.push(chunk as Buffer);
  const [path = '', search] = (message.url ?? '').split('?');
  return {
    method: message.method ?? 'GET',
    path,
    query: Object.fromEntries(new URLSearchParams(search)),
    headers: message.headers,
    body: parseBody(Buffer.concat(chunks), message.headers['content-type'] ?? ''),
  };
}

export function sendReply(response: ServerResponse, { status, body, contentType }: Reply): void {
  response.writeHead(status, { 'Content-Type': contentType, Connection: 'close' });
  const isRaw = body === undefined || typeof body === 'string' || Buffer.isBuffer(body);
  response.end(isRaw ? body : JSON.stringify(body));
}

function parseBody(content: Buffer, contentType: string): unknown {
  const boundary = /boundary=(.+)$/.exec(contentType)?.[1];
  if (boundary) return parseMultipart(content, boundary);
  return content.length > 0 ? JSON.parse(content.toString()) : undefined;
}

function parseMultipart(content: Buffer, boundary: string): Record<string, string | UploadedFile> {
  // latin1 maps bytes to characters one to one, so splitting does not corrupt a binary part.
  const parts = content.toString('latin1').split(`--${boundary}`).slice(1, -1);
  return Object.fromEntries(
    parts.map((part) => {
      const headerEnd = part.indexOf('\r\n\r\n');
      const headers = part.slice(0, headerEnd);
      const value = Buffer.from(part.slice(headerEnd + 4, -2), 'latin1');
      const fileName = /filename="(.*?)"/.exec(headers)?.[1];
      const type = /Content-Type: (\S+)/i.exec(headers)?.[1] ?? '';
      const field = fileName === undefined ? value.toString() : { name: fileName, type, content: value };
      return [/\bname="(.*?)"/.exec(headers)?.[1] ?? '', field];
    }),
  );
}
