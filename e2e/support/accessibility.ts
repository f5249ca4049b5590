import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const AXE_SCRIPT = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

const RULES = {
  all: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  /** Those whose outcome a change of theme can alter. */
  colours: ['color-contrast', 'link-in-text-block'],
};

/** Checks what is on the page now, and lets the test go on so that one run lists every fault. */
export async function expectAccessible(page: Page, screen: string, rules: keyof typeof RULES = 'all') {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(AXE_SCRIPT);
  const faults = await page.evaluate(async (runOnly) => {
    const { violations } = await axe.run({ resultTypes: ['violations'], selectors: false, runOnly });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  }, RULES[rules]);
  expect.soft(faults, screen).toEqual([]);
}
