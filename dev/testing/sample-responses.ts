import { randomUUID } from 'node:crypto';

import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import { z } from 'zod';

import * as sdk from '@/services/generated/sdk.gen';
import * as schemas from '@/services/generated/zod.gen';

import { type MemoryServer, Reply } from '../memory-server';

/** A scalar's sample is the first of these that its schema accepts. */
const SCALARS = ['1', '2027-01-11', '2027-01-11T08:00:00Z', 'ada@test.example', 'USD', 1, true];
/** The strings whose format the schemas leave open. */
const STRINGS_BY_KEY: Record<string, string> = { key: '2027-01-11', timezone: 'UTC', url: 'https://test.example' };
const ACCOUNT_PATHS = ['/me', '/healthz'];

function buildSample(schema: unknown, key = ''): unknown {
  if (schema instanceof z.ZodOptional) return buildSample(schema.unwrap(), key);
  if (schema instanceof z.ZodNullable) return null;
  if (schema instanceof z.ZodObject) return mapValues(schema.shape, buildSample);
  if (schema instanceof z.ZodArray) return [buildSample(schema.element)];
  if (schema instanceof z.ZodRecord) return {};
  if (schema instanceof z.ZodEnum) return schema.options[0];
  if (schema instanceof z.ZodUUID) return randomUUID();
  return STRINGS_BY_KEY[key] ?? SCALARS.find((value) => (schema as z.ZodType).safeParse(value).success);
}

/** Returns a record that its schema accepts, for a test that cares about few of its fields. */
export const buildSampleOf = <Schema extends z.ZodType>(schema: Schema) => buildSample(schema) as z.input<Schema>;

/** Returns the path and the response schema of each GET operation of the generated client. */
function listReadOperations() {
  // A generated function returns what its client returns, so this client reveals the request.
  const ignoreRequest = () => undefined;
  const client = {
    get: ({ url }: { url: string }) => url,
    post: ignoreRequest,
    put: ignoreRequest,
    delete: ignoreRequest,
  };
  return Object.entries(sdk).flatMap(([name, send]) => {
    const path = (send as unknown as (options: object) => string | undefined)({ client });
    const schema: unknown = Reflect.get(schemas, `z${upperFirst(name)}Response`);
    return path ? [{ path, schema }] : [];
  });
}

/** Answers every GET route with a sample of its response schema, in which each list has one row. */
export function serveSampleResponses(server: MemoryServer): void {
  const operations = listReadOperations().filter(({ path }) => !ACCOUNT_PATHS.includes(path));
  // The latest fixture wins, so /things/summary must follow /things/{id}.
  for (const { path, schema } of sortBy(operations, ({ path }) => !path.includes('{'))) {
    const isJson = schema instanceof z.ZodObject || schema instanceof z.ZodArray;
    const fixture = isJson ? (buildSample(schema) as object) : new Reply(200, 'file', 'application/octet-stream');
    server.setFixture(`GET /${path.slice(1)}`, fixture);
  }
}
