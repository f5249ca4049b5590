import { describe, jest } from '@jest/globals';
import { readdirSync } from 'node:fs';

// Jest would load the whole app again for each test file, which costs more than most files' tests.
// To run one file, give its name: `npm test -w @taxi/mobile -- -t ^messages`.
for (const file of readdirSync(__dirname).filter((name) => name.endsWith('.test.tsx'))) {
  describe(file.replace('.test.tsx', ''), () => void jest.requireActual(`./${file}`));
}
