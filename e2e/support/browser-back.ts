import type { Page } from '@playwright/test';

/** The browser's Back button. `page.goBack` would wait for a navigation, which the page may refuse. */
export async function pressBrowserBack(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });
}
