const { TestEnvironment } = require('jest-expo/src/preset/nativeEnvironment');
const tsx = require('tsx/cjs/api');

/**
 * jest-expo's phone, with a real server beside it. What belongs outside the phone is made here, out of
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

    const { startMailbox } = tsx.require('../../server/test/mailbox', __filename);
    const { startServer } = tsx.require('../../../e2e/support/server', __filename);
    const { createWorld } = tsx.require('../../../e2e/support/world', __filename);

    const mailbox = (this.mailbox = await startMailbox());
    // Jest skips the teardown of a set-up that failed, and would wait for the mailbox for ever.
    const server = (this.server = await startServer('serve', { SMTP_URL: mailbox.url }).catch(
      async (error) => {
        await mailbox.close();
        throw error;
      },
    ));
    this.global.outside = {
      serverUrl: server.url,
      mailbox,
      world: createWorld({ url: server.url, mailbox }),
      fetch,
      WebSocket: require('ws'),
    };
  }

  async teardown() {
    await this.server?.stop();
    await this.mailbox?.close();
    await super.teardown();
  }
};
