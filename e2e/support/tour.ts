import { expect, type Page } from '@playwright/test';

export type TourRole = 'visitor' | 'newcomer' | 'founder' | 'operator' | 'dispatcher' | 'driver';

export interface Stop {
  /** `{status}` stands for the id of a job in that status, and `{by_link}` for one of a provider with no account. */
  path: string;
  /** What to type first, by the label of its field. */
  fill?: Record<string, string>;
  /** Buttons and tabs to press in turn; each shows something new. A dialog is closed before the next. */
  press?: (string | RegExp)[];
  /** Other stops show a map's markers as a list. */
  drawsMaps?: true;
  deskOnly?: true;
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
    claim: { path: '/onboarding', press: [/^I already get jobs by link/] },
  },
  founder: { 'first-steps': { path: '/inbox/incoming' } },
  operator: {
    attention: { path: '/attention', press: [/^Alerts/] },
    requests: { path: '/requests', press: ['Send to another provider'] },
    mine: { path: '/requests?view=mine', press: ['Hand over shift'] },
    table: { path: '/table', press: [/^Sort/], deskOnly: true },
    'new-request': { path: '/requests/new', press: ['Add a stop', 'Send request'] },
    pin: { path: '/requests/new', fill: { Pickup: 'toledo' }, press: ['Place a pin'], drawsMaps: true },
    job: {
      path: '/jobs/{accepted}',
      press: ['Passenger link', 'Cancel job', 'Agree a price', 'Change owner', 'Internal note'],
    },
    'job-on-site': { path: '/jobs/{on_site}', press: ['The client has moved'] },
    'job-by-link': { path: '/jobs/{by_link}', press: ['They accept by phone'] },
    'job-completed': { path: '/jobs/{completed}', press: ['Complaint', /^Photo 1/] },
    'edit-request': { path: '/jobs/{accepted}/edit' },
    statements: { path: '/statements', press: ['Download'] },
    team: { path: '/team?tab=links', press: ['Link a provider'] },
    integrations: { path: '/integrations', press: [/^Change the waits/] },
    providers: {
      path: '/providers',
      press: ['Import a spreadsheet', 'Add a provider', /^Taxi Paco/],
      drawsMaps: true,
    },
    prices: { path: '/tariffs' },
    scorecards: { path: '/scorecards' },
    keys: { path: '/integrations?tab=keys', press: ['New key'] },
    webhooks: { path: '/integrations?tab=webhooks', press: ['New webhook'] },
  },
  dispatcher: {
    attention: { path: '/attention', press: [/^Alerts/] },
    table: { path: '/table', deskOnly: true },
    incoming: { path: '/inbox/incoming', press: ['Reject', 'Print a day'] },
    active: { path: '/inbox/active' },
    done: { path: '/inbox/done' },
    'job-to-assign': { path: '/jobs/{accepted}', press: ['Assign', 'Pencil in', 'Promise arrival'] },
    'job-under-way': { path: '/jobs/{assigned}', press: ['Change vehicle', 'Message'] },
    'job-completed': { path: '/jobs/{completed}', drawsMaps: true },
    correction: { path: '/jobs/{completed}/completion' },
    'phone-in': { path: '/requests/new' },
    map: { path: '/map', press: [/^Drivers/, /^Pickups/], drawsMaps: true },
    plan: { path: '/plan', press: ['Next day'] },
    search: { path: '/search?to=2099-01-01', press: ['Calendar: From'] },
    overview: { path: '/overview' },
    statements: { path: '/statements' },
    owed: { path: '/statements?tab=owed', press: ['Export'] },
    customers: { path: '/statements?tab=customers', press: ['New customer'] },
    drivers: { path: '/statements?tab=drivers' },
    tariffs: { path: '/tariffs', press: ['New tariff'] },
    members: { path: '/team', press: ['Invite', /Driver/] },
    vehicles: { path: '/team?tab=vehicles', press: ['Add vehicle'] },
    settings: {
      path: '/settings',
      press: [/^Change area and hours/, /^Erase a client/, /^(Shortcuts|More)$/],
    },
  },
  driver: {
    'my-jobs': { path: '/my-jobs', press: ['Message', 'Another destination'] },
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
  await page.waitForFunction(() => document.title.includes(' · '));
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[role=progressbar], [aria-busy=true]')].every(
      (busy) => !busy.checkVisibility() || busy.getBoundingClientRect().top > innerHeight,
    ),
  );
  for (const map of await page.getByTestId('map').filter({ visible: true }).all()) {
    await map.locator('[aria-busy=false]').waitFor();
  }
}

/** Short enough for workers to share a role's stops evenly. */
const STOPS_PER_LEG = 7;

export type Leg = { stops: [name: string, Stop][]; drawsMaps: boolean };

/** One role's stops in legs, each for a window of its own. */
export function legsOf(role: TourRole, isDesk: boolean): Leg[] {
  const all = Object.entries(TOUR[role]).filter(([, { deskOnly }]) => isDesk || !deskOnly);
  return [true, false].flatMap((drawsMaps) => {
    const stops = all.filter(([, stop]) => Boolean(stop.drawsMaps) === drawsMaps);
    const length = Math.ceil(stops.length / STOPS_PER_LEG);
    return Array.from({ length }, (_, leg) => ({
      drawsMaps,
      stops: stops.filter((_, n) => n % length === leg),
    }));
  });
}

/** Goes through one leg's stops, and calls `look` with a name for each thing shown. */
export async function takeTour(
  page: Page,
  { stops }: Leg,
  jobIds: Record<string, string>,
  look: (name: string) => Promise<unknown>,
) {
  const dialog = page.getByRole('dialog');
  for (const [name, { path, fill = {}, press = [] }] of stops) {
    await page.goto(`/app${path.replace(/{(\w+)}/, (_, job: string) => jobIds[job]!)}`);
    for (const [label, text] of Object.entries(fill)) {
      await page.getByLabel(label, { exact: true }).and(page.locator('input')).fill(text);
    }
    await settled(page);
    await look(name);

    for (const label of press) {
      const named = { name: label, exact: true };
      await page.getByRole('button', named).or(page.getByRole('tab', named)).first().click();
      await settled(page);
      await look(`${name} > ${label}`);
      await page.keyboard.press('Escape');
      await expect(dialog).toHaveCount(0);
    }
  }
}
