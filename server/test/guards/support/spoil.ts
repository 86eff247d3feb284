import fc from 'fast-check';
import { fieldsOf, valueAt, withField } from './fields';
import { anyJunk, oddText, oddValue } from './odd-values';
import { boundary, multipartOf, wireOf, type Wire } from './send';

const headerNames = [
  'idempotency-key',
  'authorization',
  'content-type',
  'content-encoding',
  'accept',
  'accept-encoding',
  'accept-language',
  'cookie',
  'host',
  'range',
  'if-none-match',
  'if-modified-since',
  'origin',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-webhook-signature',
];
const headerValues = fc.oneof(
  fc.constantFrom(
    '',
    'k'.repeat(200),
    'k'.repeat(5_000),
    'Bearer',
    'Bearer a.b.c',
    'ÿþ',
    'bytes=9-1',
    'bytes=99999-',
  ),
  fc.constantFrom('voter=%00', 'voter=%E0%A4', `voter=${'a'.repeat(22)}`, 'gzip', 'br;q=x', '*', '__proto__'),
  fc.string({ minLength: 1 }),
);
const contentTypes = fc.constantFrom(
  ...[
    'application/json',
    'application/json; charset=utf-16',
    'text/plain',
    'application/x-www-form-urlencoded',
  ],
  ...['multipart/form-data', 'multipart/form-data; boundary=', `multipart/form-data; boundary=${boundary}`],
);
const dispositions = fc.constantFrom(
  ...[
    'name="other"; filename="a"',
    'name="file"',
    'name="file"; filename=""',
    'name="__proto__"; filename="a"',
  ],
  ...['filename="a"', 'name="file"; filename="../../a\0b"', `name="file"; filename="${'n'.repeat(9_000)}"`],
  ...['name="file"; filename*=utf-8\'\'%00%E0%A4', 'name="file"; filename*=nonsense\'\'a', 'name="file'],
);
const rawEndings = fc.constantFrom(
  '%00',
  '%E0%A4',
  '%',
  '/',
  '//',
  '/..',
  '?%',
  '?a=%00',
  '?__proto__[a]=1',
  ';a',
);
const rawBodies = fc
  .constantFrom(
    'null',
    '7',
    '"a"',
    '[]',
    '{"__proto__":{"a":1}}',
    '\ufeff{}',
    '['.repeat(9_000) + ']'.repeat(9_000),
  )
  .map((text) => Buffer.from(text));

const damaged = (bytes: Buffer) =>
  fc
    .tuple(fc.nat(bytes.length), fc.uint8Array({ maxLength: 4 }), fc.boolean())
    .map(([at, noise, isCut]) =>
      Buffer.concat([bytes.subarray(0, at), noise, bytes.subarray(isCut ? Infinity : at + 1)]),
    );

/** A change to what the request says. */
function fieldChange(rule, request, ids) {
  const params = [...rule.key.matchAll(/:(\w+)|\*/g)].map(([star, name]) => ['params', name ?? star]);
  const changes = [
    ...fieldsOf(rule).map((field) => ({
      ...field,
      values: fc.oneof({ arbitrary: oddValue(field, valueAt(request, field.path), ids), weight: 5 }, anyJunk),
    })),
    ...params.map((path) => ({ path, values: oddText({ maxChars: 100 }, valueAt(request, path), ids) })),
    ...(request.file ? [{ path: ['file'], values: damaged(request.file) }] : []),
  ];
  if (changes.length === 0) return fc.constant({ path: ['query', 'unknown'], value: '1' });
  return fc.oneof(
    ...changes.map(({ path, given, values }) => values.map((value) => ({ path, given, value }))),
  );
}

/** A change to how it is sent. */
function wireChange(wire: Wire, { file }) {
  const withHeader = (name, value) => ({ ...wire, headers: { ...wire.headers, [name]: value } });
  const withBytes = (bytes) => ({
    ...wire,
    headers: { 'content-type': 'application/json', ...wire.headers },
    bytes,
  });
  const ofBody = [
    contentTypes.map((type) => withHeader('content-type', type)),
    rawBodies.map(withBytes),
    damaged(wire.bytes ?? Buffer.from('{}')).map(withBytes),
    ...(file ? [dispositions.map((each) => withBytes(multipartOf(file, each)))] : []),
  ];
  return fc.oneof(
    fc.tuple(fc.constantFrom(...headerNames), headerValues).map(([name, value]) => withHeader(name, value)),
    rawEndings.map((ending) => ({ ...wire, path: wire.path + ending })),
    ...(wire.method === 'GET' ? [fc.constant({ ...wire, method: 'HEAD' })] : ofBody),
  );
}

/** A valid request with one to three things wrong or odd about it. */
export function spoilt(rule, { request, token }, ids: string[]): fc.Arbitrary<Wire> {
  const changed = fc
    .array(fieldChange(rule, request, ids), { minLength: 1, maxLength: 3 })
    .map((changes) => changes.reduce((sample, change) => withField(sample, change, change.value), request))
    .map((sample) => wireOf(rule.key, sample, token));
  return fc.oneof(
    { arbitrary: changed, weight: request.file ? 1 : 3 },
    wireChange(wireOf(rule.key, request, token), request),
  );
}
