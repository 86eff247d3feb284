import { setImmediate } from 'node:timers/promises';
import { agree, insist } from './agree';
import { compareShop, readShop } from './compare';
import { firstThatFits, possibleLedgers } from './explain';
import { isWrongAmount } from './gateway';
import { all, recordOf } from './model/basics';
import { receive } from './model/money';
import { lapse, overdueRecords } from './model/time';
import { isBeforeTrip } from './model/visits';

async function send(world, move) {
  for (let turn = 0; turn < (move.delay ?? 0); turn++) await setImmediate();
  return (await (move.send ? move.send(world, move) : world.request(move))) ?? { status: 200 };
}

/** The only 5xx that is no fault is the shop saying, truly, that it cannot reach the gateway. */
function wasAccepted({ gateway }, move, { status, body }): boolean {
  if (status === 503 && move.needsGateway && gateway.downFor > 0) return true;
  insist(status < 500, `${move.name} answered ${status} ${JSON.stringify(body)}`);
  return status < 400;
}

function remember(world, move, { status, body }): void {
  if (!move.key || status !== 200) return;
  // A payment's reply is read afresh, so only the payment itself must be the same.
  const answer = move.route === 'POST /payments' ? body.id : body;
  const first = world.sent.find(({ key }) => key === move.key);
  if (first) agree(`${first.name}, sent again`, { answer }, { answer: first.answer });
  else world.sent.push({ ...move, answer });
}

/** The rules decide whether a request goes through, and what it then changes. `allowed` may leave that open. */
function requestEvent(world, move, reply) {
  const isAccepted = wasAccepted(world, move, reply);
  if (isAccepted) remember(world, move, reply);
  return (ledger) => {
    const isRepeat = move.key && ledger.answered[move.key];
    let isAllowed = isRepeat ? mayBeRepeated(world, ledger, move) : (move.allowed ?? (() => true))(ledger);
    if (ledger.people[move.by]?.isGone) isAllowed = false;
    if (isAccepted) insist(isAllowed !== false, `${move.name} went through, against the rules`);
    else
      insist(!isAllowed, `${move.name} was refused (${reply.body?.error?.code}), though the rules allow it`);
    if (!isAccepted || isRepeat) return;
    if (move.key) ledger.answered[move.key] = 1;
    move.effect?.(ledger, reply.body);
  };
}

/** A first answer that named someone who has since deleted her account is gone with her. */
function mayBeRepeated(world, ledger, move) {
  if (move.isForged) return false;
  const answer = JSON.stringify(world.sent.find(({ key }) => key === move.key)?.answer ?? '');
  return all(ledger.people).some(({ id, isGone }) => isGone && answer.includes(id)) ? undefined : true;
}

function gatewayEvents({ news }) {
  const repaid = news.repaid.splice(0);
  const repay = (ledger) => {
    for (const { ownerId, amountPaise } of repaid) recordOf(ledger, ownerId).repaidPaise += amountPaise;
  };
  const paid = news.paid.splice(0).filter((attempt) => !isWrongAmount(attempt));
  return {
    payments: paid.map((attempt) => (ledger) => receive(ledger, attempt)),
    repay,
    hasRefunds: repaid.length > 0,
  };
}

const lapseEvents = (records) =>
  records.map(
    ({ id }) =>
      (ledger) =>
        lapse(ledger, recordOf(ledger, id)),
  );

/** The sweeper ends records in any order. That shows only in which carrier's pieces count as out the longest. */
function afterSweep(ledger) {
  const overdue = overdueRecords(ledger);
  for (const record of overdue) if (!record.carrierId) lapse(ledger, record);
  return possibleLedgers(
    ledger,
    lapseEvents(overdue.filter((record) => record.carrierId && isBeforeTrip(record))),
  );
}

/** Sends the moves at once, and brings the ledger up to date. */
export async function takeStep(world, moves) {
  const [isRace, sweeps] = [moves.length > 1, moves.some((move) => move.sweeps)];
  const replies = await Promise.all(moves.map((move) => send(world, move)));
  world.trace.push({ moves, replies, now: world.ledger.now });
  // In a race, a request may have made something overdue just after the sweeper had passed.
  if (isRace && sweeps) await world.sweep();
  insist(world.faults.length === 0, world.faults.join('\n'));

  const requests = moves.map((move, index) => requestEvent(world, move, replies[index]));
  const { payments, repay, hasRefunds } = gatewayEvents(world.gateway);
  const lapses = isRace && sweeps ? lapseEvents(overdueRecords(world.ledger)) : [];
  if (!isRace) for (const event of [...requests, repay]) event(world.ledger);
  const atOnce = isRace ? [...requests, ...payments, ...lapses, ...(hasRefunds ? [repay] : [])] : payments;

  const ledgers = possibleLedgers(world.ledger, atOnce).flatMap((ledger) =>
    sweeps ? afterSweep(ledger) : ledger,
  );
  const shown = ledgers.length > 1 && (await readShop(world));
  world.ledger = shown ? firstThatFits(ledgers, (ledger) => compareShop(shown, ledger)) : ledgers[0];
}
