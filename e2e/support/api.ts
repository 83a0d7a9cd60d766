import { randomUUID } from 'node:crypto';

import { createCompany, createUser, getMe, listRoles, type Me, signIn, type Tokens } from '@/services/generated';
import { type Client, createClient } from '@/services/generated/client';

import { serverUrl } from './environment';

export const PASSWORD = 'correct horse battery';

/** A signed-in user. Pass client to the generated functions to arrange data and to check results. */
export interface Account {
  client: Client;
  tokens: Tokens;
  me: Me;
  siteId: string;
  locationId: string;
}

export const anonymousClient = createClient({ baseURL: serverUrl, throwOnError: true });

export const generateEmail = (): string => `${randomUUID()}@test.example`;

/** Returns the UTC date dayOffset days from today. */
export const getDate = (dayOffset = 0): string =>
  new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);

async function openAccount(tokens: Tokens): Promise<Account> {
  const client = createClient({ baseURL: serverUrl, throwOnError: true, auth: tokens.access_token });
  const { data: me } = await getMe({ client });
  return { client, tokens, me, siteId: me.sites[0]?.id ?? '', locationId: me.sites[0]?.default_location_id ?? '' };
}

export async function signInAccount(email: string, password: string): Promise<Account> {
  return openAccount((await signIn({ client: anonymousClient, body: { email, password } })).data);
}

/** Onboards an empty USD company in UTC and returns its admin. */
export async function createAdmin(): Promise<Account> {
  const company = { company_name: 'Test Works', currency: 'USD', site_name: 'Main plant', timezone: 'UTC' };
  const body = { ...company, name: 'Admin', email: generateEmail(), password: PASSWORD };
  return openAccount((await createCompany({ client: anonymousClient, body })).data);
}

/** Creates a user with one of the nine roles at the admin's site. */
export async function createColleague({ client, siteId }: Account, roleName: string): Promise<Account> {
  const role = (await listRoles({ client })).data.data.find(({ name }) => name === roleName);
  const email = generateEmail();
  await createUser({
    client,
    body: { email, name: roleName, role_id: role?.id, site_ids: [siteId], password: PASSWORD },
  });
  return signInAccount(email, PASSWORD);
}
