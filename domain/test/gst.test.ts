import fc from 'fast-check';
import { expect, test } from 'vitest';
import { creditTax, financialYear, gstRates, splitTax, taxBy } from '../src/rules/gst';
import { returnPaise, shareOut, sumOf } from '../src/rules/money';

const seeded = { seed: 46, numRuns: 2_000 };
const paise = fc.integer({ min: 0, max: 50_00_000_00 * 100 });
const rate = fc.constantFrom(...gstRates);

// Worked with Python's decimal module, rounding half up: tax = price × rate ÷ (100 + rate).
test.each([
  [99900, 5, 2379, 4757],
  [9900, 5, 236, 471],
  [115010, 5, 2738, 5477],
  [18500000, 5, 440476, 880952],
  [320000, 18, 24407, 48814],
  [250000, 12, 13393, 26786],
  [400000, 0, 0, 0],
])('%i paise at %i percent', (total, gstRate, half, whole) => {
  expect(splitTax(total, gstRate, false)).toEqual({
    totalPaise: total,
    taxablePaise: total - 2 * half,
    cgstPaise: half,
    sgstPaise: half,
    igstPaise: 0,
  });
  expect(splitTax(total, gstRate, true)).toEqual({
    totalPaise: total,
    taxablePaise: total - whole,
    cgstPaise: 0,
    sgstPaise: 0,
    igstPaise: whole,
  });
});

test('the parts of any price are whole, add up to it, and are within a paisa of the exact tax', () => {
  fc.assert(
    fc.property(paise, rate, fc.boolean(), (total, gstRate, isInterState) => {
      const { taxablePaise, cgstPaise, sgstPaise, igstPaise } = splitTax(total, gstRate, isInterState);
      const tax = cgstPaise + sgstPaise + igstPaise;
      expect([taxablePaise, cgstPaise, igstPaise].every((part) => Number.isInteger(part) && part >= 0)).toBe(
        true,
      );
      expect(taxablePaise + tax).toBe(total);
      expect(Math.abs(tax * (100 + gstRate) - total * gstRate)).toBeLessThanOrEqual(100 + gstRate);
    }),
    seeded,
  );
});

test('a line credited in any steps gives back exactly the tax that it was charged', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 0, max: 10_00_000_00 }), { maxLength: 8 }),
      rate,
      fc.boolean(),
      (steps, gstRate, isInterState) => {
        const before = (index) => sumOf(steps.slice(0, index), Number);
        const notes = steps.map((step, index) => creditTax(before(index), step, gstRate, isInterState));
        expect(taxBy((part) => sumOf(notes, (note) => note[part]))).toEqual(
          splitTax(before(steps.length), gstRate, isInterState),
        );
      },
    ),
    seeded,
  );
});

test('a discount’s shares add up to it, and none is more than its line', () => {
  fc.assert(
    fc.property(fc.array(paise, { minLength: 1, maxLength: 10 }), paise, (lines, wanted) => {
      const discount = Math.min(wanted, sumOf(lines, Number));
      const shares = shareOut(discount, lines);
      expect(sumOf(shares, Number)).toBe(discount);
      expect(shares.every((share, index) => share >= 0 && share <= lines[index])).toBe(true);
    }),
    seeded,
  );
});

test('a line returned piece by piece refunds exactly what it cost', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 50_00_000_00 }),
      fc.integer({ min: 1, max: 20 }),
      fc.nat(99),
      (pricePaise, qty, discountPaise) => {
        const refunds = Array.from({ length: qty }, (_, returnedQty) =>
          returnPaise({ pricePaise, qty, discountPaise, returnedQty }, 1),
        );
        expect(sumOf(refunds, Number)).toBe(pricePaise * qty - discountPaise);
      },
    ),
    seeded,
  );
});

test('the financial year turns at midnight in India', () => {
  expect(
    ['2027-03-31T18:29:59.999Z', '2027-03-31T18:30:00.000Z', '2027-01-01T00:00:00.000Z'].map(financialYear),
  ).toEqual(['2627', '2728', '2627']);
});
