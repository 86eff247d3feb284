import { agree } from '../agree';
import { accountForAbsent, newSaree, putOnSale } from '../model/pieces';
import { reason } from './moves';

export const somePrice = (dice) =>
  dice.oneOf([dice.int(1_00, 600_00), dice.int(1_00, 9_000_00), 2_500_00, 5_000_00]);

export const sareeFields = ({ categoryId }, born) => ({
  sku: `T${born}`,
  name: `Saree ${born}`,
  categoryId,
  fabric: 'silk',
  colour: 'Red',
  occasions: ['wedding'],
  lengthM: 6.2,
  gstRate: born % 3 === 2 ? 18 : 5,
});

function add(ledger, dice) {
  const body = { ...sareeFields(ledger, dice.seed), pricePaise: somePrice(dice), stock: dice.int(0, 2) };
  return {
    route: 'POST /sarees',
    body,
    effect: (at, { id }) => (at.sarees[id] = newSaree({ ...body, id, born: dice.seed })),
  };
}

function edit(ledger, dice) {
  const isPrice = dice.chance(0.6);
  const { id, active } =
    dice.target(ledger.sarees, (saree) => !isPrice && !saree.active) ?? dice.target(ledger.sarees);
  const changes = isPrice ? { pricePaise: somePrice(dice) } : { active: !active };
  return {
    // An editor that was opened before a sale still shows the old stock.
    route: 'PATCH /sarees/:id',
    id,
    body: { ...changes, stock: 9 },
    effect: (at) => Object.assign(at.sarees[id], changes),
  };
}

const changeStock = (sign, fits) => (ledger, dice) => {
  const id = dice.target(ledger.sarees, fits)?.id;
  const delta = sign * dice.int(1, sign > 0 ? 3 : 2);
  if (!id) return undefined;
  return {
    route: 'POST /sarees/:id/stock',
    id,
    body: { delta, reason },
    allowed: (at) => at.sarees[id].stock + delta >= 0,
    effect(at, reply) {
      const saree = at.sarees[id];
      if (delta > 0) {
        saree.received += delta;
        putOnSale(saree, delta);
      } else {
        saree.writtenOff -= delta;
        saree.stock += delta;
        accountForAbsent(at, id);
      }
      agree(`saree ${id}`, reply, { stock: saree.stock });
    },
  };
};

function changeCharges(_ledger, dice) {
  const body = dice.oneOf([
    { depositPaise: dice.int(1_00, 3_000_00) },
    { deliveryFeePaise: dice.int(0, 200_00), freeDeliveryFromPaise: dice.oneOf([2_500_00, 5_000_00]) },
    { discountCapPaise: dice.int(0, 2_000_00) },
  ]);
  return {
    route: 'PATCH /shop',
    body,
    effect: (at, reply) => agree('the charges', reply, Object.assign(at.charges, body)),
  };
}

export const catalogueActions = {
  'add a saree': { weight: 1, plan: add },
  'reprice or withdraw a saree': { weight: 6, plan: edit },
  'receive stock': { weight: 12, plan: changeStock(1, (saree) => saree.stock < 2) },
  'write off stock': { weight: 3, plan: changeStock(-1, (saree) => saree.stock > 0) },
  'change the charges': { weight: 2, plan: changeCharges },
};
