const { TestEnvironment } = require('jest-expo/src/preset/nativeEnvironment');
const tsx = require('tsx/cjs/api');

/**
 * jest-expo's phone, with a way to the real server. What belongs outside the phone is made here, out of
 * reach of the preset's mocks, and reaches the tests as the global `outside` (see outside.ts).
 */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    // Like a phone's, the app's timers never run out, and must not keep Jest alive.
    for (const name of ['setTimeout', 'setInterval']) {
      const start = this.global[name];
      this.global[name] = (...args) => start(...args).unref();
    }

    // React makes an Error for each element, and Jest would look up every frame of each in the source maps.
    this.global.Error.prepareStackTrace = (error, frames) =>
      error.message === 'react-stack-top-frame' ? '' : Error.prepareStackTrace(error, frames);

    const { TEST_SERVER_URL: serverUrl, TEST_CODES_URL } = process.env;
    const mailbox = {
      nextCode: async (email) => (await fetch(`${TEST_CODES_URL}/${encodeURIComponent(email)}`)).text(),
    };
    const { createWorld } = tsx.require('../../../e2e/support/world', __filename);
    const world = createWorld({ url: serverUrl, mailbox });
    this.global.outside = { serverUrl, mailbox, world, fetch, WebSocket: require('ws') };
  }
};
