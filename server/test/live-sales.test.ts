import { expect, test } from 'vitest';
import { testShop } from './support/test-shop';

test('open apps are told which sarees sold, unless anything else about the sarees changed too', async () => {
  const shop = await testShop();
  const her = await shop.shopper();
  const { events } = await shop.listen(her.token);
  const aboutSarees = () => events.filter(({ topics }) => topics?.includes('sarees'));
  const told = async (count) => {
    await expect.poll(() => aboutSarees().length, { timeout: 10_000 }).toBe(count);
    return aboutSarees().at(-1).soldIds;
  };
  await expect.poll(() => events.length).toBeGreaterThan(0);
  const saree = await shop.saree({ stock: 2 });
  expect(await told(1)).toBeUndefined();

  const order = await shop.paidOrder(her, { sarees: [saree] });
  expect(await told(2)).toEqual([saree.id]);

  await her.post(`/orders/${order.id}/cancel`);
  await shop.paidOrder(her, { sarees: [saree] });
  await expect.poll(() => aboutSarees().length, { timeout: 10_000 }).toBeGreaterThan(2);
  expect(aboutSarees()[2].soldIds).toBeUndefined();
});
