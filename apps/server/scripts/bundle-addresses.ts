import { writeFile } from 'node:fs/promises';
import { buildStarterFile } from './starter-file';

const target = new URL('../../../packages/domain/src/addresses/starter.json', import.meta.url);
const starter = await buildStarterFile(process.argv.slice(2), console.log);
// One town or entry a line, so that a change shows in a diff.
await writeFile(target, `${JSON.stringify(starter).replace(/(?<=\],)(?=\[")|(?=\{"kind")/g, '\n')}\n`);
console.log(`Wrote ${target.pathname}`);
