import { expect, jest, test } from '@jest/globals';
import { escalationApi } from '@taxi/domain/api/escalation';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { realFetch, serverUrl, world } from './outside';
import { launch, sees, tap, type } from './phone';

test("the passenger's link goes to the phone's SMS app, in the chosen language", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const team = await world.team();
  const job = await team.job('assigned', { clientPhone: '600 11 22 33' });
  await launch(team.dispatcher, `/jobs/${job.id}`);

  await tap('Passenger link');
  await tap('Español', 'radio');
  await tap('Send by SMS');

  await waitFor(() => expect(openURL).toHaveBeenCalled());
  const sms = decodeURIComponent(openURL.mock.lastCall![0]);
  expect(sms).toMatch(/^sms:\+34600112233\?&body=Sigue tu taxi aquí: http/);
  const view = await realFetch(`${serverUrl}/tracking/${sms.split('/').at(-1)}`);
  expect(await view.json()).toMatchObject({ plate: '1234-ABC' });
});

test("an admin changes a provider's waits and makes an API key", async () => {
  const { operator } = await world.team();
  await launch(operator, '/integrations');

  await tap('Change the waits of Taxis Norte');
  await type('Alert your operators after', '9');
  await tap('Save');
  await sees('Alerts at 2 and 9 min');
  await waitFor(async () =>
    expect((await operator.api(escalationApi.get)).providers).toMatchObject([{ escalateAfterMin: 9 }]),
  );

  await tap('API keys', 'tab');
  await tap('New key');
  await type('Name', 'Claims system');
  await tap('Create key');
  await waitFor(() => expect(screen.getByDisplayValue(/^tdk_/)).toBeOnTheScreen());
});
