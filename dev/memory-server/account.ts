import type { Me, MeSite, Tokens } from '@/services/generated';
import { zPermission } from '@/services/generated/zod.gen';

export const TEST_PASSWORD = 'correct horse battery';

export const TEST_SITE: MeSite = {
  id: '00000000-0000-4000-8000-0000000000a1',
  name: 'Main plant',
  timezone: 'UTC',
  default_location_id: '00000000-0000-4000-8000-0000000000b1',
};

export const TEST_USER: Me = {
  id: '00000000-0000-4000-8000-0000000000c1',
  name: 'Ada Admin',
  email: 'ada@test.example',
  role_name: 'Admin',
  permissions: zPermission.options,
  sites: [TEST_SITE],
  company: {
    id: '00000000-0000-4000-8000-0000000000d1',
    name: 'Test Works',
    currency: 'USD',
    currency_digits: 2,
    tax_rate_pct: '0',
    scrap_reasons: ['Bent', 'Scratched'],
  },
};

/** The one user of a server, and the tokens that are valid for them. */
export class Account {
  me = TEST_USER;
  readonly accessTokens = new Set<string>();
  readonly refreshTokens = new Set<string>();
  private issuedCount = 0;

  issueTokens(): Tokens {
    this.issuedCount += 1;
    const tokens = { access_token: `access-${this.issuedCount}`, refresh_token: `refresh-${this.issuedCount}` };
    this.accessTokens.add(tokens.access_token);
    this.refreshTokens.add(tokens.refresh_token);
    return tokens;
  }
}
