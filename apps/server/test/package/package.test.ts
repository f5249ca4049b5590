import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { statementsApi } from '@taxi/domain/api/billing';
import { geocodeApi } from '@taxi/domain/api/geocode';
import { trackingApi } from '@taxi/domain/api/tracking';
import { expect, test } from 'vitest';
import { projectRoot } from '../../../../scripts/run.mjs';
import { buildWorld, jobIn } from '../builders';
import { temporaryFolder } from '../temporary-folder';
import { startServer } from '../system/support/command';
import { mailboxForTest } from '../system/support/site';

// As from a user's shell, and not from inside this project's npm script.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(command|config_local_prefix|package|lifecycle)|INIT_CWD|NODE_ENV|VITEST)/.test(name),
  ),
);
const npm = (cwd: string, ...args: string[]) => promisify(execFile)('npm', args, { cwd, env });

const sources = {
  "npm pack's tarball": async (folder: string) => {
    const { stdout } = await npm(projectRoot, 'pack', '--silent', `--pack-destination=${folder}`);
    return join(folder, stdout.trim());
  },
  'a git URL': async () => `git+${pathToFileURL(projectRoot).href.replace(/\/$/, '')}`,
};

test.for(Object.entries(sources))(
  'installed from %s, the command runs the whole product',
  async ([, source]) => {
    const folder = temporaryFolder();
    const home = join(folder, 'home');
    mkdirSync(home);
    writeFileSync(join(home, 'package.json'), '{}');
    await npm(home, 'install', '--prefer-offline', await source(folder));
    const installed = readdirSync(join(home, 'node_modules'));
    expect(installed.filter((name) => /^@?(expo|react|metro|babel|esbuild|typescript)/.test(name))).toEqual(
      [],
    );
    expect(existsSync(join(home, 'node_modules/taxi-dispatch/apps/server/src'))).toBe(false);

    const mailbox = await mailboxForTest();
    const settings = { DATA_DIR: join(folder, 'data'), SMTP_URL: mailbox.url };
    const { url } = await startServer(settings, 'serve', [join(home, 'node_modules/.bin/taxi-dispatch')]);
    const page = await (await fetch(url)).text();
    const [, script] = /<script[^>]* src="([^"]+)"/.exec(page)!;
    const { headers } = await fetch(url + script, { headers: { 'accept-encoding': 'br' } });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-encoding': 'br',
      'cache-control': expect.stringContaining('immutable'),
    });
    for (const file of [
      'sw.js',
      ...(await (await fetch(`${url}/app/sw.js`)).text()).match(/assets\/[^"']+/g)!,
    ]) {
      expect((await fetch(`${url}/app/${file}`)).status, file).toBe(200);
    }

    // Each of these reads files that must have been packed.
    const world = await buildWorld({ url, mailbox });
    const { operator } = world;
    expect(await operator.call(geocodeApi.search, { query: { q: 'Toledo' } })).not.toHaveLength(0);
    const link = await operator.call(trackingApi.createLink, { params: await jobIn(world, 'en_route') });
    expect((await fetch(link.url)).status).toBe(200);
    const month = (await jobIn(world, 'completed')).createdAt.slice(0, 7);
    expect(
      await (await operator.send(statementsApi.get, { query: { month, format: 'pdf' } })).text(),
    ).toMatch(/^%PDF/);
  },
);
