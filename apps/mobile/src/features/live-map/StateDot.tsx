import { View } from 'react-native';

import { STATE_COLORS, type DriverState } from './driver-state';

export function StateDot({ state }: { state: DriverState }) {
  return <View style={{ width: 12, height: 12, borderRadius: 6, backgroundColor: STATE_COLORS[state] }} />;
}
