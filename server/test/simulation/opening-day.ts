import { ensureUser } from '../../src/features/accounts';
import { sareeFields } from './actions/catalogue';
import { joinAsShopper, joinAsStylist, signIn } from './actions/people';
import { slotTimes } from './actions/slots';
import { hour } from './model/basics';
import { newSaree } from './model/pieces';
import { slotFrom } from './model/places';

/** Below the deposit, either side of free delivery, in odd paise, and past the bar on cash. */
const sarees = [
  [349_00, 3],
  [2_500_00, 4],
  [4_999_99, 2],
  [1_150_10, 1],
  [12_000_00, 3],
  [1_25_000_00, 2],
];

/** A shop so small that its people keep wanting the same pieces and places. */
export async function openingDay(world): Promise<void> {
  const { ledger, must } = world;
  const phone = '9000000001';
  await world.transact((tx) => ensureUser(tx, { phone, name: 'Kaveri', role: 'operator' }));
  await signIn(world, phone, 1);
  ledger.charges.discountCapPaise = 500_00;
  await must('PATCH /shop', { body: { ...ledger.charges, state: 'Karnataka', gstin: '29AAAAA0000A1ZY' } });
  await must('POST /service-areas', { body: { pins: ['560038', '600017'], delivers: true, visits: true } });
  for (const born of [2, 3]) await joinAsStylist(world, born);
  for (const born of [4, 5, 6, 7]) await joinAsShopper(world, born);

  ledger.categoryId = (await must('POST /categories', { body: { name: 'Silks' } })).id;
  for (const [born, [pricePaise, stock]] of sarees.entries()) {
    const body = { ...sareeFields(ledger, born), pricePaise, stock };
    const { id } = await must('POST /sarees', { body });
    ledger.sarees[id] = newSaree({ ...body, id, born });
  }

  for (const [born, hours] of [3, 5, 26, 28, 30, 50].entries()) {
    const kind = born < 3 || born === 4 ? 'visit' : 'delivery';
    const body = { ...slotTimes(ledger.now + hours * hour), kind, capacity: 3 };
    const { id } = await must('POST /slots', { body });
    ledger.slots[id] = slotFrom({ ...body, id }, born);
  }
}
