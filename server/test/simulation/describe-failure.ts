import { Disagreement } from './agree';
import { indiaTime } from './model/basics';

const uuids = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

function describeMove({ name, by, id, body, note }, reply): string {
  const made = reply.body?.id !== id && reply.body?.id;
  const outcome = reply.body?.error?.code ?? (made || reply.status);
  return [name, id, note, body && JSON.stringify(body), by && `by ${by}`, `→ ${outcome}`]
    .filter(Boolean)
    .join(' ');
}

/** The fault, how to see it again, and the steps that led to it, with ids cut down to numbers. */
export function describeFailure({ seed, postgresUrl, trace, error }): string {
  const steps = trace.map(({ moves, replies, now }) => {
    const { date, time } = indiaTime(now);
    const lines = moves.map((move, index) => describeMove(move, replies[index]));
    return `  ${date} ${time}  ${lines.join(`\n${'and at once'.padStart(18)}  `)}`;
  });
  const text = [
    error instanceof Disagreement ? error.message : (error?.stack ?? error),
    `Seed ${seed}, on ${postgresUrl ? 'PostgreSQL' : 'SQLite'}, after these ${steps.length} steps:`,
    ...steps,
    `To see it again: npm run simulate -- --seed ${seed} --steps 1 --postgres-share ${postgresUrl ? 100 : 0}`,
  ].join('\n');
  const ids = [...new Set(steps.join().match(uuids))];
  return text.replace(uuids, (id) => `#${ids.indexOf(id) + 1 || ids.push(id)}`);
}
