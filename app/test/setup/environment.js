const { testEnvironment } = require('jest-expo/jest-preset');
const { WebSocket } = require('ws');

/** Keeps Node's own networking within reach, since Expo's set-up replaces it with stubs. */
module.exports = class extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.nodeNetworking = { fetch, FormData, Blob, File, URL, URLSearchParams, WebSocket };

    // A closed app leaves query retries and cache saves waiting, which would hold the worker open.
    this.timers = [];
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
