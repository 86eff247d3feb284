import Fastify from 'fastify';

/**
 * An outside service on a free local port. `requests` lists what it was asked, as `{ route, headers, body }`.
 * `failNext(route, fault)` spoils the next call of a route, such as 'POST /pg/orders'. A fault is a reply
 * `{ status, body, headers }`, or 'hang', or 'lose reply', which does the work and then drops the connection.
 * It can also be a function, which is awaited just before the work is done.
 */
export async function mockService(addRoutes) {
  const app = Fastify({ forceCloseConnections: true });
  const [requests, faults] = [[], []];
  app.addHook('preHandler', async (request, reply) => {
    const route = `${request.method} ${request.routeOptions.url}`;
    requests.push({ route, headers: request.headers, body: request.body });
    const index = faults.findIndex((each) => each.route === route);
    if (index < 0) return;
    const [{ fault }] = faults.splice(index, 1);
    if (typeof fault === 'function') return void (await fault());
    if (fault === 'hang') return reply.hijack();
    if (fault === 'lose reply') return void (request.losesReply = true);
    return reply
      .code(fault.status)
      .headers(fault.headers ?? {})
      .send(fault.body);
  });
  app.addHook('onSend', async (request) => void (request.losesReply && request.socket.destroy()));
  addRoutes(app);

  return {
    url: await app.listen({ port: 0, host: '127.0.0.1' }),
    requests,
    callsOf: (route) => requests.filter((request) => request.route === route),
    failNext: (route, fault) => void faults.push({ route, fault }),
    stop: () => app.close(),
  };
}
