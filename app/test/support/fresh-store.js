// The app keeps its state in jotai's default store, which would outlive a launch. This one can be swapped.
const jotai = jest.requireActual('jotai/vanilla');

let current = jotai.createStore();
const store = {
  get: (...args) => current.get(...args),
  set: (...args) => current.set(...args),
  sub: (...args) => current.sub(...args),
};

module.exports = {
  ...jotai,
  getDefaultStore: () => store,
  forgetEverything() {
    current = jotai.createStore();
  },
};
