import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const RULES = {
  all: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  /** Those whose outcome a change of theme can alter. */
  colours: ['color-contrast', 'link-in-text-block'],
};

/** Checks what is on the page now, and lets the test go on so that one run lists every fault. */
export async function expectAccessible(page: Page, screen: string, rules: keyof typeof RULES = 'all') {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], runOnly: RULES[rules] })
    // The app has no frames, so axe needs no second page to gather their results in.
    .setLegacyMode()
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(faults, screen).toEqual([]);
}
