import { expect, test } from 'vitest';
import { testShop } from './support/test-shop';

const shelf = {
  kanji: { name: 'Peacock Kanjivaram', colour: 'Peacock blue', weave: 'Pure silk with zari', sku: 'KJ-0101' },
  kanchi: { name: 'Temple Kanchipuram Saree', colour: 'Maroon', sku: 'KJ-0102' },
  banarasi: { name: 'Benarasi Katan', colour: 'Emerald' },
  ikat: { name: 'Pochampally Ikkat', colour: 'Black', fabric: 'cotton', occasions: ['office'] },
  kalamkari: { name: 'Kalamkari 100% handpainted', colour: 'Mustard', fabric: 'cotton', occasions: [] },
  tamil: { name: 'சின்னாளம்பட்டி சுங்குடி', colour: 'பச்சை', fabric: 'other', occasions: [] },
};

const searches = {
  'q=kanjeevaram': 'kanji kanchi',
  'q=Kanchipuram blue': 'kanji',
  'q=blue KANCHIPURAM sarees': 'kanji',
  'q=kanj': 'kanji kanchi',
  'q=kanch': 'kanji kanchi',
  'q=kanjivram': 'kanji kanchi',
  'q=pecock': 'kanji',
  'q=slik green': 'banarasi',
  'q=banarsi': 'banarasi',
  'q=बनारसी साड़ी': 'banarasi',
  'q=लाल रेशमी': 'kanchi',
  'q=lal silk': 'kanchi',
  'q=காஞ்சிபுரம் பட்டு புடவை': 'kanji kanchi',
  'q=pachai': 'banarasi tamil',
  'q=சுங்கு': 'tamil',
  'q=ikat sooti': 'ikat',
  'q=kala': 'ikat',
  'q=kalam': 'kalamkari',
  'q=kj-0102': 'kanchi',
  'q=KJ0101': 'kanji',
  'q=KJ-0103': '',
  'q=lehenga': '',
  'q=100%25': 'kalamkari',
  'colour=red': 'kanchi',
  'colour=green&fabric=silk': 'banarasi',
  'colour=yellow&q=cotton': 'kalamkari',
};

test('search finds what she means', async () => {
  const shop = await testShop();
  const keys = new Map();
  for (const [key, fields] of Object.entries(shelf)) keys.set((await shop.saree(fields)).id, key);
  const her = await shop.shopper();
  const found = {};
  for (const search of Object.keys(searches)) {
    const { items } = await her.get(`/sarees?${new URLSearchParams(search)}`);
    found[search] = items
      .map(({ id }) => keys.get(id))
      .toReversed()
      .join(' ');
  }
  expect(found).toEqual(searches);
});

test('an edit changes what finds a saree', async () => {
  const shop = await testShop();
  const [desk, saree] = [await shop.operator(), await shop.saree({ name: 'Chanderi' })];
  await desk.patch(`/sarees/${saree.id}`, { name: 'Maheshwari' });
  const count = async (q) => (await desk.get(`/sarees?q=${q}`)).items.length;
  expect([await count('chanderi'), await count('maheswari')]).toEqual([0, 1]);
});

test('a word, category or budget that hundreds of sarees have narrows the list as a rare one does', async () => {
  const shop = await testShop();
  const odd = await shop.saree({ name: 'Plain Mul', fabric: 'cotton' });
  const { categoryId } = odd;
  await Promise.all(Array.from({ length: 500 }, () => shop.saree({ name: 'Plain Tussar', categoryId })));
  const other = await (await shop.operator()).post('/categories', { name: 'Linens' });
  await shop.saree({ name: 'Dear Linen', categoryId: other.id, colour: 'Blue', pricePaise: 9_000_00 });
  const her = await shop.shopper();
  const names = async (search) => new Set((await her.get(`/sarees?${search}`)).items.map(({ name }) => name));
  expect(await names('q=plain+mul')).toEqual(new Set(['Plain Mul']));
  expect(await names('q=tussar&fabric=cotton')).toEqual(new Set());
  expect(await names('q=kosa&colour=red')).toEqual(new Set(['Plain Tussar']));
  expect(await names(`category=${categoryId}&sort=price_desc`)).toEqual(new Set(['Plain Tussar']));
  expect(await names(`category=${other.id}&sort=price_asc`)).toEqual(new Set(['Dear Linen']));
  expect(await names('maxPricePaise=400000')).toEqual(new Set(['Plain Tussar']));
  for (const sort of ['newest', 'price_asc', 'price_desc'])
    expect(await names(`minPricePaise=400001&sort=${sort}`)).toEqual(new Set(['Dear Linen']));
});
