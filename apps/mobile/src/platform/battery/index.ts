import * as Battery from 'expo-battery';

/** `saver` is the whole phone's mode, and `restricted` Android's limits on this app. Browsers cannot tell. */
export const batterySaving: (() => Promise<'off' | 'saver' | 'restricted'>) | undefined = async () => {
  if (await Battery.isLowPowerModeEnabledAsync()) return 'saver';
  return (await Battery.isBatteryOptimizationEnabledAsync()) ? 'restricted' : 'off';
};
