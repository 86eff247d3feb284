import { request as httpRequest } from 'node:http';

// Far beyond any honest answer, so that only a hang reaches it.
const hangMs = 30_000;

export interface Wire {
  method: string;
  path: string;
  headers: Record<string, string>;
  bytes?: Buffer;
}

export const boundary = 'saree-boundary';

/** A form with one file, as a browser sends it. */
export const multipartOf = (file: Buffer, disposition = 'name="file"; filename="upload"') =>
  Buffer.concat([
    Buffer.from(`--${boundary}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`),
    file,
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ]);

const asText = (value) => (typeof value === 'string' ? value : String(JSON.stringify(value)));

const urlEncoded = (fields) =>
  new URLSearchParams(
    Object.entries(fields ?? {}).flatMap(([name, values]) =>
      values === undefined ? [] : [values].flat().map((value) => [name, asText(value)]),
    ),
  ).toString();

function contentOf({ body, form, file }): [type?: string, bytes?: Buffer] {
  if (file) return [`multipart/form-data; boundary=${boundary}`, multipartOf(file)];
  if (form) return ['application/x-www-form-urlencoded', Buffer.from(urlEncoded(form))];
  return body === undefined ? [] : ['application/json', Buffer.from(JSON.stringify(body))];
}

/** A sample as it goes over the wire. `key` is a route, such as "GET /orders/:id". */
export function wireOf(key: string, sample, token?: string): Wire {
  const [method, pattern] = key.split(' ');
  const path = pattern.replace(/:(\w+)|\*/g, (star, name) =>
    encodeURIComponent(asText(sample.params[name ?? star]).toWellFormed()),
  );
  const query = urlEncoded(sample.query);
  const [type, bytes] = contentOf(sample);
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(type && { 'content-type': type }),
    ...sample.sign?.(bytes ?? ''),
    ...sample.headers,
  };
  return { method, path: query ? `${path}?${query}` : path, headers, bytes };
}

/** Unlike fetch and supertest, it sends the path and headers untouched. `code` is that of a refusal. */
export function send({ url }: { url: string }, { method, path, headers, bytes }: Wire) {
  return new Promise<{ status; headers; bytes: Buffer; text: string; body; code? }>((answered, failed) => {
    const length = bytes && { 'content-length': bytes.length };
    const request = httpRequest(url, { method, path, headers: { ...length, ...headers }, timeout: hangMs });
    request.on('timeout', () => request.destroy(new Error(`No answer to ${method} ${path.slice(0, 200)}`)));
    request.on('error', failed);
    request.on('response', async (response) => {
      const received = Buffer.concat(await response.toArray());
      const text = received.toString();
      const isJson = text && response.headers['content-type']?.startsWith('application/json');
      const body = isJson ? JSON.parse(text) : undefined;
      const { statusCode: status, headers } = response;
      answered({ status, headers, bytes: received, text, body, code: body?.error?.code });
    });
    request.end(bytes);
  });
}
