import { expect, test } from 'vitest';
import { csv, importingShop } from './support/importing';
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

test('in a large catalogue, every sort pages through exactly the sarees that match', async () => {
  const shop = await importingShop();
  const sarees = Array.from({ length: 1_500 }, (_, n) => ({
    sku: `T-${n}`,
    name: [n % 2 ? 'Lotus' : 'Mango', n % 7 ? 'Patola' : 'Paithani', n % 11 ? 'Plain' : 'Checks'].join(' '),
    rupees: 1_000 + ((n * 37) % 1_500),
    stock: n % 5 ? 1 : 0,
  }));
  await shop.importFile(csv('Tag,Name,Price,Stock', ...sarees.map((saree) => Object.values(saree).join())));
  const has = (words) => (saree) => words.every((word) => saree.name.includes(word));
  const questions = {
    'q=lotus': has(['Lotus']),
    'q=lotus+patola': has(['Lotus', 'Patola']),
    'q=mango+paithani+checks': has(['Mango', 'Paithani', 'Checks']),
    'q=checks+pa': has(['Checks']),
    'q=lotus+mango': () => false,
    'q=paithani&inStock=true': (saree) => has(['Paithani'])(saree) && saree.stock > 0,
    'inStock=true&maxPricePaise=180000': ({ stock, rupees }) => stock > 0 && rupees <= 1_800,
  };
  const orders = {
    newest: (a, b) => sarees.indexOf(b) - sarees.indexOf(a),
    price_asc: (a, b) => a.rupees - b.rupees,
    price_desc: (a, b) => b.rupees - a.rupees,
  };

  for (const [question, matches] of Object.entries(questions)) {
    for (const [sort, order] of Object.entries(orders)) {
      const found = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await shop.desk.get(
          `/sarees?${question}&sort=${sort}&limit=100${cursor && `&cursor=${cursor}`}`,
        );
        found.push(...page.items.map(({ sku }) => sku));
        cursor = page.nextCursor;
      }
      const expected = sarees.filter(matches).sort((a, b) => b.stock - a.stock || order(a, b));
      expect(found, `${question} by ${sort}`).toEqual(expected.map(({ sku }) => sku));
    }
  }
});
