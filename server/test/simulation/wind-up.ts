import { agree, insist } from './agree';
import { passTime } from './actions/clock';
import { payByHand, refundsOf, retryRefund } from './actions/refunds';
import { compareShop, readShop } from './compare';
import { isWrongAmount } from './gateway';
import { all, day, hour, operatorOf, recordsOf, sum } from './model/basics';
import { earnedPaise, soldPaise } from './model/money';
import { orderStands } from './model/orders';
import { holdsSuitcase } from './model/pieces';
import { awaitsRefund } from './model/records';
import { takeStep } from './take-step';

async function compareAndAudit(world) {
  const shown = await readShop(world);
  compareShop(shown, world.ledger);
  const findings = await world.audit();
  insist(findings.length === 0, `The audit found ${JSON.stringify(findings)}`);
  return shown;
}

/** The gateway behaves from now on, a day passes, and the desk does what its list of refunds asks. */
async function settle(world): Promise<void> {
  const { gateway } = world;
  Object.assign(gateway, { downFor: 0, refundFate: 'succeeded' });
  for (const refund of all(gateway.refunds)) if (refund.state === 'pending') refund.state = 'succeeded';
  await takeStep(world, [passTime(world.ledger.now + day + hour, true)]);

  for (const record of recordsOf(world.ledger).filter(awaitsRefund)) {
    const refunds = await refundsOf(world, record);
    for (const refund of refunds.filter(({ state }) => state !== 'succeeded')) {
      const move = (refund.byHand ? payByHand : retryRefund)(record, refund);
      const by = operatorOf(world.ledger);
      await takeStep(world, [{ ...move, name: 'settle a refund', by, allowed: () => true }]);
    }
  }
  await takeStep(world, [passTime(world.ledger.now, true)]);
}

async function checkMoney({ ledger, gateway, must, list }, shown): Promise<void> {
  for (const record of recordsOf(ledger)) {
    const about = `At the end, ${record.kind} ${record.id}`;
    const heldPaise = gateway.heldFor(record.id) + record.handedInPaise - record.handedBackPaise;
    const { items: papers } = await must('GET /documents', { query: { ownerId: record.id } });
    const totalOf = (kind) => sum(papers, (paper) => (paper.kind === kind ? paper.totalPaise : 0));
    agree(
      about,
      { heldPaise, invoicedPaise: totalOf('invoice') - totalOf('credit_note') },
      { heldPaise: earnedPaise(record), invoicedPaise: soldPaise(record) },
    );
    if (record.wasSold && !orderStands(record))
      agree(about, shown.records[record.id], { status: 'refunded' });
  }

  const { days } = await must('GET /reports/overview', { query: { days: '30' } });
  const salesPaise = sum(days, ({ app, phone, counter, visit }) => app + phone + counter + visit);
  agree('the overview', { salesPaise }, { salesPaise: sum(recordsOf(ledger), soldPaise) });

  const wrongAmounts = all(gateway.attempts).filter(isWrongAmount);
  const notices = wrongAmounts.length > 0 ? await list('GET /notifications') : [];
  for (const { id, ownerId } of wrongAmounts) {
    const isTold = notices.some(({ targetId }) => targetId === ownerId);
    insist(isTold, `The operator never heard that payment ${id} had the wrong amount`);
  }
}

/** Every piece that was received and not written off is somewhere, by the ledger's count and by the shop's. */
async function checkPieces({ ledger, must }): Promise<void> {
  for (const { id, stock, received, writtenOff, lost } of all(ledger.sarees)) {
    const ordered = all(ledger.orders).flatMap((order) => (orderStands(order) && order.lines[id]) || []);
    const onVisits = all(ledger.visits).filter(
      (visit) =>
        visit.pieces[id] && (holdsSuitcase(visit) || (visit.pieces[id].kept && !visit.pieces[id].returned)),
    );
    const placed = stock + onVisits.length + sum(ordered, (line) => line.qty - line.returnedQty);
    insist(placed + writtenOff === received, `The ledger itself has lost count of saree ${id}`);
    const { places } = await must('GET /desk/whereabouts/:id', { id });
    const pieces = sum(places, ({ place, qty }) => (place === 'missing' || place === 'damaged' ? 0 : qty));
    agree(`The whereabouts of saree ${id}`, { pieces }, { pieces: placed - lost });
  }
}

export async function windUp(world): Promise<void> {
  await compareAndAudit(world);
  await settle(world);
  await checkMoney(world, await compareAndAudit(world));
  await checkPieces(world);
}
