import { actions } from './actions';
import { diceOf } from './dice';
import { operatorOf } from './model/basics';

/**
 * An action's `plan(ledger, dice, world)` gives a move, or nothing if it has nothing to act on. A move has:
 * - `route`, `id`, `body` and `by`, who is the operator unless it says otherwise; or a `send` of its own
 * - `allowed(ledger)`, the rules' verdict, and `effect(ledger, reply)`, what it changes if it goes through
 * - `about`, the record that it concerns, and `isSolo` if it cannot be sent along with others
 */
async function planMove(world, { name, seed }, focus?: string) {
  const move = await actions[name].plan(world.ledger, diceOf(seed, focus), world);
  if (!move) return undefined;
  const key = move.send ? undefined : `${world.trace.length}.${seed}`;
  return { by: operatorOf(world.ledger), key, ...move, name, born: seed };
}

/** One move, or a race: the first move against its own double, and against others on the same record if it can. */
export async function planStep(world, [first, ...others]) {
  const lead = await planMove(world, first);
  if (!lead) return [];
  if (others.length === 0 || lead.isSolo) return [lead];

  const dice = diceOf(~first.seed);
  if (dice.chance(0.25)) others.unshift({ name: first.name, seed: first.seed + 1 });
  const rivals = lead.key && dice.chance(0.15) ? [lead] : [];
  for (const wish of others) {
    const move = await planMove(world, wish, lead.about);
    const isSecond = move?.isOnePerRace && [lead, ...rivals].some(({ name }) => name === move.name);
    if (move && !move.isSolo && !isSecond) rivals.push(move);
  }
  const isApart = (move) => Number(move.about !== lead.about);
  const chosen = rivals.toSorted((a, b) => isApart(a) - isApart(b)).slice(0, dice.int(1, 2));
  return [lead, ...chosen].map((move) => ({ ...move, delay: dice.oneOf([0, 0, 0, 1, 3]) }));
}
