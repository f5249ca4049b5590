import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { goTo } from '@/shell/ScreenStack';
import { PHONE, setScreen, TABLET } from './device/screen';
import { world } from './outside';
import { launch, tap } from './phone';

// The browser tests say what these screens do. A phone also crashes on text outside a Text, on a
// browser's globals, and on a sheet that wants its screen's context.

type Stop = [path: string, title: string, ...sheets: string[]];

const TOURS: ['operator' | 'dispatcher' | 'driver', 'phone' | 'tablet', Stop[]][] = [
  [
    'operator',
    'phone',
    [
      ['/providers', 'Providers', 'Import a spreadsheet', 'Add a provider'],
      ['/scorecards', 'Scorecards'],
      ['/tariffs', 'Tariffs'],
      ['/statements', 'Statements'],
    ],
  ],
  [
    'dispatcher',
    'phone',
    [
      ['/attention', 'Needs attention'],
      ['/plan', 'Plan'],
      ['/map', 'Live map'],
      ['/search', 'Search'],
      ['/overview', 'Overview'],
      ['/tariffs', 'Tariffs', 'New tariff'],
      ['/settings', 'Settings'],
    ],
  ],
  [
    'dispatcher',
    'tablet',
    [
      ['/table', 'Inbox'],
      ['/plan', 'Plan'],
    ],
  ],
  [
    'driver',
    'phone',
    [
      ['/my-month', 'My month'],
      ['/settings', 'Settings'],
    ],
  ],
];

const title = () => screen.queryAllByRole('heading')[0]?.children.join('');
const loading = () =>
  screen.container.queryAll(({ props }) => props.role === 'progressbar' || props['aria-busy']);

const settled = () =>
  waitFor(() => {
    expect(title()).toBeDefined();
    expect(loading().length).toBe(0);
  });

test.each(TOURS)("the %s's other screens open on a %s", async (role, device, stops) => {
  const complaints = jest.spyOn(console, 'error');
  setScreen(device === 'tablet' ? TABLET : PHONE);
  const team = await world.team();
  for (const status of ['completed', 'en_route', 'received'] as const) await team.job(status);

  const titles = [];
  for (const [path, , ...sheets] of stops) {
    await (titles.length === 0 ? launch(team[role], path) : act(() => goTo(path)));
    await settled();
    titles.push(title());
    for (const sheet of sheets) {
      await tap(sheet);
      await tap('Close');
    }
  }
  expect(titles).toEqual(stops.map(([, expected]) => expected));
  expect(complaints.mock.calls).toEqual([]);
});
