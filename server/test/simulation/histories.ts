import fc from 'fast-check';
import { actions } from './actions';
import { diceOf } from './dice';

/** Each history favours some actions and neglects others, which reaches states that an even mix never does. */
function stepsFor(seed: number) {
  const dice = diceOf(seed);
  const names = Object.entries(actions).flatMap(([name, { weight }]) =>
    Array(weight * dice.oneOf([1, 3, 3, 3, 8])).fill(name),
  );
  const wish = fc.record({ name: fc.nat(names.length - 1).map((index) => names[index]), seed: fc.nat() });
  // Of several wishes, two or three are sent at once.
  const race = fc.array(wish, { minLength: 8, maxLength: 8 });
  const step = fc.oneof({ weight: 11, arbitrary: fc.tuple(wish) }, { weight: 1, arbitrary: race });
  return fc.array(step, { minLength: 200, maxLength: 900, size: 'max' });
}

/** Shrinks by cutting out ever shorter stretches, going on from the last cut that still failed. */
class Histories extends fc.Arbitrary {
  constructor(
    private readonly steps,
    private readonly stepsThatRan,
  ) {
    super();
  }

  generate(random, bias) {
    return new fc.Value(this.steps.generate(random, bias).value, undefined);
  }

  canShrinkWithoutContext() {
    return false;
  }

  shrink(history, lastCut) {
    const steps = this.stepsThatRan(history);
    function* cuts({ length, from }) {
      for (; length >= 1; length = Math.floor(length / 2), from = 0) {
        for (; from < steps.length; from += length)
          yield new fc.Value(steps.toSpliced(from, length), { length, from });
      }
      // A step may have been needed only by one that has since been cut.
      if (lastCut)
        for (const index of steps.keys())
          yield new fc.Value(steps.toSpliced(index, 1), { length: 1, from: index });
    }
    return fc.stream(cuts(lastCut ?? { length: Math.ceil(steps.length / 2), from: 0 }));
  }
}

export const historiesFor = (seed: number, stepsThatRan) => new Histories(stepsFor(seed), stepsThatRan);
