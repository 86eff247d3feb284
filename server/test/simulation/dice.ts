function mix(value: number): number {
  const once = Math.imul(value ^ (value >>> 16), 0x45d9f3b);
  const twice = Math.imul(once ^ (once >>> 16), 0x45d9f3b);
  return (twice ^ (twice >>> 16)) >>> 0;
}

/** The choices of one move, all drawn from its seed. `focus` is a record that a racing move has chosen. */
export function diceOf(seed: number, focus?: string) {
  let rolls = 0;
  const roll = () => mix(mix(seed) + ++rolls * 0x9e3779b9);
  const int = (min, max) => min + (roll() % (max - min + 1));
  const chance = (share) => roll() < share * 2 ** 32;

  /** Things rank by the seed that made them, so a choice stays the same when shrinking removes the others. */
  function shuffled(things) {
    const salt = roll();
    const rank = ({ id, born }) => (focus && id === focus ? -1 : mix(born ^ salt));
    return things.toSorted((a, b) => rank(a) - rank(b));
  }

  /** Nearly always those that fit. Now and then any, so that the shop has something to refuse. */
  function candidates(table, fits = () => true) {
    const things = Object.values(table);
    const fitting = things.filter(fits);
    return shuffled(chance(fitting.length > 0 ? 0.05 : 0.01) ? things : fitting);
  }

  return {
    seed,
    int,
    chance,
    oneOf: (values) => values[int(0, values.length - 1)],
    pick: (things) => shuffled(things)[0],
    some: (things, most) => shuffled(things).slice(0, int(1, most)),
    target: (table, fits?) => candidates(table, fits)[0],
    targets: (table, most, fits?) => candidates(table, fits).slice(0, int(1, most)),
  };
}
