const ReactNativeEnvironment = require('react-native/jest/react-native-env');

/** PGlite and sharp cannot load inside Jest's sandbox, so tests ask this environment to load them outside. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.timers = new Set();
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.add(timer);
      return timer;
    };
    this.global.requireOutsideJest = (path) => {
      require('tsx/cjs');
      return require(path);
    };
  }

  // A toast's or the cache's timer must neither fire during the next file nor keep the run alive.
  async teardown() {
    this.timers?.forEach(clearTimeout);
    await super.teardown();
  }
};
