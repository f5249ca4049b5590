import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { wallClock } from '@taxi/domain/common/time';
import { pdfPages } from '../apps/server/test/billing';
import { expect, PHONE, test } from './support';

/** Stands in for the system's dialog in every frame, and keeps the document that asked for it. */
function printDialog() {
  const documents: string[] = [];
  return {
    async prepare(page: Page) {
      await page.exposeFunction('printed', (html: string) => documents.push(html));
      await page.addInitScript('window.print = () => top.printed(document.documentElement.outerHTML)');
    },
    /** The one document printed, opened in a tab, and the text on each sheet of paper. */
    async preview(page: Page) {
      await expect.poll(() => documents.length).toBe(1);
      const tab = await page.context().newPage();
      await tab.setContent(`<!doctype html>${documents[0]}`);
      const pdf = await tab.pdf({ preferCSSPageSize: true });
      return { body: tab.locator('body'), pages: await pdfPages(pdf) };
    },
  };
}

const inMadrid = (at: string) => wallClock(at, 'Europe/Madrid');

test('Check 10, route sheet: one tap prints the plate, the times and the fare, not the app', async ({
  open,
  team,
}) => {
  const job = await team.job('completed');
  const dialog = printDialog();
  const page = await open(team.dispatcher, `/jobs/${job.id}`, { prepare: dialog.prepare });
  await page
    .getByTestId('job-details')
    .getByRole('button', { name: /^Print/ })
    .click();

  const { body, pages } = await dialog.preview(page);
  for (const text of [
    '1234-ABC',
    inMadrid(job.boardedAt!).time,
    inMadrid(job.completion!.dropoffAt).time,
    '€128.40',
  ]) {
    await expect(body).toContainText(text);
  }
  await expect(body).not.toContainText('Inbox');
  expect(pages).toHaveLength(1);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share PDF' }).click();
  expect((await download).suggestedFilename()).toBe('Route sheet EXP-1001.pdf');
  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF-/);
});

test('a driver prints offline, and long notes are not cut and make no blank page', async ({ open, team }) => {
  const notes = `${'Ring twice, and wait by the <b>green</b> gate. '.repeat(84)}The last words.`;
  const job = await team.job('assigned', { notes });
  const dialog = printDialog();
  const page = await open(team.driver, `/jobs/${job.id}`, { ...PHONE, prepare: dialog.prepare });
  await expect(page.getByRole('list', { name: 'Timeline' })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Print' }).click();

  const { body, pages } = await dialog.preview(page);
  await expect(body).toContainText(notes);
  expect(pages.join(' ').match(/green/g)).toHaveLength(84);
  expect(pages.at(-1)).toContain('The last words.');
});

test("a dispatcher prints a day's sheets at once, a page each", async ({ open, team }) => {
  const day = new Date(Date.now() + 200 * 86_400_000).toISOString().slice(0, 10);
  const scheduledAt = `${day}T09:00:00Z`;
  await Promise.all(['EXP-1', 'EXP-2'].map((caseRef) => team.job('assigned', { caseRef, scheduledAt })));
  const dialog = printDialog();
  const page = await open(team.dispatcher, '/inbox/done', { prepare: dialog.prepare });
  await page.getByRole('button', { name: 'Print a day' }).click();
  await page.getByLabel('Day', { exact: true }).fill(day);
  await page.getByRole('button', { name: 'Print route sheets' }).click();

  const { body, pages } = await dialog.preview(page);
  await expect(body).toContainText('EXP-1');
  await expect(body).toContainText('EXP-2');
  expect(pages).toHaveLength(2);
});
