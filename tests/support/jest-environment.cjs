const ReactNativeEnvironment = require('react-native/jest/react-native-env');

/** PGlite and sharp cannot load inside Jest's sandbox, so tests ask this environment to load them outside. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // The cache's hour-long clean-up timers must not keep a finished test file alive.
    this.global.setTimeout = (...args) => setTimeout(...args).unref();
    this.global.requireOutsideJest = (path) => {
      require('tsx/cjs');
      return require(path);
    };
  }
};
