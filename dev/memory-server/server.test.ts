import axios, { type AxiosInstance } from 'axios';

import { type MemoryServer, startMemoryServer } from '.';

let server: MemoryServer;
let http: AxiosInstance;

beforeEach(async () => {
  server = await startMemoryServer();
  http = axios.create({
    adapter: 'http',
    baseURL: server.url,
    proxy: false,
    headers: { Authorization: `Bearer ${server.account.issueTokens().access_token}` },
    validateStatus: null,
  });
});
afterEach(() => server.close());

describe('MemoryServer', () => {
  it('answers a route with a path parameter from its fixture', async () => {
    server.setFixture('GET /items/{id}', ({ path }) => ({ path }));

    const actual = await http.get('/items/7');

    expect(actual.data).toEqual({ path: '/items/7' });
  });

  it('answers 401 after the access tokens are cleared', async () => {
    server.account.accessTokens.clear();

    expect((await http.get('/me')).status).toBe(401);
  });

  it('refuses only as many requests as times says', async () => {
    server.refuseRoute('GET /me', { code: 'version_conflict' }, { times: 1 });

    const actual = [(await http.get('/me')).status, (await http.get('/me')).status];

    expect(actual).toEqual([409, 200]);
  });

  it('posts an event whose response it drops, and answers the repeat with 200', async () => {
    server.dropResponses('POST /scan-events', { times: 1 });
    const event = { client_uuid: 'a', type: 'receipt' };

    await expect(http.post('/scan-events', event)).rejects.toThrow();
    const repeat = await http.post('/scan-events', event);

    expect(repeat.status).toBe(200);
    expect(server.postedEvents).toEqual([event]);
  });
});
