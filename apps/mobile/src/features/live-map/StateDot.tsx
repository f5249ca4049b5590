import { View } from 'react-native';
import { useTheme } from '@/ui';
import { STATE_COLORS, type DriverState } from './driver-state';

export function StateDot({ state }: { state: DriverState }) {
  const { colors } = useTheme();
  return <View style={{ width: 12, height: 12, borderRadius: 6, backgroundColor: colors[STATE_COLORS[state]] }} />;
}
