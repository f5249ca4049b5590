import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { progress, projectRoot, setUpStep } from './run.mjs';

/** @returns {Record<string, { version?: string, optional?: boolean, devOptional?: boolean }>} */
function lockedPackages(/** @type {string} */ lockfile) {
  const path = join(projectRoot, lockfile);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

/** npm records what it has installed, so the answer is right whoever ran it. */
function isInstalled() {
  const installed = lockedPackages('node_modules/.package-lock.json');
  return Object.entries(lockedPackages('package-lock.json')).every(([path, wanted]) => {
    const found = installed[path];
    return found ? found.version === wanted.version : path === '' || wanted.optional;
  });
}

export async function installIfStale() {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    progress(`Taxi Service Dispatch needs Node 20.19 or newer, and this is ${process.versions.node}.`);
    process.exit(1);
  }
  if (!isInstalled()) await setUpStep('Installing libraries', ['ci', '--include=dev']);
}
