export const battery = { isSaving: false, isOptimised: false };

export const isLowPowerModeEnabledAsync = async () => battery.isSaving;
export const isBatteryOptimizationEnabledAsync = async () => battery.isOptimised;
