import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import '@/i18n';
import { PinPicker } from '@/platform/map/picker/PinPicker';

const TOLEDO = { lat: 39.86, lng: -4.02 };

test('with no Google key a pin is still placed, more finely once zoomed in on it', async () => {
  const onPlace = jest.fn();
  const pin = { lat: 39.9, lng: -4, id: 'pin', kind: 'pickup', color: 'green', label: 'Pickup' } as const;
  await render(
    <PinPicker
      accessibilityLabel="Map"
      markers={[pin]}
      frame={{ key: 'pickup', points: [TOLEDO] }}
      onPlace={onPlace}
    />,
  );
  const map = screen.getByLabelText('Map');
  await fireEvent(map, 'layout', { nativeEvent: { layout: { width: 300, height: 300 } } });
  const tapTheTop = () => fireEvent.press(map, { nativeEvent: { locationX: 150, locationY: 0 } });

  await tapTheTop();
  expect(onPlace).toHaveBeenLastCalledWith({ lat: expect.closeTo(39.89, 5), lng: expect.closeTo(-4.02, 5) });
  await fireEvent.press(screen.getByLabelText('Zoom in'));
  await tapTheTop();
  expect(onPlace).toHaveBeenLastCalledWith({ lat: expect.closeTo(39.91, 5), lng: expect.closeTo(-4, 5) });
});
