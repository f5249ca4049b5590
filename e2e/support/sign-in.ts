import type { Page } from '@playwright/test';
import type { Mailbox } from '../../apps/server/test/mailbox';

/** Goes through the sign-in screen with the code that really arrives by mail. */
export async function signIn(page: Page, mailbox: Mailbox, email: string) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Code').fill(await mailbox.nextCode(email));
}
