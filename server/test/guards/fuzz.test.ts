// FUZZ_ROUNDS=100 makes a long run, and FUZZ_SEED another one. FUZZ_ROUTE keeps to routes with that text in them.
import { defaultCharges } from '@home-saree/domain/rules/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fieldsOf, isId, textsIn } from './support/fields';
import { guardedShop } from './support/guarded-shop';
import { rolesOf, rules, sampleOf } from './support/rules';
import { send } from './support/send';
import { spoilt } from './support/spoil';

const { FUZZ_ROUNDS = '1', FUZZ_SEED = '1', FUZZ_ROUTE = '' } = process.env;
const rounds = Number(FUZZ_ROUNDS);

const casesFor = (rule) => 3 + 2 * fieldsOf(rule).length + 2 * (rule.key.match(/[:*]/g)?.length ?? 0);
/** Refused for its form alone, before any handler. */
const isTurnedAway = ({ status, code }) =>
  [401, 413, 431].includes(status) || ['invalid', 'unreadable'].includes(code);

function expectClearAnswer(wire, { status, body, text }) {
  const about = JSON.stringify({
    ...wire,
    bytes: wire.bytes?.toString().slice(0, 1_500),
    answer: text.slice(0, 300),
  });
  expect(status, about).toBeLessThan(500);
  if (status >= 400 && body) expect(body.error.message, about).toMatch(/\w+ \w+/);
}

/** `earlierIds` gathers real ids of every kind of row, to be tried in each other's places. */
function spoiltWire(rule, sample, earlierIds: string[], seed: number) {
  const draw = (values) => fc.sample(values, { seed, numRuns: 1 })[0];
  const ownIds = textsIn(sample.request).flatMap(({ value }) => (isId(value) ? value : []));
  earlierIds.push(...ownIds.filter((id) => !earlierIds.includes(id)));
  const others = draw(fc.array(fc.constantFrom('none', ...earlierIds), { minLength: 4, maxLength: 4 }));
  return draw(spoilt(rule, sample, [...ownIds, ...others]));
}

/** A shop of its own for each round, since what one stores slows the next. */
async function fuzzRound(seed: number) {
  const shop = await guardedShop();
  const tally = { cases: 0, reached: 0, accepted: 0, slowestMs: 0, slowest: '' };
  const ids: string[] = [];
  for (const rule of rules.filter(({ key }) => key.includes(FUZZ_ROUTE))) {
    let sample;
    for (let left = casesFor(rule); left > 0; left -= 1) {
      const caseSeed = seed * 1_000_000 + (tally.cases += 1);
      const roles = rolesOf(rule);
      sample ??= await sampleOf(shop, rule, roles[caseSeed % roles.length]);
      const wire = spoiltWire(rule, sample, ids, caseSeed);
      // Each from a visitor of its own, or the limit on forms would answer in place of the handlers.
      wire.headers['x-forwarded-for'] ??= `192.0.2.${tally.cases % 250}`;

      const startedAt = performance.now();
      const reply = await send(shop, wire);
      const ms = Math.round(performance.now() - startedAt);
      if (ms > tally.slowestMs) Object.assign(tally, { slowestMs: ms, slowest: rule.key });
      expectClearAnswer(wire, reply);
      tally.reached += Number(!isTurnedAway(reply));
      tally.accepted += Number(reply.status < 400);
      // It has used up its rows.
      if (reply.status < 400 && wire.method !== 'GET') sample = undefined;
    }
    // Odd words may stay for later routes to meet, but their samples count on these amounts.
    if (rule.key === 'PATCH /shop') await (await shop.operator()).patch('/shop', defaultCharges);
  }
  await shop.catchUp();
  return tally;
}

const seeds = Array.from({ length: rounds }, (_, round) => Number(FUZZ_SEED) + round);

test.each(seeds)(
  'spoilt requests to every route get an answer that is no 500, and leave the shop sound (seed %i)',
  { timeout: 600_000 },
  async (seed) => {
    const tally = await fuzzRound(seed);
    if (rounds > 1) console.log(JSON.stringify({ seed, ...tally }));
    if (!FUZZ_ROUTE) expect(tally.reached).toBeGreaterThan(tally.cases / 2);
  },
);
