import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeCutoff, reminderAt } from '../src/rules/cutoffs';
import { distanceKm } from '../src/rules/eta';
import { indiaDate, indiaInstant } from '../src/rules/india-time';
import { balancePaise, defaultCharges, formatRupees, orderTotals, parseRupees } from '../src/rules/money';
import { normalisePhone } from '../src/rules/patterns';
import { formatSlot } from '../src/text';

const holds = (arbitrary, check) => fc.assert(fc.property(arbitrary, check), { seed: 2027, numRuns: 300 });

test('rupees are grouped the Indian way and read back to the paisa', () => {
  holds(fc.integer({ min: 0, max: 5e11 }), (paise) => {
    const expected = (paise / 100).toLocaleString('en-IN', { minimumFractionDigits: paise % 100 ? 2 : 0 });
    expect(formatRupees(paise)).toBe(`₹${expected}`);
    expect(parseRupees(formatRupees(paise))).toBe(paise);
  });
});

test('an amount that could mean two things is not guessed', () => {
  expect(['Rs. 1,999.00', '1150.1', '4000/-'].map(parseRupees)).toEqual([199900, 115010, 400000]);
  expect(['1,50', '1.999', '-5', '', '4k'].map(parseRupees)).toEqual(Array(5).fill(undefined));
});

test('delivery is free from exactly ₹5,000, and a balance is never negative', () => {
  const fee = (pricePaise) => orderTotals([{ pricePaise, qty: 1 }], defaultCharges).deliveryPaise;
  expect([fee(4_999_99), fee(5_000_00)]).toEqual([99_00, 0]);
  expect([balancePaise(3_000_00, 499_00), balancePaise(400_00, 499_00)]).toEqual([2_501_00, 0]);
});

test('a phone number loses its prefix and nothing else', () => {
  holds(fc.stringMatching(/^[6-9]\d{9}$/), (phone) => {
    for (const prefix of ['', '0', '91', '+91 ', '0091-', '+91 (0)']) {
      expect(normalisePhone(`${prefix}${phone.slice(0, 5)} ${phone.slice(5)}`)).toBe(phone);
    }
  });
});

test('days and times are India’s, whatever the machine’s zone', () => {
  expect(indiaInstant('2027-01-16', '10:00')).toBe('2027-01-16T04:30:00.000Z');
  expect(['2027-01-15T18:29:59.000Z', '2027-01-15T18:30:00.000Z'].map(indiaDate)).toEqual([
    '2027-01-15',
    '2027-01-16',
  ]);
  expect(formatSlot({ date: '2027-03-14', start: '02:30', end: '12:00' })).toBe(
    'Sun 14 Mar, 2:30 am to 12 noon',
  );
});

test('the reminder comes at 6 pm, between 1 and 25 hours before the cut-off', () => {
  holds(fc.integer({ min: 0, max: 1_000_000 }), (minutes) => {
    const startsAt = new Date(Date.UTC(2027, 0, 20) + minutes * 60_000).toISOString();
    const reminder = reminderAt(startsAt, '2027-01-01T00:00:00.000Z');
    const hoursBefore = (Date.parse(changeCutoff(startsAt)) - Date.parse(reminder)) / 3_600_000;
    expect([reminder.slice(11, 16), hoursBefore >= 1, hoursBefore < 25]).toEqual(['12:30', true, true]);
  });
});

test('Bengaluru to Chennai is about 290 km in a straight line', () => {
  expect(distanceKm({ lat: 12.9716, lng: 77.5946 }, { lat: 13.0827, lng: 80.2707 })).toBeCloseTo(290, -1);
});
