import sharp from 'sharp';
import { send, wireOf } from './send';

export const price = 6_000_00;

export const smallPhoto = () =>
  sharp({ create: { width: 6, height: 8, channels: 3, background: '#902030' } })
    .jpeg()
    .toBuffer();

export const smallCatalogue = Buffer.from('Name,Price\nMul cotton,1150');

let serial = 0;
/** Its serial comes twice, so that no slip of one digit makes it somebody else's. */
const newPhone = () =>
  `97${String(10_000 + ((serial += 1) % 10_000))
    .slice(1)
    .repeat(2)}`;

function once(make) {
  let made;
  return () => (made ??= make());
}

/**
 * One shopper, her stylist and their rows, each made when it is first asked for. The clock never moves.
 * `secrets` are the ids and details that no other shopper or stylist may see, and `shopWide` the ids that all may.
 */
export function household(shop, stylistRole = 'stylist') {
  const [secrets, shopWide] = [new Set<string>(), new Set<string>()];
  const own = (row, ...details) => ([row.id, ...details].forEach((secret) => secrets.add(secret)), row);
  const common = (row) => (shopWide.add(row.id), row);
  const desk = async (path, body?) => (await shop.operator()).post(path, body);

  const her = once(async () => {
    const person = await shop.shopper({ phone: newPhone() });
    own(person.user, person.user.phone);
    own(person.address);
    return person;
  });
  const stylist = once(async () => {
    const phone = newPhone();
    own(await desk('/staff', { phone, name: 'Padma Nair', role: stylistRole }), phone);
    return shop.signIn(phone);
  });

  const newCategory = async () => common(await desk('/categories', { name: `Weave ${(serial += 1)}` }));
  const saree = once(async () => common(await shop.saree({ pricePaise: price, stock: 50 })));
  const lines = async () => [{ sareeId: (await saree()).id, qty: 1 }];
  const newSlot = async (kind = 'visit') => common(await shop.slot({ kind }));

  async function upload(key, sample) {
    const { status, body, text } = await send(shop, wireOf(key, sample, (await shop.operator()).token));
    if (status >= 400) throw new Error(`${key}: ${status} ${text}`);
    return body;
  }
  const photo = once(async () => {
    const sample = { params: await saree(), file: await smallPhoto() };
    return common((await upload('POST /sarees/:id/images', sample)).photos[0]);
  });
  const catalogueImport = once(async () => {
    await shop.catchUp();
    const record = await upload('POST /imports', { file: smallCatalogue });
    await shop.catchUp();
    return own(record);
  });

  const pay = async (ownerType, { id }) =>
    own(await (await her()).post('/payments', { ownerType, ownerId: id, method: 'upi' }));
  const order = once(async () =>
    own(await shop.order(await her(), { sarees: [await saree()], slotId: (await newSlot('delivery')).id })),
  );
  const payment = once(async () => pay('order', await order()));
  const paidOrder = once(async () => {
    await (await her()).post(`/payments/${(await payment()).id}/result`, { outcome: 'success' });
    return order();
  });
  const shippedOrder = once(async () => desk(`/orders/${(await paidOrder()).id}/ship`));
  const failedRefund = once(async () => {
    const { refunds } = await desk(`/orders/${(await paidOrder()).id}/cancel`);
    await shop.catchUp();
    return own(refunds[0]);
  });

  async function book(slot) {
    const { user, address } = await her();
    const asked = { userId: user.id, addressId: address.id, slotId: slot.id, method: 'cash' };
    return own(await desk('/desk/bookings', asked));
  }
  async function packAndAssign({ id }) {
    await desk(`/bookings/${id}/pack`, { sareeIds: [(await saree()).id] });
    return desk(`/bookings/${id}/assign`, { stylistId: (await stylist()).user.id });
  }
  /** Three days off, so she can still change it. */
  const booking = once(async () => packAndAssign(await book(await newSlot())));
  /** Test shops open at 9 am, so its trip can start at once. */
  const visit = once(async () => packAndAssign(await book(common(await shop.slot({ inDays: 0 })))));
  const step = (before, name, body = async () => undefined) =>
    once(async () => (await stylist()).post(`/bookings/${(await before()).id}/${name}`, await body()));
  const trip = step(visit, 'start-trip');
  const atDoor = step(trip, 'arrive');
  const finished = step(atDoor, 'finish', async () => ({ keptSareeIds: [(await saree()).id] }));
  const balancePayment = once(async () => pay('booking_balance', await finished()));
  const completed = once(async () => {
    const cash = { ownerType: 'booking_balance', ownerId: (await finished()).id, method: 'cash' };
    own(await (await stylist()).post('/payments', cash));
    return finished();
  });

  const challan = once(async () => {
    const { items } = await (await her()).get(`/documents?ownerId=${(await trip()).id}`);
    return own(items.find(({ kind }) => kind === 'challan'));
  });
  const complaint = once(async () =>
    own(await (await her()).post('/complaints', { ownerId: (await order()).id, message: 'It is late' })),
  );
  async function notificationFor(person) {
    await booking();
    return own((await (await person).get('/notifications')).items[0]);
  }

  const tokenOf = (path) => own({ id: path.split('/').at(-1) }).id;
  const billToken = once(async () => tokenOf((await finished()).payPath));
  const shortlistToken = once(async () => {
    await (await her()).patch('/shortlist', { sareeIds: [(await saree()).id] });
    return tokenOf((await (await her()).post('/shortlist/link')).path);
  });

  return {
    shop,
    secrets,
    shopWide,
    desk,
    newPhone,
    her,
    stylist,
    newCategory,
    saree,
    lines,
    newSlot,
    photo,
    catalogueImport,
    order,
    payment,
    paidOrder,
    shippedOrder,
    failedRefund,
    complaint,
    notificationFor,
    booking,
    visit,
    trip,
    atDoor,
    finished,
    balancePayment,
    completed,
    challan,
    billToken,
    shortlistToken,
  };
}
