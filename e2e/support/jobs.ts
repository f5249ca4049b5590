import type { Locator, Page } from '@playwright/test';

export { readJob } from './job-on-server';

export const button = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true });

export const jobRow = (page: Page, job: { id: string }) =>
  page.getByTestId(`job-${job.id}`).filter({ visible: true });

/** The map's canvas, once its style and markers are drawn. */
export async function drawnMap(within: Page | Locator) {
  const canvas = within.getByTestId('map').locator('[aria-busy=false] canvas');
  await canvas.waitFor();
  return canvas;
}
