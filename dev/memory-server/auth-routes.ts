import type { RefreshTokenInput, SignInInput } from '@/services/generated';

import { TEST_PASSWORD } from './account';
import { createProblemReply, Reply } from './http';
import type { MemoryServer } from './server';

export function addAuthRoutes(server: MemoryServer): void {
  const { account } = server;
  server.setFixture('GET /healthz', { status: 'ok' });
  server.setFixture('GET /me', () => account.me);

  server.setFixture('POST /auth/login', ({ body }) => {
    const { email, password } = body as SignInInput;
    return email === account.me.email && password === TEST_PASSWORD
      ? new Reply(200, account.issueTokens())
      : createProblemReply({ status: 401, code: 'invalid_credentials' });
  });

  server.setFixture('POST /auth/refresh', ({ body }) =>
    account.refreshTokens.delete((body as RefreshTokenInput).refresh_token)
      ? new Reply(200, account.issueTokens())
      : createProblemReply({ status: 401, code: 'unauthenticated' }),
  );

  server.setFixture('POST /auth/logout', ({ body }) => {
    account.refreshTokens.delete((body as RefreshTokenInput).refresh_token);
    return new Reply(204);
  });
}
