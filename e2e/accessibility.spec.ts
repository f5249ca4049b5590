import { readdirSync } from 'node:fs';
import { messagesApi } from '@taxi/domain/api/messages';
import { photosApi } from '@taxi/domain/api/photos';
import { DAY } from '@taxi/domain/common/time';
import { addVehicle, jobIn } from '../apps/server/test/builders';
import { listProvider, orderFrom } from '../apps/server/test/job-links';
import { smallJpeg } from '../apps/server/test/pictures';
import { DESK, expect, expectAccessible, PHONE, test, type Team } from './support';
import { moveToMidday } from './support/midday';
import { legsOf, takeTour, TOUR, type TourRole } from './support/tour';
import type { World } from './support/world';

const WINDOWS = { phone: PHONE, desk: DESK };

// Each role where it usually works. The dispatcher has most screens, and sees them in both layouts.
const TOURS: [TourRole, keyof typeof WINDOWS][] = [
  ['visitor', 'desk'],
  ['newcomer', 'phone'],
  ['founder', 'desk'],
  ['operator', 'desk'],
  ['dispatcher', 'desk'],
  ['dispatcher', 'phone'],
  ['driver', 'phone'],
];

async function jobsInEachStatus(team: Team) {
  const jobIds: Record<string, string> = {};
  const tomorrow = new Date(Date.now() + DAY).toISOString();
  for (const status of [
    'completed',
    'rejected',
    'passenger_on_board',
    'assigned',
    'accepted',
    'received',
  ] as const) {
    const scheduledAt = status === 'accepted' ? tomorrow : undefined;
    jobIds[status] = (
      await team.job(status, { needs: ['child_seat'], notes: 'By the petrol station.', scheduledAt })
    ).id;
  }
  jobIds.by_link = (
    await orderFrom(team.operator, await listProvider(team.operator, { name: 'Taxi Paco' }))
  ).id;
  const params = { id: jobIds.completed! };
  await team.dispatcher.api(messagesApi.write, {
    params,
    body: { text: 'The toll receipt is attached.', shared: true },
  });
  await team.dispatcher.api(photosApi.add, { params, body: await smallJpeg() });
  return jobIds;
}

async function sceneFor(role: TourRole, world: World) {
  if (role === 'visitor') return { who: null };
  if (role === 'newcomer') return { who: await world.newUser() };
  if (role === 'founder') return { who: await world.found('provider', 'Taxis Sur', 'Inés Mora') };
  const team = await world.team();
  await Promise.all([moveToMidday(team), world.join(team.operator, 'operator', 'Nuria Gil')]);
  const jobIds = await jobsInEachStatus(team);
  // A driver has only one ride under way at a time.
  const driver = await world.join(team.dispatcher, 'driver', 'Iker Sanz');
  jobIds.on_site = (
    await jobIn({ ...team, driver, vehicle: await addVehicle(team.dispatcher) }, 'on_site')
  ).id;
  return { who: team[role], jobIds };
}

test.describe.configure({ timeout: 600_000 });

const LEGS = TOURS.flatMap(([role, window]) =>
  legsOf(role, window === 'desk').map((leg) => ({ role, window, leg })),
);

for (const { role, window, leg } of LEGS) {
  const names = leg.stops.map(([name]) => name).join(', ');
  test(`the ${role}'s screens on a ${window} meet WCAG 2.2 AA in both themes: ${names}`, async ({
    open,
    world,
  }) => {
    const { who, jobIds = {} } = await sceneFor(role, world);
    const page = await open(who, null, { ...WINDOWS[window], drawsMaps: leg.drawsMaps });

    // Each screen starts in the theme that the last one ended in, which halves the redrawing of maps.
    const themes: ('light' | 'dark')[] = ['dark', 'light'];

    await takeTour(page, leg, jobIds, async (screen) => {
      for (const [turn, colorScheme] of themes.reverse().entries()) {
        await page.emulateMedia({ colorScheme });
        await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
        await expectAccessible(page, `${screen}, ${colorScheme}`, turn === 0 ? 'all' : 'colours');
      }
    });
  });
}

test("the tour visits every screen but a webhook's log, which its own test checks", () => {
  const toured = Object.values(TOUR)
    .flatMap((stops) => Object.values(stops))
    .map(({ path }) => path.replace(/\?.*/, '').replace(/{\w+}/, '[id]'));
  const routes = new URL('../apps/mobile/src/app/(main)', import.meta.url);
  const screens = readdirSync(routes, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!_layout)\.tsx$/.test(file))
    .map((file) => `/${file.replace(/(\/index)?\.tsx$/, '')}`);
  expect(screens.filter((path) => !toured.includes(path))).toEqual(['/integrations/webhooks/[id]']);
});
