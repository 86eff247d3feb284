const failedRequest = /^Failed to load resource|^WebSocket connection to .* failed/;
const noAnswer = /ERR_(INTERNET_DISCONNECTED|CONNECTION_\w+|EMPTY_RESPONSE|FAILED)|^WebSocket/;

/** Collects what must not happen in a browser: console errors, page errors and requests to other hosts. */
export function watchBrowsers(shopUrl) {
  const problems = [];
  const allowed = [];
  const isElsewhere = (url) => /^(http|ws)s?:$/.test(url.protocol) && url.host !== new URL(shopUrl).host;

  async function watch(context) {
    context.on('console', (message) => {
      if (message.type() === 'error') problems.push({ text: message.text(), url: message.location().url });
    });
    context.on('weberror', (error) => problems.push({ text: `Page error: ${error.error().stack}` }));
    context.on('page', (page) =>
      page.on('websocket', (socket) => {
        if (isElsewhere(new URL(socket.url())))
          problems.push({ text: `Socket to another host: ${socket.url()}` });
      }),
    );
    await context.route(isElsewhere, (route) => {
      problems.push({ text: `Request to another host: ${route.request().url()}` });
      return route.abort();
    });
  }

  return {
    watch,
    /** Chromium logs each refusal as an error. This allows one status, on paths that contain `path`. */
    refusal(status, path = '') {
      allowed.push(
        ({ text, url }) =>
          failedRequest.test(text) && text.includes(`status of ${status}`) && url.includes(path),
      );
    },
    /** Allows requests and sockets that got no answer. */
    offline() {
      allowed.push(({ text }) => failedRequest.test(text) && noAnswer.test(text));
    },
    unexpected: () => problems.filter((problem) => !allowed.some((allows) => allows(problem))),
  };
}
