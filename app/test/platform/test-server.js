import { createServer } from 'node:http';

/** A server of the test's own, which records requests and answers with `status`. Load app modules after it starts. */
export function withTestServer() {
  const shop = { requests: [], status: 200 };
  shop.server = createServer(async (request, response) => {
    let body = '';
    for await (const chunk of request) body += chunk;
    shop.requests.push({ line: `${request.method} ${request.url}`, headers: request.headers, body });
    response.writeHead(await shop.status, { connection: 'close' }).end('{}');
  });
  beforeAll(async () => {
    await new Promise((resolve) => shop.server.listen(0, '127.0.0.1', resolve));
    shop.url = `http://127.0.0.1:${shop.server.address().port}`;
    process.env.EXPO_PUBLIC_SERVER_URL = shop.url;
  });
  beforeEach(() => Object.assign(shop, { requests: [], status: 200 }));
  afterAll(() => void shop.server.close());
  return shop;
}
