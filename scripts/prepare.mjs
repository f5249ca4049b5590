// npm runs this when it packs the project or installs it from a git URL, and the package needs its builds then.
// It also runs after every plain install in a checkout, which should build nothing.
import { realpathSync } from 'node:fs';
import { buildAll } from './build.mjs';
import { projectRoot } from './run.mjs';

const { npm_command: command = '', npm_config_local_prefix: installingInto = projectRoot } = process.env;
const isPacking = ['pack', 'publish'].includes(command);
if (isPacking || realpathSync(installingInto) !== realpathSync(projectRoot)) await buildAll();
