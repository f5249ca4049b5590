const { execFileSync } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:http');
const tsx = require('tsx/cjs/api');

// The build script is an ES module, which Jest cannot load here.
const BUILD_SERVER = "import('../../../scripts/build.mjs').then(({ buildServer }) => buildServer())";

/** One real server for the whole run. The workers read their mail through a small HTTP front to its mailbox. */
module.exports = async function startServerAndMailbox() {
  const { startMailbox } = tsx.require('../../server/test/mailbox', __filename);
  const { startServer } = tsx.require('../../../e2e/support/server', __filename);

  execFileSync(process.execPath, ['--eval', BUILD_SERVER], { cwd: __dirname, stdio: 'inherit' });
  const mailbox = await startMailbox();
  const server = await startServer('serve', { SMTP_URL: mailbox.url, RATE_LIMIT: '0' });
  const codes = createServer({ keepAliveTimeout: 0 }, async (request, response) => {
    response.end(await mailbox.nextCode(decodeURIComponent(request.url.slice(1))));
  });
  await once(codes.listen(0, '127.0.0.1').unref(), 'listening');

  process.env.TEST_SERVER_URL = server.url;
  process.env.TEST_CODES_URL = `http://127.0.0.1:${codes.address().port}`;
  globalThis.stopServer = () => server.stop().then(mailbox.close);
};
