import { expect, type Locator, type Page } from '@playwright/test';
import { jobsApi } from '@taxi/domain/api/jobs';
import type { Team } from './world';

export const button = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true });

export const jobRow = (page: Page, job: { id: string }) =>
  page.getByTestId(`job-${job.id}`).filter({ visible: true });

export const readJob = (team: Team, { id }: { id: string }) =>
  team.dispatcher.api(jobsApi.get, { params: { id } });

/** The map's canvas, once its style and markers are drawn. */
export async function drawnMap(within: Page | Locator) {
  const canvas = within.getByTestId('map').locator('[aria-busy=false] canvas');
  await expect(canvas).toBeVisible({ timeout: 60_000 });
  return canvas;
}
