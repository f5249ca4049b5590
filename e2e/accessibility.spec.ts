import { DAY } from '@taxi/domain/common/time';
import { DESK, expect, expectAccessible, PHONE, test, type Team } from './support';
import { moveToMidday } from './support/midday';
import { takeTour, type TourRole } from './support/tour';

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
  return jobIds;
}

test.describe.configure({ mode: 'parallel', timeout: 900_000 });

for (const [role, window] of TOURS) {
  test(`the ${role}'s screens on a ${window} meet WCAG 2.2 AA in both themes`, async ({
    open,
    team,
    world,
  }) => {
    await moveToMidday(team);
    const jobIds = await jobsInEachStatus(team);
    const people = {
      ...team,
      visitor: null,
      newcomer: await world.newUser(),
      founder: await world.found('provider', 'Taxis Sur', 'Inés Mora'),
    };
    const page = await open(people[role], '/nowhere', WINDOWS[window]);

    // Each screen starts in the theme that the last one ended in, which halves the redrawing of maps.
    const themes: ('light' | 'dark')[] = ['dark', 'light'];

    await takeTour(page, role, jobIds, async (screen) => {
      for (const [turn, colorScheme] of themes.reverse().entries()) {
        await page.emulateMedia({ colorScheme });
        await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
        await expectAccessible(page, `${screen}, ${colorScheme}`, turn === 0 ? 'all' : 'colours');
      }
    });
  });
}
