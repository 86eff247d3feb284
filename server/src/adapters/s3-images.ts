import { AwsClient } from 'aws4fetch';
import type { ImageStore } from '../core/ports';

interface Bucket {
  /** As https://BUCKET.HOST or https://HOST/BUCKET. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const prefix = 'photos/';
const timeoutMs = 30_000;

export function s3Images({ url, ...credentials }: Bucket): ImageStore {
  // It retries only 5xx and 429.
  const client = new AwsClient({ ...credentials, service: 's3', retries: 3 });
  const bucketUrl = url.replace(/\/+$/, '');

  async function call(method: string, path: string, body?: Buffer) {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await client.fetch(bucketUrl + path, {
      method,
      body: body && new Uint8Array(body),
      signal,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    const code = /<Code>(\w+)</.exec(bytes.toString())?.[1];
    // A missing bucket is a 404 too, but with another code. The answer to HEAD has none.
    if (response.status === 404 && (method === 'HEAD' || code === 'NoSuchKey')) return undefined;
    throw new Error(`The bucket answered ${response.status} ${code ?? response.statusText}`);
  }
  const pathOf = (name: string) => `/${prefix}${encodeURIComponent(name)}`;

  async function names(): Promise<string[]> {
    const keys: string[] = [];
    for (;;) {
      const query = new URLSearchParams({ 'list-type': '2', 'encoding-type': 'url', prefix });
      const last = keys.at(-1);
      if (last) query.set('start-after', last);
      const page = String(await call('GET', `/?${query}`));
      // Keys come URL-encoded, so they hold no XML of their own.
      for (const [, key = ''] of page.matchAll(/<Key>([^<]+)</g)) keys.push(decodeURIComponent(key));
      if (!page.includes('<IsTruncated>true<')) break;
    }
    return keys.map((key) => key.slice(prefix.length)).filter((name) => /^[^./][^/]*$/.test(name));
  }

  return {
    put: async (name, bytes) => void (await call('PUT', pathOf(name), bytes)),
    read: (name) => call('GET', pathOf(name)),
    has: async (name) => (await call('HEAD', pathOf(name))) !== undefined,
    remove: async (name) => void (await call('DELETE', pathOf(name))),
    names,
  };
}
