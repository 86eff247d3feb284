import { expect, test } from 'vitest';
import { testShop } from './support/test-shop';

test('each role pages through just its own visits that pass the filter, in either order', async () => {
  const shop = await testShop();
  const [her, other] = [await shop.shopper(), await shop.shopper()];
  const [desk, stylist] = [await shop.operator(), await shop.stylist()];
  const inDays = async (days) => ({ slotId: (await shop.slot({ inDays: days })).id });
  const visits = { done: await shop.visitInProgress(her) };
  await stylist.post(`/bookings/${visits.done.id}/finish`, { keptSareeIds: [] });
  visits.late = await shop.assignedBooking(her, await inDays(5));
  visits.others = await shop.assignedBooking(other, await inDays(4));
  visits.unpacked = await shop.confirmedBooking(her, await inDays(3));

  async function listed(who, query) {
    const names = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await who.get(`/bookings?${query}&limit=1${cursor && `&cursor=${cursor}`}`);
      names.push(...page.items.map(({ id }) => Object.keys(visits).find((name) => visits[name].id === id)));
      cursor = page.nextCursor;
    }
    return names;
  }

  expect(await listed(desk, 'active=true')).toEqual(['unpacked', 'others', 'late']);
  expect(await listed(desk, `status=assigned&userId=${other.user.id}`)).toEqual(['others']);
  expect(await listed(her, 'sort=slot')).toEqual(['done', 'unpacked', 'late']);
  expect(await listed(her, 'status=assigned')).toEqual(['late']);
  expect(await listed(her, 'active=false')).toEqual(['done']);
  expect(await listed(stylist, 'active=true')).toEqual(['others', 'late']);
  expect(await listed(stylist, 'active=true&sort=slot')).toEqual(['others', 'late']);
  expect(await listed(stylist, 'active=true&status=confirmed')).toEqual([]);
  expect(await listed(stylist, 'active=false')).toEqual(['done']);
});
