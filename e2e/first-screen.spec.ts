import type { Request } from '@playwright/test';
import { expect, test } from './support';

const BUDGET_BYTES = 750_000;

test('the first screen downloads at most 750 kB, compressed and cacheable, under a security policy', async ({
  open,
}) => {
  const requests: Request[] = [];
  const page = await open(null, '/', {
    prepare: async (page) => page.on('request', (request) => requests.push(request)),
  });
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await page.waitForLoadState('networkidle');

  const files = await Promise.all(
    requests.map(async (request) => {
      const { responseBodySize, responseHeadersSize } = await request.sizes();
      const headers = await (await request.response())!.allHeaders();
      return { type: request.resourceType(), bytes: responseBodySize + responseHeadersSize, headers };
    }),
  );
  const ofType = (...types: string[]) => files.filter(({ type }) => types.includes(type));
  const total = files.reduce((sum, { bytes }) => sum + bytes, 0);
  console.log(`The first screen downloads ${Math.round(total / 1000)} kB.`);

  expect(total).toBeLessThanOrEqual(BUDGET_BYTES);
  expect(ofType('document')[0]!.headers['content-security-policy']).toContain("script-src 'self'");
  expect(ofType('script').length).toBeGreaterThan(0);
  for (const { headers } of ofType('script')) expect(headers['content-encoding']).toBe('br');
  for (const { headers } of ofType('script', 'font')) expect(headers['cache-control']).toContain('immutable');
});
