import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { onTestFinished } from 'vitest';
import { setUp } from '../support/live-shop';
import { freshPostgresUrl } from '../support/places';
import { planOf } from './journeys';
import { newLedger } from './ledger';
import { patientClient } from './patient-client';

export const seed = Number(process.env.CRASH_SEED ?? 1);
export const loadSettings = { REQUESTS_PER_MINUTE: 1_000_000 };
/** SQLite needs none. */
export const databaseSettings = async () =>
  process.env.TEST_DATABASE_URL ? { DATABASE_URL: await freshPostgresUrl() } : {};
const laneCount = 8;
const slotCapacity = 1_000;

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

async function addPeople(server, desk) {
  const { phone } = await desk.post('/staff', { phone: server.newPhone(), name: 'Meena', role: 'stylist' });
  return { her: await server.shopper(), stylist: await server.signIn(phone) };
}

/** The desk moves each visit to `soon`, since a live shop's clock cannot be moved to the visit. */
async function addSlots(desk) {
  async function add(kind, hoursAhead) {
    const [date, hour] = new Date(Date.now() + (5.5 + hoursAhead) * 3_600_000).toISOString().split(/[T:]/);
    const slot = { kind, date, start: `${hour}:00`, end: `${hour}:59`, capacity: slotCapacity };
    return (await desk.post('/slots', slot)).id;
  }
  return { delivery: await add('delivery', 72), visit: await add('visit', 72), soon: await add('visit', 5) };
}

/** The gateway pays out each refund that it has been asked for, and tells the shop. */
async function settleRefunds(cashfree, deliver) {
  for (const [id, { refunds }] of cashfree.orders) {
    if (refunds.at(-1)?.refund_status === 'PENDING') await deliver(cashfree.settleRefund(id));
  }
}

/** Stocks a new shop and keeps it busy. `server` gives the one that is running, or is about to be. */
export async function startLoad({ cashfree }, server) {
  const first = await server();
  const desk = await setUp(first);
  const sarees = await times(5, (index) =>
    first.saree({ pricePaise: 4_000_00 + index * 150_50, stock: 50_000 }),
  );
  const people = await times(laneCount, () => addPeople(first, desk));

  const [ledger, progress, ending] = [newLedger(sarees), new EventEmitter(), new AbortController()];
  onTestFinished(() => ending.abort());
  const { as, deliver, setbacks } = patientClient(server, ending.signal, (answer) => {
    ledger.writes += 1;
    if (answer.history) ledger.histories.set(answer.id, answer.history);
    if (answer.ownerType) ledger.attempts.add(answer.id);
    progress.emit('write');
  });
  let isWindingDown = false;

  async function runLane({ her, stylist }, index) {
    const lane = {
      cashfree,
      ledger,
      deliver,
      order: first.order,
      desk: as(desk),
      her: as(her),
      stylist: as(stylist),
    };
    const plan = planOf(seed * laneCount + index, sarees);
    for (let count = 0; !isWindingDown; count += 1) {
      if (count % slotCapacity === 0) lane.slots = await addSlots(lane.desk);
      const [journey, chosen] = plan.next().value;
      ledger.endings.set(...(await journey(lane, chosen)));
    }
  }
  async function runBank() {
    for (; !isWindingDown; await setTimeout(100, undefined, ending)) await settleRefunds(cashfree, deliver);
  }
  const running = Promise.all([...people.map(runLane), runBank()]);
  running.catch(() => undefined);

  return {
    ledger,
    setbacks,
    desk,
    settleRefunds: () => settleRefunds(cashfree, deliver),
    /** Waits for something, but fails as soon as a client does. */
    during: (waiting) => Promise.race([waiting, running]),
    async afterWrites(count) {
      const goal = ledger.writes + count;
      while (ledger.writes < goal) await Promise.race([once(progress, 'write'), running]);
    },
    /** Lets each journey reach its end. */
    async windDown() {
      isWindingDown = true;
      await running;
    },
  };
}
