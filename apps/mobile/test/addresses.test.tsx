import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setAirplaneMode } from './device/network';
import { world } from './outside';
import { launch, sees, tap, type } from './phone';

test('a phone suggests places with no connection, and says when one is inexact', async () => {
  const team = await world.team();
  await launch(team.operator, '/requests/new');
  await screen.findByLabelText('Pickup');
  await act(() => setAirplaneMode(true));

  await type('Pickup', 'hospital la paz');
  await sees('From the addresses kept on this device.');
  await type('Pickup', 'ospital la paz');
  await sees(/^Nothing is certain/);
  await tap(/Hospital Universitario La Paz.*Approximate position/, 'option');
  await waitFor(() =>
    expect(screen.getByLabelText('Pickup')).toHaveDisplayValue('Hospital Universitario La Paz, Madrid'),
  );
  await sees(/the pin needs confirming/);
});
