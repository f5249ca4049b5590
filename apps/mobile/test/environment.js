const { TestEnvironment } = require('jest-expo/src/preset/nativeEnvironment');

/** jest-expo's environment, with a way out to a real server: Expo replaces `fetch` with one that needs a phone. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.hostNetwork = { fetch, WebSocket: require('ws') };
  }
};
