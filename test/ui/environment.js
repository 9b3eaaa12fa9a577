const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Jest cannot load sqlite-wasm, an ES module that uses import.meta, so it is loaded outside the sandbox. */
module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.initializeSqlite = (await import('@sqlite.org/sqlite-wasm')).default;
  }
};
