export const emptyTally = () => ({ histories: 0, steps: 0, races: 0, actions: {} });

/** A step is one action that was tried. What is read only to check the shop is not counted. */
export function tallyOf(trace) {
  const tally = { ...emptyTally(), histories: 1 };
  for (const { moves, replies } of trace) {
    tally.steps += moves.length;
    if (moves.length > 1) tally.races++;
    for (const [index, { name }] of moves.entries()) {
      const counts = (tally.actions[name] ??= { done: 0, refused: 0 });
      counts[replies[index].status < 400 ? 'done' : 'refused']++;
    }
  }
  return tally;
}

export function addTally(total, { actions, ...counts }) {
  for (const name in counts) total[name] += counts[name];
  for (const [name, { done, refused }] of Object.entries(actions)) {
    const sums = (total.actions[name] ??= { done: 0, refused: 0 });
    sums.done += done;
    sums.refused += refused;
  }
  return total;
}

/** The actions that never ended as they are meant to. Only a forged key is meant to be refused. */
export const deadActions = (tally, names) =>
  names.filter((name) => !tally.actions[name]?.[name === 'reuse a key' ? 'refused' : 'done']);
