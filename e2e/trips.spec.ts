import type { Page } from '@playwright/test';
import { tariffsApi } from '@taxi/domain/api/billing';
import { addMs, DAY, fromWallClock, wallClock } from '@taxi/domain/common/time';
import { TARIFF } from '../apps/server/src/features/demo/cast';
import { DESK, expect, expectAccessible, PHONE, test } from './support';
import { button, readJob } from './support/jobs';

const ZONE = 'Europe/Madrid';
const today = () => wallClock(new Date().toISOString(), ZONE).date;

async function typePlace(page: Page, name: string, typed: string) {
  const field = page.getByRole('combobox', { name, exact: true });
  await field.fill(typed);
  await field.press('Enter');
  await expect(field).toHaveAttribute('aria-expanded', 'false');
}

test('a trip gains stops, follows its client, and ends where the operator approves', async ({
  team,
  open,
}) => {
  await team.dispatcher.api(tariffsApi.save, { body: { ...TARIFF, startsOn: today() } });
  const job = await team.job('on_site', { capEur: 100 });
  const [desk, phone] = await Promise.all([
    open(team.operator, `/jobs/${job.id}/edit`, DESK),
    open(team.driver, '/', PHONE),
  ]);

  await button(desk, 'Add a stop').click();
  await typePlace(desk, 'Stop 1', '40.6000, -3.9000');
  await button(desk, 'Add a stop').click();
  await typePlace(desk, 'Stop 2', '40.5000, -3.8000');
  await button(desk, 'Move stop 2 earlier').click();
  await desk.getByRole('checkbox', { name: 'Provisional destination' }).click();
  await desk.keyboard.press('Control+Enter');
  await expect(phone.getByText('The destination may still change')).toBeVisible();
  expect((await readJob(team, job)).stops).toMatchObject([{ lat: 40.5 }, { lat: 40.6 }]);

  await button(desk, 'The client has moved').click();
  await typePlace(desk, 'Where the client is now', '40.4300, -3.6900');
  await expect(desk.getByTestId('new-price')).toBeVisible();
  await button(desk, 'Move the pickup').click();
  await expect(phone.getByText('The client moved at')).toBeVisible();
  await button(desk, 'Settle it').click();
  await button(desk, 'This is the destination').click();
  await expect(phone.getByText('The destination may still change')).toBeHidden();

  await button(phone, 'Passenger on board').click();
  await button(phone, 'At stop 1').click();
  await expect(button(phone, 'At stop 2')).toBeVisible();
  await button(phone, 'Another destination').click();
  await typePlace(phone, 'New destination', '40.6566, -4.6812');
  await expect(phone.getByTestId('new-price')).toBeVisible();
  await button(phone, 'Ask for approval').click();
  await expect(desk.getByTestId('new-price')).toContainText(/over the cap of .*100/);
  await button(desk, 'Approve').click();
  await expect
    .poll(() => readJob(team, job))
    .toMatchObject({ destLat: 40.6566, stopTimes: [expect.any(String)] });
});

test('tomorrow is planned by drag and by keyboard, with a warning on a clash', async ({
  team,
  world,
  open,
}) => {
  const paco = await world.join(team.dispatcher, 'driver', 'Paco Gil');
  const tomorrow = addMs(today(), DAY).slice(0, 10);
  const toBilbao = {
    scheduledAt: fromWallClock(tomorrow, '07:33', ZONE),
    destAddress: 'Gran Vía 1, Bilbao',
    destLat: 43.263,
    destLng: -2.935,
  };
  const [first, second] = [await team.job('accepted', toBilbao), await team.job('accepted', toBilbao)];
  const page = await open(team.dispatcher, `/plan?day=${tomorrow}`, DESK);
  const group = (name: string) => page.getByRole('group', { name, exact: true });
  const bookingsOf = (name: string) => group(name).getByRole('checkbox', { name: /Bilbao/ });

  await bookingsOf('With no driver').first().dragTo(group('Marta Ruiz'));
  await expect(bookingsOf('Marta Ruiz')).toHaveCount(1);
  expect((await readJob(team, first)).pencilledDriverId).toBe(team.driver.id);

  await page.keyboard.press('j');
  await page.keyboard.press('ArrowDown');
  await expect(button(page, 'Pencil in for Marta Ruiz. Would clash')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toContainText(/overlaps their trip .*07:33/);
  await button(page, 'Pencil in anyway').click();
  await expect(group('Marta Ruiz').getByRole('checkbox', { name: /Bilbao, Clash/ })).toHaveCount(2);

  await bookingsOf('Marta Ruiz').last().click();
  await expectAccessible(page, 'the plan');
  await button(page, 'Pencil in for Paco Gil').click();
  await expect(bookingsOf('Paco Gil')).toHaveCount(1);
  await expect(page.getByText('Clash', { exact: true })).toBeHidden();
  expect((await readJob(team, second)).pencilledDriverId).toBe(paco.id);

  await bookingsOf('Paco Gil').dragTo(group('With no driver'));
  await expect(bookingsOf('With no driver')).toHaveCount(1);
});
