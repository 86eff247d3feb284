const timeoutMs = 10_000;

interface ServiceCall {
  method: string;
  headers: Record<string, string>;
  body?: unknown;
}

/** One JSON call to an outside service. `body` is undefined if the reply is not JSON, as a proxy's error page is not. */
export async function callService(baseUrl: string, path: string, { method, headers, body }: ServiceCall) {
  const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
    method,
    headers: { accept: 'application/json', 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
    // A redirect would take the keys along.
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  const answer: unknown = await response.json().catch(() => undefined);
  return { ok: response.ok, status: response.status, headers: response.headers, body: answer };
}
