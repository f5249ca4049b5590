import { Dimensions } from 'react-native';

export const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET = { width: 1366, height: 1024, scale: 2, fontScale: 1 };

export const setScreen = (size: typeof PHONE) => Dimensions.set({ window: size, screen: size });
