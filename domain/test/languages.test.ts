import { afterEach, expect, test, vi } from 'vitest';
import { parseRupees } from '../src/rules/money';
import { normalisePhone, withoutSeparators } from '../src/rules/patterns';
import { languageCodes, languages, loadLanguage } from '../src/text';
import { en } from '../src/text/en';

afterEach(() => void vi.unstubAllGlobals());

const flat = (tree, path = []) =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[[...path, key].join('.'), value]] : flat(value, [...path, key]),
  );

const blanksOf = (tree, leftOut = []) =>
  Object.fromEntries(
    flat(tree).map(([key, sentence]) => [
      key,
      (sentence.match(/\{+[^}]*\}+/g) ?? []).filter((blank) => !leftOut.includes(blank)).toSorted(),
    ]),
  );

test.each(languageCodes.filter((code) => code !== 'en'))(
  '%s has the blanks that English has',
  async (code) => {
    const { sentences, calendar } = (await languages[code].load()).default;
    // The server fills these two with English, for developers.
    expect(blanksOf(sentences)).toEqual(blanksOf(en, ['{{field}}', '{{problem}}']));
    expect(flat(sentences).filter(([, sentence]) => sentence.trim() === '')).toEqual([]);
    const { weekdays, weekdaysShort, months, monthsShort } = calendar;
    expect([weekdays, weekdaysShort, months, monthsShort].map((names) => new Set(names).size)).toEqual([
      7, 7, 12, 12,
    ]);
  },
);

test.each([
  ['en', 'Sat 16 Jan, 10 am to 12 noon', 'Sun 17 Jan, 12:05 am', ['4:30 pm', '8 pm']],
  ['hi', 'शनि 16 जनवरी, सुबह 10 बजे से दोपहर 12 बजे', 'रवि 17 जनवरी, रात 12:05 बजे', ['शाम 4:30 बजे', 'रात 8 बजे']],
  [
    'ta',
    'சனி 16 ஜன., காலை 10 மணி – மதியம் 12 மணி',
    'ஞாயிறு 17 ஜன., இரவு 12:05 மணி',
    ['மாலை 4:30 மணி', 'இரவு 8 மணி'],
  ],
])('%s writes dates in Indian time', async (code, slot, pastMidnight, later) => {
  const { formatSlot, formatMoment, formatTime } = await loadLanguage(code);
  expect(formatSlot({ date: '2027-01-16', start: '10:00', end: '12:00' })).toBe(slot);
  expect(formatMoment('2027-01-16T18:35:00.000Z')).toBe(pastMidnight);
  expect(['2027-01-16T11:00:00.000Z', '2027-01-16T14:30:00.000Z'].map(formatTime)).toEqual(later);
});

test.each([
  ['with', Intl],
  ['without', {}],
])('plurals are the same %s Intl.PluralRules', async (_, intl) => {
  vi.stubGlobal('Intl', intl);
  const [hi, ta] = await Promise.all(['hi', 'ta'].map(loadLanguage));
  const counted = ({ t }, key) => [0, 1, 2].map((count) => t(key, { count }));
  expect(counted(hi, 'cart.count')).toEqual(['0 साड़ियाँ', '1 साड़ी', '2 साड़ियाँ']);
  expect(counted(ta, 'visits.packed')).toEqual(['இன்னும் பேக் ஆகவில்லை', '1 புடவை', '2 புடவைகள்']);
});

test.each('deva beng guru gujr orya tamldec telu knda mlym arab arabext olck mtei fullwide'.split(' '))(
  'digits in %s are read as a phone, a PIN and an amount',
  (numberingSystem) => {
    const { format } = new Intl.NumberFormat('en', { numberingSystem });
    const typed = (text) => text.replace(/\d/g, format);
    expect(typed('5')).not.toBe('5');
    expect(normalisePhone(typed('+91 98765 43210'))).toBe('9876543210');
    expect(withoutSeparators(typed('560 038'))).toBe('560038');
    expect(parseRupees(typed('₹1,25,000.50'))).toBe(1_25_000_50);
  },
);

test('Tamil signs for ten and a hundred are not digits', () => {
  expect(['௰', '௧௱'].map(parseRupees)).toEqual([undefined, undefined]);
});
