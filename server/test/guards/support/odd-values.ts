import fc from 'fast-check';
import { factsOf } from './fields';

const oddTexts = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\u0001\u001b\uffff',
  '\r\nx-added: 1',
  '\u202eabc',
  'İ',
  'ﷺ',
  '%',
  '_',
  '\\',
  "'; drop table users; --",
  '__proto__',
  'constructor',
  'null',
  '..',
  '../../package.json',
  '{{name}}',
  '$t(a)',
  '0',
  '-1',
  '1e400',
  '0x10',
  '१२३',
  '9'.repeat(30),
  '₹1,00,001',
  '0.01',
  '+91 98450-12345',
  '000000',
  '560038',
  '2000-01-01',
  '2027-02-30',
  '2999-12-31',
  '2999-12',
  '00:00',
  '23:59',
  '24:00',
  '2999-12-31T23:59:59.999Z',
];
const oddNumbers = [0, -0, -1, 1, 0.5, 1e-300, 2 ** 31, 2 ** 53 - 1, 2 ** 53, 1e308];

export const anyJunk = fc.oneof(
  fc.constantFrom(undefined, null, true, [], [null], [[]], {}, { length: 1 }, ...oddNumbers, ...oddTexts),
  fc.jsonValue({ maxDepth: 3 }),
);

/** As many different words as fit, since each can become a clause of a query. */
const manyWords = (maxChars) =>
  fc
    .tuple(fc.constantFrom(0x61, 0x915, 0x4e00), fc.constantFrom(40, maxChars / 2))
    .map(([first, count]) =>
      Array.from({ length: Math.min(count, maxChars / 2) }, (_, at) => String.fromCodePoint(first + at)).join(
        ' ',
      ),
    );

/** A slip of one character, which often keeps a date, a phone or a code well formed. */
const slipIn = (text) =>
  fc
    .tuple(fc.nat(text.length), fc.constantFrom(...'0123456789-. a', ''))
    .map(([at, typed]) => text.slice(0, at) + typed + text.slice(at + 1));

const cursors = (ids) =>
  fc
    .array(
      fc.constantFrom('0', '1', '9'.repeat(15), '-', '2027-01-11T03:30:00.000Z', 'a\0', ...ids.slice(0, 2)),
      {
        minLength: 1,
        maxLength: 3,
      },
    )
    .map((parts) => Buffer.from(parts.join('|')).toString('base64url'));

/** `ids` are real, but of any kind of row. */
export function oddText({ maxChars = 200 }, valid, ids) {
  const longest = (unit) => unit.repeat(maxChars / [...unit].length);
  return fc.oneof(
    fc.constantFrom(...oddTexts),
    fc.string({ unit: 'binary', maxLength: Math.min(maxChars, 60), size: 'max' }),
    fc.constantFrom('a', '𑀅', 'İ', 'ﷺ', '<', '\n.').map(longest),
    manyWords(maxChars),
    ...(typeof valid === 'string' ? [{ arbitrary: slipIn(valid), weight: 2 }] : []),
    { arbitrary: fc.constantFrom(...ids), weight: ids.includes(valid) ? 6 : 1 },
  );
}

/** Mostly what the schema lets through, since only that reaches the handler. */
export function oddValue(facts, valid, ids) {
  const { type, choices, min, max, item, maxItems = 40, entries, path = [] } = facts;
  const child = (schema, present) => oddValue(factsOf(schema), present, ids);
  if (path.at(-1) === 'cursor') return cursors(ids);
  if (choices.length > 0) return fc.constantFrom(...choices);
  if (min !== undefined) {
    return fc.oneof(
      fc.constantFrom(min, max, ...oddNumbers),
      fc.integer({ min: Math.ceil(min), max: Math.min(max, 1_000_000) }),
      fc.double({ min, max, noNaN: true }),
    );
  }
  if (type === 'boolean' || type === 'union') return fc.boolean();
  if (item) {
    const one = valid?.length
      ? fc.oneof(fc.constant(valid[0]), child(item, valid[0]))
      : child(item, undefined);
    return fc.oneof(
      fc.array(one, { maxLength: 3 }),
      one.map((value) => Array(maxItems).fill(value)),
    );
  }
  if (type === 'object' || type === 'record') {
    const fields = Object.entries(entries).map(([name, schema]) => {
      const odd = child(schema, valid?.[name]);
      return [name, valid ? fc.oneof({ arbitrary: fc.constant(valid[name]), weight: 4 }, odd) : odd];
    });
    return fc.record(Object.fromEntries(fields));
  }
  return oddText(facts, valid, ids);
}
