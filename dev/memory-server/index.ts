import { addAuthRoutes } from './auth-routes';
import { addDocumentRoutes } from './document-routes';
import { addScanRoutes } from './scan-routes';
import { MemoryServer } from './server';

export { TEST_SITE, TEST_USER } from './account';
export { Reply } from './http';
export type { MemoryServer };

/** Starts a server on a free loopback port, with sign-in, /scan-events, /documents and /hub. */
export async function startMemoryServer(): Promise<MemoryServer> {
  const server = new MemoryServer();
  addAuthRoutes(server);
  addScanRoutes(server);
  addDocumentRoutes(server);
  await server.listen();
  return server;
}
