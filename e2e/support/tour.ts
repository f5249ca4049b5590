import { expect, type Page } from '@playwright/test';
import type { JobStatus } from '@taxi/domain/jobs/status';

export type TourRole = 'visitor' | 'newcomer' | 'founder' | 'operator' | 'dispatcher' | 'driver';

export interface Stop {
  /** `{status}` stands for the id of a job in that status. */
  path: string;
  /** What to type first, by the label of its field. */
  fill?: Record<string, string>;
  /** Buttons and tabs to press in turn; each shows something new. A dialog is closed before the next. */
  press?: (string | RegExp)[];
}

/** Every screen of the app, and the sheets that open from it. */
export const TOUR: Record<TourRole, Record<string, Stop>> = {
  visitor: {
    'sign-in': { path: '/sign-in', press: ['Send me a code'] },
    code: { path: '/sign-in', fill: { 'E-mail': 'visitor@example.com' }, press: ['Send me a code'] },
    'not-found': { path: '/nowhere' },
  },
  newcomer: {
    onboarding: { path: '/onboarding', press: [/^Taxi provider/, 'Back', /^I have an invite/] },
  },
  founder: { 'first-steps': { path: '/inbox/incoming' } },
  operator: {
    requests: { path: '/requests' },
    'new-request': { path: '/requests/new', press: ['Send request'] },
    pin: { path: '/requests/new', fill: { Pickup: 'toledo' }, press: ['Place a pin'] },
    job: { path: '/jobs/{accepted}', press: ['Passenger link', 'Cancel job'] },
    'edit-request': { path: '/jobs/{accepted}/edit' },
    statements: { path: '/statements', press: ['Download'] },
    team: { path: '/team?tab=links', press: ['Link a provider'] },
    integrations: { path: '/integrations', press: [/^Change the waits/] },
    providers: { path: '/providers', press: ['Import a spreadsheet', 'Add a provider'] },
    scorecards: { path: '/scorecards' },
    keys: { path: '/integrations?tab=keys', press: ['New key'] },
    webhooks: { path: '/integrations?tab=webhooks', press: ['New webhook'] },
  },
  dispatcher: {
    incoming: { path: '/inbox/incoming', press: ['Reject', 'Print a day'] },
    active: { path: '/inbox/active' },
    done: { path: '/inbox/done' },
    'job-to-assign': { path: '/jobs/{accepted}', press: ['Assign', 'Pencil in', 'Promise arrival'] },
    'job-under-way': { path: '/jobs/{assigned}', press: ['Change vehicle'] },
    'job-completed': { path: '/jobs/{completed}' },
    correction: { path: '/jobs/{completed}/completion' },
    'phone-in': { path: '/requests/new' },
    map: { path: '/map' },
    search: { path: '/search?to=2099-01-01', press: ['Calendar: From'] },
    overview: { path: '/overview' },
    statements: { path: '/statements' },
    owed: { path: '/statements?tab=owed', press: ['Export'] },
    customers: { path: '/statements?tab=customers', press: ['New customer'] },
    drivers: { path: '/statements?tab=drivers' },
    tariffs: { path: '/tariffs', press: ['New tariff'] },
    members: { path: '/team', press: ['Invite', /Driver/] },
    vehicles: { path: '/team?tab=vehicles', press: ['Add vehicle'] },
    settings: { path: '/settings', press: [/^Erase a client/, /^(Shortcuts|More)$/] },
  },
  driver: {
    'my-jobs': { path: '/my-jobs' },
    job: { path: '/jobs/{passenger_on_board}' },
    completion: { path: '/jobs/{passenger_on_board}/completion', press: ['Sign with a finger'] },
    'phone-check': { path: '/phone-check', press: ['Play the sound'] },
    'my-month': { path: '/my-month' },
    'not-sent': { path: '/not-sent' },
    settings: { path: '/settings' },
  },
};

/** Waits until the screen has its title and nothing in view is still loading. */
export async function settled(page: Page) {
  await expect(page).toHaveTitle(/ · /);
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[role=progressbar], [aria-busy=true]')].every(
      (busy) => !busy.checkVisibility() || busy.getBoundingClientRect().top > innerHeight,
    ),
  );
  for (const map of await page.getByTestId('map').filter({ visible: true }).all()) {
    await map.locator('[aria-busy=false]').waitFor();
  }
}

/** Goes through one role's stops, and calls `look` with a name for each thing shown. */
export async function takeTour(
  page: Page,
  role: TourRole,
  jobIds: Partial<Record<JobStatus, string>>,
  look: (name: string) => Promise<unknown>,
) {
  const dialog = page.getByRole('dialog');
  for (const [name, { path, fill = {}, press = [] }] of Object.entries(TOUR[role])) {
    await page.goto(`/app${path.replace(/{(\w+)}/, (_, status: JobStatus) => jobIds[status]!)}`);
    for (const [label, text] of Object.entries(fill)) {
      await page.getByLabel(label, { exact: true }).and(page.locator('input')).fill(text);
    }
    await settled(page);
    await look(`${role}-${name}`);

    for (const [index, label] of press.entries()) {
      const named = { name: label, exact: true };
      await page.getByRole('button', named).or(page.getByRole('tab', named)).first().click();
      await settled(page);
      await look(`${role}-${name}-${index + 1}`);
      await page.keyboard.press('Escape');
      await expect(dialog).toHaveCount(0);
    }
  }
}
